import Papa from 'papaparse';

import type { SlicedWork } from '../state/SlicedWork';
import {
  type CsvField,
  type CsvLayout,
  type CsvRow,
  findCsvLayout,
  findNextLayout,
} from './csv/findCsvLayout';
import {
  type AltitudeConventions,
  parseAltitudeCell,
  parseAxisCells,
  parseLocationCell,
} from './csv/parseCells';
import { unescapeFormula } from './csvText';
import type { FileEntry, GeoFileBuilder, PointResult } from './GeoFileBuilder';
import { GeoFileError, MAXIMUM_WAYPOINT_COUNT } from './GeoFileError';
import { createPoint, parseDecimal, parseUnixTimeMs } from './pointFields';

/** Bounds the time of `Papa.parse`, which cannot yield. The factor 4 allows for skipped rows. */
const MAXIMUM_ROW_COUNT = 4 * MAXIMUM_WAYPOINT_COUNT;
const TOTAL_LABEL =
  /^(?:(?:grand )?totals?|total g[ée]n[ée]ral|sum|somme|suma|المجموع|الإجمالي):?$/i;
/** Accepts a sum of latitudes that a spreadsheet has rounded to two decimals. */
const TOTAL_TOLERANCE_DEG = 0.01;
const INTEGER = /^-?\d+$/;
const MISSING_VALUE = /^(?:[-–—?]+|#?n\/?a|nan|null|none|unknown)$/i;

function isEmptyRow(row: CsvRow): boolean {
  return row.join('').trim() === '';
}

function getCell(row: CsvRow, { columnIndices }: CsvLayout, field: CsvField): string {
  const columnIndex = columnIndices[field];
  return columnIndex === -1 ? '' : unescapeFormula(row[columnIndex]?.trim() ?? '');
}

/** Empty also for a marker such as "N/A". */
function getValueCell(row: CsvRow, layout: CsvLayout, field: CsvField): string {
  const cell = getCell(row, layout, field);
  return MISSING_VALUE.test(cell) ? '' : cell;
}

function getAngleText(row: CsvRow, layout: CsvLayout, field: 'latitude' | 'longitude'): string {
  const degreesCell = getValueCell(row, layout, field);
  const startIndex = layout.columnIndices[field];
  return degreesCell === '' || layout.columnsPerAxis === 1
    ? degreesCell
    : row
        .slice(startIndex, startIndex + layout.columnsPerAxis)
        .join(' ')
        .trim();
}

function appendHemisphere(angleCell: string, hemisphere: string): string {
  return angleCell === '' || hemisphere === '' ? angleCell : `${angleCell} ${hemisphere}`;
}

function readPosition(row: CsvRow, layout: CsvLayout): ReturnType<typeof parseAxisCells> {
  if (layout.columnIndices.location !== -1) {
    return parseLocationCell(getValueCell(row, layout, 'location'));
  }
  const northOrSouth = layout.isLatitudeSouth ? 'S' : getCell(row, layout, 'latitudeHemisphere');
  const eastOrWest = layout.isLongitudeWest ? 'W' : getCell(row, layout, 'longitudeHemisphere');
  return parseAxisCells(
    appendHemisphere(getAngleText(row, layout, 'latitude'), northOrSouth),
    appendHemisphere(getAngleText(row, layout, 'longitude'), eastOrWest),
  );
}

/** Whether an unquoted delimiter has shifted the cells after it. */
function hasShiftedCells(row: CsvRow, layout: CsvLayout): boolean {
  const extraCells = row.slice(layout.columnCount);
  // Two decimal commas add two cells, which are empty if the last two columns are.
  const hasSplitDecimals = extraCells.length >= 2 && INTEGER.test(getCell(row, layout, 'latitude'));
  return hasSplitDecimals || !isEmptyRow(extraCells);
}

function readEntry(row: CsvRow, rowIndex: number, layout: CsvLayout): FileEntry {
  return {
    entryNumber: rowIndex + 1,
    name: getCell(row, layout, 'name'),
    note: getCell(row, layout, 'note'),
    group: getCell(row, layout, 'group'),
  };
}

function readPoint(row: CsvRow, layout: CsvLayout, conventions: AltitudeConventions): PointResult {
  if (hasShiftedCells(row, layout)) {
    return 'extra_cells';
  }
  const position = readPosition(row, layout);
  if (typeof position === 'string') {
    return position;
  }
  const altitudeCell = getValueCell(row, layout, 'altitude');
  const altitudeM =
    altitudeCell === '' ? position.alt : parseAltitudeCell(altitudeCell, conventions);
  if (Number.isNaN(altitudeM)) {
    return 'invalid_altitude';
  }
  const unixTimeMs = parseUnixTimeMs(getCell(row, layout, 'time'));
  return createPoint(position.lat, position.lon, altitudeM ?? NaN, unixTimeMs);
}

function findDecimalMark(rows: CsvRow[], layout: CsvLayout): AltitudeConventions['decimalMark'] {
  for (const row of rows) {
    if (/\d\.\d/.test(getCell(row, layout, 'latitude') || getCell(row, layout, 'location'))) {
      return '.';
    }
    if (/\d,\d/.test(getCell(row, layout, 'latitude'))) {
      return ',';
    }
  }
  return layout.delimiter === ',' ? '.' : null;
}

/** A place can also be named "Total", so the latitude must be the sum of the latitudes above it. */
function isTotalRow(rows: CsvRow[], rowIndex: number, layout: CsvLayout): boolean {
  const readLatitude = (row: CsvRow): number => parseDecimal(getCell(row, layout, 'latitude'));
  if (!rows[rowIndex].some((cell) => TOTAL_LABEL.test(cell.trim()))) {
    return false;
  }
  const latitudes = rows.slice(0, rowIndex).map(readLatitude).filter(Number.isFinite);
  const latitudeSum = latitudes.reduce((sum, latitude) => sum + latitude, 0);
  const differenceDeg = Math.abs(readLatitude(rows[rowIndex]) - latitudeSum);
  return latitudes.length > 1 && differenceDeg < TOTAL_TOLERANCE_DEG;
}

/** The index after the last row of data, which excludes a final row of totals. */
function findEndIndex(rows: CsvRow[], layout: CsvLayout): number {
  let lastIndex = rows.length - 1;
  while (isEmptyRow(rows[lastIndex])) {
    lastIndex -= 1;
  }
  return isTotalRow(rows, lastIndex, layout) ? lastIndex : lastIndex + 1;
}

function splitRows(text: string, delimiter: string): CsvRow[] {
  const options = { delimiter, newline: '\n', preview: MAXIMUM_ROW_COUNT } as const;
  const { data, errors, meta } = Papa.parse<string[]>(text, options);
  if (meta.truncated) {
    throw new GeoFileError('too_many_points', `More than ${MAXIMUM_ROW_COUNT} rows`);
  }
  // After a quoting error, the rows that follow can be inside one cell.
  if (errors.length > 0) {
    throw new GeoFileError('unclosed_quote', errors[0].message, (errors[0].row ?? 0) + 1);
  }
  return data;
}

/** Reads one waypoint from each row below the header. A further header starts a new table. */
export function* parseCsv(text: string, builder: GeoFileBuilder): SlicedWork {
  let layout = findCsvLayout(text);
  const rows = splitRows(text, layout.delimiter);
  const decimalMark = findDecimalMark(rows, layout);
  const endIndex = findEndIndex(rows, layout);
  for (let rowIndex = layout.headerRowIndex + 1; rowIndex < endIndex; rowIndex++) {
    yield rowIndex / rows.length;
    const row = rows[rowIndex];
    if (isEmptyRow(row)) {
      continue;
    }
    const point = readPoint(row, layout, { isInFeet: layout.isAltitudeInFeet, decimalMark });
    const nextLayout = typeof point === 'string' ? findNextLayout(rows, rowIndex, layout) : null;
    if (nextLayout === null) {
      builder.addWaypoint(readEntry(row, rowIndex, layout), point);
    } else {
      layout = nextLayout;
    }
  }
}
