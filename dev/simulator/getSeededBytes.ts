import { rngChacha8 } from '@noble/ciphers/chacha.js';

const generator = rngChacha8(new Uint8Array(32));

/** Continues one pseudo-random sequence, which is the same in every run of a test file. */
export function getSeededBytes(byteCount: number): Uint8Array {
  return generator.randomBytes(byteCount);
}
