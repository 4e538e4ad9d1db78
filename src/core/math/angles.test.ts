import { normalizeDegrees, normalizeSignedDegrees } from './angles';

test.each([
  [360, 0],
  [-1, 359],
  [725, 5],
  [-1e-15, 0],
])('normalizeDegrees wraps %d° to %d°', (angleDeg, expected) => {
  expect(normalizeDegrees(angleDeg)).toBe(expected);
});

test.each([
  [1 - 359, 2],
  [359 - 1, -2],
  [180, -180],
])('normalizeSignedDegrees wraps %d° to %d°', (angleDeg, expected) => {
  expect(normalizeSignedDegrees(angleDeg)).toBe(expected);
});
