import { concatenateBitFields, readSubframeWords } from './subframeWords';

const PREAMBLE = 0b11100010010;

/** x⁴ + x + 1, the generator of the BCH(15, 11) code. B1I ICD, section 5.1.3. */
const GENERATOR_POLYNOMIAL = 0b10011;

/** Returns the 4 parity bits of the low 11 bits of `dataBits`. */
export function computeBchParity(dataBits: number): number {
  let remainder = (dataBits & 0x7ff) << 4;
  for (let shift = 10; shift >= 0; shift--) {
    if ((remainder >> (shift + 4)) & 1) {
      remainder ^= GENERATOR_POLYNOMIAL << shift;
    }
  }
  return remainder;
}

/** 11 preamble bits, 4 reserved bits, then one block of 11 data bits and 4 parity bits. */
function isFirstWordValid(word: number): boolean {
  return word >> 19 === PREAMBLE && computeBchParity(word >> 4) === (word & 0xf);
}

/** The data bits of two blocks, then the parity bits of both. */
function isLaterWordValid(word: number): boolean {
  return ((computeBchParity(word >> 19) << 4) | computeBchParity(word >> 8)) === (word & 0xff);
}

/** Returns the 224 data bits of a BeiDou subframe, or null when a word fails its parity. */
export function verifyBeidouSubframe(bytes: Uint8Array): Uint8Array | null {
  const words = readSubframeWords(bytes);
  if (words === null) {
    return null;
  }
  const [firstWord, ...laterWords] = words;
  if (!isFirstWordValid(firstWord) || !laterWords.every(isLaterWordValid)) {
    return null;
  }
  return concatenateBitFields([
    { value: firstWord >> 4, bitCount: 26 },
    ...laterWords.map((word) => ({ value: word >> 8, bitCount: 22 })),
  ]);
}
