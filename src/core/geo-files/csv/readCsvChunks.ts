import Papa from 'papaparse';

import { decodeChunks } from '../decodeText';
import { GeoFileError } from '../GeoFileError';

const MAXIMUM_ROW_LENGTH = 1_000_000;
const CELL_CHARACTER = /[^\s,;|]/;

export type CsvRow = readonly string[];

export interface NumberedRow {
  /** From 1, as a spreadsheet counts. */
  readonly rowNumber: number;
  readonly cells: CsvRow;
}

interface CsvChunk {
  /** Without the empty rows. */
  readonly rows: readonly NumberedRow[];
  /** The fraction of the text that has been read. */
  readonly progress: number;
}

export function isEmptyRow(cells: CsvRow): boolean {
  return cells.join('').trim() === '';
}

/** Also removes byte order marks: Papa would skip one without counting it in its cursor. */
export function normalizeCsvText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\ufeff', '');
}

function splitRows(text: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: (result) => void results.push(result),
  });
  return results;
}

/** Splits the text a chunk at a time, because all its cells at once take ten times its memory. */
export function* readCsvChunks(bytes: Uint8Array, delimiter: string): Generator<CsvChunk> {
  let pendingText = '';
  let rowCount = 0;
  for (const { text, progress } of decodeChunks(bytes)) {
    pendingText += normalizeCsvText(text);
    const rows: NumberedRow[] = [];
    if (CELL_CHARACTER.test(pendingText)) {
      const results = splitRows(pendingText, delimiter);
      // The last row continues in the next chunk.
      const completeResults = progress < 1 ? results.slice(0, -1) : results;
      let consumedLength = 0;
      for (const { data: cells, errors, meta } of completeResults) {
        rowCount += 1;
        consumedLength = meta.cursor;
        // After a quoting error, the rows that follow can be inside one cell.
        if (errors.length > 0) {
          throw new GeoFileError('unclosed_quote', errors[0].message, rowCount);
        }
        if (!isEmptyRow(cells)) {
          rows.push({ rowNumber: rowCount, cells });
        }
      }
      pendingText = pendingText.slice(consumedLength);
    } else {
      // A spreadsheet can end with a million empty rows, which are faster to count than to parse.
      const lines = pendingText.split('\n');
      pendingText = lines.pop() ?? '';
      rowCount += lines.length;
    }
    if (pendingText.length > MAXIMUM_ROW_LENGTH) {
      const code = pendingText.includes('"') ? 'unclosed_quote' : 'too_complex';
      throw new GeoFileError(code, `A row exceeds ${MAXIMUM_ROW_LENGTH} characters`, rowCount + 1);
    }
    yield { rows, progress };
  }
}
