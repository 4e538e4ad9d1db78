import {
  convertRotationVector,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { interpolateVectors, scaleVector, type Vector3 } from '../math/vector3';
import type { MotionSample } from '../orientation/MotionSample';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { MS_PER_SECOND } from '../units/time';

/** One accelerometer sample with the latest angular rate, in device axes. */
export interface InertialSample {
  readonly acceleration: MotionSample;
  readonly angularRateRadPerS: Vector3;
}

/** An `InertialSample` in east-north-up coordinates. */
export interface MotionFrame {
  readonly timestampMs: number;
  readonly accelerationEnuMps2: Vector3;
  readonly angularRateEnuRadPerS: Vector3;
  readonly deviceToEnu: Quaternion;
}

/**
 * `orientation` is the estimate after the last of `samples`. A batch can span a whole swing of a
 * limb, so the angular rate is integrated backward to the time of each sample.
 */
export function createMotionFrames(
  samples: readonly InertialSample[],
  orientation: OrientationEstimate,
): MotionFrame[] {
  const frames: MotionFrame[] = [];
  let deviceToEnu = orientation.deviceToMagneticEnu;
  let timestampMs = orientation.timestampMs;
  for (let index = samples.length - 1; index >= 0; index--) {
    const { acceleration, angularRateRadPerS } = samples[index];
    const intervalS = (acceleration.timestampMs - timestampMs) / MS_PER_SECOND;
    const laterRateRadPerS = samples.at(index + 1)?.angularRateRadPerS ?? angularRateRadPerS;
    const meanRateRadPerS = interpolateVectors(angularRateRadPerS, laterRateRadPerS, 0.5);
    deviceToEnu = multiplyQuaternions(
      deviceToEnu,
      convertRotationVector(scaleVector(meanRateRadPerS, intervalS)),
    );
    timestampMs = acceleration.timestampMs;
    frames.push({
      timestampMs,
      accelerationEnuMps2: rotateVector(deviceToEnu, acceleration),
      angularRateEnuRadPerS: rotateVector(deviceToEnu, angularRateRadPerS),
      deviceToEnu,
    });
  }
  return frames.reverse();
}
