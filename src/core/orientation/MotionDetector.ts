import { MovingStatistics, VectorStatistics } from '../math/MovingStatistics';
import { computeNorm } from '../math/vector3';
import type { MotionSample } from './MotionSample';

const ACCELERATION_TIME_CONSTANT_MS = 500;
/** Above the standard deviation of hand tremor, below that of a slow walk. */
const NORM_DEVIATION_THRESHOLD_MPS2 = 0.35;
/** Reached by a vehicle that starts at 1.5 m/s², or equally by a quick tilt of 9°. */
const VECTOR_DEVIATION_THRESHOLD_MPS2 = 0.7;
/** Bridges a short stop, such as at a door. */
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
