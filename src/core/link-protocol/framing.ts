import { concatBytes } from '@noble/hashes/utils.js';

/** Set by docs/formats/link-protocol.md. It holds `MAXIMUM_ENTRY_COUNT` peer records. */
export const MAXIMUM_FRAME_BYTE_COUNT = 16_384;
const LENGTH_BYTE_COUNT = 2;

/** Prefixes `frame` with its length as a big-endian 16-bit integer. */
export function prefixFrame(frame: Uint8Array): Uint8Array {
  return concatBytes(Uint8Array.of(frame.length >>> 8, frame.length), frame);
}

/** Splits a byte stream into the frames that `prefixFrame` wrote. */
export class FrameSplitter {
  private pendingBytes: Uint8Array = new Uint8Array();

  /** Returns the frames that `chunk` completes. Throws as soon as a length is out of range. */
  splitChunk(chunk: Uint8Array): Uint8Array[] {
    let bytes: Uint8Array = concatBytes(this.pendingBytes, chunk);
    const frames: Uint8Array[] = [];
    while (bytes.length >= LENGTH_BYTE_COUNT) {
      const byteCount = (bytes[0] << 8) | bytes[1];
      if (byteCount === 0 || byteCount > MAXIMUM_FRAME_BYTE_COUNT) {
        throw new RangeError(
          `byteCount must be in [1, ${MAXIMUM_FRAME_BYTE_COUNT}], received ${byteCount}`,
        );
      }
      const endOffset = LENGTH_BYTE_COUNT + byteCount;
      if (bytes.length < endOffset) {
        break;
      }
      frames.push(bytes.subarray(LENGTH_BYTE_COUNT, endOffset));
      bytes = bytes.subarray(endOffset);
    }
    this.pendingBytes = bytes;
    return frames;
  }
}
