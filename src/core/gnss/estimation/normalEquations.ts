/**
 * The rows of the augmented matrix [N | b] of the system N x = b, where N is symmetric and positive
 * semi-definite. Only the elements on and above the diagonal are read and written.
 */
export type NormalEquations = number[][];

/** A pivot below this fraction of its original diagonal element is rounding error. */
const MINIMUM_RELATIVE_PIVOT = 1e-10;

export function createNormalEquations(unknownCount: number): NormalEquations {
  const emptyRow = new Array<number>(unknownCount + 1).fill(0);
  return emptyRow.slice(1).map(() => emptyRow.slice());
}

/**
 * Gaussian elimination in place, for any number of right-hand columns. A row that depends on the
 * rows above it becomes zero.
 */
export function triangulateEquations(rows: NormalEquations): void {
  const diagonal = rows.map((row, index) => row[index]);
  const rowCount = rows.length;
  for (let pivotIndex = 0; pivotIndex < rowCount; pivotIndex++) {
    const pivotRow = rows[pivotIndex];
    const pivot = pivotRow[pivotIndex];
    const columnCount = pivotRow.length;
    if (!(pivot > MINIMUM_RELATIVE_PIVOT * diagonal[pivotIndex])) {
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
