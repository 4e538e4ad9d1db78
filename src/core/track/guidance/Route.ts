import { isRadiusExact } from '../../guidance/certainty';
import { computePlaneDistanceM, type PlaneVector } from '../../math/planeVector';
import { isSamePosition } from '../elevators';
import { computeGapErrorM } from '../positionError';
import { hasFix, Trail, type TrailPoint } from '../Trail';

/** After a long gap, the user may be out of sight of `previous`. */
export function isLongGap(previous: TrailPoint, point: TrailPoint): boolean {
  return (
    point.isAfterGap &&
    !isRadiusExact(
      Math.max(computeGapErrorM(previous, point), computePlaneDistanceM(previous, point)),
    )
  );
}

/** Returns the last index of the ascending `values` that is at most `limit`, or else 0. */
function findLastIndexUpTo(values: readonly number[], limit: number): number {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (values[middleIndex] <= limit) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return lowIndex;
}

export interface LongGap {
  /** The first vertex after the gap. */
  readonly vertexIndex: number;
  /** The progress of the last vertex with a fix before the gap, or 0. */
  readonly lastFixM: number;
}

/** The polyline to follow. A `progressM` is a horizontal distance along it from its first vertex. */
export class Route {
  readonly vertices = new Trail();
  /** In the order of travel. */
  readonly longGaps: LongGap[] = [];
  private readonly progressesM: number[] = [];
  /** The number of trail points between the first vertex and each vertex. It ascends in both directions. */
  private readonly trailOffsets: number[] = [];
  private readonly trailIndices: number[] = [];
  /** The number of trail points that cut loops have removed before each vertex. */
  private readonly omittedPointCounts: number[] = [];
  private lastVertex: TrailPoint | null = null;
  private lastFixM = 0;
  private endsInStandstill = false;

  /** Of consecutive points at one position, only the first and last become vertices. */
  appendVertex(point: TrailPoint, trailIndex: number): void {
    const previous = this.lastVertex;
    const skippedCount = Math.abs(trailIndex - (this.trailIndices.at(-1) ?? trailIndex)) - 1;
    const omittedPointCount = (this.omittedPointCounts.at(-1) ?? 0) + Math.max(0, skippedCount);
    const isStandstill = previous !== null && !point.isAfterGap && isSamePosition(previous, point);
    if (isStandstill && this.endsInStandstill) {
      this.vertices.setPoint(this.getLastIndex(), point);
    } else {
      this.progressesM.push(
        previous === null ? 0 : this.getLengthM() + computePlaneDistanceM(previous, point),
      );
      this.vertices.appendPoint(point);
    }
    const vertexIndex = this.getLastIndex();
    this.trailIndices[vertexIndex] = trailIndex;
    this.omittedPointCounts[vertexIndex] = omittedPointCount;
    this.trailOffsets[vertexIndex] = Math.abs(trailIndex - this.trailIndices[0]);
    if (previous !== null && isLongGap(previous, point)) {
      this.longGaps.push({ vertexIndex, lastFixM: this.lastFixM });
    }
    this.lastFixM = hasFix(point) ? this.getLengthM() : this.lastFixM;
    this.lastVertex = point;
    this.endsInStandstill = isStandstill;
  }

  getLastIndex(): number {
    return this.progressesM.length - 1;
  }

  getLengthM(): number {
    return this.progressesM[this.progressesM.length - 1];
  }

  getProgressM(vertexIndex: number): number {
    return this.progressesM[vertexIndex];
  }

  getTrailIndex(vertexIndex: number): number {
    return this.trailIndices[vertexIndex];
  }

  /** Returns the number of trail points in the loops that are cut after `vertexIndex`. */
  countOmittedPoints(vertexIndex: number): number {
    return this.omittedPointCounts[this.getLastIndex()] - this.omittedPointCounts[vertexIndex];
  }

  /** Returns the last vertex at or before `progressM`, and 0 for a negative value. */
  findVertexIndex(progressM: number): number {
    return findLastIndexUpTo(this.progressesM, progressM);
  }

  /** Returns the last vertex that the route passes before or at `trailIndex`. */
  convertToVertexIndex(trailIndex: number): number {
    return findLastIndexUpTo(this.trailOffsets, Math.abs(trailIndex - this.trailIndices[0]));
  }

  getVertexAt(progressM: number): TrailPoint {
    return this.vertices.getPoint(this.findVertexIndex(progressM));
  }

  /** A `progressM` outside the route gives its nearer end. */
  getPositionAt(progressM: number): PlaneVector {
    const { progressesM, vertices } = this;
    const index = this.findVertexIndex(progressM);
    const start = vertices.getPosition(index);
    if (index === this.getLastIndex() || progressM < 0) {
      return start;
    }
    const end = vertices.getPosition(index + 1);
    const fraction =
      (progressM - progressesM[index]) / (progressesM[index + 1] - progressesM[index]);
    return {
      eastM: start.eastM + fraction * (end.eastM - start.eastM),
      northM: start.northM + fraction * (end.northM - start.northM),
    };
  }
}
