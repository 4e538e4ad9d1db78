import { createFakeMotionSensors } from '../../../dev/fakes/sensors/fakeMotionSensors';
import { Simulator } from '../../../dev/simulator/Simulator';
import { expectWithin } from '../../../test/support/data/trailFixtures';
import { rotateToFlatGrip } from '../../../tools/evaluate/motion/variations';
import { computeMean } from '../math/statistics';
import { OrientationFilter } from '../orientation/OrientationFilter';
import { Pedometer } from './Pedometer';

const COURSE_DEG = 120;
const STEP_COUNT = 40;

/** Walks `STEP_COUNT` steps in each of `carryModes`. */
function recordWalk(carryModes, state = {}) {
  const simulator = new Simulator({
    state: { trueHeadingDeg: COURSE_DEG, carryMode: carryModes[0], ...state },
  });
  const samples = [];
  createFakeMotionSensors(simulator).subscribeToSamples((batch) => samples.push(...batch));
  simulator.advanceTime(2000);
  for (const carryMode of carryModes) {
    simulator.setState({ carryMode });
    simulator.walkSteps(STEP_COUNT);
  }
  return samples;
}

function detectSteps(samples, batchSampleCount = 8) {
  const filter = new OrientationFilter({ hasGyroscope: true });
  const pedometer = new Pedometer();
  const steps = [];
  for (let index = 0; index < samples.length; index += batchSampleCount) {
    const batch = filter.fuseSamples(samples.slice(index, index + batchSampleCount));
    steps.push(...pedometer.addSamples(batch.samples, batch.orientation));
  }
  return steps;
}

/** The course alternates between the two feet. */
function computeFinalCourseDeg(steps) {
  return computeMean(steps.slice(-10).map((step) => step.magneticCourseDeg));
}

describe.each(['front_pocket', 'back_pocket', 'bag', 'at_ear', 'swinging'])(
  'carried as %s',
  (carryMode) => {
    test('counts the steps', () => {
      expectWithin(detectSteps(recordWalk([carryMode])).length, STEP_COUNT, 1);
    });

    test('counts brisk steps within 15%', () => {
      const steps = detectSteps(recordWalk([carryMode], { stepDurationMs: 460 }));
      expectWithin(steps.length, STEP_COUNT, 0.15 * STEP_COUNT);
    });

    test.each([0, 1])('finds the course of gait %i within its ± value', (gaitProfileIndex) => {
      const steps = detectSteps(recordWalk([carryMode], { gaitProfileIndex }));
      expectWithin(computeFinalCourseDeg(steps), COURSE_DEG, steps.at(-1).courseErrorDeg);
    });

    test('keeps the course of a phone that was in view', () => {
      const steps = detectSteps(recordWalk(['in_view', carryMode]));
      expectWithin(computeFinalCourseDeg(steps), COURSE_DEG, steps.at(-1).courseErrorDeg);
    });
  },
);

test('a swinging phone whose screen faces up does not count as viewed', () => {
  const steps = detectSteps(rotateToFlatGrip(recordWalk(['swinging'])));
  expect(steps.at(-1).carryMode).toBe('swinging');
});

test('batches of one second give the same course as short ones', () => {
  const samples = recordWalk(['swinging']);
  const expectedCourseDeg = computeFinalCourseDeg(detectSteps(samples));
  expectWithin(computeFinalCourseDeg(detectSteps(samples, 200)), expectedCourseDeg, 2);
});

test('the course of the first step in a pocket is unknown', () => {
  expect(detectSteps(recordWalk(['front_pocket']))[0].courseErrorDeg).toBeNull();
});

test('the course is unknown without a magnetometer', () => {
  const steps = detectSteps(recordWalk(['in_view'], { hasMagnetometer: false }));
  expect(steps.at(-1).courseErrorDeg).toBeNull();
});
