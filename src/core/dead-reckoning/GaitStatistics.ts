import { normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { CircularMean } from '../math/CircularMean';
import { invertQuaternion, rotateVector } from '../math/quaternion';
import {
  computeDotProduct,
  interpolateVectors,
  normalizeVector,
  type Vector3,
} from '../math/vector3';
import type { GaitCycle, WeightedBearing } from './GaitCycle';

/**
 * - `viewed`: held in front of the walker, with the screen in view.
 * - `trunk`: moves with the trunk or head, as in a bag, in a jacket or at the ear.
 * - `pocket`: swings with a thigh.
 * - `swinging`: swings with an arm.
 */
export type CarryMode = 'viewed' | 'trunk' | 'pocket' | 'swinging';

const NORTH: Vector3 = { x: 0, y: 1, z: 0 };

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** With a decay of 0.95 per step, the circular means cover about the last 20 steps. */
const DECAY_PER_STEP = 0.95;
/** A tilt change above 40° starts a new carry mode. A swinging hand stays below it. */
const MINIMUM_TILT_COSINE = Math.cos(toRadians(40));
/** A phone on a limb swings faster than 0.4 rad/s; one on the trunk or at the ear does not. */
const MINIMUM_SWING_RAD2_PER_S2 = 0.4 ** 2;
// The concentration of `surgeOffset` is 0 for random directions and 1 for a constant one. It is
// about 0.15 in a swinging hand, 0.5 at the ear and 0.85 in a pocket, and reaches 0.95 only for a
// phone that is fixed to the trunk, as in a backpack. The thresholds separate these four cases.
const MINIMUM_SURGE_CONCENTRATION = 0.35;
const MINIMUM_POCKET_SURGE_CONCENTRATION = 0.6;
const MINIMUM_RIGID_SURGE_CONCENTRATION = 0.95;
const MINIMUM_RELIABLE_STEP_COUNT = 8;
/** Arm motion biases the sway axis, so only 40% of its angle to the heading is applied. */
const SWAY_WEIGHT = 0.4;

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
  private deviceUp: Vector3;
  private previousYawDeg: number | null = null;
  private stepCount = 0;

  constructor(firstCycle: GaitCycle) {
    this.referenceAxis = rotateVector(invertQuaternion(firstCycle.deviceToEnu), NORTH);
    this.deviceUp = firstCycle.deviceUp;
  }

  matchesCycle(cycle: GaitCycle): boolean {
    return computeDotProduct(cycle.deviceUp, this.deviceUp) >= MINIMUM_TILT_COSINE;
  }

  addCycle(cycle: GaitCycle): void {
    const yawDeg = this.computeYawDeg(cycle);
    this.surgeOffset.addAngle(cycle.surge.bearingDeg - yawDeg, Math.sqrt(cycle.surge.weight));
    this.addSway(cycle.sway, yawDeg);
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
  computeYawDeg(cycle: GaitCycle): number {
    const { x, y } = rotateVector(cycle.deviceToEnu, this.referenceAxis);
    return toDegrees(Math.atan2(x, y));
  }

  isGaitCourseReliable(): boolean {
    return (
      this.stepCount >= MINIMUM_RELIABLE_STEP_COUNT &&
      (this.isSwinging() || this.surgeOffset.getConcentration() >= MINIMUM_SURGE_CONCENTRATION)
    );
  }

  /** Classifies a phone that is not being viewed. */
  classifyCarryMode(): CarryMode {
    if (!this.isSwinging()) {
      return 'trunk';
    }
    return this.surgeOffset.getConcentration() >= MINIMUM_POCKET_SURGE_CONCENTRATION
      ? 'pocket'
      : 'swinging';
  }

  isRigidlyCarried(): boolean {
    return this.surgeOffset.getConcentration() >= MINIMUM_RIGID_SURGE_CONCENTRATION;
  }

  /** Returns the course at `cycle` according to the gait alone. */
  computeGaitCourseDeg(cycle: GaitCycle): number {
    const yawDeg = this.computeYawDeg(cycle);
    const surgeDeg = yawDeg + this.surgeOffset.getMeanDeg();
    if (!this.isSwinging()) {
      return surgeDeg;
    }
    const swingDeg = yawDeg + this.doubledSwingOffset.getMeanDeg() / 2;
    if (this.surgeOffset.getConcentration() >= MINIMUM_POCKET_SURGE_CONCENTRATION) {
      return surgeDeg + computeAngleToAxisDeg(surgeDeg, swingDeg) / 2;
    }
    // An arm's own acceleration masks the surge. It swings higher forward than backward.
    const apexDeg = yawDeg + this.swingApexOffset.getMeanDeg();
    return apexDeg + computeAngleToAxisDeg(apexDeg, swingDeg);
  }

  /**
   * A hand seldom points the phone exactly along the course. Returns the clockwise correction of
   * `headingDeg` that the sway indicates: at most 11.5°, and 0 if the sway has no consistent axis.
   */
  computeMisalignmentDeg(cycle: GaitCycle, headingDeg: number): number {
    const swayCourseDeg = this.computeYawDeg(cycle) + this.doubledSwayOffset.getMeanDeg() / 2;
    // sin(2x) / 2 is x for a small x, and 0 at 90°, where both ends of the axis are equally near.
    const disagreementRad = Math.sin(2 * toRadians(swayCourseDeg - headingDeg)) / 2;
    return SWAY_WEIGHT * this.doubledSwayOffset.getConcentration() * toDegrees(disagreementRad);
  }

  /** `sway` spans this step and the previous one, so it is compared with their mean yaw. */
  private addSway(sway: WeightedBearing, yawDeg: number): void {
    if (this.previousYawDeg !== null) {
      const strideYawDeg = yawDeg + normalizeSignedDegrees(this.previousYawDeg - yawDeg) / 2;
      this.doubledSwayOffset.addAngle(2 * (sway.bearingDeg - strideYawDeg), Math.sqrt(sway.weight));
    }
    this.previousYawDeg = yawDeg;
  }

  private isSwinging(): boolean {
    return this.doubledSwingOffset.getMagnitude() >= MINIMUM_SWING_RAD2_PER_S2;
  }
}
