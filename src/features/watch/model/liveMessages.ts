import { DEFAULT_COURSE_TOLERANCE } from '../../../core/guidance/onCourse';
import { replaceUnpairedSurrogates } from '../../../core/text/unicode';
import type {
  DestinationReading,
  HeadingReference,
  Overview,
  WatchEntry,
  WatchGuidance,
  WatchRow,
} from '../../../core/watch-protocol/messages';
import {
  type Destination,
  isLocated,
  partitionDestinations,
} from '../../../runtime/destinations/Destination';
import { selectNearestLegs } from '../../../runtime/destinations/Leg';
import { createNotice, readDestination } from '../../../runtime/destinations/readDestination';
import {
  createCourseHeading,
  WALKING_SPEED_MPS,
} from '../../../runtime/orientation/observeHeading';
import type { Runtime } from '../../../runtime/Runtime';

const NEAREST_TARGET_COUNT = 20;

/** These kinds have an icon of the watch's own instead of their badge. Only a peer's is not grey. */
const WATCH_ICONS: Partial<Record<Destination['kind'], string>> = {
  peer: 'peer',
  'meeting-point': 'flag',
  trail: 'trail',
  bearing: 'trail',
  qibla: 'qibla',
};

export function createEntry(
  destination: Pick<Destination, 'id' | 'kind' | 'name' | 'colour' | 'icon'>,
): WatchEntry {
  const { id, kind, colour, icon } = destination;
  // Swift's JSON decoder rejects a whole page for one unpaired surrogate.
  const name = replaceUnpairedSurrogates(destination.name);
  const watchIcon = WATCH_ICONS[kind];
  const keepsColour = watchIcon === undefined || kind === 'peer';
  return { id, name, colour: (keepsColour && colour) || 'gray', icon: watchIcon ?? icon };
}

/** Undefined for a destination that no longer exists, and for a peer that has no fix. */
export function findReadableDestination(runtime: Runtime, id: string): Destination | undefined {
  const destination = runtime.destinations.findDestination(id);
  return destination && (isLocated(destination) || destination.readGuidance)
    ? destination
    : undefined;
}

function createReference({ magneticField, position }: Runtime): HeadingReference {
  const declinationDeg = magneticField.getValue()?.declinationDeg ?? null;
  const course = createCourseHeading(position.state.getValue(), declinationDeg, WALKING_SPEED_MPS);
  // Without a declination, only a trail or a lock has a bearing. It is magnetic, so 0 is exact.
  return { declinationDeg: declinationDeg ?? 0, courseDeg: course?.trueHeadingDeg ?? null };
}

function createReading(
  runtime: Runtime,
  destination: Destination,
  hadArrived: boolean,
): DestinationReading {
  const { background, isForeground, localization, magneticField, position } = runtime;
  if (!isForeground.getValue() && background.status.getValue() !== 'active') {
    return createNotice('openPhone', null);
  }
  const positionState = position.state.getValue();
  const { distance, ...reading } = readDestination(destination, {
    localization: localization.getValue(),
    // `magneticField` is null when the last position is hours old.
    positionState: magneticField.getValue() ? positionState : { ...positionState, position: null },
    hadArrived,
  });
  // A formatted distance has more fields than the protocol.
  return {
    ...reading,
    distance: distance && {
      value: distance.value,
      unit: distance.unit,
      spokenText: distance.spokenText,
    },
  };
}

export function createGuidance(
  runtime: Runtime,
  destinationId: string,
  hadArrived: boolean,
): WatchGuidance {
  const { t } = runtime.localization.getValue();
  const destination = findReadableDestination(runtime, destinationId);
  const reading = destination
    ? createReading(runtime, destination, hadArrived)
    : createNotice('unavailable', t('watch.captions.unavailable'));
  return {
    type: 'guidance',
    destinationId,
    name: destination ? createEntry(destination).name : '',
    ...reading,
    reference: createReference(runtime),
    tolerance: destination?.tolerance ?? DEFAULT_COURSE_TOLERANCE,
    playsHaptics: runtime.store.settings.getValue().haptics,
  };
}

/** Without `areSensorsRunning` the position is outdated, so it orders the rows but gives no reading. */
export function createOverview(runtime: Runtime, areSensorsRunning: boolean): Overview {
  const destinations = runtime.destinations.getValue().filter(({ showOnWatch }) => showOnWatch);
  const { targets } = partitionDestinations(destinations);
  const legs = selectNearestLegs(runtime.position.state.getValue(), targets, NEAREST_TARGET_COUNT);

  function createRow(destination: Destination): WatchRow {
    const entry = createEntry(destination);
    const { state, distance, trueBearingDeg } = createReading(runtime, destination, false);
    return areSensorsRunning && state === 'guiding'
      ? { entry, distance, trueBearingDeg }
      : { entry, distance: null, trueBearingDeg: null };
  }

  const rows = [
    ...destinations.filter(({ kind }) => kind !== 'target' && kind !== 'qibla'),
    ...legs.slice(0, NEAREST_TARGET_COUNT).map(({ destination }) => destination),
    ...destinations.filter(({ kind }) => kind === 'qibla'),
  ].map(createRow);
  return { type: 'overview', rows, reference: createReference(runtime) };
}
