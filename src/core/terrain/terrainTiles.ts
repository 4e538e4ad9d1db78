import { formatTileKey, type TileAddress } from '../map/tiles/tileGrid';
import { toRadians } from '../math/angles';

export const TERRAIN_TILE_SIZE_PX = 512;
/** The highest zoom that Mapterhorn has worldwide. A pixel is 19 m wide at the equator. */
export const TERRAIN_ZOOM = 12;

/** Values outside the range of land heights mark missing data. */
const MINIMUM_HEIGHT_M = -500;
export const MAXIMUM_HEIGHT_M = 9000;

/** The tiles of `zoom` that lie within `marginM` of an area. */
export interface TileMargin {
  readonly zoom: number;
  readonly marginM: number;
}

export const OUTERMOST_MARGIN: TileMargin = { zoom: 8, marginM: 150_000 };
const HORIZON_MARGINS: readonly TileMargin[] = [
  { zoom: 11, marginM: 10_000 },
  { zoom: 10, marginM: 30_000 },
  { zoom: 9, marginM: 60_000 },
  OUTERMOST_MARGIN,
];
/** Tiles shrink towards the poles. Beyond this latitude the margins do too, to bound the tile count. */
const FULL_MARGIN_LATITUDE_DEG = 50;

/** Resolves to the heights of a tile, row by row, or to null when the tile is not stored. */
export type HeightTileReader = (tile: TileAddress) => Promise<Float32Array | null>;

/** The terrain that a download includes for the horizon, finest first. */
export function listHorizonMargins(latitudeDeg: number): TileMargin[] {
  const scale = Math.min(
    1,
    Math.cos(toRadians(latitudeDeg)) / Math.cos(toRadians(FULL_MARGIN_LATITUDE_DEG)),
  );
  return HORIZON_MARGINS.map(({ zoom, marginM }) => ({ zoom, marginM: marginM * scale }));
}

/** Adds a least-recently-used cache of `capacity` tiles to `readTile`. */
export function cacheHeightTiles(readTile: HeightTileReader, capacity: number): HeightTileReader {
  const cache = new Map<string, Float32Array>();
  return async (tile) => {
    const key = formatTileKey(tile);
    const heightsM = cache.get(key) ?? (await readTile(tile));
    if (heightsM !== null) {
      cache.delete(key);
      cache.set(key, heightsM);
    }
    if (cache.size > capacity) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    return heightsM;
  };
}

/**
 * Converts RGBA pixels in Terrarium encoding to metres above mean sea level; NaN is unknown. The
 * result overwrites `rgba`, because a pixel and a height both take four bytes.
 */
export function decodeTerrarium(rgba: Uint8Array): Float32Array {
  const pixelCount = TERRAIN_TILE_SIZE_PX ** 2;
  if (rgba.length !== 4 * pixelCount) {
    throw new Error(`rgba must have ${4 * pixelCount} bytes, received ${rgba.length}`);
  }
  const heightsM = new Float32Array(rgba.buffer, rgba.byteOffset, pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const offset = 4 * index;
    const heightM = rgba[offset] * 256 + rgba[offset + 1] + rgba[offset + 2] / 256 - 32_768;
    heightsM[index] = heightM >= MINIMUM_HEIGHT_M && heightM <= MAXIMUM_HEIGHT_M ? heightM : NaN;
  }
  return heightsM;
}
