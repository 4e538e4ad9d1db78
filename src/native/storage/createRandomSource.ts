import type { RandomSource } from '../../services/storage/Cryptography';

export function createRandomSource(
  generateBytes: (byteCount: number) => ArrayLike<number>,
): RandomSource {
  return {
    // The library returns a `Buffer`, whose `slice` and `toString` differ from a `Uint8Array`'s.
    getRandomBytes: (byteCount) => new Uint8Array(generateBytes(byteCount)),
  };
}
