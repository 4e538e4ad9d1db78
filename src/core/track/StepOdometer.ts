import type { CarryMode } from '../dead-reckoning/GaitStatistics';
import { HEADING_DEVIATION_FACTOR, type Step } from '../dead-reckoning/Pedometer';
import { computeStepErrorFraction } from '../dead-reckoning/stepError';
import { toRadians } from '../math/angles';
import { createPlaneVector, type PlaneVector } from '../math/planeVector';
import { computeMean } from '../math/statistics';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { MINIMUM_FLOOR_CHANGE_M } from './elevators';
import { type SatelliteVelocity, StepCalibrator } from './StepCalibrator';
import type { MutableTrackState, StepCalibration } from './TrackState';

export interface StepDisplacement {
  readonly magneticDisplacement: PlaneVector;
  /** The ± value, relative to the length. */
  readonly errorFraction: number;
}

/** How a new calibration changes all earlier steps. */
export interface StepRevision {
  readonly lengthFactor: number;
  readonly clockwiseDeg: number;
  /** Their mean ± value afterwards on the floor of the start, relative to their length. */
  readonly errorFraction: number;
}

// The parameters are design choices.
// A calibration leaves 5° of course error besides the heading's, and 9% of length error.
const CALIBRATED_COURSE_ERROR_DEG = 5;
const CALIBRATED_LENGTH_ERROR_FRACTION = 0.09;
const ERROR_MEAN_STEP_COUNT = 100;
/** Keeps the few steps before the gait shows the course from dominating a mean. */
const MAXIMUM_AVERAGED_ERROR_FRACTION = 0.5;
/** A calibration applies to the earlier steps if this share of them had its carry mode. */
const MINIMUM_CARRY_MODE_SHARE = 0.7;
/** The others get a wrong calibration, and a change of the mode can have reversed their course. */
const OTHER_MODE_ERROR_FACTOR = 2;
/** Bounds the memory of a recording that never has a fix. */
const MAXIMUM_EARLY_STEP_COUNT = 3000;

/** A step before the first calibration. */
interface EarlyStep {
  readonly carryMode: CarryMode;
  readonly heightM: number;
  readonly errorFraction: number;
  readonly calibratedErrorFraction: number;
}

function computeCalibratedErrorFraction(
  step: Step,
  { headingErrorDeg }: OrientationEstimate,
): number {
  if (step.courseErrorDeg === null || headingErrorDeg === null) {
    return MAXIMUM_AVERAGED_ERROR_FRACTION;
  }
  const courseErrorDeg = Math.hypot(
    CALIBRATED_COURSE_ERROR_DEG,
    HEADING_DEVIATION_FACTOR * headingErrorDeg,
  );
  return Math.hypot(CALIBRATED_LENGTH_ERROR_FRACTION, toRadians(courseErrorDeg));
}

/** Counts only the floor of the start, because a return is anchored again at each floor change. */
function computeStartErrorFraction(steps: readonly EarlyStep[], calibratedMode: CarryMode): number {
  return computeMean(
    steps
      .filter(({ heightM }) => Math.abs(heightM - steps[0].heightM) < MINIMUM_FLOOR_CHANGE_M)
      .map((step) =>
        step.carryMode === calibratedMode
          ? step.calibratedErrorFraction
          : OTHER_MODE_ERROR_FACTOR * Math.min(step.errorFraction, MAXIMUM_AVERAGED_ERROR_FRACTION),
      ),
  );
}

/** Converts steps to displacements, with the calibration of their carry mode once there is one. */
export class StepOdometer {
  private readonly calibrator: StepCalibrator;
  private readonly earlySteps: EarlyStep[] = [];

  constructor(private readonly state: MutableTrackState) {
    this.calibrator = new StepCalibrator(state);
  }

  /** `northCorrectionDeg` is the rotation that `CourseSmoother` will give the displacement. */
  addStep(
    step: Step,
    orientation: OrientationEstimate,
    northCorrectionDeg: number,
  ): StepDisplacement {
    const { calibrator, state } = this;
    const { carryMode, magneticCourseDeg } = step;
    calibrator.addStep({ ...step, magneticCourseDeg: magneticCourseDeg + northCorrectionDeg });
    const calibratedErrorFraction = computeCalibratedErrorFraction(step, orientation);
    const isCalibrated =
      calibrator.getCalibration(carryMode) !== null && step.courseErrorDeg !== null;
    const errorFraction = isCalibrated
      ? calibratedErrorFraction
      : computeStepErrorFraction(step, state.stepLengthM);
    if (state.stepCalibrations === undefined && this.earlySteps.length < MAXIMUM_EARLY_STEP_COUNT) {
      const heightM = state.altimeter?.heightM ?? 0;
      this.earlySteps.push({ carryMode, heightM, errorFraction, calibratedErrorFraction });
    }
    this.updateMeanError(Math.min(errorFraction, MAXIMUM_AVERAGED_ERROR_FRACTION));
    const { stepLengthM, courseOffsetDeg } = this.getAppliedCalibration(carryMode);
    return {
      magneticDisplacement: createPlaneVector(
        magneticCourseDeg + courseOffsetDeg,
        step.lengthFactor * stepLengthM,
      ),
      errorFraction,
    };
  }

  /** Returns null if `velocity` gives no calibration for the steps from the start of the recording. */
  addVelocity(velocity: SatelliteVelocity): StepRevision | null {
    const { calibrator, earlySteps } = this;
    const { carryMode } = this.state;
    if (carryMode === undefined) {
      return null;
    }
    const previous = this.getAppliedCalibration(carryMode);
    calibrator.addVelocity(velocity);
    const calibration = calibrator.getCalibration(carryMode);
    const modeStepCount = earlySteps.filter((step) => step.carryMode === carryMode).length;
    if (calibration === null || modeStepCount <= MINIMUM_CARRY_MODE_SHARE * earlySteps.length) {
      return null;
    }
    return {
      lengthFactor: calibration.stepLengthM / previous.stepLengthM,
      clockwiseDeg: calibration.courseOffsetDeg - previous.courseOffsetDeg,
      errorFraction: computeStartErrorFraction(earlySteps, carryMode),
    };
  }

  private getAppliedCalibration(carryMode: CarryMode): StepCalibration {
    const { stepLengthM } = this.state;
    return this.calibrator.getCalibration(carryMode) ?? { stepLengthM, courseOffsetDeg: 0 };
  }

  private updateMeanError(errorFraction: number): void {
    const { state } = this;
    const meanFraction = state.stepErrorFraction ?? errorFraction;
    state.stepErrorFraction =
      meanFraction +
      (errorFraction - meanFraction) / Math.min(state.stepCount, ERROR_MEAN_STEP_COUNT);
  }
}
