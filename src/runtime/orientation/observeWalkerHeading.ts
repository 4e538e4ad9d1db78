import { normalizeSignedDegrees, toRadians } from '../../core/math/angles';
import { rotateVector } from '../../core/math/quaternion';
import type { OrientationEstimate } from '../../core/orientation/OrientationFilter';
import { mapObservable, type Observable } from '../../core/state/Observable';
import type { Runtime } from '../Runtime';
import { createCourseHeading, type Heading, WALKING_SPEED_MPS } from './observeHeading';

// Design values. A phone that is in use has at most 45° of roll, and its top edge is at most 30°
// below the horizon. Beyond 70° of tilt it can also be upright in a pocket.
const MAXIMUM_ROLL_SINE = Math.sin(toRadians(45));
const MINIMUM_PITCH_SINE = Math.sin(toRadians(-30));
const MINIMUM_TILT_COSINE = Math.cos(toRadians(70));

/** Design value: a walker does not keep a phone that is in use 60° off their direction of travel. */
const MAXIMUM_DISAGREEMENT_DEG = 60;
/** One fix can disagree during a turn. */
const MINIMUM_DISAGREEING_FIX_COUNT = 2;

export function classifyAttitude({
  deviceToMagneticEnu,
}: OrientationEstimate): 'held' | 'upright' | 'carried' {
  const rightEdge = rotateVector(deviceToMagneticEnu, { x: 1, y: 0, z: 0 });
  const topEdge = rotateVector(deviceToMagneticEnu, { x: 0, y: 1, z: 0 });
  const screenNormal = rotateVector(deviceToMagneticEnu, { x: 0, y: 0, z: 1 });
  if (Math.abs(rightEdge.z) > MAXIMUM_ROLL_SINE || topEdge.z < MINIMUM_PITCH_SINE) {
    return 'carried';
  }
  return screenNormal.z >= MINIMUM_TILT_COSINE ? 'held' : 'upright';
}

/**
 * The direction that the user faces. It is `runtime.heading` until its attitude or a walk shows that
 * the phone points elsewhere. It is then the direction of travel, or null while that is unknown.
 */
export function observeWalkerHeading({
  heading,
  orientation,
  position,
}: Pick<Runtime, 'heading' | 'orientation' | 'position'>): Observable<Heading | null> {
  let isCarried = false;
  let disagreeingFixCount = 0;
  let comparedFixTimestampMs: number | undefined;

  function countDisagreement(compass: Heading, course: Heading | null): void {
    const fixTimestampMs = position.state.getValue().position?.timestampMs;
    if (course === null) {
      disagreeingFixCount = 0;
    } else if (fixTimestampMs !== comparedFixTimestampMs) {
      const angleDeg = normalizeSignedDegrees(
        compass.magneticHeadingDeg - course.magneticHeadingDeg,
      );
      disagreeingFixCount =
        Math.abs(angleDeg) > MAXIMUM_DISAGREEMENT_DEG ? disagreeingFixCount + 1 : 0;
    }
    comparedFixTimestampMs = fixTimestampMs;
  }

  return mapObservable(heading, (value) => {
    const estimate = orientation.getValue();
    if (value === null || value.source === 'course' || estimate === null) {
      return value;
    }
    const course = createCourseHeading(
      position.state.getValue(),
      value.declinationDeg,
      WALKING_SPEED_MPS,
    );
    countDisagreement(value, course);
    const attitude = classifyAttitude(estimate);
    if (attitude === 'held') {
      isCarried = disagreeingFixCount >= MINIMUM_DISAGREEING_FIX_COUNT;
    } else if (attitude === 'carried' || course !== null) {
      isCarried = true;
    }
    return isCarried ? course : value;
  });
}
