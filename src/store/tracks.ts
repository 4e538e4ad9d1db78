import { array, boolean, number, object, type ObjectSchema, string, tuple } from 'yup';

import type { Thumbnail } from '../core/track/drawing/createThumbnail';
import { type GuideState, guideStateSchema } from '../core/track/guidance/GuideState';
import { type Parking, parkingSchema } from '../core/track/parking';
import { type TrackState, trackStateSchema } from '../core/track/TrackState';
import type { Trail } from '../core/track/Trail';
import type { TrailChunk } from '../core/track/trailCodec';
import { createNameSchema, idSchema, timestampSchema } from './fieldSchemas';
import type { Entity, StoreOperations, Table } from './Table';
import { queueChunkDeletion, queueChunkWrites } from './trackChunks';

export const MAXIMUM_TRACK_NAME_LENGTH = 60;
export const MAXIMUM_CHECKPOINT_LABEL_LENGTH = 40;
/** Per track. Each one is a view that moves with the drawing. */
export const MAXIMUM_CHECKPOINT_COUNT = 99;

const RECORDING_STATES = ['recording', 'paused', 'returning', 'finished'] as const;
export type RecordingState = (typeof RECORDING_STATES)[number];

/** The start of a trail that was copied from a saved track in order to follow it. */
export interface CopiedPart {
  /** The name of the saved track. */
  readonly name?: string;
  readonly pointCount: number;
  readonly distanceM: number;
  readonly stepCount: number;
  /** Whether the finished track includes this part. */
  readonly isRetained: boolean;
}

/** A track without its points, which are in the SQL table `trail_chunks`. */
export interface TrackMetadata extends Entity {
  readonly name: string;
  readonly state: RecordingState;
  readonly isImported: boolean;
  readonly startedAt: string;
  readonly endedAt: string | null;
  /** Excludes pauses. 0 for an imported track without times. */
  readonly durationMs: number;
  readonly distanceM: number;
  readonly steps: number;
  readonly stepLengthM: number;
  /** Above mean sea level. */
  readonly startAltM: number | null;
  readonly pointCount: number;
  readonly estimatorState: TrackState;
  /** Null unless `state` is `returning`. */
  readonly guideState: GuideState | null;
  readonly copiedPart: CopiedPart | null;
  /** Set while a parked car is at the start of the track. */
  readonly parking?: Parking | null;
  /** Empty until the track is finished. */
  readonly thumbnail: Thumbnail;
}

export interface Checkpoint extends Entity {
  /** The `id` of the track, under its stored field name. */
  readonly sessionId: string;
  /** From 0, in the order of creation. */
  readonly index: number;
  /** The index of its trail point. */
  readonly pointRef: number;
  /** Empty until the user names it. */
  readonly label: string;
}

/** Everything that is stored for one track. */
export interface StoredTrack {
  readonly metadata: TrackMetadata;
  readonly checkpoints: readonly Checkpoint[];
  readonly chunks: readonly TrailChunk[];
}

type TrackStore = StoreOperations & {
  readonly tracks: Table<TrackMetadata>;
  readonly checkpoints: Table<Checkpoint>;
};

export const trackNameSchema = createNameSchema(MAXIMUM_TRACK_NAME_LENGTH);
export const checkpointLabelSchema = string().trim().defined().max(MAXIMUM_CHECKPOINT_LABEL_LENGTH);

const amountSchema = number().required().min(0);
const countSchema = amountSchema.integer();

