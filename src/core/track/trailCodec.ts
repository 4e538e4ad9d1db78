// Chunk format, version 1:
//   version    1 byte
//   points     1 to 128, each a flags byte followed by zigzag LEB128 differences from the previous
//              point: east, north and accuracy in cm, then height in cm and time in ms if present
//   checksum   CRC-24Q of the preceding bytes, big-endian

import { computeCrc24q } from '../gnss/model/crc24q';
import type { SlicedWork } from '../state/SlicedWork';
import { CM_PER_METRE } from '../units/length';
import { CHUNK_POINT_COUNT, POSITION_SOURCES, Trail, type TrailPoint } from './Trail';

export interface TrailChunk {
  readonly chunkIndex: number;
  readonly bytes: Uint8Array;
}

/** A stored chunk is damaged, missing, or of a newer format. */
export class TrailChunkError extends Error {}

const FORMAT_VERSION = 1;
const CHECKSUM_BYTE_COUNT = 3;

const SOURCE_MASK = 0b11;
const GAP_FLAG = 0b100;
const HEIGHT_FLAG = 0b1000;
const TIME_FLAG = 0b10000;
const FLAGS_LIMIT = 0b100000;

/** Returns a function that appends the next value of one column to `bytes`. */
function createColumnWriter(bytes: number[], scale: number): (value: number) => void {
  let previousInteger = 0;
  return (value) => {
    const difference = Math.round(value * scale) - previousInteger;
    // Arithmetic replaces the bitwise operators, which would truncate a time to 32 bits.
    let remainder = difference < 0 ? -2 * difference - 1 : 2 * difference;
    if (!Number.isSafeInteger(remainder)) {
      throw new RangeError(`A trail value must be finite and below 2^52, received ${value}`);
    }
    previousInteger += difference;
    for (; remainder >= 128; remainder = Math.floor(remainder / 128)) {
      bytes.push(128 + (remainder % 128));
    }
    bytes.push(remainder);
  };
}

function createColumnReader(readByte: () => number, scale: number): () => number {
  let integer = 0;
  return () => {
    let zigzag = 0;
    let factor = 1;
    let byte = readByte();
    for (; byte >= 128; byte = readByte()) {
      zigzag += (byte - 128) * factor;
      factor *= 128;
    }
    zigzag += byte * factor;
    if (!(zigzag <= Number.MAX_SAFE_INTEGER)) {
      throw new TrailChunkError(`A difference must be below 2^53, received ${zigzag}`);
    }
    integer += zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
    return integer / scale;
  };
}

/** The bytes of one chunk. */
export function encodePoints(points: readonly TrailPoint[]): Uint8Array {
  const bytes = [FORMAT_VERSION];
  const writeEast = createColumnWriter(bytes, CM_PER_METRE);
  const writeNorth = createColumnWriter(bytes, CM_PER_METRE);
  const writeAccuracy = createColumnWriter(bytes, CM_PER_METRE);
  const writeHeight = createColumnWriter(bytes, CM_PER_METRE);
  const writeTime = createColumnWriter(bytes, 1);
  for (const point of points) {
    bytes.push(
      POSITION_SOURCES.indexOf(point.source) |
        (point.isAfterGap ? GAP_FLAG : 0) |
        (point.heightM === null ? 0 : HEIGHT_FLAG) |
        (point.unixTimeMs === null ? 0 : TIME_FLAG),
    );
    writeEast(point.eastM);
    writeNorth(point.northM);
    writeAccuracy(point.accuracyM);
    if (point.heightM !== null) {
      writeHeight(point.heightM);
    }
    if (point.unixTimeMs !== null) {
      writeTime(point.unixTimeMs);
    }
  }
  const chunk = new Uint8Array(bytes.length + CHECKSUM_BYTE_COUNT);
  chunk.set(bytes);
  const checksum = computeCrc24q(chunk.subarray(0, bytes.length));
  chunk.set([checksum >> 16, (checksum >> 8) & 0xff, checksum & 0xff], bytes.length);
  return chunk;
}

