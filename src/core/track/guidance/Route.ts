import {
  addPlaneVectors,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../../math/planeVector';
import { isSamePosition } from '../elevators';
import { computeGapErrorM } from '../positionError';
import { Trail, type TrailPoint } from '../Trail';

/** A design choice: with a gap error above 30 m, the user may be out of sight of the trail. */
const MAXIMUM_SHORT_GAP_ERROR_M = 30;

export function isLongGap(previous: TrailPoint, point: TrailPoint): boolean {
  return point.isAfterGap && computeGapErrorM(previous, point) > MAXIMUM_SHORT_GAP_ERROR_M;
}

/** The polyline to follow. A `progressM` is a horizontal distance along it from its first vertex. */
export class Route {
  readonly vertices = new Trail();
  /** The first vertex after each long gap, in ascending order. */
  readonly longGapVertexIndices: number[] = [];
  private readonly progressesM: number[] = [];
  private readonly trailIndices: number[] = [];
  private lastVertex: TrailPoint | null = null;
  private endsInStandstill = false;

  /** Of consecutive points at one position, only the first and last become vertices. */
  appendVertex(point: TrailPoint, trailIndex: number): void {
    const previous = this.lastVertex;
    const isStandstill = previous !== null && !point.isAfterGap && isSamePosition(previous, point);
    if (isStandstill && this.endsInStandstill) {
      this.vertices.setPoint(this.getLastIndex(), point);
      this.trailIndices[this.getLastIndex()] = trailIndex;
    } else {
      this.progressesM.push(
        previous === null ? 0 : this.getLengthM() + computePlaneDistanceM(previous, point),
      );
      this.trailIndices.push(trailIndex);
      this.vertices.appendPoint(point);
    }
    if (previous !== null && isLongGap(previous, point)) {
      this.longGapVertexIndices.push(this.getLastIndex());
    }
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

  /** Returns the last vertex at or before `progressM`, and 0 for a negative value. */
  findVertexIndex(progressM: number): number {
    return this.findLastIndex((index) => this.progressesM[index] <= progressM);
  }

  /** Returns the progress at which the route passes `trailIndex`. */
  findProgressM(trailIndex: number): number {
    const [firstIndex] = this.trailIndices;
    const offset = Math.abs(trailIndex - firstIndex);
    return this.progressesM[
      this.findLastIndex((index) => Math.abs(this.trailIndices[index] - firstIndex) <= offset)
    ];
  }

  getVertexAt(progressM: number): TrailPoint {
    return this.vertices.getPoint(this.findVertexIndex(progressM));
  }

  /** A `progressM` outside the route gives its nearer end. */
  getPositionAt(progressM: number): PlaneVector {
    const index = this.findVertexIndex(progressM);
    const start = this.vertices.getPoint(index);
    if (index === this.getLastIndex() || progressM < 0) {
      return start;
    }
    const segment = subtractPlaneVectors(this.vertices.getPoint(index + 1), start);
    const lengthM = this.progressesM[index + 1] - this.progressesM[index];
    return addPlaneVectors(start, segment, (progressM - this.progressesM[index]) / lengthM);
  }

  /** Binary search. `predicate` must hold for a prefix of the vertices. */
  private findLastIndex(predicate: (index: number) => boolean): number {
    let lowIndex = 0;
    let highIndex = this.getLastIndex();
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex + 1) >> 1;
      if (predicate(middleIndex)) {
        lowIndex = middleIndex;
      } else {
        highIndex = middleIndex - 1;
      }
    }
    return lowIndex;
  }
}
