import fc from 'fast-check';

import { encodeFrames, generateMutations } from '../../../../test/support/data/rtcmSamples';
import { computeCrc24q } from '../model/crc24q';
import { FrameSplitter } from './FrameSplitter';

const PAYLOADS = [Uint8Array.of(1, 2, 3), Uint8Array.of(0xd3, 0, 1, 4), new Uint8Array(260)];

test('computes the check value of CRC-24Q', () => {
  // Source: CRC-24/LTE-A in the catalogue of parametrised CRC algorithms.
  expect(computeCrc24q(Buffer.from('123456789'))).toBe(0xcde703);
});

test('finds the same frames wherever the stream is split', () => {
  const bytes = encodeFrames(PAYLOADS);
  fc.assert(
    fc.property(fc.nat(bytes.length), (offset) => {
      const splitter = new FrameSplitter();
      const parts = [bytes.subarray(0, offset), bytes.subarray(offset)];
      expect(parts.flatMap((part) => splitter.extractPayloads(part))).toEqual(PAYLOADS);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([
  ['preamble', 0],
  ['length', 2],
  ['payload', 4],
  ['checksum', 8],
])('loses only the frame whose %s is corrupt', (_name, offset) => {
  const bytes = encodeFrames(PAYLOADS);
  bytes[offset] ^= 0x40;
  expect(new FrameSplitter().extractPayloads(bytes)).toEqual(PAYLOADS.slice(1));
});

test('buffers less than one frame over 100,000 mutations', () => {
  const splitter = new FrameSplitter();
  let maximumByteCount = 0;
  generateMutations([encodeFrames(PAYLOADS.slice(0, 2))], 100_000, (bytes) => {
    splitter.extractPayloads(bytes);
    maximumByteCount = Math.max(maximumByteCount, splitter.pendingByteCount);
  });
  expect(maximumByteCount).toBeLessThan(1029);
});
