import type { CsvColumn } from '../GeoFile';
import { GeoFileError } from '../GeoFileError';
import { SURVEY_FIELDS } from '../surveyFields';
import { type CsvField, parseHeader } from './csvHeaders';
import type { CsvLayout } from './findCsvLayout';
import type { DecimalMark } from './parseCells';
import type { CsvRow } from './readCsvChunks';
import { getCell, isGridRow, readUnixTimeMs } from './readRowPoint';

const LABEL_FIELDS: readonly CsvField[] = ['name', 'note', 'group'];
const GRID_FIELDS: readonly CsvField[] = ['easting', 'northing', 'zone', 'band', 'hemisphere'];
/** Design decision. It allows for repeated times, and for a time of day that passes midnight. */
const MINIMUM_INCREASING_FRACTION = 0.8;
const TIME_OF_DAY = /(?:^|\s)(\d\d?):(\d\d)(?::(\d\d))?|^(\d\d?)(\d\d)(\d\d)$/;

export interface CsvTable {
  readonly layout: CsvLayout;
  readonly decimalMark: DecimalMark;
  /** Whether the rows without a label are the points of one track. */
  readonly isTrack: boolean;
  readonly columns: readonly CsvColumn[];
}

export function hasLabel(row: CsvRow, layout: CsvLayout): boolean {
  return LABEL_FIELDS.some((field) => getCell(row, layout, field) !== '');
}

function findDecimalMark(rows: readonly CsvRow[], layout: CsvLayout): DecimalMark {
  for (const row of rows) {
    const axisCell = getCell(row, layout, 'latitude') || getCell(row, layout, 'northing');
    if (/\d\.\d/.test(axisCell || getCell(row, layout, 'location'))) {
      return '.';
    }
    if (/\d,\d/.test(axisCell)) {
      return ',';
    }
  }
  return layout.delimiter === ',' ? '.' : null;
}

/** A number that orders rows by time, even when their date cannot be read. NaN without a time. */
function readTimeOrder(row: CsvRow, layout: CsvLayout): number {
  const unixTimeMs = readUnixTimeMs(row, layout);
  const match = TIME_OF_DAY.exec(getCell(row, layout, 'time'));
  if (!Number.isNaN(unixTimeMs) || match === null) {
    return unixTimeMs;
  }
  const [hours, minutes, seconds = 0] = match.slice(1).filter(Boolean).map(Number);
  return (hours * 60 + minutes) * 60 + seconds;
}

/** Whether the rows are unlabelled and their times increase, as in the log of a receiver. */
function isTrackLog(rows: readonly CsvRow[], layout: CsvLayout): boolean {
  const times = rows
    .filter((row) => !hasLabel(row, layout))
    .map((row) => readTimeOrder(row, layout));
  const increaseCount = times.filter((time, index) => time > times[index - 1]).length;
  return increaseCount > 0 && increaseCount >= MINIMUM_INCREASING_FRACTION * (rows.length - 1);
}

/** Without a fix type, an "accuracy" can be a geocoder's score. Lengths must be in metres. */
function hasSurveyColumns({ columnIndices, headerCells }: CsvLayout): boolean {
  return (
    columnIndices.accuracyM !== -1 &&
    columnIndices.fixType !== -1 &&
    !SURVEY_FIELDS.some((field) => parseHeader(headerCells[columnIndices[field]] ?? '').isInFeet)
  );
}

/** A waypoint's note takes every column that has no other use. A track point has no note. */
function listColumns(layout: CsvLayout, isGrid: boolean, isTrack: boolean): CsvColumn[] {
  const { columnIndices, columnsPerAxis, headerCells } = layout;
  const uses = headerCells.map((): CsvColumn['use'] => (isTrack ? 'unused' : 'note'));

  function assignUse(field: CsvField, use: CsvColumn['use'], columnCount = 1): void {
    const index = columnIndices[field];
    if (index !== -1) {
      uses.fill(use, index, index + columnCount);
    }
  }

  assignUse('latitude', 'latitude', columnsPerAxis);
  assignUse('longitude', 'longitude', columnsPerAxis);
  assignUse('latitudeHemisphere', 'latitude');
  assignUse('longitudeHemisphere', 'longitude');
  assignUse('location', 'position');
  assignUse('altitude', 'altitude');
  assignUse('name', 'name');
  assignUse('note', 'note');
  assignUse('group', 'group');
  assignUse('time', isTrack ? 'time' : 'note');
  assignUse('date', isTrack ? 'time' : 'note');
  if (!isTrack && hasSurveyColumns(layout)) {
    SURVEY_FIELDS.forEach((field) => assignUse(field, 'survey'));
  }
  if (isGrid) {
    GRID_FIELDS.forEach((field) => assignUse(field, 'position'));
  }
  return headerCells.map((cell, index) => ({ header: cell.trim(), use: uses[index] }));
}

/** Derives what the header does not state from `sampleRows`, the first rows below it. */
export function describeTable(layout: CsvLayout, sampleRows: readonly CsvRow[]): CsvTable {
  const gridRowCount = sampleRows.filter((row) => isGridRow(row, layout)).length;
  const isGrid = gridRowCount > sampleRows.length / 2;
  if (isGrid && layout.columnIndices.zone === -1) {
    throw new GeoFileError('missing_zone', 'The easting and northing columns have no zone column');
  }
  const isTrack = isTrackLog(sampleRows, layout);
  return {
    layout,
    decimalMark: findDecimalMark(sampleRows, layout),
    isTrack,
    columns: listColumns(layout, isGrid, isTrack),
  };
}
