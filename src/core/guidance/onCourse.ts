import type { Certainty } from './certainty';

/** Hysteresis: `exitDeg` exceeds `enterDeg`, so that hand tremor does not toggle the state. */
export interface CourseTolerance {
  readonly enterDeg: number;
  readonly exitDeg: number;
}

/** Design values: on course from a turn of at most 5°, until the turn exceeds 8°. */
export const DEFAULT_COURSE_TOLERANCE: CourseTolerance = { enterDeg: 5, exitDeg: 8 };

/** Design values: 3 and 5 times the 4° of noise in the direction of a walk. */
export const WALKING_COURSE_TOLERANCE: CourseTolerance = { enterDeg: 12, exitDeg: 20 };

/** Where the user should go, relative to where they face. */
export interface Steering {
  /** Positive to the right, in [-180, 180). */
  readonly turnDeg: number;
  /** `roughlyOnCourse`: the turn is within the tolerance, but too uncertain to confirm. */
  readonly alignment: 'turn' | 'roughlyOnCourse' | 'onCourse';
}

/** `turnDeg` is the bearing minus the heading, in [-180, 180). */
export function isWithinCourseTolerance(
  turnDeg: number,
  wasOnCourse: boolean,
  { enterDeg, exitDeg }: CourseTolerance = DEFAULT_COURSE_TOLERANCE,
): boolean {
  return Math.abs(turnDeg) <= (wasOnCourse ? exitDeg : enterDeg);
}

export function classifyAlignment(isAligned: boolean, certainty: Certainty): Steering['alignment'] {
  if (!isAligned) {
    return 'turn';
  }
  return certainty === 'exact' ? 'onCourse' : 'roughlyOnCourse';
}
