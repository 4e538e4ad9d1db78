import { createMotionSamples, createOrientation } from '../../../test/support/data/syntheticMotion';
import { expectWithin } from '../../../test/support/data/trailFixtures';
import { multiplyQuaternions } from '../math/quaternion';
import { Pedometer } from './Pedometer';

const COURSE_DEG = 120;
const STRIDE_DURATION_S = 1.1;
const STRIDE_COUNT = 15;

/** An arm that swings by ±25° and is highest in front, so the norm has one peak per stride. */
function detectSwingingSteps(gripHeadingDeg) {
  const getSwing = (timeS) => Math.sin((2 * Math.PI * timeS) / STRIDE_DURATION_S);
  const getOrientation = (timeS) =>
    multiplyQuaternions(
      createOrientation(COURSE_DEG, 25 * getSwing(timeS)),
      createOrientation(gripHeadingDeg, 0, 90),
    );
  const pedometer = new Pedometer();
  return createMotionSamples({
    endS: STRIDE_COUNT * STRIDE_DURATION_S,
    getOrientation,
    getAccelerationMps2: (timeS) => ({ x: 0, y: 0, z: -3 * getSwing(timeS) }),
  }).flatMap((sample) =>
    pedometer.addSamples([sample], {
      deviceToMagneticEnu: getOrientation(sample.timestampMs / 1000),
    }),
  );
}

test.each([0, 180])(
  'finds the course of a swinging hand whose grip is turned by %i°',
  (gripHeadingDeg) => {
    expectWithin(detectSwingingSteps(gripHeadingDeg).at(-1).magneticCourseDeg, COURSE_DEG, 5);
  },
);

test('counts two steps for each swing of an arm', () => {
  expectWithin(detectSwingingSteps(0).length, 2 * STRIDE_COUNT, 3);
});
