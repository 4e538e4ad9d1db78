import type { Vector3 } from './vector3';

/** A unit quaternion in the Hamilton convention. `w` is the scalar part. */
export interface Quaternion {
  readonly x: number;
  readonly y: number;
  readonly z: number;
  readonly w: number;
}

export const IDENTITY_QUATERNION: Quaternion = { x: 0, y: 0, z: 0, w: 1 };

/** Returns the rotation that applies `b` first and then `a`. */
export function multiplyQuaternions(a: Quaternion, b: Quaternion): Quaternion {
  'worklet';
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

export function invertQuaternion({ x, y, z, w }: Quaternion): Quaternion {
  'worklet';
  return { x: -x, y: -y, z: -z, w };
}

export function normalizeQuaternion({ x, y, z, w }: Quaternion): Quaternion {
  'worklet';
  const norm = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / norm, y: y / norm, z: z / norm, w: w / norm };
}

/** Returns the right-handed rotation by `angleRad` about `unitAxis`. */
export function createAxisRotation(unitAxis: Vector3, angleRad: number): Quaternion {
  'worklet';
  const sine = Math.sin(angleRad / 2);
  return {
    x: unitAxis.x * sine,
    y: unitAxis.y * sine,
    z: unitAxis.z * sine,
    w: Math.cos(angleRad / 2),
  };
}

export function rotateVector({ x, y, z, w }: Quaternion, vector: Vector3): Vector3 {
  'worklet';
  // v' = v + w t + q × t, where t = 2 q × v and q is the vector part.
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}

/** Returns the right-handed rotation about `rotationRad` by an angle equal to its norm. */
export function convertRotationVector(rotationRad: Vector3): Quaternion {
  const { x, y, z } = rotationRad;
  const angleRad = Math.sqrt(x * x + y * y + z * z);
  if (angleRad === 0) {
    return IDENTITY_QUATERNION;
  }
  const factor = Math.sin(angleRad / 2) / angleRad;
  return { x: x * factor, y: y * factor, z: z * factor, w: Math.cos(angleRad / 2) };
}

/** Returns the angle in [0, π] of the rotation between two unit quaternions. */
export function computeRotationAngleRad(a: Quaternion, b: Quaternion): number {
  const dotProduct = a.x * b.x + a.y * b.y + a.z * b.z + a.w * b.w;
  return 2 * Math.acos(Math.min(1, Math.abs(dotProduct)));
}
