import Ahrs from 'ahrs';

import { createAxisRotation, multiplyQuaternions } from '../../../src/core/math/quaternion';
import type { ExpectedField } from '../../../src/core/orientation/ExpectedField';
import {
  applyCalibration,
  type MagnetometerCalibration,
} from '../../../src/core/orientation/MagnetometerCalibration';
import type { MotionSample, MotionSensorType } from '../../../src/core/orientation/MotionSample';
import { OrientationFilter } from '../../../src/core/orientation/OrientationFilter';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { EstimatedOrientation } from './scoreOrientations';

/** The `ahrs` package's earth frame is north-west-up. */
const NWU_TO_ENU = createAxisRotation({ x: 0, y: 0, z: 1 }, Math.PI / 2);

/** Runs the app's filter and returns its estimate after the last sample of each timestamp. */
export function runOrientationFilter(
  samples: readonly MotionSample[],
  expectedField: ExpectedField | null,
  calibration: MagnetometerCalibration | null,
): EstimatedOrientation[] {
  const hasGyroscope = samples.some((sample) => sample.sensor === 'gyroscope');
  const filter = new OrientationFilter({ hasGyroscope });
  filter.setExpectedField(expectedField);
  filter.setCalibration(calibration);
  const estimates: EstimatedOrientation[] = [];
  samples.forEach((sample, index) => {
    filter.addSample(sample);
    const isLastOfTimestamp = samples.at(index + 1)?.timestampMs !== sample.timestampMs;
    const estimate = isLastOfTimestamp ? filter.getEstimate() : null;
    if (estimate !== null) {
      estimates.push({
        timestampMs: sample.timestampMs,
        deviceToEnu: estimate.deviceToMagneticEnu,
        headingErrorDeg: estimate.headingErrorDeg ?? undefined,
      });
    }
  });
  return estimates;
}

/** Replaces the system-calibrated stream, so that a peer gets the same field as the app. */
export function calibrateSamples(
  samples: readonly MotionSample[],
  calibration: MagnetometerCalibration,
): MotionSample[] {
  return samples
    .filter(({ sensor }) => sensor !== 'magnetometer')
    .map((sample) =>
      sample.sensor === 'magnetometer_uncalibrated'
        ? { ...sample, ...applyCalibration(calibration, sample), sensor: 'magnetometer' }
        : sample,
    );
}

/** Updates the `ahrs` package on each gyroscope sample, with the other sensors' latest values. */
export function runAhrs(
  samples: readonly MotionSample[],
  options: ConstructorParameters<typeof Ahrs>[0],
): EstimatedOrientation[] {
  const filter = new Ahrs({ ...options, doInitialisation: true });
  const latestSamples: Partial<Record<MotionSensorType, MotionSample>> = {};
  const estimates: EstimatedOrientation[] = [];
  for (const sample of samples) {
    const { accelerometer, magnetometer, gyroscope: previousGyroscope } = latestSamples;
    latestSamples[sample.sensor] = sample;
    if (sample.sensor === 'gyroscope' && accelerometer && magnetometer && previousGyroscope) {
      const intervalS = (sample.timestampMs - previousGyroscope.timestampMs) / MS_PER_SECOND;
      filter.update(
        sample.x,
        sample.y,
        sample.z,
        accelerometer.x,
        accelerometer.y,
        accelerometer.z,
        magnetometer.x,
        magnetometer.y,
        magnetometer.z,
        intervalS,
      );
      const deviceToEnu = multiplyQuaternions(NWU_TO_ENU, filter.getQuaternion());
      estimates.push({ timestampMs: sample.timestampMs, deviceToEnu });
    }
  }
  return estimates;
}
