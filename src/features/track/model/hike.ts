import { findRiseAndSet } from '../../../core/astronomy/riseAndSet';
import { getBody } from '../../../core/astronomy/SkyObject';
import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { samplePolyline } from '../../../core/geodesy/samplePolyline';
import { isViewCovered } from '../../../core/map/coverage';
import { computeBoundsAround } from '../../../core/map/tiles/tileGrid';
import type { OfflineMap } from '../../../store/offlineMaps';
import type { TrackMetadata } from '../../../store/tracks';

/** A design choice: a shorter walk takes a few minutes, and needs no profile and no arrival time. */
const MINIMUM_HIKE_LENGTH_M = 500;
/** The tiles of this zoom have the footpaths. */
const PATH_ZOOM = 14;
/** Bounds the time of the coverage test. Up to 100 km, the samples are closer than a tile is wide. */
const COVERAGE_SAMPLE_COUNT = 100;
const MINIMUM_SAMPLE_SPACING_M = 20;

/** Whether a way of `lengthM` along the track is presented with its heights and its arrival time. */
export function isHike({ estimatorState, parking }: TrackMetadata, lengthM: number): boolean {
  return !parking && estimatorState.origin !== null && lengthM >= MINIMUM_HIKE_LENGTH_M;
}

export function hasOfflinePaths(maps: readonly OfflineMap[], position: LatLon): boolean {
  return isViewCovered(maps, computeBoundsAround(position, 1), PATH_ZOOM);
}

/** Whether maps with terrain cover all of `route`. */
export function isRouteDownloaded(maps: readonly OfflineMap[], route: readonly LatLon[]): boolean {
  const lengthM = route
    .slice(1)
    .reduce((sumM, position, index) => sumM + computeSphericalDistanceM(route[index], position), 0);
  const mapsWithTerrain = maps.filter(({ hasTerrain }) => hasTerrain);
  const spacingM = Math.max(MINIMUM_SAMPLE_SPACING_M, lengthM / COVERAGE_SAMPLE_COUNT);
  return samplePolyline(route, spacingM).every((sample) =>
    hasOfflinePaths(mapsWithTerrain, sample),
  );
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
