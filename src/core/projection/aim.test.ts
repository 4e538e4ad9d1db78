import fc from 'fast-check';

import { computeAim } from './aim';

const VIEW = { azimuthDeg: 350, altitudeDeg: 10 };
const STEPS_DEG = { left: [-1, 0], right: [1, 0], higher: [0, 1], lower: [0, -1], found: [0, 0] };

test.each([
  { azimuthDeg: 30, altitudeDeg: 10, expected: 'right' },
  { azimuthDeg: 200, altitudeDeg: 10, expected: 'left' },
  { azimuthDeg: 355, altitudeDeg: 60, expected: 'higher' },
  { azimuthDeg: 355, altitudeDeg: -40, expected: 'lower' },
  { azimuthDeg: 350, altitudeDeg: 12.9, expected: 'found' },
  { azimuthDeg: 350, altitudeDeg: 14, expected: 'higher' },
])('gives $expected for azimuth $azimuthDeg, altitude $altitudeDeg', ({ expected, ...target }) => {
  expect(computeAim(VIEW, target, false).instruction).toBe(expected);
});

test('an object stays found at 4°', () => {
  expect(computeAim(VIEW, { ...VIEW, altitudeDeg: 14 }, true).instruction).toBe('found');
});

test('following the instructions reaches every direction', () => {
  const anglesArbitrary = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    altitudeDeg: fc.integer({ min: -90, max: 90 }),
  });
  fc.assert(
    fc.property(anglesArbitrary, anglesArbitrary, (start, target) => {
      const view = { ...start };
      for (let stepIndex = 0; stepIndex < 360; stepIndex++) {
        const [turnDeg, tiltDeg] = STEPS_DEG[computeAim(view, target, false).instruction];
        view.azimuthDeg += turnDeg;
        view.altitudeDeg += tiltDeg;
      }
      return computeAim(view, target, false).instruction === 'found';
    }),
    { seed: 1 },
  );
});
