import { normalizeSignedDegrees, toDegrees, toRadians } from '../../../src/core/math/angles';
import {
  createAxisRotation,
  invertQuaternion,
  multiplyQuaternions,
} from '../../../src/core/math/quaternion';
import {
  computeMean,
  computeMedian,
  computeRootMeanSquare,
} from '../../../src/core/math/statistics';
import type { TimedOrientation } from './parseSensorLog';

const SCORING_DELAY_MS = 5000;

export interface EstimatedOrientation extends TimedOrientation {
  /** The displayed ± value, for an estimator that has one. */
  readonly headingErrorDeg?: number;
}

export interface OrientationScore {
  readonly headingRmseDeg: number;
  readonly headingMaeDeg: number;
  readonly inclinationRmseDeg: number;
  /** Share of truth rows whose heading error is within the ± value, rounded as it is displayed. */
  readonly coveragePercent: number;
  readonly medianDisplayedErrorDeg: number;
}

/** Returns the candidate nearest in time to each of `targets`. Both arrays are in time order. */
export function findNearestInTime<Candidate extends TimedOrientation>(
  candidates: readonly Candidate[],
  targets: readonly { timestampMs: number }[],
): Candidate[] {
  let index = 0;
  return targets.map(({ timestampMs }) => {
    while (
      index + 1 < candidates.length &&
      (candidates[index].timestampMs + candidates[index + 1].timestampMs) / 2 < timestampMs
    ) {
      index++;
    }
    return candidates[index];
  });
}

/**
 * `estimates` have magnetic north and must not be empty. `declinationDeg` (east positive) turns
 * them to the north of `truthRows`. No offset is removed.
 */
export function scoreOrientations(
  estimates: readonly EstimatedOrientation[],
  truthRows: readonly TimedOrientation[],
  declinationDeg: number,
  startMs = 0,
): OrientationScore {
  const magneticToTruth = createAxisRotation({ x: 0, y: 0, z: 1 }, -toRadians(declinationDeg));
  const scoredRows = truthRows.filter((row) => row.timestampMs >= startMs + SCORING_DELAY_MS);
  const errors = findNearestInTime(estimates, scoredRows).map((estimate, index) => {
    const { x, y, z, w } = multiplyQuaternions(
      multiplyQuaternions(magneticToTruth, estimate.deviceToEnu),
      invertQuaternion(scoredRows[index].deviceToEnu),
    );
    return {
      headingDeg: Math.abs(normalizeSignedDegrees(toDegrees(2 * Math.atan2(z, w)))),
      // Equals 2 acos(hypot(w, z)), but tolerates the norm error of rounded quaternions.
      inclinationDeg: toDegrees(2 * Math.atan2(Math.hypot(x, y), Math.hypot(w, z))),
      displayedDeg: Math.round(estimate.headingErrorDeg ?? 0),
    };
  });
  const headingErrorsDeg = errors.map((error) => error.headingDeg);
  const coveredCount = errors.filter((error) => error.headingDeg <= error.displayedDeg).length;
  return {
    headingRmseDeg: computeRootMeanSquare(headingErrorsDeg),
    headingMaeDeg: computeMean(headingErrorsDeg),
    inclinationRmseDeg: computeRootMeanSquare(errors.map((error) => error.inclinationDeg)),
    coveragePercent: (100 * coveredCount) / errors.length,
    medianDisplayedErrorDeg: computeMedian(errors.map((error) => error.displayedDeg)),
  };
}
