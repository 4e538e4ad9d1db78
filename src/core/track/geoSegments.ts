import type { GeoPoint, PointSequence } from '../geo-files/GeoFile';
import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import type { SlicedWork } from '../state/SlicedWork';
import { createTrackState, type TrackState } from './TrackState';
import { CHUNK_POINT_COUNT, type Trail, type TrailPoint } from './Trail';
import { convertToLatLon, convertToTrailFrame } from './trailFrame';

/** Imported files state no accuracy. 5 m is that of a phone's fix under open sky. */
const IMPORTED_ACCURACY_M = 5;

export function countPoints(segments: readonly PointSequence[]): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/**
 * Converts a track's segments, or a route as one segment, and returns the track's state. The points
 * go to `addChunk` one storage chunk at a time, because a whole `Trail` takes seven times the memory.
 */
export function* importGeoSegments(
  segments: readonly PointSequence[],
  { lat, lon }: LatLon,
  addChunk: (points: readonly TrailPoint[]) => void,
): SlicedWork<TrackState> {
  const origin = { lat, lon };
  const pointCount = countPoints(segments);
  const chunkPoints: TrailPoint[] = [];
  let convertedCount = 0;
  let altitudeM: number | null = null;
  let distanceM = 0;
  for (const segment of segments) {
    let previousPoint: GeoPoint | null = null;
    for (const point of segment) {
      const { eastM, northM } = convertToTrailFrame(origin, point);
      altitudeM ??= point.alt;
      distanceM += previousPoint === null ? 0 : computeSphericalDistanceM(previousPoint, point);
      chunkPoints.push({
        eastM,
        northM,
        unixTimeMs: point.unixTimeMs,
        heightM: point.alt === null || altitudeM === null ? null : point.alt - altitudeM,
        accuracyM: IMPORTED_ACCURACY_M,
        source: 'gnss',
        isAfterGap: previousPoint === null && convertedCount > 0,
      });
      previousPoint = point;
      convertedCount += 1;
      if (chunkPoints.length === CHUNK_POINT_COUNT || convertedCount === pointCount) {
        addChunk(chunkPoints.splice(0));
        yield convertedCount / pointCount;
      }
    }
  }
  const startAltitude = altitudeM === null ? null : { altitudeM, accuracyM: 0 };
  return { ...createTrackState(), origin, startAltitude, distanceM, anchorIndex: pointCount - 1 };
}

/** Returns one segment for each part between gaps, or null if the track has no coordinates. */
export function* exportGeoSegments(
  trail: Trail,
  { origin, startAltitude }: TrackState,
): SlicedWork<GeoPoint[][] | null> {
  if (origin === null) {
    return null;
  }
  const segments: GeoPoint[][] = [];
  for (let index = 0; index < trail.getPointCount(); index++) {
    const point = trail.getPoint(index);
    const { heightM, unixTimeMs } = point;
    if (index === 0 || point.isAfterGap) {
      segments.push([]);
    }
    const { lat, lon } = convertToLatLon(origin, point);
    const alt =
      heightM === null || startAltitude === null ? null : startAltitude.altitudeM + heightM;
    segments[segments.length - 1].push({ lat, lon, alt, unixTimeMs });
    if (index % CHUNK_POINT_COUNT === 0) {
      yield index / trail.getPointCount();
    }
  }
  return segments;
}
