import { toRadians } from '../math/angles';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../math/vector3';

const POWER_ITERATION_COUNT = 32;
/** Points are collinear when their variance across the line is below this share of the total. */
const MINIMUM_VARIANCE_RATIO = 1e-8;

export interface PlanePoint {
  readonly x: number;
  readonly y: number;
}

type SurfaceType = 'floor' | 'wall' | 'other';

/** Design decision: a wall or a floor may be tilted by 10°, because AR normals are noisy. */
const ALIGNMENT_TOLERANCE_RAD = toRadians(10);
/** Design decision: a horizontal surface less than 1 m below the camera is probably a table. */
const MINIMUM_FLOOR_DEPTH_M = 1;

/**
 * Returns the unit normal, with either sign, of the total-least-squares plane of `centeredPoints`,
 * whose centroid is the origin. Returns null for collinear points.
 */
export function fitPlaneNormal(centeredPoints: readonly Vector3[]): Vector3 | null {
  const [rowX, rowY, rowZ] = (['x', 'y', 'z'] as const).map((axis) =>
    centeredPoints.map((point) => scaleVector(point, point[axis])).reduce(addVectors),
  );
  // The normal is the scatter matrix's eigenvector with the smallest eigenvalue. That is the
  // dominant eigenvector of its adjugate, which power iteration finds.
  const adjugateRows = [
    computeCrossProduct(rowY, rowZ),
    computeCrossProduct(rowZ, rowX),
    computeCrossProduct(rowX, rowY),
  ];
  const largestRow = adjugateRows.reduce((largest, row) =>
    computeNorm(row) > computeNorm(largest) ? row : largest,
  );
  const trace = rowX.x + rowY.y + rowZ.z;
  if (computeNorm(largestRow) <= MINIMUM_VARIANCE_RATIO * trace ** 2) {
    return null;
  }

  let normal = normalizeVector(largestRow);
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration += 1) {
    const [x, y, z] = adjugateRows.map((row) => computeDotProduct(row, normal));
    normal = normalizeVector({ x, y, z });
  }
  return normal;
}

/** Returns two orthonormal vectors that are perpendicular to the unit vector `normal`. */
export function computePlaneAxes(normal: Vector3): [Vector3, Vector3] {
  const nonParallelAxis = Math.abs(normal.y) < 0.5 ? { x: 0, y: 1, z: 0 } : { x: 1, y: 0, z: 0 };
  const firstAxis = normalizeVector(computeCrossProduct(nonParallelAxis, normal));
  return [firstAxis, computeCrossProduct(normal, firstAxis)];
}

export function classifySurface(normal: Vector3, depthBelowCameraM: number): SurfaceType {
  if (Math.abs(normal.y) <= Math.sin(ALIGNMENT_TOLERANCE_RAD)) {
    return 'wall';
  }
  const isFacingUp = normal.y >= Math.cos(ALIGNMENT_TOLERANCE_RAD);
  return isFacingUp && depthBelowCameraM >= MINIMUM_FLOOR_DEPTH_M ? 'floor' : 'other';
}
