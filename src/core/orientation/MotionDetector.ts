import { MovingStatistics } from '../math/MovingStatistics';
import { computeNorm } from '../math/vector3';
import type { MotionSample } from './MotionSample';

const ACCELERATION_TIME_CONSTANT_MS = 500;
/** Standard deviation: above that of hand tremor, below that of a slow walk. */
const MOTION_THRESHOLD_MPS2 = 0.35;
/** Bridges a short stop, such as at a door. */
const HOLD_DURATION_MS = 3000;

/** Detects walking from the variation of the acceleration's norm, which tilting does not change. */
export class MotionDetector {
  private readonly acceleration = new MovingStatistics(ACCELERATION_TIME_CONSTANT_MS);
  private motionTimestampMs = -Infinity;
  private timestampMs = 0;

  addSample(sample: MotionSample): void {
    if (sample.sensor !== 'accelerometer' || !Number.isFinite(computeNorm(sample))) {
      return;
    }
    this.timestampMs = sample.timestampMs;
    this.acceleration.addValue(computeNorm(sample), sample.timestampMs);
    if (this.acceleration.getStandardDeviation() > MOTION_THRESHOLD_MPS2) {
      this.motionTimestampMs = sample.timestampMs;
    }
  }

  isMoving(): boolean {
    return Math.abs(this.timestampMs - this.motionTimestampMs) < HOLD_DURATION_MS;
  }
}
