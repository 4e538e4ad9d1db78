import { findRiseAndSet } from '../../../core/astronomy/riseAndSet';
import { getBody } from '../../../core/astronomy/SkyObject';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { isViewCovered } from '../../../core/map/coverage';
import { computeBoundsAround } from '../../../core/map/tiles/tileGrid';
import type { OfflineMap } from '../../../store/offlineMaps';
import type { TrackMetadata } from '../../../store/tracks';

/** A design choice: a shorter walk takes a few minutes, and needs no profile and no arrival time. */
const MINIMUM_HIKE_LENGTH_M = 500;
/** The tiles of this zoom have the footpaths. */
const PATH_ZOOM = 14;

/** Whether a way of `lengthM` along the track is presented with its heights and its arrival time. */
export function isHike({ estimatorState, parking }: TrackMetadata, lengthM: number): boolean {
  return !parking && estimatorState.origin !== null && lengthM >= MINIMUM_HIKE_LENGTH_M;
}

export function hasOfflinePaths(maps: readonly OfflineMap[], position: LatLon): boolean {
  return isViewCovered(maps, computeBoundsAround(position, 1), PATH_ZOOM);
}

export interface SunEvent {
  readonly kind: 'sunset' | 'sunrise';
  readonly unixTimeMs: number;
}

/** The next sunset by day and the next sunrise by night. Null in a polar day or night. */
export function findNextSunEvent(location: LatLon, unixTimeMs: number): SunEvent | null {
  const { isUp, riseTimeMs, setTimeMs } = findRiseAndSet(getBody('sun'), location, unixTimeMs);
  const eventTimeMs = isUp ? setTimeMs : riseTimeMs;
  return eventTimeMs === null
    ? null
    : { kind: isUp ? 'sunset' : 'sunrise', unixTimeMs: eventTimeMs };
}
