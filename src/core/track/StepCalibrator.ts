import type { CarryMode } from '../dead-reckoning/GaitStatistics';
import type { Step } from '../dead-reckoning/Pedometer';
import { MAXIMUM_STEP_LENGTH_M, MINIMUM_STEP_LENGTH_M } from '../dead-reckoning/StepLengthLearner';
import { normalizeSignedDegrees } from '../math/angles';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneBearingDeg,
  createPlaneVector,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { computeSum } from '../math/statistics';
import { MS_PER_SECOND } from '../units/time';
import type { MutableTrackState, StepCalibration } from './TrackState';

export interface SatelliteVelocity {
  readonly timestampMs: number;
  readonly speedMps: number;
  readonly magneticCourseDeg: number;
}

// The parameters are design choices, tested only in simulation.
// A walk is steady if it had 5 steps in one carry mode and one direction in the last 4.5 s.
const STEADY_STEP_COUNT = 5;
const STEADY_DURATION_MS = 4500;
const MINIMUM_STRAIGHTNESS = 0.97;
/** A slower walker is on stairs, whose steps are short, and their course is noisy. */
const MINIMUM_SPEED_MPS = 0.7;
/** The steps show a turn a second after the fixes, so a fix that has turned by 20° is not used. */
const MAXIMUM_TURN_DEG = 20;
/** A larger offset is not a bias, but a step backward or sideways. */
const MAXIMUM_COURSE_OFFSET_DEG = 60;
/** One velocity of a walker has an error of about 7% and 4°. */
const MINIMUM_FIX_COUNT = 3;
/** From 5 fixes, a step length is better than the setting, which it then replaces once. */
const SETTING_FIX_COUNT = 5;
/** The means cover about the last 20 fixes, because the phone can shift in its pocket. */
const MAXIMUM_FIX_COUNT = 20;
/** The rest of the measured offset is magnetic, and differs in other directions and indoors. */
const PERSISTENT_OFFSET_FRACTION = 0.65;

/**
 * Compares the steps with the velocities of fixes. The step length and the course each have a bias
 * that depends on where the phone is carried, so every carry mode has its own calibration.
 */
export class StepCalibrator {
  private recentSteps: Step[] = [];
  private previousCourseDeg: number | null = null;

  constructor(private readonly state: MutableTrackState) {}

  /** `step` must not have a calibration applied. */
  addStep(step: Step): void {
    this.recentSteps = [...this.recentSteps, step].slice(-STEADY_STEP_COUNT);
  }

  addVelocity(velocity: SatelliteVelocity): void {
    const measurement = this.compareSteps(velocity);
    const { magneticCourseDeg } = velocity;
    const turnDeg = normalizeSignedDegrees(
      magneticCourseDeg - (this.previousCourseDeg ?? magneticCourseDeg),
    );
    this.previousCourseDeg = magneticCourseDeg;
    if (measurement === null || Math.abs(turnDeg) > MAXIMUM_TURN_DEG) {
      return;
    }
    const { carryMode } = this.recentSteps[0];
    const { stepCalibrations } = this.state;
    const previous = stepCalibrations?.[carryMode] ?? { ...measurement, fixCount: 0 };
    const fixCount = Math.min(previous.fixCount + 1, MAXIMUM_FIX_COUNT);
    const updateMean = (key: keyof typeof measurement): number =>
      previous[key] + (measurement[key] - previous[key]) / fixCount;
    this.state.stepCalibrations = {
      ...stepCalibrations,
      [carryMode]: {
        stepLengthM: updateMean('stepLengthM'),
        courseOffsetDeg: updateMean('courseOffsetDeg'),
        fixCount,
      },
    };
    if (fixCount === SETTING_FIX_COUNT && this.state.learnsStepLength) {
      this.state.stepLengthM = updateMean('stepLengthM');
    }
  }

  /** Returns null until enough fixes have measured `carryMode`. */
  getCalibration(carryMode: CarryMode): StepCalibration | null {
    const { stepCalibrations, learnsStepLength, stepLengthM } = this.state;
    const calibration = stepCalibrations?.[carryMode];
    if (calibration === undefined || calibration.fixCount < MINIMUM_FIX_COUNT) {
      return null;
    }
    return {
      stepLengthM: learnsStepLength ? calibration.stepLengthM : stepLengthM,
      courseOffsetDeg: PERSISTENT_OFFSET_FRACTION * calibration.courseOffsetDeg,
    };
  }

  private compareSteps(velocity: SatelliteVelocity): StepCalibration | null {
    const [first, ...steps] = this.recentSteps;
    const isSteady =
      this.recentSteps.length === STEADY_STEP_COUNT &&
      velocity.timestampMs - first.timestampMs <= STEADY_DURATION_MS &&
      steps.every((step) => step.carryMode === first.carryMode && step.courseErrorDeg !== null);
    if (!isSteady) {
      return null;
    }
    const unitDisplacement = steps.reduce(
      (sum, step) =>
        addPlaneVectors(sum, createPlaneVector(step.magneticCourseDeg, step.lengthFactor)),
      ZERO_PLANE_VECTOR,
    );
    const unitDistance = computeLengthM(unitDisplacement);
    const unitPathLength = computeSum(steps.map(({ lengthFactor }) => lengthFactor));
    const durationS = (steps[steps.length - 1].timestampMs - first.timestampMs) / MS_PER_SECOND;
    const stepLengthM = (velocity.speedMps * durationS) / unitDistance;
    const courseOffsetDeg = normalizeSignedDegrees(
      velocity.magneticCourseDeg - computePlaneBearingDeg(unitDisplacement),
    );
    const isPlausible =
      velocity.speedMps >= MINIMUM_SPEED_MPS &&
      unitDistance >= MINIMUM_STRAIGHTNESS * unitPathLength &&
      stepLengthM >= MINIMUM_STEP_LENGTH_M &&
      stepLengthM <= MAXIMUM_STEP_LENGTH_M &&
      Math.abs(courseOffsetDeg) <= MAXIMUM_COURSE_OFFSET_DEG;
    return isPlausible ? { stepLengthM, courseOffsetDeg } : null;
  }
}
