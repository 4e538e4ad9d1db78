import { toRadians } from '../math/angles';
import { computeNorm, ZERO_VECTOR } from '../math/vector3';
import type { MotionSample } from '../orientation/MotionSample';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { CourseEstimator } from './CourseEstimator';
import { createGaitCycle, type GaitCycle, type MotionFrame, splitStride } from './GaitCycle';
import type { CarryMode } from './GaitStatistics';
import { type AccelerationPeak, PeakDetector } from './PeakDetector';
import { StepLengthModel } from './StepLengthModel';
import { StepValidator } from './StepValidator';

export interface Step {
  /** Time of the acceleration peak, on the monotonic clock. */
  readonly timestampMs: number;
  /** Direction of travel during this step, clockwise from magnetic north. */
  readonly magneticCourseDeg: number;
  /** The step's length divided by the walker's typical step length. */
  readonly lengthFactor: number;
  readonly carryMode: CarryMode;
  /**
   * The ± value of `magneticCourseDeg`, from the heading and the carry mode. Null if the course is
   * unknown: there is no heading, or the gait has not yet shown which way is forward.
   */
  readonly courseErrorDeg: number | null;
  /** The ± value of `lengthFactor`, relative to it. */
  readonly lengthErrorFraction: number;
}

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** An interval above 1.2 s between two peaks is a stop. */
const MAXIMUM_STEP_INTERVAL_MS = 1200;
const TYPICAL_STEP_INTERVAL_MS = 550;

const LENGTH_ERROR_FRACTIONS: Record<CarryMode, number> = {
  viewed: 0.05,
  pocket: 0.12,
  trunk: 0.12,
  swinging: 0.2,
};
const LENGTH_ERROR_FRACTION = 0.08;
/** Converts the displayed ± value of the heading to a standard deviation. */
const HEADING_DEVIATION_FACTOR = 0.5;
/** A heading error above 45° is mostly constant, so it rotates the trail and keeps its shape. */
const MAXIMUM_HEADING_ERROR_DEG = 45;

/** Returns the position error that dead reckoning adds per metre of travel. */
export function computeErrorFraction({ headingErrorDeg }: OrientationEstimate): number {
  const errorDeg = Math.min(headingErrorDeg ?? Infinity, MAXIMUM_HEADING_ERROR_DEG);
  return Math.hypot(LENGTH_ERROR_FRACTION, HEADING_DEVIATION_FACTOR * toRadians(errorDeg));
}

/** Detects steps in any carry mode. docs/accuracy/track.md has the method. */
export class Pedometer {
  private readonly peakDetector = new PeakDetector();
  private readonly validator = new StepValidator();
  private readonly courseEstimator = new CourseEstimator();
  private readonly lengthModel = new StepLengthModel();
  /** The frames of the last 2 × `MAXIMUM_STEP_INTERVAL_MS`, oldest first. */
  private readonly frames: MotionFrame[] = [];
  private angularRateRadPerS = ZERO_VECTOR;
  private timestampMs = -Infinity;
  private peakTimestampMs = -Infinity;

  /**
   * `orientation` is the estimate after `samples`. Returns the steps that they confirm. The first
   * steps of a walk are returned together, each with its own time and course.
   */
  addSamples(samples: readonly MotionSample[], orientation: OrientationEstimate): Step[] {
    const steps: Step[] = [];
    for (const sample of samples) {
      if (!Number.isFinite(sample.x + sample.y + sample.z + sample.timestampMs)) {
        continue;
      }
      if (sample.sensor === 'gyroscope') {
        this.angularRateRadPerS = sample;
      } else if (sample.sensor === 'accelerometer' && sample.timestampMs > this.timestampMs) {
        this.addFrame(sample, orientation);
        const peak = this.peakDetector.addNorm(computeNorm(sample), sample.timestampMs);
        if (peak !== null) {
          const cycles = this.completeCycles(peak).flatMap((cycle) =>
            this.validator.addCycle(cycle),
          );
          steps.push(...cycles.map((cycle) => this.createStep(cycle, orientation)));
        }
      }
    }
    return steps;
  }

  private addFrame(acceleration: MotionSample, orientation: OrientationEstimate): void {
    this.timestampMs = acceleration.timestampMs;
    this.frames.push({
      timestampMs: acceleration.timestampMs,
      accelerationMps2: acceleration,
      angularRateRadPerS: this.angularRateRadPerS,
      deviceToEnu: orientation.deviceToMagneticEnu,
    });
    while (this.frames[0].timestampMs < this.timestampMs - 2 * MAXIMUM_STEP_INTERVAL_MS) {
      this.frames.shift();
    }
  }

  private completeCycles(peak: AccelerationPeak): GaitCycle[] {
    const elapsedMs = peak.timestampMs - this.peakTimestampMs;
    this.peakTimestampMs = peak.timestampMs;
    const intervalMs = elapsedMs > MAXIMUM_STEP_INTERVAL_MS ? null : elapsedMs;
    const periodMs = intervalMs ?? TYPICAL_STEP_INTERVAL_MS;
    const frames = this.getRecentFrames(periodMs);
    const strideFrames = this.getRecentFrames(2 * periodMs);
    return splitStride(createGaitCycle(peak, intervalMs, frames, strideFrames));
  }

  private getRecentFrames(durationMs: number): MotionFrame[] {
    return this.frames.filter((frame) => frame.timestampMs > this.timestampMs - durationMs);
  }

  private createStep(cycle: GaitCycle, { headingErrorDeg }: OrientationEstimate): Step {
    const { courseDeg, errorDeg, carryMode } = this.courseEstimator.addStep(cycle);
    return {
      timestampMs: cycle.timestampMs,
      magneticCourseDeg: courseDeg,
      lengthFactor: this.lengthModel.addStep(cycle, courseDeg),
      carryMode,
      courseErrorDeg:
        errorDeg === null || headingErrorDeg === null
          ? null
          : Math.hypot(errorDeg, HEADING_DEVIATION_FACTOR * headingErrorDeg),
      lengthErrorFraction: LENGTH_ERROR_FRACTIONS[carryMode],
    };
  }
}
