import { Observer, SearchRiseSet } from 'astronomy-engine';
import fc from 'fast-check';

import { PARIS, SYDNEY } from '../../../test/support/data/skySites';
import { MS_PER_DAY, MS_PER_HOUR } from '../units/time';
import { findSkyObject } from './catalogs';
import { ENGINE_BODIES } from './ephemeris';
import { findCulmination, findRiseAndSet, findRiseAndSetWithin } from './riseAndSet';
import { BODY_IDS, getBody } from './SkyObject';

const NOW_MS = Date.UTC(2027, 0, 15, 20, 41);
const POLARIS = findSkyObject('star:11767', []);

test('finds the rise that Astronomy Engine finds, within 3 s', () => {
  const locations = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  const property = fc.property(
    fc.constantFrom(...BODY_IDS),
    locations,
    fc.nat(9000),
    (bodyId, location, dayIndex) => {
      const startTimeMs = NOW_MS + dayIndex * MS_PER_DAY;
      const expected = SearchRiseSet(
        ENGINE_BODIES[bodyId],
        new Observer(location.lat, location.lon, 0),
        1,
        new Date(startTimeMs),
        1,
      );
      const { riseTimeMs } = findRiseAndSetWithin(getBody(bodyId), location, {
        startTimeMs,
        endTimeMs: startTimeMs + MS_PER_DAY,
      });
      expect(Math.abs((riseTimeMs ?? 0) - (expected?.date.getTime() ?? 0))).toBeLessThan(3000);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 100 });
});

test('gives the last rise and the next set of an object that is up', () => {
  const { riseTimeMs, setTimeMs } = findRiseAndSet(getBody('moon'), PARIS, NOW_MS);

  expect(
    [riseTimeMs, setTimeMs].map((timeMs) => Math.round((timeMs - NOW_MS) / MS_PER_HOUR)),
  ).toEqual([-10, 4]);
});

test('gives the next rise and the following set of an object that is down', () => {
  const { riseTimeMs, setTimeMs } = findRiseAndSet(getBody('sun'), PARIS, NOW_MS);

  expect(
    [riseTimeMs, setTimeMs].map((timeMs) => Math.round((timeMs - NOW_MS) / MS_PER_HOUR)),
  ).toEqual([11, 20]);
});

test.each([
  ['sets in Paris', PARIS, true],
  ['rises in Sydney', SYDNEY, false],
])('Polaris never %s', (_name, location, isUp) => {
  expect(findRiseAndSet(POLARIS, location, NOW_MS)).toEqual({
    isUp,
    riseTimeMs: null,
    setTimeMs: null,
  });
});

test.each([PARIS, SYDNEY])(
  'Sirius culminates at 90° minus its zenith distance at latitude $lat',
  (location) => {
    const sirius = findSkyObject('star:32349', []);

    const { altitudeDeg } = findCulmination(sirius, location, NOW_MS);

    expect(altitudeDeg).toBeCloseTo(90 - Math.abs(location.lat - sirius.declinationDeg), 1);
  },
);
