import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  createPlaneVector,
  type PlaneVector,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import type { Step } from './Pedometer';

export const DEFAULT_STEP_LENGTH_M = 0.75;
export const MINIMUM_STEP_LENGTH_M = 0.3;
export const MAXIMUM_STEP_LENGTH_M = 1.5;

// Thresholds without a stated source are design choices, tested only in simulation.
const MINIMUM_BASELINE_STEP_COUNT = 70;
/** 14 steps per metre of fix accuracy keep the two fixes' error near 10% of the baseline. */
const BASELINE_STEPS_PER_ACCURACY_M = 14;
/** Displacement divided by path length. On a winding path, course errors would bias the scale. */
const MINIMUM_STRAIGHTNESS = 0.85;
const LEARNING_RATE = 0.4;
/** The default is less accurate than one baseline, and a learned length has a smaller ± value. */
const FIRST_LEARNING_RATE = 0.75;

/** Returns `stepLengthM`, moved towards `measuredM` if that is plausible. */
function blendStepLengthM(stepLengthM: number, measuredM: number, rate: number): number {
  const isPlausible = measuredM >= MINIMUM_STEP_LENGTH_M && measuredM <= MAXIMUM_STEP_LENGTH_M;
  return isPlausible ? stepLengthM + rate * (measuredM - stepLengthM) : stepLengthM;
}

/** Learns the walker's typical step length from baselines: straight paths between two fixes. */
export class StepLengthLearner {
  private startPosition: PlaneVector | null = null;
  // Since `startPosition`, for a step length of 1 m.
  private unitDisplacement = ZERO_PLANE_VECTOR;
  private unitPathLength = 0;

  addStep({ magneticCourseDeg, lengthFactor }: Step): void {
    const unitStep = createPlaneVector(magneticCourseDeg, lengthFactor);
    this.unitDisplacement = addPlaneVectors(this.unitDisplacement, unitStep);
    this.unitPathLength += lengthFactor;
  }

  /** Returns `stepLengthM`, moved towards the measured length if the fix completes a baseline. */
  addFix(position: PlaneVector, accuracyM: number, stepLengthM: number): number {
    const requiredCount = Math.max(
      MINIMUM_BASELINE_STEP_COUNT,
      BASELINE_STEPS_PER_ACCURACY_M * accuracyM,
    );
    if (this.startPosition !== null && this.unitPathLength < requiredCount) {
      return stepLengthM;
    }
    const unitDistance = computeLengthM(this.unitDisplacement);
    const measuredM =
      computePlaneDistanceM(position, this.startPosition ?? position) / unitDistance;
    const isStraight = unitDistance >= MINIMUM_STRAIGHTNESS * this.unitPathLength;
    this.startBaseline(position);
    const rate = stepLengthM === DEFAULT_STEP_LENGTH_M ? FIRST_LEARNING_RATE : LEARNING_RATE;
    return isStraight ? blendStepLengthM(stepLengthM, measuredM, rate) : stepLengthM;
  }

  /** Discards the current baseline. Call it after travel that the steps do not explain. */
  startBaseline(position: PlaneVector): void {
    this.startPosition = position;
    this.unitDisplacement = ZERO_PLANE_VECTOR;
    this.unitPathLength = 0;
  }
}
