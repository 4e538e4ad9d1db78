import { toRadians } from '../math/angles';
import { computeDotProduct } from '../math/vector3';
import { type GaitCycle, isArmSwing } from './GaitCycle';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
// A score of 6 confirms a walk: three ordinary cycles, or six ambiguous ones. A cycle is ambiguous
// if it is weak, slow or strongly rotating, because hand movements produce such cycles too.
const CONFIRMATION_SCORE = 6;
const ORDINARY_CYCLE_SCORE = 2;
const AMBIGUOUS_CYCLE_SCORE = 1;
const MINIMUM_ORDINARY_AMPLITUDE_MPS2 = 1;
const MAXIMUM_ORDINARY_INTERVAL_MS = 800;
const MAXIMUM_ORDINARY_ANGULAR_SPEED_RAD_PER_S = 2;

/** During a walk, only a briskly swinging arm exceeds a mean angular speed of 4 rad/s. */
const MAXIMUM_ANGULAR_SPEED_RAD_PER_S = 4;

// Limits of the change between two steps of the same foot.
const MINIMUM_TILT_COSINE = Math.cos(toRadians(45));
const MAXIMUM_INTERVAL_RATIO = 1.5;

/** 10 unconfirmed cycles cover the steps taken while the phone is put into a pocket. */
const MAXIMUM_PENDING_CYCLE_COUNT = 10;

function isRepetition(cycle: GaitCycle, sameFootCycle: GaitCycle): boolean {
  const intervalRatio =
    cycle.intervalMs === null || sameFootCycle.intervalMs === null
      ? 1
      : cycle.intervalMs / sameFootCycle.intervalMs;
  return (
    Math.max(intervalRatio, 1 / intervalRatio) <= MAXIMUM_INTERVAL_RATIO &&
    computeDotProduct(cycle.deviceUp, sameFootCycle.deviceUp) >= MINIMUM_TILT_COSINE
  );
}

function scoreCycle(cycle: GaitCycle): number {
  const { amplitudeMps2, intervalMs, meanAngularSpeedRadPerS } = cycle;
  const isOrdinary =
    amplitudeMps2 >= MINIMUM_ORDINARY_AMPLITUDE_MPS2 &&
    (intervalMs ?? 0) < MAXIMUM_ORDINARY_INTERVAL_MS &&
    (meanAngularSpeedRadPerS < MAXIMUM_ORDINARY_ANGULAR_SPEED_RAD_PER_S || isArmSwing(cycle));
  return isOrdinary ? ORDINARY_CYCLE_SCORE : AMBIGUOUS_CYCLE_SCORE;
}

/** Separates steps from other motion by their regularity. */
export class StepValidator {
  /** The previous two cycles since the last stop. */
  private strideCycles: GaitCycle[] = [];
  private pendingCycles: GaitCycle[] = [];
  private score = 0;

  /** Returns the cycles that `cycle` confirms as steps, oldest first. */
  addCycle(cycle: GaitCycle): GaitCycle[] {
    if (cycle.intervalMs === null) {
      this.strideCycles = [];
      this.pendingCycles = [];
      this.score = 0;
    }
    const isRegular =
      (cycle.meanAngularSpeedRadPerS <= MAXIMUM_ANGULAR_SPEED_RAD_PER_S || isArmSwing(cycle)) &&
      (this.strideCycles.length < 2 || isRepetition(cycle, this.strideCycles[0]));
    this.score = isRegular ? this.score + scoreCycle(cycle) : 0;
    this.strideCycles = [...this.strideCycles, cycle].slice(-2);
    this.pendingCycles = [...this.pendingCycles, cycle].slice(-MAXIMUM_PENDING_CYCLE_COUNT);
    return this.score >= CONFIRMATION_SCORE ? this.pendingCycles.splice(0) : [];
  }
}
