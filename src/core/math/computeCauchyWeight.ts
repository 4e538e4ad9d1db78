/** The weight is one half at a residual of `halfWeightResidual`. */
export function computeCauchyWeight(residual: number, halfWeightResidual: number): number {
  const ratio = residual / halfWeightResidual;
  return 1 / (1 + ratio * ratio);
}
