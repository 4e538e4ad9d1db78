import { gcm } from '@noble/ciphers/aes.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';

import type { Cryptography, RandomSource } from '../../../src/services/storage/Cryptography';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeRandomSource(simulator: Simulator): RandomSource {
  return { getRandomBytes: (byteCount) => simulator.host.getRandomBytes(byteCount) };
}

/** The phone's algorithms in JavaScript, so that the preview and a phone read each other's backups. */
export function createFakeCryptography(): Cryptography {
  return {
    deriveKey: (password, salt, byteCount, { cost, blockSize, parallelization }) =>
      scryptAsync(password, salt, { N: cost, r: blockSize, p: parallelization, dkLen: byteCount }),

    encryptBytes: (key, nonce, plaintext) => gcm(key, nonce).encrypt(plaintext),

    decryptBytes(key, nonce, ciphertext) {
      try {
        return gcm(key, nonce).decrypt(ciphertext);
      } catch {
        return null;
      }
    },
  };
}
