import { MovingStatistics, VectorStatistics } from '../math/MovingStatistics';
import { computeNorm } from '../math/vector3';
import type { MotionSample } from './MotionSample';

const ACCELERATION_TIME_CONSTANT_MS = 500;
/** A standard deviation of 0.35 m/s² is above that of hand tremor and below that of a slow walk. */
const NORM_DEVIATION_THRESHOLD_MPS2 = 0.35;
/** A vehicle that starts at 1.5 m/s², or a quick tilt of 9°, gives a deviation of 0.7 m/s². */
const VECTOR_DEVIATION_THRESHOLD_MPS2 = 0.7;
/** `isMoving` stays true for 3 s after the last motion, which covers a stop at a door. */
const HOLD_DURATION_MS = 3000;

/** Detects steps, which vary the acceleration's norm, and a vehicle's start, which turns it. */
export class MotionDetector {
  private readonly accelerationNorm = new MovingStatistics(ACCELERATION_TIME_CONSTANT_MS);
  private readonly acceleration = new VectorStatistics(ACCELERATION_TIME_CONSTANT_MS);
  private motionTimestampMs = -Infinity;
  private timestampMs = 0;

  addSample(sample: MotionSample): void {
    if (sample.sensor !== 'accelerometer' || !Number.isFinite(computeNorm(sample))) {
      return;
    }
    this.timestampMs = sample.timestampMs;
    this.accelerationNorm.addValue(computeNorm(sample), sample.timestampMs);
    this.acceleration.addVector(sample, sample.timestampMs);
    if (
      this.accelerationNorm.getStandardDeviation() > NORM_DEVIATION_THRESHOLD_MPS2 ||
      this.acceleration.getStandardDeviation() > VECTOR_DEVIATION_THRESHOLD_MPS2
    ) {
      this.motionTimestampMs = sample.timestampMs;
    }
  }

  isMoving(): boolean {
    return Math.abs(this.timestampMs - this.motionTimestampMs) < HOLD_DURATION_MS;
  }
}
