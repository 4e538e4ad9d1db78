import { clampToRange } from '../../math/numbers';
import { computePlaneDistanceM } from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { CHUNK_POINT_COUNT, type PositionSource, type Trail, type TrailPoint } from '../Trail';
import { computeBounds, hasIntersection, type PlaneBounds } from './PlaneBounds';
import { simplifyPolyline } from './simplifyPolyline';

/** A part of the trail with one line style. It starts at the last point of the part before it. */
export interface TrailPolyline {
  readonly style: PositionSource | 'gap';
  readonly points: TrailPoint[];
}

interface ChunkOutline {
  readonly revision: number;
  readonly bounds: PlaneBounds;
  /** Level `k` is simplified to `BASE_TOLERANCE_M` × 2^k. Levels are added on demand. */
  readonly levels: Map<number, TrailPolyline[]>;
}

/** The finest tolerance, 0.125 m, is below the lateral sway of a walker. */
const BASE_TOLERANCE_M = 0.125;
/** 2^28 × `BASE_TOLERANCE_M` exceeds any distance on Earth. */
const MAXIMUM_LEVEL = 28;
/** A view of the whole trail spans fewer than 2000 pixels on a phone. */
const OVERVIEW_SIZE_PX = 2000;

function splitByStyle(points: readonly TrailPoint[]): TrailPolyline[] {
  const polylines: TrailPolyline[] = [];
  for (let index = 1; index < points.length; index++) {
    const style = points[index].isAfterGap ? 'gap' : points[index].source;
    if (polylines[polylines.length - 1]?.style !== style) {
      polylines.push({ style, points: [points[index - 1]] });
    }
    polylines[polylines.length - 1].points.push(points[index]);
  }
  return polylines;
}

/** The errors of successive levels add up to less than twice the tolerance of the last one. */
function selectLevel(toleranceM: number): number {
  return clampToRange(Math.floor(Math.log2(toleranceM / (2 * BASE_TOLERANCE_M))), 0, MAXIMUM_LEVEL);
}

function simplifyToLevel(polylines: readonly TrailPolyline[], level: number): TrailPolyline[] {
  const toleranceM = BASE_TOLERANCE_M * 2 ** level;
  return polylines.map(({ style, points }) => ({
    style,
    points: simplifyPolyline(points, toleranceM),
  }));
}

/** Joins across chunk boundaries, so that a dash pattern continues. */
function appendPolyline(
  polylines: TrailPolyline[],
  { style, points }: TrailPolyline,
  isAdjacent: boolean,
): void {
  const last = polylines.at(-1);
  if (isAdjacent && last?.style === style) {
    last.points.push(...points.slice(1));
  } else {
    polylines.push({ style, points: [...points] });
  }
}

/** Reduces a growing trail to what a view can show. Only changed chunks are processed again. */
export class TrailSimplifier {
  private readonly outlines: (ChunkOutline | undefined)[] = [];

  constructor(private readonly trail: Trail) {}

  /** Fills the cache for a view of the whole trail. Without it, the first drawing does this work. */
  *prepareOverview(): SlicedWork {
    const chunkCount = this.trail.getChunkCount();
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      this.getOutline(chunkIndex);
      yield chunkIndex / chunkCount / 2;
    }
    const { southWest, northEast } = this.getBounds();
    const level = selectLevel(computePlaneDistanceM(southWest, northEast) / OVERVIEW_SIZE_PX);
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      this.getLevel(chunkIndex, level);
      yield (1 + chunkIndex / chunkCount) / 2;
    }
  }

  getBounds(): PlaneBounds {
    return computeBounds(
      this.getOutlines().flatMap(({ bounds }) => [bounds.southWest, bounds.northEast]),
    );
  }

  /**
   * Returns polylines that stay within `toleranceM`, or 0.125 m if that is more, of the trail. Pass
   * the size of a pixel. Chunks outside `viewport` are omitted.
   */
  getPolylines(toleranceM: number, viewport?: PlaneBounds): TrailPolyline[] {
    const level = selectLevel(toleranceM);
    const polylines: TrailPolyline[] = [];
    let wasVisible = false;
    for (let chunkIndex = 0; chunkIndex < this.trail.getChunkCount(); chunkIndex++) {
      const { bounds } = this.getOutline(chunkIndex);
      const isVisible = viewport === undefined || hasIntersection(bounds, viewport);
      if (isVisible) {
        this.getLevel(chunkIndex, level).forEach((polyline) =>
          appendPolyline(polylines, polyline, wasVisible),
        );
      }
      wasVisible = isVisible;
    }
    return polylines;
  }

  private getChunkPoints(chunkIndex: number): TrailPoint[] {
    const startIndex = chunkIndex * CHUNK_POINT_COUNT;
    return this.trail.getPoints(Math.max(0, startIndex - 1), startIndex + CHUNK_POINT_COUNT);
  }

  /** Simplifies the nearest finer level, or the points themselves if there is none. */
  private getLevel(chunkIndex: number, level: number): TrailPolyline[] {
    const { levels } = this.getOutline(chunkIndex);
    let polylines = levels.get(level);
    if (polylines === undefined) {
      const finerLevel = Math.max(...Array.from(levels.keys()).filter((key) => key < level));
      polylines = simplifyToLevel(
        levels.get(finerLevel) ?? splitByStyle(this.getChunkPoints(chunkIndex)),
        level,
      );
      levels.set(level, polylines);
    }
    return polylines;
  }

  private getOutlines(): ChunkOutline[] {
    return Array.from({ length: this.trail.getChunkCount() }, (_, index) => this.getOutline(index));
  }

  /** An outline starts at the last point of the previous chunk, so it depends on both chunks. */
  private getOutline(chunkIndex: number): ChunkOutline {
    const { trail } = this;
    const revision =
      trail.getChunkRevision(chunkIndex) + trail.getChunkRevision(Math.max(0, chunkIndex - 1));
    let outline = this.outlines[chunkIndex];
    if (outline?.revision !== revision) {
      outline = {
        revision,
        bounds: computeBounds(this.getChunkPoints(chunkIndex)),
        levels: new Map(),
      };
      this.outlines[chunkIndex] = outline;
    }
    return outline;
  }
}
