import {
  addVectors,
  computeCentroid,
  computeCrossProduct,
  computeDotProduct,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../math/vector3';

/**
 * Returns how evenly `points` extend in three dimensions, whatever their centre and scale: 1 for a
 * sphere, 2/3 for a hemisphere and 0 for a plane. It is the harmonic mean of the eigenvalues of
 * their scatter matrix, divided by the arithmetic mean.
 */
export function computeSphericity(points: readonly Vector3[]): number {
  const centroid = computeCentroid(points);
  let rowX = ZERO_VECTOR;
  let rowY = ZERO_VECTOR;
  let rowZ = ZERO_VECTOR;
  for (const point of points) {
    const deviation = subtractVectors(point, centroid);
    rowX = addVectors(rowX, scaleVector(deviation, deviation.x));
    rowY = addVectors(rowY, scaleVector(deviation, deviation.y));
    rowZ = addVectors(rowZ, scaleVector(deviation, deviation.z));
  }
  const trace = rowX.x + rowY.y + rowZ.z;
  const determinant = computeDotProduct(rowX, computeCrossProduct(rowY, rowZ));
  const principalMinorSum =
    computeCrossProduct(rowY, rowZ).x +
    computeCrossProduct(rowZ, rowX).y +
    computeCrossProduct(rowX, rowY).z;
  return principalMinorSum > 0 ? (9 * determinant) / (principalMinorSum * trace) : 0;
}
