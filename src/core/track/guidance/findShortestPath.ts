import { computePlaneDistanceM } from '../../math/planeVector';
import type { SlicedWork } from '../../state/SlicedWork';
import { computeHeightChangeM, isSamePosition, SAME_FLOOR_TOLERANCE_M } from '../elevators';
import { computeDriftVarianceM2, computeGapErrorM } from '../positionError';
import { CHUNK_POINT_COUNT, hasFix, type Trail, type TrailPoint } from '../Trail';

export interface PathRequest {
  readonly startIndex: number;
  /** The path passes each of these that is below `startIndex`. */
  readonly checkpointIndices: readonly number[];
  readonly hasBarometricHeights: boolean;
}

interface Visit {
  readonly index: number;
  readonly point: TrailPoint;
  /** The drift variance accumulated from the start of the trail. */
  readonly driftVarianceM2: number;
  /** The cost of the best path from `point` to the start of the trail. */
  readonly costM: number;
}

// Thresholds without a stated source are design choices, tested only in simulation.
/** Two points in one 2 m grid cell can close a loop. */
const CELL_SIZE_M = 2;
/** 2^25 exceeds the number of cells along a great circle, so cell keys are unique. */
const CELL_ROW_LENGTH = 2 ** 25;
/** Keeps the search linear in the number of points. An elevator adds a few visits per floor. */
const MAXIMUM_VISITS_PER_CELL = 32;
/** A loop is cut only if its ends have at most 10 m of relative error, so are likely in sight. */
const MAXIMUM_RELATIVE_ERROR_M = 10;
const MINIMUM_SAVING_M = 1;
/** 2 cm exceeds the storage resolution of 1 cm. Only elevator anchoring puts visits this close. */
const ELEVATOR_TOLERANCE_M = 0.02;

function computeCellKey({ eastM, northM }: TrailPoint): number {
  return Math.round(northM / CELL_SIZE_M) * CELL_ROW_LENGTH + Math.round(eastM / CELL_SIZE_M);
}

function computeTravelCostM(a: TrailPoint, b: TrailPoint): number {
  return computePlaneDistanceM(a, b) + Math.abs(computeHeightChangeM(a, b));
}

function isSameFloor(a: TrailPoint, b: TrailPoint, hasBarometricHeights: boolean): boolean {
  return hasBarometricHeights
    ? Math.abs(computeHeightChangeM(a, b)) < SAME_FLOOR_TOLERANCE_M
    : hasFix(a) && hasFix(b);
}

function computeRelativeErrorM(earlier: Visit, later: Visit): number {
  return Math.min(
    Math.sqrt(later.driftVarianceM2 - earlier.driftVarianceM2),
    Math.hypot(earlier.point.accuracyM, later.point.accuracyM),
  );
}

function createNextVisit(previous: Visit, point: TrailPoint): Visit {
  const gapCostM = point.isAfterGap ? computeGapErrorM(previous.point, point) : 0;
  return {
    index: previous.index + 1,
    point,
    driftVarianceM2: previous.driftVarianceM2 + computeDriftVarianceM2(previous.point, point),
    costM: previous.costM + computeTravelCostM(previous.point, point) + gapCostM,
  };
}

/** Finds, point by point, the lowest-cost path back to index 0. */
class PathSearch {
  private readonly visitsByCell = new Map<number, Visit[]>();
  private visit: Visit;
  private cellKey: number;

  constructor(
    firstPoint: TrailPoint,
    private readonly hasBarometricHeights: boolean,
  ) {
    this.visit = { index: 0, point: firstPoint, driftVarianceM2: 0, costM: 0 };
    this.cellKey = computeCellKey(firstPoint);
    this.requireLastPoint();
  }

  /** Makes every later path pass the last added point. */
  requireLastPoint(): void {
    this.visitsByCell.clear();
    this.visitsByCell.set(this.cellKey, [this.visit]);
  }

  /** Returns the index that follows `point` on its way back. */
  addPoint(point: TrailPoint): number {
    const previous = this.visit;
    const cellKey = computeCellKey(point);
    const isRiding =
      isSamePosition(previous.point, point) && previous.point.heightM !== point.heightM;
    this.visit = createNextVisit(previous, point);
    if (cellKey === this.cellKey && !isRiding) {
      return previous.index;
    }
    this.cellKey = cellKey;
    const visits = this.visitsByCell.get(cellKey) ?? [];
    let nextIndex = previous.index;
    for (const earlier of visits) {
      const costM = earlier.costM + computeTravelCostM(earlier.point, point);
      if (costM < this.visit.costM - MINIMUM_SAVING_M && this.canCloseLoop(earlier, isRiding)) {
        this.visit = { ...this.visit, costM };
        nextIndex = earlier.index;
      }
    }
    if (visits.length === MAXIMUM_VISITS_PER_CELL) {
      // The first visits have the shortest way back, and the last ones the least drift.
      visits.splice(MAXIMUM_VISITS_PER_CELL / 2, 1);
    }
    visits.push(this.visit);
    this.visitsByCell.set(cellKey, visits);
    return nextIndex;
  }

  private canCloseLoop(earlier: Visit, isRiding: boolean): boolean {
    const { point } = this.visit;
    const isSameElevator =
      isRiding && computePlaneDistanceM(earlier.point, point) < ELEVATOR_TOLERANCE_M;
    return (
      isSameFloor(earlier.point, point, this.hasBarometricHeights) &&
      (isSameElevator || computeRelativeErrorM(earlier, this.visit) <= MAXIMUM_RELATIVE_ERROR_M)
    );
  }
}

/**
 * Returns descending trail indices from `startIndex` to 0. They omit a loop wherever the trail
 * returns to the same cell on the same floor with little drift in between.
 */
export function* findShortestPath(trail: Trail, request: PathRequest): SlicedWork<number[]> {
  const { startIndex } = request;
  const checkpointIndices = new Set(request.checkpointIndices);
  const search = new PathSearch(trail.getPoint(0), request.hasBarometricHeights);
  const nextIndices = new Int32Array(startIndex + 1);
  for (let index = 1; index <= startIndex; index++) {
    nextIndices[index] = search.addPoint(trail.getPoint(index));
    if (checkpointIndices.has(index)) {
      search.requireLastPoint();
    }
    if (index % CHUNK_POINT_COUNT === 0) {
      yield index / startIndex;
    }
  }
  const path = [startIndex];
  for (let index = startIndex; index > 0; index = nextIndices[index]) {
    path.push(nextIndices[index]);
  }
  return path;
}
