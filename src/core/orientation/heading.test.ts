import fc from 'fast-check';

import { createOrientation } from '../../../test/support/data/syntheticMotion';
import { normalizeSignedDegrees, toRadians } from '../math/angles';
import { createAxisRotation, multiplyQuaternions } from '../math/quaternion';
import { classifyHeadingAccuracy, computeHeadingDeg } from './heading';

const Z_AXIS = { x: 0, y: 0, z: 1 };

test('a flat phone turned anticlockwise by 90° faces west', () => {
  expect(computeHeadingDeg(createAxisRotation(Z_AXIS, Math.PI / 2))).toBeCloseTo(270);
});

test('pitch from tipped forward to overhead does not change the heading', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: 359 }),
    fc.integer({ min: -45, max: 180 }),
    (headingDeg, pitchDeg) => {
      const actualDeg = computeHeadingDeg(createOrientation(headingDeg, pitchDeg));
      expect(normalizeSignedDegrees(actualDeg - headingDeg)).toBeCloseTo(0);
    },
  );
  fc.assert(property, { seed: 1 });
});

test.each([-35, 35])('a roll of %d° about the top edge does not change the heading', (rollDeg) => {
  expect(computeHeadingDeg(createOrientation(70, 20, rollDeg))).toBeCloseTo(70);
});

test.each([-90, 30, 180])(
  'a roll of %d° about the camera axis does not change the heading',
  (rollDeg) => {
    const roll = createAxisRotation(Z_AXIS, toRadians(rollDeg));
    expect(computeHeadingDeg(multiplyQuaternions(createOrientation(70, 90), roll))).toBeCloseTo(70);
  },
);

test('the heading of a rolled phone is continuous from flat to overhead', () => {
  for (let pitchDeg = 0; pitchDeg < 180; pitchDeg++) {
    const headingDeg = computeHeadingDeg(createOrientation(70, pitchDeg, 15));
    const nextHeadingDeg = computeHeadingDeg(createOrientation(70, pitchDeg + 1, 15));
    expect(Math.abs(nextHeadingDeg - headingDeg)).toBeLessThan(2);
  }
});

test.each([
  [5.49, 'good'],
  [5.5, 'fair'],
  [15.49, 'fair'],
  [15.5, 'poor'],
])('an error of %d° is %s', (errorDeg, expected) => {
  expect(classifyHeadingAccuracy(errorDeg)).toBe(expected);
});
