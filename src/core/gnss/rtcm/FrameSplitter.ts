import { concatBytes } from '@noble/hashes/utils.js';

import { computeCrc24q } from '../model/crc24q';

// A frame is the preamble, 6 zero bits, a 10-bit payload length, the payload and a CRC-24Q.
export const FRAME_PREAMBLE = 0xd3;
const HEADER_BYTE_COUNT = 3;
const CRC_BYTE_COUNT = 3;
const MAXIMUM_PAYLOAD_BYTE_COUNT = 1023;

/** Finds RTCM 3 frames in a stream that may start mid-frame, be corrupt or carry other protocols. */
export class FrameSplitter {
  private pendingBytes: Uint8Array = new Uint8Array(0);

  /** Always less than the longest frame, 1,029 bytes. */
  get pendingByteCount(): number {
    return this.pendingBytes.length;
  }

  /** Returns the payloads of the valid frames that `chunk` completes. */
  extractPayloads(chunk: Uint8Array): Uint8Array[] {
    return this.extractFrames(chunk).map((frame) =>
      frame.subarray(HEADER_BYTE_COUNT, -CRC_BYTE_COUNT),
    );
  }

  /** Returns the valid frames that `chunk` completes, with their headers and checksums. */
  extractFrames(chunk: Uint8Array): Uint8Array[] {
    const bytes = concatBytes(this.pendingBytes, chunk);
    const frames: Uint8Array[] = [];
    let offset = 0;
    while (offset + HEADER_BYTE_COUNT <= bytes.length) {
      const payloadByteCount = (bytes[offset + 1] << 8) | bytes[offset + 2];
      const isHeader =
        bytes[offset] === FRAME_PREAMBLE && payloadByteCount <= MAXIMUM_PAYLOAD_BYTE_COUNT;
      const endOffset = offset + HEADER_BYTE_COUNT + payloadByteCount + CRC_BYTE_COUNT;
      if (isHeader && endOffset > bytes.length) {
        break;
      }
      if (isHeader && computeCrc24q(bytes.subarray(offset, endOffset)) === 0) {
        frames.push(bytes.subarray(offset, endOffset));
        offset = endOffset;
      } else {
        offset += 1;
      }
    }
    this.pendingBytes = bytes.slice(offset);
    return frames;
  }
}
