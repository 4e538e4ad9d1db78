import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import type { Trail } from '../../../core/track/Trail';
import type { Localization } from '../../../i18n/Localization';
import type { Checkpoint, TrackMetadata } from '../../../store/tracks';
import { getCheckpointName } from '../model/guidance/describeTrailGuidance';
import { isGuidanceConfirmed } from '../model/guidance/describeTurnCard';
import { SAME_PLACE_DISTANCE_M } from '../model/guidance/startGuidance';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import { getCarName } from '../model/parkedCar';
import type { TrailMarker } from './TrailScene';

type MarkerProgress = Pick<TrailMarker, 'state' | 'distanceM'>;

interface MarkerSource {
  readonly trail: Trail;
  readonly metadata: TrackMetadata;
  readonly checkpoints: readonly Checkpoint[];
  readonly localization: Localization;
}

const NO_PROGRESS: MarkerProgress = { state: 'upcoming', distanceM: null };

/** A named checkpoint on an end of the trail gives that end its name, and has no marker of its own. */
function isEndpointLabel(
  { label, pointRef }: Checkpoint,
  endpointIndices: readonly number[],
): boolean {
  return label !== '' && endpointIndices.includes(pointRef);
}

function createEndpointMarker(
  { trail, metadata, checkpoints, localization }: MarkerSource,
  direction: RouteDirection,
  trailIndex: number,
): TrailMarker {
  const marker = { ...NO_PROGRESS, id: direction, position: trail.getPoint(trailIndex) };
  const carName = direction === 'to_start' ? getCarName(metadata) : null;
  if (carName !== null) {
    return { ...marker, name: carName, symbol: 'car' };
  }
  const label = checkpoints.find((checkpoint) => isEndpointLabel(checkpoint, [trailIndex]))?.label;
  return {
    ...marker,
    name: label ?? localization.t(`track.destination.${direction}`),
    symbol: direction === 'to_start' ? 'start' : 'end',
  };
}

function listCheckpointMarkers(
  { trail, checkpoints, localization }: MarkerSource,
  endpointIndices: readonly number[],
  getProgress: (checkpoint: Checkpoint) => MarkerProgress = () => NO_PROGRESS,
): TrailMarker[] {
  return checkpoints
    .filter((checkpoint) => !isEndpointLabel(checkpoint, endpointIndices))
    .map((checkpoint) => ({
      ...getProgress(checkpoint),
      id: checkpoint.id,
      position: trail.getPoint(checkpoint.pointRef),
      name: getCheckpointName(checkpoint, localization),
      symbol: checkpoint.index + 1,
    }));
}

export function listRecordingMarkers(source: MarkerSource): TrailMarker[] {
  return [createEndpointMarker(source, 'to_start', 0), ...listCheckpointMarkers(source, [0])];
}

export function listFinishedMarkers(source: MarkerSource): TrailMarker[] {
  const lastIndex = source.trail.getPointCount() - 1;
  return [
    createEndpointMarker(source, 'to_start', 0),
    ...listCheckpointMarkers(source, [0, lastIndex]),
    createEndpointMarker(source, 'to_end', lastIndex),
  ];
}

/** Adds the entrance of a car park in the order of travel, unless a checkpoint marks it. */
function insertEntrance(
  markers: readonly TrailMarker[],
  { entrance, legTarget }: TrailGuidance,
  { t }: Localization,
): readonly TrailMarker[] {
  if (entrance === null) {
    return markers;
  }
  const measureLeadM = ({ distanceM }: TrailMarker): number =>
    (distanceM ?? -Infinity) - entrance.distanceM;
  if (markers.some((marker) => Math.abs(measureLeadM(marker)) <= SAME_PLACE_DISTANCE_M)) {
    return markers;
  }
  return [
    ...markers.filter((marker) => measureLeadM(marker) < 0),
    {
      ...entrance,
      id: 'entrance',
      name: t('track.destination.entrance'),
      symbol: 'entrance',
      state: legTarget === 'entrance' ? 'next' : 'upcoming',
    },
    ...markers.filter((marker) => measureLeadM(marker) > 0),
  ];
}

export function listGuidanceMarkers(source: MarkerSource, guidance: TrailGuidance): TrailMarker[] {
  const { direction, legTarget, nextCheckpoint, remainingDistanceM, route } = guidance;

  function getProgress({ id, pointRef }: Checkpoint): MarkerProgress {
    const upcoming = guidance.checkpoints.find(({ trailIndex }) => trailIndex === pointRef);
    if (upcoming === undefined) {
      return { state: 'passed', distanceM: null };
    }
    const isNext = legTarget === 'checkpoint' && id === nextCheckpoint?.id;
    return { state: isNext ? 'next' : 'upcoming', distanceM: upcoming.distanceM };
  }

  const destinationIndex = route.getTrailIndex(route.getLastIndex());
  const checkpointMarkers = listCheckpointMarkers(source, [destinationIndex], getProgress);
  const markers = insertEntrance(
    direction === 'to_start' ? checkpointMarkers.reverse() : checkpointMarkers,
    guidance,
    source.localization,
  );
  const destination: TrailMarker = {
    ...createEndpointMarker(source, direction, destinationIndex),
    state: markers.some(({ state }) => state === 'next') ? 'upcoming' : 'next',
    distanceM: remainingDistanceM,
  };
  const isUnconfirmed = !isGuidanceConfirmed(guidance);
  return [...markers, destination].map((marker) => ({ ...marker, isUnconfirmed }));
}
