import fc from 'fast-check';

import { normalizeSignedDegrees } from '../math/angles';
import { spreadPins } from './spreadPins';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const bearingsArbitrary = fc.array(
  fc.integer({ min: 0, max: 3599 }).map((tenths) => tenths / 10),
  { maxLength: 8 },
);

function spreadBearings(bearingsDeg: number[]) {
  const items = bearingsDeg.map((trueBearingDeg, index) => ({ trueBearingDeg, distanceM: index }));
  return spreadPins(items, 120);
}

test.each([
  { bearingsDeg: [10, 42], expected: [10, 42] },
  { bearingsDeg: [62, 68], expected: [49, 81] },
  { bearingsDeg: [358, 2], expected: [344, 16] },
  { bearingsDeg: [90, 90, 90], expected: [58, 90, 122] },
  { bearingsDeg: [100, 100, 139], expected: [81, 113, 145] },
])('spreads $bearingsDeg to $expected', ({ bearingsDeg, expected }) => {
  expect(spreadBearings(bearingsDeg).map((pin) => pin.spreadBearingDeg)).toEqual(expected);
});

test('merges four colliding items into one pin at their mean bearing', () => {
  expect(spreadBearings([350, 0, 10, 20])).toMatchObject([{ spreadBearingDeg: 5 }]);
});

test('lists the items of a count pin nearest first', () => {
  const [pin] = spreadBearings([20, 0, 10, 350]);
  expect(pin.items.map((item) => item.distanceM)).toEqual([0, 1, 2, 3]);
});

test('every item belongs to exactly one pin', () => {
  fc.assert(
    fc.property(bearingsArbitrary, (bearingsDeg) => {
      const items = spreadBearings(bearingsDeg).flatMap((pin) => pin.items);
      expect(items.map((item) => item.distanceM).sort()).toEqual([...bearingsDeg.keys()]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('any two pins are at least 32° apart', () => {
  fc.assert(
    fc.property(bearingsArbitrary, (bearingsDeg) => {
      const anglesDeg = spreadBearings(bearingsDeg).map((pin) => pin.spreadBearingDeg);
      const gapsDeg = anglesDeg.flatMap((angleDeg, index) =>
        anglesDeg
          .slice(index + 1)
          .map((otherDeg) => Math.abs(normalizeSignedDegrees(otherDeg - angleDeg))),
      );
      expect(Math.min(...gapsDeg)).toBeGreaterThan(31.999);
    }),
    PROPERTY_OPTIONS,
  );
});
