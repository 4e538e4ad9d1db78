import type { ScryptParameters } from '../../core/backup/BackupHeader';

export interface RandomSource {
  /** Cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}

/** The operations that are too slow in JavaScript for backups. */
export interface Cryptography {
  /** scrypt, off the JavaScript thread. */
  deriveKey(
    password: Uint8Array,
    salt: Uint8Array,
    byteCount: number,
    parameters: ScryptParameters,
  ): Promise<Uint8Array>;
  /** AES-256-GCM with a 12-byte `nonce`. Returns the ciphertext followed by the 16-byte tag. */
  encryptBytes(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Uint8Array;
  /** The inverse of `encryptBytes`. Returns null when the tag does not match. */
  decryptBytes(key: Uint8Array, nonce: Uint8Array, ciphertext: Uint8Array): Uint8Array | null;
}
