import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  createElevationProfile,
  type ElevationProfile,
  type HeightSource,
} from '../../../core/track/elevation/ElevationProfile';
import {
  type GapPolicy,
  type HeightSample,
  sampleHeights,
  splitAtGaps,
  type TrailSample,
} from '../../../core/track/elevation/sampleHeights';
import type { TrackState } from '../../../core/track/TrackState';
import type { Trail } from '../../../core/track/Trail';
import { convertToLatLon } from '../../../core/track/trailFrame';
import { runInSlices } from '../../../runtime/Task';
import type { TerrainModel } from '../../map/model/TerrainModel';

/** Slightly below the resolution of the terrain model. */
const TERRAIN_SPACING_M = 25;
/** Bounds the time. A route of more than 100 km gets a wider spacing. */
const MAXIMUM_TERRAIN_SAMPLE_COUNT = 4000;

type Terrain = Pick<TerrainModel, 'readHeightM' | 'readProfile'>;

export interface ElevationRequest {
  readonly trail: Trail;
  readonly state: Pick<TrackState, 'altimeter' | 'origin' | 'startAltitude'>;
  readonly gapPolicy: GapPolicy;
}

export interface Elevation {
  /** Null if neither the trail nor the downloaded terrain has the heights. */
  readonly profile: ElevationProfile | null;
  readonly isFromMap: boolean;
  /** Relates the points of the trail to the distances of `profile`. */
  readonly samples: readonly TrailSample[];
}

/** A file does not state its source. One with times was recorded, possibly without a barometer. */
function selectHeightSource({ trail, state }: ElevationRequest): HeightSource {
  if (state.altimeter !== null) {
    return 'barometer';
  }
  return trail.getPoint(0).unixTimeMs === null ? 'terrain_model' : 'satellites';
}

/** Resolves to null unless the downloaded terrain covers all of `samples`. */
async function readTerrainSamples(
  terrain: Terrain,
  origin: LatLon,
  samples: readonly TrailSample[],
): Promise<HeightSample[] | null> {
  if ((await terrain.readHeightM(convertToLatLon(origin, samples[0]))) === null) {
    return null;
  }
  const lengthM = samples[samples.length - 1].distanceM;
  const spacingM = Math.max(TERRAIN_SPACING_M, lengthM / MAXIMUM_TERRAIN_SAMPLE_COUNT);
  const terrainSamples: HeightSample[] = [];
  for (const segment of splitAtGaps(samples)) {
    const positions = segment.map((sample) => convertToLatLon(origin, sample));
    const points = await terrain.readProfile(positions, spacingM);
    points.forEach(({ distanceM, heightM }, index) =>
      terrainSamples.push({
        distanceM: segment[0].distanceM + distanceM,
        heightM,
        isAfterGap: index === 0,
      }),
    );
  }
  return terrainSamples.some(({ heightM }) => heightM === null) ? null : terrainSamples;
}

/** Some planners write a height of 0 for every point. */
function hasOwnHeights(samples: readonly HeightSample[], source: HeightSource): boolean {
  return source === 'barometer' || samples.some(({ heightM }) => heightM !== null && heightM !== 0);
}

/** Uses the trail's own heights, or else those of the downloaded terrain. */
export async function loadElevation(
  terrain: Terrain | null,
  request: ElevationRequest,
  signal?: AbortSignal,
): Promise<Elevation> {
  const { origin, startAltitude } = request.state;
  const source = selectHeightSource(request);
  const samples = await runInSlices(sampleHeights(request.trail, request.gapPolicy), { signal });
  const ownProfile = hasOwnHeights(samples, source)
    ? await runInSlices(createElevationProfile(samples, source, startAltitude?.altitudeM), {
        signal,
      })
    : null;
  if (ownProfile !== null || origin === null || terrain === null) {
    return { profile: ownProfile, isFromMap: false, samples };
  }
  const terrainSamples = await readTerrainSamples(terrain, origin, samples);
  const profile =
    terrainSamples &&
    (await runInSlices(createElevationProfile(terrainSamples, 'terrain_model'), { signal }));
  return { profile, isFromMap: profile !== null, samples };
}
