import { ZERO_VECTOR } from '../math/vector3';
import type { MotionSample } from '../orientation/MotionSample';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { CourseEstimator } from './CourseEstimator';
import { CycleDetector } from './CycleDetector';
import type { GaitCycle } from './GaitCycle';
import type { CarryMode } from './GaitStatistics';
import { createMotionFrames, type InertialSample } from './MotionFrame';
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
/** Half of the heading's displayed ± value remains in the mean along a path. */
export const HEADING_DEVIATION_FACTOR = 0.5;
const LENGTH_ERROR_FRACTIONS: Record<CarryMode, number> = {
  viewed: 0.05,
  pocket: 0.12,
  trunk: 0.12,
  swinging: 0.2,
};

/** Detects steps in any carry mode. docs/accuracy/track.md has the method. */
export class Pedometer {
  private readonly cycleDetector = new CycleDetector();
  private readonly validator = new StepValidator();
  private readonly courseEstimator = new CourseEstimator();
  private readonly lengthModel = new StepLengthModel();
  private angularRateRadPerS = ZERO_VECTOR;
  private timestampMs = -Infinity;

  /**
   * `orientation` is the estimate after `samples`. Returns the steps that they confirm. The first
   * steps of a walk are returned together, each with its own time and course.
   */
  addSamples(samples: readonly MotionSample[], orientation: OrientationEstimate): Step[] {
    const steps: Step[] = [];
    for (const frame of createMotionFrames(this.pairSamples(samples), orientation)) {
      const cycle = this.cycleDetector.addFrame(frame);
      if (cycle !== null) {
        const confirmedCycles = this.validator.addCycle(cycle);
        steps.push(...confirmedCycles.map((confirmed) => this.createStep(confirmed, orientation)));
      }
    }
    return steps;
  }

  /** Drops repeated and non-finite samples. */
  private pairSamples(samples: readonly MotionSample[]): InertialSample[] {
    const inertialSamples: InertialSample[] = [];
    for (const sample of samples) {
      if (!Number.isFinite(sample.x + sample.y + sample.z + sample.timestampMs)) {
        continue;
      }
      if (sample.sensor === 'gyroscope') {
        this.angularRateRadPerS = sample;
      } else if (sample.sensor === 'accelerometer' && sample.timestampMs > this.timestampMs) {
        this.timestampMs = sample.timestampMs;
        inertialSamples.push({ acceleration: sample, angularRateRadPerS: this.angularRateRadPerS });
      }
    }
    return inertialSamples;
  }

  private createStep(cycle: GaitCycle, { headingErrorDeg }: OrientationEstimate): Step {
    const { courseDeg, errorDeg, carryMode } = this.courseEstimator.addStep(cycle);
    this.cycleDetector.setLatestStep(cycle.timestampMs, carryMode);
    return {
      timestampMs: cycle.timestampMs,
      magneticCourseDeg: courseDeg,
      lengthFactor: this.lengthModel.addStep(cycle, carryMode, this.courseEstimator.getTurnDeg()),
      carryMode,
      courseErrorDeg:
        errorDeg === null || headingErrorDeg === null
          ? null
          : Math.hypot(errorDeg, HEADING_DEVIATION_FACTOR * headingErrorDeg),
      lengthErrorFraction: LENGTH_ERROR_FRACTIONS[carryMode],
    };
  }
}
