import { clampToRange } from '../math/numbers';
import { type FixQuality, MAXIMUM_GOOD_ACCURACY_M } from '../position/fixQuality';

/** At 1.4 m/s, fixes 5 s apart are 7 m apart, so a walker could cross a smaller circle unseen. */
const MINIMUM_ARRIVAL_RADIUS_M = 5;
/** Design value: a poorly measured destination causes no arrival beyond 25 m. */
const MAXIMUM_ARRIVAL_RADIUS_M = 25;
/** Design value: after an arrival, the radius and the accuracy limit double to absorb fix noise. */
const HYSTERESIS_FACTOR = 2;
/** Design value: within 5 m, the scatter of consecutive fixes dominates the bearing. */
const MINIMUM_HERE_RADIUS_M = 5;
/** Design value: a coarse fix reports no destination beyond 50 m as "Here". */
const MAXIMUM_HERE_RADIUS_M = 50;

export interface Proximity {
  readonly distanceM: number;
  readonly fixAccuracyM: number;
  /** Null when the destination was not measured, as with typed coordinates. */
  readonly destinationAccuracyM: number | null;
  /** `stale` if the fix or the destination's position is outdated. */
  readonly quality: FixQuality;
}

/** The radius around a fix within which no bearing is shown. */
export function computeHereRadiusM(fixAccuracyM: number): number {
  return clampToRange(fixAccuracyM, MINIMUM_HERE_RADIUS_M, MAXIMUM_HERE_RADIUS_M);
}

function computeCombinedAccuracyM({ fixAccuracyM, destinationAccuracyM }: Proximity): number {
  return Math.hypot(fixAccuracyM, destinationAccuracyM ?? 0);
}

/** Whether `distanceM` is within the combined error. `hadArrived` is the previous result. */
export function detectArrival(proximity: Proximity, hadArrived: boolean): boolean {
  const limitFactor = hadArrived ? HYSTERESIS_FACTOR : 1;
  const radiusM = clampToRange(
    computeCombinedAccuracyM(proximity),
    MINIMUM_ARRIVAL_RADIUS_M,
    MAXIMUM_ARRIVAL_RADIUS_M,
  );
  return (
    proximity.quality !== 'stale' &&
    proximity.fixAccuracyM <= MAXIMUM_GOOD_ACCURACY_M * limitFactor &&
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
