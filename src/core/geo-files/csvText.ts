import Papa from 'papaparse';

/** Pass a number as a number: the string "-3" would be escaped as a formula. */
export type CsvCell = string | number | null;

export const CSV_MIME_TYPE = 'text/csv';

/** Without a byte order mark, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that already has apostrophes before a formula gets one more, so escaping is reversible. */
const FORMULA_PREFIX = /^'*[=+\-@\t\r]/;

/**
 * A spreadsheet that splits at another separator ignores quotes in the middle of its cell, so a
 * formula can also start after a semicolon, a tab, a bar or a line break.
 */
const INNER_FORMULA_START = /[;\t|\r\n](?='*[ "]*[=+\-@])/;
const UNESCAPED_INNER_FORMULA = new RegExp(INNER_FORMULA_START.source, 'g');
const ESCAPED_INNER_FORMULA = new RegExp(`(${INNER_FORMULA_START.source})'`, 'g');
const OTHER_SEPARATOR = /[;\t|]/;

function escapeInnerFormulas(cell: CsvCell): CsvCell {
  return typeof cell === 'string' ? cell.replace(UNESCAPED_INNER_FORMULA, "$&'") : cell;
}

/** RFC 4180 text. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv(rows: readonly (readonly CsvCell[])[]): string {
  const text = Papa.unparse(
    rows.map((row) => row.map(escapeInnerFormulas)),
    {
      escapeFormulae: FORMULA_PREFIX,
      quotes: (cell) => OTHER_SEPARATOR.test(String(cell)),
    },
  );
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}

/** Removes the apostrophes that `formatCsv` adds. */
export function unescapeFormula(cell: string): string {
  if (!cell.includes("'")) {
    return cell;
  }
  const text = cell.startsWith("'") && FORMULA_PREFIX.test(cell) ? cell.slice(1) : cell;
  return text.replace(ESCAPED_INNER_FORMULA, '$1');
}
