import { toDegrees, toRadians } from '../math/angles';
import { computeDotProduct, type Vector3 } from '../math/vector3';
import { WGS84_ECCENTRICITY, WGS84_FLATTENING, WGS84_SEMI_MAJOR_AXIS_M } from './earthModel';
import type { LatLon } from './LatLon';

// ECEF is the Earth-centred, Earth-fixed frame of WGS 84: x points to latitude 0 at longitude 0, and
// z to the north pole. ENU is a local frame: x is east, y is north and z is up.

export interface GeodeticPosition extends LatLon {
  readonly ellipsoidHeightM: number;
}

/** The axes of an ENU frame, as ECEF unit vectors. */
export interface EnuAxes {
  readonly east: Vector3;
  readonly north: Vector3;
  readonly up: Vector3;
}

const ECCENTRICITY_SQUARED = WGS84_ECCENTRICITY ** 2;
const AXIS_RATIO = 1 - WGS84_FLATTENING;

function computePrimeVerticalRadiusM(latitudeRad: number): number {
  return WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2);
}

export function convertGeodeticToEcef({ lat, lon, ellipsoidHeightM }: GeodeticPosition): Vector3 {
  const latitudeRad = toRadians(lat);
  const radiusM = computePrimeVerticalRadiusM(latitudeRad);
  const axisDistanceM = (radiusM + ellipsoidHeightM) * Math.cos(latitudeRad);
  return {
    x: axisDistanceM * Math.cos(toRadians(lon)),
    y: axisDistanceM * Math.sin(toRadians(lon)),
    z: (radiusM * (1 - ECCENTRICITY_SQUARED) + ellipsoidHeightM) * Math.sin(latitudeRad),
  };
}

/** Bowring's formula (1976). The error is below 0.1 mm within 50 km of the ellipsoid. */
export function convertEcefToGeodetic({ x, y, z }: Vector3): GeodeticPosition {
  const axisDistanceM = Math.hypot(x, y);
  const reducedLatitudeRad = Math.atan2(z, axisDistanceM * AXIS_RATIO);
  const evoluteRadiusM = ECCENTRICITY_SQUARED * WGS84_SEMI_MAJOR_AXIS_M;
  const latitudeRad = Math.atan2(
    z + (evoluteRadiusM / AXIS_RATIO) * Math.sin(reducedLatitudeRad) ** 3,
    axisDistanceM - evoluteRadiusM * Math.cos(reducedLatitudeRad) ** 3,
  );
  return {
    lat: toDegrees(latitudeRad),
    lon: toDegrees(Math.atan2(y, x)),
    ellipsoidHeightM:
      axisDistanceM * Math.cos(latitudeRad) +
      z * Math.sin(latitudeRad) -
      WGS84_SEMI_MAJOR_AXIS_M ** 2 / computePrimeVerticalRadiusM(latitudeRad),
  };
}

export function computeEnuAxes({ lat, lon }: LatLon): EnuAxes {
  const sinLatitude = Math.sin(toRadians(lat));
  const cosLatitude = Math.cos(toRadians(lat));
  const sinLongitude = Math.sin(toRadians(lon));
  const cosLongitude = Math.cos(toRadians(lon));
  return {
    east: { x: -sinLongitude, y: cosLongitude, z: 0 },
    north: { x: -sinLatitude * cosLongitude, y: -sinLatitude * sinLongitude, z: cosLatitude },
    up: { x: cosLatitude * cosLongitude, y: cosLatitude * sinLongitude, z: sinLatitude },
  };
}

/** Rotates a displacement, direction or velocity into `axes`. It applies no translation. */
export function convertEcefToEnu(vectorEcef: Vector3, axes: EnuAxes): Vector3 {
  return {
    x: computeDotProduct(vectorEcef, axes.east),
    y: computeDotProduct(vectorEcef, axes.north),
    z: computeDotProduct(vectorEcef, axes.up),
  };
}

/** The inverse rotation of `convertEcefToEnu`. */
export function convertEnuToEcef({ x, y, z }: Vector3, { east, north, up }: EnuAxes): Vector3 {
  return {
    x: x * east.x + y * north.x + z * up.x,
    y: x * east.y + y * north.y + z * up.y,
    z: x * east.z + y * north.z + z * up.z,
  };
}
