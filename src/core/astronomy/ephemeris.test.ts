import { computeHeliocentricLongitudesDeg, ORRERY_PLANET_IDS } from './ephemeris';

function computeLongitudeDeg(planetId, time) {
  return computeHeliocentricLongitudesDeg(Date.parse(time))[ORRERY_PLANET_IDS.indexOf(planetId)];
}

test('the Earth is at 180° at the March equinox of 2000', () => {
  expect(computeLongitudeDeg('earth', '2000-03-20T07:35Z')).toBeCloseTo(180, 1);
});

test('Mars is in line with the Earth at the opposition of 2003', () => {
  const time = '2003-08-28T18:00Z';

  expect(computeLongitudeDeg('mars', time)).toBeCloseTo(computeLongitudeDeg('earth', time), 1);
});
