import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  computeEquatorialDirection,
  computeSeparationDeg,
  type HorizontalPosition,
} from '../../../src/core/astronomy/frames';
import { BODY_IDS, getBody, type SolarSystemBody } from '../../../src/core/astronomy/SkyObject';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber, readCsv } from '../readCsv';

export type SiteLookup = (row: CsvRow) => LatLon;

export function getLocation(row: CsvRow): LatLon {
  return { lat: getNumber(row, 'lat'), lon: getNumber(row, 'lon') };
}

/** Returns a function that resolves the `site` column of a row. */
export function readSites(dataDirectory: string): SiteLookup {
  const rows = readCsv(path.join(dataDirectory, 'astronomy/sites.csv'));
  return ({ site }) => {
    const siteRow = rows.find((row) => row.site === site);
    if (siteRow === undefined) {
      throw new Error(`site "${site}" is not in sites.csv`);
    }
    return getLocation(siteRow);
  };
}

/** Returns no figure when `filePath` does not exist. */
export function evaluateTable(
  filePath: string,
  evaluateRows: (rows: CsvRow[]) => Figure[],
): Figure[] {
  return existsSync(filePath) ? evaluateRows(readCsv(filePath)) : [];
}

export function parseBody(name: string): SolarSystemBody {
  const id = BODY_IDS.find((bodyId) => bodyId === name.toLowerCase());
  if (id === undefined) {
    throw new Error(`body "${name}" is not one of: ${BODY_IDS.join(', ')}`);
  }
  return getBody(id);
}

/** The angle between the airless `position` and the expected direction. */
export function computeDirectionErrorDeg(
  position: HorizontalPosition,
  altitudeDeg: number,
  azimuthDeg: number,
): number {
  return computeSeparationDeg(
    computeEquatorialDirection({
      rightAscensionDeg: position.azimuthDeg,
      declinationDeg: position.airlessAltitudeDeg,
    }),
    computeEquatorialDirection({ rightAscensionDeg: azimuthDeg, declinationDeg: altitudeDeg }),
  );
}

/** From the ISO 8601 `expectedTime` to the nearest of `timesMs`. Infinite when there is none. */
export function computeTimeErrorS(timesMs: readonly number[], expectedTime: string): number {
  return (
    Math.min(...timesMs.map((timeMs) => Math.abs(timeMs - Date.parse(expectedTime)))) /
    MS_PER_SECOND
  );
}
