import { NorthCrossingDetector } from './NorthCrossingDetector';

test.each([
  { motion: 'a clockwise pass', headingsDeg: [330, 359, 1, 10], expected: [1] },
  { motion: 'a fast anticlockwise pass', headingsDeg: [30, 340], expected: [340] },
  { motion: 'the sway of a walk', headingsDeg: [330, 1, 9, 350, 12, 348], expected: [1] },
  { motion: 'a pass and a return', headingsDeg: [330, 1, 25, 359], expected: [1, 359] },
  { motion: 'a start at north', headingsDeg: [359, 1, 10], expected: [] },
  { motion: 'a pass through south', headingsDeg: [170, 179, 181, 190], expected: [] },
])('$motion crosses north at $expected', ({ headingsDeg, expected }) => {
  const detector = new NorthCrossingDetector();
  expect(headingsDeg.filter((headingDeg) => detector.detectCrossing(headingDeg))).toEqual(expected);
});
