import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { MS_PER_SECOND } from '../units/time';
import type { TrailPoint } from './Trail';

// Parameters without a stated source are design choices.
/** A fix anchors the trail only if its accuracy is below this value. */
export const ANCHOR_ACCURACY_LIMIT_M = 15;
export const TYPICAL_ERROR_FRACTION = 0.1;

/** Heading errors are correlated over about 100 m. Over a longer distance they partly cancel. */
const ERROR_CORRELATION_LENGTH_M = 100;
/**
 * 0.25 m²/m gives a standard deviation of 5 m after 100 m. It excludes constant errors of heading
 * and step length, which cancel around a loop.
 */
const DRIFT_VARIANCE_M2_PER_M = 0.25;
const GAP_SPEED_MPS = 1;
/** A gap adds at most 100 m of error, the extent of a large building. */
const MAXIMUM_GAP_ERROR_M = 100;

/** The error grows by `errorFraction` of `distanceM` at first, and later as a random walk. */
export function computeGrownErrorM(
  errorM: number,
  distanceM: number,
  errorFraction: number,
  correlationLengthM = ERROR_CORRELATION_LENGTH_M,
): number {
  const linearLimitM = errorFraction * correlationLengthM;
  return errorM + errorFraction * distanceM * Math.min(1, linearLimitM / errorM);
}

/**
 * Adds a lower bound to `computeGrownErrorM`: a constant error of the step length or the course
 * grows with the straight distance from the anchor, however long the walk.
 */
export class ErrorAccumulator {
  private constantError = ZERO_PLANE_VECTOR;
  private anchorIndex: number | null = null;

  /** Returns `errorM` after `displacement`. */
  addDisplacement(
    errorM: number,
    displacement: PlaneVector,
    errorFraction: number,
    anchorIndex: number,
  ): number {
    const earlierError = anchorIndex === this.anchorIndex ? this.constantError : ZERO_PLANE_VECTOR;
    this.anchorIndex = anchorIndex;
    this.constantError = addPlaneVectors(earlierError, displacement, errorFraction);
    return Math.max(
      computeGrownErrorM(errorM, computeLengthM(displacement), errorFraction),
      computeLengthM(this.constantError),
    );
  }
}

/** Returns the expected distance between the estimated ends of a closed loop. */
export function computeLoopErrorM(lengthM: number): number {
  return Math.sqrt(DRIFT_VARIANCE_M2_PER_M * lengthM);
}

/** Returns how far the user may have moved in the gap between two points, in either order. */
export function computeGapErrorM(a: TrailPoint, b: TrailPoint): number {
  if (a.unixTimeMs === null || b.unixTimeMs === null) {
    return MAXIMUM_GAP_ERROR_M;
  }
  const durationS = Math.abs(b.unixTimeMs - a.unixTimeMs) / MS_PER_SECOND;
  return Math.min(GAP_SPEED_MPS * durationS, MAXIMUM_GAP_ERROR_M);
}

/** Returns the variance that the segment from `previous` to `point` adds to the trail's shape. */
export function computeDriftVarianceM2(previous: TrailPoint, point: TrailPoint): number {
  return point.isAfterGap
    ? computeGapErrorM(previous, point) ** 2
    : DRIFT_VARIANCE_M2_PER_M * computePlaneDistanceM(previous, point);
}
