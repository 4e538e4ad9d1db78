import { selectNearest } from '../../../core/geodesy/selectNearest';
import { DEFAULT_COURSE_TOLERANCE } from '../../../core/guidance/onCourse';
import { QIBLA_TOLERANCE } from '../../../core/guidance/qiblaGuidance';
import type {
  DestinationReading,
  HeadingReference,
  Overview,
  WatchGuidance,
  WatchRow,
} from '../../../core/watch-protocol/messages';
import {
  createCourseHeading,
  WALKING_SPEED_MPS,
} from '../../../runtime/orientation/observeHeading';
import {
  createQiblaDestination,
  createTargetDestination,
  findDestination,
  listSessionDestinations,
  type WatchDestination,
} from './destinations';
import { createNotice, readDestination } from './readDestination';
import type { WatchDependencies } from './WatchDependencies';

const NEAREST_TARGET_COUNT = 20;

function createReference({ magneticField, position }: WatchDependencies): HeadingReference {
  const declinationDeg = magneticField.getValue()?.declinationDeg ?? null;
  const course = createCourseHeading(position.state.getValue(), declinationDeg, WALKING_SPEED_MPS);
  // Only a trail has a bearing without a declination. That bearing is magnetic, so 0 is exact.
  return { declinationDeg: declinationDeg ?? 0, courseDeg: course?.trueHeadingDeg ?? null };
}

function createReading(
  runtime: WatchDependencies,
  destination: WatchDestination,
  hadArrived: boolean,
): DestinationReading {
  const { background, isForeground, localization, magneticField, position, services } = runtime;
  if (!isForeground.getValue() && background.status.getValue() !== 'active') {
    return createNotice('openPhone', null);
  }
  const field = magneticField.getValue();
  const positionState = position.state.getValue();
  return readDestination(destination, {
    localization: localization.getValue(),
    // `field` is null when the last position is hours old.
    positionState: field === null ? { ...positionState, position: null } : positionState,
    declinationDeg: field?.declinationDeg ?? 0,
    hasMagnetometer: services.motionSensors.hasSensor('magnetometer'),
    hadArrived,
  });
}

export function createGuidance(
  runtime: WatchDependencies,
  destinationId: string,
  hadArrived: boolean,
): WatchGuidance {
  const { t } = runtime.localization.getValue();
  const destination = findDestination(runtime, destinationId);
  const reading = destination
    ? createReading(runtime, destination, hadArrived)
    : createNotice('unavailable', t('watch.captions.unavailable'));
  return {
    type: 'guidance',
    destinationId,
    name: destination?.entry.name ?? '',
    ...reading,
    reference: createReference(runtime),
    tolerance: destination?.kind === 'qibla' ? QIBLA_TOLERANCE : DEFAULT_COURSE_TOLERANCE,
    playsHaptics: runtime.store.settings.getValue().haptics,
  };
}

/** Without `areSensorsRunning` the position is outdated, so it orders the rows but gives no reading. */
export function createOverview(runtime: WatchDependencies, areSensorsRunning: boolean): Overview {
  const { position } = runtime.position.state.getValue();
  const targets = runtime.store.targets.getValue().filter(({ showOnWatch }) => showOnWatch);
  const nearestTargets =
    position === null ? [] : selectNearest(position, targets, NEAREST_TARGET_COUNT);
  const destinations = [
    ...listSessionDestinations(runtime),
    ...nearestTargets.map(({ item }) => createTargetDestination(item)),
    createQiblaDestination(runtime),
  ];

  function createRow(destination: WatchDestination): WatchRow {
    const { entry } = destination;
    const { state, distance, trueBearingDeg } = createReading(runtime, destination, false);
    return areSensorsRunning && state === 'guiding'
      ? { entry, distance, trueBearingDeg }
      : { entry, distance: null, trueBearingDeg: null };
  }

  return {
    type: 'overview',
    rows: destinations.map(createRow),
    reference: createReference(runtime),
  };
}
