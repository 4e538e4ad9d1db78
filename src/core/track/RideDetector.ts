import { LowPassFilter } from '../math/LowPassFilter';
import { rotateVector } from '../math/quaternion';
import { GRAVITY_MPS2, type MotionSample } from '../orientation/MotionSample';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { MS_PER_SECOND } from '../units/time';

// The thresholds are design choices. A bus or a train starts with about 1 m/s².
const CUTOFF_HZ = 0.3;
const MINIMUM_ACCELERATION_MPS2 = 0.5;
/** A hand or a walker cannot gain 3 m/s in one direction. */
const MINIMUM_SPEED_CHANGE_MPS = 3;
/** An elevator that moves by a floor within 5 s accelerates at more than 0.6 m/s². */
const MINIMUM_VERTICAL_ACCELERATION_MPS2 = 0.3;
/** 8 s covers the barometer's lag and the samples that `PressureStepFilter` waits for. */
const ELEVATOR_TIMEOUT_MS = 8000;
/** The filter settles within 2.5 s of the last step, which is less than an elevator's door needs. */
const STOPPING_DURATION_MS = 2500;
/** Limits the weight of the first sample after a suspension. */
const MAXIMUM_INTERVAL_S = 0.25;

/** Detects a vehicle or an elevator that starts, brakes or turns, by a lasting acceleration. */
export class RideDetector {
  private readonly eastFilter = new LowPassFilter(CUTOFF_HZ);
  private readonly northFilter = new LowPassFilter(CUTOFF_HZ);
  private readonly upFilter = new LowPassFilter(CUTOFF_HZ);
  private eastChangeMps = 0;
  private northChangeMps = 0;
  private timestampMs = -Infinity;
  private verticalTimestampMs = -Infinity;
  private stepTimestampMs = -Infinity;

  /** The start and the end of a walk also accelerate the phone vertically. */
  addStep(timestampMs: number): void {
    this.stepTimestampMs = timestampMs;
  }

  /** False only if recent samples show no vertical acceleration. */
  canBeInElevator(timestampMs: number): boolean {
    const hasAccelerated =
      timestampMs - this.verticalTimestampMs <= ELEVATOR_TIMEOUT_MS &&
      this.verticalTimestampMs - this.stepTimestampMs > STOPPING_DURATION_MS;
    return hasAccelerated || timestampMs - this.timestampMs > ELEVATOR_TIMEOUT_MS;
  }

  /** Uses one acceleration per batch. Returns whether a vehicle is accelerating. */
  addSamples(samples: readonly MotionSample[], orientation: OrientationEstimate): boolean {
    const sample = samples.filter(({ sensor }) => sensor === 'accelerometer').pop();
    if (
      !sample ||
      !(sample.timestampMs > this.timestampMs) ||
      !Number.isFinite(sample.x + sample.y + sample.z)
    ) {
      return false;
    }
    const intervalS = Math.min(
      MAXIMUM_INTERVAL_S,
      (sample.timestampMs - this.timestampMs) / MS_PER_SECOND,
    );
    this.timestampMs = sample.timestampMs;
    const { x, y, z } = rotateVector(orientation.deviceToMagneticEnu, sample);
    const upMps2 = this.upFilter.filterValue(z - GRAVITY_MPS2, intervalS);
    if (Math.abs(upMps2) >= MINIMUM_VERTICAL_ACCELERATION_MPS2) {
      this.verticalTimestampMs = sample.timestampMs;
    }
    const eastMps2 = this.eastFilter.filterValue(x, intervalS);
    const northMps2 = this.northFilter.filterValue(y, intervalS);
    const isAccelerating = Math.hypot(eastMps2, northMps2) >= MINIMUM_ACCELERATION_MPS2;
    this.eastChangeMps = isAccelerating ? this.eastChangeMps + eastMps2 * intervalS : 0;
    this.northChangeMps = isAccelerating ? this.northChangeMps + northMps2 * intervalS : 0;
    return Math.hypot(this.eastChangeMps, this.northChangeMps) >= MINIMUM_SPEED_CHANGE_MPS;
  }
}
