export interface RandomSource {
  /** Cryptographically secure random bytes. */
  getRandomBytes(byteCount: number): Uint8Array;
}
