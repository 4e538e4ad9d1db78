import type { KalmanFilter } from '../../math/KalmanFilter';
import {
  accumulateEquation,
  createNormalEquations,
  invertSymmetricMatrix,
  type NormalEquations,
  solveTriangularEquations,
  triangulateEquations,
} from '../../math/leastSquares';
import { selectMedian } from './quantiles';

// A Kalman update that tolerates outliers: iteratively reweighted least squares (Holland and Welsch,
// 1977) over the filter's prediction and a batch of measurements.

export interface ObservationEquation {
  /** The derivative by each state of `EquationBatch.stateIndices`. Trailing zeros are optional. */
  readonly coefficients: readonly number[];
  /** The measured minus the predicted value. */
  readonly innovation: number;
  readonly standardDeviation: number;
}

export interface EquationBatch {
  readonly stateIndices: readonly number[];
  readonly equations: readonly ObservationEquation[];
  /** Maps a residual, in standard deviations, to a weight in [0, 1]. */
  readonly computeWeight: (normalizedResidual: number) => number;
}

export interface RobustFit {
  readonly stateIndices: readonly number[];
  /** Each measurement minus its fitted value, in standard deviations. */
  readonly normalizedResiduals: readonly number[];
  /** The spread of the residuals divided by the stated standard deviations. At least 1. */
  readonly scale: number;
  /** The weighted measurements, without the prediction. */
  readonly normalEquations: NormalEquations;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.
const REWEIGHTING_ITERATION_COUNT = 4;

/** The standard deviation of a normal distribution divided by its median absolute value. */
const MEDIAN_TO_STANDARD_DEVIATION = 1.4826;

/** Added to a state's variance: a standard deviation of 1,000 makes its prediction negligible. */
const UNCONSTRAINED_VARIANCE = 1e6;

function estimateScale(normalizedResiduals: readonly number[]): number {
  const medianMagnitude = selectMedian(normalizedResiduals.map(Math.abs));
  return Math.max(1, MEDIAN_TO_STANDARD_DEVIATION * medianMagnitude);
}

function computeNormalizedResidual(
  { coefficients, innovation, standardDeviation }: ObservationEquation,
  corrections: readonly number[],
): number {
  let residual = innovation;
  for (let index = 0, count = coefficients.length; index < count; index++) {
    residual -= coefficients[index] * corrections[index];
  }
  return residual / standardDeviation;
}

function solveWithPrior(
  normalEquations: NormalEquations,
  priorInformation: readonly number[][],
): number[] {
  const rows = normalEquations.map((row, rowIndex) => {
    const sumRow = row.slice();
    const priorRow = priorInformation[rowIndex];
    for (let columnIndex = rowIndex; columnIndex < priorRow.length; columnIndex++) {
      sumRow[columnIndex] += priorRow[columnIndex];
    }
    return sumRow;
  });
  triangulateEquations(rows);
  return solveTriangularEquations(rows);
}

/**
 * Weights the measurements by their agreement with each other and with `filter`, which is not changed.
 * The prediction of `unconstrainedStates` is ignored.
 */
export function fitEquations(
  filter: KalmanFilter,
  { stateIndices, equations, computeWeight }: EquationBatch,
  unconstrainedStates: readonly number[] = [],
): RobustFit {
  const priorInformation = invertSymmetricMatrix(
    stateIndices.map((rowState, rowIndex) => {
      const row = stateIndices.map((columnState) => filter.getCovariance(rowState, columnState));
      row[rowIndex] += unconstrainedStates.includes(rowState) ? UNCONSTRAINED_VARIANCE : 0;
      return row;
    }),
  );
  let normalizedResiduals = equations.map(
    ({ innovation, standardDeviation }) => innovation / standardDeviation,
  );
  let normalEquations: NormalEquations = [];
  let scale = 1;
  for (let iteration = 0; iteration < REWEIGHTING_ITERATION_COUNT; iteration++) {
    scale = estimateScale(normalizedResiduals);
    normalEquations = createNormalEquations(stateIndices.length);
    for (let index = 0; index < equations.length; index++) {
      const weight = computeWeight(normalizedResiduals[index] / scale);
      const { coefficients, innovation, standardDeviation } = equations[index];
      const information = weight / (standardDeviation * standardDeviation);
      accumulateEquation(normalEquations, coefficients, innovation, information);
    }
    const corrections = solveWithPrior(normalEquations, priorInformation);
    normalizedResiduals = equations.map((equation) =>
      computeNormalizedResidual(equation, corrections),
    );
  }
  return { stateIndices, normalizedResiduals, scale, normalEquations };
}

/**
 * Updates `filter`, with every measurement variance multiplied by `varianceFactor`. Triangulation
 * turns the batch into one independent measurement per state, with the same information.
 */
export function applyFit(filter: KalmanFilter, fit: RobustFit, varianceFactor: number): void {
  const { stateIndices } = fit;
  const rows = fit.normalEquations.map((row) => row.slice());
  triangulateEquations(rows);
  const priorStates = stateIndices.map((stateIndex) => filter.getState(stateIndex));
  rows.forEach((row, rowIndex) => {
    const information = row[rowIndex];
    if (information === 0) {
      return;
    }
    const jacobian = new Array<number>(filter.stateCount).fill(0);
    let innovation = row[rows.length] / information;
    for (let index = rowIndex; index < rows.length; index++) {
      const stateIndex = stateIndices[index];
      jacobian[stateIndex] = row[index] / information;
      innovation -= jacobian[stateIndex] * (filter.getState(stateIndex) - priorStates[index]);
    }
    filter.applyMeasurement(jacobian, innovation, varianceFactor / information);
  });
}
