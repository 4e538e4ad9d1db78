import { createFakeMotionSensors } from '../../../dev/fakes/sensors/fakeMotionSensors';
import { Simulator } from '../../../dev/simulator/Simulator';
import { expectWithin } from '../../../test/support/data/trailFixtures';
import { normalizeSignedDegrees } from '../math/angles';
import { OrientationFilter } from '../orientation/OrientationFilter';
import { Pedometer } from './Pedometer';

const POCKET = { pitchDeg: -80, rollDeg: 10 };

function startPedometer(state = {}, transformSamples = (samples) => samples) {
  const simulator = new Simulator({ state: { trueHeadingDeg: 0, ...state } });
  const filter = new OrientationFilter({ hasGyroscope: simulator.getState().hasGyroscope });
  const pedometer = new Pedometer();
  const steps = [];
  createFakeMotionSensors(simulator).subscribeToSamples((samples) => {
    samples.forEach((sample) => filter.addSample(sample));
    steps.push(...pedometer.addSamples(transformSamples(samples), filter.getEstimate()));
  });
  simulator.advanceTime(500);
  return { simulator, steps };
}

/** The declination at the simulator's position, 2°, is within every tolerance below. */
function computeLargestCourseErrorDeg(steps, expectedCourseDeg) {
  expect(steps.length).toBeGreaterThan(0);
  return Math.max(
    ...steps.map((step) =>
      Math.abs(normalizeSignedDegrees(step.magneticCourseDeg - expectedCourseDeg)),
    ),
  );
}

test.each([3, 4, 20])('counts a walk of %i steps from standstill', (stepCount) => {
  const { simulator, steps } = startPedometer();
  simulator.walkSteps(stepCount);
  expect(steps).toHaveLength(stepCount);
});

test('counts no step after the walker has stopped', () => {
  const { simulator, steps } = startPedometer();
  simulator.walkSteps(20);
  simulator.advanceTime(3000);
  expect(steps).toHaveLength(20);
});

test.each([
  ['in a pocket', POCKET],
  ['upright', { pitchDeg: 90 }],
  ['without a gyroscope', { hasGyroscope: false }],
  ['without a magnetometer', { hasMagnetometer: false }],
])('counts steps with the phone %s', (_, state) => {
  const { simulator, steps } = startPedometer(state);
  simulator.walkSteps(12);
  expect(steps).toHaveLength(12);
});

test('counts no step during a figure-eight', () => {
  const { simulator, steps } = startPedometer();
  simulator.waveFigureEight();
  expect(steps).toEqual([]);
});

test('counts no step in an elevator', () => {
  const { simulator, steps } = startPedometer();
  simulator.rideElevator(6);
  expect(steps).toEqual([]);
});

test('ignores repeated and non-finite samples', () => {
  const { simulator, steps } = startPedometer({}, (samples) =>
    samples.flatMap((sample) => [{ ...sample, x: NaN }, sample, sample]),
  );
  simulator.walkSteps(10);
  expect(steps).toHaveLength(10);
});

test('gives steps that are confirmed together the course at their own times', () => {
  const { simulator, steps } = startPedometer();
  simulator.walkSteps(1);
  simulator.setState({ trueHeadingDeg: 50 });
  simulator.walkSteps(3);
  expect(computeLargestCourseErrorDeg([steps[0]], 0)).toBeLessThan(5);
  expect(computeLargestCourseErrorDeg([steps[3]], 50)).toBeLessThan(5);
});

test('keeps the course while the phone moves from the hand to a pocket', () => {
  const { simulator, steps } = startPedometer({ pitchDeg: 20 });
  simulator.walkSteps(10);
  simulator.setState({ pitchDeg: -85, rollDeg: 120 });
  simulator.walkSteps(20);
  expect(steps).toHaveLength(30);
  expect(computeLargestCourseErrorDeg(steps, 0)).toBeLessThan(10);
});

test('follows a turn with the phone in a pocket', () => {
  const { simulator, steps } = startPedometer();
  simulator.walkSteps(6);
  simulator.setState(POCKET);
  simulator.walkSteps(10);
  simulator.setState({ trueHeadingDeg: 90 });
  simulator.walkSteps(10);
  expect(computeLargestCourseErrorDeg(steps.slice(-5), 90)).toBeLessThan(10);
});

test.each([40, 180, 270])(
  'finds a course %i° from the heading of a phone that starts in a pocket',
  (courseOffsetDeg) => {
    const { simulator, steps } = startPedometer({ ...POCKET, courseOffsetDeg });
    simulator.walkSteps(12);
    expect(computeLargestCourseErrorDeg(steps, courseOffsetDeg)).toBeLessThan(15);
  },
);

test('finds the course of a flat phone that points sideways', () => {
  const { simulator, steps } = startPedometer({ courseOffsetDeg: 90 });
  simulator.walkSteps(15);
  expect(computeLargestCourseErrorDeg(steps.slice(-5), 90)).toBeLessThan(10);
});

test('takes the course of a viewed phone from its heading', () => {
  const { simulator, steps } = startPedometer({ trueHeadingDeg: 90 });
  simulator.walkSteps(20);
  expectWithin(steps.at(-1).magneticCourseDeg, 90, 3);
});
