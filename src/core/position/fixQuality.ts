import { MAXIMUM_ARRIVAL_FIX_ACCURACY_M } from '../guidance/arrival';
import { MS_PER_SECOND } from '../units/time';
import type { LocationFix } from './LocationFix';

/** A place that is saved farther from the user can be out of sight on return. */
const MAXIMUM_TRAVELLED_DISTANCE_M = 30;
/** Longer than the 30 s between the fixes of a phone that is still. */
const MAXIMUM_AGE_MS = 45_000;

export type FixQuality = 'good' | 'stale' | 'inaccurate';

export function isFixInaccurate(fix: Pick<LocationFix, 'accuracyM'>): boolean {
  return fix.accuracyM > MAXIMUM_ARRIVAL_FIX_ACCURACY_M;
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
