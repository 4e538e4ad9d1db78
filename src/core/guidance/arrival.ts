import { clampToRange } from '../math/numbers';
import { type Certainty, classifyPosition } from './certainty';

/** Design value: within 5 m, the scatter of consecutive fixes dominates the bearing. */
const MINIMUM_RADIUS_M = 5;
/** Design value: after an arrival, the radius and the accuracy limit double to absorb fix noise. */
const HYSTERESIS_FACTOR = 2;
/** Design value: a coarse position removes the pin of no destination beyond 50 m. */
const MAXIMUM_HERE_RADIUS_M = 50;

export interface Proximity {
  readonly distanceM: number;
  /** The radius of the position estimate. */
  readonly positionAccuracyM: number;
  /** The radius of the last fix, without the growth since then. */
  readonly fixAccuracyM: number;
  /** Null when the destination was not measured, as with typed coordinates. */
  readonly destinationAccuracyM: number | null;
  /** False if the fix or the destination's position is outdated. */
  readonly isCurrent: boolean;
}

/** The radius around the position within which a destination has no pin. */
export function computeHereRadiusM(positionAccuracyM: number): number {
  return clampToRange(positionAccuracyM, MINIMUM_RADIUS_M, MAXIMUM_HERE_RADIUS_M);
}

/** The error of the less accurate end. */
export function selectLargestErrorM(proximity: Proximity): number {
  return Math.max(proximity.positionAccuracyM, proximity.destinationAccuracyM ?? 0);
}

export function classifyDistance(proximity: Proximity): Exclude<Certainty, 'unknown'> {
  return classifyPosition(selectLargestErrorM(proximity), proximity.isCurrent);
}

/** `unknown` when the destination may be on any side of the user. */
export function classifyBearing(proximity: Proximity): Certainty {
  const radiusM = Math.max(MINIMUM_RADIUS_M, proximity.positionAccuracyM);
  return proximity.distanceM <= radiusM ? 'unknown' : classifyDistance(proximity);
}

/**
 * Whether an exact `distanceM` is within `fixAccuracyM`, so a growing `positionAccuracyM` never
 * causes an arrival. `hadArrived` is the previous result.
 */
export function detectArrival(proximity: Proximity, hadArrived: boolean): boolean {
  const { distanceM, fixAccuracyM, isCurrent } = proximity;
  const limitFactor = hadArrived ? HYSTERESIS_FACTOR : 1;
  return (
    classifyPosition(selectLargestErrorM(proximity) / limitFactor, isCurrent) === 'exact' &&
    distanceM <= Math.max(MINIMUM_RADIUS_M, fixAccuracyM) * limitFactor
  );
}

/** The radius around the user in which to look for the destination. It has no upper limit. */
export function computeSearchRadiusM(proximity: Proximity): number {
  const { distanceM, positionAccuracyM, destinationAccuracyM } = proximity;
  const radiusM = Math.hypot(distanceM + positionAccuracyM, destinationAccuracyM ?? 0);
  return Math.max(MINIMUM_RADIUS_M, radiusM);
}
