import { normalizeDegrees, normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { MEAN_EARTH_RADIUS_M } from './earthModel';
import type { LatLon } from './LatLon';

/**
 * Initial great-circle bearing in [0, 360), clockwise from true north. Coincident points have no
 * bearing and give 0: callers decide on arrival from the distance.
 */
export function computeInitialBearingDeg(from: LatLon, to: LatLon): number {
  const fromLatitudeRad = toRadians(from.lat);
  const toLatitudeRad = toRadians(to.lat);
  const longitudeDifferenceRad = toRadians(to.lon - from.lon);
  const east = Math.cos(toLatitudeRad) * Math.sin(longitudeDifferenceRad);
  const north =
    Math.cos(fromLatitudeRad) * Math.sin(toLatitudeRad) -
    Math.sin(fromLatitudeRad) * Math.cos(toLatitudeRad) * Math.cos(longitudeDifferenceRad);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

/** The point at `distanceM` along the great circle that leaves `from` at true `bearingDeg`. */
export function computeDestination(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const latitudeRad = toRadians(from.lat);
  const arcRad = distanceM / MEAN_EARTH_RADIUS_M;
  // The destination's unit vector in the east-north-up frame of `from`.
  const east = Math.sin(arcRad) * Math.sin(toRadians(bearingDeg));
  const north = Math.sin(arcRad) * Math.cos(toRadians(bearingDeg));
  const up = Math.cos(arcRad);
  // Its components along the polar axis and toward the equator on the meridian of `from`.
  const polar = up * Math.sin(latitudeRad) + north * Math.cos(latitudeRad);
  const equatorial = up * Math.cos(latitudeRad) - north * Math.sin(latitudeRad);
  return {
    lat: toDegrees(Math.atan2(polar, Math.hypot(equatorial, east))),
    lon: normalizeSignedDegrees(from.lon + toDegrees(Math.atan2(east, equatorial))),
  };
}
