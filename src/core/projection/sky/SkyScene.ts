import {
  computeEquatorialEnuAxes,
  computeSeparationDeg,
  type HorizontalPosition,
} from '../../astronomy/frames';
import { computeHorizontalPosition } from '../../astronomy/horizontalPosition';
import { computeMoonPhase } from '../../astronomy/moonPhase';
import { FEATURED_SATELLITES, type Satellite } from '../../astronomy/satellites/Satellite';
import { NAKED_EYE_BODY_IDS } from '../../astronomy/selectTonightObjects';
import {
  type BodyId,
  getBody,
  type SkyObject,
  SOLAR_SYSTEM_BODIES,
  type SolarSystemBody,
} from '../../astronomy/SkyObject';
import type { EnuAxes } from '../../geodesy/ecef';
import type { LatLon } from '../../geodesy/LatLon';
import type { Vector3 } from '../../math/vector3';
import { convertAnglesToDirection } from '../viewRotation';
import type { SkySymbol } from './SkySymbol';

export const SKY_LAYERS = [
  'constellations',
  'names',
  'milkyWay',
  'deepSky',
  'satellites',
  'ground',
] as const;

export type SkyLayer = (typeof SKY_LAYERS)[number];

const BODY_RADII_DP: Record<BodyId, number> = {
  sun: 14,
  moon: 14,
  mercury: 3.5,
  venus: 7,
  mars: 4.5,
  jupiter: 8,
  saturn: 5.5,
  uranus: 3,
  neptune: 3,
};
const SATELLITE_RADIUS_DP = 4;
/** Bounds the propagation work of each second when the user has imported a large element set. */
const MAXIMUM_SATELLITE_COUNT = 200;
/** Design decision: 15° is about twice the field of view of common binoculars. */
const SUN_HAZARD_RADIUS_DEG = 15;
/** The upper limb of the Sun is hidden below this altitude, also for an observer on a hill. */
const HIDDEN_SUN_ALTITUDE_DEG = -2;

/** The sky map's data that depends on the location and the time, but not on the view. */
export interface SkyScene {
  /** East, north and up as J2000 vectors. */
  readonly enuAxes: EnuAxes;
  readonly bodies: readonly SkySymbol<SolarSystemBody>[];
  readonly sunDirection: Vector3;
  readonly moonIlluminatedFraction: number;
}

/** The map omits refraction, because the stars are drawn through one rotation. */
export function computeAirlessDirection(position: HorizontalPosition): Vector3 {
  return convertAnglesToDirection({
    azimuthDeg: position.azimuthDeg,
    altitudeDeg: position.airlessAltitudeDeg,
  });
}

export function createSkyScene(location: LatLon, unixTimeMs: number): SkyScene {
  const computeDirection = (body: SolarSystemBody): Vector3 =>
    computeAirlessDirection(computeHorizontalPosition(body, location, unixTimeMs));
  return {
    enuAxes: computeEquatorialEnuAxes(location, unixTimeMs),
    bodies: SOLAR_SYSTEM_BODIES.map((object) => ({
      object,
      direction: computeDirection(object),
      radius: BODY_RADII_DP[object.id],
    })),
    sunDirection: computeDirection(getBody('sun')),
    moonIlluminatedFraction: computeMoonPhase(unixTimeMs).illuminatedFraction,
  };
}

/** The scene without the planets that need a telescope. */
export function createNakedEyeScene(location: LatLon, unixTimeMs: number): SkyScene {
  const scene = createSkyScene(location, unixTimeMs);
  return {
    ...scene,
    bodies: scene.bodies.filter(({ object }) => NAKED_EYE_BODY_IDS.includes(object.id)),
  };
}

/** The first 200 of `satellites` and the featured ones. The selected one is never hidden. */
export function selectMappedSatellites(
  satellites: readonly Satellite[],
  hiddenLayers: readonly SkyLayer[],
  selectedId: string | null,
): Satellite[] {
  const isLayerShown = !hiddenLayers.includes('satellites');
  return satellites.filter(
    ({ id }, index) =>
      id === selectedId ||
      (isLayerShown && (index < MAXIMUM_SATELLITE_COUNT || id in FEATURED_SATELLITES)),
  );
}

/** Those of `satellites` that are above the horizon or have `selectedId`. */
export function createSatelliteSymbols(
  satellites: readonly Satellite[],
  location: LatLon,
  unixTimeMs: number,
  selectedId: string | null,
): SkySymbol<Satellite>[] {
  return satellites.flatMap((object) => {
    const position = computeHorizontalPosition(object, location, unixTimeMs);
    return position !== null && (position.altitudeDeg > 0 || object.id === selectedId)
      ? [{ object, direction: computeAirlessDirection(position), radius: SATELLITE_RADIUS_DP }]
      : [];
  });
}

/** Whether `object` is the Sun, or is within 15° of it while the Sun is up. */
export function needsSunWarning(object: SkyObject, location: LatLon, unixTimeMs: number): boolean {
  if (object.id === 'sun') {
    return true;
  }
  const sunPosition = computeHorizontalPosition(getBody('sun'), location, unixTimeMs);
  const position = computeHorizontalPosition(object, location, unixTimeMs);
  if (position === null || sunPosition.altitudeDeg < HIDDEN_SUN_ALTITUDE_DEG) {
    return false;
  }
  const separationDeg = computeSeparationDeg(
    computeAirlessDirection(position),
    computeAirlessDirection(sunPosition),
  );
  return separationDeg <= SUN_HAZARD_RADIUS_DEG;
}
