// The payload is a sequence of length-prefixed entries. It is encrypted in chunks of equal size,
// whose boundaries are independent of the entries.

import { BackupError } from './BackupError';
import { type EncryptionParameters, HEADER_BYTE_COUNT } from './BackupHeader';

export const TAG_BYTE_COUNT = 16;
export const LENGTH_PREFIX_BYTE_COUNT = 4;
const NONCE_BYTE_COUNT = 12;

export const MAXIMUM_BYTE_COUNTS = {
  /** On Android, react-native-fs converts a read offset to a signed 32-bit integer. */
  file: 2e9,
  /** A restore holds the manifest and the trails in memory. */
  manifest: 100e6,
  trails: 200e6,
} as const;

export function validateByteCount(part: keyof typeof MAXIMUM_BYTE_COUNTS, byteCount: number): void {
  const maximum = MAXIMUM_BYTE_COUNTS[part];
  if (byteCount > maximum) {
    const message = `The ${part} must have at most ${maximum} bytes, received ${byteCount}`;
    throw new BackupError('too_large', message);
  }
}

export function computeFileByteCount(parameters: EncryptionParameters): number {
  const chunkCount = Math.ceil(parameters.payloadByteCount / parameters.chunkByteCount);
  return HEADER_BYTE_COUNT + parameters.payloadByteCount + chunkCount * TAG_BYTE_COUNT;
}

/** Each file has its own key, so a counter is a unique nonce. It also fixes the chunks' order. */
export function createChunkNonce(chunkIndex: number): Uint8Array {
  const nonce = new Uint8Array(NONCE_BYTE_COUNT);
  new DataView(nonce.buffer).setUint32(NONCE_BYTE_COUNT - 4, chunkIndex);
  return nonce;
}
