import type { MagneticField } from '../../core/geodesy/magneticField';
import { classifyAngle } from '../../core/guidance/certainty';
import { normalizeDegrees } from '../../core/math/angles';
import { computeHeadingDeg } from '../../core/orientation/heading';
import type { OrientationEstimate } from '../../core/orientation/OrientationFilter';
import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import { isLocationOff, type PositionState } from '../position/PositionState';

// A vehicle's steel deflects the magnetometer, so the GNSS course replaces it above running speed.
// The two limits differ so that the source does not alternate in slow traffic.
const VEHICLE_ENTRY_SPEED_MPS = 5.5;
const VEHICLE_EXIT_SPEED_MPS = 3;
/** Without a usable compass the course is the only direction, so it is used from walking speed. */
export const WALKING_SPEED_MPS = 0.8;
/** Applies when the receiver reports no course accuracy. */
const DEFAULT_COURSE_ERROR_DEG = 10;

export interface Heading {
  /** `compass`: where the phone points. `course`: the direction of travel, from GNSS. */
  readonly source: 'compass' | 'course';
  readonly magneticHeadingDeg: number;
  /** `magneticHeadingDeg + declinationDeg`. Both are null when the location is off or unknown. */
  readonly trueHeadingDeg: number | null;
  readonly declinationDeg: number | null;
  /** The displayed ± value. */
  readonly errorDeg: number;
}

interface Dependencies {
  readonly orientation: Observable<OrientationEstimate | null>;
  readonly positionState: Observable<PositionState>;
  readonly magneticField: Observable<MagneticField | null>;
}

export function isHeadingExact(heading: Heading | null): boolean {
  return heading !== null && classifyAngle(heading.errorDeg) === 'exact';
}

/** The true heading for a turn or an arrow. Null while it is unknown or its error is too large. */
export function selectUsableTrueHeadingDeg(heading: Heading | null): number | null {
  return heading === null || classifyAngle(heading.errorDeg) === 'unknown'
    ? null
    : heading.trueHeadingDeg;
}

export function createCompassHeading(
  estimate: OrientationEstimate | null,
  declinationDeg: number | null,
): Heading | null {
  if (estimate === null || estimate.headingErrorDeg === null) {
    return null;
  }
  const magneticHeadingDeg = computeHeadingDeg(estimate.deviceToMagneticEnu);
  return {
    source: 'compass',
    magneticHeadingDeg,
    trueHeadingDeg:
      declinationDeg === null ? null : normalizeDegrees(magneticHeadingDeg + declinationDeg),
    declinationDeg,
    errorDeg: estimate.headingErrorDeg,
  };
}

export function createCourseHeading(
  { status, position }: PositionState,
  declinationDeg: number | null,
  minimumSpeedMps: number,
): Heading | null {
  if (status !== 'active' || position === null || declinationDeg === null) {
    return null;
  }
  if (position.courseDeg === null || (position.speedMps ?? 0) < minimumSpeedMps) {
    return null;
  }
  return {
    source: 'course',
    magneticHeadingDeg: normalizeDegrees(position.courseDeg - declinationDeg),
    trueHeadingDeg: position.courseDeg,
    declinationDeg,
    errorDeg: position.courseAccuracyDeg ?? DEFAULT_COURSE_ERROR_DEG,
  };
}

/** The direction that the dial and all guidance use. Null while there is none. */
export function observeHeading({
  orientation,
  positionState,
  magneticField,
}: Dependencies): Observable<Heading | null> {
  const heading = createObservable<Heading | null>(null, startSources);

  function startSources(): () => void {
    return combineSubscriptions(
      magneticField.subscribe(updateHeading),
      positionState.subscribe(updateHeading),
      orientation.subscribe(updateHeading),
      () => heading.setValue(null),
    );
  }

  function updateHeading(): void {
    const state = positionState.getValue();
    const field = isLocationOff(state.status) ? null : magneticField.getValue();
    const declinationDeg = field?.declinationDeg ?? null;
    const compassHeading = createCompassHeading(orientation.getValue(), declinationDeg);
    const vehicleSpeedMps =
      heading.getValue()?.source === 'course' ? VEHICLE_EXIT_SPEED_MPS : VEHICLE_ENTRY_SPEED_MPS;
    const isCompassUsable = selectUsableTrueHeadingDeg(compassHeading) !== null;
    const minimumSpeedMps = isCompassUsable ? vehicleSpeedMps : WALKING_SPEED_MPS;
    heading.setValue(createCourseHeading(state, declinationDeg, minimumSpeedMps) ?? compassHeading);
  }

  return heading;
}
