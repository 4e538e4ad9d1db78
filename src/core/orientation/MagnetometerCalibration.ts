import { type LinearEquation, solveLeastSquares } from '../math/leastSquares';
import { computeCentroid, subtractVectors, type Vector3 } from '../math/vector3';

/** Plain JSON. The corrected field is `softIronMatrix` × (uncalibrated field − `offsetUt`). */
export interface MagnetometerCalibration {
  /** Hard-iron offset along the device's x, y and z axes. */
  readonly offsetUt: [number, number, number];
  /** 3 × 3, row-major. */
  readonly softIronMatrix: number[];
}

export function applyCalibration(
  { offsetUt, softIronMatrix: matrix }: MagnetometerCalibration,
  uncalibratedFieldUt: Vector3,
): Vector3 {
  const x = uncalibratedFieldUt.x - offsetUt[0];
  const y = uncalibratedFieldUt.y - offsetUt[1];
  const z = uncalibratedFieldUt.z - offsetUt[2];
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2] * z,
    y: matrix[3] * x + matrix[4] * y + matrix[5] * z,
    z: matrix[6] * x + matrix[7] * y + matrix[8] * z,
  };
}

const UNKNOWN_COUNT = 9;
const SHAPE_UNKNOWN_COUNT = 5;
/**
 * Weight of the prior that the ellipsoid is a sphere, which keeps the fit stable when the points
 * cover only part of it: an equation's noise (50 µT²) over a typical shape coefficient (0.05).
 */
const SPHERE_PRIOR_WEIGHT = 1000;

const SPHERE_PRIOR: LinearEquation[] = Array.from({ length: SHAPE_UNKNOWN_COUNT }, (_, index) => {
  const coefficients = new Array<number>(UNKNOWN_COUNT).fill(0);
  coefficients[index] = SPHERE_PRIOR_WEIGHT;
  return { coefficients, value: 0 };
});

/**
 * The ellipsoid is pᵀ(I + E)p = 2 gᵀp + k, where E is symmetric with a trace of 0. The unknowns are
 * Exx, Eyy, Exy, Exz, Eyz, gx, gy, gz and k.
 */
function createEllipsoidEquation({ x, y, z }: Vector3): LinearEquation {
  const shapeCoefficients = [z * z - x * x, z * z - y * y, -2 * x * y, -2 * x * z, -2 * y * z];
  return {
    coefficients: [...shapeCoefficients, 2 * x, 2 * y, 2 * z, 1],
    value: x * x + y * y + z * z,
  };
}

/**
 * Returns the square root of the symmetric 3 × 3 matrix A as (3 I + 6 A − A²) / 8, its Taylor
 * series about I. The error is below 0.001 for eigenvalues in [0.8, 1.2].
 */
function computeMatrixSquareRoot(rows: number[][]): number[][] {
  return rows.map((row, rowIndex) =>
    rows.map((column, columnIndex) => {
      const identityElement = rowIndex === columnIndex ? 1 : 0;
      const squareElement = row[0] * column[0] + row[1] * column[1] + row[2] * column[2];
      return (3 * identityElement + 6 * row[columnIndex] - squareElement) / 8;
    }),
  );
}

/**
 * Returns the calibration that maps `fieldsUt` onto a sphere of about the same size, centred on the
 * origin, or null if they determine no ellipsoid.
 */
export function fitEllipsoid(fieldsUt: readonly Vector3[]): MagnetometerCalibration | null {
  // The offset is ten times the radius, so the equations are ill-conditioned without centring.
  const meanUt = computeCentroid(fieldsUt);
  const equations = fieldsUt.map((fieldUt) =>
    createEllipsoidEquation(subtractVectors(fieldUt, meanUt)),
  );
  const solution = solveLeastSquares([...equations, ...SPHERE_PRIOR]);
  if (solution === null) {
    return null;
  }
  const [xx, yy, xy, xz, yz, ...linearTerms] = solution;
  const shapeMatrix = [
    [1 + xx, xy, xz],
    [xy, 1 + yy, yz],
    [xz, yz, 1 - xx - yy],
  ];
  const centerUt = solveLeastSquares(
    shapeMatrix.map((coefficients, index) => ({ coefficients, value: linearTerms[index] })),
  );
  if (centerUt === null) {
    return null;
  }
  return {
    offsetUt: [meanUt.x + centerUt[0], meanUt.y + centerUt[1], meanUt.z + centerUt[2]],
    softIronMatrix: computeMatrixSquareRoot(shapeMatrix).flat(),
  };
}
