import { Geodesic } from 'geographiclib-geodesic';
import { getPreciseDistance } from 'geolib';

import { toRadians } from '../math/angles';
import { MEAN_EARTH_RADIUS_M } from './earthModel';
import type { LatLon } from './LatLon';

/** `computeDistanceM` uses the ellipsoid from 1 km. Below that, the sphere is within 6 m of it. */
export const ELLIPSOID_THRESHOLD_M = 1000;

/** The value of geolib's `accuracy` parameter that disables rounding. */
const UNROUNDED_ACCURACY = 0;

/** Haversine distance. Within 0.6% of the ellipsoid distance and much cheaper: use it to sort. */
export function computeSphericalDistanceM(from: LatLon, to: LatLon): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2);
  const longitudeTerm = Math.sin(toRadians(to.lon - from.lon) / 2);
  const haversine =
    latitudeTerm * latitudeTerm +
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm * longitudeTerm;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function computeEllipsoidDistanceM(from: LatLon, to: LatLon): number {
  const vincentyDistanceM = getPreciseDistance(from, to, UNROUNDED_ACCURACY);
  if (!Number.isNaN(vincentyDistanceM)) {
    return vincentyDistanceM;
  }
  // Vincenty's iteration does not converge for nearly antipodal points; Karney's method does.
  return Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon, Geodesic.DISTANCE).s12 ?? NaN;
}

/** Haversine distance below 1 km; distance on the WGS 84 ellipsoid from 1 km. */
export function computeDistanceM(from: LatLon, to: LatLon): number {
  const sphericalDistanceM = computeSphericalDistanceM(from, to);
  return sphericalDistanceM < ELLIPSOID_THRESHOLD_M
    ? sphericalDistanceM
    : computeEllipsoidDistanceM(from, to);
}
