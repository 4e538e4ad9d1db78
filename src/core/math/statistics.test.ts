import { computeMean, computeMedian, computePercentile, computeRootMeanSquare } from './statistics';

test('computeMean is the arithmetic mean', () => {
  expect(computeMean([1, 2, 9])).toBe(4);
});

test('computeRootMeanSquare ignores signs', () => {
  expect(computeRootMeanSquare([1, -7])).toBe(5);
});

test('computeMedian sorts numerically', () => {
  expect(computeMedian([100, 9, 20])).toBe(20);
});

test.each([
  [0, 10],
  [25, 17.5],
  [100, 40],
])('computePercentile interpolates percentile %d to %d', (percent, expected) => {
  expect(computePercentile([40, 10, 30, 20], percent)).toBe(expected);
});

test.each([computeMean, computeMedian, computeRootMeanSquare])(
  '%p of no values is NaN',
  (computeStatistic) => {
    expect(computeStatistic([])).toBeNaN();
  },
);
