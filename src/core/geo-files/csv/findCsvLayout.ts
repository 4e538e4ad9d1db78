import Papa from 'papaparse';

import { decodeChunks } from '../decodeText';
import { GeoFileError } from '../GeoFileError';
import {
  type ColumnIndices,
  findColumnIndices,
  hasAxisColumns,
  hasGridColumns,
  listHeaderKeys,
  parseHeader,
} from './csvHeaders';
import { type CsvRow, normalizeCsvText, type NumberedRow } from './readCsvChunks';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header row must be in the first chunk, and within this many rows. */
const HEADER_SEARCH_ROW_COUNT = 50;

/** A column that continues the angle on its left. The header is empty under a merged cell. */
const CONTINUATION_HEADER =
  /^(?:min|minut[eo]s|sec|seconde?s|seg|segundos|hem|hemis[a-z]+|dir|ref|)$/;
/** As in `"geometry": {`, when other text precedes a JSON document. */
const JSON_MEMBER = /":/;
const NUMBER = /^-?[\d.,]+$/;
const ANGLE_PART = /^(?:lat|lon|lng)[a-z]* (?:min|minutes|minutos)$/;

export interface CsvLayout {
  readonly delimiter: string;
  readonly headerRowIndex: number;
  readonly headerCells: CsvRow;
  /** The normalized form of each header cell. */
  readonly keys: readonly string[];
  /** -1 for a field that the file lacks. */
  readonly columnIndices: Readonly<ColumnIndices>;
  /** The count of adjacent columns of each axis: degrees, then any minutes, seconds and hemisphere. */
  readonly columnsPerAxis: number;
  readonly isAltitudeInFeet: boolean;
  /** Whether a header such as "Latitude (°S)" makes the unsigned values of its column negative. */
  readonly isLatitudeSouth: boolean;
  readonly isLongitudeWest: boolean;
}

function countAngleColumns(keys: readonly string[], startIndex: number): number {
  let endIndex = startIndex + 1;
  while (endIndex < keys.length && CONTINUATION_HEADER.test(keys[endIndex])) {
    endIndex += 1;
  }
  return endIndex - startIndex;
}

function countKnownColumns({ columnIndices }: CsvLayout): number {
  return Object.values(columnIndices).filter((index) => index !== -1).length;
}

/** Returns null unless `cells` names both axes, in degrees or UTM, or a column of whole locations. */
function createLayout(cells: CsvRow, delimiter: string, headerRowIndex: number): CsvLayout | null {
  if (cells.some((cell) => JSON_MEMBER.test(cell))) {
    return null;
  }
  const headers = cells.map(parseHeader);
  const keys = listHeaderKeys(headers);
  const columnIndices = findColumnIndices(keys);
  const { latitude, longitude, location, altitude } = columnIndices;
  if (location === -1 && !hasAxisColumns(columnIndices) && !hasGridColumns(columnIndices)) {
    return null;
  }
  const axisColumnCount = keys.filter(
    (key) => key === keys[latitude] || key === keys[longitude] || ANGLE_PART.test(key),
  ).length;
  if (location === -1 && axisColumnCount > 2) {
    const message = `Expected 2 latitude and longitude columns, found ${axisColumnCount}`;
    throw new GeoFileError('duplicate_columns', message, headerRowIndex + 1);
  }
  return {
    delimiter,
    headerRowIndex,
    headerCells: cells,
    keys,
    columnIndices,
    columnsPerAxis: Math.min(countAngleColumns(keys, latitude), countAngleColumns(keys, longitude)),
    isAltitudeInFeet: headers[altitude]?.isInFeet ?? false,
    isLatitudeSouth: headers[latitude]?.isSouthOrWest ?? false,
    isLongitudeWest: headers[longitude]?.isSouthOrWest ?? false,
  };
}

/** The layout below a further header in concatenated tables, or null for a row of data. */
export function findNextLayout(
  { cells, rowNumber }: NumberedRow,
  layout: CsvLayout,
): CsvLayout | null {
  if (cells.join('').trim() === layout.headerCells.join('').trim()) {
    return layout;
  }
  // A number marks a row of data, and is much cheaper to find than the header names.
  if (cells.some((cell) => NUMBER.test(cell))) {
    return null;
  }
  const keys = cells.map((cell) => parseHeader(cell).key);
  const indices = findColumnIndices(keys);
  // "X" and "Y" also occur as values, so they need the header of the name column beside them.
  const lacksName = indices.name === -1 && layout.columnIndices.name !== -1;
  const isData = !hasAxisColumns(indices) || (keys[indices.latitude] === 'y' && lacksName);
  return isData ? null : createLayout(cells, layout.delimiter, rowNumber - 1);
}

/**
 * Finds the delimiter and the header row: the first row that names both axes or, failing that, the
 * row with the most known names. A title such as "Coordinates" is therefore not taken for a header.
 */
export function findCsvLayout(bytes: Uint8Array): CsvLayout {
  const [firstChunk] = decodeChunks(bytes);
  const firstText = normalizeCsvText(firstChunk.text);
  const rowsByDelimiter = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', preview: HEADER_SEARCH_ROW_COUNT } as const;
    return {
      delimiter,
      rows: Papa.parse<string[]>(firstText, options).data,
    };
  });
  let bestLayout: CsvLayout | null = null;
  for (let rowIndex = 0; rowIndex < HEADER_SEARCH_ROW_COUNT; rowIndex++) {
    for (const { delimiter, rows } of rowsByDelimiter) {
      const layout = rows[rowIndex] && createLayout(rows[rowIndex], delimiter, rowIndex);
      if (layout?.columnIndices.location === -1) {
        return layout;
      }
      if (layout && (!bestLayout || countKnownColumns(layout) > countKnownColumns(bestLayout))) {
        bestLayout = layout;
      }
    }
  }
  if (bestLayout === null) {
    throw new GeoFileError('missing_columns', 'No header row names latitude and longitude columns');
  }
  return bestLayout;
}
