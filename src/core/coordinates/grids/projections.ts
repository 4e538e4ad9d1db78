// The projections of UTM and UPS, without false easting and northing. The `mgrs` package exports
// neither: it has no UTM interface and throws in the polar zones.

import {
  WGS84_ECCENTRICITY,
  WGS84_FLATTENING,
  WGS84_SEMI_MAJOR_AXIS_M,
} from '../../geodesy/earthModel';
import type { LatLon } from '../../geodesy/LatLon';
import { normalizeSignedDegrees, toDegrees, toRadians } from '../../math/angles';

/** Each iteration divides the latitude error by about 150, so 7 leave less than 1e-13 rad. */
const LATITUDE_ITERATION_COUNT = 7;

/** Offset from the projection's origin along grid east and grid north. */
interface ProjectedPoint {
  readonly xM: number;
  readonly yM: number;
}

const THIRD_FLATTENING = WGS84_FLATTENING / (2 - WGS84_FLATTENING);

/** Krüger's series to order n³ (α and -β), accurate to 1 mm within a UTM zone. */
const FORWARD_COEFFICIENTS = [
  [1 / 2, -2 / 3, 5 / 16],
  [0, 13 / 48, -3 / 5],
  [0, 0, 61 / 240],
].map(sumFlatteningSeries);
const INVERSE_COEFFICIENTS = [
  [-1 / 2, 2 / 3, -37 / 96],
  [0, -1 / 48, -1 / 15],
  [0, 0, -17 / 480],
].map(sumFlatteningSeries);

const RECTIFYING_RADIUS_M =
  (WGS84_SEMI_MAJOR_AXIS_M / (1 + THIRD_FLATTENING)) *
  (1 + sumFlatteningSeries([0, 1 / 4, 0, 1 / 64]));
const UTM_SCALE_FACTOR = 0.9996;
const UTM_RADIUS_M = UTM_SCALE_FACTOR * RECTIFYING_RADIUS_M;

const UPS_SCALE_FACTOR = 0.994;
/** Projected distance from the pole to the equator. */
const UPS_EQUATOR_RADIUS_M =
  ((2 * UPS_SCALE_FACTOR * WGS84_SEMI_MAJOR_AXIS_M) / (1 - WGS84_FLATTENING)) *
  Math.exp(-WGS84_ECCENTRICITY * Math.atanh(WGS84_ECCENTRICITY));

function computeEllipsoidCorrection(latitudeRad: number): number {
  return WGS84_ECCENTRICITY * Math.atanh(WGS84_ECCENTRICITY * Math.sin(latitudeRad));
}

/** Isometric latitude ψ on WGS 84: the common first step of both conformal projections. */
function convertToIsometricLatitude(latitudeDeg: number): number {
  const latitudeRad = toRadians(latitudeDeg);
  return Math.asinh(Math.tan(latitudeRad)) - computeEllipsoidCorrection(latitudeRad);
}

function convertToGeodeticLatitudeDeg(isometricLatitude: number): number {
  let latitudeRad = 0;
  for (let iteration = 0; iteration < LATITUDE_ITERATION_COUNT; iteration++) {
    latitudeRad = Math.atan(Math.sinh(isometricLatitude + computeEllipsoidCorrection(latitudeRad)));
  }
  return toDegrees(latitudeRad);
}

/** Sum of `coefficients[i]` × n^(i + 1), where n is the third flattening. */
function sumFlatteningSeries(coefficients: readonly number[]): number {
  return coefficients.reduceRight((sum, coefficient) => (sum + coefficient) * THIRD_FLATTENING, 0);
}

/** Maps normalised coordinates (η, ξ) between the spherical and the ellipsoidal projection. */
function applyKruegerSeries(
  x: number,
  y: number,
  coefficients: readonly number[],
): { x: number; y: number } {
  const result = { x, y };
  coefficients.forEach((coefficient, index) => {
    const harmonic = 2 * (index + 1);
    result.x += coefficient * Math.cos(harmonic * y) * Math.sinh(harmonic * x);
    result.y += coefficient * Math.sin(harmonic * y) * Math.cosh(harmonic * x);
  });
  return result;
}

export function projectTransverseMercator(
  position: LatLon,
  centralMeridianDeg: number,
): ProjectedPoint {
  const isometricLatitude = convertToIsometricLatitude(position.lat);
  const longitudeRad = toRadians(position.lon - centralMeridianDeg);
  const { x, y } = applyKruegerSeries(
    Math.atanh(Math.sin(longitudeRad) / Math.cosh(isometricLatitude)),
    Math.atan2(Math.sinh(isometricLatitude), Math.cos(longitudeRad)),
    FORWARD_COEFFICIENTS,
  );
  return { xM: x * UTM_RADIUS_M, yM: y * UTM_RADIUS_M };
}

export function unprojectTransverseMercator(
  { xM, yM }: ProjectedPoint,
  centralMeridianDeg: number,
): LatLon {
  const { x, y } = applyKruegerSeries(xM / UTM_RADIUS_M, yM / UTM_RADIUS_M, INVERSE_COEFFICIENTS);
  const longitudeOffsetDeg = toDegrees(Math.atan2(Math.sinh(x), Math.cos(y)));
  return {
    lat: convertToGeodeticLatitudeDeg(Math.atanh(Math.sin(y) / Math.cosh(x))),
    lon: normalizeSignedDegrees(centralMeridianDeg + longitudeOffsetDeg),
  };
}

/** Projects about the pole of the hemisphere that contains `position`. */
export function projectPolarStereographic(position: LatLon): ProjectedPoint {
  // The tangent of 90° is finite in floating point, which would put the pole in an adjacent cell.
  if (Math.abs(position.lat) === 90) {
    return { xM: 0, yM: 0 };
  }
  const radiusM =
    UPS_EQUATOR_RADIUS_M * Math.exp(-convertToIsometricLatitude(Math.abs(position.lat)));
  const longitudeRad = toRadians(position.lon);
  return {
    xM: radiusM * Math.sin(longitudeRad),
    yM: -Math.sign(position.lat) * radiusM * Math.cos(longitudeRad),
  };
}

/** The pole itself has longitude 0. */
export function unprojectPolarStereographic({ xM, yM }: ProjectedPoint, isNorth: boolean): LatLon {
  const hemisphereSign = isNorth ? 1 : -1;
  const radiusM = Math.hypot(xM, yM);
  return {
    lat: hemisphereSign * convertToGeodeticLatitudeDeg(-Math.log(radiusM / UPS_EQUATOR_RADIUS_M)),
    lon: radiusM === 0 ? 0 : toDegrees(Math.atan2(xM, -hemisphereSign * yM)),
  };
}
