import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { computeHorizontalPosition } from '../../../src/core/astronomy/horizontalPosition';
import { parseElementFile } from '../../../src/core/astronomy/satellites/formats/parseElementFile';
import { convertTleLines } from '../../../src/core/astronomy/satellites/formats/readTleRecords';
import { validateOmmRecord } from '../../../src/core/astronomy/satellites/formats/validateOmmRecord';
import { PassPredictor } from '../../../src/core/astronomy/satellites/PassPredictor';
import { computeSatelliteTemeKm } from '../../../src/core/astronomy/satellites/propagation';
import { createSatellite, type Satellite } from '../../../src/core/astronomy/satellites/Satellite';
import { computeNorm, subtractVectors } from '../../../src/core/math/vector3';
import { completeWork } from '../../../src/core/state/SlicedWork';
import { MS_PER_DAY } from '../../../src/core/units/time';
import { createErrorFigure } from '../../report/createErrorFigure';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber } from '../readCsv';
import { computeDirectionErrorDeg, computeTimeErrorS, type SiteLookup } from './referenceTables';

const MILLIMETRES_PER_KILOMETRE = 1e6;
/** Its only row in the verification output repeats the previous satellite's state. */
const FAILING_CATALOG_NUMBER = 33_334;

function findSatellite(satellites: readonly Satellite[], catalogNumber: number): Satellite {
  const satellite = satellites.find(({ elements }) => elements.NORAD_CAT_ID === catalogNumber);
  if (satellite === undefined) {
    throw new Error(`catalogNumber ${catalogNumber} is not in the element file`);
  }
  return satellite;
}

function readSatellites(directory: string, fileName: string): Satellite[] {
  return completeWork(parseElementFile(readFileSync(path.join(directory, fileName), 'utf8')));
}

/** Some of these sets were edited without their checksums, so the file parser would refuse them. */
function readVerificationSets(filePath: string): Satellite[] {
  const lines = readFileSync(filePath, 'utf8').split('\n');
  return lines.flatMap((line, index) =>
    line.startsWith('1 ')
      ? createSatellite(validateOmmRecord(convertTleLines('', line, lines[index + 1], index + 1)))
      : [],
  );
}

export function evaluatePropagation(directory: string): Figure[] {
  const outputPath = path.join(directory, 'tcppver.out');
  if (!existsSync(outputPath)) {
    return [];
  }
  const satellites = readVerificationSets(path.join(directory, 'SGP4-VER.TLE'));
  const errorsMm: number[] = [];
  let undetectedFailureCount = 0;
  let satellite = satellites[0];
  for (const line of readFileSync(outputPath, 'utf8').trim().split('\n')) {
    const [firstValue, x, y, z] = line.trim().split(/\s+/).map(Number);
    if (line.includes('xx')) {
      satellite = findSatellite(satellites, firstValue);
      continue;
    }
    const positionKm = computeSatelliteTemeKm(satellite, firstValue);
    if (satellite.elements.NORAD_CAT_ID === FAILING_CATALOG_NUMBER) {
      undetectedFailureCount += positionKm === null ? 0 : 1;
    } else {
      const errorKm = positionKm ? computeNorm(subtractVectors(positionKm, { x, y, z })) : NaN;
      errorsMm.push(errorKm * MILLIMETRES_PER_KILOMETRE);
    }
  }
  return [
    createErrorFigure('SGP4 position', errorsMm, 1, 'mm'),
    { label: 'SGP4 positions from invalid elements', value: undetectedFailureCount, maximum: 0 },
  ];
}

export function evaluateLookAngles(
  rows: CsvRow[],
  directory: string,
  getSite: SiteLookup,
): Figure[] {
  const fileNames = [...new Set(rows.map((row) => row.element_file))];
  const satellitesByFile = Object.fromEntries(
    fileNames.map((name) => [name, readSatellites(directory, name)]),
  );
  const errorsDeg: number[] = [];
  let sunlitMismatchCount = 0;
  for (const row of rows) {
    const satellite = findSatellite(satellitesByFile[row.element_file], getNumber(row, 'norad_id'));
    const timeMs = Date.parse(row.time_utc);
    const position = computeHorizontalPosition(satellite, getSite(row), timeMs);
    errorsDeg.push(
      position
        ? computeDirectionErrorDeg(
            position,
            getNumber(row, 'altitude_deg'),
            getNumber(row, 'azimuth_deg'),
          )
        : NaN,
    );
    const isSunlit =
      new PassPredictor(getSite(row), timeMs).computeShadowClearanceKm(satellite, timeMs) > 0;
    sunlitMismatchCount += isSunlit === (row.is_sunlit === '1') ? 0 : 1;
  }
  return [
    createErrorFigure('Satellite direction', errorsDeg, 0.02, 'deg'),
    {
      label: `Satellite sunlit state, mismatches in ${rows.length}`,
      value: sunlitMismatchCount,
      maximum: 0,
    },
  ];
}

export function evaluatePasses(rows: CsvRow[], directory: string, getSite: SiteLookup): Figure[] {
  const station = findSatellite(readSatellites(directory, 'celestrak_stations.json'), 25_544);
  const epochDays = rows.map((row) => Math.floor(Date.parse(row.rise_utc) / MS_PER_DAY));
  const startTimeMs = Math.min(...epochDays) * MS_PER_DAY;
  const endTimeMs = (Math.max(...epochDays) + 1) * MS_PER_DAY;
  const errorsS: number[] = [];
  let countError = 0;
  for (const site of new Set(rows.map((row) => row.site))) {
    const siteRows = rows.filter((row) => row.site === site);
    const passes = new PassPredictor(getSite({ site }), startTimeMs)
      .findPasses(station, { startTimeMs, endTimeMs })
      .filter(({ start, end }) => start.timeMs > startTimeMs && end.timeMs < endTimeMs);
    countError += Math.abs(passes.length - siteRows.length);
    for (const row of siteRows) {
      errorsS.push(
        computeTimeErrorS(
          passes.map(({ start }) => start.timeMs),
          row.rise_utc,
        ),
        computeTimeErrorS(
          passes.map(({ peak }) => peak.timeMs),
          row.culmination_utc,
        ),
        computeTimeErrorS(
          passes.map(({ end }) => end.timeMs),
          row.set_utc,
        ),
      );
    }
  }
  return [
    createErrorFigure('ISS rise, culmination and set', errorsS, 3, 's'),
    { label: `ISS passes missing or extra, of ${rows.length}`, value: countError, maximum: 0 },
  ];
}
