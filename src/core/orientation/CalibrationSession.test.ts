import {
  addMotionSamples,
  createMotionSamples,
  createOrientation,
  getFigureEightOrientation,
  HARD_IRON_OFFSET_UT,
} from '../../../test/support/data/syntheticMotion';
import { computeNorm, subtractVectors } from '../math/vector3';
import { CalibrationSession } from './CalibrationSession';

const FIGURE_EIGHT = { getOrientation: getFigureEightOrientation, endS: 30 };

function runSession(motion) {
  const session = new CalibrationSession();
  addMotionSamples(session, motion);
  return session.getStatus();
}

function measureOffsetErrorUt({ calibration }) {
  const [x, y, z] = calibration.offsetUt;
  return computeNorm(subtractVectors({ x, y, z }, HARD_IRON_OFFSET_UT));
}

test('a figure eight gives the hard-iron offset within 30 s', () => {
  expect(measureOffsetErrorUt(runSession(FIGURE_EIGHT))).toBeLessThan(1);
});

test('a brief disturbance does not bias the offset', () => {
  const getDisturbanceUt = (timeS) => ({ x: 0, y: 0, z: timeS > 5 && timeS < 5.5 ? -15 : 0 });
  expect(measureOffsetErrorUt(runSession({ ...FIGURE_EIGHT, getDisturbanceUt }))).toBeLessThan(1);
});

test('progress never decreases', () => {
  const session = new CalibrationSession();
  const progressValues = createMotionSamples({ ...FIGURE_EIGHT, endS: 8 }).map((sample) => {
    session.addSample(sample);
    return session.getStatus().progress;
  });
  expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
});

test('a figure eight makes visible progress within 6 s', () => {
  expect(runSession({ ...FIGURE_EIGHT, endS: 6 }).progress).toBeGreaterThan(0.1);
});

test('a still phone makes no progress', () => {
  const status = runSession({ getOrientation: () => createOrientation(0), endS: 30 });
  expect(status).toEqual({ state: 'collecting', progress: 0 });
});

test('rotation about one axis does not complete', () => {
  const status = runSession({
    getOrientation: (timeS) => createOrientation(180 * timeS),
    endS: 90,
  });
  expect(status.progress).toBeLessThan(0.1);
});

test('a varying field is rejected', () => {
  const getDisturbanceUt = (timeS) => ({ x: 0, y: 0, z: 10 * Math.sin(5 * timeS) });
  expect(runSession({ ...FIGURE_EIGHT, getDisturbanceUt })).toEqual({ state: 'rejected' });
});

test('a field stronger than any on Earth is rejected', () => {
  const getDisturbanceUt = () => ({ x: 0, y: 30, z: -50 });
  expect(runSession({ ...FIGURE_EIGHT, getDisturbanceUt })).toEqual({ state: 'rejected' });
});

test('a calibration that succeeds inside a steady disturbance has the true offset', () => {
  const getDisturbanceUt = () => ({ x: 20, y: 0, z: -10 });
  expect(measureOffsetErrorUt(runSession({ ...FIGURE_EIGHT, getDisturbanceUt }))).toBeLessThan(1);
});
