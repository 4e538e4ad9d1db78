import { toRadians } from '../../../src/core/math/angles';
import {
  createAxisRotation,
  invertQuaternion,
  rotateVector,
} from '../../../src/core/math/quaternion';
import {
  addVectors,
  computeCentroid,
  computeCrossProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  UP,
  type Vector3,
} from '../../../src/core/math/vector3';
import { convertFieldToEnu, type ExpectedField } from '../../../src/core/orientation/ExpectedField';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import type { TimedOrientation } from './parseSensorLog';
import { findNearestInTime } from './scoreOrientations';

const DISTURBANCE_START_MS = 30_000;
const DISTURBANCE_END_MS = 100_000;
const DISTURBANCE_ENU_UT: Vector3 = { x: 0, y: 0, z: 40 };
const FALSE_NORTH_START_MS = 80_000;
const FALSE_NORTH_END_MS = 84_000;
const FALSE_NORTH_ROTATION = createAxisRotation(UP, toRadians(60));

/** Multiplies the cadence and the angular rates by `speedFactor`. The accelerations stay. */
export function scaleSpeed(samples: readonly MotionSample[], speedFactor: number): MotionSample[] {
  return samples.map((sample) => ({
    sensor: sample.sensor,
    timestampMs: sample.timestampMs / speedFactor,
    ...scaleVector(sample, sample.sensor === 'gyroscope' ? speedFactor : 1),
  }));
}

/** Rotates the sensor axes so that the mean acceleration is along +z, as with the screen up. */
export function rotateToFlatGrip(samples: readonly MotionSample[]): MotionSample[] {
  const deviceUp = normalizeVector(
    computeCentroid(samples.filter(({ sensor }) => sensor === 'accelerometer')),
  );
  const rotation = createAxisRotation(
    normalizeVector(computeCrossProduct(deviceUp, UP)),
    Math.acos(deviceUp.z),
  );
  return samples.map((sample) => ({ ...sample, ...rotateVector(rotation, sample) }));
}

/**
 * Adds a long disturbance, interrupted by a field that has a plausible intensity and inclination
 * but a false north.
 */
export function injectDisturbance(
  samples: readonly MotionSample[],
  truthRows: readonly TimedOrientation[],
  expectedField: ExpectedField,
): MotionSample[] {
  const fieldEnuUt = convertFieldToEnu(expectedField);
  const falseNorthEnuUt = subtractVectors(
    rotateVector(FALSE_NORTH_ROTATION, fieldEnuUt),
    fieldEnuUt,
  );
  const orientations = findNearestInTime(truthRows, samples);
  return samples.map((sample, index) => {
    const { sensor, timestampMs } = sample;
    if (
      !sensor.startsWith('magnetometer') ||
      timestampMs < DISTURBANCE_START_MS ||
      timestampMs >= DISTURBANCE_END_MS
    ) {
      return sample;
    }
    const hasFalseNorth = timestampMs >= FALSE_NORTH_START_MS && timestampMs < FALSE_NORTH_END_MS;
    const disturbanceUt = rotateVector(
      invertQuaternion(orientations[index].deviceToEnu),
      hasFalseNorth ? falseNorthEnuUt : DISTURBANCE_ENU_UT,
    );
    return { ...sample, ...addVectors(sample, disturbanceUt) };
  });
}
