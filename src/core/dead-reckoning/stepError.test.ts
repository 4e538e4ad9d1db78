import { computeStepErrorFraction } from './stepError';
import { DEFAULT_STEP_LENGTH_M } from './StepLengthLearner';

const STEP = { courseErrorDeg: 8, lengthErrorFraction: 0.05 };

test('a learned step length has a smaller error than the default', () => {
  expect(computeStepErrorFraction(STEP, 0.7)).toBeLessThan(
    computeStepErrorFraction(STEP, DEFAULT_STEP_LENGTH_M),
  );
});

test('a course error of 60° displaces a step by its own length', () => {
  expect(computeStepErrorFraction({ ...STEP, courseErrorDeg: 60 }, 0.7)).toBeCloseTo(1, 1);
});

test('an unknown course covers a step in the opposite direction', () => {
  expect(computeStepErrorFraction({ ...STEP, courseErrorDeg: null }, 0.7)).toBeGreaterThan(2);
});
