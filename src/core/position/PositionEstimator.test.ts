import { computeDestination } from '../geodesy/bearing';
import { computeDistanceM } from '../geodesy/distance';
import { PositionEstimator } from './PositionEstimator';

const FIX = { lat: 48.853, lon: 2.3055, timestampMs: 0, accuracyM: 4, speedMps: 0, courseDeg: 90 };
const STEP = { timestampMs: 1000, lengthM: 3, trueCourseDeg: 90, errorM: 1 };

/** Reports the same motion once a second, and returns the estimate after `durationMs`. */
function estimateAfter(estimator: PositionEstimator, durationMs: number, report = {}) {
  for (let timestampMs = 1000; timestampMs <= durationMs; timestampMs += 1000) {
    estimator.addMotionReport({ timestampMs, isMoving: false, isFixOverdue: false, ...report });
  }
  return estimator.getEstimate(durationMs);
}

test('a step moves the estimate along its course', () => {
  const estimator = new PositionEstimator(FIX);

  estimator.addStep(STEP);

  const expected = computeDestination(FIX, 90, 3);
  expect(computeDistanceM(estimateAfter(estimator, 3000), expected)).toBeCloseTo(0);
});

test('a step without a course adds its length to the error', () => {
  const estimator = new PositionEstimator(FIX);

  estimator.addStep({ ...STEP, trueCourseDeg: null });

  expect(estimateAfter(estimator, 3000)).toMatchObject({ lon: FIX.lon, accuracyM: 5 });
});

test('ignores a step that precedes the fix', () => {
  const estimator = new PositionEstimator(FIX);

  estimator.addStep({ ...STEP, timestampMs: -500 });

  expect(estimateAfter(estimator, 3000)).toMatchObject({ lon: FIX.lon, accuracyM: 4 });
});

test('15 s of motion without steps cover a slow drive', () => {
  const { accuracyM } = estimateAfter(new PositionEstimator(FIX), 15_000, { isMoving: true });

  expect(accuracyM).toBeGreaterThan(50);
});

test('a smooth ride continues at the speed of the fix', () => {
  const { accuracyM } = estimateAfter(new PositionEstimator({ ...FIX, speedMps: 20 }), 10_000);

  expect(accuracyM).toBeGreaterThan(200);
});

test('rest that no fix confirms exceeds 30 m within two minutes', () => {
  const { accuracyM } = estimateAfter(new PositionEstimator(FIX), 120_000, { isFixOverdue: true });

  expect(accuracyM).toBeGreaterThan(30);
});

test('drops the course of a fix that is 8 s old', () => {
  expect(estimateAfter(new PositionEstimator(FIX), 8000).courseDeg).toBeNull();
});

test.each([
  { previousAccuracyM: 12, accuracyM: 10, expected: true },
  { previousAccuracyM: 10, accuracyM: 10, expected: false },
  { previousAccuracyM: 12, accuracyM: 4, expected: false },
])(
  'isSettling is $expected when ±$accuracyM m follows ±$previousAccuracyM m',
  ({ previousAccuracyM, accuracyM, expected }) => {
    const previousFix = { ...FIX, accuracyM: previousAccuracyM };

    const estimator = new PositionEstimator({ ...FIX, accuracyM }, { previousFix });

    expect(estimator.getEstimate(0).isSettling).toBe(expected);
  },
);
