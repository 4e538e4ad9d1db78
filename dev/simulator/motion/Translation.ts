import { toRadians } from '../../../src/core/math/angles';
import { type Vector3, ZERO_VECTOR } from '../../../src/core/math/vector3';

/** Linear motion during one tick. x is east, y is true north, z is up. */
export interface Translation {
  readonly velocityMps: Vector3;
  /** Gravity excluded. */
  readonly accelerationMps2: Vector3;
}

export const NO_TRANSLATION: Translation = {
  velocityMps: ZERO_VECTOR,
  accelerationMps2: ZERO_VECTOR,
};

/** From the right, forward and up of a body that faces `courseDeg`, to east, true north and up. */
export function convertBodyToEnu({ x, y, z }: Vector3, courseDeg: number): Vector3 {
  const cosine = Math.cos(toRadians(courseDeg));
  const sine = Math.sin(toRadians(courseDeg));
  return { x: x * cosine + y * sine, y: y * cosine - x * sine, z };
}
