/** An integer-preserving change of variables. */
type Transformation =
  | { readonly kind: 'swap'; readonly index: number; readonly otherIndex: number }
  | {
      readonly kind: 'subtract';
      readonly index: number;
      readonly otherIndex: number;
      readonly multiplier: number;
    };

/** The Lovász parameter: a swap must reduce a conditional variance to 90%, which bounds the swaps. */
const SWAP_VARIANCE_FRACTION = 0.9;

/** Only for numbers: once it has seen an array of objects, V8 boxes the numbers of every array. */
function swapElements(elements: number[], index: number, otherIndex: number): void {
  const element = elements[index];
  elements[index] = elements[otherIndex];
  elements[otherIndex] = element;
}

/**
 * Real-valued estimates of integers, transformed so that they are almost uncorrelated and the most
 * precise come first. This is the decorrelation of the LAMBDA method (Teunissen, 1995), with the
 * pivoting of Chang, Yang and Zhou (2005). The covariance is held as its factors L D Lᵀ.
 */
export class IntegerProblem {
  readonly estimates: number[];
  /** L below its diagonal: how much each estimate moves with the residual of each earlier one. */
  readonly regressionRows: number[][];
  /** D: the variance of each estimate once the earlier ones are known. */
  readonly conditionalVariances: number[];
  private readonly transformations: Transformation[] = [];

  /** `covariance` must be symmetric and positive definite. */
  constructor(estimates: readonly number[], covariance: readonly (readonly number[])[]) {
    this.estimates = estimates.slice();
    this.regressionRows = estimates.map(() => []);
    this.conditionalVariances = covariance.map((row, index) => row[index]);
    this.factorizeCovariance(covariance);
    this.reduceCorrelation();
  }

  /** Converts integers of the transformed problem to integers of the original one. */
  restoreIntegers(transformedIntegers: readonly number[]): number[] {
    const integers = transformedIntegers.slice();
    for (let stepIndex = this.transformations.length - 1; stepIndex >= 0; stepIndex--) {
      const step = this.transformations[stepIndex];
      if (step.kind === 'swap') {
        swapElements(integers, step.index, step.otherIndex);
      } else {
        integers[step.index] += step.multiplier * integers[step.otherIndex];
      }
    }
    return integers;
  }

  /** Cholesky factorization that takes the smallest remaining conditional variance next. */
  private factorizeCovariance(covariance: readonly (readonly number[])[]): void {
    const { regressionRows: rows, conditionalVariances: variances } = this;
    const count = rows.length;
    const originalIndices = rows.map((_row, index) => index);
    for (let pivotIndex = 0; pivotIndex < count; pivotIndex++) {
      let smallestIndex = pivotIndex;
      for (let index = pivotIndex + 1; index < count; index++) {
        smallestIndex = variances[index] < variances[smallestIndex] ? index : smallestIndex;
      }
      this.swapEstimates(pivotIndex, smallestIndex);
      swapElements(variances, pivotIndex, smallestIndex);
      swapElements(originalIndices, pivotIndex, smallestIndex);

      const pivotCovariances = covariance[originalIndices[pivotIndex]];
      const scaledPivotRow = rows[pivotIndex].map((element, index) => element * variances[index]);
      for (let rowIndex = pivotIndex + 1; rowIndex < count; rowIndex++) {
        const row = rows[rowIndex];
        let conditionalCovariance = pivotCovariances[originalIndices[rowIndex]];
        for (let index = 0; index < pivotIndex; index++) {
          conditionalCovariance -= row[index] * scaledPivotRow[index];
        }
        const regression = conditionalCovariance / variances[pivotIndex];
        row.push(regression);
        variances[rowIndex] -= regression * conditionalCovariance;
      }
    }
  }

  /** The lattice reduction of Lenstra, Lenstra and Lovász (1982). */
  private reduceCorrelation(): void {
    const { regressionRows: rows, conditionalVariances: variances } = this;
    let index = 1;
    while (index < rows.length) {
      const regression = rows[index][index - 1] - Math.round(rows[index][index - 1]);
      const swappedVariance = variances[index] + regression * regression * variances[index - 1];
      if (swappedVariance < SWAP_VARIANCE_FRACTION * variances[index - 1] && swappedVariance > 0) {
        this.reduceRow(index);
        this.swapWithPrevious(index, swappedVariance);
        index = Math.max(index - 1, 1);
      } else {
        index++;
      }
    }
  }

  /** Subtracts integer multiples of earlier estimates until each regression is in [-0.5, 0.5]. */
  private reduceRow(index: number): void {
    const row = this.regressionRows[index];
    for (let otherIndex = index - 1; otherIndex >= 0; otherIndex--) {
      if (row[otherIndex] >= -0.5 && row[otherIndex] <= 0.5) {
        continue;
      }
      const multiplier = Math.round(row[otherIndex]);
      const otherRow = this.regressionRows[otherIndex];
      for (let columnIndex = 0; columnIndex < otherIndex; columnIndex++) {
        row[columnIndex] -= multiplier * otherRow[columnIndex];
      }
      row[otherIndex] -= multiplier;
      this.estimates[index] -= multiplier * this.estimates[otherIndex];
      this.transformations.push({ kind: 'subtract', index, otherIndex, multiplier });
    }
  }

  /** De Jonge and Tiberius (1996): the factors after two neighbours change order. */
  private swapWithPrevious(index: number, swappedVariance: number): void {
    const { regressionRows: rows, conditionalVariances: variances } = this;
    const previousIndex = index - 1;
    const regression = rows[index][previousIndex];
    const swappedRegression = (regression * variances[previousIndex]) / swappedVariance;
    const varianceRatio = variances[index] / swappedVariance;
    variances[index] = varianceRatio * variances[previousIndex];
    variances[previousIndex] = swappedVariance;
    this.swapEstimates(previousIndex, index);
    rows[previousIndex].pop();
    rows[index].push(swappedRegression);
    for (let rowIndex = index + 1, count = rows.length; rowIndex < count; rowIndex++) {
      const row = rows[rowIndex];
      const first = row[previousIndex];
      const second = row[index];
      row[previousIndex] = swappedRegression * first + varianceRatio * second;
      row[index] = first - regression * second;
    }
  }

  private swapEstimates(index: number, otherIndex: number): void {
    swapElements(this.estimates, index, otherIndex);
    const rows = this.regressionRows;
    const row = rows[index];
    rows[index] = rows[otherIndex];
    rows[otherIndex] = row;
    this.transformations.push({ kind: 'swap', index, otherIndex });
  }
}
