import { classifyHeadingAccuracy } from '../orientation/heading';

/**
 * What the app may say about a position, a distance or a direction.
 * - `exact`: it is stated plainly, and may be confirmed by a tick, a vibration or a save.
 * - `approximate`: it is marked as such ("~", muted, "roughly") and never confirmed.
 * - `unknown`: it is not stated.
 */
export type Certainty = 'exact' | 'approximate' | 'unknown';

/** Design value: a place that is more than 30 m from the user can be out of sight. */
const MAXIMUM_EXACT_RADIUS_M = 30;
/** Design value: at twice an error of 45°, following an instruction makes no progress. */
const MAXIMUM_USABLE_ERROR_DEG = 45;

export function isRadiusExact(radiusM: number): boolean {
  return radiusM <= MAXIMUM_EXACT_RADIUS_M;
}

/** For a position, or for a distance with the larger `radiusM` of its two ends. */
export function classifyPosition(
  radiusM: number,
  isCurrent: boolean,
): Exclude<Certainty, 'unknown'> {
  return isCurrent && isRadiusExact(radiusM) ? 'exact' : 'approximate';
}

/** For a heading, or for any other angle with a ± value of `errorDeg`. */
export function classifyAngle(errorDeg: number): Certainty {
  if (errorDeg > MAXIMUM_USABLE_ERROR_DEG) {
    return 'unknown';
  }
  return classifyHeadingAccuracy(errorDeg) === 'poor' ? 'approximate' : 'exact';
}

/** A statement is as certain as the least certain of its inputs. */
export function combineCertainties(...certainties: Certainty[]): Certainty {
  if (certainties.includes('unknown')) {
    return 'unknown';
  }
  return certainties.includes('approximate') ? 'approximate' : 'exact';
}
