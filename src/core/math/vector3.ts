export interface Vector3 {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function computeNorm({ x, y, z }: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** `vector` must have a non-zero norm. */
export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / computeNorm(vector));
}

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

// The unit vectors of an east-north-up frame.
export const EAST: Vector3 = { x: 1, y: 0, z: 0 };
export const NORTH: Vector3 = { x: 0, y: 1, z: 0 };
export const UP: Vector3 = { x: 0, y: 0, z: 1 };

/** Returns `from` at a `fraction` of 0 and `to` at 1. */
export function interpolateVectors(from: Vector3, to: Vector3, fraction: number): Vector3 {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    z: from.z + (to.z - from.z) * fraction,
  };
}

/** `points` must not be empty. */
export function computeCentroid(points: readonly Vector3[]): Vector3 {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}
