import type { AppRuntime } from '../../src/app/createRuntime';
import { addPlaneVectors, createPlaneVector } from '../../src/core/math/planeVector';
import { createThumbnail } from '../../src/core/track/drawing/createThumbnail';
import { computeGrownErrorM, TYPICAL_ERROR_FRACTION } from '../../src/core/track/positionError';
import { START_POINT } from '../../src/core/track/TrackEstimator';
import { createTrackState } from '../../src/core/track/TrackState';
import { type PositionSource, Trail } from '../../src/core/track/Trail';
import { encodeTrailChunks } from '../../src/core/track/trailCodec';
import { MS_PER_HOUR } from '../../src/core/units/time';
import {
  type Checkpoint,
  createTrackMetadata,
  putTrack,
  type StoredTrack,
  summarizeTrail,
} from '../../src/store/tracks';
import { DEFAULT_LOCATION_STATE } from '../simulator/state/locationState';

const STEP_LENGTH_M = 0.75;
const STEP_DURATION_MS = 560;
const FIX_ACCURACY_M = 4;

interface Leg {
  readonly source: PositionSource;
  readonly stepCount: number;
  readonly bearingDeg: number;
  /** The change of bearing along the leg. */
  readonly bendDeg?: number;
  /** Adds a checkpoint at the end of the leg. */
  readonly label?: string;
}

interface SampleTrack {
  readonly id: string;
  readonly name: string;
  readonly ageHours: number;
  readonly legs: readonly Leg[];
}

const SAMPLES: readonly SampleTrack[] = [
  {
    id: 'sample-track-market',
    name: 'Market hall',
    ageHours: 27,
    legs: [
      { source: 'gnss', stepCount: 120, bearingDeg: 0 },
      { source: 'gnss', stepCount: 150, bearingDeg: 90, label: 'Entrance' },
      { source: 'fused', stepCount: 160, bearingDeg: 0, label: 'Flower stall' },
      { source: 'dr', stepCount: 110, bearingDeg: 90 },
      { source: 'dr', stepCount: 100, bearingDeg: 180 },
    ],
  },
  {
    id: 'sample-track-river',
    name: 'River loop',
    ageHours: 130,
    legs: [
      { source: 'gnss', stepCount: 1500, bearingDeg: 60, bendDeg: -30 },
      { source: 'gnss', stepCount: 1500, bearingDeg: 30, bendDeg: 215, label: 'Footbridge' },
      { source: 'gnss', stepCount: 1300, bearingDeg: 245, bendDeg: -45 },
      { source: 'gnss', stepCount: 1100, bearingDeg: 200, bendDeg: 150 },
    ],
  },
  {
    id: 'sample-track-car-park',
    name: 'Station car park',
    ageHours: 228,
    legs: [
      { source: 'dr', stepCount: 90, bearingDeg: 270, label: 'Pay machine' },
      { source: 'dr', stepCount: 50, bearingDeg: 0 },
      { source: 'dr', stepCount: 70, bearingDeg: 90 },
      { source: 'dr', stepCount: 70, bearingDeg: 0 },
    ],
  },
];

function appendLeg(trail: Trail, { source, stepCount, bearingDeg, bendDeg = 0 }: Leg): void {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    const point = trail.getLastPoint();
    const step = createPlaneVector(bearingDeg + (bendDeg * stepIndex) / stepCount, STEP_LENGTH_M);
    const grownErrorM = computeGrownErrorM(point.accuracyM, STEP_LENGTH_M, TYPICAL_ERROR_FRACTION);
    trail.appendPoint({
      ...point,
      ...addPlaneVectors(point, step),
      source,
      accuracyM: source === 'dr' ? grownErrorM : FIX_ACCURACY_M,
      unixTimeMs: (point.unixTimeMs ?? 0) + STEP_DURATION_MS,
    });
  }
}

function createSampleTrack({ id, name, ageHours, legs }: SampleTrack, nowMs: number): StoredTrack {
  const startTimeMs = nowMs - ageHours * MS_PER_HOUR;
  const trail = new Trail();
  const checkpoints: Checkpoint[] = [];
  trail.appendPoint({ ...START_POINT, unixTimeMs: startTimeMs });
  for (const leg of legs) {
    appendLeg(trail, leg);
    if (leg.label !== undefined) {
      const index = checkpoints.length;
      const pointRef = trail.getPointCount() - 1;
      checkpoints.push({ id: `${id}-${index}`, sessionId: id, index, pointRef, label: leg.label });
    }
  }
  const stepCount = trail.getPointCount() - 1;
  const durationMs = stepCount * STEP_DURATION_MS;
  const anchorIndex = trail.getPoints().filter(({ source }) => source !== 'dr').length;
  const metadata = createTrackMetadata({
    id,
    name,
    state: 'finished',
    startedAt: new Date(startTimeMs).toISOString(),
    endedAt: new Date(startTimeMs + durationMs).toISOString(),
    durationMs,
    thumbnail: createThumbnail(trail),
    ...summarizeTrail(trail, {
      ...createTrackState(),
      origin: anchorIndex > 0 ? DEFAULT_LOCATION_STATE.position : null,
      anchorIndex,
      stepCount,
      distanceM: stepCount * STEP_LENGTH_M,
      unixTimeMs: startTimeMs + durationMs,
    }),
  });
  return { metadata, checkpoints, chunks: [...encodeTrailChunks(trail)] };
}

export function loadSampleTracks({ store, services }: AppRuntime): void {
  SAMPLES.forEach((sample) =>
    putTrack(store, createSampleTrack(sample, services.clock.getUnixTimeMs())),
  );
}
