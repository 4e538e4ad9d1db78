import type { GeoPoint } from '../geo-files/GeoFile';
import { computeSphericalDistanceM } from '../geodesy/distance';
import type { SlicedWork } from '../state/SlicedWork';
import { createTrackState, type TrackState } from './TrackState';
import { CHUNK_POINT_COUNT, Trail } from './Trail';
import { convertToLatLon, convertToTrailFrame } from './trailFrame';

/** Imported files state no accuracy. 5 m is that of a phone's fix under open sky. */
const IMPORTED_ACCURACY_M = 5;

/** Converts a track's segments, or a route as one segment. Returns null if there is no point. */
export function* importGeoSegments(
  segments: readonly (readonly GeoPoint[])[],
): SlicedWork<{ trail: Trail; state: TrackState } | null> {
  const pointCount = segments.reduce((count, segment) => count + segment.length, 0);
  const firstPoint = segments.find((segment) => segment.length > 0)?.[0];
  if (firstPoint === undefined) {
    return null;
  }
  const origin = { lat: firstPoint.lat, lon: firstPoint.lon };
  const trail = new Trail();
  let altitudeM: number | null = null;
  let distanceM = 0;
  for (const segment of segments) {
    for (let index = 0; index < segment.length; index++) {
      const point = segment[index];
      const { eastM, northM } = convertToTrailFrame(origin, point);
      altitudeM ??= point.alt;
      distanceM += index === 0 ? 0 : computeSphericalDistanceM(segment[index - 1], point);
      trail.appendPoint({
        eastM,
        northM,
        unixTimeMs: point.unixTimeMs,
        heightM: point.alt === null || altitudeM === null ? null : point.alt - altitudeM,
        accuracyM: IMPORTED_ACCURACY_M,
        source: 'gnss',
        isAfterGap: index === 0 && trail.getPointCount() > 0,
      });
      if (trail.getPointCount() % CHUNK_POINT_COUNT === 0) {
        yield trail.getPointCount() / pointCount;
      }
    }
  }
  const startAltitude = altitudeM === null ? null : { altitudeM, accuracyM: 0 };
  return {
    trail,
    state: { ...createTrackState(), origin, startAltitude, distanceM, anchorIndex: pointCount - 1 },
  };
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
