import { isWithinCourseTolerance } from './onCourse';

test.each([
  [5, true],
  [-5, true],
  [5.1, false],
  [-5.1, false],
])('enters the course at a turn of %d°: %s', (turnDeg, expected) => {
  expect(isWithinCourseTolerance(turnDeg, false)).toBe(expected);
});

test.each([
  [8, true],
  [-8, true],
  [8.1, false],
  [-8.1, false],
])('stays on course at a turn of %d°: %s', (turnDeg, expected) => {
  expect(isWithinCourseTolerance(turnDeg, true)).toBe(expected);
});

test.each([
  [3.5, false, false],
  [3.5, true, true],
  [4.5, true, false],
])('applies a custom tolerance at %d° when wasOnCourse is %s', (turnDeg, wasOnCourse, expected) => {
  expect(isWithinCourseTolerance(turnDeg, wasOnCourse, { enterDeg: 3, exitDeg: 4 })).toBe(expected);
});
