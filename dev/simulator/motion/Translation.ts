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
