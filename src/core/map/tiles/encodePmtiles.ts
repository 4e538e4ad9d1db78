import { strToU8 } from 'fflate';
import { PbfWriter } from 'pbf';
import { Compression, type Entry, type TileType } from 'pmtiles';

import { clampToRange } from '../../math/numbers';
import { type MapBounds, MAXIMUM_LATITUDE_DEG } from '../viewport';

// Format: PMTiles specification, version 3. Nothing is compressed, because gzip is slow on Hermes.

/** The header and the root directory must lie within these first bytes. Tiles follow them. */
export const TILE_DATA_OFFSET = 16_384;
const HEADER_BYTE_COUNT = 127;
const SIGNATURE = 'PMTiles\x03';
const UNITS_PER_DEGREE = 1e7;

/** `offset` is relative to `TILE_DATA_OFFSET`. An absent tile has `length` 0. */
export type TileEntry = Omit<Entry, 'runLength'>;

export interface ArchiveDescription {
  readonly tileType: TileType;
  readonly bounds: MapBounds;
  readonly minimumZoom: number;
  readonly maximumZoom: number;
}

/** PMTiles bounds cannot cross the antimeridian, so such an area gets every longitude. */
export function limitBoundsToWorld({ west, south, east, north }: MapBounds): MapBounds {
  const crossesAntimeridian = west < -180 || east > 180;
  return {
    west: crossesAntimeridian ? -180 : west,
    south: clampToRange(south, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG),
    east: crossesAntimeridian ? 180 : east,
    north: clampToRange(north, -MAXIMUM_LATITUDE_DEG, MAXIMUM_LATITUDE_DEG),
  };
}

/** `runLength` is 1 for entries of tiles, and 0 for entries of leaf directories. */
function encodeDirectory(entries: readonly TileEntry[], runLength: 0 | 1): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(entries.length);
  entries.forEach(({ tileId }, index) =>
    writer.writeVarint(index === 0 ? tileId : tileId - entries[index - 1].tileId),
  );
  entries.forEach(() => writer.writeVarint(runLength));
  entries.forEach(({ length }) => writer.writeVarint(length));
  entries.forEach(({ offset }) => writer.writeVarint(offset + 1));
  return writer.finish();
}

function encodeHeader(
  offsetsAndCounts: readonly number[],
  { tileType, bounds, minimumZoom, maximumZoom }: ArchiveDescription,
): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  const writeAngles = (offset: number, anglesDeg: number[]): void =>
    anglesDeg.forEach((angleDeg, index) =>
      view.setInt32(offset + 4 * index, Math.round(angleDeg * UNITS_PER_DEGREE), true),
    );
  const { west, south, east, north } = limitBoundsToWorld(bounds);
  header.set(strToU8(SIGNATURE));
  // The fields have 64 bits, but a download is far smaller than 4 GB.
  offsetsAndCounts.forEach((value, index) => view.setUint32(8 + 8 * index, value, true));
  header.set([Compression.None, Compression.None, tileType, minimumZoom, maximumZoom], 97);
  writeAngles(102, [west, south, east, north]);
  header[118] = minimumZoom;
  writeAngles(119, [(west + east) / 2, (south + north) / 2]);
  return header;
}

/** The bytes that complete an archive: `prefix` at offset 0, and `suffix` after the last tile. */
export function encodePmtilesIndex(
  entries: readonly TileEntry[],
  description: ArchiveDescription,
): { readonly prefix: Uint8Array; readonly suffix: Uint8Array } {
  const tiles = entries
    .filter(({ length }) => length > 0)
    .sort((first, second) => first.tileId - second.tileId);
  const tileByteCount = tiles.reduce((sum, { length }) => sum + length, 0);
  // 3,000 entries overflow the root directory, so it points to one leaf directory.
  const leaf = encodeDirectory(tiles, 1);
  const root = encodeDirectory(
    [{ tileId: tiles.at(0)?.tileId ?? 0, offset: 0, length: leaf.length }],
    0,
  );
  // MapLibre Native prefers the metadata's `tiles`, `bounds` and zooms to the header, so it has none.
  const metadata = strToU8('{}');
  const leafOffset = TILE_DATA_OFFSET + tileByteCount;
  const sections = [
    [HEADER_BYTE_COUNT, root.length],
    [leafOffset + leaf.length, metadata.length],
    [leafOffset, leaf.length],
    [TILE_DATA_OFFSET, tileByteCount],
  ];
  const header = encodeHeader(
    [...sections.flat(), tiles.length, tiles.length, tiles.length],
    description,
  );
  return {
    prefix: Uint8Array.from([...header, ...root]),
    suffix: Uint8Array.from([...leaf, ...metadata]),
  };
}
