import { normalizeDegrees, normalizeSignedDegrees } from '../math/angles';
import { computeHeadingDeg } from '../orientation/heading';
import { CarryMode } from './CarryMode';
import type { GaitCycle } from './GaitCycle';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
// A phone whose screen is being read, as components of the vertical in device axes: at most 70° of
// tilt, 30° of roll, and 20° of pitch with the top edge down.
const MINIMUM_VIEWED_UP_Z = 0.35;
const MAXIMUM_VIEWED_UP_X = 0.5;
const MINIMUM_VIEWED_UP_Y = -0.35;

/** The phone still moves during the 2 steps before and after a change of carry mode. */
const TRANSITION_STEP_COUNT = 2;

// The gait course is imprecise, so it replaces the heading only if they differ by more than 60°,
// and the inherited course only if they differ by more than 25°.
const MAXIMUM_VIEWED_DISAGREEMENT_DEG = 60;
const MAXIMUM_CARRIED_DISAGREEMENT_DEG = 25;

function isScreenViewed({ deviceUp }: GaitCycle): boolean {
  return (
    deviceUp.z >= MINIMUM_VIEWED_UP_Z &&
    Math.abs(deviceUp.x) <= MAXIMUM_VIEWED_UP_X &&
    deviceUp.y >= MINIMUM_VIEWED_UP_Y
  );
}

/**
 * Finds the direction of travel. A viewed phone points roughly along it. A phone that is put away during a
 * walk inherits the earlier course. Otherwise the gait gives the direction.
 */
export class CourseEstimator {
  private carryMode: CarryMode | null = null;
  /** The courses of the last steps, oldest first. Empty after a stop. */
  private recentCoursesDeg: number[] = [];
  private inheritedCourseDeg: number | null = null;
  /** The inherited course minus the yaw of `carryMode`. */
  private inheritedOffsetDeg: number | null = null;

  /** Returns the course of the step, in [0, 360) clockwise from the orientation's north. */
  addStep(cycle: GaitCycle): number {
    if (cycle.intervalMs === null) {
      this.recentCoursesDeg = [];
      this.inheritedCourseDeg = null;
    }
    const courseDeg = normalizeDegrees(this.selectCourseDeg(cycle, this.updateCarryMode(cycle)));
    this.recentCoursesDeg = [...this.recentCoursesDeg, courseDeg].slice(-TRANSITION_STEP_COUNT);
    return courseDeg;
  }

  private updateCarryMode(cycle: GaitCycle): CarryMode {
    if (this.carryMode === null || !this.carryMode.matchesCycle(cycle)) {
      this.carryMode = new CarryMode(cycle);
      this.inheritedCourseDeg = this.recentCoursesDeg.at(0) ?? null;
      this.inheritedOffsetDeg = null;
      this.recentCoursesDeg = [];
    }
    this.carryMode.addCycle(cycle);
    if (
      this.inheritedCourseDeg !== null &&
      this.carryMode.getStepCount() <= TRANSITION_STEP_COUNT + 1
    ) {
      this.inheritedOffsetDeg = this.inheritedCourseDeg - this.carryMode.computeYawDeg(cycle);
    }
    return this.carryMode;
  }

  private selectCourseDeg(cycle: GaitCycle, carryMode: CarryMode): number {
    const gaitCourseDeg = carryMode.computeGaitCourseDeg(cycle);
    const isContradicted = (courseDeg: number, limitDeg: number): boolean =>
      carryMode.isGaitCourseReliable() &&
      Math.abs(normalizeSignedDegrees(courseDeg - gaitCourseDeg)) > limitDeg;

    if (isScreenViewed(cycle)) {
      const headingDeg = computeHeadingDeg(cycle.deviceToEnu);
      const isFlatInBag =
        carryMode.isRigidlyCarried() && isContradicted(headingDeg, MAXIMUM_VIEWED_DISAGREEMENT_DEG);
      return isFlatInBag
        ? gaitCourseDeg
        : headingDeg + carryMode.computeMisalignmentDeg(cycle, headingDeg);
    }
    if (this.inheritedOffsetDeg !== null) {
      const courseDeg = carryMode.computeYawDeg(cycle) + this.inheritedOffsetDeg;
      return isContradicted(courseDeg, MAXIMUM_CARRIED_DISAGREEMENT_DEG)
        ? gaitCourseDeg
        : courseDeg;
    }
    return gaitCourseDeg;
  }
}
