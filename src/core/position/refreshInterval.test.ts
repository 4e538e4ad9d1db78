import { selectRefreshIntervalMs } from './refreshInterval';

test.each([
  ['there is no fix', null, false, 1000],
  ['driving', { speedMps: 14, accuracyM: 5 }, false, 1000],
  ['the fix shows walking speed', { speedMps: 1.3, accuracyM: 5 }, false, 5000],
  ['only the accelerometer shows motion', { speedMps: 0, accuracyM: 5 }, true, 5000],
  ['still with an inaccurate fix', { speedMps: 0, accuracyM: 80 }, false, 5000],
  ['still', { speedMps: null, accuracyM: 5 }, false, 30_000],
])('selects the interval that applies when %s', (_condition, fix, isMoving, expectedIntervalMs) => {
  expect(selectRefreshIntervalMs({ fix, isMoving })).toBe(expectedIntervalMs);
});
