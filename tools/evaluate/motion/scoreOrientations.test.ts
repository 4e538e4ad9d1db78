import { createOrientation } from '../../../test/support/data/syntheticMotion';
import { scoreOrientations } from './scoreOrientations';

function createRow(timestampMs, headingDeg, pitchDeg = 0) {
  return { timestampMs, deviceToEnu: createOrientation(headingDeg, pitchDeg) };
}

test('the heading error wraps at north', () => {
  expect(
    scoreOrientations([createRow(6000, 358)], [createRow(6000, 1)], 0).headingRmseDeg,
  ).toBeCloseTo(3);
});

test('an east declination is added to the magnetic heading', () => {
  expect(
    scoreOrientations([createRow(6000, 40)], [createRow(6000, 50)], 10).headingRmseDeg,
  ).toBeCloseTo(0);
});

test('a pitch error counts as inclination error only', () => {
  expect(scoreOrientations([createRow(6000, 40, 4)], [createRow(6000, 40)], 0)).toMatchObject({
    headingRmseDeg: expect.closeTo(0),
    inclinationRmseDeg: expect.closeTo(4),
  });
});

test('each truth row is compared with the estimate nearest in time', () => {
  const estimates = [createRow(5900, 1), createRow(6050, 2), createRow(6200, 3)];
  expect(scoreOrientations(estimates, [createRow(6000, 0)], 0).headingMaeDeg).toBeCloseTo(2);
});

test('truth rows before 5 s are not scored', () => {
  const truthRows = [createRow(4999, 90), createRow(5000, 0)];
  expect(scoreOrientations([createRow(5000, 0)], truthRows, 0).headingRmseDeg).toBeCloseTo(0);
});

test('coverage uses the rounded ± value', () => {
  const estimates = [{ ...createRow(6000, 0), headingErrorDeg: 5.4 }];
  const truthRows = [createRow(6000, 4.9), createRow(6100, 5.2)];
  expect(scoreOrientations(estimates, truthRows, 0).coveragePercent).toBe(50);
});
