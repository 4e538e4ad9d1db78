import type { Vector3 } from '../math/vector3';

export const GRAVITY_MPS2 = 9.81;

/**
 * - `accelerometer`: m/s², gravity included (z is +9.81 with the screen up).
 * - `gyroscope`: rad/s.
 * - `magnetometer`: µT, as calibrated by the operating system.
 * - `magnetometer_uncalibrated`: µT, hard-iron offset included.
 */
export type MotionSensorType =
  'accelerometer' | 'gyroscope' | 'magnetometer' | 'magnetometer_uncalibrated';

/** Device axes: x to the right of the screen, y to its top, z out of it. */
export interface MotionSample extends Vector3 {
  readonly sensor: MotionSensorType;
  /** Time of the measurement on the monotonic clock. */
  readonly timestampMs: number;
}

/** The estimators take one orientation for the samples of 40 ms. */
export const FUSION_INTERVAL_MS = 40;

/** Splits `samples`, which are in time order, into groups shorter than `FUSION_INTERVAL_MS`. */
export function splitSamples(samples: readonly MotionSample[]): MotionSample[][] {
  const groups: MotionSample[][] = [];
  for (const sample of samples) {
    const group = groups.at(-1);
    if (group !== undefined && sample.timestampMs - group[0].timestampMs < FUSION_INTERVAL_MS) {
      group.push(sample);
    } else {
      groups.push([sample]);
    }
  }
  return groups;
}
