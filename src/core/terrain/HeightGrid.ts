import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { type PolylineSample, samplePolyline } from '../geodesy/samplePolyline';
import {
  computeBoundsAround,
  listTiles,
  projectToTile,
  unprojectFromTile,
  wrapTile,
} from '../map/tiles/tileGrid';
import {
  type HeightTileReader,
  TERRAIN_TILE_SIZE_PX,
  TERRAIN_ZOOM,
  type TileMargin,
} from './terrainTiles';

/** Consecutive samples of a profile share a grid of this extent. */
const PROFILE_WINDOW: TileMargin = { zoom: TERRAIN_ZOOM, marginM: 500 };
/** Keeps the pixels that interpolation reads inside a grid. */
const EDGE_INSET_PX = 2;

/** In pixels of the whole Web Mercator square at `zoom`. */
export interface PixelWindow {
  readonly zoom: number;
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface HeightGrid extends PixelWindow {
  /** Metres above mean sea level at the pixel centres, row by row from the north. NaN is unknown. */
  readonly heightsM: Float32Array;
}

export interface ProfilePoint extends PolylineSample {
  /** Above mean sea level. Null where no terrain is stored. */
  readonly heightM: number | null;
}

/** Copies the parts of the tiles that `window` overlaps into one array. A tile is `tileSize` pixels wide. */
export async function readHeightGrid(
  readTile: HeightTileReader,
  window: PixelWindow,
  tileSize = TERRAIN_TILE_SIZE_PX,
): Promise<HeightGrid> {
  const { zoom, left, top, width, height } = window;
  const heightsM = new Float32Array(width * height).fill(NaN);
  const tiles = listTiles({
    zoom,
    left: Math.floor(left / tileSize),
    top: Math.max(0, Math.floor(top / tileSize)),
    right: Math.floor((left + width - 1) / tileSize),
    bottom: Math.min(2 ** zoom - 1, Math.floor((top + height - 1) / tileSize)),
  });
  for (const tile of tiles) {
    const tileHeightsM = await readTile(wrapTile(tile));
    if (tileHeightsM === null) {
      continue;
    }
    const startX = Math.max(left, tile.x * tileSize);
    const columnCount = Math.min(left + width, (tile.x + 1) * tileSize) - startX;
    const endY = Math.min(top + height, (tile.y + 1) * tileSize);
    for (let y = Math.max(top, tile.y * tileSize); y < endY; y++) {
      const offset = (y - tile.y * tileSize) * tileSize + startX - tile.x * tileSize;
      heightsM.set(
        tileHeightsM.subarray(offset, offset + columnCount),
        (y - top) * width + startX - left,
      );
    }
  }
  return { ...window, heightsM };
}

/** The square that extends `marginM` from `center`, with the pixels that interpolation needs. */
export function readGridAround(
  readTile: HeightTileReader,
  center: LatLon,
  { zoom, marginM }: TileMargin,
): Promise<HeightGrid> {
  const { west, south, east, north } = computeBoundsAround(center, marginM);
  const northWest = projectToTile({ lat: north, lon: west }, zoom);
  const southEast = projectToTile({ lat: south, lon: east }, zoom);
  const left = Math.floor(northWest.x * TERRAIN_TILE_SIZE_PX) - 1;
  const top = Math.floor(northWest.y * TERRAIN_TILE_SIZE_PX) - 1;
  const width = Math.ceil(southEast.x * TERRAIN_TILE_SIZE_PX) + 1 - left;
  const height = Math.ceil(southEast.y * TERRAIN_TILE_SIZE_PX) + 1 - top;
  return readHeightGrid(readTile, { zoom, left, top, width, height });
}

/** The fractional column and row of `position`, which are integers at a pixel's centre. */
export function projectToGrid(window: PixelWindow, position: LatLon): { x: number; y: number } {
  const { x, y } = projectToTile(position, window.zoom);
  return {
    x: x * TERRAIN_TILE_SIZE_PX - 0.5 - window.left,
    y: y * TERRAIN_TILE_SIZE_PX - 0.5 - window.top,
  };
}

/** The radius around `position`, which is inside `window`, within which heights can be sampled. */
export function computeEdgeDistanceM(window: PixelWindow, position: LatLon): number {
  const { zoom, left, top, width, height } = window;
  const unprojectPixel = (x: number, y: number): LatLon =>
    unprojectFromTile({ zoom, x: x / TERRAIN_TILE_SIZE_PX, y: y / TERRAIN_TILE_SIZE_PX });
  const corners = [
    unprojectPixel(left + EDGE_INSET_PX, top + EDGE_INSET_PX),
    unprojectPixel(left + width - EDGE_INSET_PX, top + height - EDGE_INSET_PX),
  ];
  return Math.min(
    ...corners.flatMap(({ lat, lon }) => [
      computeSphericalDistanceM(position, { lat, lon: position.lon }),
      computeSphericalDistanceM(position, { lat: position.lat, lon }),
    ]),
  );
}

/** Interpolates bilinearly between pixel centres. Null outside `grid` and beside an unknown pixel. */
export function sampleHeightM(grid: HeightGrid, position: LatLon): number | null {
  const { width, height, heightsM } = grid;
  const { x, y } = projectToGrid(grid, position);
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) {
    return null;
  }
  const upperIndex = Math.floor(y) * width + Math.floor(x);
  const lowerIndex = upperIndex + width;
  const upperM = heightsM[upperIndex] + (x % 1) * (heightsM[upperIndex + 1] - heightsM[upperIndex]);
  const lowerM = heightsM[lowerIndex] + (x % 1) * (heightsM[lowerIndex + 1] - heightsM[lowerIndex]);
  const heightM = upperM + (y % 1) * (lowerM - upperM);
  return Number.isNaN(heightM) ? null : heightM;
}

export async function readHeightM(
  readTile: HeightTileReader,
  position: LatLon,
): Promise<number | null> {
  const grid = await readGridAround(readTile, position, { zoom: TERRAIN_ZOOM, marginM: 0 });
  return sampleHeightM(grid, position);
}

/** The height every `spacingM` along `points`, and at the last of them. */
export async function readProfile(
  readTile: HeightTileReader,
  points: readonly LatLon[],
  spacingM: number,
): Promise<ProfilePoint[]> {
  const profile: ProfilePoint[] = [];
  let grid: HeightGrid | null = null;
  for (const sample of samplePolyline(points, spacingM)) {
    let heightM = grid && sampleHeightM(grid, sample);
    if (heightM === null) {
      grid = await readGridAround(readTile, sample, PROFILE_WINDOW);
      heightM = sampleHeightM(grid, sample);
    }
    profile.push({ lat: sample.lat, lon: sample.lon, distanceM: sample.distanceM, heightM });
  }
  return profile;
}
