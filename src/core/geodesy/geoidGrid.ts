// Layout of assets/geoid/egm96.json: one string per grid row, from 90° N to 90° S. A row holds the
// geoid heights from 0° eastward as differences between consecutive values. Each difference is a
// zigzag-encoded variable-length integer with 5 bits per character, least significant first.

export const GRID_SPACING_DEG = 0.25;
export const GRID_ROW_COUNT = 180 / GRID_SPACING_DEG + 1;
export const GRID_COLUMN_COUNT = 360 / GRID_SPACING_DEG;

const HEIGHT_RESOLUTION_M = 0.1;
const FIRST_CHARACTER_CODE = 63;
/** A digit of `RADIX` or more is followed by another digit of the same integer. */
const RADIX = 32;

export function encodeGeoidRow(heightsM: readonly number[]): string {
  let encodedRow = '';
  let previousValue = 0;
  for (const heightM of heightsM) {
    const difference = Math.round(heightM / HEIGHT_RESOLUTION_M) - previousValue;
    previousValue += difference;
    let zigzagValue = difference < 0 ? -2 * difference - 1 : 2 * difference;
    while (zigzagValue >= RADIX) {
      encodedRow += String.fromCharCode(FIRST_CHARACTER_CODE + RADIX + (zigzagValue % RADIX));
      zigzagValue = Math.floor(zigzagValue / RADIX);
    }
    encodedRow += String.fromCharCode(FIRST_CHARACTER_CODE + zigzagValue);
  }
  return encodedRow;
}

/** Returns the row's heights in metres. */
export function decodeGeoidRow(encodedRow: string): Float32Array {
  const heightsM = new Float32Array(GRID_COLUMN_COUNT);
  let columnIndex = 0;
  let value = 0;
  let zigzagValue = 0;
  let digitWeight = 1;
  for (let index = 0; index < encodedRow.length; index++) {
    const digit = encodedRow.charCodeAt(index) - FIRST_CHARACTER_CODE;
    zigzagValue += (digit % RADIX) * digitWeight;
    digitWeight *= RADIX;
    if (digit < RADIX) {
      value += zigzagValue % 2 === 1 ? -(zigzagValue + 1) / 2 : zigzagValue / 2;
      heightsM[columnIndex++] = value * HEIGHT_RESOLUTION_M;
      zigzagValue = 0;
      digitWeight = 1;
    }
  }
  return heightsM;
}
