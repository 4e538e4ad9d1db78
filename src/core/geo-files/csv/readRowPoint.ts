import { isRegionalDatum, isWgs84Compatible } from '../../geodesy/datum';
import { normalizeDigits } from '../../text/unicode';
import { MS_PER_SECOND } from '../../units/time';
import { unescapeFormula } from '../csvText';
import type { PointResult } from '../GeoFileBuilder';
import { GeoFileError } from '../GeoFileError';
import { createPoint, parseDecimal, parseUnixTimeMs } from '../pointFields';
import { type CsvField, hasAxisColumns, hasGridColumns } from './csvHeaders';
import type { CsvLayout } from './findCsvLayout';
import {
  type DecimalMark,
  parseAltitudeCell,
  parseAxisCells,
  parseLocationCell,
  parseUtmCells,
  type PositionResult,
} from './parseCells';
import { type CsvRow, isEmptyRow } from './readCsvChunks';

const INTEGER = /^-?\d+$/;
const MISSING_VALUE = /^(?:[-–—?]+|#?n\/?a|nan|null|none|unknown)$/i;
/** Six digits before any fraction. */
const EASTING = /^\d{3}\s?\d{3}(?!\d)/;
/** Under these headers, O is "Ost" (east). */
const GERMAN_LONGITUDE_KEY = /^lange/;
const YEAR_FIRST_DATE = /^(\d{4})[/.](\d\d)[/.](\d\d)/;
const UNIX_SECONDS = /^\d{10}(?:\.\d+)?$/;
const UNIX_MILLISECONDS = /^\d{13}$/;

export function getCell(row: CsvRow, { columnIndices }: CsvLayout, field: CsvField): string {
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

export function isGridRow(row: CsvRow, layout: CsvLayout): boolean {
  const { columnIndices } = layout;
  if (columnIndices.location !== -1 || !hasGridColumns(columnIndices)) {
    return false;
  }
  return !hasAxisColumns(columnIndices) || EASTING.test(getCell(row, layout, 'easting'));
}

/** In German, the column "Datum" holds a date. Beside degrees, only a known name counts as a datum. */
function checkDatum(row: CsvRow, layout: CsvLayout): void {
  const datumName = getValueCell(row, layout, 'datum');
  const isOtherName = /^[a-z]/i.test(datumName) && !isWgs84Compatible(datumName);
  if (isOtherName && (isGridRow(row, layout) || isRegionalDatum(datumName))) {
    throw new GeoFileError('unsupported_crs', `datum must be WGS 84, received "${datumName}"`);
  }
}

function readUtmPosition(row: CsvRow, layout: CsvLayout): PositionResult {
  const hemisphere =
    getCell(row, layout, 'hemisphere') || getCell(row, layout, 'latitudeHemisphere');
  // The letter S alone could also be the latitude band.
  const designator = getCell(row, layout, 'band') || hemisphere.replace(/^s$/i, 'south');
  const zoneCell = getValueCell(row, layout, 'zone');
  const zoneNumber = parseDecimal(normalizeDigits(zoneCell));
  return parseUtmCells(
    Number.isNaN(zoneNumber) ? zoneCell : `${zoneNumber}${designator}`,
    getValueCell(row, layout, 'easting'),
    getValueCell(row, layout, 'northing'),
  );
}

function readPosition(row: CsvRow, layout: CsvLayout): PositionResult {
  checkDatum(row, layout);
  if (isGridRow(row, layout)) {
    return readUtmPosition(row, layout);
  }
  if (layout.columnIndices.location !== -1) {
    return parseLocationCell(getValueCell(row, layout, 'location'));
  }
  const northOrSouth = layout.isLatitudeSouth ? 'S' : getCell(row, layout, 'latitudeHemisphere');
  const eastOrWest = layout.isLongitudeWest ? 'W' : getCell(row, layout, 'longitudeHemisphere');
  const longitudeText = appendHemisphere(getAngleText(row, layout, 'longitude'), eastOrWest);
  const isGerman = GERMAN_LONGITUDE_KEY.test(layout.keys[layout.columnIndices.longitude]);
  return parseAxisCells(
    appendHemisphere(getAngleText(row, layout, 'latitude'), northOrSouth),
    isGerman ? longitudeText.replace(/o(?![a-z])/i, 'E') : longitudeText,
  );
}

/** Whether an unquoted delimiter has shifted the cells after it. */
function hasShiftedCells(row: CsvRow, layout: CsvLayout): boolean {
  const extraCells = row.slice(layout.headerCells.length);
  // Two decimal commas add two cells, which are empty if the last two columns are.
  const hasSplitDecimals = extraCells.length >= 2 && INTEGER.test(getCell(row, layout, 'latitude'));
  return hasSplitDecimals || !isEmptyRow(extraCells);
}

/** NaN unless the date starts with its year, since the order of day and month is not guessed. */
export function readUnixTimeMs(row: CsvRow, layout: CsvLayout): number {
  const timeCell = getCell(row, layout, 'time');
  if (timeCell === '') {
    return NaN;
  }
  if (UNIX_SECONDS.test(timeCell)) {
    return Number(timeCell) * MS_PER_SECOND;
  }
  if (UNIX_MILLISECONDS.test(timeCell)) {
    return Number(timeCell);
  }
  const parseTime = (text: string): number =>
    parseUnixTimeMs(text.replace(YEAR_FIRST_DATE, '$1-$2-$3'));
  const unixTimeMs = parseTime(timeCell);
  return Number.isNaN(unixTimeMs)
    ? parseTime(`${getCell(row, layout, 'date')} ${timeCell}`)
    : unixTimeMs;
}

export function readRowPoint(
  row: CsvRow,
  layout: CsvLayout,
  decimalMark: DecimalMark,
): PointResult {
  if (hasShiftedCells(row, layout)) {
    return 'extra_cells';
  }
  const position = readPosition(row, layout);
  if (typeof position === 'string') {
    return position;
  }
  const altitudeCell = getValueCell(row, layout, 'altitude');
  const conventions = { isInFeet: layout.isAltitudeInFeet, decimalMark };
  const altitudeM =
    altitudeCell === '' ? position.alt : parseAltitudeCell(altitudeCell, conventions);
  if (Number.isNaN(altitudeM)) {
    return 'invalid_altitude';
  }
  return createPoint(position.lat, position.lon, altitudeM ?? NaN, readUnixTimeMs(row, layout));
}
