import { Observer, Refraction, Rotation_EQJ_HOR } from 'astronomy-engine';

import {
  computeEnuAxes,
  convertEcefToEnu,
  convertGeodeticToEcef,
  type EnuAxes,
} from '../geodesy/ecef';
import type { LatLon } from '../geodesy/LatLon';
import { normalizeDegrees, toDegrees, toRadians } from '../math/angles';
import {
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import { METRES_PER_KILOMETRE } from '../units/length';
import type { EquatorialPosition } from './SkyObject';

/** A topocentric direction. */
export interface HorizontalPosition {
  /** Includes the refraction of a standard atmosphere. */
  readonly altitudeDeg: number;
  readonly airlessAltitudeDeg: number;
  /** Clockwise from true north, in [0, 360). */
  readonly azimuthDeg: number;
}

/** An observer on the WGS 84 ellipsoid, in the ECEF frame. */
export interface Site {
  readonly positionKm: Vector3;
  readonly axes: EnuAxes;
}

export function createSite({ lat, lon }: LatLon): Site {
  const positionM = convertGeodeticToEcef({ lat, lon, ellipsoidHeightM: 0 });
  return {
    positionKm: scaleVector(positionM, 1 / METRES_PER_KILOMETRE),
    axes: computeEnuAxes({ lat, lon }),
  };
}

/** The ENU vector from `site` to the ECEF point `positionKm`. */
export function computeLineOfSightKm(site: Site, positionKm: Vector3): Vector3 {
  return convertEcefToEnu(subtractVectors(positionKm, site.positionKm), site.axes);
}

export function computeAirlessAltitudeDeg({ x, y, z }: Vector3): number {
  return toDegrees(Math.atan2(z, Math.sqrt(x * x + y * y)));
}

export function convertEnuToHorizontal(vectorEnu: Vector3): HorizontalPosition {
  const airlessAltitudeDeg = computeAirlessAltitudeDeg(vectorEnu);
  return {
    altitudeDeg: airlessAltitudeDeg + Refraction('normal', airlessAltitudeDeg),
    airlessAltitudeDeg,
    azimuthDeg: normalizeDegrees(toDegrees(Math.atan2(vectorEnu.x, vectorEnu.y))),
  };
}

/** The airless altitude of a sky object that appears at `apparentAltitudeDeg`, within 0.02°. */
export function removeRefraction(apparentAltitudeDeg: number): number {
  const estimateDeg = apparentAltitudeDeg - Refraction('normal', apparentAltitudeDeg);
  return apparentAltitudeDeg - Refraction('normal', estimateDeg);
}

/** Rotates a vector of the equatorial frame of date by the Greenwich sidereal angle. */
export function convertEquatorialToEcef({ x, y, z }: Vector3, siderealAngleRad: number): Vector3 {
  const cosine = Math.cos(siderealAngleRad);
  const sine = Math.sin(siderealAngleRad);
  return { x: x * cosine + y * sine, y: y * cosine - x * sine, z };
}

/** The J2000 unit vector: x toward the equinox, z toward the north celestial pole. */
export function computeEquatorialDirection(position: EquatorialPosition): Vector3 {
  const rightAscensionRad = toRadians(position.rightAscensionDeg);
  const declinationRad = toRadians(position.declinationDeg);
  return {
    x: Math.cos(declinationRad) * Math.cos(rightAscensionRad),
    y: Math.cos(declinationRad) * Math.sin(rightAscensionRad),
    z: Math.sin(declinationRad),
  };
}

/**
 * East, north and up at `location` as J2000 unit vectors, with precession and nutation. Their dot
 * products with a result of `computeEquatorialDirection` are its airless ENU direction.
 */
export function computeEquatorialEnuAxes(location: LatLon, unixTimeMs: number): EnuAxes {
  const observer = new Observer(location.lat, location.lon, 0);
  // The columns of the matrix are north, west and up.
  const [xRow, yRow, zRow] = Rotation_EQJ_HOR(new Date(unixTimeMs), observer).rot;
  const getColumn = (index: number): Vector3 => ({
    x: xRow[index],
    y: yRow[index],
    z: zRow[index],
  });
  return { east: scaleVector(getColumn(1), -1), north: getColumn(0), up: getColumn(2) };
}

/** The angle between two vectors of any length, in [0, 180]. */
export function computeSeparationDeg(first: Vector3, second: Vector3): number {
  const crossNorm = computeNorm(computeCrossProduct(first, second));
  return toDegrees(Math.atan2(crossNorm, computeDotProduct(first, second)));
}
