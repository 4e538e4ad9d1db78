import { BitWriter } from '../../../dev/simulator/gnss/encoding/BitWriter';
import { BitReader } from '../../../src/core/gnss/model/BitReader';
import { computeCrc24q } from '../../../src/core/gnss/model/crc24q';
import { computeBchParity } from '../../../src/core/gnss/navigation-message/beidouParity';
import { computeGlonassCheckBits } from '../../../src/core/gnss/navigation-message/glonassParity';
import { computeGpsParity } from '../../../src/core/gnss/navigation-message/gpsParity';

/** Packs fields that are written as `value:bitCount` and separated by spaces. */
export function packFields(fields: string) {
  const writer = new BitWriter();
  for (const field of fields.split(' ')) {
    const [value, bitCount] = field.split(':').map(Number);
    writer.writeInteger(value, bitCount);
  }
  return writer.getBytes();
}

function convertWordsToBytes(words: number[]) {
  const bytes: number[] = [];
  for (const word of words) {
    bytes.push(word >> 24, (word >> 16) & 0xff, (word >> 8) & 0xff, word & 0xff);
  }
  return bytes;
}

/** Adds parity to 240 data bits. The receiver applies `inversionMask` to each inverted word. */
export function addGpsParity(data: Uint8Array, inversionMask = 0) {
  const reader = new BitReader(data);
  const words: number[] = [];
  let word = 0;
  while (reader.remainingBitCount > 0) {
    const dataBits = reader.readUnsigned(24);
    const isInverted = (word & 1) === 1;
    word = ((isInverted ? dataBits ^ 0xffffff : dataBits) << 6) | computeGpsParity(dataBits, word);
    words.push(isInverted ? word ^ inversionMask : word);
  }
  return convertWordsToBytes(words);
}

/** Adds parity to 224 data bits. */
export function addBeidouParity(data: Uint8Array) {
  const reader = new BitReader(data);
  const firstBits = reader.readUnsigned(26);
  const words = [(firstBits << 4) | computeBchParity(firstBits)];
  while (reader.remainingBitCount > 0) {
    const dataBits = reader.readUnsigned(22);
    words.push(
      (dataBits << 8) | (computeBchParity(dataBits >> 11) << 4) | computeBchParity(dataBits),
    );
  }
  return convertWordsToBytes(words);
}

/** Adds the check bits to 77 data bits. */
export function addGlonassParity(data: Uint8Array) {
  const checkBits = computeGlonassCheckBits(data);
  return [...data.subarray(0, 9), (data[9] & 0xf8) | (checkBits >> 5), (checkBits << 3) & 0xff];
}

/** Returns Android's 29 bytes of the I/NAV page that carries a 128-bit `word`. */
export function createGalileoPage(word: Uint8Array, pageType = 0) {
  const wordFields = Array.from(word, (byte) => `${byte}:8`);
  const evenPart = `0:1 ${pageType}:1 ${wordFields.slice(0, 14).join(' ')}`;
  const oddPart = `1:1 ${pageType}:1 ${wordFields.slice(14).join(' ')} 0:40 0:24`;
  const crc = computeCrc24q(packFields(`0:4 ${evenPart} ${oddPart}`));
  return Array.from(packFields(`${evenPart} ${oddPart} ${crc}:24 0:8`));
}
