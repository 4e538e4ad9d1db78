import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import type { Trail } from '../../../core/track/Trail';
import type { Localization } from '../../../i18n/Localization';
import type { Checkpoint } from '../../../store/tracks';
import { getCheckpointName, getDestinationName } from '../model/guidance/describeTrailGuidance';
import type { TrailGuidance } from '../model/guidance/TrailGuidance';
import type { TrailMarker } from './TrailScene';

type MarkerProgress = Pick<TrailMarker, 'state' | 'distanceM'>;

interface MarkerSource {
  readonly trail: Trail;
  readonly checkpoints: readonly Checkpoint[];
  readonly localization: Localization;
}

const NO_PROGRESS: MarkerProgress = { state: 'upcoming', distanceM: null };

function createEndpointMarker(
  { trail, localization }: MarkerSource,
  direction: RouteDirection,
  trailIndex: number,
): TrailMarker {
  return {
    ...NO_PROGRESS,
    id: direction,
    position: trail.getPoint(trailIndex),
    name: localization.t(`track.destination.${direction}`),
    symbol: direction === 'to_start' ? 'start' : 'end',
  };
}

function createCheckpointMarker(
  { trail, localization }: MarkerSource,
  checkpoint: Checkpoint,
): TrailMarker {
  return {
    ...NO_PROGRESS,
    id: checkpoint.id,
    position: trail.getPoint(checkpoint.pointRef),
    name: getCheckpointName(checkpoint, localization),
    symbol: checkpoint.index + 1,
  };
}

export function listRecordingMarkers(source: MarkerSource): TrailMarker[] {
  return [
    createEndpointMarker(source, 'to_start', 0),
    ...source.checkpoints.map((checkpoint) => createCheckpointMarker(source, checkpoint)),
  ];
}

export function listFinishedMarkers(source: MarkerSource): TrailMarker[] {
  const lastIndex = source.trail.getPointCount() - 1;
  return [...listRecordingMarkers(source), createEndpointMarker(source, 'to_end', lastIndex)];
}

export function listGuidanceMarkers(source: MarkerSource, guidance: TrailGuidance): TrailMarker[] {
  const { direction, nextCheckpoint, remainingDistanceM, route } = guidance;
  const isReturn = direction === 'to_start';

  function getProgress({ id, pointRef }: Checkpoint): MarkerProgress {
    if (!guidance.checkpoints.some(({ trailIndex }) => trailIndex === pointRef)) {
      return { state: 'passed', distanceM: null };
    }
    return {
      state: id === nextCheckpoint?.id ? 'next' : 'upcoming',
      distanceM: Math.max(
        0,
        remainingDistanceM - route.getLengthM() + route.findProgressM(pointRef),
      ),
    };
  }

  const markers = source.checkpoints.map((checkpoint) => ({
    ...createCheckpointMarker(source, checkpoint),
    ...getProgress(checkpoint),
  }));
  const destination: TrailMarker = {
    ...createEndpointMarker(source, direction, route.getTrailIndex(route.getLastIndex())),
    name: getDestinationName(guidance, source.localization),
    state: nextCheckpoint === null ? 'next' : 'upcoming',
    distanceM: remainingDistanceM,
  };
  return [...(isReturn ? markers.reverse() : markers), destination];
}
