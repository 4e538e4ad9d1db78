import { WGS84_ECCENTRICITY } from '../../geodesy/earthModel';
import { toDegrees, toRadians } from '../../math/angles';

/** Each iteration divides the error by about 150; seven leave less than 1e-13 rad. */
const ITERATION_COUNT = 7;

function computeEllipsoidCorrection(latitudeRad: number): number {
  return WGS84_ECCENTRICITY * Math.atanh(WGS84_ECCENTRICITY * Math.sin(latitudeRad));
}

/** Isometric latitude ψ on WGS 84: the common first step of both conformal projections. */
export function convertToIsometricLatitude(latitudeDeg: number): number {
  const latitudeRad = toRadians(latitudeDeg);
  return Math.asinh(Math.tan(latitudeRad)) - computeEllipsoidCorrection(latitudeRad);
}

export function convertToGeodeticLatitudeDeg(isometricLatitude: number): number {
  let latitudeRad = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    latitudeRad = Math.atan(Math.sinh(isometricLatitude + computeEllipsoidCorrection(latitudeRad)));
  }
  return toDegrees(latitudeRad);
}
