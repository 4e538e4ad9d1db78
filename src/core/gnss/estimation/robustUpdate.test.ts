import { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { applyFit, fitEquations } from './robustUpdate';

/** State 2 is correlated with state 0 and is never measured. */
function createFilter() {
  const filter = new KalmanFilter(3);
  [0, 1, 2].forEach((index) => filter.resetState(index, 0, 10));
  filter.addScaledState(2, 0, 0.5);
  return filter;
}

function listEstimates(filter) {
  return [0, 1, 2].flatMap((index) => [filter.getState(index), filter.getStandardDeviation(index)]);
}

test.each([
  [
    'determine both states',
    [
      [1, 0],
      [1, 1],
      [2, -1],
    ],
  ],
  [
    'determine only the sum of two states',
    [
      [1, 1],
      [2, 2],
      [1, 1],
    ],
  ],
])('with unit weights, equations that %s act like sequential Kalman updates', (_name, rows) => {
  const equations = rows.map((coefficients, index) => ({
    coefficients,
    innovation: 3 - index,
    standardDeviation: 1 + index,
  }));
  const sequential = createFilter();
  for (const {
    coefficients: [first, second],
    innovation,
    standardDeviation,
  } of equations) {
    const predicted = first * sequential.getState(0) + second * sequential.getState(1);
    sequential.applyMeasurement([first, second, 0], innovation - predicted, standardDeviation ** 2);
  }
  const filter = createFilter();
  applyFit(
    filter,
    fitEquations(filter, { stateIndices: [0, 1], equations, computeWeight: () => 1 }),
    1,
  );
  expect(listEstimates(filter)).toEqual(
    listEstimates(sequential).map((value) => expect.closeTo(value, 9)),
  );
});

test('Cauchy weights remove the effect of a gross outlier', () => {
  const filter = createFilter();
  const fit = fitEquations(filter, {
    stateIndices: [0],
    equations: [4.9, 5, 5.1, 5, 1e6].map((innovation) => ({
      coefficients: [1],
      innovation,
      standardDeviation: 0.1,
    })),
    computeWeight: (residual) => computeCauchyWeight(residual, 2),
  });
  applyFit(filter, fit, 1);
  expect(filter.getState(0)).toBeCloseTo(5, 2);
});
