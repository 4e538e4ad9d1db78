import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { Schema } from 'yup';

import { getErrorMessage } from '../../../src/core/errors/getErrorMessage';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../assets/library/source');

/** Reads a CSV file of `assets/library/source` and validates each row with `rowSchema`. */
export function readSourceTable<Row>(fileName: string, rowSchema: Schema<Row>): Row[] {
  const text = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const { data, errors } = Papa.parse(text, {
    header: true,
    skipEmptyLines: true,
    transform: (cell) => (cell === '' ? undefined : cell),
  });
  if (errors.length > 0) {
    throw new Error(`${fileName}, row index ${errors[0].row}: ${errors[0].message}`);
  }
  return data.map((row, rowIndex) => {
    try {
      return rowSchema.validateSync(row);
    } catch (error) {
      throw new Error(`${fileName}, row index ${rowIndex}: ${getErrorMessage(error)}`, {
        cause: error,
      });
    }
  });
}
