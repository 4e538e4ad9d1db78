import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import Papa from 'papaparse';

/** The cells of one row by column name. */
export type CsvRow = Readonly<Record<string, string>>;

/** Reads a UTF-8 file with a header row. A `filePath` that ends in `.gz` is decompressed. */
export function readCsv(filePath: string): CsvRow[] {
  const bytes = readFileSync(filePath);
  const text = (filePath.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString('utf8');
  const { data, errors } = Papa.parse<CsvRow>(text, {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) {
    throw new Error(`Invalid CSV in ${filePath}, row index ${errors[0].row}: ${errors[0].message}`);
  }
  return data;
}

/** Returns NaN for an empty cell. */
export function getNumber(row: CsvRow, column: string): number {
  if (!(column in row)) {
    throw new Error(`column "${column}" is not one of: ${Object.keys(row).join(', ')}`);
  }
  return row[column] === '' ? NaN : Number(row[column]);
}
