import {
  type CourseTolerance,
  DEFAULT_COURSE_TOLERANCE,
  WALKING_COURSE_TOLERANCE,
} from '../../core/guidance/onCourse';
import { normalizeDegrees, normalizeSignedDegrees, toRadians } from '../../core/math/angles';
import { rotateVector } from '../../core/math/quaternion';
import type { OrientationEstimate } from '../../core/orientation/OrientationFilter';
import { StrideSmoother } from '../../core/orientation/StrideSmoother';
import { FAST_INTERVAL_MS } from '../../core/position/refreshInterval';
import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable, subscribeWhile } from '../../core/state/Observable';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { UserStep } from '../position/createStepStream';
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

/** Design value: the user may have turned or stopped since a fix or a step that is 3 s old. */
const MAXIMUM_COURSE_AGE_MS = 3000;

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

export function selectCourseTolerance({ source }: Heading): CourseTolerance {
  return source === 'course' ? WALKING_COURSE_TOLERANCE : DEFAULT_COURSE_TOLERANCE;
}

function createStepHeading(
  { trueCourseDeg, courseErrorDeg }: UserStep,
  declinationDeg: number | null,
): Heading | null {
  if (trueCourseDeg === null || declinationDeg === null) {
    return null;
  }
  return {
    source: 'course',
    magneticHeadingDeg: normalizeDegrees(trueCourseDeg - declinationDeg),
    trueHeadingDeg: normalizeDegrees(trueCourseDeg),
    declinationDeg,
    errorDeg: courseErrorDeg,
  };
}

function rotateHeading(heading: Heading, angleDeg: number): Heading {
  const { magneticHeadingDeg, trueHeadingDeg } = heading;
  return {
    ...heading,
    magneticHeadingDeg: normalizeDegrees(magneticHeadingDeg + angleDeg),
    trueHeadingDeg: trueHeadingDeg === null ? null : normalizeDegrees(trueHeadingDeg + angleDeg),
  };
}

/**
 * The direction that the user faces. It is `runtime.heading`, without the sway of a walk, while the
 * phone is in use. Once the app is not visible, or the attitude or a walk shows that the phone points
 * elsewhere, it is the direction of travel from fixes or else from steps, and null while that is unknown.
 */
export function observeWalkerHeading(runtime: Runtime): Observable<Heading | null> {
  const { heading, isForeground, isMoving, orientation, position, services, steps } = runtime;
  const walkerHeading = createObservable<Heading | null>(null, startSources);
  const needsFastFixes = createObservable(false);
  const strideSmoother = new StrideSmoother();
  let lastStep: UserStep | null = null;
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

  function isRecent(measurement: { readonly timestampMs: number } | null): boolean {
    const ageMs = services.clock.getMonotonicTimeMs() - (measurement?.timestampMs ?? -Infinity);
    return ageMs <= MAXIMUM_COURSE_AGE_MS;
  }

  function selectHeading(value: Heading | null): Heading | null {
    const estimate = orientation.getValue();
    if (value === null || value.source === 'course' || estimate === null) {
      return value;
    }
    const positionState = position.state.getValue();
    const course = createCourseHeading(positionState, value.declinationDeg, WALKING_SPEED_MPS);
    countDisagreement(value, course);
    const attitude = isForeground.getValue() ? classifyAttitude(estimate) : 'carried';
    if (attitude === 'held') {
      isCarried = disagreeingFixCount >= MINIMUM_DISAGREEING_FIX_COUNT;
    } else if (attitude === 'carried' || course !== null) {
      isCarried = true;
    }
    if (!isCarried) {
      const swayDeg = strideSmoother.measureSwayDeg(value.magneticHeadingDeg, estimate.timestampMs);
      return swayDeg === 0 ? value : rotateHeading(value, -swayDeg);
    }
    if (course !== null && isRecent(positionState.position)) {
      return course;
    }
    return lastStep && isRecent(lastStep)
      ? createStepHeading(lastStep, value.declinationDeg)
      : null;
  }

  function updateHeading(): void {
    const value = selectHeading(heading.getValue());
    walkerHeading.setValue(value);
    // Without the compass, only a fix shows that the user has turned.
    needsFastFixes.setValue(value === null ? isMoving.getValue() : value.source === 'course');
  }

  function startSources(): Unsubscribe {
    const unsubscribe = combineSubscriptions(
      heading.subscribe(updateHeading),
      isForeground.subscribe(updateHeading),
      isMoving.subscribe(updateHeading),
      position.requireSteps(),
      steps.subscribe((step) => {
        lastStep = step;
        strideSmoother.addStep(step.timestampMs);
      }),
      subscribeWhile(needsFastFixes, Boolean, () =>
        position.requireAdaptiveRefresh(FAST_INTERVAL_MS),
      ),
    );
    updateHeading();
    return unsubscribe;
  }

  return walkerHeading;
}