export const trackMetadataSchema: ObjectSchema<TrackMetadata> = object({
  id: idSchema,
  name: trackNameSchema,
  state: string().required().oneOf(RECORDING_STATES),
  isImported: boolean().required(),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  durationMs: amountSchema,
  distanceM: amountSchema,
  steps: countSchema,
  stepLengthM: amountSchema,
  startAltM: number().nullable().defined(),
  pointCount: countSchema.min(1),
  estimatorState: trackStateSchema.required(),
  guideState: guideStateSchema.nullable().defined(),
  parking: parkingSchema.nullable().optional().default(undefined),
  copiedPart: object({
    name: trackNameSchema.optional(),
    pointCount: countSchema,
    distanceM: amountSchema,
    stepCount: countSchema,
    isRetained: boolean().required(),
  })
    .nullable()
    .defined(),
  thumbnail: array(array(tuple([amountSchema, amountSchema]).required()).required()).required(),
});

export const checkpointSchema: ObjectSchema<Checkpoint> = object({
  id: idSchema,
  sessionId: idSchema,
  index: countSchema.lessThan(MAXIMUM_CHECKPOINT_COUNT),
  pointRef: countSchema,
  label: checkpointLabelSchema,
});

type TrailSummary = Pick<
  TrackMetadata,
  'distanceM' | 'steps' | 'stepLengthM' | 'startAltM' | 'pointCount' | 'estimatorState'
>;

export function summarizeTrail(trail: Trail, estimatorState: TrackState): TrailSummary {
  return {
    distanceM: estimatorState.distanceM,
    steps: estimatorState.stepCount,
    stepLengthM: estimatorState.stepLengthM,
    startAltM: estimatorState.startAltitude?.altitudeM ?? null,
    pointCount: trail.getPointCount(),
    estimatorState,
  };
}

export function createTrackMetadata(
  fields: Pick<TrackMetadata, 'id' | 'name' | 'startedAt'> & TrailSummary & Partial<TrackMetadata>,
): TrackMetadata {
  return {
    state: 'recording',
    isImported: false,
    endedAt: null,
    durationMs: 0,
    guideState: null,
    copiedPart: null,
    thumbnail: [],
    ...fields,
  };
}

/** Stored chunks and checkpoints that the argument omits are kept. */
export function putTrack(store: TrackStore, { metadata, checkpoints, chunks }: StoredTrack): void {
  store.runTransaction(() => {
    queueChunkWrites(store, metadata.id, chunks);
    store.tracks.putEntity(metadata);
    checkpoints.forEach((checkpoint) => store.checkpoints.putEntity(checkpoint));
  });
}

export function selectCheckpoints(
  checkpoints: readonly Checkpoint[],
  trackId: string,
): Checkpoint[] {
  return checkpoints
    .filter((checkpoint) => checkpoint.sessionId === trackId)
    .sort((first, second) => first.index - second.index);
}

/** Returns the finished tracks, the most recent first. */
export function selectHistory(tracks: readonly TrackMetadata[]): TrackMetadata[] {
  const getEndTimeMs = (metadata: TrackMetadata): number =>
    Date.parse(metadata.endedAt ?? metadata.startedAt);
  return tracks
    .filter((metadata) => metadata.state === 'finished')
    .sort((first, second) => getEndTimeMs(second) - getEndTimeMs(first));
}

/** Returns the track of the most recently parked car, finished or not. A copy that guides to it is not one. */
export function selectParkingTrack(tracks: readonly TrackMetadata[]): TrackMetadata | undefined {
  return tracks
    .filter(({ parking, copiedPart }) => parking && copiedPart === null)
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt))
    .at(-1);
}

/** The tracks stay in History as ordinary walks. */
export function clearParkingMetadata(store: TrackStore): void {
  store.runTransaction(() => {
    for (const { id } of store.tracks.getValue().filter(({ parking }) => parking)) {
      store.tracks.updateEntity(id, { parking: null });
    }
  });
}

export function deleteTrack(store: TrackStore, trackId: string): void {
  store.runTransaction(() => {
    queueChunkDeletion(store, trackId);
    store.tracks.deleteEntity(trackId);
    for (const { id } of selectCheckpoints(store.checkpoints.getValue(), trackId)) {
      store.checkpoints.deleteEntity(id);
    }
  });
}
