import type { Vector3 } from '../../../src/core/math/vector3';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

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
