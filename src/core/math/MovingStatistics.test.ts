import { MovingStatistics } from './MovingStatistics';

test('the first value sets the mean', () => {
  const statistics = new MovingStatistics(1000);
  statistics.addValue(7, 0);
  expect(statistics.getMean()).toBe(7);
});

test('a value has a weight of 1/e after one time constant', () => {
  const statistics = new MovingStatistics(1000);
  statistics.addValue(1, 0);
  statistics.addValue(0, 1000);
  expect(statistics.getMean()).toBeCloseTo(1 / (1 + Math.E), 9);
});

test('simultaneous values give the population standard deviation', () => {
  const statistics = new MovingStatistics(1000);
  [2, 4, 4, 4, 5, 5, 7, 9].forEach((value) => statistics.addValue(value, 0));
  expect(statistics.getStandardDeviation()).toBeCloseTo(2, 9);
});
