import CanvasKitInit from 'canvaskit-wasm';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeWithCanvasKit } from '../../../dev/fakes/media/decodeWithCanvasKit';
import { formatTileKey } from '../../../src/core/map/tiles/tileGrid';
import {
  computeMedian,
  computePercentile,
  computeRootMeanSquare,
} from '../../../src/core/math/statistics';
import { completeWork } from '../../../src/core/state/SlicedWork';
import { readHeightM } from '../../../src/core/terrain/HeightGrid';
import { computeHorizon, sampleAltitudeDeg } from '../../../src/core/terrain/Horizon';
import { createViewpoint, readSurroundings } from '../../../src/core/terrain/surroundings';
import { decodeTerrarium, type HeightTileReader } from '../../../src/core/terrain/terrainTiles';
import { Viewpoint } from '../../../src/core/terrain/Viewpoint';
import { locateVisiblePeak } from '../../../src/core/terrain/visiblePeaks';
import type { TileReader } from '../../../src/features/map/model/archiveFiles';
import { openArchiveDirectory } from '../../map/archiveTiles';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber, readCsv } from '../readCsv';
import type { SuiteContext } from '../SuiteContext';

const ROAD_TILE_KEY = '12/2137/1446';
/** The viewpoint of the horizon and visibility references, in Hall in Tirol. */
const HALL = { lat: 47.28, lon: 11.51 };
/** The reference horizon is seen from the ground, 2 m below the app's eye. */
const REFERENCE_HORIZON_ALTITUDE_M = 561.8;
const REFERENCE_HORIZON_RADIUS_M = 25_000;
/** A summit that is hidden by less than this height is undecided. */
const MINIMUM_OCCLUSION_HEIGHT_M = 50;

async function createHeightReader(readTile: TileReader): Promise<HeightTileReader> {
  const canvasKit = await CanvasKitInit();
  return async (tile) => {
    const bytes = await readTile(tile);
    return bytes && decodeTerrarium(decodeWithCanvasKit(canvasKit, bytes));
  };
}

/** The terrain height minus the reference, for rows of longitude, latitude and height in metres. */
async function computeErrorsM(
  readHeightTile: HeightTileReader,
  references: number[][],
): Promise<number[]> {
  const errorsM: number[] = [];
  for (const [lon, lat, expectedM] of references) {
    const heightM = await readHeightM(readHeightTile, { lat, lon });
    if (heightM === null) {
      throw new Error(`The terrain has no height at ${lat}, ${lon}`);
    }
    errorsM.push(heightM - expectedM);
  }
  return errorsM;
}

function evaluateHorizon(viewpoint: Viewpoint, references: readonly CsvRow[]): Figure[] {
  const { altitudesDeg } = completeWork(computeHorizon(viewpoint, REFERENCE_HORIZON_RADIUS_M));
  const errorsDeg = references.map((row) =>
    Math.abs(
      sampleAltitudeDeg(altitudesDeg, getNumber(row, 'azimuth_deg')) -
        getNumber(row, 'elevation_deg'),
    ),
  );
  return [
    { label: 'Horizon, median error', value: computeMedian(errorsDeg), unit: '°' },
    {
      label: `Horizon, p95 error of ${errorsDeg.length} directions`,
      value: computePercentile(errorsDeg, 95),
      unit: '°',
      maximum: 0.1,
    },
    { label: 'Horizon, largest error', value: Math.max(...errorsDeg), unit: '°' },
  ];
}

function evaluateVisibility(viewpoint: Viewpoint, summits: readonly CsvRow[]): Figure[] {
  const isNamed = (row: CsvRow): boolean =>
    locateVisiblePeak(viewpoint, {
      kind: 'peak',
      name: row.name,
      lat: getNumber(row, 'latitude'),
      lon: getNumber(row, 'longitude'),
      altitudeM: getNumber(row, 'elevation_m'),
    }) !== null;
  const visibleSummits = summits.filter((row) => getNumber(row, 'occlusion_height_m') === 0);
  const hiddenSummits = summits.filter(
    (row) => getNumber(row, 'occlusion_height_m') > MINIMUM_OCCLUSION_HEIGHT_M,
  );
  const falseNegativeCount = visibleSummits.filter((row) => !isNamed(row)).length;
  const falsePositiveCount = hiddenSummits.filter(isNamed).length;
  const decidedCount = visibleSummits.length + hiddenSummits.length;
  return [
    {
      label: `Summits, correct of ${decidedCount} decided`,
      value: 100 * (1 - (falseNegativeCount + falsePositiveCount) / decidedCount),
      unit: '%',
      minimum: 97,
    },
    { label: `Summits, omitted of ${visibleSummits.length} visible`, value: falseNegativeCount },
    { label: `Summits, named of ${hiddenSummits.length} hidden`, value: falsePositiveCount },
  ];
}

export async function evaluateSuite({ dataDirectory }: SuiteContext): Promise<Figure[]> {
  const resolvePath = (name: string): string => path.join(dataDirectory, name);
  const roadTile = readFileSync(resolvePath('mapterhorn-12-2137-1446.webp'));
  const roadErrorsM = await computeErrorsM(
    await createHeightReader(async (tile) =>
      formatTileKey(tile) === ROAD_TILE_KEY ? roadTile : null,
    ),
    readFileSync(resolvePath('wilderswil-heights.csv'), 'utf8')
      .trim()
      .split('\n')
      .map((line) => line.split(',').map(Number)),
  );
  const readHeightTile = await createHeightReader(
    (await openArchiveDirectory(dataDirectory)).terrain,
  );
  const grids = await readSurroundings(readHeightTile, HALL);
  const viewpoint = createViewpoint(grids, HALL);
  if (viewpoint === null) {
    throw new Error(`The terrain has no height at ${HALL.lat}, ${HALL.lon}`);
  }
  const summits = readCsv(resolvePath('innsbruck-summits.csv'));
  const summitErrorsM = await computeErrorsM(
    readHeightTile,
    summits.map((row) =>
      ['longitude', 'latitude', 'elevation_m'].map((column) => getNumber(row, column)),
    ),
  );
  return [
    {
      label: `Height, RMS error of ${roadErrorsM.length} road points`,
      value: computeRootMeanSquare(roadErrorsM),
      unit: 'm',
      maximum: 0.5,
    },
    { label: 'Height, largest error', value: Math.max(...roadErrorsM.map(Math.abs)), unit: 'm' },
    {
      label: `Height, median error of ${summitErrorsM.length} summits in 30 m data`,
      value: computeMedian(summitErrorsM),
      unit: 'm',
    },
    ...evaluateHorizon(
      new Viewpoint(grids, HALL, REFERENCE_HORIZON_ALTITUDE_M),
      readCsv(resolvePath('hall-horizon.csv')),
    ),
    ...evaluateVisibility(viewpoint, summits),
  ];
}
