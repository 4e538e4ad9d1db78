export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0, which Intl would otherwise print with a sign.
  return Number(value.toFixed(decimalCount)) + 0;
}
