import { PbfWriter } from 'pbf';

import type { TileAddress } from '../map/tiles/tileGrid';
import {
  COMMANDS,
  FEATURE_FIELDS,
  LAYER_FIELD,
  LAYER_FIELDS,
  LINE_STRING_TYPE,
  VALUE_FIELDS,
} from '../map/tiles/vectorTileFormat';
import type { SlicedWork } from '../state/SlicedWork';
import { readHeightGrid } from './HeightGrid';
import {
  cacheHeightTiles,
  type HeightTileReader,
  TERRAIN_TILE_SIZE_PX,
  TERRAIN_ZOOM,
} from './terrainTiles';
import { type Contour, type SampleGrid, traceContours } from './traceContours';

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
/** A sample is the mean of 2 × 2 pixels, which is about the 30 m resolution of the source data. */
const SAMPLES_PER_SIDE = TERRAIN_TILE_SIZE_PX / 2;
const PADDING_SAMPLE_COUNT = PADDING_PX / 2;
/** Three rows of an area 60 km wide at a latitude of 50°, so that each tile is decoded once. 8 MB. */
const CACHED_TILE_COUNT = 32;

export interface ContourGrid extends SampleGrid {
  readonly zoom: number;
}

function downsampleTile(pixels: Float32Array): Float32Array {
  const width = TERRAIN_TILE_SIZE_PX;
  const heightsM = new Float32Array(SAMPLES_PER_SIDE ** 2);
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      const index = 2 * (row * width + column);
      heightsM[row * SAMPLES_PER_SIDE + column] =
        (pixels[index] + pixels[index + 1] + pixels[index + width] + pixels[index + width + 1]) / 4;
    }
  }
  return heightsM;
}

/** The returned function reads the samples of a tile and of its padding. */
export function createContourGridReader(
  readTile: HeightTileReader,
): (tile: TileAddress) => Promise<ContourGrid> {
  const readSamples = cacheHeightTiles(async (tile) => {
    const pixels = await readTile(tile);
    return pixels && downsampleTile(pixels);
  }, CACHED_TILE_COUNT);
  return async ({ zoom, x, y }) => {
    const size = SAMPLES_PER_SIDE + 2 * PADDING_SAMPLE_COUNT;
    const left = x * SAMPLES_PER_SIDE - PADDING_SAMPLE_COUNT;
    const top = y * SAMPLES_PER_SIDE - PADDING_SAMPLE_COUNT;
    const window = { zoom, left, top, width: size, height: size };
    const { heightsM } = await readHeightGrid(readSamples, window, SAMPLES_PER_SIDE);
    return { zoom, size, heightsM };
  };
}

/** Writes the midpoints of the segments of `lines`, which smooths them, in tile units. */
function writeGeometry(lines: readonly number[][], writer: PbfWriter): void {
  const { round } = Math;
  const unitsPerPixel = TILE_EXTENT / TERRAIN_TILE_SIZE_PX;
  let cursorX = 0;
  let cursorY = 0;
  for (const line of lines) {
    const segmentCount = line.length / 2 - 1;
    const isClosed = line[0] === line.at(-2) && line[1] === line.at(-1);
    const vertexCount = isClosed ? segmentCount + 1 : segmentCount;
    for (let vertexIndex = 0; vertexIndex < vertexCount; vertexIndex++) {
      if (vertexIndex === 0) {
        writer.writeVarint((1 << 3) | COMMANDS.moveTo);
      } else if (vertexIndex === 1) {
        writer.writeVarint(((vertexCount - 1) << 3) | COMMANDS.lineTo);
      }
      // A sample is two pixels wide, so the sum of two coordinates is their midpoint in pixels.
      const index = 2 * (vertexIndex % segmentCount);
      const x = round((line[index] + line[index + 2] + 1 - PADDING_PX) * unitsPerPixel);
      const y = round((line[index + 1] + line[index + 3] + 1 - PADDING_PX) * unitsPerPixel);
      writer.writeSVarint(x - cursorX);
      writer.writeSVarint(y - cursorY);
      cursorX = x;
      cursorY = y;
    }
  }
}

/** A general encoder needs an object per vertex, which would take most of the time and memory. */
function writeLayer(contours: readonly Contour[], indexIntervalM: number, writer: PbfWriter): void {
  const writeMessage = (field: number, writeContent: () => void): void =>
    writer.writeMessage(field, writeContent, null);
  writer.writeVarintField(LAYER_FIELDS.version, 2);
  writer.writeStringField(LAYER_FIELDS.name, CONTOUR_LAYER_NAME);
  writer.writeVarintField(LAYER_FIELDS.extent, TILE_EXTENT);
  writer.writeStringField(LAYER_FIELDS.keys, 'ele');
  writer.writeStringField(LAYER_FIELDS.keys, 'isIndex');
  contours.forEach(({ heightM, lines }, index) => {
    const isIndex = heightM % indexIntervalM === 0;
    writeMessage(LAYER_FIELDS.values, () =>
      writer.writeSVarintField(VALUE_FIELDS.signedInteger, heightM),
    );
    writeMessage(LAYER_FIELDS.values, () =>
      writer.writeBooleanField(VALUE_FIELDS.boolean, isIndex),
    );
    writeMessage(LAYER_FIELDS.features, () => {
      writer.writePackedVarint(FEATURE_FIELDS.tags, [0, 2 * index, 1, 2 * index + 1]);
      writer.writeVarintField(FEATURE_FIELDS.type, LINE_STRING_TYPE);
      writer.writeMessage(FEATURE_FIELDS.geometry, writeGeometry, lines);
    });
  });
}

/** The vector tile has no bytes on level ground. */
export function* encodeContourTile(grid: ContourGrid): SlicedWork<Uint8Array> {
  const intervalM = grid.zoom === TERRAIN_ZOOM ? DETAILED_INTERVAL_M : OVERVIEW_INTERVAL_M;
  const contours = (yield* traceContours(grid, intervalM))
    // A line of one segment has only one midpoint.
    .map(({ heightM, lines }) => ({ heightM, lines: lines.filter((line) => line.length > 4) }))
    // The contour of 0 m would trace the noise of the sea surface.
    .filter(({ heightM, lines }) => heightM !== 0 && lines.length > 0);
  const writer = new PbfWriter();
  if (contours.length > 0) {
    writer.writeMessage(
      LAYER_FIELD,
      () => writeLayer(contours, INDEX_PERIOD * intervalM, writer),
      null,
    );
  }
  return writer.finish();
}
