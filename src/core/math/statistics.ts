export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

// Each function below returns NaN for an empty `values` array.

export function computeMean(values: readonly number[]): number {
  return computeSum(values) / values.length;
}

export function computeRootMeanSquare(values: readonly number[]): number {
  return Math.sqrt(computeMean(values.map((value) => value * value)));
}

/** `percent` is in [0, 100]. Interpolates linearly between the two nearest ranks. */
export function computePercentile(values: readonly number[], percent: number): number {
  const sortedValues = [...values].sort((a, b) => a - b);
  const rank = (percent / 100) * (sortedValues.length - 1);
  const lowerValue = sortedValues[Math.floor(rank)];
  const upperValue = sortedValues[Math.ceil(rank)];
  return lowerValue + (upperValue - lowerValue) * (rank % 1);
}

export function computeMedian(values: readonly number[]): number {
  return computePercentile(values, 50);
}

/** The weight is one half at a residual of `halfWeightResidual`. */
export function computeCauchyWeight(residual: number, halfWeightResidual: number): number {
  const ratio = residual / halfWeightResidual;
  return 1 / (1 + ratio * ratio);
}
