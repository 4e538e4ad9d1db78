import type { GeoPoint, PointSequence } from './GeoFile';

/** `lat`, `lon`, `alt` and `unixTimeMs`. NaN represents null. */
const COLUMN_COUNT = 4;
const BLOCK_POINT_COUNT = 1024;

class PointRange implements PointSequence {
  constructor(
    private readonly buffer: PointBuffer,
    private readonly startIndex: number,
    readonly length: number,
  ) {}

  *[Symbol.iterator](): Iterator<GeoPoint> {
    for (let index = 0; index < this.length; index++) {
      yield this.buffer.getPoint(this.startIndex + index);
    }
  }
}

/** The points of a file's polylines in typed arrays, which take a quarter of the memory of objects. */
export class PointBuffer {
  private readonly blocks: Float64Array[] = [];
  private pointCount = 0;
  private sequenceStartIndex = 0;

  appendPoint({ lat, lon, alt, unixTimeMs }: GeoPoint): void {
    const offset = (this.pointCount % BLOCK_POINT_COUNT) * COLUMN_COUNT;
    if (offset === 0) {
      this.blocks.push(new Float64Array(BLOCK_POINT_COUNT * COLUMN_COUNT));
    }
    const block = this.blocks[this.blocks.length - 1];
    block[offset] = lat;
    block[offset + 1] = lon;
    block[offset + 2] = alt ?? NaN;
    block[offset + 3] = unixTimeMs ?? NaN;
    this.pointCount += 1;
  }

  getPoint(index: number): GeoPoint {
    const block = this.blocks[Math.floor(index / BLOCK_POINT_COUNT)];
    const offset = (index % BLOCK_POINT_COUNT) * COLUMN_COUNT;
    const alt = block[offset + 2];
    const unixTimeMs = block[offset + 3];
    return {
      lat: block[offset],
      lon: block[offset + 1],
      alt: Number.isNaN(alt) ? null : alt,
      unixTimeMs: Number.isNaN(unixTimeMs) ? null : unixTimeMs,
    };
  }

  /** Returns the points that were appended since the previous call. */
  endSequence(): PointSequence {
    const startIndex = this.sequenceStartIndex;
    this.sequenceStartIndex = this.pointCount;
    return new PointRange(this, startIndex, this.pointCount - startIndex);
  }
}
