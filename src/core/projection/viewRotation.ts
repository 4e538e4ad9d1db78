import { normalizeDegrees, toDegrees, toRadians } from '../math/angles';
import {
  createAxisRotation,
  multiplyQuaternions,
  normalizeQuaternion,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { computeDotProduct, type Vector3 } from '../math/vector3';
import { computeHeadingDeg } from '../orientation/heading';

// A view rotation turns device coordinates into east-north-up (ENU) coordinates. The view is that
// of the rear camera, along the device's -z axis.

const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
const NEGATIVE_Z_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** Within 10° of the zenith or nadir, a slight roll changes the view's azimuth by a large angle. */
const MAXIMUM_STABLE_ALTITUDE_DEG = 80;

/** Unit vectors: the screen's right and top, and the line of sight. */
export interface ViewAxes {
  readonly right: Vector3;
  readonly up: Vector3;
  readonly forward: Vector3;
}

export interface ViewAngles {
  /** Clockwise from north. */
  readonly azimuthDeg: number;
  /** Above the horizontal plane. */
  readonly altitudeDeg: number;
}

export function computeViewAxes(rotation: Quaternion): ViewAxes {
  return {
    right: rotateVector(rotation, X_AXIS),
    up: rotateVector(rotation, Y_AXIS),
    forward: rotateVector(rotation, NEGATIVE_Z_AXIS),
  };
}

/** Adds `angleDeg` to every azimuth. The declination turns magnetic azimuths into true ones. */
export function rotateAzimuth(rotation: Quaternion, angleDeg: number): Quaternion {
  return multiplyQuaternions(createAxisRotation(NEGATIVE_Z_AXIS, toRadians(angleDeg)), rotation);
}

/** The view in the given direction that has a level horizon. */
export function createViewRotation({ azimuthDeg, altitudeDeg }: ViewAngles): Quaternion {
  return rotateAzimuth(createAxisRotation(X_AXIS, toRadians(90 + altitudeDeg)), azimuthDeg);
}

export function computeViewAngles(rotation: Quaternion): ViewAngles {
  const { x, y, z } = rotateVector(rotation, NEGATIVE_Z_AXIS);
  const altitudeDeg = toDegrees(Math.atan2(z, Math.hypot(x, y)));
  const azimuthDeg =
    Math.abs(altitudeDeg) <= MAXIMUM_STABLE_ALTITUDE_DEG
      ? normalizeDegrees(toDegrees(Math.atan2(x, y)))
      : computeHeadingDeg(rotation);
  return { azimuthDeg, altitudeDeg };
}

/** The direction in which altitude increases at the centre, clockwise from the top of the screen. */
export function computeZenithScreenAngleDeg(rotation: Quaternion): number {
  const { right, up } = computeViewAxes(rotation);
  const levelUp = computeViewAxes(createViewRotation(computeViewAngles(rotation))).up;
  return toDegrees(Math.atan2(computeDotProduct(levelUp, right), computeDotProduct(levelUp, up)));
}

/** Returns an ENU unit vector. */
export function convertAnglesToDirection({ azimuthDeg, altitudeDeg }: ViewAngles): Vector3 {
  const horizontalLength = Math.cos(toRadians(altitudeDeg));
  return {
    x: horizontalLength * Math.sin(toRadians(azimuthDeg)),
    y: horizontalLength * Math.cos(toRadians(azimuthDeg)),
    z: Math.sin(toRadians(altitudeDeg)),
  };
}

function computeInnerProduct(a: Quaternion, b: Quaternion): number {
  return a.x * b.x + a.y * b.y + a.z * b.z + a.w * b.w;
}

/** The angle of the shortest rotation from `from` to `to`, in [0, 180]. */
export function computeRotationDifferenceDeg(from: Quaternion, to: Quaternion): number {
  return toDegrees(2 * Math.acos(Math.min(1, Math.abs(computeInnerProduct(from, to)))));
}

/** Normalized linear interpolation along the shorter arc. `fraction` is in [0, 1]. */
export function interpolateRotations(
  from: Quaternion,
  to: Quaternion,
  fraction: number,
): Quaternion {
  const fromWeight = 1 - fraction;
  const toWeight = computeInnerProduct(from, to) < 0 ? -fraction : fraction;
  return normalizeQuaternion({
    x: fromWeight * from.x + toWeight * to.x,
    y: fromWeight * from.y + toWeight * to.y,
    z: fromWeight * from.z + toWeight * to.z,
    w: fromWeight * from.w + toWeight * to.w,
  });
}
