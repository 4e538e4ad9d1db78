import { computeHorizontalPosition } from '../../../src/core/astronomy/horizontalPosition';
import {
  computeMoonPhase,
  findMoonQuarterTimeMs,
  type MoonQuarter,
} from '../../../src/core/astronomy/moonPhase';
import {
  findIntervalsAboveHorizon,
  findRiseAndSetWithin,
} from '../../../src/core/astronomy/riseAndSet';
import { createIntervalAround } from '../../../src/core/astronomy/timeSearch';
import { normalizeSignedDegrees } from '../../../src/core/math/angles';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../src/core/units/time';
import { createErrorFigure } from '../../report/createErrorFigure';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber } from '../readCsv';
import {
  computeDirectionErrorDeg,
  computeTimeErrorS,
  getLocation,
  parseBody,
  type SiteLookup,
} from './referenceTables';

const ARCSECONDS_PER_DEGREE = 3600;
const GRAZING_RATE_DEG_PER_MIN = 0.02;
const QUARTERS: Record<string, MoonQuarter> = {
  new: 'new',
  first_quarter: 'firstQuarter',
  full: 'full',
  last_quarter: 'lastQuarter',
};

export function evaluateDirections(rows: CsvRow[], getSite: SiteLookup): Figure[] {
  const airlessErrorsArcsec: number[] = [];
  const refractedErrorsArcsec: number[] = [];
  for (const row of rows) {
    const position = computeHorizontalPosition(
      parseBody(row.body),
      getSite(row),
      Date.parse(row.time_utc),
    );
    const errorDeg = computeDirectionErrorDeg(
      position,
      getNumber(row, 'altitude_airless_deg'),
      getNumber(row, 'azimuth_deg'),
    );
    airlessErrorsArcsec.push(errorDeg * ARCSECONDS_PER_DEGREE);
    if (row.altitude_refracted_deg !== '') {
      refractedErrorsArcsec.push(
        (position.altitudeDeg - getNumber(row, 'altitude_refracted_deg')) * ARCSECONDS_PER_DEGREE,
      );
    }
  }
  return [
    createErrorFigure('Airless direction', airlessErrorsArcsec, 60, 'arcsec'),
    createErrorFigure('Refracted altitude', refractedErrorsArcsec, 60, 'arcsec'),
  ];
}

/** The times of each `event` of the table on the row's day. An all-day event has no time. */
function findDayEvents(row: CsvRow, getSite: SiteLookup): { event: string; timeMs: number }[] {
  const startTimeMs = Date.parse(row.date_utc);
  const endTimeMs = startTimeMs + MS_PER_DAY;
  const intervals = findIntervalsAboveHorizon(parseBody(row.body), getSite(row), {
    startTimeMs,
    endTimeMs,
  });
  const crossings = intervals
    .flatMap((interval) => [
      { event: 'rise', timeMs: interval.startTimeMs },
      { event: 'set', timeMs: interval.endTimeMs },
    ])
    .filter(({ timeMs }) => timeMs > startTimeMs && timeMs < endTimeMs);
  return crossings.length > 0
    ? crossings
    : [{ event: intervals.length > 0 ? 'always_above' : 'always_below', timeMs: NaN }];
}

export function evaluateRiseAndSet(rows: CsvRow[], getSite: SiteLookup): Figure[] {
  const regularErrorsS: number[] = [];
  const grazingErrorsS: number[] = [];
  const rowsByDay = new Map<string, CsvRow[]>();
  for (const row of rows) {
    const key = `${row.site} ${row.date_utc} ${row.body}`;
    rowsByDay.set(key, [...(rowsByDay.get(key) ?? []), row]);
  }
  let mismatchCount = 0;
  for (const dayRows of rowsByDay.values()) {
    const events = findDayEvents(dayRows[0], getSite);
    const [actualNames, expectedNames] = [events, dayRows].map((list) =>
      list
        .map(({ event }) => event)
        .sort()
        .join(),
    );
    mismatchCount += actualNames === expectedNames ? 0 : 1;
    for (const row of dayRows.filter(({ time_utc }) => time_utc !== '')) {
      const timesMs = events.filter(({ event }) => event === row.event).map(({ timeMs }) => timeMs);
      const isGrazing =
        Math.abs(getNumber(row, 'altitude_rate_deg_per_min')) < GRAZING_RATE_DEG_PER_MIN;
      (isGrazing ? grazingErrorsS : regularErrorsS).push(computeTimeErrorS(timesMs, row.time_utc));
    }
  }
  return [
    createErrorFigure('Rise and set, DE421', regularErrorsS, 30, 's'),
    ...(grazingErrorsS.length > 0
      ? [createErrorFigure('Grazing rise and set, DE421', grazingErrorsS, 120, 's')]
      : []),
    {
      label: `Days with a missing or extra event, of ${rowsByDay.size}`,
      value: mismatchCount,
      maximum: 0,
    },
  ];
}

export function evaluatePublishedRiseAndSet(rows: CsvRow[]): Figure[] {
  const errorsS = rows.map((row) => {
    const interval = createIntervalAround(Date.parse(row.time_ut), MS_PER_HOUR);
    const { riseTimeMs, setTimeMs } = findRiseAndSetWithin(
      parseBody(row.body),
      getLocation(row),
      interval,
    );
    return computeTimeErrorS(
      [(row.event === 'rise' ? riseTimeMs : setTimeMs) ?? Infinity],
      row.time_ut,
    );
  });
  return [createErrorFigure('Rise and set, USNO', errorsS, 120, 's')];
}

export function evaluateMoonQuarters(rows: CsvRow[], source: string): Figure[] {
  const errorsS = rows.map((row) => {
    const expectedTime = row.time_utc ?? row.time_ut;
    const timeMs = findMoonQuarterTimeMs(
      QUARTERS[row.phase],
      Date.parse(expectedTime) - 10 * MS_PER_DAY,
      'next',
    );
    return computeTimeErrorS([timeMs], expectedTime);
  });
  return [createErrorFigure(`Moon quarters, ${source}`, errorsS, 120, 's')];
}

export function evaluateMoonIllumination(rows: CsvRow[]): Figure[] {
  const phases = rows.map((row) => computeMoonPhase(Date.parse(row.time_utc)));
  const longitudeErrorsDeg = rows.map((row, index) =>
    normalizeSignedDegrees(phases[index].longitudeDeg - getNumber(row, 'phase_longitude_deg')),
  );
  const fractionErrors = rows.map(
    (row, index) => phases[index].illuminatedFraction - getNumber(row, 'illuminated_fraction'),
  );
  return [
    createErrorFigure('Moon phase longitude', longitudeErrorsDeg, 0.05, 'deg'),
    createErrorFigure('Moon illuminated fraction', fractionErrors, 0.001, ''),
  ];
}
