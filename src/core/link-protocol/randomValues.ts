import { bytesToHex } from '@noble/hashes/utils.js';

import { ID_BYTE_COUNT } from './protocolConstants';

/** Returns cryptographically secure random bytes. */
export type RandomByteGenerator = (byteCount: number) => Uint8Array;

export function createRandomId(getRandomBytes: RandomByteGenerator): string {
  return bytesToHex(getRandomBytes(ID_BYTE_COUNT));
}

/** Draws `length` characters uniformly from `alphabet`, by rejection sampling. */
export function createRandomText(
  alphabet: string,
  length: number,
  getRandomBytes: RandomByteGenerator,
): string {
  const unbiasedLimit = 256 - (256 % alphabet.length);
  let text = '';
  while (text.length < length) {
    const [byte] = getRandomBytes(1);
    if (byte < unbiasedLimit) {
      text += alphabet[byte % alphabet.length];
    }
  }
  return text;
}
