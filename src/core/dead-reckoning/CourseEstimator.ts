import { normalizeDegrees, normalizeSignedDegrees } from '../math/angles';
import { computeHeadingDeg } from '../orientation/heading';
import type { GaitCycle } from './GaitCycle';
import { type CarryMode, GaitStatistics } from './GaitStatistics';

export interface CourseEstimate {
  /** In [0, 360), clockwise from the orientation's north. */
  readonly courseDeg: number;
  /** The ± value of `courseDeg` for an exact orientation. Null if the gait gives no direction. */
  readonly errorDeg: number | null;
  readonly carryMode: CarryMode;
}

const COURSE_ERROR_DEG: Record<CarryMode, number> = {
  viewed: 5,
  pocket: 15,
  trunk: 20,
  swinging: 25,
};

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
  private gait: GaitStatistics | null = null;
  /** The courses of the last steps, oldest first. Empty after a stop. */
  private recentCoursesDeg: number[] = [];
  private inheritedCourseDeg: number | null = null;
  /** The inherited course minus the yaw of `gait`. */
  private inheritedOffsetDeg: number | null = null;

  addStep(cycle: GaitCycle): CourseEstimate {
    if (cycle.intervalMs === null) {
      this.recentCoursesDeg = [];
      this.inheritedCourseDeg = null;
    }
    const gait = this.updateGait(cycle);
    const courseDeg = normalizeDegrees(this.selectCourseDeg(cycle, gait));
    this.recentCoursesDeg = [...this.recentCoursesDeg, courseDeg].slice(-TRANSITION_STEP_COUNT);
    const carryMode = isScreenViewed(cycle) ? 'viewed' : gait.classifyCarryMode();
    const isKnown =
      carryMode === 'viewed' || this.inheritedOffsetDeg !== null || gait.isGaitCourseReliable();
    return { courseDeg, errorDeg: isKnown ? COURSE_ERROR_DEG[carryMode] : null, carryMode };
  }

  private updateGait(cycle: GaitCycle): GaitStatistics {
    if (this.gait === null || !this.gait.matchesCycle(cycle)) {
      this.gait = new GaitStatistics(cycle);
      this.inheritedCourseDeg = this.recentCoursesDeg.at(0) ?? null;
      this.inheritedOffsetDeg = null;
      this.recentCoursesDeg = [];
    }
    this.gait.addCycle(cycle);
    if (this.inheritedCourseDeg !== null && this.gait.getStepCount() <= TRANSITION_STEP_COUNT + 1) {
      this.inheritedOffsetDeg = this.inheritedCourseDeg - this.gait.computeYawDeg(cycle);
    }
    return this.gait;
  }

  private selectCourseDeg(cycle: GaitCycle, gait: GaitStatistics): number {
    const gaitCourseDeg = gait.computeGaitCourseDeg(cycle);
    const isContradicted = (courseDeg: number, limitDeg: number): boolean =>
      gait.isGaitCourseReliable() &&
      Math.abs(normalizeSignedDegrees(courseDeg - gaitCourseDeg)) > limitDeg;

    if (isScreenViewed(cycle)) {
      const headingDeg = computeHeadingDeg(cycle.deviceToEnu);
      const isFlatInBag =
        gait.isRigidlyCarried() && isContradicted(headingDeg, MAXIMUM_VIEWED_DISAGREEMENT_DEG);
      return isFlatInBag
        ? gaitCourseDeg
        : headingDeg + gait.computeMisalignmentDeg(cycle, headingDeg);
    }
    if (this.inheritedOffsetDeg !== null) {
      const courseDeg = gait.computeYawDeg(cycle) + this.inheritedOffsetDeg;
      return isContradicted(courseDeg, MAXIMUM_CARRIED_DISAGREEMENT_DEG)
        ? gaitCourseDeg
        : courseDeg;
    }
    return gaitCourseDeg;
  }
}
