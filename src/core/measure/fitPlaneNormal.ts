import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeNorm,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../math/vector3';

const ITERATION_COUNT = 32;
/** Points are collinear when their variance across the line is below this share of the total. */
const MINIMUM_VARIANCE_RATIO = 1e-8;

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
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const [x, y, z] = adjugateRows.map((row) => computeDotProduct(row, normal));
    normal = normalizeVector({ x, y, z });
  }
  return normal;
}
