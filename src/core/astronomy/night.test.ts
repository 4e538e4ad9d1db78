import { Body, Observer, SearchAltitude } from 'astronomy-engine';
import fc from 'fast-check';

import { LONGYEARBYEN, PARIS, SYDNEY } from '../../../test/support/data/skySites';
import { MS_PER_HOUR } from '../units/time';
import { findNight } from './night';

const JUNE_SOLSTICE_MS = Date.UTC(2027, 5, 21, 14);
const DECEMBER_SOLSTICE_MS = Date.UTC(2027, 11, 22, 3);

// The days last 16 h 11 min in Paris and 9 h 54 min in Sydney.
test.each([
  ['Paris', PARIS, 7.82],
  ['Sydney', SYDNEY, 14.1],
])('gives the length of the June solstice night in %s', (_name, location, expectedHours) => {
  const { sunsetTimeMs, sunriseTimeMs } = findNight(location, JUNE_SOLSTICE_MS);

  expect((sunriseTimeMs - sunsetTimeMs) / MS_PER_HOUR).toBeCloseTo(expectedHours, 1);
});

test.each([
  ['before sunrise', 6, 14],
  ['after sunrise', 9, 15],
])('selects the night %s', (_name, hour, expectedSunsetDay) => {
  const { sunsetTimeMs } = findNight(PARIS, Date.UTC(2027, 0, 15, hour));

  expect(new Date(sunsetTimeMs).getUTCDate()).toBe(expectedSunsetDay);
});

test.each([
  ['polarDay', LONGYEARBYEN, JUNE_SOLSTICE_MS],
  ['polarNight', LONGYEARBYEN, DECEMBER_SOLSTICE_MS],
  ['polarNight', { lat: -90, lon: 0 }, JUNE_SOLSTICE_MS],
])('reports %s at %j', (kind, location, unixTimeMs) => {
  expect(findNight(location, unixTimeMs)).toMatchObject({
    kind,
    sunsetTimeMs: null,
    sunriseTimeMs: null,
  });
});

test('Paris has no full darkness at the June solstice', () => {
  expect(
    findNight(PARIS, JUNE_SOLSTICE_MS).twilights.map(({ isLimitReached }) => isLimitReached),
  ).toEqual([true, true, false]);
});

test('Longyearbyen has no civil twilight at the December solstice', () => {
  expect(findNight(LONGYEARBYEN, DECEMBER_SOLSTICE_MS).twilights[0]).toEqual({
    kind: 'civil',
    isLimitReached: true,
    duskTimeMs: null,
    dawnTimeMs: null,
  });
});

test('finds the nautical dusk that Astronomy Engine finds, within 1 s', () => {
  const observer = new Observer(PARIS.lat, PARIS.lon, 0);
  const expected = SearchAltitude(Body.Sun, observer, -1, new Date(JUNE_SOLSTICE_MS), 1, -12);

  const { duskTimeMs } = findNight(PARIS, JUNE_SOLSTICE_MS).twilights[1];

  expect(Math.abs(duskTimeMs - expected.date.getTime())).toBeLessThan(1000);
});

test('a night ends after it starts at every polar latitude', () => {
  const property = fc.property(
    fc.integer({ min: 65, max: 90 }),
    fc.noBias(fc.nat(8760)),
    (lat, hourIndex) => {
      const { startTimeMs, endTimeMs } = findNight(
        { lat, lon: 20 },
        JUNE_SOLSTICE_MS + hourIndex * MS_PER_HOUR,
      );
      expect(endTimeMs).toBeGreaterThan(startTimeMs);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 300 });
});
