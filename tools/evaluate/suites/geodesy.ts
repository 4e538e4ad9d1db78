import { getPreciseDistance } from 'geolib';
import path from 'node:path';

import { formatMgrs } from '../../../src/core/coordinates/grids/mgrs';
import { convertFromUtm, convertToUtm } from '../../../src/core/coordinates/grids/utm';
import { computeInitialBearingDeg } from '../../../src/core/geodesy/bearing';
import {
  computeDistanceM,
  computeSphericalDistanceM,
  ELLIPSOID_THRESHOLD_M,
} from '../../../src/core/geodesy/distance';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import { computeMagneticField } from '../../../src/core/geodesy/magneticField';
import { computeQiblaBearingDeg } from '../../../src/core/geodesy/qibla';
import { normalizeSignedDegrees } from '../../../src/core/math/angles';
import { METRES_PER_KILOMETRE, MM_PER_METRE } from '../../../src/core/units/length';
import { createErrorFigure } from '../../report/createErrorFigure';
import type { Figure } from '../../report/figures';
import { type CsvRow, getNumber, readCsv } from '../readCsv';
import type { SuiteContext } from '../SuiteContext';

function getPosition(row: CsvRow, columnSuffix = ''): LatLon {
  return { lat: getNumber(row, `lat${columnSuffix}`), lon: getNumber(row, `lon${columnSuffix}`) };
}

function convertToUnixTimeMs(decimalYear: number): number {
  const year = Math.floor(decimalYear);
  return Date.UTC(year) + (decimalYear - year) * (Date.UTC(year + 1) - Date.UTC(year));
}

function evaluateMagneticModel(rows: CsvRow[]): Figure[] {
  const declinationErrorsDeg: number[] = [];
  const inclinationErrorsDeg: number[] = [];
  const intensityErrorsNt: number[] = [];
  for (const row of rows) {
    const unixTimeMs = convertToUnixTimeMs(getNumber(row, 'decimal_year'));
    const heightM = getNumber(row, 'height_km') * METRES_PER_KILOMETRE;
    const field = computeMagneticField(getPosition(row), heightM, unixTimeMs);
    declinationErrorsDeg.push(
      normalizeSignedDegrees(field.declinationDeg - getNumber(row, 'declination_deg')),
    );
    inclinationErrorsDeg.push(field.inclinationDeg - getNumber(row, 'inclination_deg'));
    intensityErrorsNt.push(field.intensityUt * 1000 - getNumber(row, 'f_nt'));
  }
  return [
    createErrorFigure('Declination', declinationErrorsDeg, 0.01, 'deg'),
    createErrorFigure('Inclination', inclinationErrorsDeg, 0.01, 'deg'),
    createErrorFigure('Field intensity', intensityErrorsNt, 1, 'nT'),
  ];
}

function computeDistanceErrorMm(row: CsvRow): number {
  const sphereDistanceM = getNumber(row, 'sphere_distance_m');
  const expectedM =
    sphereDistanceM < ELLIPSOID_THRESHOLD_M ? sphereDistanceM : getNumber(row, 'distance_m');
  return (
    (computeDistanceM(getPosition(row, '1'), getPosition(row, '2')) - expectedM) * MM_PER_METRE
  );
}

function computeBearingErrorDeg(row: CsvRow): number {
  const bearingDeg = computeInitialBearingDeg(getPosition(row, '1'), getPosition(row, '2'));
  return normalizeSignedDegrees(bearingDeg - getNumber(row, 'sphere_bearing_deg'));
}

function evaluateGeodesics(rows: CsvRow[]): Figure[] {
  const bearingRows = rows.filter(
    (row) => row.sphere_bearing_deg !== '' && getNumber(row, 'distance_m') > 1,
  );
  const geolibFailureCount = rows.filter((row) =>
    Number.isNaN(getPreciseDistance(getPosition(row, '1'), getPosition(row, '2'))),
  ).length;
  return [
    createErrorFigure('Distance', rows.map(computeDistanceErrorMm), 1, 'mm'),
    { label: `Distance, NaN results of geolib alone in ${rows.length}`, value: geolibFailureCount },
    createErrorFigure('Bearing', bearingRows.map(computeBearingErrorDeg), 0.0001, 'deg'),
  ];
}

function evaluateGrids(rows: CsvRow[]): Figure[] {
  const forwardErrorsMm: number[] = [];
  const inverseErrorsMm: number[] = [];
  for (const row of rows) {
    const position = getPosition(row);
    const expected = {
      zone: getNumber(row, 'zone'),
      isNorth: row.hemisphere === 'N',
      eastingM: getNumber(row, 'easting_m'),
      northingM: getNumber(row, 'northing_m'),
    };
    const { eastingM, northingM } = convertToUtm(position);
    forwardErrorsMm.push(
      Math.hypot(eastingM - expected.eastingM, northingM - expected.northingM) * MM_PER_METRE,
    );
    inverseErrorsMm.push(
      computeSphericalDistanceM(convertFromUtm(expected), position) * MM_PER_METRE,
    );
  }
  const mgrsMismatchCount = rows.filter(
    (row) => formatMgrs(getPosition(row)).replaceAll(' ', '') !== row.mgrs,
  ).length;
  return [
    createErrorFigure('To UTM or UPS', forwardErrorsMm, 10, 'mm'),
    createErrorFigure('From UTM or UPS', inverseErrorsMm, 10, 'mm'),
    { label: `MGRS, mismatches in ${rows.length}`, value: mgrsMismatchCount, maximum: 0 },
  ];
}

function evaluateQibla(rows: CsvRow[]): Figure[] {
  const errorsDeg = rows.map((row) =>
    normalizeSignedDegrees(
      computeQiblaBearingDeg(getPosition(row)) - getNumber(row, 'great_circle_bearing_deg'),
    ),
  );
  return [createErrorFigure('Qibla', errorsDeg, 0.01, 'deg')];
}

export function evaluateSuite({ dataDirectory }: SuiteContext): Figure[] {
  const readTable = (name: string): CsvRow[] => readCsv(path.join(dataDirectory, name));
  return [
    ...evaluateMagneticModel(readTable('magnetic/wmm2025_test_values.csv')),
    ...evaluateGeodesics(readTable('geodesy/geodesic_inverse.csv')),
    ...evaluateGrids(readTable('geodesy/utm_mgrs.csv')),
    ...evaluateQibla(readTable('qibla/qibla_bearings.csv')),
  ];
}
