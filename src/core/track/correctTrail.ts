import {
  addPlaneVectors,
  computeLengthM,
  computePlaneBearingDeg,
  computePlaneDistanceM,
  createPlaneVector,
  type PlaneVector,
  rotatePlaneVector,
  subtractPlaneVectors,
} from '../math/planeVector';
import {
  computeDriftVarianceM2,
  computeGapErrorM,
  computeGrownErrorM,
  TYPICAL_ERROR_FRACTION,
} from './positionError';
import type { Trail, TrailPoint } from './Trail';

/** The part of a trail from one index to its end. */
export interface TrailTail {
  /** The path length, excluding gaps. */
  readonly lengthM: number;
  readonly driftVarianceM2: number;
  /** Index of the point after the last gap, or null without a gap. */
  readonly lastGapIndex: number | null;
}

export function measureTail(trail: Trail, startIndex: number): TrailTail {
  let lengthM = 0;
  let driftVarianceM2 = 0;
  let lastGapIndex: number | null = null;
  let previous = trail.getPoint(startIndex);
  for (let index = startIndex + 1; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    driftVarianceM2 += computeDriftVarianceM2(previous, point);
    if (point.isAfterGap) {
      lastGapIndex = index;
    } else {
      lengthM += computePlaneDistanceM(previous, point);
    }
    previous = point;
  }
  return { lengthM, driftVarianceM2, lastGapIndex };
}

export function translateTail(trail: Trail, startIndex: number, offset: PlaneVector): void {
  for (let index = startIndex; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    trail.setPoint(index, { ...point, ...addPlaneVectors(point, offset) });
  }
}

/**
 * Moves the last point by `correction` and keeps the point at `anchorIndex`. Each segment between
 * them takes its share of the drift variance, which must be positive in total.
 */
export function spreadCorrection(trail: Trail, anchorIndex: number, correction: PlaneVector): void {
  const totalVarianceM2 = measureTail(trail, anchorIndex).driftVarianceM2;
  let varianceM2 = 0;
  let previous = trail.getPoint(anchorIndex);
  for (let index = anchorIndex + 1; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    varianceM2 += computeDriftVarianceM2(previous, point);
    trail.setPoint(index, {
      ...point,
      ...addPlaneVectors(point, correction, varianceM2 / totalVarianceM2),
    });
    previous = point;
  }
}

function computeEarlierErrorM(point: TrailPoint, next: TrailPoint): number {
  return next.isAfterGap
    ? Math.hypot(next.accuracyM, computeGapErrorM(point, next))
    : computeGrownErrorM(
        next.accuracyM,
        computePlaneDistanceM(point, next),
        TYPICAL_ERROR_FRACTION,
      );
}

/**
 * Gives the last point `accuracyM` and lets the error grow backward from it: over the whole trail
 * for `all`, or for as long as that lowers a point's error for `improved`.
 */
export function propagateAccuracy(
  trail: Trail,
  accuracyM: number,
  extent: 'all' | 'improved',
): void {
  let next: TrailPoint | null = null;
  for (let index = trail.getPointCount() - 1; index >= 0; index--) {
    const point = trail.getPoint(index);
    const errorM: number = next === null ? accuracyM : computeEarlierErrorM(point, next);
    if (extent === 'improved' && errorM >= point.accuracyM) {
      return;
    }
    next = { ...point, accuracyM: errorM };
    trail.setPoint(index, next);
  }
}

/**
 * Rotates segments and keeps the trail connected. `clockwiseDegByIndex` identifies a segment by the
 * index of its end point.
 */
export function rotateSegments(
  trail: Trail,
  clockwiseDegByIndex: ReadonlyMap<number, number>,
): void {
  const firstIndex = Math.min(trail.getPointCount(), ...clockwiseDegByIndex.keys());
  let previous = trail.getPoint(firstIndex - 1);
  let position: PlaneVector = previous;
  for (let index = firstIndex; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    const segment = subtractPlaneVectors(point, previous);
    const clockwiseDeg = clockwiseDegByIndex.get(index) ?? 0;
    position = addPlaneVectors(position, rotatePlaneVector(segment, clockwiseDeg));
    trail.setPoint(index, { ...point, ...position });
    previous = point;
  }
}

/** Rotates and scales every point about (0, 0). */
export function transformTrail(trail: Trail, clockwiseDeg: number, lengthFactor = 1): void {
  for (let index = 0; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    const position = createPlaneVector(
      computePlaneBearingDeg(point) + clockwiseDeg,
      lengthFactor * computeLengthM(point),
    );
    trail.setPoint(index, { ...point, ...position });
  }
}
