import { DriftEstimator } from './DriftEstimator';

/** Each phase is `[durationS, courseDeg, headingDeg]`, with one fix a second. */
function estimateDriftDeg(phases) {
  const estimator = new DriftEstimator();
  let timestampMs = 0;
  for (const [durationS, courseDeg, headingDeg] of phases) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      timestampMs += 1000;
      estimator.addCourse(courseDeg, headingDeg, timestampMs);
    }
  }
  return estimator.getDriftDeg();
}

test('measures the error of a compass across north', () => {
  expect(estimateDriftDeg([[10, 5, 353]])).toBeCloseTo(12);
});

test('is 0 after two fixes', () => {
  expect(estimateDriftDeg([[2, 12, 0]])).toBe(0);
});

test('ignores the course that lags behind a turn', () => {
  expect(
    estimateDriftDeg([
      [10, 0, 0],
      [1, 0, 40],
    ]),
  ).toBe(0);
});

test('ignores a phone that points sideways', () => {
  expect(estimateDriftDeg([[10, 0, 55]])).toBe(0);
});

test('includes the veer between two looks', () => {
  const driftDeg = estimateDriftDeg([
    [1, 0, 0],
    [45, 15, null],
    [1, 15, 15],
  ]);

  expect(driftDeg).toBeCloseTo(15);
});

test('ignores a walk of two minutes without a look', () => {
  const driftDeg = estimateDriftDeg([
    [1, 0, 0],
    [120, 15, null],
    [1, 15, 15],
  ]);

  expect(driftDeg).toBe(0);
});
