import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeMedian } from '../../math/statistics';
import {
  createNormalEquations,
  invertSymmetricMatrix,
  type NormalEquations,
  solveTriangularEquations,
  triangulateEquations,
} from './normalEquations';

// A Kalman update that tolerates outliers: iteratively reweighted least squares with the Cauchy loss
// (Holland and Welsch, 1977) over the filter's prediction and a batch of measurements.

export interface Measurement {
  /** The derivative by each state of `MeasurementBatch.stateIndices`. */
  readonly coefficients: readonly number[];
  /** The measured minus the predicted value. */
  readonly innovation: number;
  readonly standardDeviation: number;
}

export interface MeasurementBatch {
  readonly stateIndices: readonly number[];
  readonly measurements: readonly Measurement[];
  /** Maps a residual, in standard deviations, to a weight in [0, 1]. */
  readonly computeWeight: (normalizedResidual: number) => number;
}

export interface RobustFit {
  readonly stateIndices: readonly number[];
  /** Of each measurement after the fit, in standard deviations. */
  readonly normalizedResiduals: readonly number[];
  /** The spread of the residuals relative to the stated standard deviations. At least 1. */
  readonly scale: number;
  /** The weighted measurements, without the prediction. */
  readonly equations: NormalEquations;
}

const ITERATION_COUNT = 4;

/** The standard deviation of a normal distribution divided by its median absolute value. */
const MEDIAN_TO_STANDARD_DEVIATION = 1.4826;

/** The weight is one half at a residual of `halfWeightResidual`. */
export function computeCauchyWeight(residual: number, halfWeightResidual: number): number {
  const ratio = residual / halfWeightResidual;
  return 1 / (1 + ratio * ratio);
}

function estimateScale(normalizedResiduals: readonly number[]): number {
  return Math.max(
    1,
    MEDIAN_TO_STANDARD_DEVIATION * computeMedian(normalizedResiduals.map(Math.abs)),
  );
}

function computeNormalizedResidual(
  measurement: Measurement,
  corrections: readonly number[],
): number {
  const { coefficients } = measurement;
  let residual = measurement.innovation;
  for (let index = 0, count = corrections.length; index < count; index++) {
    residual -= coefficients[index] * corrections[index];
  }
  return residual / measurement.standardDeviation;
}

function accumulateMeasurement(
  equations: NormalEquations,
  measurement: Measurement,
  weight: number,
): void {
  const { coefficients, innovation, standardDeviation } = measurement;
  const information = weight / (standardDeviation * standardDeviation);
  const count = coefficients.length;
  for (let rowIndex = 0; rowIndex < count; rowIndex++) {
    const factor = information * coefficients[rowIndex];
    if (factor !== 0) {
      const row = equations[rowIndex];
      for (let columnIndex = rowIndex; columnIndex < count; columnIndex++) {
        row[columnIndex] += factor * coefficients[columnIndex];
      }
      row[count] += factor * innovation;
    }
  }
}

function solveWithPrior(
  equations: NormalEquations,
  priorInformation: readonly number[][],
): number[] {
  const rows = equations.map((row, rowIndex) => {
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

/** Weights the measurements by their agreement with each other and with `filter`, which is not changed. */
export function fitMeasurements(filter: KalmanFilter, batch: MeasurementBatch): RobustFit {
  const { stateIndices, measurements, computeWeight } = batch;
  const priorInformation = invertSymmetricMatrix(
    stateIndices.map((rowIndex) =>
      stateIndices.map((columnIndex) => filter.getCovariance(rowIndex, columnIndex)),
    ),
  );
  let normalizedResiduals = measurements.map(
    ({ innovation, standardDeviation }) => innovation / standardDeviation,
  );
  let equations: NormalEquations = [];
  let scale = 1;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    scale = estimateScale(normalizedResiduals);
    equations = createNormalEquations(stateIndices.length);
    for (let index = 0; index < measurements.length; index++) {
      accumulateMeasurement(
        equations,
        measurements[index],
        computeWeight(normalizedResiduals[index] / scale),
      );
    }
    const corrections = solveWithPrior(equations, priorInformation);
    normalizedResiduals = measurements.map((measurement) =>
      computeNormalizedResidual(measurement, corrections),
    );
  }
  return { stateIndices, normalizedResiduals, scale, equations };
}

/**
 * Updates `filter`, with every measurement variance multiplied by `varianceFactor`. Triangulation
 * turns the batch into one independent measurement per state, with the same information.
 */
export function applyFit(filter: KalmanFilter, fit: RobustFit, varianceFactor: number): void {
  const { stateIndices } = fit;
  const rows = fit.equations.map((row) => row.slice());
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
