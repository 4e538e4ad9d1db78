import CanvasKitInit from 'canvaskit-wasm';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decodeWithCanvasKit } from '../../../dev/fakes/media/decodeWithCanvasKit';
import { formatTileKey } from '../../../src/core/map/tiles/tileGrid';
import { computeMedian, computeRootMeanSquare } from '../../../src/core/math/statistics';
import { readHeightM } from '../../../src/core/terrain/HeightGrid';
import { decodeTerrarium, type HeightTileReader } from '../../../src/core/terrain/terrainTiles';
import type { TileReader } from '../../../src/features/map/model/archiveFiles';
import { openArchiveDirectory } from '../../map/archiveTiles';
import type { Figure } from '../../report/figures';
import { getNumber, readCsv } from '../readCsv';
import type { SuiteContext } from '../SuiteContext';

const ROAD_TILE_KEY = '12/2137/1446';

/** The terrain height minus the reference, for rows of longitude, latitude and height in metres. */
async function computeErrorsM(readTile: TileReader, references: number[][]): Promise<number[]> {
  const canvasKit = await CanvasKitInit();
  const readHeightTile: HeightTileReader = async (tile) => {
    const bytes = await readTile(tile);
    return bytes && decodeTerrarium(decodeWithCanvasKit(canvasKit, bytes));
  };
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

export async function evaluateSuite({ dataDirectory }: SuiteContext): Promise<Figure[]> {
  const resolvePath = (name: string): string => path.join(dataDirectory, name);
  const roadTile = readFileSync(resolvePath('mapterhorn-12-2137-1446.webp'));
  const roadErrorsM = await computeErrorsM(
    async (tile) => (formatTileKey(tile) === ROAD_TILE_KEY ? roadTile : null),
    readFileSync(resolvePath('wilderswil-heights.csv'), 'utf8')
      .trim()
      .split('\n')
      .map((line) => line.split(',').map(Number)),
  );
  const summitErrorsM = await computeErrorsM(
    (await openArchiveDirectory(dataDirectory)).terrain,
    readCsv(resolvePath('innsbruck-summits.csv')).map((row) =>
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
  ];
}
