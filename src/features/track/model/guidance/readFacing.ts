import { type Certainty, classifyAngle } from '../../../../core/guidance/certainty';
import { hasFix } from '../../../../core/track/Trail';
import {
  createCourseHeading,
  WALKING_SPEED_MPS,
} from '../../../../runtime/orientation/observeHeading';
import { classifyAttitude } from '../../../../runtime/orientation/observeWalkerHeading';
import type { Runtime } from '../../../../runtime/Runtime';
import type { ActiveTrack } from '../ActiveTrack';

/** The direction that the user faces, in the trail frame. */
export interface Facing {
  readonly bearingDeg: number;
  readonly certainty: Certainty;
}

function readPhoneHeading(runtime: Runtime, track: ActiveTrack): Facing | null {
  const estimate = runtime.orientation.getValue();
  const bearingDeg = track.headingDeg.getValue();
  const { lastStep } = track.status.getValue();
  if (estimate === null || bearingDeg === null || !runtime.isForeground.getValue()) {
    return null;
  }
  const attitude = classifyAttitude(estimate);
  const isInView =
    lastStep === null
      ? attitude === 'held'
      : attitude !== 'carried' && lastStep.carryMode === 'viewed';
  if (!isInView) {
    return null;
  }
  // Without a magnetometer, the gyroscope still relates the heading to the recorded steps.
  const errorDeg = runtime.heading.getValue()?.errorDeg;
  return {
    bearingDeg,
    certainty: errorDeg === undefined ? 'approximate' : classifyAngle(errorDeg),
  };
}

function readSatelliteCourse(runtime: Runtime, track: ActiveTrack): Facing | null {
  const declinationDeg = runtime.magneticField.getValue()?.declinationDeg ?? null;
  const course = createCourseHeading(
    runtime.position.state.getValue(),
    declinationDeg,
    WALKING_SPEED_MPS,
  );
  const { position, state } = track.status.getValue();
  return course && hasFix(position)
    ? {
        bearingDeg: course.magneticHeadingDeg + state.magneticNorthDeg,
        certainty: classifyAngle(course.errorDeg),
      }
    : null;
}

function readStepCourse(track: ActiveTrack): Facing | null {
  const { lastStep, state } = track.status.getValue();
  return (
    lastStep && {
      bearingDeg: lastStep.magneticCourseDeg + state.magneticNorthDeg,
      certainty: classifyAngle(lastStep.courseErrorDeg ?? Infinity),
    }
  );
}

/** A carried phone points anywhere, so the direction of walking replaces it. Null while that is unknown. */
export function readFacing(runtime: Runtime, track: ActiveTrack): Facing | null {
  const facings = [
    readPhoneHeading(runtime, track),
    readSatelliteCourse(runtime, track),
    readStepCourse(track),
  ];
  return facings.find((facing) => facing !== null && facing.certainty !== 'unknown') ?? null;
}
