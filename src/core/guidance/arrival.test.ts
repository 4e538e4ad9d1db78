import * as fc from 'fast-check';

import { classifyBearing, computeSearchRadiusM, detectArrival } from './arrival';

const PROXIMITY = {
  distanceM: 0,
  positionAccuracyM: 6,
  fixAccuracyM: 6,
  destinationAccuracyM: 8,
  isCurrent: true,
};

test.each([
  { fixAccuracyM: 6, destinationAccuracyM: 28, expectedRadiusM: 5 },
  { fixAccuracyM: 1, destinationAccuracyM: 1, expectedRadiusM: 5 },
  { fixAccuracyM: 24, destinationAccuracyM: null, expectedRadiusM: 12 },
])(
  'arrives at $expectedRadiusM m with accuracies of $fixAccuracyM m and $destinationAccuracyM m',
  ({ expectedRadiusM, ...accuracies }) => {
    const proximity = { ...PROXIMITY, ...accuracies };

    expect(detectArrival({ ...proximity, distanceM: expectedRadiusM }, false)).toBe(true);
    expect(detectArrival({ ...proximity, distanceM: expectedRadiusM + 0.1 }, false)).toBe(false);
  },
);

test('keeps an arrival up to twice the radius', () => {
  expect(detectArrival({ ...PROXIMITY, distanceM: 10 }, true)).toBe(true);
  expect(detectArrival({ ...PROXIMITY, distanceM: 10.1 }, true)).toBe(false);
});

test.each([false, true])('rejects a stale fix when hadArrived is %s', (hadArrived) => {
  expect(detectArrival({ ...PROXIMITY, isCurrent: false }, hadArrived)).toBe(false);
});

test('waits for a settling position', () => {
  expect(detectArrival({ ...PROXIMITY, isSettling: true }, false)).toBe(false);
});

test('rejects a position with an error above 30 m', () => {
  expect(detectArrival({ ...PROXIMITY, positionAccuracyM: 31 }, false)).toBe(false);
});

test('rejects a destination with an error above 30 m', () => {
  expect(detectArrival({ ...PROXIMITY, destinationAccuracyM: 31 }, false)).toBe(false);
});

test('a radius that grows past the destination causes no arrival', () => {
  expect(detectArrival({ ...PROXIMITY, distanceM: 8, positionAccuracyM: 20 }, false)).toBe(false);
});

test.each([
  { distanceM: 16, positionAccuracyM: 6, expected: 'exact' },
  { distanceM: 16, positionAccuracyM: 20, expected: 'approximate' },
  { distanceM: 900, positionAccuracyM: 500, expected: 'approximate' },
  { distanceM: 16, positionAccuracyM: 500, expected: 'unknown' },
])(
  'the bearing over $distanceM m at ±$positionAccuracyM m is $expected',
  ({ expected, ...values }) => {
    expect(classifyBearing({ ...PROXIMITY, ...values })).toBe(expected);
  },
);

test('does not toggle while the proximity is constant', () => {
  const lengthArbitrary = fc.integer({ min: 0, max: 70 });
  const proximityArbitrary = fc.record({
    distanceM: lengthArbitrary,
    positionAccuracyM: lengthArbitrary,
    fixAccuracyM: lengthArbitrary,
    destinationAccuracyM: fc.option(lengthArbitrary),
    isCurrent: fc.boolean(),
  });
  fc.assert(
    fc.property(proximityArbitrary, fc.boolean(), (proximity, hadArrived) => {
      const hasArrived = detectArrival(proximity, hadArrived);
      expect(detectArrival(proximity, hasArrived)).toBe(hasArrived);
    }),
    { seed: 1 },
  );
});

test('the search radius covers a poorly measured destination', () => {
  expect(computeSearchRadiusM({ ...PROXIMITY, destinationAccuracyM: 500 })).toBeCloseTo(500, 0);
});

test('the search radius covers the remaining distance and the error', () => {
  expect(computeSearchRadiusM({ ...PROXIMITY, distanceM: 9 })).toBe(17);
});
