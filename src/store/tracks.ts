import { array, boolean, number, object, type ObjectSchema, string, tuple } from 'yup';

import type { Thumbnail } from '../core/track/drawing/createThumbnail';
import { type GuideState, guideStateSchema } from '../core/track/guidance/GuideState';
import { type TrackState, trackStateSchema } from '../core/track/TrackState';
import type { Trail } from '../core/track/Trail';
import type { TrailChunk } from '../core/track/trailCodec';
import type { AppStore } from './AppStore';
import { createNameSchema, idSchema, timestampSchema } from './fieldSchemas';
import type { Entity } from './Table';
import { queueChunkDeletion, queueChunkWrites } from './trackChunks';

export const MAXIMUM_TRACK_NAME_LENGTH = 60;
export const MAXIMUM_CHECKPOINT_LABEL_LENGTH = 40;
/** Per track. Each one is a view that moves with the drawing. */
export const MAXIMUM_CHECKPOINT_COUNT = 99;

const SESSION_STATES = ['recording', 'paused', 'returning', 'finished'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

/** The start of a trail that was copied from a saved track in order to follow it. */
export interface CopiedPart {
  readonly pointCount: number;
  readonly distanceM: number;
  readonly stepCount: number;
  /** Whether the finished track includes this part. */
  readonly isRetained: boolean;
}

/** A track without its points, which are in the SQL table `trail_chunks`. */
export interface TrackSession extends Entity {
  readonly name: string;
  readonly state: SessionState;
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
  /** Empty until the track is finished. */
  readonly thumbnail: Thumbnail;
}

export interface Checkpoint extends Entity {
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
  readonly session: TrackSession;
  readonly checkpoints: readonly Checkpoint[];
  readonly chunks: readonly TrailChunk[];
}

export const trackNameSchema = createNameSchema(MAXIMUM_TRACK_NAME_LENGTH);
export const checkpointLabelSchema = string().trim().defined().max(MAXIMUM_CHECKPOINT_LABEL_LENGTH);

const amountSchema = number().required().min(0);
const countSchema = amountSchema.integer();

export const trackSessionSchema: ObjectSchema<TrackSession> = object({
  id: idSchema,
  name: trackNameSchema,
  state: string().required().oneOf(SESSION_STATES),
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
  copiedPart: object({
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
  TrackSession,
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

export function createTrackSession(
  fields: Pick<TrackSession, 'id' | 'name' | 'startedAt'> & TrailSummary & Partial<TrackSession>,
): TrackSession {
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
export function putTrack(store: AppStore, { session, checkpoints, chunks }: StoredTrack): void {
  store.runTransaction(() => {
    queueChunkWrites(store, session.id, chunks);
    store.tracks.putEntity(session);
    checkpoints.forEach((checkpoint) => store.checkpoints.putEntity(checkpoint));
  });
}

export function selectCheckpoints(
  checkpoints: readonly Checkpoint[],
  sessionId: string,
): Checkpoint[] {
  return checkpoints
    .filter((checkpoint) => checkpoint.sessionId === sessionId)
    .sort((first, second) => first.index - second.index);
}

/** Returns the finished tracks, the most recent first. */
export function selectHistory(sessions: readonly TrackSession[]): TrackSession[] {
  const getEndTimeMs = (session: TrackSession): number =>
    Date.parse(session.endedAt ?? session.startedAt);
  return sessions
    .filter((session) => session.state === 'finished')
    .sort((first, second) => getEndTimeMs(second) - getEndTimeMs(first));
}

export function deleteTrack(store: AppStore, sessionId: string): void {
  store.runTransaction(() => {
    queueChunkDeletion(store, sessionId);
    store.tracks.deleteEntity(sessionId);
    for (const { id } of selectCheckpoints(store.checkpoints.getValue(), sessionId)) {
      store.checkpoints.deleteEntity(id);
    }
  });
}
