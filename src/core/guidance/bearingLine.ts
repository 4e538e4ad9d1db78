import { computeDestination } from '../geodesy/bearing';
import { METRES_PER_DEGREE } from '../geodesy/earthModel';
import type { LatLon } from '../geodesy/LatLon';
import { normalizeDegrees, normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { rotatePlaneVector } from '../math/planeVector';
import type { CourseTolerance } from './onCourse';

// Design values. A correction starts beyond 8 m, twice the error of a fix under open sky, and
// ends within 2 m, which a walker covers while reacting.
const CORRECTION_START_OFFSET_M = 8;
const CORRECTION_END_OFFSET_M = 2;
/**
 * The correction aims at the line 80 m ahead, which is a minute's walk. A steeper angle would take a
 * user who does not look in that time farther off on the other side.
 */
const AIM_DISTANCE_M = 80;
/** The correction is at least 1.25 times the course tolerance, so that it gives a turn. */
const MINIMUM_TOLERANCE_RATIO = 1.25;
const MAXIMUM_CORRECTION_DEG = 60;

/** The rhumb line through `origin`. */
export interface BearingLine {
  readonly origin: LatLon;
  readonly trueBearingDeg: number;
}

export interface LinePosition {
  /** Along the line. Negative behind `origin`. */
  readonly progressM: number;
  /** Positive to the right of the line. */
  readonly offsetM: number;
}

/** Uses the mid-latitude approximation of a rhumb line. */
export function locateOnLine(
  { origin, trueBearingDeg }: BearingLine,
  position: LatLon,
): LinePosition {
  const longitudeScale = Math.cos(toRadians((origin.lat + position.lat) / 2));
  const displacement = {
    eastM: normalizeSignedDegrees(position.lon - origin.lon) * longitudeScale * METRES_PER_DEGREE,
    northM: (position.lat - origin.lat) * METRES_PER_DEGREE,
  };
  const { eastM, northM } = rotatePlaneVector(displacement, -trueBearingDeg);
  return { progressM: northM, offsetM: eastM };
}

/** The same line in the opposite direction, with its origin abeam of `position`. */
export function reverseLine(line: BearingLine, position: LatLon): BearingLine {
  const { offsetM } = locateOnLine(line, position);
  return {
    origin: computeDestination(position, line.trueBearingDeg - 90, offsetM),
    trueBearingDeg: normalizeDegrees(line.trueBearingDeg + 180),
  };
}

/**
 * The angle to add to the line's bearing to return to the line; 0 while `offsetM` is small or
 * within `accuracyM`. `previousCorrectionDeg` provides the hysteresis.
 */
export function computeCorrectionDeg(
  offsetM: number,
  accuracyM: number,
  previousCorrectionDeg: number,
  { exitDeg }: CourseTolerance,
): number {
  const distanceM = Math.abs(offsetM);
  const isReturning = previousCorrectionDeg * offsetM < 0;
  const limitM = isReturning
    ? CORRECTION_END_OFFSET_M
    : Math.max(CORRECTION_START_OFFSET_M, accuracyM);
  if (distanceM <= limitM) {
    return 0;
  }
  const angleDeg = toDegrees(Math.atan(distanceM / AIM_DISTANCE_M));
  const minimumDeg = MINIMUM_TOLERANCE_RATIO * exitDeg;
  return -Math.sign(offsetM) * clampToRange(angleDeg, minimumDeg, MAXIMUM_CORRECTION_DEG);
}
