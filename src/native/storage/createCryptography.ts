import { concatBytes } from '@noble/hashes/utils.js';

import { TAG_BYTE_COUNT } from '../../core/backup/payloadLayout';
import type { Cryptography, RandomSource } from '../../services/storage/Cryptography';

const ALGORITHM = 'aes-256-gcm';

interface CipherStream {
  update(data: Uint8Array): Uint8Array;
  final(): Uint8Array;
}

/** The functions that react-native-quick-crypto has in common with `node:crypto`. */
interface CryptoLibrary {
  scrypt(
    password: Uint8Array,
    salt: Uint8Array,
    byteCount: number,
    options: { N: number; r: number; p: number; maxmem: number },
    callback: (error: Error | null, key?: Uint8Array) => void,
  ): void;
  createCipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): CipherStream & { getAuthTag(): Uint8Array };
  createDecipheriv(
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    nonce: Uint8Array,
  ): CipherStream & { setAuthTag(tag: Uint8Array): unknown };
}

export function createRandomSource(
  generateBytes: (byteCount: number) => ArrayLike<number>,
): RandomSource {
  return {
    // The library returns a `Buffer`, whose `slice` and `toString` differ from a `Uint8Array`'s.
    getRandomBytes: (byteCount) => new Uint8Array(generateBytes(byteCount)),
  };
}

/**
 * `getLibrary` defers loading the library until its first use. Each of its results is converted,
 * because the `slice` of a `Buffer` does not copy.
 */
export function createCryptography(getLibrary: () => CryptoLibrary): Cryptography {
  return {
    deriveKey: (password, salt, byteCount, { cost, blockSize, parallelization }) =>
      new Promise((resolve, reject) => {
        // The default `maxmem` is 32 MiB, and OpenSSL needs 128 × r × (N + p + 2) bytes.
        const maxmem = 2 * 128 * blockSize * (cost + parallelization);
        const options = { N: cost, r: blockSize, p: parallelization, maxmem };
        getLibrary().scrypt(password, salt, byteCount, options, (error, key) =>
          key === undefined ? reject(error) : resolve(new Uint8Array(key)),
        );
      }),

    encryptBytes(key, nonce, plaintext) {
      const cipher = getLibrary().createCipheriv(ALGORITHM, key, nonce);
      return concatBytes(cipher.update(plaintext), cipher.final(), cipher.getAuthTag());
    },

    decryptBytes(key, nonce, ciphertext) {
      // `setAuthTag` throws for some shorter tags, and accepts others.
      if (ciphertext.length < TAG_BYTE_COUNT) {
        return null;
      }
      const decipher = getLibrary().createDecipheriv(ALGORITHM, key, nonce);
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT));
      try {
        // In GCM, `final` adds no bytes. It throws when the tag does not match.
        decipher.final();
      } catch {
        return null;
      }
      return new Uint8Array(plaintext.buffer, plaintext.byteOffset, plaintext.length);
    },
  };
}
