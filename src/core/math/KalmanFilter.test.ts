import { KalmanFilter } from './KalmanFilter';

const POSITION = 0;
const VELOCITY = 1;

/** Position 0 ± 3 and velocity 1 ± 2, predicted for 2 s to a position of 2 ± 5. */
function createPredictedFilter() {
  const filter = new KalmanFilter(2);
  filter.resetState(POSITION, 0, 3);
  filter.resetState(VELOCITY, 1, 2);
  filter.addScaledState(POSITION, VELOCITY, 2);
  return filter;
}

test('addScaledState propagates the mean', () => {
  expect(createPredictedFilter().getState(POSITION)).toBe(2);
});

test('addScaledState propagates the variance', () => {
  expect(createPredictedFilter().getStandardDeviation(POSITION)).toBe(5);
});

test('process noise grows with the square root of the interval', () => {
  const filter = new KalmanFilter(1);
  filter.addProcessNoise(POSITION, 3, 4);
  expect(filter.getStandardDeviation(POSITION)).toBe(6);
});

test('a measurement as certain as the state halves the variance', () => {
  const filter = createPredictedFilter();
  filter.applyMeasurement([1, 0], 10, 25);
  expect(filter.getStandardDeviation(POSITION) ** 2).toBeCloseTo(12.5, 9);
});

test('a measurement corrects a correlated state', () => {
  const filter = createPredictedFilter();
  filter.applyMeasurement([1, 0], 10, 25);
  // The gain is the covariance of 8 over the innovation variance of 50.
  expect(filter.getState(VELOCITY)).toBeCloseTo(2.6, 9);
});

test('resetState removes the correlation', () => {
  const filter = createPredictedFilter();
  filter.resetState(POSITION, 0, 5);
  filter.applyMeasurement([1, 0], 10, 25);
  expect(filter.getState(VELOCITY)).toBe(1);
});

test('consumeState returns a state once', () => {
  const filter = createPredictedFilter();
  expect([filter.consumeState(POSITION), filter.consumeState(POSITION)]).toEqual([2, 0]);
});

test('appendState adds an uncorrelated state', () => {
  const filter = createPredictedFilter();
  const index = filter.appendState(7, 3);
  filter.applyMeasurement([1, 0, 0], 10, 25);
  expect([filter.getState(index), filter.getStandardDeviation(index)]).toEqual([7, 3]);
});

test('removeState moves the later states down with their variances', () => {
  const filter = createPredictedFilter();
  const expected = [filter.getState(VELOCITY), filter.getStandardDeviation(VELOCITY)];
  filter.removeState(POSITION);
  expect([filter.getState(0), filter.getStandardDeviation(0)]).toEqual(expected);
});

describe('after 24 hours of measurements at 1 Hz', () => {
  const filter = createPredictedFilter();

  beforeAll(() => {
    for (let timeS = 0; timeS < 86_400; timeS++) {
      filter.addScaledState(POSITION, VELOCITY, 1);
      filter.addProcessNoise(VELOCITY, 0.3, 1);
      filter.applyMeasurement(
        [1, 0.1],
        timeS - filter.getState(POSITION) - 0.1 * filter.getState(VELOCITY),
        0.7,
      );
    }
  });

  test('the covariance is exactly symmetric', () => {
    expect(filter.getCovariance(POSITION, VELOCITY)).toBe(filter.getCovariance(VELOCITY, POSITION));
  });

  test('the state follows the measurements', () => {
    expect(filter.getState(VELOCITY)).toBeCloseTo(1, 6);
  });
});
