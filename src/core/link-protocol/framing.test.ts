import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { FrameSplitter, prefixFrame } from './framing';

test('restores the frames from chunks of any size', () => {
  const framesArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: 600, size: 'max' }));
  fc.assert(
    fc.property(framesArbitrary, fc.integer({ min: 1, max: 900 }), (frames, chunkByteCount) => {
      const stream = concatBytes(...frames.map(prefixFrame));
      const splitter = new FrameSplitter();
      const restoredFrames = [];
      for (let offset = 0; offset < stream.length; offset += chunkByteCount) {
        restoredFrames.push(
          ...splitter.splitChunk(stream.subarray(offset, offset + chunkByteCount)),
        );
      }
      expect(restoredFrames.map(String)).toEqual(frames.map(String));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each([0, 16_385, 65_535])('rejects the length %i before its body arrives', (byteCount) => {
  expect(() => new FrameSplitter().splitChunk(Uint8Array.of(byteCount >> 8, byteCount))).toThrow(
    RangeError,
  );
});
