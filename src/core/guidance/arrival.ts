import { clampToRange } from '../math/numbers';

/** A walker covers about 7 m between two fixes and could cross a smaller circle undetected. */
const MINIMUM_ARRIVAL_RADIUS_M = 5;
const MAXIMUM_ARRIVAL_RADIUS_M = 25;
/** A fix with a larger error cannot establish an arrival. */
export const MAXIMUM_ARRIVAL_FIX_ACCURACY_M = 30;
/** After an arrival, the radius and the accuracy limit grow by this factor to absorb fix noise. */
const HYSTERESIS_FACTOR = 2;

export interface Proximity {
  readonly distanceM: number;
  readonly fixAccuracyM: number;
  /** Null when the destination was not measured, as with typed coordinates. */
  readonly destinationAccuracyM: number | null;
  readonly isFixStale: boolean;
}

function computeCombinedAccuracyM({ fixAccuracyM, destinationAccuracyM }: Proximity): number {
  return Math.hypot(fixAccuracyM, destinationAccuracyM ?? 0);
}

/** Whether the destination is within the position error, where a bearing has no meaning. */
export function detectArrival(proximity: Proximity, hadArrived: boolean): boolean {
  const limitFactor = hadArrived ? HYSTERESIS_FACTOR : 1;
  const radiusM = clampToRange(
    computeCombinedAccuracyM(proximity),
    MINIMUM_ARRIVAL_RADIUS_M,
    MAXIMUM_ARRIVAL_RADIUS_M,
  );
  return (
    !proximity.isFixStale &&
    proximity.fixAccuracyM <= MAXIMUM_ARRIVAL_FIX_ACCURACY_M * limitFactor &&
    proximity.distanceM <= radiusM * limitFactor
  );
}

/** The radius in which to look for the destination after arrival. It has no upper limit. */
export function computeSearchRadiusM(proximity: Proximity): number {
  return Math.max(
    MINIMUM_ARRIVAL_RADIUS_M,
    computeCombinedAccuracyM(proximity),
    proximity.distanceM,
  );
}
