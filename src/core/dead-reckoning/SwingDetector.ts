import { toDegrees } from '../math/angles';
import { LowPassFilter } from '../math/LowPassFilter';
import type { Vector3 } from '../math/vector3';
import { MS_PER_SECOND } from '../units/time';
import type { MotionFrame } from './MotionFrame';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** A cutoff of 2 Hz passes a swing (about 1 Hz) and suppresses the impacts of the heels. */
const SWING_CUTOFF_HZ = 2;
/** The axis follows a turn of the walker within about one step. */
const AXIS_TIME_CONSTANT_S = 0.5;
// An arm sweeps 30–60° per step. A phone in view or on the trunk stays below 15°.
const MINIMUM_SWEEP_DEG = 20;
const MAXIMUM_SWEEP_DEG = 100;
const MINIMUM_SWEEP_DURATION_MS = 280;
const MAXIMUM_SWEEP_DURATION_MS = 1000;
/** One sweep may be a gesture. */
const MINIMUM_SWEEP_COUNT = 2;

/**
 * Finds the reversals of a swinging arm, of which each step has one. The acceleration
 * peaks of a swinging phone are unreliable: the two of a stride merge as the swing grows.
 */
export class SwingDetector {
  private readonly rateFilter = new LowPassFilter(SWING_CUTOFF_HZ);
  // The horizontal axis of the swing. Its length is arbitrary.
  private axisEast = 0;
  private axisNorth = 0;
  private timestampMs = -Infinity;
  private reversalTimestampMs = -Infinity;
  /** The signed rotation about the axis since the last reversal. */
  private sweepRad = 0;
  /** The number of successive sweeps with the angle and duration of a step. */
  private sweepCount = 0;

  /** Timestamps must increase. Returns whether the rotation has reversed. */
  addFrame({ timestampMs, angularRateEnuRadPerS }: MotionFrame): boolean {
    const intervalS = Math.min(
      (timestampMs - this.timestampMs) / MS_PER_SECOND,
      AXIS_TIME_CONSTANT_S,
    );
    this.timestampMs = timestampMs;
    const rateRadPerS = this.rateFilter.filterValue(
      this.projectOntoAxis(angularRateEnuRadPerS, intervalS),
      intervalS,
    );
    const hasReversed = rateRadPerS * this.sweepRad < 0;
    if (hasReversed) {
      this.completeSweep();
    }
    this.sweepRad += rateRadPerS * intervalS;
    return hasReversed;
  }

  isSwinging(): boolean {
    return (
      this.sweepCount >= MINIMUM_SWEEP_COUNT &&
      this.timestampMs - this.reversalTimestampMs <= MAXIMUM_SWEEP_DURATION_MS
    );
  }

  /** Moves the axis towards the angular rate or its opposite, and returns the rate about it. */
  private projectOntoAxis({ x, y }: Vector3, intervalS: number): number {
    const sign = x * this.axisEast + y * this.axisNorth < 0 ? -1 : 1;
    const gain = intervalS / AXIS_TIME_CONSTANT_S;
    this.axisEast += gain * (sign * x - this.axisEast);
    this.axisNorth += gain * (sign * y - this.axisNorth);
    const axisLength = Math.hypot(this.axisEast, this.axisNorth);
    return axisLength === 0 ? 0 : (x * this.axisEast + y * this.axisNorth) / axisLength;
  }

  private completeSweep(): void {
    const sweepDeg = toDegrees(Math.abs(this.sweepRad));
    const durationMs = this.timestampMs - this.reversalTimestampMs;
    const isStep =
      sweepDeg >= MINIMUM_SWEEP_DEG &&
      sweepDeg <= MAXIMUM_SWEEP_DEG &&
      durationMs >= MINIMUM_SWEEP_DURATION_MS &&
      durationMs <= MAXIMUM_SWEEP_DURATION_MS;
    this.sweepCount = isStep ? this.sweepCount + 1 : 0;
    this.sweepRad = 0;
    this.reversalTimestampMs = this.timestampMs;
  }
}
