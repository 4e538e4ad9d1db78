import type { RandomSource } from '../../src/services/RandomSource';

/** The limit of one `crypto.getRandomValues` call. */
const CHUNK_BYTE_COUNT = 65_536;

/** Not seeded, because two simulated phones must not generate the same identifiers and keys. */
export function createFakeRandomSource(): RandomSource {
  return {
    getRandomBytes(byteCount) {
      const bytes = new Uint8Array(byteCount);
      for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
        crypto.getRandomValues(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT));
      }
      return bytes;
    },
  };
}
