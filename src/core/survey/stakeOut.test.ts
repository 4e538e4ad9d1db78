import { Geodesic } from 'geographiclib-geodesic';

import { convertToEllipsoidHeightM } from '../geodesy/geoid';
import { computeStakeOut } from './stakeOut';

const POINT = { lat: 48.853, lon: 2.3055, alt: 33 };

/** The pole is `distanceM` west of the point, and its tip is 3 cm higher. */
function readAtDistance(distanceM, fixChanges = {}, previousRangeM = null) {
  const { lat2: lat, lon2: lon } = Geodesic.WGS84.Direct(POINT.lat, POINT.lon, 270, distanceM);
  const ellipsoidHeightM = convertToEllipsoidHeightM({ lat, lon }, 35.03);
  const fix = { lat, lon, ellipsoidHeightM, accuracyM: 0.014, fixType: 'fixed', ...fixChanges };
  return computeStakeOut({ point: POINT, fix, poleHeightM: 2, previousRangeM });
}

test.each([0.05, 4.5, 900, 15_000_000])('is within 1 mm of the geodesic at %d m', (distanceM) => {
  expect(readAtDistance(distanceM).distanceM).toBeCloseTo(distanceM, 3);
});

test('points from the pole to the point', () => {
  expect(readAtDistance(0.4).offset).toEqual({
    eastM: expect.closeTo(0.4, 4),
    northM: expect.closeTo(0, 4),
  });
});

test('subtracts the pole height', () => {
  expect(readAtDistance(0).heightDifferenceM).toBeCloseTo(-0.03, 4);
});

test('confirms the point within 3 cm', () => {
  expect(readAtDistance(0.029).isOnPoint).toBe(true);
});

test.each([
  ['a distance of 3.1 cm', 0.031, {}],
  ['an accuracy of 4 cm', 0, { accuracyM: 0.04 }],
  ['an optimistic float fix', 0, { fixType: 'float' }],
  ['an assumed accuracy', 0, { isAccuracyAssumed: true }],
])('does not confirm the point with %s', (_description, distanceM, fixChanges) => {
  expect(readAtDistance(distanceM, fixChanges).isOnPoint).toBe(false);
});

test.each([
  [2.2, null, null],
  [1.9, null, 2.5],
  [2.2, 2.5, 2.5],
  [2.6, 2.5, null],
  [0.45, 2.5, 2.5],
  [0.45, 0.5, 0.5],
  [0.07, 0.5, 0.1],
])('at %d m, changes the range from %p to %p', (distanceM, previousRangeM, expected) => {
  expect(readAtDistance(distanceM, {}, previousRangeM).rangeM).toBe(expected);
});

test('has no bullseye for a fix of metres', () => {
  expect(readAtDistance(0.2, { accuracyM: 1.5, fixType: 'single' }).rangeM).toBeNull();
});
