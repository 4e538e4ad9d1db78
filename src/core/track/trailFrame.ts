// The trail frame is the azimuthal equidistant projection about the track's origin, in metres. It
// has true north at the origin and works at the poles and across the antimeridian.

import { computeDestination, computeInitialBearingDeg } from '../geodesy/bearing';
import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { normalizeSignedDegrees } from '../math/angles';
import {
  computeLengthM,
  computePlaneBearingDeg,
  createPlaneVector,
  type PlaneVector,
  subtractPlaneVectors,
} from '../math/planeVector';

const BEARING_BASELINE_M = 100;

export function convertToTrailFrame(origin: LatLon, position: LatLon): PlaneVector {
  return createPlaneVector(
    computeInitialBearingDeg(origin, position),
    computeSphericalDistanceM(origin, position),
  );
}

export function convertToLatLon(origin: LatLon, position: PlaneVector): LatLon {
  return computeDestination(origin, computePlaneBearingDeg(position), computeLengthM(position));
}

/** Returns the bearing in the trail frame, in [-180, 180), of `trueBearingDeg` at `position`. */
export function convertToTrailBearingDeg(
  origin: LatLon,
  position: LatLon,
  trueBearingDeg: number,
): number {
  const destination = computeDestination(position, trueBearingDeg, BEARING_BASELINE_M);
  const direction = subtractPlaneVectors(
    convertToTrailFrame(origin, destination),
    convertToTrailFrame(origin, position),
  );
  return normalizeSignedDegrees(computePlaneBearingDeg(direction));
}
