import {
  computeCentroid,
  computeDotProduct,
  computeNorm,
  subtractVectors,
  type Vector3,
} from '../math/vector3';
import { computePlaneAxes, fitPlaneNormal, type PlanePoint } from './planes';
import { listSegments, type Segment } from './polyline';

export const MINIMUM_POLYGON_POINT_COUNT = 3;

// A point may be off the plane by 3 cm (hit test noise) or, if more, 10% of the polygon's radius.
const PLANE_TOLERANCE_M = 0.03;
const PLANE_TOLERANCE_RATIO = 0.1;

export type AreaError = 'too_few_points' | 'collinear' | 'non_planar' | 'self_intersecting';
export type AreaResult = { readonly areaM2: number } | { readonly error: AreaError };

/** Positive when `point` is to the left of the segment. */
function computeSide({ start, end }: Segment<PlanePoint>, point: PlanePoint): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function isSplitByLine(segment: Segment<PlanePoint>, line: Segment<PlanePoint>): boolean {
  // Rounding gives collinear points either sign, with a product far below EPSILON.
  return computeSide(line, segment.start) * computeSide(line, segment.end) < -Number.EPSILON;
}

function hasCrossingEdges(edges: readonly Segment<PlanePoint>[]): boolean {
  return edges.some((edge, index) =>
    edges
      .slice(index + 2)
      .some((other) => isSplitByLine(edge, other) && isSplitByLine(other, edge)),
  );
}

function isPlanar(centeredPointsM: readonly Vector3[], normal: Vector3): boolean {
  const radiusM = Math.max(...centeredPointsM.map(computeNorm));
  const toleranceM = Math.max(PLANE_TOLERANCE_M, PLANE_TOLERANCE_RATIO * radiusM);
  return centeredPointsM.every((point) => Math.abs(computeDotProduct(point, normal)) <= toleranceM);
}

/** Applies the shoelace formula in the best-fit plane of `pointsM`. */
export function computePolygonArea(pointsM: readonly Vector3[]): AreaResult {
  if (pointsM.length < MINIMUM_POLYGON_POINT_COUNT) {
    return { error: 'too_few_points' };
  }
  const centroidM = computeCentroid(pointsM);
  const centeredPointsM = pointsM.map((point) => subtractVectors(point, centroidM));
  const normal = fitPlaneNormal(centeredPointsM);
  if (normal === null) {
    return { error: 'collinear' };
  }
  if (!isPlanar(centeredPointsM, normal)) {
    return { error: 'non_planar' };
  }

  const [xAxis, yAxis] = computePlaneAxes(normal);
  const planePoints = centeredPointsM.map((point) => ({
    x: computeDotProduct(point, xAxis),
    y: computeDotProduct(point, yAxis),
  }));
  const edges = listSegments(planePoints, true);
  if (hasCrossingEdges(edges)) {
    return { error: 'self_intersecting' };
  }
  const crossProductSum = edges.reduce(
    (sum, { start, end }) => sum + start.x * end.y - end.x * start.y,
    0,
  );
  return { areaM2: Math.abs(crossProductSum) / 2 };
}
