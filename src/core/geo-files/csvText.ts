import Papa from 'papaparse';

/** Pass a number as a number: the string "-3" would be escaped as a formula. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Without a byte order mark, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that already has apostrophes before a formula gets one more, so escaping is reversible. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/** RFC 4180 text. A string that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  const text = Papa.unparse([...rows], { escapeFormulae: FORMULA_PREFIX });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
}