function validateChunk({ chunkIndex, bytes }: TrailChunk): void {
  if (bytes.length <= 1 + CHECKSUM_BYTE_COUNT) {
    throw new TrailChunkError(`Chunk ${chunkIndex} has only ${bytes.length} bytes`);
  }
  if (bytes[0] !== FORMAT_VERSION) {
    throw new TrailChunkError(
      `Chunk ${chunkIndex} has version ${bytes[0]}, expected ${FORMAT_VERSION}`,
    );
  }
  if (computeCrc24q(bytes) !== 0) {
    throw new TrailChunkError(`Chunk ${chunkIndex} has an invalid checksum`);
  }
}

/** Throws `TrailChunkError` for invalid bytes. */
export function decodeTrailChunk(chunk: TrailChunk): TrailPoint[] {
  validateChunk(chunk);
  const { chunkIndex, bytes } = chunk;
  const endOffset = bytes.length - CHECKSUM_BYTE_COUNT;
  let offset = 1;
  function readByte(): number {
    if (offset === endOffset) {
      throw new TrailChunkError(`Chunk ${chunkIndex} ends inside a point`);
    }
    return bytes[offset++];
  }
  const readEast = createColumnReader(readByte, CM_PER_METRE);
  const readNorth = createColumnReader(readByte, CM_PER_METRE);
  const readAccuracy = createColumnReader(readByte, CM_PER_METRE);
  const readHeight = createColumnReader(readByte, CM_PER_METRE);
  const readTime = createColumnReader(readByte, 1);
  const points: TrailPoint[] = [];
  while (offset < endOffset) {
    const flags = readByte();
    if (flags >= FLAGS_LIMIT || (flags & SOURCE_MASK) >= POSITION_SOURCES.length) {
      throw new TrailChunkError(`Chunk ${chunkIndex} has invalid flags ${flags}`);
    }
    if (points.length === CHUNK_POINT_COUNT) {
      throw new TrailChunkError(`Chunk ${chunkIndex} has more than ${CHUNK_POINT_COUNT} points`);
    }
    points.push({
      eastM: readEast(),
      northM: readNorth(),
      accuracyM: readAccuracy(),
      heightM: flags & HEIGHT_FLAG ? readHeight() : null,
      unixTimeMs: flags & TIME_FLAG ? readTime() : null,
      source: POSITION_SOURCES[flags & SOURCE_MASK],
      isAfterGap: (flags & GAP_FLAG) !== 0,
    });
  }
  return points;
}

/** Yields the chunk that holds `firstPointIndex` and every later one, each encoded on demand. */
export function* encodeTrailChunks(trail: Trail, firstPointIndex = 0): Generator<TrailChunk> {
  const firstChunkIndex = Math.floor(firstPointIndex / CHUNK_POINT_COUNT);
  for (let chunkIndex = firstChunkIndex; chunkIndex < trail.getChunkCount(); chunkIndex++) {
    const startIndex = chunkIndex * CHUNK_POINT_COUNT;
    const points = trail.getPoints(startIndex, startIndex + CHUNK_POINT_COUNT);
    yield { chunkIndex, bytes: encodePoints(points) };
  }
}

/** `chunks` are sorted by `chunkIndex`. Throws `TrailChunkError` if one is invalid or missing. */
export function* decodeTrail(chunks: readonly TrailChunk[]): SlicedWork<Trail> {
  const trail = new Trail();
  for (const chunk of chunks) {
    if (chunk.chunkIndex * CHUNK_POINT_COUNT !== trail.getPointCount()) {
      throw new TrailChunkError(
        `Chunk ${chunk.chunkIndex} cannot follow ${trail.getPointCount()} points`,
      );
    }
    decodeTrailChunk(chunk).forEach((point) => trail.appendPoint(point));
    yield trail.getChunkCount() / chunks.length;
  }
  trail.takeFirstChangedIndex();
  return trail;
}
