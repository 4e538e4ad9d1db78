/**
 * The rows of the augmented matrix [N | b] of the system N x = b, where N is symmetric and positive
 * semi-definite. Only the elements on and above the diagonal are read and written.
 */
export type NormalEquations = number[][];

// A pivot below these fractions of its original diagonal element counts as 0. Both are margins above
// the rounding error of double precision, 2e-16.
const DEFAULT_PIVOT_TOLERANCE = 1e-10;
const LEAST_SQUARES_PIVOT_TOLERANCE = 1e-12;

export function createNormalEquations(unknownCount: number): NormalEquations {
  const emptyRow = new Array<number>(unknownCount + 1).fill(0);
  return emptyRow.slice(1).map(() => emptyRow.slice());
}

/** Adds the equation `coefficients` · x = `value` to `rows`. Trailing zeros are optional. */
export function accumulateEquation(
  rows: NormalEquations,
  coefficients: readonly number[],
  value: number,
  weight: number,
): void {
  const rightColumnIndex = rows.length;
  // The outer loop is over columns, so that the zeros near the end skip the longest inner loops.
  for (let columnIndex = 0, count = coefficients.length; columnIndex < count; columnIndex++) {
    const factor = weight * coefficients[columnIndex];
    if (factor !== 0) {
      for (let rowIndex = 0; rowIndex <= columnIndex; rowIndex++) {
        rows[rowIndex][columnIndex] += factor * coefficients[rowIndex];
      }
      rows[columnIndex][rightColumnIndex] += factor * value;
    }
  }
}

/**
 * Gaussian elimination in place, for any number of right-hand columns. A row that depends on the
 * rows above it becomes zero.
 */
export function triangulateEquations(
  rows: NormalEquations,
  pivotTolerance = DEFAULT_PIVOT_TOLERANCE,
): void {
  const diagonal = rows.map((row, index) => row[index]);
  const rowCount = rows.length;
  for (let pivotIndex = 0; pivotIndex < rowCount; pivotIndex++) {
    const pivotRow = rows[pivotIndex];
    const pivot = pivotRow[pivotIndex];
    const columnCount = pivotRow.length;
    if (!(pivot > pivotTolerance * diagonal[pivotIndex])) {
      pivotRow.fill(0);
      continue;
    }
    for (let rowIndex = pivotIndex + 1; rowIndex < rowCount; rowIndex++) {
      const row = rows[rowIndex];
      const factor = pivotRow[rowIndex] / pivot;
      for (let columnIndex = rowIndex; columnIndex < columnCount; columnIndex++) {
        row[columnIndex] -= factor * pivotRow[columnIndex];
      }
    }
  }
}

/** Solves triangulated equations for one right-hand column. An undetermined unknown is 0. */
export function solveTriangularEquations(
  rows: NormalEquations,
  rightColumnIndex = rows.length,
): number[] {
  const rowCount = rows.length;
  const unknowns = new Array<number>(rowCount).fill(0);
  for (let rowIndex = rowCount - 1; rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    let remainder = row[rightColumnIndex];
    for (let columnIndex = rowIndex + 1; columnIndex < rowCount; columnIndex++) {
      remainder -= row[columnIndex] * unknowns[columnIndex];
    }
    unknowns[rowIndex] = row[rowIndex] === 0 ? 0 : remainder / row[rowIndex];
  }
  return unknowns;
}

/** `matrix` must be symmetric and positive definite. */
export function invertSymmetricMatrix(matrix: readonly (readonly number[])[]): number[][] {
  const rows = matrix.map((row, rowIndex) =>
    row.concat(row.map((_element, columnIndex) => (columnIndex === rowIndex ? 1 : 0))),
  );
  triangulateEquations(rows);
  return rows.map((_row, index) => solveTriangularEquations(rows, rows.length + index));
}

/** One equation: the dot product of `coefficients` and the unknowns equals `value`. */
export interface LinearEquation {
  readonly coefficients: readonly number[];
  readonly value: number;
}

/** Returns the unknowns that minimise the squared residuals, or null if they are not unique. */
export function solveLeastSquares(equations: readonly LinearEquation[]): number[] | null {
  if (equations.length === 0) {
    return null;
  }
  const rows = createNormalEquations(equations[0].coefficients.length);
  for (const { coefficients, value } of equations) {
    accumulateEquation(rows, coefficients, value, 1);
  }
  triangulateEquations(rows, LEAST_SQUARES_PIVOT_TOLERANCE);
  const isSingular = rows.some((row, index) => row[index] === 0);
  return isSingular ? null : solveTriangularEquations(rows);
}
