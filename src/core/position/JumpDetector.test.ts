import { computeDestination } from '../geodesy/bearing';
import { JumpDetector } from './JumpDetector';

const ORIGIN = { lat: 48.853, lon: 2.3055 };

/** Adds one fix a second at each of `eastOffsetsM`, and returns the result for the last one. */
function detectJumpM(eastOffsetsM: number[], speedMps = 0) {
  const detector = new JumpDetector();
  const fixes = eastOffsetsM.map((eastM, index) => ({
    ...computeDestination(ORIGIN, 90, eastM),
    timestampMs: index * 1000,
    accuracyM: 5,
    speedMps,
    courseDeg: 90,
  }));
  return fixes.map((fix) => detector.addFix(fix)).at(-1);
}

test('reports a jump for as long as the fixes stay displaced', () => {
  expect(detectJumpM([0, 25, 25, 25])).toBeCloseTo(25);
});

test('a jump back ends the report', () => {
  expect(detectJumpM([0, 25, 25, 2])).toBe(0);
});

test('accepts the new track after 20 s', () => {
  expect(detectJumpM([0, ...new Array(22).fill(25)])).toBe(0);
});

test('a displacement that the velocity explains is no jump', () => {
  expect(detectJumpM([0, 25, 50], 25)).toBe(0);
});

test('the large error of a first fix is no jump', () => {
  const detector = new JumpDetector();
  const fix = { ...ORIGIN, timestampMs: 0, accuracyM: 5, speedMps: 0, courseDeg: null };
  detector.addFix(fix);

  const firstFix = {
    ...fix,
    ...computeDestination(ORIGIN, 90, 20),
    timestampMs: 30_000,
    accuracyM: 15,
  };

  expect(detector.addFix(firstFix)).toBe(0);
});

test.each([
  { fixes: 'that span 5 s', accuraciesM: [8, 8], expected: true },
  { fixes: 'that span 10 s', accuraciesM: [8, 8, 8], expected: false },
  { fixes: 'after a coarse one', accuraciesM: [25, 8, 8], expected: true },
  { fixes: 'under open sky', accuraciesM: [4], expected: false },
])('isUnverified is $expected for fixes $fixes', ({ accuraciesM, expected }) => {
  const detector = new JumpDetector();
  const fixes = accuraciesM.map((accuracyM, index) => ({
    ...ORIGIN,
    timestampMs: index * 5000,
    accuracyM,
    speedMps: 0,
    courseDeg: null,
  }));

  fixes.forEach((fix) => detector.addFix(fix));

  expect(detector.isUnverified(fixes.at(-1))).toBe(expected);
});
