import { toRadians } from '../math/angles';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import { HEADING_DEVIATION_FACTOR, type Step } from './Pedometer';
import { DEFAULT_STEP_LENGTH_M } from './StepLengthLearner';

// ± values of the walker's typical step length, relative to it.
/** Adults' steps are 0.6–0.85 m long. */
const DEFAULT_LENGTH_ERROR_FRACTION = 0.12;
const PERSONAL_LENGTH_ERROR_FRACTION = 0.05;

/** A step with an unknown course may have the opposite direction. */
const UNKNOWN_COURSE_ERROR_DEG = 180;
const CAMERA_SCALE_ERROR_FRACTION = 0.08;

/**
 * Returns the ± value of the step's displacement divided by its length: about 2 if the course is
 * unknown. The errors of successive steps are correlated, so add them with `computeGrownErrorM`, not
 * in quadrature. A `stepLengthM` other than the default has been learned or entered by the user.
 */
export function computeStepErrorFraction(
  { courseErrorDeg, lengthErrorFraction }: Step,
  stepLengthM: number,
): number {
  return Math.hypot(
    stepLengthM === DEFAULT_STEP_LENGTH_M
      ? DEFAULT_LENGTH_ERROR_FRACTION
      : PERSONAL_LENGTH_ERROR_FRACTION,
    lengthErrorFraction,
    computeChordFraction(courseErrorDeg ?? UNKNOWN_COURSE_ERROR_DEG),
  );
}

/** The counterpart of `computeStepErrorFraction` for a displacement that the camera measured. */
export function computeCameraErrorFraction({ headingErrorDeg }: OrientationEstimate): number {
  const courseErrorDeg =
    headingErrorDeg === null
      ? UNKNOWN_COURSE_ERROR_DEG
      : HEADING_DEVIATION_FACTOR * headingErrorDeg;
  return Math.hypot(CAMERA_SCALE_ERROR_FRACTION, computeChordFraction(courseErrorDeg));
}

/** Returns the distance between two unit vectors that are `angleDeg` apart. */
function computeChordFraction(angleDeg: number): number {
  return 2 * Math.sin(toRadians(angleDeg) / 2);
}
