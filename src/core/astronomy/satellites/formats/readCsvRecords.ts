import Papa from 'papaparse';

import type { SlicedWork } from '../../../state/SlicedWork';
import { ElementFileError, MAXIMUM_SATELLITE_COUNT } from './ElementFileError';
import type { RawRecord } from './validateOmmRecord';

/** Title rows above the header are skipped up to this count. */
const MAXIMUM_HEADER_INDEX = 20;
const MAXIMUM_LINE_LENGTH = 20_000;
const HEADER = /mean[ _-]?motion|norad[ _-]?cat[ _-]?id/i;
const REQUIRED_COLUMNS = [
  'NORAD_CAT_ID',
  'EPOCH',
  'MEAN_MOTION',
  'ECCENTRICITY',
  'INCLINATION',
  'RA_OF_ASC_NODE',
  'ARG_OF_PERICENTER',
  'MEAN_ANOMALY',
  'BSTAR',
];
const RETAINED_COLUMNS = ['OBJECT_NAME', ...REQUIRED_COLUMNS];

/** Returns -1 when `lines` has no OMM header. */
export function findCsvHeaderIndex(lines: readonly string[]): number {
  return lines.slice(0, MAXIMUM_HEADER_INDEX).findIndex((line) => HEADER.test(line));
}

export function* readCsvRecords(
  lines: readonly string[],
  headerIndex: number,
): SlicedWork<RawRecord[]> {
  const delimiter = /[,;\t|]/.exec(lines[headerIndex])?.[0] ?? ',';

  /** One line at a time, because all cells at once take ten times the memory of the text. */
  function splitLine(lineIndex: number): string[] {
    if (lines[lineIndex].length > MAXIMUM_LINE_LENGTH) {
      throw new ElementFileError('invalid_row', { entryNumber: lineIndex + 1 });
    }
    return Papa.parse<string[]>(lines[lineIndex], { delimiter, newline: '\n' }).data[0] ?? [];
  }

  const headerCells = splitLine(headerIndex);
  const keywords = headerCells.map((title) =>
    title
      .trim()
      .toUpperCase()
      .replace(/[\s-]+/g, '_'),
  );
  const missingColumn = REQUIRED_COLUMNS.find((keyword) => !keywords.includes(keyword));
  if (missingColumn !== undefined) {
    throw new ElementFileError('missing_columns', { field: missingColumn });
  }

  const epochIndex = keywords.indexOf('EPOCH');
  const records: RawRecord[] = [];
  for (
    let lineIndex = headerIndex + 1;
    lineIndex < lines.length && records.length <= MAXIMUM_SATELLITE_COUNT;
    lineIndex++
  ) {
    const cells = splitLine(lineIndex);
    const entryNumber = lineIndex + 1;
    // Concatenated files repeat the header.
    if (cells[epochIndex] === headerCells[epochIndex] || cells.every(isBlank)) {
      continue;
    }
    // With a cell too many or too few, valid numbers would land in the wrong columns.
    if (
      !cells.slice(keywords.length).every(isBlank) ||
      !keywords.slice(cells.length).every(isBlank)
    ) {
      throw new ElementFileError('invalid_row', { entryNumber });
    }
    const fields = Object.fromEntries(
      RETAINED_COLUMNS.map((keyword) => [keyword, cells[keywords.indexOf(keyword)]]),
    );
    records.push({ entryNumber, fields });
    yield lineIndex / lines.length;
  }
  return records;
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
