import { toRadians } from '../../../src/core/math/angles';
import {
  createAxisRotation,
  multiplyQuaternions,
  type Quaternion,
} from '../../../src/core/math/quaternion';
import type { Attitude } from '../state/motionState';

/** Returns the rotation from device axes to east, true north and up. */
export function convertAttitudeToQuaternion(attitude: Attitude): Quaternion {
  const heading = createAxisRotation({ x: 0, y: 0, z: -1 }, toRadians(attitude.trueHeadingDeg));
  const pitch = createAxisRotation({ x: 1, y: 0, z: 0 }, toRadians(attitude.pitchDeg));
  const roll = createAxisRotation({ x: 0, y: 1, z: 0 }, toRadians(attitude.rollDeg));
  return multiplyQuaternions(multiplyQuaternions(heading, pitch), roll);
}
