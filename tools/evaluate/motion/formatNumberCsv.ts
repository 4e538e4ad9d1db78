const DECIMAL_COUNT = 6;

export function formatNumberCsv(header: string, rows: readonly (readonly number[])[]): string {
  const lines = rows.map((row) =>
    row.map((value) => Number(value.toFixed(DECIMAL_COUNT))).join(','),
  );
  return [header, ...lines, ''].join('\n');
}
