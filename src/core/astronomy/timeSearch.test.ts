import { findMinimumTimeMs, findPositiveIntervals } from './timeSearch';

const INTERVAL = { startTimeMs: 0, endTimeMs: 1000 };
const OPTIONS = { stepMs: 100, grazingMargin: 100 };

test('finds a positive interval that lies between two samples', () => {
  expect(findPositiveIntervals((timeMs) => 5 - Math.abs(timeMs - 440), INTERVAL, OPTIONS)).toEqual([
    { startTimeMs: expect.closeTo(435), endTimeMs: expect.closeTo(445) },
  ]);
});

test('finds a gap that lies between two samples', () => {
  expect(findPositiveIntervals((timeMs) => Math.abs(timeMs - 30) - 5, INTERVAL, OPTIONS)).toEqual([
    { startTimeMs: 0, endTimeMs: expect.closeTo(25) },
    { startTimeMs: expect.closeTo(35), endTimeMs: 1000 },
  ]);
});

test('ignores a positive interval outside the searched one', () => {
  expect(findPositiveIntervals((timeMs) => timeMs - 1020, INTERVAL, OPTIONS)).toEqual([]);
});

test('finds a minimum within the tolerance', () => {
  expect(findMinimumTimeMs((timeMs) => (timeMs - 123) ** 2, INTERVAL, 0.01)).toBeCloseTo(123, 2);
});
