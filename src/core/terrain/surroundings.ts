import type { LatLon } from '../geodesy/LatLon';
import { type HeightGrid, readGridAround, sampleHeightM } from './HeightGrid';
import {
  type HeightTileReader,
  listHorizonMargins,
  TERRAIN_ZOOM,
  type TileMargin,
} from './terrainTiles';
import { Viewpoint } from './Viewpoint';

const NEAREST_MARGIN: TileMargin = { zoom: TERRAIN_ZOOM, marginM: 4000 };
/** Coarser tiles misplace the nearby slopes, and often lack the nearby peaks' names. */
const MINIMUM_VIEWPOINT_ZOOM = 11;
const EYE_HEIGHT_M = 2;
/** A measured altitude must exceed the terrain by this much plus twice its accuracy to be used. */
const MINIMUM_ELEVATED_HEIGHT_M = 50;

export interface ViewerPosition extends LatLon {
  /** Above mean sea level. */
  readonly altitudeM?: number | null;
  readonly verticalAccuracyM?: number | null;
}

/**
 * Five squares centred on `center`, finest first, that extend about 4, 10, 30, 60 and 150 km and
 * take 25 MB together. Empty when no detailed terrain is stored at `center`.
 */
export async function readSurroundings(
  readTile: HeightTileReader,
  center: LatLon,
): Promise<HeightGrid[]> {
  const probe = await readGridAround(readTile, center, {
    zoom: MINIMUM_VIEWPOINT_ZOOM,
    marginM: 0,
  });
  if (sampleHeightM(probe, center) === null) {
    return [];
  }
  const grids: HeightGrid[] = [];
  for (const margin of [NEAREST_MARGIN, ...listHorizonMargins(center.lat)]) {
    grids.push(await readGridAround(readTile, center, margin));
  }
  return grids;
}

/**
 * The viewer stands on the terrain unless the measured altitude is clearly above it, as on a tower
 * or in a cable car. Null when `grids` have no detailed height at `viewer`.
 */
export function createViewpoint(
  grids: readonly HeightGrid[],
  viewer: ViewerPosition,
): Viewpoint | null {
  const { lat, lon, altitudeM = null, verticalAccuracyM = null } = viewer;
  const groundHeightM = grids
    .filter(({ zoom }) => zoom >= MINIMUM_VIEWPOINT_ZOOM)
    .map((grid) => sampleHeightM(grid, viewer))
    .find((heightM) => heightM !== null);
  if (groundHeightM === undefined) {
    return null;
  }
  const isElevated =
    altitudeM !== null &&
    verticalAccuracyM !== null &&
    altitudeM - groundHeightM > MINIMUM_ELEVATED_HEIGHT_M + 2 * verticalAccuracyM;
  return new Viewpoint(grids, { lat, lon }, isElevated ? altitudeM : groundHeightM + EYE_HEIGHT_M);
}
