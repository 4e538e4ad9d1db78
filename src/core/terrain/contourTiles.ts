import { type Feature, fromGeojsonVt } from '@maplibre/vt-pbf';

import type { TileAddress } from '../map/tiles/tileGrid';
import type { SlicedWork } from '../state/SlicedWork';
import type { HeightGrid, PixelWindow } from './HeightGrid';
import { TERRAIN_TILE_SIZE_PX, TERRAIN_ZOOM } from './terrainTiles';
import { type SampleGrid, traceContours } from './traceContours';

/** Its features have `ele`, in metres, and `isIndex`. */
export const CONTOUR_LAYER_NAME = 'contour';
export const CONTOUR_ZOOMS = [TERRAIN_ZOOM - 1, TERRAIN_ZOOM];

const DETAILED_INTERVAL_M = 20;
const OVERVIEW_INTERVAL_M = 100;
/** Every fifth line is an index contour, which is heavier and labelled. */
const INDEX_PERIOD = 5;
const TILE_EXTENT = 8192;
/** Pixels of the neighbouring tiles, so that lines meet at the tile's edges. */
const PADDING_PX = 6;

export function computeContourWindow({ zoom, x, y }: TileAddress): PixelWindow {
  const size = TERRAIN_TILE_SIZE_PX + 2 * PADDING_PX;
  return {
    zoom,
    left: x * TERRAIN_TILE_SIZE_PX - PADDING_PX,
    top: y * TERRAIN_TILE_SIZE_PX - PADDING_PX,
    width: size,
    height: size,
  };
}

/** Averages blocks of 2 × 2 pixels, which leaves about the 30 m resolution of the source data. */
function downsampleGrid({ width, heightsM: pixels }: HeightGrid): SampleGrid {
  const size = width / 2;
  const heightsM = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      const index = 2 * (row * width + column);
      heightsM[row * size + column] =
        (pixels[index] + pixels[index + 1] + pixels[index + width] + pixels[index + width + 1]) / 4;
    }
  }
  return { size, heightsM };
}

/** Converts a line of the downsampled grid to tile units, with one pass of Chaikin's corner cutting. */
function convertLine(line: readonly number[]): [number, number][] {
  const { round } = Math;
  const unitsPerPixel = TILE_EXTENT / TERRAIN_TILE_SIZE_PX;
  const scale = 2 * unitsPerPixel;
  const offset = (1 - PADDING_PX) * unitsPerPixel;
  const points: [number, number][] = [];
  for (let index = 0; index + 2 < line.length; index += 2) {
    const x = line[index] * scale + offset;
    const y = line[index + 1] * scale + offset;
    const deltaX = (line[index + 2] - line[index]) * scale;
    const deltaY = (line[index + 3] - line[index + 1]) * scale;
    points.push(
      [round(x + 0.25 * deltaX), round(y + 0.25 * deltaY)],
      [round(x + 0.75 * deltaX), round(y + 0.75 * deltaY)],
    );
  }
  const isClosed = line[0] === line.at(-2) && line[1] === line.at(-1);
  if (isClosed) {
    points.push(points[0]);
  }
  return points;
}

/** A vector tile from the heights in `computeContourWindow`. It has no bytes on level ground. */
export function* encodeContourTile(grid: HeightGrid): SlicedWork<Uint8Array> {
  const intervalM = grid.zoom === TERRAIN_ZOOM ? DETAILED_INTERVAL_M : OVERVIEW_INTERVAL_M;
  const contours = yield* traceContours(downsampleGrid(grid), intervalM);
  const features: Feature[] = [];
  // The contour of 0 m would trace the noise of the sea surface.
  for (const { heightM, lines } of contours.filter((contour) => contour.heightM !== 0)) {
    const tags = { ele: heightM, isIndex: heightM % (INDEX_PERIOD * intervalM) === 0 };
    features.push({ type: 2, tags, geometry: lines.map(convertLine) });
    yield 1;
  }
  return features.length === 0
    ? new Uint8Array(0)
    : fromGeojsonVt({ [CONTOUR_LAYER_NAME]: { features } }, { version: 2, extent: TILE_EXTENT });
}
