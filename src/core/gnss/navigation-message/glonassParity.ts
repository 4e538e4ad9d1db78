import { BitReader } from '../model/BitReader';

const STRING_BYTE_COUNT = 11;
const DATA_BIT_COUNT = 77;
const HAMMING_BIT_COUNT = 7;

function isPowerOfTwo(value: number): boolean {
  return (value & (value - 1)) === 0;
}

/**
 * Returns the 8 check bits that follow the first 77 bits of `bytes`: an overall parity bit and a
 * Hamming code. GLONASS ICD 5.1, section 4.7.
 */
export function computeGlonassCheckBits(bytes: Uint8Array): number {
  const reader = new BitReader(bytes);
  let hammingBits = 0;
  let setBitCount = 0;
  // In a Hamming code, the data bits occupy the positions that are not powers of two.
  for (let position = DATA_BIT_COUNT + HAMMING_BIT_COUNT; position > 0; position--) {
    if (!isPowerOfTwo(position) && reader.readBoolean()) {
      hammingBits ^= position;
      setBitCount++;
    }
  }
  for (let shift = 0; shift < HAMMING_BIT_COUNT; shift++) {
    setBitCount += (hammingBits >> shift) & 1;
  }
  return ((setBitCount & 1) << HAMMING_BIT_COUNT) | hammingBits;
}

export function isGlonassStringValid(bytes: Uint8Array): boolean {
  return (
    bytes.length === STRING_BYTE_COUNT &&
    new BitReader(bytes, DATA_BIT_COUNT).readUnsigned(8) === computeGlonassCheckBits(bytes)
  );
}
