import { clampToRange } from '../math/numbers';
import { type Certainty, classifyPosition } from './certainty';

/** Design value: within 5 m, the scatter of consecutive fixes dominates the bearing. */
const MINIMUM_RADIUS_M = 5;
/** Design value: walking closer than half of the position error hardly improves the result. */
const ARRIVAL_ACCURACY_FRACTION = 0.5;
/** Design value: after an arrival, the radius and the accuracy limit double to absorb fix noise. */
const HYSTERESIS_FACTOR = 2;
/** Design value: a coarse position removes the pin of no destination beyond 50 m. */
const MAXIMUM_HERE_RADIUS_M = 50;
/** Design value: only a corrected position reaches it. It replaces `MINIMUM_RADIUS_M` for those. */
export const SURVEY_ACCURACY_M = 0.5;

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
  /** A better position is expected within seconds, so an arrival waits for it. */
  readonly isSettling: boolean;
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

/** Whether the fix and the destination are both accurate enough to guide within 5 m. */
export function isSurveyGrade({ fixAccuracyM, destinationAccuracyM }: Proximity): boolean {
  return Math.max(fixAccuracyM, destinationAccuracyM ?? 0) <= SURVEY_ACCURACY_M;
}

function computeArrivalRadiusM(proximity: Proximity, accuracyM: number): number {
  const minimumRadiusM = isSurveyGrade(proximity) ? SURVEY_ACCURACY_M : MINIMUM_RADIUS_M;
  return Math.max(minimumRadiusM, accuracyM * ARRIVAL_ACCURACY_FRACTION);
}

/** Within the error of an exact position, a bearing still leads to the likeliest spot. */
export function classifyBearing(proximity: Proximity): Certainty {
  const { distanceM, positionAccuracyM } = proximity;
  const distanceCertainty = classifyDistance(proximity);
  if (distanceM <= computeArrivalRadiusM(proximity, positionAccuracyM)) {
    return 'unknown';
  }
  if (distanceM <= positionAccuracyM) {
    return distanceCertainty === 'exact' ? 'approximate' : 'unknown';
  }
  return distanceCertainty;
}

/**
 * Needs an exact `distanceM`. The radius follows `fixAccuracyM`, so a growing `positionAccuracyM`
 * never causes an arrival. `hadArrived` is the previous result.
 */
export function detectArrival(proximity: Proximity, hadArrived: boolean): boolean {
  const { distanceM, fixAccuracyM, isCurrent, isSettling } = proximity;
  const limitFactor = hadArrived ? HYSTERESIS_FACTOR : 1;
  return (
    (hadArrived || !isSettling) &&
    classifyPosition(selectLargestErrorM(proximity) / limitFactor, isCurrent) === 'exact' &&
    distanceM <= computeArrivalRadiusM(proximity, fixAccuracyM) * limitFactor
  );
}

/** The radius around the user in which to look for the destination. It has no upper limit. */
export function computeSearchRadiusM(proximity: Proximity): number {
  const { distanceM, positionAccuracyM, destinationAccuracyM } = proximity;
  const radiusM = Math.hypot(distanceM + positionAccuracyM, destinationAccuracyM ?? 0);
  return Math.max(MINIMUM_RADIUS_M, radiusM);
}
