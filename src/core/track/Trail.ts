import type { PlaneVector } from '../math/planeVector';

/** Satellites alone, satellites with dead reckoning, or dead reckoning alone. */
export const POSITION_SOURCES = ['gnss', 'fused', 'dr'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

/** `eastM` and `northM` are in the trail frame, which trailFrame.ts defines. */
export interface TrailPoint extends PlaneVector {
  /** Null for an imported point without a time. */
  readonly unixTimeMs: number | null;
  /** Height above the start. */
  readonly heightM: number | null;
  /** Radius of 68% confidence. It is relative to the start while the track has no origin. */
  readonly accuracyM: number;
  readonly source: PositionSource;
  /** The way from the previous point was not recorded. */
  readonly isAfterGap: boolean;
}

/** A satellite fix also shows that `point` is outdoors. */
export function hasFix(point: TrailPoint): boolean {
  return point.source !== 'dr';
}

/** Chunk `k` holds the points from index `k * CHUNK_POINT_COUNT`. Part of the storage format. */
export const CHUNK_POINT_COUNT = 128;

// Columns of a point's row. NaN represents null.
const EAST_COLUMN = 0;
const NORTH_COLUMN = 1;
const HEIGHT_COLUMN = 2;
const ACCURACY_COLUMN = 3;
const TIME_COLUMN = 4;
const SOURCE_COLUMN = 5;
const GAP_COLUMN = 6;
const COLUMN_COUNT = 7;

function convertNanToNull(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

/** A sequence of points in typed arrays. A point keeps its index, but its values can change. */
export class Trail {
  private readonly chunks: Float64Array[] = [];
  private readonly chunkRevisions: number[] = [];
  private pointCount = 0;
  private firstChangedIndex: number | null = null;

  getPointCount(): number {
    return this.pointCount;
  }

  getChunkCount(): number {
    return this.chunks.length;
  }

  /** Increases whenever a point of the chunk is added or changed. */
  getChunkRevision(chunkIndex: number): number {
    return this.chunkRevisions[chunkIndex];
  }

  getPoint(index: number): TrailPoint {
    const chunk = this.chunks[this.getChunkIndex(index)];
    const offset = (index % CHUNK_POINT_COUNT) * COLUMN_COUNT;
    return {
      eastM: chunk[offset + EAST_COLUMN],
      northM: chunk[offset + NORTH_COLUMN],
      heightM: convertNanToNull(chunk[offset + HEIGHT_COLUMN]),
      accuracyM: chunk[offset + ACCURACY_COLUMN],
      unixTimeMs: convertNanToNull(chunk[offset + TIME_COLUMN]),
      source: POSITION_SOURCES[chunk[offset + SOURCE_COLUMN]],
      isAfterGap: chunk[offset + GAP_COLUMN] === 1,
    };
  }

  /** Faster than `getPoint`. */
  getPosition(index: number): PlaneVector {
    const chunk = this.chunks[this.getChunkIndex(index)];
    const offset = (index % CHUNK_POINT_COUNT) * COLUMN_COUNT;
    return { eastM: chunk[offset + EAST_COLUMN], northM: chunk[offset + NORTH_COLUMN] };
  }

  /** Equals `getPoint(index).isAfterGap` and allocates nothing. */
  isAfterGap(index: number): boolean {
    const offset = (index % CHUNK_POINT_COUNT) * COLUMN_COUNT;
    return this.chunks[this.getChunkIndex(index)][offset + GAP_COLUMN] === 1;
  }

  getLastPoint(): TrailPoint {
    return this.getPoint(this.pointCount - 1);
  }

  /** Returns the points from `startIndex` up to, but excluding, `endIndex` or the trail's end. */
  getPoints(startIndex = 0, endIndex = Infinity): TrailPoint[] {
    const points: TrailPoint[] = [];
    for (let index = startIndex; index < endIndex && index < this.pointCount; index++) {
      points.push(this.getPoint(index));
    }
    return points;
  }

  appendPoint(point: TrailPoint): void {
    if (this.pointCount % CHUNK_POINT_COUNT === 0) {
      this.chunks.push(new Float64Array(CHUNK_POINT_COUNT * COLUMN_COUNT));
      this.chunkRevisions.push(0);
    }
    this.pointCount++;
    this.setPoint(this.pointCount - 1, point);
  }

  setPoint(index: number, point: TrailPoint): void {
    const chunkIndex = this.getChunkIndex(index);
    const chunk = this.chunks[chunkIndex];
    const offset = (index % CHUNK_POINT_COUNT) * COLUMN_COUNT;
    chunk[offset + EAST_COLUMN] = point.eastM;
    chunk[offset + NORTH_COLUMN] = point.northM;
    chunk[offset + HEIGHT_COLUMN] = point.heightM ?? NaN;
    chunk[offset + ACCURACY_COLUMN] = point.accuracyM;
    chunk[offset + TIME_COLUMN] = point.unixTimeMs ?? NaN;
    chunk[offset + SOURCE_COLUMN] = POSITION_SOURCES.indexOf(point.source);
    chunk[offset + GAP_COLUMN] = point.isAfterGap ? 1 : 0;
    this.chunkRevisions[chunkIndex]++;
    if (this.firstChangedIndex === null || index < this.firstChangedIndex) {
      this.firstChangedIndex = index;
    }
  }

  /** Returns the lowest index that was added or changed since the previous call, or null. */
  takeFirstChangedIndex(): number | null {
    const index = this.firstChangedIndex;
    this.firstChangedIndex = null;
    return index;
  }

  private getChunkIndex(index: number): number {
    if (!(index >= 0 && index < this.pointCount)) {
      throw new RangeError(`index must be in [0, ${this.pointCount}), received ${index}`);
    }
    return (index - (index % CHUNK_POINT_COUNT)) / CHUNK_POINT_COUNT;
  }
}
