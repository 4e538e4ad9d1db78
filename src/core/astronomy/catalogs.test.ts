import { Body, DefineStar, Equator, Horizon, Observer } from 'astronomy-engine';

import { SYDNEY } from '../../../test/support/data/skySites';
import { convertEcefToEnu } from '../geodesy/ecef';
import { findConstellation } from './appearance';
import {
  findSkyObject,
  getConstellations,
  getMessierObjects,
  getMilkyWaySamples,
  getNamedStars,
} from './catalogs';
import {
  computeEquatorialDirection,
  computeEquatorialEnuAxes,
  computeSeparationDeg,
} from './frames';
import { computeHorizontalPosition, computeTopocentricVectorKm } from './horizontalPosition';

const NOW_MS = Date.UTC(2027, 0, 15, 12);
const SIRIUS = findSkyObject('star:32349', []);

test('has M1 to M110 in order', () => {
  expect(getMessierObjects().map(({ designation }) => designation)).toEqual(
    Array.from({ length: 110 }, (_, index) => `M${index + 1}`),
  );
});

test('has a figure for each of the 88 constellations', () => {
  expect(getConstellations().filter(({ lines }) => lines.length > 0)).toHaveLength(88);
});

test('each named star lies in the constellation of its designation', () => {
  const misplacedStars = getNamedStars().filter(
    (star) => !star.designation.endsWith(findConstellation(star, NOW_MS).designation),
  );

  expect(misplacedStars).toEqual([]);
});

test('the Milky Way stays within 30° of the galactic equator', () => {
  const galacticPole = computeEquatorialDirection({
    rightAscensionDeg: 192.86,
    declinationDeg: 27.13,
  });

  const latitudesDeg = getMilkyWaySamples().map((sample) =>
    Math.abs(90 - computeSeparationDeg(computeEquatorialDirection(sample), galacticPole)),
  );

  expect(latitudesDeg.length).toBeGreaterThan(1000);
  expect(Math.max(...latitudesDeg)).toBeLessThan(30);
});

test('places a star where Astronomy Engine does, within 0.05°', () => {
  DefineStar(Body.Star1, SIRIUS.rightAscensionDeg / 15, SIRIUS.declinationDeg, 8.6);
  const observer = new Observer(SYDNEY.lat, SYDNEY.lon, 0);
  const { ra, dec } = Equator(Body.Star1, new Date(NOW_MS), observer, true, true);
  const expected = Horizon(new Date(NOW_MS), observer, ra, dec, 'normal');

  expect(computeHorizontalPosition(SIRIUS, SYDNEY, NOW_MS)).toMatchObject({
    altitudeDeg: expect.closeTo(expected.altitude, 1),
    azimuthDeg: expect.closeTo(expected.azimuth, 1),
  });
});

test('the equatorial ENU axes give the same direction as the position of one star', () => {
  const direction = convertEcefToEnu(
    computeEquatorialDirection(SIRIUS),
    computeEquatorialEnuAxes(SYDNEY, NOW_MS),
  );

  expect(
    computeSeparationDeg(direction, computeTopocentricVectorKm(SIRIUS, SYDNEY, NOW_MS)),
  ).toBeLessThan(1e-5);
});

test('finds no object for an unknown ID', () => {
  expect(findSkyObject('satellite:1', [])).toBeNull();
});
