import { MS_PER_DAY } from '../../../core/units/time';
import type { KnownPosition, SkyPlace } from '../../../store/storedPositions';
import { findTimeZone } from './Observer';

/** Design value: daily use keeps a place trusted, and a journey between continents does not. */
const MAXIMUM_ABSENCE_MS = 2 * MS_PER_DAY;
/** Design value: use alone keeps a place trusted for 30 days after its fix or confirmation. */
const MAXIMUM_UNCONFIRMED_MS = 30 * MS_PER_DAY;

/** Why the user may no longer be at a stored place. */
export type PlaceDoubt = 'timeZone' | 'absence';

export function findPlaceDoubt(
  place: KnownPosition | SkyPlace,
  nowUnixTimeMs: number,
  deviceTimeZone: string,
): PlaceDoubt | null {
  // The device can adopt the place's own time zone some time after the fix.
  if (deviceTimeZone !== place.deviceTimeZone && deviceTimeZone !== findTimeZone(place)) {
    return 'timeZone';
  }
  const confirmedUnixTimeMs = place.confirmedUnixTimeMs ?? place.unixTimeMs;
  const usedUnixTimeMs = Math.max(confirmedUnixTimeMs, place.usedUnixTimeMs ?? -Infinity);
  const isRecent =
    nowUnixTimeMs - usedUnixTimeMs <= MAXIMUM_ABSENCE_MS &&
    nowUnixTimeMs - confirmedUnixTimeMs <= MAXIMUM_UNCONFIRMED_MS;
  return isRecent ? null : 'absence';
}
