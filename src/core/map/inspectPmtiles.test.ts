import fc from 'fast-check';
import { randomBytes } from 'node:crypto';

import { createPmtiles } from '../../../test/support/data/createPmtiles';
import { inspectPmtiles } from './inspectPmtiles';

function inspectBytes(bytes: Uint8Array) {
  return inspectPmtiles(
    async (offset, length) => bytes.subarray(offset, offset + length),
    bytes.length,
  );
}

function replaceByte(bytes: Uint8Array, index: number, value: number) {
  return bytes.map((byte, byteIndex) => (byteIndex === index ? value : byte));
}

test('summarises an OpenMapTiles archive', async () => {
  expect(await inspectBytes(createPmtiles())).toEqual({
    summary: {
      schema: 'openmaptiles',
      maximumZoom: 14,
      west: 2.2,
      south: 48.8,
      east: 2.5,
      north: 48.9,
      attribution: '© OpenStreetMap',
    },
  });
});

test('recognises the Protomaps schema', async () => {
  const metadata = { vector_layers: [{ id: 'roads', fields: { kind: 'String' } }] };
  expect(await inspectBytes(createPmtiles({ metadata }))).toMatchObject({
    summary: { schema: 'protomaps' },
  });
});

test('recognises PNG tiles', async () => {
  expect(await inspectBytes(createPmtiles({ tileType: 2, metadata: {} }))).toMatchObject({
    summary: { schema: 'raster' },
  });
});

test('converts an HTML attribution to text', async () => {
  const metadata = { attribution: '<a href="https://example.org">&copy; Survey</a>' };
  expect(await inspectBytes(createPmtiles({ tileType: 2, metadata }))).toMatchObject({
    summary: { attribution: '© Survey' },
  });
});

test('decodes the numeric and named entities of an attribution', async () => {
  const metadata = { attribution: '&#169;&nbsp;IGN &mdash; G&eacute;oportail' };
  expect(await inspectBytes(createPmtiles({ tileType: 2, metadata }))).toMatchObject({
    summary: { attribution: '© IGN — Géoportail' },
  });
});

test.each([
  ['an empty file', 'unsupported_format', new Uint8Array(0)],
  ['an MBTiles file', 'unsupported_format', Buffer.from('SQLite format 3\0')],
  ['version 2', 'unsupported_version', Buffer.from('PM\x02\x00')],
  ['version 4', 'unsupported_version', replaceByte(createPmtiles(), 7, 4)],
  ['a partial header', 'truncated', createPmtiles().subarray(0, 50)],
  ['a partial download', 'truncated', createPmtiles().subarray(0, -1)],
  ['Brotli tiles', 'unsupported_compression', createPmtiles({ tileCompression: 3 })],
  ['empty bounds', 'corrupted', createPmtiles({ bounds: [0, 0, 0, 0] })],
  [
    'metadata above the size limit',
    'corrupted',
    createPmtiles({ metadata: { name: 'x'.repeat(5e6) } }),
  ],
  [
    'unknown layers',
    'unsupported_content',
    createPmtiles({ metadata: { vector_layers: [{ id: 'census' }] } }),
  ],
])('rejects %s as %s', async (_description, expectedError, bytes) => {
  expect(await inspectBytes(bytes)).toEqual({ error: expectedError });
});

test('reads less than 1 kB of a 1 MB archive', async () => {
  const bytes = createPmtiles({ tile: randomBytes(1e6) });
  let readByteCount = 0;
  await inspectPmtiles(async (offset, length) => {
    readByteCount += length;
    return bytes.subarray(offset, offset + length);
  }, bytes.length);
  expect(readByteCount).toBeLessThan(1000);
});

test('never throws for an archive with one changed byte', async () => {
  const bytes = createPmtiles();
  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), fc.nat(255), async (index, value) => {
      await expect(inspectBytes(replaceByte(bytes, index, value))).resolves.toBeDefined();
    }),
    { seed: 1, numRuns: 200 },
  );
});
