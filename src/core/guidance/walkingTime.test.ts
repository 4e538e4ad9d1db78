import { MS_PER_MINUTE } from '../units/time';
import { estimateWalkingTimeMs } from './walkingTime';

test('takes one hour for 4.8 km', () => {
  expect(estimateWalkingTimeMs(4800, null)).toBe(60 * MS_PER_MINUTE);
});

test('adds 30 minutes for 300 m of ascent', () => {
  expect(estimateWalkingTimeMs(4800, 300)).toBe(90 * MS_PER_MINUTE);
});

test('ignores descent', () => {
  expect(estimateWalkingTimeMs(4800, -300)).toBe(60 * MS_PER_MINUTE);
});

test('takes at least one minute', () => {
  expect(estimateWalkingTimeMs(10, 0)).toBe(MS_PER_MINUTE);
});

test('has no estimate beyond 100 km', () => {
  expect(estimateWalkingTimeMs(100_001, 0)).toBeNull();
});
