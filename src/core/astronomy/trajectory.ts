import type { LatLon } from '../geodesy/LatLon';
import type { Vector3 } from '../math/vector3';
import { MS_PER_DAY, MS_PER_HOUR } from '../units/time';
import {
  computeGeocentricPositionKm,
  computeSiderealAngleRad,
  type NaturalObject,
} from './ephemeris';
import { computeLineOfSightKm, convertEquatorialToEcef, createSite } from './frames';
import type { SolarSystemBody } from './SkyObject';

// A search evaluates a position hundreds of times. These functions evaluate the ephemeris at a few
// nodes only, and interpolate between them.

const SIDEREAL_DAY_MS = 86_164_090.5;
/** Shorter than a planet's node spacing, because the Moon moves 13° a day. */
const MOON_NODE_SPACING_MS = 6 * MS_PER_HOUR;
const PLANET_NODE_SPACING_MS = 2 * MS_PER_DAY;

/** A position in kilometres as a function of time. */
export type Trajectory = (unixTimeMs: number) => Vector3;

/** `computeGeocentricPositionKm`, by cubic Lagrange interpolation between memoized nodes. */
export function createGeocentricTrajectory(
  body: SolarSystemBody,
  nodeSpacingMs = body.id === 'moon' ? MOON_NODE_SPACING_MS : PLANET_NODE_SPACING_MS,
): Trajectory {
  const nodes = new Map<number, Vector3>();

  function getNode(nodeIndex: number): Vector3 {
    let node = nodes.get(nodeIndex);
    if (node === undefined) {
      node = computeGeocentricPositionKm(body, nodeIndex * nodeSpacingMs);
      nodes.set(nodeIndex, node);
    }
    return node;
  }

  return (unixTimeMs) => {
    const nodeIndex = Math.floor(unixTimeMs / nodeSpacingMs);
    const fraction = unixTimeMs / nodeSpacingMs - nodeIndex;
    const weights = [
      (-fraction * (fraction - 1) * (fraction - 2)) / 6,
      ((fraction + 1) * (fraction - 1) * (fraction - 2)) / 2,
      (-(fraction + 1) * fraction * (fraction - 2)) / 2,
      ((fraction + 1) * fraction * (fraction - 1)) / 6,
    ];
    const positionKm = { x: 0, y: 0, z: 0 };
    for (let index = 0; index < weights.length; index++) {
      const node = getNode(nodeIndex - 1 + index);
      positionKm.x += weights[index] * node.x;
      positionKm.y += weights[index] * node.y;
      positionKm.z += weights[index] * node.z;
    }
    return positionKm;
  };
}

function createConstantTrajectory(positionKm: Vector3): Trajectory {
  return () => positionKm;
}

/** The airless ENU vector from `location` to `object`, within weeks of `referenceTimeMs`. */
export function createTopocentricTrajectory(
  object: NaturalObject,
  location: LatLon,
  referenceTimeMs: number,
): Trajectory {
  const site = createSite(location);
  const referenceAngleRad = computeSiderealAngleRad(referenceTimeMs);
  const computePositionKm =
    object.kind === 'body'
      ? createGeocentricTrajectory(object)
      : createConstantTrajectory(computeGeocentricPositionKm(object, referenceTimeMs));
  return (unixTimeMs) => {
    const rotationRad = (2 * Math.PI * (unixTimeMs - referenceTimeMs)) / SIDEREAL_DAY_MS;
    const positionKm = computePositionKm(unixTimeMs);
    return computeLineOfSightKm(
      site,
      convertEquatorialToEcef(positionKm, referenceAngleRad + rotationRad),
    );
  };
}
