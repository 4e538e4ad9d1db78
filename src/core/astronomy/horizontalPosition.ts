import type { LatLon } from '../geodesy/LatLon';
import type { Vector3 } from '../math/vector3';
import {
  computeGeocentricPositionKm,
  computeSiderealAngleRad,
  type NaturalObject,
} from './ephemeris';
import {
  computeLineOfSightKm,
  convertEnuToHorizontal,
  convertEquatorialToEcef,
  createSite,
  type HorizontalPosition,
} from './frames';
import { computeSatelliteEcefKm } from './satellites/propagation';
import type { SkyObject } from './SkyObject';

export function computeNaturalEcefKm(object: NaturalObject, unixTimeMs: number): Vector3 {
  const positionKm = computeGeocentricPositionKm(object, unixTimeMs);
  return convertEquatorialToEcef(positionKm, computeSiderealAngleRad(unixTimeMs));
}

/** The ENU vector to `object`. Null for a satellite that has expired elements or has decayed. */
export function computeTopocentricVectorKm(
  object: SkyObject,
  location: LatLon,
  unixTimeMs: number,
): Vector3 | null {
  const positionKm =
    object.kind === 'satellite'
      ? computeSatelliteEcefKm(object, unixTimeMs)
      : computeNaturalEcefKm(object, unixTimeMs);
  return positionKm && computeLineOfSightKm(createSite(location), positionKm);
}

/** Null only for a satellite that has expired elements or has decayed. */
export function computeHorizontalPosition(
  object: NaturalObject,
  location: LatLon,
  unixTimeMs: number,
): HorizontalPosition;
export function computeHorizontalPosition(
  object: SkyObject,
  location: LatLon,
  unixTimeMs: number,
): HorizontalPosition | null;
export function computeHorizontalPosition(
  object: SkyObject,
  location: LatLon,
  unixTimeMs: number,
): HorizontalPosition | null {
  const vectorKm = computeTopocentricVectorKm(object, location, unixTimeMs);
  return vectorKm && convertEnuToHorizontal(vectorKm);
}
