import { normalizeDegrees, normalizeSignedDegrees } from '../math/angles';
import { invertQuaternion, type Quaternion, rotateVector } from '../math/quaternion';
import { UP } from '../math/vector3';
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

/** The part of the course error that persists over many steps. */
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

// The gait gives a course after 3 steps that mostly agree on which way is forward.
const MINIMUM_KNOWN_STEP_COUNT = 3;
const MINIMUM_KNOWN_CONCENTRATION = 0.35;

// That course is imprecise. It replaces the heading or an inherited course only after 8 steps that
// agree well, and only if it differs by more than 45° or 25°, respectively.
const MINIMUM_OVERRIDE_STEP_COUNT = 8;
const MINIMUM_OVERRIDE_CONCENTRATION = 0.6;
const MAXIMUM_VIEWED_DISAGREEMENT_DEG = 45;
const MAXIMUM_CARRIED_DISAGREEMENT_DEG = 25;

/** A cycle ends near the middle of the step that it reports, so its mean yaw is up to half a step old. */
const YAW_DELAY_STEP_COUNTS: Record<CarryMode, number> = {
  viewed: 0.5,
  trunk: 0.25,
  pocket: 0.5,
  swinging: 0.5,
};

function hasViewingTilt(deviceToEnu: Quaternion): boolean {
  const deviceUp = rotateVector(invertQuaternion(deviceToEnu), UP);
  return (
    deviceUp.z >= MINIMUM_VIEWED_UP_Z &&
    Math.abs(deviceUp.x) <= MAXIMUM_VIEWED_UP_X &&
    deviceUp.y >= MINIMUM_VIEWED_UP_Y
  );
}

/** `courseOffsetDeg` is a course minus the yaw of `gait`. */
function isContradicted(courseOffsetDeg: number, gait: GaitStatistics, limitDeg: number): boolean {
  return (
    gait.getStepCount() >= MINIMUM_OVERRIDE_STEP_COUNT &&
    gait.getForwardConcentration() >= MINIMUM_OVERRIDE_CONCENTRATION &&
    Math.abs(normalizeSignedDegrees(courseOffsetDeg - gait.computeCourseOffsetDeg())) > limitDeg
  );
}

/** A phone can also lie screen up in a bag, a pocket or a swinging hand. Its gait reveals that. */
function isViewingPlausible(gait: GaitStatistics, headingOffsetDeg: number): boolean {
  if (gait.getStepCount() < MINIMUM_OVERRIDE_STEP_COUNT) {
    return true;
  }
  const pointsElsewhere =
    gait.isSwayLateral() && isContradicted(headingOffsetDeg, gait, MAXIMUM_VIEWED_DISAGREEMENT_DEG);
  return gait.classifyMotion() === 'trunk' && !pointsElsewhere;
}

/**
 * Finds the direction of travel. A viewed phone points roughly along it. A phone that is put away during a
 * walk inherits the earlier course. Otherwise the gait gives the direction.
 */
export class CourseEstimator {
  private gait: GaitStatistics | null = null;
  /** The courses of the last steps, oldest first. Empty after a stop. */
  private recentEstimates: CourseEstimate[] = [];
  private inheritedEstimate: CourseEstimate | null = null;
  /** The inherited course minus the yaw of `gait`. */
  private inheritedOffsetDeg: number | null = null;

  addStep(cycle: GaitCycle): CourseEstimate {
    if (cycle.intervalMs === null) {
      this.recentEstimates = [];
      this.inheritedEstimate = null;
    }
    const gait = this.updateGait(cycle);
    const estimate = this.selectCourse(cycle, gait);
    this.recentEstimates = [...this.recentEstimates, estimate].slice(-TRANSITION_STEP_COUNT);
    const courseDeg =
      estimate.courseDeg + YAW_DELAY_STEP_COUNTS[estimate.carryMode] * gait.getTurnDeg();
    return { ...estimate, courseDeg: normalizeDegrees(courseDeg) };
  }

  /** Returns the body's clockwise turn during the latest step. */
  getTurnDeg(): number {
    return this.gait?.getTurnDeg() ?? 0;
  }

  private updateGait(cycle: GaitCycle): GaitStatistics {
    if (this.gait === null || !this.gait.matchesCycle(cycle)) {
      this.gait = new GaitStatistics(cycle);
      this.inheritedEstimate = this.recentEstimates.at(0) ?? null;
      this.inheritedOffsetDeg = null;
      this.recentEstimates = [];
    }
    const { gait, inheritedEstimate } = this;
    gait.addCycle(cycle);
    const isInTransition = gait.getStepCount() <= TRANSITION_STEP_COUNT + 1;
    if (isInTransition && inheritedEstimate !== null && inheritedEstimate.errorDeg !== null) {
      this.inheritedOffsetDeg = inheritedEstimate.courseDeg - gait.computeYawDeg(cycle.deviceToEnu);
    }
    return gait;
  }

  private selectCourse(cycle: GaitCycle, gait: GaitStatistics): CourseEstimate {
    const carryMode = gait.classifyMotion();
    const yawDeg = gait.computeYawDeg(cycle.deviceToEnu);
    const headingDeg = computeHeadingDeg(cycle.deviceToEnu);
    // A thigh can tilt the screen up during one step of each stride.
    const isScreenUp = [cycle.deviceToEnu, cycle.strideDeviceToEnu].every(hasViewingTilt);
    if (isScreenUp && isViewingPlausible(gait, headingDeg - yawDeg)) {
      return { courseDeg: headingDeg, errorDeg: COURSE_ERROR_DEG.viewed, carryMode: 'viewed' };
    }
    const { inheritedOffsetDeg } = this;
    const errorDeg = COURSE_ERROR_DEG[carryMode];
    if (
      inheritedOffsetDeg !== null &&
      !isContradicted(inheritedOffsetDeg, gait, MAXIMUM_CARRIED_DISAGREEMENT_DEG)
    ) {
      return { courseDeg: yawDeg + inheritedOffsetDeg, errorDeg, carryMode };
    }
    const isKnown =
      gait.getStepCount() >= MINIMUM_KNOWN_STEP_COUNT &&
      gait.getForwardConcentration() >= MINIMUM_KNOWN_CONCENTRATION;
    return {
      courseDeg: yawDeg + gait.computeCourseOffsetDeg(),
      errorDeg: isKnown ? errorDeg : null,
      carryMode,
    };
  }
}
