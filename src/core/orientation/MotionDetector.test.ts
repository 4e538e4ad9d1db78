import {
  addMotionSamples,
  createOrientation,
  getWalkingAccelerationMps2,
} from '../../../test/support/data/syntheticMotion';
import { MotionDetector } from './MotionDetector';

/** Sway of the wrist, and tremor at 9 Hz. */
const HELD_STILL = {
  getOrientation: (timeS) => createOrientation(0, 30 + 5 * Math.sin(timeS)),
  getAccelerationMps2: (timeS) => ({ x: 0, y: 0, z: 0.25 * Math.sin(18 * Math.PI * timeS) }),
};
const WALKING = { ...HELD_STILL, getAccelerationMps2: getWalkingAccelerationMps2 };

test('is not moving before the first sample', () => {
  expect(new MotionDetector().isMoving()).toBe(false);
});

test('a phone held still in a hand is not moving', () => {
  const detector = new MotionDetector();
  addMotionSamples(detector, { ...HELD_STILL, endS: 10 });
  expect(detector.isMoving()).toBe(false);
});

test('detects a walk within 1 s', () => {
  const detector = new MotionDetector();
  addMotionSamples(detector, { ...HELD_STILL, endS: 10 });
  addMotionSamples(detector, { ...WALKING, startS: 10, endS: 11 });
  expect(detector.isMoving()).toBe(true);
});

test.each([
  [2, true],
  [5, false],
])('%d s after a walk, isMoving is %s', (restDurationS, expected) => {
  const detector = new MotionDetector();
  addMotionSamples(detector, { ...WALKING, endS: 10 });
  addMotionSamples(detector, { ...HELD_STILL, startS: 10, endS: 10 + restDurationS });
  expect(detector.isMoving()).toBe(expected);
});

test('detects a vehicle that starts at 2 m/s² within 1 s', () => {
  const detector = new MotionDetector();
  const getAccelerationMps2 = () => ({ x: 2, y: 0, z: 0 });
  addMotionSamples(detector, { ...HELD_STILL, endS: 10 });
  addMotionSamples(detector, { ...HELD_STILL, getAccelerationMps2, startS: 10, endS: 11 });
  expect(detector.isMoving()).toBe(true);
});
