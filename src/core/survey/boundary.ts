import { computePlaneOffset } from '../geodesy/computePlaneOffset';
import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import {
  addPlaneVectors,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
} from '../math/planeVector';
import { MINIMUM_POLYGON_POINT_COUNT } from '../measure/computePolygonArea';
import { listSegments, type Segment } from '../measure/polyline';
import type { SlicedWork } from '../state/SlicedWork';
import { simplifyPolyline } from '../track/drawing/simplifyPolyline';

/** Bounds the search for crossings, which is quadratic. */
export const MAXIMUM_VERTEX_COUNT = 5000;
/** Within this distance of its origin, the tangent plane changes an area by less than 0.004%. */
const MAXIMUM_EXTENT_M = 50_000;
const MINIMUM_AREA_M2 = 0.005;
/** Design value: pauses and an overshot start leave loops of less than 5% of a walked area. */
const MAXIMUM_LOOP_FRACTION = 0.05;
/** Design value: three sides of a square leave a gap of 25% of its perimeter. */
const MAXIMUM_GAP_FRACTION = 0.3;
/** Design value: the sway of a walker, which is no part of a boundary. */
const MINIMUM_WALK_TOLERANCE_M = 0.2;

export interface Boundary {
  /** Relative to the first position. */
  readonly vertices: readonly PlaneVector[];
  /** Horizontal, on the WGS 84 ellipsoid. */
  readonly areaM2: number;
  readonly perimeterM: number;
}

export interface BoundaryFailure {
  readonly failure: 'too_few_points' | 'too_large' | 'no_area' | 'self_intersecting' | 'not_closed';
  /** Empty for `too_large`. */
  readonly vertices: readonly PlaneVector[];
}

export type BoundaryResult = Boundary | BoundaryFailure;

const TOO_LARGE: BoundaryFailure = { failure: 'too_large', vertices: [] };

function computeCrossProduct(first: PlaneVector, second: PlaneVector): number {
  return first.eastM * second.northM - first.northM * second.eastM;
}

/** Positive for a counterclockwise `ring`. */
export function computeSignedAreaM2(ring: readonly PlaneVector[]): number {
  return listSegments(ring, true).reduce(
    (sum, { start, end }) => sum + computeCrossProduct(start, end) / 2,
    0,
  );
}

function computePerimeterM(ring: readonly PlaneVector[]): number {
  return listSegments(ring, true).reduce(
    (sum, { start, end }) => sum + computePlaneDistanceM(start, end),
    0,
  );
}

/** Null for segments that are parallel or do not meet. */
function findIntersection(
  first: Segment<PlaneVector>,
  second: Segment<PlaneVector>,
): PlaneVector | null {
  const firstDirection = subtractPlaneVectors(first.end, first.start);
  const secondDirection = subtractPlaneVectors(second.end, second.start);
  const startOffset = subtractPlaneVectors(second.start, first.start);
  const determinant = computeCrossProduct(firstDirection, secondDirection);
  const firstFraction = computeCrossProduct(startOffset, secondDirection) / determinant;
  const secondFraction = computeCrossProduct(startOffset, firstDirection) / determinant;
  const isOnBoth =
    firstFraction >= 0 && firstFraction <= 1 && secondFraction >= 0 && secondFraction <= 1;
  return isOnBoth ? addPlaneVectors(first.start, firstDirection, firstFraction) : null;
}

/** Cuts the closed line through `vertices` into rings, at each place where it meets itself. */
function* splitIntoRings(vertices: readonly PlaneVector[]): SlicedWork<PlaneVector[][]> {
  const rings: PlaneVector[][] = [];
  const path = [vertices[0]];
  for (const [sideIndex, { end }] of listSegments(vertices, true).entries()) {
    // The last segment of `path` is skipped, because it shares a vertex with the new one.
    for (let index = path.length - 3; index >= 0; index--) {
      const intersection = findIntersection(
        { start: path[index], end: path[index + 1] },
        { start: path[path.length - 1], end },
      );
      if (intersection !== null) {
        rings.push([intersection, ...path.splice(index + 1)]);
        path.push(intersection);
      }
    }
    path.push(end);
    yield sideIndex / vertices.length;
  }
  return [...rings, path];
}

/** Null when a position is beyond `MAXIMUM_EXTENT_M`. */
function* projectPositions(positions: readonly LatLon[]): SlicedWork<PlaneVector[] | null> {
  const offsets: PlaneVector[] = [];
  for (const position of positions) {
    if (computeSphericalDistanceM(positions[0], position) > MAXIMUM_EXTENT_M) {
      return null;
    }
    offsets.push(computePlaneOffset(positions[0], position));
    yield 0;
  }
  return offsets;
}

function measureRing(vertices: readonly PlaneVector[]): Boundary {
  return {
    vertices,
    areaM2: Math.abs(computeSignedAreaM2(vertices)),
    perimeterM: computePerimeterM(vertices),
  };
}

/** The largest ring, if the others together have at most `maximumLoopFraction` of its area. */
function* measureLargestRing(
  vertices: readonly PlaneVector[],
  maximumLoopFraction: number,
): SlicedWork<BoundaryResult> {
  if (vertices.length > MAXIMUM_VERTEX_COUNT) {
    return TOO_LARGE;
  }
  const rings = (yield* splitIntoRings(vertices)).map(measureRing);
  const [largestRing, ...loops] = rings.sort((first, second) => second.areaM2 - first.areaM2);
  if (largestRing.areaM2 < MINIMUM_AREA_M2) {
    return { failure: 'no_area', vertices };
  }
  const loopAreaM2 = loops.reduce((sum, { areaM2 }) => sum + areaM2, 0);
  return loopAreaM2 > MINIMUM_AREA_M2 + maximumLoopFraction * largestRing.areaM2
    ? { failure: 'self_intersecting', vertices }
    : largestRing;
}

/** Joins `corners` in their order. The result has one vertex for each. */
export function* measureCorners(corners: readonly LatLon[]): SlicedWork<BoundaryResult> {
  const vertices = yield* projectPositions(corners);
  if (vertices === null) {
    return TOO_LARGE;
  }
  if (vertices.length < MINIMUM_POLYGON_POINT_COUNT) {
    return { failure: 'too_few_points', vertices };
  }
  const result = yield* measureLargestRing(vertices, 0);
  return 'failure' in result ? result : measureRing(vertices);
}

/** Measures the loop that `positions` enclose, without the way to it and the noise of `accuracyM`. */
export function* measureWalk(
  positions: readonly LatLon[],
  accuracyM: number,
): SlicedWork<BoundaryResult> {
  const offsets = yield* projectPositions(positions);
  if (offsets === null) {
    return TOO_LARGE;
  }
  const vertices = simplifyPolyline(offsets, Math.max(MINIMUM_WALK_TOLERANCE_M, accuracyM / 4));
  if (vertices.length < MINIMUM_POLYGON_POINT_COUNT) {
    return { failure: 'not_closed', vertices };
  }
  const gapM = computePlaneDistanceM(vertices[0], vertices[vertices.length - 1]);
  return gapM > MAXIMUM_GAP_FRACTION * computePerimeterM(vertices)
    ? { failure: 'not_closed', vertices }
    : yield* measureLargestRing(vertices, MAXIMUM_LOOP_FRACTION);
}
