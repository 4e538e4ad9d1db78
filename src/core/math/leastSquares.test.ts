import { solveLeastSquares } from './leastSquares';

test('fits a line to three points that are not collinear', () => {
  const solution = solveLeastSquares([
    { coefficients: [1, 0], value: 6 },
    { coefficients: [1, 1], value: 0 },
    { coefficients: [1, 2], value: 0 },
  ]);
  expect(solution).toEqual([expect.closeTo(5, 9), expect.closeTo(-3, 9)]);
});

test('returns null for linearly dependent columns', () => {
  const solution = solveLeastSquares([
    { coefficients: [1, 2], value: 1 },
    { coefficients: [2, 4], value: 3 },
  ]);
  expect(solution).toBeNull();
});

test('returns null for no equations', () => {
  expect(solveLeastSquares([])).toBeNull();
});
