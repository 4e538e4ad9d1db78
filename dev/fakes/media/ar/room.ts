import { normalizeDegrees, toDegrees, toRadians } from '../../../../src/core/math/angles';
import {
  createAxisRotation,
  multiplyQuaternions,
  type Quaternion,
} from '../../../../src/core/math/quaternion';
import {
  addVectors,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../../../src/core/math/vector3';
import type { SurfaceHit } from '../../../../src/core/measure/ArFrame';
import { type Attitude, DEFAULT_MOTION_STATE } from '../../../simulator/state/motionState';

// Room coordinates are in metres. The floor is y = 0, and -z is the phone's initial heading.

export const WALL_Z_M = -4;
export const INITIAL_CAMERA_POSITION_M: Vector3 = { x: -0.9, y: 1.6, z: 0 };
const MAXIMUM_HIT_RANGE_M = 8;

export const ENU_TO_ROOM: Quaternion = multiplyQuaternions(
  createAxisRotation({ x: 1, y: 0, z: 0 }, toRadians(-90)),
  createAxisRotation({ x: 0, y: 0, z: 1 }, toRadians(DEFAULT_MOTION_STATE.trueHeadingDeg)),
);

/** 2 m × 1.4 m, on the floor. */
export const RUG_CORNERS_M: readonly Vector3[] = [
  { x: -0.7, y: 0, z: -1.6 },
  { x: -0.7, y: 0, z: -3.6 },
  { x: 0.7, y: 0, z: -3.6 },
  { x: 0.7, y: 0, z: -1.6 },
];

/** 2 m × 1.4 m, on the wall. */
export const PICTURE_CORNERS_M: readonly Vector3[] = [
  { x: -1, y: 1.3, z: WALL_Z_M },
  { x: -1, y: 2.7, z: WALL_Z_M },
  { x: 1, y: 2.7, z: WALL_Z_M },
  { x: 1, y: 1.3, z: WALL_Z_M },
];

const PLANES: readonly SurfaceHit[] = [
  { positionM: { x: 0, y: 0, z: 0 }, normal: { x: 0, y: 1, z: 0 } },
  { positionM: { x: 0, y: 0, z: WALL_Z_M }, normal: { x: 0, y: 0, z: 1 } },
];

/** `direction` is a unit vector. */
export function castRay(originM: Vector3, direction: Vector3): SurfaceHit | null {
  let nearestHit: SurfaceHit | null = null;
  let nearestRangeM = MAXIMUM_HIT_RANGE_M;
  for (const { positionM, normal } of PLANES) {
    const offsetM = computeDotProduct(subtractVectors(positionM, originM), normal);
    const rangeM = offsetM / computeDotProduct(direction, normal);
    if (rangeM > 0 && rangeM < nearestRangeM) {
      nearestRangeM = rangeM;
      nearestHit = { positionM: addVectors(originM, scaleVector(direction, rangeM)), normal };
    }
  }
  return nearestHit;
}

/** The attitude that centres `pointM` in the view of a phone that has not travelled. */
export function computeAimingAttitude(pointM: Vector3): Attitude {
  const { x, y, z } = subtractVectors(pointM, INITIAL_CAMERA_POSITION_M);
  const turnDeg = toDegrees(Math.atan2(x, -z));
  return {
    trueHeadingDeg: normalizeDegrees(DEFAULT_MOTION_STATE.trueHeadingDeg + turnDeg),
    pitchDeg: toDegrees(Math.atan2(Math.hypot(x, z), -y)),
    rollDeg: 0,
  };
}
