import type { SlicedWork } from '../../../core/state/SlicedWork';
import { truncateText } from '../../../core/text/unicode';
import { TrailSimplifier } from '../../../core/track/drawing/TrailSimplifier';
import { createGuideState, type RouteKind } from '../../../core/track/guidance/GuideState';
import type { RouteDirection } from '../../../core/track/guidance/planRoute';
import { createTrackState } from '../../../core/track/TrackState';
import { Trail } from '../../../core/track/Trail';
import { decodeTrail, type TrailChunk, TrailChunkError } from '../../../core/track/trailCodec';
import type { Runtime } from '../../../runtime/Runtime';
import { runInSlices } from '../../../runtime/Task';
import { queueChunkCopy, readChunks } from '../../../store/trackChunks';
import {
  createTrackMetadata,
  MAXIMUM_TRACK_NAME_LENGTH,
  putTrack,
  selectCheckpoints,
  summarizeTrail,
  type TrackMetadata,
} from '../../../store/tracks';

export interface LoadedTrack {
  readonly metadata: TrackMetadata;
  readonly trail: Trail;
  readonly simplifier: TrailSimplifier;
}

export type NewTrack = Partial<Pick<TrackMetadata, 'name' | 'parking'>>;

/** The route from the end of a track to its start. An imported one keeps its loops. */
export function selectReturnKind({ isImported, parking }: TrackMetadata): RouteKind {
  if (isImported) {
    return 'full';
  }
  return parking ? 'via_entrance' : 'shortest';
}

function* decodeTrack(metadata: TrackMetadata, chunks: TrailChunk[]): SlicedWork<LoadedTrack> {
  const trail = yield* decodeTrail(chunks);
  if (trail.getPointCount() !== metadata.pointCount) {
    throw new TrailChunkError(
      `The trail has ${trail.getPointCount()} points, expected ${metadata.pointCount}`,
    );
  }
  const simplifier = new TrailSimplifier(trail);
  yield* simplifier.prepareOverview();
  return { metadata, trail, simplifier };
}

/** Rejects if the points are unreadable or `signal` is aborted. */
export async function loadTrack(
  { services, store }: Pick<Runtime, 'services' | 'store'>,
  trackId: string,
  signal?: AbortSignal,
): Promise<LoadedTrack> {
  const metadata = store.tracks.getEntity(trackId);
  if (metadata === undefined) {
    throw new Error(`No track has the trackId ${trackId}`);
  }
  const chunks = await readChunks(services.database, store, trackId);
  return runInSlices(decodeTrack(metadata, chunks), { signal });
}

/** Returns a track with no point. It is not stored. */
export function createEmptyTrack(runtime: Runtime, { name, parking }: NewTrack): LoadedTrack {
  const { localization, magneticField, services, store } = runtime;
  const { t, formatter } = localization.getValue();
  const weekday = formatter.formatDateTime(services.clock.getUnixTimeMs(), { weekday: 'long' });
  const trail = new Trail();
  const state = createTrackState({ magneticNorthDeg: magneticField.getValue()?.declinationDeg });
  const metadata = createTrackMetadata({
    id: store.createId(),
    name: name ?? t('track.names.default', { weekday }),
    startedAt: store.createTimestamp(),
    ...summarizeTrail(trail, state),
    ...(parking && { parking }),
  });
  return { metadata, trail, simplifier: new TrailSimplifier(trail) };
}

/**
 * Stores and returns a copy of a finished track in the state `returning`. Guidance extends and
 * corrects its trail, which would distort the original if the user is somewhere else.
 */
export async function copyTrackForGuidance(
  runtime: Runtime,
  { trackId, direction }: { readonly trackId: string; readonly direction: RouteDirection },
  signal: AbortSignal,
): Promise<LoadedTrack> {
  const { localization, store } = runtime;
  const { metadata: original, trail, simplifier } = await loadTrack(runtime, trackId, signal);
  const id = store.createId();
  const checkpoints = selectCheckpoints(store.checkpoints.getValue(), trackId).map(
    (checkpoint) => ({ ...checkpoint, id: store.createId(), sessionId: id }),
  );
  const checkpointIndices = checkpoints.map(({ pointRef }) => pointRef);
  const isRoundTrip = direction === 'to_start' && !original.isImported;
  const name = localization
    .getValue()
    .t(isRoundTrip ? 'track.names.roundTrip' : 'track.names.followed', { name: original.name });
  const metadata: TrackMetadata = {
    ...original,
    id,
    name: truncateText(name, MAXIMUM_TRACK_NAME_LENGTH),
    state: 'returning',
    isImported: false,
    startedAt: isRoundTrip ? original.startedAt : store.createTimestamp(),
    endedAt: null,
    durationMs: isRoundTrip ? original.durationMs : 0,
    guideState: {
      ...createGuideState(trail, checkpointIndices, direction),
      routeKind: direction === 'to_end' ? 'full' : selectReturnKind(original),
      isPositionUncertain: !isRoundTrip,
    },
    copiedPart: {
      name: original.name,
      pointCount: original.pointCount,
      distanceM: original.distanceM,
      stepCount: original.steps,
      isRetained: isRoundTrip,
    },
    thumbnail: [],
  };
  store.runTransaction(() => {
    queueChunkCopy(store, trackId, id);
    putTrack(store, { metadata, checkpoints, chunks: [] });
  });
  return { metadata, trail, simplifier };
}
