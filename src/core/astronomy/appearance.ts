import {
  Constellation as findEngineConstellation,
  EquatorFromVector,
  GeoVector,
  Illumination,
  PairLongitude,
} from 'astronomy-engine';

import { getConstellations } from './catalogs';
import { DEGREES_PER_HOUR, ENGINE_BODIES, type NaturalObject } from './ephemeris';
import type { Constellation, EquatorialPosition, PlanetId, SkyObject } from './SkyObject';

/** Both limits are design decisions for a suburban sky, which is brighter than a dark site's. */
const NAKED_EYE_MAGNITUDE_LIMIT = 4.5;
const BINOCULAR_MAGNITUDE_LIMIT = 7.5;

/** Apparent visual magnitude. Null for a constellation or a satellite. */
export function computeMagnitude(object: SkyObject, unixTimeMs: number): number | null {
  if (object.kind === 'body') {
    return Illumination(ENGINE_BODIES[object.id], new Date(unixTimeMs)).mag;
  }
  return 'magnitude' in object ? object.magnitude : null;
}

function computeEquatorialPosition(object: NaturalObject, unixTimeMs: number): EquatorialPosition {
  if (object.kind !== 'body') {
    return object;
  }
  const vector = GeoVector(ENGINE_BODIES[object.id], new Date(unixTimeMs), true);
  const { ra, dec } = EquatorFromVector(vector);
  return { rightAscensionDeg: ra * DEGREES_PER_HOUR, declinationDeg: dec };
}

/** The constellation whose IAU boundary contains `object`. Null for a constellation or a satellite. */
export function findConstellation(object: SkyObject, unixTimeMs: number): Constellation | null {
  if (object.kind === 'constellation' || object.kind === 'satellite') {
    return null;
  }
  const { rightAscensionDeg, declinationDeg } = computeEquatorialPosition(object, unixTimeMs);
  const { symbol } = findEngineConstellation(rightAscensionDeg / DEGREES_PER_HOUR, declinationDeg);
  return getConstellations().find(({ designation }) => designation === symbol) ?? null;
}

/** The optical aid required for an object of `magnitude` under a suburban sky. */
export function selectOpticalAid(magnitude: number): 'nakedEye' | 'binoculars' | 'telescope' {
  if (magnitude <= NAKED_EYE_MAGNITUDE_LIMIT) {
    return 'nakedEye';
  }
  return magnitude <= BINOCULAR_MAGNITUDE_LIMIT ? 'binoculars' : 'telescope';
}

export interface PlanetAspect {
  /** Ecliptic longitude east of the Sun, in [0, 360). Below 180, the western side is lit. */
  readonly longitudeDeg: number;
  readonly illuminatedFraction: number;
  /** Positive while the northern face of Saturn's rings is visible. 0 for other planets. */
  readonly ringTiltDeg: number;
}

export function computePlanetAspect(planetId: PlanetId, unixTimeMs: number): PlanetAspect {
  const date = new Date(unixTimeMs);
  const illumination = Illumination(ENGINE_BODIES[planetId], date);
  return {
    longitudeDeg: PairLongitude(ENGINE_BODIES[planetId], ENGINE_BODIES.sun, date),
    illuminatedFraction: illumination.phase_fraction,
    // Astronomy Engine's `ring_tilt` is positive for the southern face.
    ringTiltDeg: -(illumination.ring_tilt ?? 0),
  };
}
