import {
  Body,
  GeoVector,
  HelioVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_ECL,
  Rotation_EQJ_EQD,
  SiderealTime,
  Vector,
} from 'astronomy-engine';

import { normalizeDegrees, toDegrees, toRadians } from '../math/angles';
import { computeNorm, scaleVector, type Vector3 } from '../math/vector3';
import { computeEquatorialDirection } from './frames';
import type { BodyId, FixedObject, SolarSystemBody } from './SkyObject';

export const SUN_RADIUS_KM = 696_000;
export const MOON_RADIUS_KM = 1737.4;
export const DEGREES_PER_HOUR = 15;

/** Approximates an infinite distance: the diurnal parallax at 1e12 km is 0.001″. */
const FIXED_OBJECT_DISTANCE_KM = 1e12;

/** Every sky object but a satellite. */
export type NaturalObject = SolarSystemBody | FixedObject;

export const ENGINE_BODIES: Readonly<Record<BodyId | 'earth', Body>> = {
  sun: Body.Sun,
  moon: Body.Moon,
  mercury: Body.Mercury,
  venus: Body.Venus,
  earth: Body.Earth,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
  uranus: Body.Uranus,
  neptune: Body.Neptune,
};

/** Ordered by distance from the Sun. */
export const ORRERY_PLANET_IDS = [
  'mercury',
  'venus',
  'earth',
  'mars',
  'jupiter',
  'saturn',
  'uranus',
  'neptune',
] as const;

export type OrreryPlanetId = (typeof ORRERY_PLANET_IDS)[number];

/**
 * In the frame of the true equator and equinox of date. A body's position includes light time and
 * aberration. A fixed object's omits aberration (at most 21″) and proper motion.
 */
export function computeGeocentricPositionKm(object: NaturalObject, unixTimeMs: number): Vector3 {
  const time = MakeTime(new Date(unixTimeMs));
  const rotation = Rotation_EQJ_EQD(time);
  if (object.kind === 'body') {
    const positionAu = GeoVector(ENGINE_BODIES[object.id], time, true);
    return scaleVector(RotateVector(rotation, positionAu), KM_PER_AU);
  }
  const { x, y, z } = computeEquatorialDirection(object);
  return scaleVector(RotateVector(rotation, new Vector(x, y, z, time)), FIXED_OBJECT_DISTANCE_KM);
}

/** Greenwich apparent sidereal time, with UT1 taken as UTC. */
export function computeSiderealAngleRad(unixTimeMs: number): number {
  return toRadians(SiderealTime(new Date(unixTimeMs)) * DEGREES_PER_HOUR);
}

export function computeAngularRadiusDeg(radiusKm: number, lineOfSightKm: Vector3): number {
  return toDegrees(Math.asin(radiusKm / computeNorm(lineOfSightKm)));
}

/** J2000 ecliptic longitudes in [0, 360), in the order of `ORRERY_PLANET_IDS`. */
export function computeHeliocentricLongitudesDeg(unixTimeMs: number): number[] {
  const time = MakeTime(new Date(unixTimeMs));
  const rotation = Rotation_EQJ_ECL();
  return ORRERY_PLANET_IDS.map((id) => {
    const { x, y } = RotateVector(rotation, HelioVector(ENGINE_BODIES[id], time));
    return normalizeDegrees(toDegrees(Math.atan2(y, x)));
  });
}
