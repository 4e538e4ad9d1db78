import { computeGeocentricPositionKm } from '../../../src/core/astronomy/ephemeris';
import { computeLocalSolarEclipse } from '../../../src/core/astronomy/events/computeLocalSolarEclipse';
import { findLunarEclipses, findSolarEclipses } from '../../../src/core/astronomy/events/eclipses';
import { findConjunctions } from '../../../src/core/astronomy/events/findConjunctions';
import {
  computeCentralDurationMs,
  type LunarEclipse,
  type SolarEclipse,
} from '../../../src/core/astronomy/events/SkyEvent';
import { computeSeparationDeg } from '../../../src/core/astronomy/frames';
import type { TimeInterval } from '../../../src/core/astronomy/timeSearch';
import { computeMedian } from '../../../src/core/math/statistics';
import { completeWork } from '../../../src/core/state/SlicedWork';
import { MS_PER_DAY, MS_PER_SECOND } from '../../../src/core/units/time';
import { createErrorFigure } from '../../report/createErrorFigure';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber } from '../readCsv';
import { computeTimeErrorS, getLocation, parseBody } from './referenceTables';

/** The compared values are geocentric, so any place serves. */
const GREENWICH = { lat: 51.4769, lon: 0 };
/** Another shadow model can omit a fainter eclipse. */
const MINIMUM_PENUMBRAL_MAGNITUDE = 0.02;
const ECLIPSE_TYPES: Record<string, string> = {
  N: 'penumbral',
  P: 'partial',
  A: 'annular',
  T: 'total',
  H: 'total',
};

function computeTableInterval(rows: CsvRow[], column: string): TimeInterval {
  const timesMs = rows.map((row) => Date.parse(row[column]));
  return {
    startTimeMs: Math.min(...timesMs) - MS_PER_DAY,
    endTimeMs: Math.max(...timesMs) + MS_PER_DAY,
  };
}

function isWithinDay(timeMs: number, expectedTime: string): boolean {
  return Math.abs(timeMs - Date.parse(expectedTime)) < MS_PER_DAY;
}

function compareEclipses(
  name: string,
  rows: CsvRow[],
  eclipses: (SolarEclipse | LunarEclipse)[],
  toleranceS: number,
): Figure[] {
  const timesMs = eclipses.map(({ timeMs }) => timeMs);
  const errorsS = rows
    .filter((row) => !(Number(row.penumbral_magnitude) < MINIMUM_PENUMBRAL_MAGNITUDE))
    .map((row) => computeTimeErrorS(timesMs, row.greatest_eclipse_ut));
  const matchedRows = eclipses.map(({ timeMs }) =>
    rows.find((row) => isWithinDay(timeMs, row.greatest_eclipse_ut)),
  );
  const typeMismatchCount = matchedRows.filter(
    (row, index) => row && ECLIPSE_TYPES[row.type[0]] !== eclipses[index].type,
  ).length;
  return [
    createErrorFigure(name, errorsS, toleranceS, 's'),
    {
      label: `${name} that are not in the table`,
      value: matchedRows.filter((row) => !row).length,
      maximum: 0,
    },
    { label: `${name} of another type`, value: typeMismatchCount },
  ];
}

/** At the point of greatest eclipse, which the table rounds to 0.1°. */
function computeCentralDurationErrorS(row: CsvRow): number {
  const eclipse = computeLocalSolarEclipse(getLocation(row), Date.parse(row.greatest_eclipse_ut));
  const durationS = (computeCentralDurationMs(eclipse?.contacts ?? []) ?? 0) / MS_PER_SECOND;
  return Math.abs(durationS - getNumber(row, 'central_duration_s'));
}

export function evaluateSolarEclipses(rows: CsvRow[]): Figure[] {
  const eclipses = completeWork(
    findSolarEclipses(GREENWICH, computeTableInterval(rows, 'greatest_eclipse_ut')),
  );
  const durationErrorsS = rows
    .filter((row) => row.central_duration_s !== '')
    .map(computeCentralDurationErrorS);
  return [
    ...compareEclipses('Solar eclipses', rows, eclipses, 60),
    {
      label: `Local central duration, median error of ${durationErrorsS.length}`,
      value: computeMedian(durationErrorsS),
      unit: 's',
    },
    {
      label: 'Local central duration, largest error',
      value: Math.max(...durationErrorsS),
      unit: 's',
    },
  ];
}

export function evaluateLunarEclipses(rows: CsvRow[]): Figure[] {
  const eclipses = completeWork(
    findLunarEclipses(GREENWICH, computeTableInterval(rows, 'greatest_eclipse_ut')),
  );
  return compareEclipses('Lunar eclipses', rows, eclipses, 120);
}

export function evaluateConjunctions(rows: CsvRow[]): Figure[] {
  const conjunctions = completeWork(
    findConjunctions(GREENWICH, computeTableInterval(rows, 'time_utc')),
  );
  const listBodies = (row: CsvRow): ReturnType<typeof parseBody>[] =>
    [row.body_1, row.body_2].map(parseBody);
  const separationErrorsDeg = rows.map((row) => {
    const [first, second] = listBodies(row).map((body) =>
      computeGeocentricPositionKm(body, Date.parse(row.time_utc)),
    );
    return computeSeparationDeg(first, second) - getNumber(row, 'separation_deg');
  });
  const searchErrorsDeg = rows.map((row) => {
    const match = conjunctions.find(
      ({ bodyIds, timeMs }) =>
        isWithinDay(timeMs, row.time_utc) &&
        listBodies(row).every(({ id }) => bodyIds.includes(id)),
    );
    return (match?.separationDeg ?? Infinity) - getNumber(row, 'separation_deg');
  });
  return [
    createErrorFigure(
      'Conjunctions, separation at the listed time',
      separationErrorsDeg,
      0.01,
      'deg',
    ),
    createErrorFigure('Conjunctions, minimum found by the search', searchErrorsDeg, 0.01, 'deg'),
    {
      label: 'Conjunctions of two planets found',
      value: conjunctions.filter(({ bodyIds }) => bodyIds[0] !== 'moon').length,
    },
  ];
}
