import type { PlaneVector } from '../../../core/math/planeVector';
import {
  computeCentroid,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../../../core/math/vector3';
import { MINIMUM_POLYGON_POINT_COUNT } from '../../../core/measure/computePolygonArea';
import { fitPlaneNormal } from '../../../core/measure/planes';
import { computeSegmentLengthM, listSegments } from '../../../core/measure/polyline';
import type { ScreenPoint, ScreenSize } from '../../../core/projection/screenGeometry';
import { isSurveyedBoundary, type Measurement } from '../../../store/measurements';

const AR_WORLD_UP: Vector3 = { x: 0, y: 1, z: 0 };

function getLongestSideDirection(pointsM: readonly Vector3[]): Vector3 {
  const [{ start, end }] = listSegments(pointsM, true).sort(
    (first, second) => computeSegmentLengthM(second) - computeSegmentLengthM(first),
  );
  return subtractVectors(end, start);
}

/** Shows a floor from above with its longest side horizontal, and a wall upright from `viewerM`. */
function flattenPolygon(pointsM: readonly Vector3[], viewerM: Vector3): PlaneVector[] {
  const centroidM = computeCentroid(pointsM);
  const centeredPointsM = pointsM.map((point) => subtractVectors(point, centroidM));
  const planeNormal = fitPlaneNormal(centeredPointsM);
  if (planeNormal === null) {
    return [];
  }
  const isFloor = Math.abs(planeNormal.y) > Math.SQRT1_2;
  const towardViewer = isFloor ? AR_WORLD_UP : subtractVectors(viewerM, centroidM);
  const normal = scaleVector(
    planeNormal,
    computeDotProduct(planeNormal, towardViewer) < 0 ? -1 : 1,
  );
  const rightward = isFloor
    ? getLongestSideDirection(pointsM)
    : computeCrossProduct(AR_WORLD_UP, normal);
  const upAxis = normalizeVector(computeCrossProduct(normal, rightward));
  const rightAxis = computeCrossProduct(upAxis, normal);
  return centeredPointsM.map((point) => ({
    eastM: computeDotProduct(point, rightAxis),
    northM: computeDotProduct(point, upAxis),
  }));
}

/**
 * The true shape of an area, or no vertex for any other measurement. Only a surveyed boundary has
 * a north; otherwise `eastM` is to the right of the plan and `northM` toward its top.
 */
export function listPlanVertices(measurement: Measurement): readonly PlaneVector[] {
  const { kind, points, planVertices = [], photoCamera } = measurement;
  if (kind !== 'area' || points.length < MINIMUM_POLYGON_POINT_COUNT) {
    return planVertices;
  }
  return isSurveyedBoundary(measurement)
    ? points.map(({ x, z }) => ({ eastM: x, northM: -z }))
    : flattenPolygon(points, photoCamera?.positionM ?? ZERO_VECTOR);
}

interface PlanFrame extends ScreenSize {
  readonly margin: number;
  /** Limits the scale of a very small shape. */
  readonly minimumExtentM?: number;
}

/** Centres `vertices` in the frame, north up. `scale` is in dp per metre. */
export function fitVertices(
  vertices: readonly PlaneVector[],
  { width, height, margin, minimumExtentM = 0.01 }: PlanFrame,
): { points: ScreenPoint[]; scale: number } {
  const eastsM = vertices.map(({ eastM }) => eastM);
  const northsM = vertices.map(({ northM }) => northM);
  const [westEdgeM, eastEdgeM] = [Math.min(...eastsM), Math.max(...eastsM)];
  const [southEdgeM, northEdgeM] = [Math.min(...northsM), Math.max(...northsM)];
  const scale = Math.min(
    (width - 2 * margin) / Math.max(eastEdgeM - westEdgeM, minimumExtentM),
    (height - 2 * margin) / Math.max(northEdgeM - southEdgeM, minimumExtentM),
  );
  const points = vertices.map(({ eastM, northM }) => ({
    x: width / 2 + (eastM - (westEdgeM + eastEdgeM) / 2) * scale,
    y: height / 2 - (northM - (southEdgeM + northEdgeM) / 2) * scale,
  }));
  return { points, scale };
}
