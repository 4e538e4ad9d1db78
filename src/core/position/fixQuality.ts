import { MS_PER_SECOND } from '../units/time';
import type { LocationFix } from './LocationFix';

/** Design value: a fix whose `accuracyM` exceeds 30 m is `inaccurate` and causes no arrival. */
export const MAXIMUM_GOOD_ACCURACY_M = 30;
/** Design value: a place that is saved more than 30 m from the user can be out of sight on return. */
const MAXIMUM_TRAVELLED_DISTANCE_M = 30;
/** The 30 s refresh interval of a stationary phone, plus a margin of 15 s. */
const MAXIMUM_AGE_MS = 45_000;

export type FixQuality = 'good' | 'stale' | 'inaccurate';

export function isFixInaccurate(fix: Pick<LocationFix, 'accuracyM'>): boolean {
  return fix.accuracyM > MAXIMUM_GOOD_ACCURACY_M;
}

/** Whether `fix` describes where the phone is `ageMs` later, well enough to save it as a target. */
export function classifyFixQuality(
  fix: Pick<LocationFix, 'accuracyM' | 'speedMps'>,
  ageMs: number,
): FixQuality {
  const travelledDistanceM = ((fix.speedMps ?? 0) * ageMs) / MS_PER_SECOND;
  if (ageMs > MAXIMUM_AGE_MS || travelledDistanceM > MAXIMUM_TRAVELLED_DISTANCE_M) {
    return 'stale';
  }
  return isFixInaccurate(fix) ? 'inaccurate' : 'good';
}
