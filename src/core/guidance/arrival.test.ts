import * as fc from 'fast-check';

import { computeSearchRadiusM, detectArrival } from './arrival';

const PROXIMITY = { distanceM: 0, fixAccuracyM: 6, destinationAccuracyM: 8, quality: 'good' };

test.each([
  { fixAccuracyM: 6, destinationAccuracyM: 8, expectedRadiusM: 10 },
  { fixAccuracyM: 6, destinationAccuracyM: null, expectedRadiusM: 6 },
  { fixAccuracyM: 1, destinationAccuracyM: 1, expectedRadiusM: 5 },
  { fixAccuracyM: 6, destinationAccuracyM: 500, expectedRadiusM: 25 },
])(
  'arrives at $expectedRadiusM m with accuracies of $fixAccuracyM m and $destinationAccuracyM m',
  ({ expectedRadiusM, ...accuracies }) => {
    const proximity = { ...PROXIMITY, ...accuracies };

    expect(detectArrival({ ...proximity, distanceM: expectedRadiusM }, false)).toBe(true);
    expect(detectArrival({ ...proximity, distanceM: expectedRadiusM + 0.1 }, false)).toBe(false);
  },
);

test('keeps an arrival up to twice the radius', () => {
  expect(detectArrival({ ...PROXIMITY, distanceM: 20 }, true)).toBe(true);
  expect(detectArrival({ ...PROXIMITY, distanceM: 20.1 }, true)).toBe(false);
});

test.each([false, true])('rejects a stale fix when hadArrived is %s', (hadArrived) => {
  expect(detectArrival({ ...PROXIMITY, quality: 'stale' }, hadArrived)).toBe(false);
});

test('rejects a fix with an error above 30 m', () => {
  expect(detectArrival({ ...PROXIMITY, fixAccuracyM: 31 }, false)).toBe(false);
});

test('does not toggle while the proximity is constant', () => {
  const lengthArbitrary = fc.integer({ min: 0, max: 70 });
  const proximityArbitrary = fc.record({
    distanceM: lengthArbitrary,
    fixAccuracyM: lengthArbitrary,
    destinationAccuracyM: fc.option(lengthArbitrary),
    quality: fc.constantFrom('good', 'inaccurate', 'stale'),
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

test('the search radius covers the remaining distance', () => {
  expect(computeSearchRadiusM({ ...PROXIMITY, distanceM: 18 })).toBe(18);
});
