import { concatenateBitFields, readSubframeWords } from './subframeWords';

const PREAMBLE = 0x8b;
const DATA_BIT_COUNT = 24;
const DATA_MASK = 0xffffff;
const PARITY_BIT_COUNT = 6;
const PARITY_MASK = 0x3f;

/** Each selects from the previous word's last two bits and 24 data bits. IS-GPS-200, table 20-XIV. */
const PARITY_EQUATIONS = [0x2ec7cd2, 0x1763e69, 0x2bb1f34, 0x15d8f9a, 0x1aec7cd, 0x22dea27];

/**
 * A satellite inverts the data bits of a word that follows a 1 bit. A receiver reports such a word
 * with all 30 bits inverted again (Pixel 7), with only its data bits inverted again, or unchanged.
 */
const RECEIVER_INVERSION_MASKS = [0x3fffffff, 0x3fffffc0, 0];

function computeBitParity(value: number): number {
  let parity = 0;
  for (let remaining = value; remaining !== 0; remaining >>>= 1) {
    parity ^= remaining & 1;
  }
  return parity;
}

export function computeGpsParity(dataBits: number, previousWord: number): number {
  const sourceBits = ((previousWord & 0b11) << DATA_BIT_COUNT) | dataBits;
  return PARITY_EQUATIONS.reduce(
    (parity, mask) => (parity << 1) | computeBitParity(sourceBits & mask),
    0,
  );
}

function extractData(words: readonly number[], receiverInversionMask: number): Uint8Array | null {
  const dataWords: number[] = [];
  // Every subframe ends with two zero bits.
  let previousWord = 0;
  for (const reportedWord of words) {
    const isInverted = (previousWord & 1) === 1;
    const word = reportedWord ^ (isInverted ? receiverInversionMask : 0);
    const dataBits = (word >> PARITY_BIT_COUNT) ^ (isInverted ? DATA_MASK : 0);
    if (computeGpsParity(dataBits, previousWord) !== (word & PARITY_MASK)) {
      return null;
    }
    dataWords.push(dataBits);
    previousWord = word;
  }
  const data = concatenateBitFields(
    dataWords.map((value) => ({ value, bitCount: DATA_BIT_COUNT })),
  );
  return data[0] === PREAMBLE ? data : null;
}

/** Returns the 240 data bits of a GPS or QZSS L1 C/A subframe, or null when a word fails its parity. */
export function verifyGpsSubframe(bytes: Uint8Array): Uint8Array | null {
  const words = readSubframeWords(bytes);
  if (words === null) {
    return null;
  }
  return (
    RECEIVER_INVERSION_MASKS.map((mask) => extractData(words, mask)).find(
      (data) => data !== null,
    ) ?? null
  );
}
