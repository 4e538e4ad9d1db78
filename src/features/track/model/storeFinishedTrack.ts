import { createThumbnail } from '../../../core/track/drawing/createThumbnail';
import { Trail } from '../../../core/track/Trail';
import { encodeTrailChunks } from '../../../core/track/trailCodec';
import type { AppStore } from '../../../store/AppStore';
import {
  type CopiedPart,
  deleteTrack,
  putTrack,
  type StoredTrack,
  summarizeTrail,
  type TrackMetadata,
} from '../../../store/tracks';

/** A shorter distance is displayed as 0 m. */
const MINIMUM_SAVED_DISTANCE_M = 0.5;

function removeCopiedPart(metadata: TrackMetadata, trail: Trail, part: CopiedPart): StoredTrack {
  // The two points after the copied part are the ends of the gap before the user's own trail.
  const startIndex = part.pointCount + 1;
  const ownTrail = new Trail();
  trail.getPoints(startIndex).forEach((point) => ownTrail.appendPoint(point));
  ownTrail.setPoint(0, { ...ownTrail.getPoint(0), isAfterGap: false });
  const state = metadata.estimatorState;
  const summary = summarizeTrail(ownTrail, {
    ...state,
    distanceM: state.distanceM - part.distanceM,
    stepCount: state.stepCount - part.stepCount,
    unanchoredStart: undefined,
    lastFixIndex: undefined,
    ambiguousHeightIndices: state.ambiguousHeightIndices
      ?.map((index) => index - startIndex)
      .filter((index) => index >= 0),
    anchorIndex: Math.max(0, state.anchorIndex - startIndex),
  });
  return {
    metadata: { ...metadata, ...summary, thumbnail: createThumbnail(ownTrail) },
    checkpoints: [],
    chunks: [...encodeTrailChunks(ownTrail)],
  };
}

/** Returns null if the user travelled no distance. */
export function createFinishedTrack(
  track: StoredTrack,
  trail: Trail,
  endedAt: string,
): StoredTrack | null {
  const { copiedPart, distanceM } = track.metadata;
  const finishedMetadata: TrackMetadata = {
    ...track.metadata,
    state: 'finished',
    endedAt,
    guideState: null,
    copiedPart: null,
    // The saved track keeps the car.
    ...(copiedPart && track.metadata.parking && { parking: null }),
  };
  if (distanceM - (copiedPart?.distanceM ?? 0) < MINIMUM_SAVED_DISTANCE_M) {
    return null;
  }
  return copiedPart === null || copiedPart.isRetained
    ? { ...track, metadata: { ...finishedMetadata, thumbnail: createThumbnail(trail) } }
    : removeCopiedPart(finishedMetadata, trail, copiedPart);
}

/**
 * Moves a track whose points are stored to History. Returns false for one on which the user
 * travelled no distance, which is deleted instead.
 */
export function storeFinishedTrack(
  store: AppStore,
  metadata: TrackMetadata,
  trail: Trail,
): boolean {
  const track = { metadata, checkpoints: [], chunks: [] };
  const finishedTrack = createFinishedTrack(track, trail, store.createTimestamp());
  store.runTransaction(() => {
    if (finishedTrack === null || metadata.copiedPart?.isRetained === false) {
      deleteTrack(store, metadata.id);
    }
    if (finishedTrack !== null) {
      putTrack(store, finishedTrack);
    }
  });
  return finishedTrack !== null;
}
