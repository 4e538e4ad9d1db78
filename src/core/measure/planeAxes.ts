import { computeCrossProduct, normalizeVector, type Vector3 } from '../math/vector3';

export interface PlanePoint {
  readonly x: number;
  readonly y: number;
}

/** Returns two orthonormal vectors that are perpendicular to the unit vector `normal`. */
export function computePlaneAxes(normal: Vector3): [Vector3, Vector3] {
  const nonParallelAxis = Math.abs(normal.y) < 0.5 ? { x: 0, y: 1, z: 0 } : { x: 1, y: 0, z: 0 };
  const firstAxis = normalizeVector(computeCrossProduct(nonParallelAxis, normal));
  return [firstAxis, computeCrossProduct(normal, firstAxis)];
}
