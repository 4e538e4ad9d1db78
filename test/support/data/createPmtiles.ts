import { gzipSync } from 'node:zlib';

const HEADER_BYTE_COUNT = 127;

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [128 + (value % 128), ...encodeVarint(Math.floor(value / 128))];
}

/** A PMTiles 3 archive in which every tile is `tile`. By default it covers Paris. */
export function createPmtiles({
  tile = Uint8Array.of(0) as Uint8Array,
  tileType = 1,
  maximumZoom = 14,
  tileCompression = 2,
  bounds = [2.2, 48.8, 2.5, 48.9],
  metadata = { vector_layers: [{ id: 'transportation', fields: {} }] } as object,
} = {}) {
  const tileBytes = gzipSync(tile);
  const tileCount = (4 ** (maximumZoom + 1) - 1) / 3;
  // Entry count, first tile ID, run length, byte count, offset + 1.
  const directory = [1, 0, tileCount, tileBytes.length, 1].flatMap(encodeVarint);
  const sections = [
    gzipSync(Uint8Array.from(directory)),
    gzipSync(JSON.stringify(metadata)),
    Buffer.alloc(0),
    tileBytes,
  ];

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  let offset = HEADER_BYTE_COUNT;
  sections.forEach((section, index) => {
    header.writeUInt32LE(offset, 8 + 16 * index);
    header.writeUInt32LE(section.length, 16 + 16 * index);
    offset += section.length;
  });
  // Clustered, internal compression, tile compression, tile type, minimum and maximum zoom.
  header.set([1, 2, tileCompression, tileType, 0, maximumZoom], 96);
  bounds.forEach((angleDeg, index) =>
    header.writeInt32LE(Math.round(angleDeg * 1e7), 102 + 4 * index),
  );
  return new Uint8Array(Buffer.concat([header, ...sections]));
}
