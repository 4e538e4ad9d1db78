import {
  addVectors,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../../../src/core/math/vector3';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import { CorrelatedNoise } from '../CorrelatedNoise';
import { createNoiseStream, type NoiseGenerator } from '../NoiseGenerator';
import { TICK_INTERVAL_MS, TICK_INTERVAL_S } from '../SimulatedClock';
import type { SimulatorState } from '../SimulatorState';
import { DEFAULT_MOTION_STATE, type MotionState } from '../state/motionState';
import { evaluateSeries, type GaitProfile, getGaitProfile } from './GaitProfile';
import { convertBodyToEnu, NO_TRANSLATION, type Translation } from './Translation';

const STAIR_RISE_M = 0.17;
const STAIR_STEP = { lengthM: 0.29, durationMs: 580, intensity: 0.95 };

/** In the recorded walks, the 3.3 m/s² of the viewed profiles belong to steps of 0.58 m. */
const VIEWED_PROFILE_STEP_LENGTH_M = 0.58;

// Relative standard deviations between steps.
const DURATION_VARIATION = 0.03;
const LENGTH_VARIATION = 0.03;
const INTENSITY_VARIATION = 0.1;

/** The phone stays with its carrier, so its acceleration has no component far below the stride rate. */
const RESIDUAL_HIGH_PASS_TIME_S = 0.3;

interface Step {
  readonly lengthM: number;
  readonly riseM: number;
  /** A multiple of `TICK_INTERVAL_MS`. */
  readonly durationMs: number;
  /** Scales the acceleration of the profile. */
  readonly intensity: number;
}

function computeWalkingSpeedMps({ stepLengthM, stepDurationMs }: MotionState): number {
  return (stepLengthM * MS_PER_SECOND) / stepDurationMs;
}

/** The speed at which a profile has its own amplitude. */
function computeProfileSpeedMps({ carryMode, hasRealisticSensors }: SimulatorState): number {
  const isRecordedView = hasRealisticSensors && carryMode === 'in_view';
  const stepLengthM = isRecordedView
    ? VIEWED_PROFILE_STEP_LENGTH_M
    : DEFAULT_MOTION_STATE.stepLengthM;
  return computeWalkingSpeedMps({ ...DEFAULT_MOTION_STATE, stepLengthM });
}

/** A pedestrian who has the phone. A step that has started is always completed. */
export class Gait {
  private readonly noise: NoiseGenerator;
  private readonly residual: CorrelatedNoise;
  /** The rise of each queued stair, or null for a step that follows the ground. */
  private queuedRisesM: (number | null)[] = [];
  private step: Step | null = null;
  private stepElapsedMs = 0;
  private completedStepCount = 0;
  private phaseRad: number | null = null;
  private residualMean = ZERO_VECTOR;

  constructor(seed: number) {
    this.noise = createNoiseStream(seed, 'gait');
    this.residual = new CorrelatedNoise(this.noise);
  }

  queueSteps(stepCount: number): void {
    if (!Number.isInteger(stepCount) || stepCount < 0) {
      throw new RangeError(`stepCount must be an integer of at least 0, received ${stepCount}`);
    }
    this.queuedRisesM = this.queuedRisesM.concat(Array(stepCount).fill(null));
  }

  /** A negative `heightChangeM` descends. */
  queueStairs(heightChangeM: number): void {
    const stairCount = Math.ceil(Math.abs(heightChangeM) / STAIR_RISE_M);
    this.queuedRisesM = this.queuedRisesM.concat(
      Array(stairCount).fill(heightChangeM / stairCount),
    );
  }

  hasQueuedSteps(): boolean {
    return this.queuedRisesM.length > 0;
  }

  /** The position in the stride, which is two steps. Null while the pedestrian stands. */
  getPhaseRad(): number | null {
    return this.phaseRad;
  }

  advanceTick(state: SimulatorState, courseDeg: number): Translation {
    if (this.step === null && state.travelMode !== 'walking' && !this.hasQueuedSteps()) {
      this.phaseRad = null;
      return NO_TRANSLATION;
    }
    this.step ??= this.createStep(state);
    const { lengthM, riseM, durationMs, intensity } = this.step;
    const stepFraction = (this.stepElapsedMs + TICK_INTERVAL_MS / 2) / durationMs;
    this.phaseRad = Math.PI * ((this.completedStepCount % 2) + stepFraction);
    this.stepElapsedMs += TICK_INTERVAL_MS;
    if (this.stepElapsedMs >= durationMs) {
      this.completeStep(riseM);
    }

    const profile = getGaitProfile(state);
    const velocityMps = scaleVector({ x: 0, y: lengthM, z: riseM }, MS_PER_SECOND / durationMs);
    const accelerationMps2 = addVectors(
      evaluateSeries(profile.accelerationMps2, this.phaseRad),
      this.generateResidualMps2(profile),
    );
    return {
      velocityMps: convertBodyToEnu(velocityMps, courseDeg),
      accelerationMps2: convertBodyToEnu(scaleVector(accelerationMps2, intensity), courseDeg),
    };
  }

  private createStep(state: SimulatorState): Step {
    const varyValue = (value: number, variation: number): number =>
      state.hasRealisticSensors ? value * (1 + this.noise.generateScalar(variation)) : value;
    const stairRiseM = this.queuedRisesM[0] ?? null;
    const groundStep = {
      lengthM: varyValue(state.stepLengthM, LENGTH_VARIATION),
      durationMs: state.stepDurationMs,
      intensity: computeWalkingSpeedMps(state) / computeProfileSpeedMps(state),
    };
    const { lengthM, durationMs, intensity } = stairRiseM === null ? groundStep : STAIR_STEP;
    const tickCount = Math.round(varyValue(durationMs, DURATION_VARIATION) / TICK_INTERVAL_MS);
    return {
      lengthM,
      riseM: stairRiseM ?? lengthM * state.groundSlope,
      durationMs: tickCount * TICK_INTERVAL_MS,
      intensity: varyValue(intensity * state.gaitIntensity, INTENSITY_VARIATION),
    };
  }

  private completeStep(riseM: number): void {
    // A step that was under way when stairs were queued is not one of the stairs.
    if (this.queuedRisesM[0] === null || this.queuedRisesM[0] === riseM) {
      this.queuedRisesM.shift();
    }
    this.step = null;
    this.stepElapsedMs = 0;
    this.completedStepCount += 1;
  }

  private generateResidualMps2(profile: GaitProfile): Vector3 {
    const { residualMps2, residualCorrelationTimeS: correlationTimeS } = profile;
    const value = this.residual.advanceTime(TICK_INTERVAL_S, {
      correlationTimeS,
      smoothingTimeS: 0,
    });
    // The factor restores the variance that the high-pass filter removes.
    const { x, y, z } = scaleVector(
      subtractVectors(value, this.residualMean),
      Math.sqrt(1 + correlationTimeS / RESIDUAL_HIGH_PASS_TIME_S),
    );
    this.residualMean = interpolateVectors(
      this.residualMean,
      value,
      TICK_INTERVAL_S / RESIDUAL_HIGH_PASS_TIME_S,
    );
    return { x: x * residualMps2.x, y: y * residualMps2.y, z: z * residualMps2.z };
  }
}
