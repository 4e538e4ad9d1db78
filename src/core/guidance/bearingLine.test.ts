import { computeDestination } from '../geodesy/bearing';
import { computeCorrectionDeg, locateOnLine, reverseLine } from './bearingLine';
import { DEFAULT_COURSE_TOLERANCE, WALKING_COURSE_TOLERANCE } from './onCourse';

const LINE = { origin: { lat: 48.853, lon: 2.3055 }, trueBearingDeg: 312 };
const RIGHT_OF_LINE = computeDestination(computeDestination(LINE.origin, 312, 420), 42, 8);

test('measures the distance along the line and to its right', () => {
  expect(locateOnLine(LINE, RIGHT_OF_LINE)).toEqual({
    progressM: expect.closeTo(420, 1),
    offsetM: expect.closeTo(8, 1),
  });
});

test('a bearing of 90° follows the parallel across the antimeridian', () => {
  const line = { origin: { lat: 60, lon: 179.9 }, trueBearingDeg: 90 };

  expect(locateOnLine(line, { lat: 60, lon: -179.9 })).toEqual({
    progressM: expect.closeTo(11_120, -1),
    offsetM: expect.closeTo(0, 3),
  });
});

test('the reversed line starts abeam, with the user on its other side', () => {
  expect(locateOnLine(reverseLine(LINE, RIGHT_OF_LINE), RIGHT_OF_LINE)).toEqual({
    progressM: expect.closeTo(0, 1),
    offsetM: expect.closeTo(-8, 1),
  });
});

test.each([
  ['does not start within 8 m', 7, 4, 0, 0],
  ['does not start within the accuracy', 12, 15, 0, 0],
  ['aims 80 m ahead from the right', 80, 4, 0, -45],
  ['aims 80 m ahead from the left', -80, 4, 0, 45],
  ['is at most 60°', 200, 4, 0, -60],
  ['continues within 8 m', 3, 4, -40, -10],
  ['ends within 2 m', 1, 4, -10, 0],
  ['ends after crossing the line', -3, 4, -10, 0],
])('the correction %s', (_, offsetM, accuracyM, previousCorrectionDeg, expected) => {
  expect(
    computeCorrectionDeg(offsetM, accuracyM, previousCorrectionDeg, DEFAULT_COURSE_TOLERANCE),
  ).toBe(expected);
});

test('the smallest correction exceeds the tolerance of a carried phone', () => {
  expect(computeCorrectionDeg(-9, 4, 0, WALKING_COURSE_TOLERANCE)).toBeGreaterThan(
    WALKING_COURSE_TOLERANCE.exitDeg,
  );
});
