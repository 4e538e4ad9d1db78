import type { LocationFix } from '../geodesy/LocationFix';
import { MS_PER_SECOND } from '../units/time';

/** A place that is saved with a larger error can be out of sight on return. */
const MAXIMUM_ERROR_M = 30;
/** Longer than the 30 s between the fixes of a phone that is still. */
const MAXIMUM_AGE_MS = 45_000;

export type FixQuality = 'good' | 'stale' | 'inaccurate';

/** Whether `fix` describes where the phone is `ageMs` later, well enough to save it as a target. */
export function classifyFixQuality(
  fix: Pick<LocationFix, 'accuracyM' | 'speedMps'>,
  ageMs: number,
): FixQuality {
  const travelledDistanceM = ((fix.speedMps ?? 0) * ageMs) / MS_PER_SECOND;
  if (ageMs > MAXIMUM_AGE_MS || travelledDistanceM > MAXIMUM_ERROR_M) {
    return 'stale';
  }
  return fix.accuracyM > MAXIMUM_ERROR_M ? 'inaccurate' : 'good';
}
