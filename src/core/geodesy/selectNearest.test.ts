import fc from 'fast-check';

import { positionArbitrary } from '../../../test/support/data/positionArbitrary';
import { computeSphericalDistanceM } from './distance';
import { selectNearest } from './selectNearest';

const ORIGIN = { lat: 0, lon: 0 };

test('returns each item with its distance and bearing', () => {
  const item = { lat: 0, lon: 1, name: 'East' };
  expect(selectNearest(ORIGIN, [item], 5)).toEqual([
    { item, distanceM: expect.closeTo(111_319.491, 2), bearingDeg: 90 },
  ]);
});

test('orders by the ellipsoid distance where the sphere gives the opposite order', () => {
  const east = { lat: 0, lon: 1 };
  const north = { lat: 1.001, lon: 0 };
  expect(selectNearest(ORIGIN, [east, north], 2).map(({ item }) => item)).toEqual([north, east]);
});

test('selects the same distances as a full sort', () => {
  const itemLists = fc.array(positionArbitrary, { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(positionArbitrary, itemLists, fc.nat(12), (origin, items, maximumCount) => {
      const listDistancesM = (positions) =>
        positions.map((item) => computeSphericalDistanceM(origin, item)).sort((a, b) => a - b);
      const selectedItems = selectNearest(origin, items, maximumCount).map(({ item }) => item);
      const expectedM = listDistancesM(items).slice(0, maximumCount);
      expect(listDistancesM(selectedItems)).toEqual(
        expectedM.map((value) => expect.closeTo(value)),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
