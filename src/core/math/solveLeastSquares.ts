/** One equation: the dot product of `coefficients` and the unknowns equals `value`. */
export interface LinearEquation {
  readonly coefficients: readonly number[];
  readonly value: number;
}

/** A pivot below this fraction of its original diagonal element indicates a singular system. */
const MINIMUM_RELATIVE_PIVOT = 1e-12;

/** Returns the augmented matrix [AᵀA | Aᵀb]. */
function buildNormalEquations(equations: readonly LinearEquation[]): number[][] {
  const unknownCount = equations[0].coefficients.length;
  const rows = equations[0].coefficients.map(() => new Array<number>(unknownCount + 1).fill(0));
  for (const { coefficients, value } of equations) {
    rows.forEach((row, rowIndex) => {
      const coefficient = coefficients[rowIndex];
      for (let columnIndex = 0; columnIndex < unknownCount; columnIndex++) {
        row[columnIndex] += coefficient * coefficients[columnIndex];
      }
      row[unknownCount] += coefficient * value;
    });
  }
  return rows;
}

/** Returns the unknowns that minimise the squared residuals, or null if they are not unique. */
export function solveLeastSquares(equations: readonly LinearEquation[]): number[] | null {
  if (equations.length === 0) {
    return null;
  }
  let rows = buildNormalEquations(equations);
  const diagonal = rows.map((row, index) => row[index]);
  // Gauss-Jordan elimination. AᵀA is positive semi-definite, so it needs no row exchanges.
  for (let pivotIndex = 0; pivotIndex < rows.length; pivotIndex++) {
    const pivot = rows[pivotIndex][pivotIndex];
    if (!(pivot > MINIMUM_RELATIVE_PIVOT * diagonal[pivotIndex])) {
      return null;
    }
    const pivotRow = rows[pivotIndex].map((element) => element / pivot);
    rows = rows.map((row) =>
      row.map((element, columnIndex) => element - row[pivotIndex] * pivotRow[columnIndex]),
    );
    rows[pivotIndex] = pivotRow;
  }
  return rows.map((row) => row[row.length - 1]);
}
