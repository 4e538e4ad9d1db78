import { normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { CircularMean } from '../math/CircularMean';
import { MovingStatistics } from '../math/MovingStatistics';
import { invertQuaternion, type Quaternion, rotateVector } from '../math/quaternion';
import {
  computeDotProduct,
  interpolateVectors,
  normalizeVector,
  NORTH,
  type Vector3,
} from '../math/vector3';
import { type GaitCycle, isArmSwing, isLimbSwing } from './GaitCycle';

/**
 * - `viewed`: held in front of the walker, with the screen in view.
 * - `trunk`: moves with the trunk or head, as in a bag, in a jacket or at the ear.
 * - `pocket`: swings with a thigh.
 * - `swinging`: swings with an arm.
 */
export const GAIT_CARRY_MODES = ['viewed', 'trunk', 'pocket', 'swinging'] as const;
export type CarryMode = (typeof GAIT_CARRY_MODES)[number];

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** With a decay of 0.97 per step, the circular means cover about the last 30 steps. */
const DECAY_PER_STEP = 0.97;
/** A tilt change above 40° starts a new carry mode. A swinging hand stays below it. */
const MINIMUM_TILT_COSINE = Math.cos(toRadians(40));
/** The first two strides include the start of the walk or the move of the phone. */
const SETTLING_STEP_COUNT = 4;
const SHARE_TIME_CONSTANT_MS = 10_000;
const MINIMUM_LIMB_SHARE = 0.5;
/** Taking an arm for a thigh can reverse the course, so fewer steps suffice for an arm. */
const MINIMUM_ARM_SHARE = 0.3;
// The weight of a second direction in the gait course of each carry mode.
const TRUNK_SWAY_WEIGHT = 0.5;
const POCKET_SWING_WEIGHT = 0.15;
const ARM_SWAY_WEIGHT = 0.3;

const MAXIMUM_SWAY_DISAGREEMENT_DEG = 30;

/** Returns the angle in [-90, 90) from `bearingDeg` to the nearer end of the axis at `axisDeg`. */
function computeAngleToAxisDeg(bearingDeg: number, axisDeg: number): number {
  return normalizeSignedDegrees(2 * (axisDeg - bearingDeg)) / 2;
}

/** The gait statistics of a period in which the phone keeps one attitude on the body. */
export class GaitStatistics {
  /** A device axis that is horizontal in this carry mode. */
  private readonly referenceAxis: Vector3;
  // The means are relative to the bearing of `referenceAxis`.
  private readonly surgeOffset = new CircularMean(DECAY_PER_STEP);
  private readonly doubledSwayOffset = new CircularMean(DECAY_PER_STEP);
  private readonly doubledSwingOffset = new CircularMean(DECAY_PER_STEP);
  private readonly swingApexOffset = new CircularMean(DECAY_PER_STEP);
  // The shares of recent steps that swing like a limb and like an arm. A gesture is one vote.
  private readonly limbShare = new MovingStatistics(SHARE_TIME_CONSTANT_MS);
  private readonly armShare = new MovingStatistics(SHARE_TIME_CONSTANT_MS);
  private deviceUp: Vector3;
  private strideYawDeg = 0;
  private turnDeg = 0;
  private stepCount = 0;

  constructor(firstCycle: GaitCycle) {
    this.referenceAxis = rotateVector(invertQuaternion(firstCycle.deviceToEnu), NORTH);
    this.deviceUp = firstCycle.deviceUp;
  }

  matchesCycle(cycle: GaitCycle): boolean {
    return computeDotProduct(cycle.deviceUp, this.deviceUp) >= MINIMUM_TILT_COSINE;
  }

  addCycle(cycle: GaitCycle): void {
    const yawDeg = this.computeYawDeg(cycle.strideDeviceToEnu);
    const hasTurn = this.isSettled() && cycle.intervalMs !== null;
    this.turnDeg = hasTurn ? normalizeSignedDegrees(yawDeg - this.strideYawDeg) : 0;
    this.strideYawDeg = yawDeg;
    this.limbShare.addValue(Number(isLimbSwing(cycle)), cycle.timestampMs);
    this.armShare.addValue(Number(isArmSwing(cycle)), cycle.timestampMs);
    this.surgeOffset.addAngle(cycle.surge.bearingDeg - yawDeg, Math.sqrt(cycle.surge.weight));
    this.doubledSwayOffset.addAngle(
      2 * (cycle.sway.bearingDeg - yawDeg),
      Math.sqrt(cycle.sway.weight),
    );
    this.doubledSwingOffset.addAngle(2 * (cycle.swing.bearingDeg - yawDeg), cycle.swing.weight);
    this.swingApexOffset.addAngle(cycle.swingApex.bearingDeg - yawDeg, cycle.swingApex.weight);
    this.stepCount++;
    const weight = Math.max(1 / this.stepCount, 1 - DECAY_PER_STEP);
    this.deviceUp = normalizeVector(interpolateVectors(this.deviceUp, cycle.deviceUp, weight));
  }

  getStepCount(): number {
    return this.stepCount;
  }

  /** Returns a bearing that turns with the body and differs from the course by a constant. */
  computeYawDeg(deviceToEnu: Quaternion): number {
    const { x, y } = rotateVector(deviceToEnu, this.referenceAxis);
    return toDegrees(Math.atan2(x, y));
  }

  /** Returns the body's clockwise turn per step. */
  getTurnDeg(): number {
    return this.turnDeg;
  }

  /** A viewed phone moves like one on the trunk. */
  classifyMotion(): Exclude<CarryMode, 'viewed'> {
    if (this.armShare.getMean() >= MINIMUM_ARM_SHARE) {
      return 'swinging';
    }
    return this.limbShare.getMean() >= MINIMUM_LIMB_SHARE ? 'pocket' : 'trunk';
  }

  /** Returns 1 if all recent steps agree on which way is forward, and 0 for random directions. */
  getForwardConcentration(): number {
    const forwardOffset =
      this.classifyMotion() === 'swinging' ? this.swingApexOffset : this.surgeOffset;
    return forwardOffset.getConcentration();
  }

  /** Returns the course minus the yaw, according to the gait alone. */
  computeCourseOffsetDeg(): number {
    const surgeDeg = this.surgeOffset.getMeanDeg();
    const swingAxisDeg = this.doubledSwingOffset.getMeanDeg() / 2;
    const swayAxisDeg = this.doubledSwayOffset.getMeanDeg() / 2;
    switch (this.classifyMotion()) {
      case 'trunk': {
        const swayWeight = this.isSettled()
          ? TRUNK_SWAY_WEIGHT * this.doubledSwayOffset.getConcentration()
          : 0;
        return surgeDeg + swayWeight * computeAngleToAxisDeg(surgeDeg, swayAxisDeg);
      }
      case 'pocket':
        return surgeDeg + POCKET_SWING_WEIGHT * computeAngleToAxisDeg(surgeDeg, swingAxisDeg);
      case 'swinging': {
        // An arm's own acceleration masks the surge. It swings higher forward than backward.
        const apexDeg = this.swingApexOffset.getMeanDeg();
        const swingDeg = apexDeg + computeAngleToAxisDeg(apexDeg, swingAxisDeg);
        return swingDeg + ARM_SWAY_WEIGHT * computeAngleToAxisDeg(swingDeg, swayAxisDeg + 90);
      }
    }
  }

  /** Whether the sway is perpendicular to the surge, as it is when both come from the trunk. */
  isSwayLateral(): boolean {
    const angleDeg = computeAngleToAxisDeg(
      this.surgeOffset.getMeanDeg(),
      this.doubledSwayOffset.getMeanDeg() / 2,
    );
    return Math.abs(angleDeg) <= MAXIMUM_SWAY_DISAGREEMENT_DEG;
  }

  private isSettled(): boolean {
    return this.stepCount >= SETTLING_STEP_COUNT;
  }
}
