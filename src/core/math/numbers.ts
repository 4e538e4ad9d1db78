export function clampToRange(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  // Adding 0 turns -0 into 0, which Intl would otherwise print with a sign.
  return Number(value.toFixed(decimalCount)) + 0;
}

/** Returns `from` at a `fraction` of 0, and `to` at 1. */
export function interpolateNumbers(from: number, to: number, fraction: number): number {
  return from + fraction * (to - from);
}
