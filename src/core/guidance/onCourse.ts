/** Hysteresis: `exitDeg` exceeds `enterDeg`, so that hand tremor does not toggle the state. */
export interface CourseTolerance {
  readonly enterDeg: number;
  readonly exitDeg: number;
}

/** Design values: on course from a turn of at most 5°, until the turn exceeds 8°. */
export const DEFAULT_COURSE_TOLERANCE: CourseTolerance = { enterDeg: 5, exitDeg: 8 };

/** `turnDeg` is the bearing minus the heading, in [-180, 180). */
export function isWithinCourseTolerance(
  turnDeg: number,
  wasOnCourse: boolean,
  { enterDeg, exitDeg }: CourseTolerance = DEFAULT_COURSE_TOLERANCE,
): boolean {
  return Math.abs(turnDeg) <= (wasOnCourse ? exitDeg : enterDeg);
}
