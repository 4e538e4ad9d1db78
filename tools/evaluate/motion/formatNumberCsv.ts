import { roundToDecimals } from '../../../src/core/math/numbers';

const DECIMAL_COUNT = 6;

export function formatNumberCsv(header: string, rows: readonly (readonly number[])[]): string {
  const lines = rows.map((row) =>
    row.map((value) => roundToDecimals(value, DECIMAL_COUNT)).join(','),
  );
  return [header, ...lines, ''].join('\n');
}
