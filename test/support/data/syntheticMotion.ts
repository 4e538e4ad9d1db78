import { convertAttitudeToQuaternion } from '../../../dev/simulator/motion/convertAttitudeToQuaternion';
import { NoiseGenerator } from '../../../dev/simulator/NoiseGenerator';
import { normalizeSignedDegrees, toDegrees } from '../../../src/core/math/angles';
import {
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../../../src/core/math/quaternion';
import { addVectors, scaleVector, type Vector3, ZERO_VECTOR } from '../../../src/core/math/vector3';
import type { MotionSample, MotionSensorType } from '../../../src/core/orientation/MotionSample';
import type { OrientationFilter } from '../../../src/core/orientation/OrientationFilter';

export const EXPECTED_FIELD = { intensityUt: 48, inclinationDeg: 60 };
export const HARD_IRON_OFFSET_UT: Vector3 = { x: 60, y: -70, z: 410 };

const GEOMAGNETIC_ENU_UT: Vector3 = { x: 0, y: 24, z: -41.57 };
const GRAVITY_REACTION_MPS2: Vector3 = { x: 0, y: 0, z: 9.81 };
const SAMPLE_INTERVAL_MS = 20;
const DERIVATIVE_STEP_S = 0.001;

export interface SyntheticMotion {
  readonly startS?: number;
  readonly endS: number;
  readonly sampleIntervalMs?: number;
  /** Device to east-north-up, with magnetic north. */
  readonly getOrientation: (timeS: number) => Quaternion;
  /** East-north-up, without gravity. */
  readonly getAccelerationMps2?: (timeS: number) => Vector3;
  /** East-north-up, added to the geomagnetic field. */
  readonly getDisturbanceUt?: (timeS: number) => Vector3;
  readonly gyroscopeBiasRadPerS?: Vector3;
  readonly systemCalibrationErrorUt?: Vector3;
  readonly omittedSensors?: readonly MotionSensorType[];
}

export function createOrientation(headingDeg: number, pitchDeg = 0, rollDeg = 0): Quaternion {
  return convertAttitudeToQuaternion({ trueHeadingDeg: headingDeg, pitchDeg, rollDeg });
}

/** One loop in 3 s, within a wrist's range of motion. */
export function getFigureEightOrientation(timeS: number): Quaternion {
  const phaseRad = (2 * Math.PI * timeS) / 3;
  return createOrientation(
    60 * Math.sin(phaseRad),
    50 * Math.sin(2 * phaseRad),
    90 * Math.cos(1.1 * phaseRad),
  );
}

/** Two steps a second. */
export function getWalkingAccelerationMps2(timeS: number): Vector3 {
  const phaseRad = 4 * Math.PI * timeS;
  return { x: 0.5 * Math.cos(phaseRad / 2), y: Math.cos(phaseRad), z: 1.5 * Math.sin(phaseRad) };
}

function computeAngularRateRadPerS({ getOrientation }: SyntheticMotion, timeS: number): Vector3 {
  const rotation = multiplyQuaternions(
    invertQuaternion(getOrientation(timeS)),
    getOrientation(timeS + DERIVATIVE_STEP_S),
  );
  return scaleVector(rotation, 2 / DERIVATIVE_STEP_S);
}

/** Returns seeded, noisy samples of four sensors, by default at 50 Hz. */
export function createMotionSamples(motion: SyntheticMotion): MotionSample[] {
  const {
    startS = 0,
    endS,
    sampleIntervalMs = SAMPLE_INTERVAL_MS,
    gyroscopeBiasRadPerS = ZERO_VECTOR,
    systemCalibrationErrorUt = ZERO_VECTOR,
    omittedSensors = [],
  } = motion;
  const noise = new NoiseGenerator(1);
  const samples: MotionSample[] = [];
  for (
    let timestampMs = startS * 1000;
    timestampMs < endS * 1000;
    timestampMs += sampleIntervalMs
  ) {
    const timeS = timestampMs / 1000;
    const enuToDevice = invertQuaternion(motion.getOrientation(timeS));
    const accelerationMps2 = motion.getAccelerationMps2?.(timeS) ?? ZERO_VECTOR;
    const specificForceMps2 = addVectors(GRAVITY_REACTION_MPS2, accelerationMps2);
    const disturbanceUt = motion.getDisturbanceUt?.(timeS) ?? ZERO_VECTOR;
    const fieldUt = rotateVector(enuToDevice, addVectors(GEOMAGNETIC_ENU_UT, disturbanceUt));
    const readings: [MotionSensorType, Vector3, number][] = [
      [
        'gyroscope',
        addVectors(computeAngularRateRadPerS(motion, timeS), gyroscopeBiasRadPerS),
        0.002,
      ],
      ['accelerometer', rotateVector(enuToDevice, specificForceMps2), 0.03],
      ['magnetometer', addVectors(fieldUt, systemCalibrationErrorUt), 0.5],
      ['magnetometer_uncalibrated', addVectors(fieldUt, HARD_IRON_OFFSET_UT), 0.5],
    ];
    for (const [sensor, vector, standardDeviation] of readings) {
      samples.push({
        sensor,
        timestampMs,
        ...addVectors(vector, noise.generateVector(standardDeviation)),
      });
    }
  }
  return samples.filter((sample) => !omittedSensors.includes(sample.sensor));
}

export function addMotionSamples(
  consumer: { addSample(sample: MotionSample): void },
  motion: SyntheticMotion,
): void {
  for (const sample of createMotionSamples(motion)) {
    consumer.addSample(sample);
  }
}

/** Returns the absolute errors of the estimate of `filter`. */
export function measureOrientationErrors(
  filter: OrientationFilter,
  expectedOrientation: Quaternion,
): { headingDeg: number; tiltDeg: number } {
  const estimate = filter.getEstimate();
  if (estimate === null) {
    throw new Error('filter has no estimate');
  }
  const { x, y, z, w } = multiplyQuaternions(
    estimate.deviceToMagneticEnu,
    invertQuaternion(expectedOrientation),
  );
  return {
    headingDeg: Math.abs(normalizeSignedDegrees(toDegrees(2 * Math.atan2(z, w)))),
    tiltDeg: toDegrees(2 * Math.asin(Math.hypot(x, y))),
  };
}
