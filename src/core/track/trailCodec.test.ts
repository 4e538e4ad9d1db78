import fc from 'fast-check';

import {
  createPathPoints,
  createPoint,
  createTrail,
} from '../../../test/support/data/trailFixtures';
import { computeCrc24q } from '../gnss/model/crc24q';
import { completeWork } from '../state/SlicedWork';
import { POSITION_SOURCES } from './Trail';
import { decodeTrail, decodeTrailChunk, encodeTrailChunks, TrailChunkError } from './trailCodec';

const metres = fc.integer().map((centimetres) => centimetres / 100);
const pointArbitrary = fc.record({
  eastM: metres,
  northM: metres,
  heightM: fc.option(metres),
  accuracyM: metres.map(Math.abs),
  unixTimeMs: fc.option(fc.integer({ min: -1e12, max: 4e12 })),
  source: fc.constantFrom(...POSITION_SOURCES),
  isAfterGap: fc.boolean(),
});
const longTrail = createTrail(
  createPathPoints([
    [0, 0],
    [300, 400],
  ]),
);
const chunks = [...encodeTrailChunks(longTrail)];

function createChunk(payload) {
  const checksum = computeCrc24q(Uint8Array.from(payload));
  return {
    chunkIndex: 0,
    bytes: Uint8Array.from([...payload, checksum >> 16, checksum >> 8, checksum]),
  };
}

test('round-trips any points at centimetre resolution', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { maxLength: 600, size: 'max' }), (points) => {
      const trail = completeWork(decodeTrail([...encodeTrailChunks(createTrail(points))]));
      expect(trail.getPoints()).toEqual(points);
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('reads the bytes of format version 1', () => {
  expect(decodeTrailChunk(createChunk([1, 0b11110, 0xc8, 0x01, 0x63, 20, 2, 14]))).toEqual([
    {
      eastM: 1,
      northM: -0.5,
      accuracyM: 0.1,
      heightM: 0.01,
      unixTimeMs: 7,
      source: 'dr',
      isAfterGap: true,
    },
  ]);
});

test('encodes only the chunks from a changed point on', () => {
  expect([...encodeTrailChunks(longTrail, 200)]).toEqual(chunks.slice(1));
});

test('reports no change in a trail that was just decoded', () => {
  expect(completeWork(decodeTrail(chunks)).takeFirstChangedIndex()).toBeNull();
});

test('rejects any flipped bit', () => {
  fc.assert(
    fc.property(fc.nat(chunks[0].bytes.length - 1), fc.nat(7), (byteIndex, bitIndex) => {
      const bytes = chunks[0].bytes.slice();
      bytes[byteIndex] ^= 1 << bitIndex;
      expect(() => decodeTrailChunk({ chunkIndex: 0, bytes })).toThrow(TrailChunkError);
    }),
    { seed: 1 },
  );
});

test.each([
  ['only 4 bytes', [1]],
  ['version 2', [2, 0, 0, 0, 0]],
  ['ends inside a point', [1, 0, 0, 0]],
  ['invalid flags 3', [1, 3, 0, 0, 0]],
  ['more than 128 points', [1, ...new Array(4 * 129).fill(0)]],
])('names the fault "%s"', (expectedMessage, payload) => {
  expect(() => decodeTrailChunk(createChunk(payload))).toThrow(expectedMessage);
});

test('rejects a trail with a missing chunk', () => {
  expect(() => completeWork(decodeTrail([chunks[0], chunks[2]]))).toThrow(
    'Chunk 2 cannot follow 128 points',
  );
});

test('refuses to encode a NaN position', () => {
  expect(() => [...encodeTrailChunks(createTrail([createPoint({ eastM: NaN })]))]).toThrow(
    'must be finite',
  );
});
