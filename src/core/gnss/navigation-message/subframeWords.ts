import { BitReader } from '../model/BitReader';

export interface BitField {
  readonly value: number;
  /** The number of low bits of `value` to use, at most the word length of 30. */
  readonly bitCount: number;
}

const WORD_COUNT = 10;
const BYTES_PER_WORD = 4;

/** Android puts each 30-bit word in the low bits of four bytes. Returns null for another length. */
export function readSubframeWords(bytes: Uint8Array): number[] | null {
  if (bytes.length !== WORD_COUNT * BYTES_PER_WORD) {
    return null;
  }
  const reader = new BitReader(bytes);
  return Array.from({ length: WORD_COUNT }, () => {
    reader.skipBits(2);
    return reader.readUnsigned(30);
  });
}

/** Concatenates the data bits of words, so that a parameter that spans words is contiguous. */
export function concatenateBitFields(fields: readonly BitField[]): Uint8Array {
  const totalBitCount = fields.reduce((sum, { bitCount }) => sum + bitCount, 0);
  const bytes = new Uint8Array(Math.ceil(totalBitCount / 8));
  let offset = 0;
  for (const { value, bitCount } of fields) {
    for (let shift = bitCount - 1; shift >= 0; shift--) {
      bytes[offset >> 3] |= ((value >> shift) & 1) << (7 - (offset & 7));
      offset++;
    }
  }
  return bytes;
}

/** Reads an angle or angular rate whose least significant bit is 2^`exponent` semicircles. */
export function readAngleRad(reader: BitReader, bitCount: number, exponent: number): number {
  return reader.readSigned(bitCount) * 2 ** exponent * Math.PI;
}
