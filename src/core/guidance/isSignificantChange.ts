import { normalizeSignedDegrees } from '../math/angles';

const MINIMUM_TURN_CHANGE_DEG = 5;
const MINIMUM_DISTANCE_CHANGE_M = 3;
const MINIMUM_DISTANCE_CHANGE_RATIO = 0.1;

export interface GuidanceReading {
  readonly distanceM: number;
  readonly turnDeg: number;
}

/**
 * Whether `current` needs a new announcement after `announced`. Sensor noise does not, so the
 * screen reader stays free for the rest of the screen while the user stands still.
 */
export function isSignificantChange(announced: GuidanceReading, current: GuidanceReading): boolean {
  const turnChangeDeg = Math.abs(normalizeSignedDegrees(current.turnDeg - announced.turnDeg));
  const distanceChangeM = Math.abs(current.distanceM - announced.distanceM);
  const distanceThresholdM = Math.max(
    MINIMUM_DISTANCE_CHANGE_M,
    announced.distanceM * MINIMUM_DISTANCE_CHANGE_RATIO,
  );
  return turnChangeDeg >= MINIMUM_TURN_CHANGE_DEG || distanceChangeM >= distanceThresholdM;
}
