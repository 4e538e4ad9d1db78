import { HelioVector, MakeTime, RotateVector, Rotation_EQJ_ECL } from 'astronomy-engine';

import { normalizeDegrees, toDegrees } from '../math/angles';
import { ENGINE_BODIES } from './ephemeris';

/** From the Sun outward. */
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

/** J2000 ecliptic longitudes in [0, 360), in the order of `ORRERY_PLANET_IDS`. */
export function computeHeliocentricLongitudesDeg(unixTimeMs: number): number[] {
  const time = MakeTime(new Date(unixTimeMs));
  const rotation = Rotation_EQJ_ECL();
  return ORRERY_PLANET_IDS.map((id) => {
    const { x, y } = RotateVector(rotation, HelioVector(ENGINE_BODIES[id], time));
    return normalizeDegrees(toDegrees(Math.atan2(y, x)));
  });
}
