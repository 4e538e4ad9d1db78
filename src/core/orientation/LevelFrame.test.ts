import {
  addMotionSamples,
  createOrientation,
  EXPECTED_FIELD,
} from '../../../test/support/data/syntheticMotion';
import { expectWithin } from '../../../test/support/data/trailFixtures';
import { OrientationFilter } from './OrientationFilter';

/** The level frame starts with the phone's axes, so this is also the frame's bearing. */
const HEADING_DEG = 130;
const STILL = { getOrientation: () => createOrientation(HEADING_DEG) };

/** Returns the level frame after `motions`, which follow 10 s in a clean field by default. */
function getLevelFrameAfter(motions, initialMotion = { endS: 10 }) {
  const filter = new OrientationFilter({ hasGyroscope: true });
  filter.setExpectedField(EXPECTED_FIELD);
  for (const motion of [initialMotion, ...motions]) {
    addMotionSamples(filter, { ...STILL, ...motion });
  }
  return filter.getEstimate().levelFrame;
}

function getDisturbedLevelFrame(eastDisturbanceUt) {
  const getDisturbanceUt = () => ({ x: eastDisturbanceUt, y: 0, z: 0 });
  return getLevelFrameAfter([{ startS: 10, endS: 11, getDisturbanceUt }]);
}

test('keeps the estimated bearing while the phone turns', () => {
  const getOrientation = (timeS) => createOrientation(HEADING_DEG + 45 * (timeS - 10));
  const frame = getLevelFrameAfter([{ startS: 10, endS: 12, getOrientation }]);
  expectWithin(frame.estimatedBearingDeg, HEADING_DEG, 2);
});

test('restarts after a gap in the gyroscope data', () => {
  const frame = getLevelFrameAfter([
    { startS: 10, endS: 11, omittedSensors: ['gyroscope'] },
    { startS: 11, endS: 12 },
  ]);
  expectWithin(frame.startTimestampMs, 11_000, 100);
});

test('is null after the magnetometer has stopped', () => {
  expect(
    getLevelFrameAfter([{ startS: 10, endS: 13, omittedSensors: ['magnetometer'] }]),
  ).toBeNull();
});

describe('the measured bearing', () => {
  test('follows a field that is deflected by 9.5°', () => {
    expectWithin(getDisturbedLevelFrame(4).measuredBearingDeg, HEADING_DEG - 9.5, 3);
  });

  test('limits a deflection of 27° to 15°', () => {
    const frame = getDisturbedLevelFrame(12);
    expect(frame.measuredBearingDeg).toBeCloseTo(frame.estimatedBearingDeg - 15);
  });

  test('ignores the field of a magnet', () => {
    const frame = getDisturbedLevelFrame(60);
    expect(frame.measuredBearingDeg).toBe(frame.estimatedBearingDeg);
  });

  test('excludes a large hard-iron offset that turns have revealed', () => {
    const frame = getLevelFrameAfter([], {
      endS: 60,
      getOrientation: (timeS) => createOrientation(30 * timeS),
      systemCalibrationErrorUt: { x: 15, y: 0, z: 0 },
    });
    expectWithin(frame.measuredBearingDeg, 0, 10);
  });
});
