import { Observer, SearchLocalSolarEclipse } from 'astronomy-engine';

import { LONGYEARBYEN, LUXOR, PARIS, SYDNEY } from '../../../../test/support/data/skySites';
import { completeWork } from '../../state/SlicedWork';
import { findLunarEclipses, findSolarEclipses } from './eclipses';
import { findConjunctions } from './findConjunctions';
import { findMeteorShowers } from './findMeteorShowers';
import { findPlanetEvents } from './findPlanetEvents';
import { findSkyEvents } from './findSkyEvents';
import { computeCentralDurationMs } from './SkyEvent';
import { traceCentralPath } from './traceCentralPath';

function runSearch(search, location, start, end) {
  return completeWork(
    search(location, { startTimeMs: Date.parse(start), endTimeMs: Date.parse(end) }),
  );
}

function formatUtcDate({ timeMs }) {
  return new Date(timeMs).toISOString().slice(0, 10);
}

describe('the solar eclipse of 2027-08-02', () => {
  const findViewing = (location) =>
    runSearch(findSolarEclipses, location, '2027-08-01', '2027-08-03')[0].viewing;

  test('is total in Luxor', () => {
    expect(findViewing(LUXOR)).toMatchObject({ type: 'total', obscuration: 1 });
  });

  test('lasts within 5 s of its greatest duration, 6 min 23 s, in Luxor', () => {
    expect(computeCentralDurationMs(findViewing(LUXOR).contacts) / 1000).toBeCloseTo(383, -1);
  });

  test('covers 51% of the Sun in Paris', () => {
    expect(findViewing(PARIS)).toMatchObject({
      type: 'partial',
      obscuration: expect.closeTo(0.51, 2),
    });
  });

  test('covers the lower part of the Sun in Paris, which is north of the path', () => {
    expect(findViewing(PARIS).moonDisc.up).toBeLessThan(0);
  });

  test('is not visible in Sydney', () => {
    expect(findViewing(SYDNEY)).toBeNull();
  });

  test('has the contacts of Astronomy Engine in Luxor, within 5 s', () => {
    const eclipse = SearchLocalSolarEclipse(
      new Date('2027-08-01'),
      new Observer(LUXOR.lat, LUXOR.lon, 0),
    );
    const expected = [
      eclipse.partial_begin,
      eclipse.total_begin,
      eclipse.peak,
      eclipse.total_end,
      eclipse.partial_end,
    ];

    expect(findViewing(LUXOR).contacts.map(({ timeMs }) => timeMs / 1000)).toEqual(
      expected.map(({ time }) => expect.closeTo(time.date.getTime() / 1000, -1)),
    );
  });
});

test('the eclipse of 2028-01-26 is annular in Seville', () => {
  const [{ viewing }] = runSearch(
    findSolarEclipses,
    { lat: 37.39, lon: -5.99 },
    '2028-01-01',
    '2028-02-01',
  );

  expect(viewing.type).toBe('annular');
});

test('an eclipse that peaks after sunset is reported as at sunset', () => {
  const [{ viewing }] = runSearch(findSolarEclipses, PARIS, '2028-01-01', '2028-02-01');

  expect(viewing.timeMs).toBeLessThan(
    viewing.contacts.find(({ name }) => name === 'maximum').timeMs,
  );
});

test.each([
  ['Sydney', true, SYDNEY],
  ['Paris', false, PARIS],
])('the total lunar eclipse of 2026-03-03 is visible in %s: %s', (_name, expected, location) => {
  const [{ viewing }] = runSearch(findLunarEclipses, location, '2026-03-01', '2026-04-01');

  expect(viewing !== null).toBe(expected);
});

test('finds the conjunction of Jupiter and Saturn on 2020-12-21', () => {
  expect(runSearch(findConjunctions, PARIS, '2020-12-21', '2020-12-22')).toMatchObject([
    { bodyIds: ['jupiter', 'saturn'], separationDeg: expect.closeTo(0.1, 2) },
  ]);
});

test('no conjunction is visible under the midnight sun', () => {
  const viewings = runSearch(findConjunctions, LONGYEARBYEN, '2027-05-01', '2027-08-01').map(
    ({ viewing }) => viewing,
  );

  expect(new Set(viewings)).toEqual(new Set([null]));
});

test('finds the opposition of Mars on 2027-02-19', () => {
  const events = runSearch(findPlanetEvents, PARIS, '2027-01-01', '2028-01-01');

  expect(events.filter(({ planetId }) => planetId === 'mars').map(formatUtcDate)).toEqual([
    '2027-02-19',
  ]);
});

test('two consecutive searches find the events of one search over both', () => {
  const parts = [
    ...runSearch(findSkyEvents, SYDNEY, '2027-01-01', '2027-02-20'),
    ...runSearch(findSkyEvents, SYDNEY, '2027-02-20', '2027-05-01'),
  ];

  expect(parts.map(formatUtcDate).sort()).toEqual(
    runSearch(findSkyEvents, SYDNEY, '2027-01-01', '2027-05-01').map(formatUtcDate).sort(),
  );
});

describe('the path of the eclipse of 2027-08-02', () => {
  const cities = completeWork(traceCentralPath(Date.parse('2027-08-02T10:07Z'), 'en'));

  test('crosses the countries of the NASA map', () => {
    expect(cities.map(({ countryName }) => countryName)).toEqual(
      expect.arrayContaining([
        'Spain',
        'Morocco',
        'Algeria',
        'Tunisia',
        'Libya',
        'Egypt',
        'Saudi Arabia',
      ]),
    );
  });

  test('misses Cairo, where it is partial', () => {
    expect(cities.map(({ name }) => name)).not.toContain('Cairo');
  });
});

test('the path of the annular eclipse of 2027-02-06 crosses Chile and Argentina', () => {
  const cities = completeWork(traceCentralPath(Date.parse('2027-02-06T16:00Z'), 'en'));
  expect(cities.map(({ countryName }) => countryName)).toEqual(
    expect.arrayContaining(['Chile', 'Argentina']),
  );
});

describe('meteor showers', () => {
  const findShower = (showerId, year, location = PARIS) =>
    runSearch(findMeteorShowers, location, `${year}-01-01`, `${year + 1}-01-01`).find(
      (shower) => shower.showerId === showerId,
    );

  // The UTC dates of Table 5 in the International Meteor Organization's 2026 Meteor Shower Calendar.
  test.each([
    ['quadrantids', '2026-01-03'],
    ['lyrids', '2026-04-22'],
    ['etaAquariids', '2026-05-06'],
    ['deltaAquariids', '2026-07-31'],
    ['perseids', '2026-08-13'],
    ['orionids', '2026-10-21'],
    ['leonids', '2026-11-17'],
    ['geminids', '2026-12-14'],
    ['ursids', '2026-12-22'],
  ])('the %s peak on %s', (showerId, expected) => {
    expect(formatUtcDate(findShower(showerId, 2026))).toBe(expected);
  });

  test('the Ursids of 2026 peak within 30 min of 22:00 UTC, the hour in that calendar', () => {
    const errorMs = findShower('ursids', 2026).timeMs - Date.parse('2026-12-22T22:00Z');
    expect(Math.abs(errorMs)).toBeLessThan(1_800_000);
  });

  test('the Perseids of 2026, at new moon, have no moonlight', () => {
    expect(findShower('perseids', 2026).viewing.moonlightFraction).toBe(0);
  });

  test('the Geminids of 2027 have a full moon', () => {
    expect(findShower('geminids', 2027).viewing.moonlightFraction).toBeGreaterThan(0.95);
  });

  test('the best hours of the Perseids of 2027 begin after the gibbous Moon sets', () => {
    expect(findShower('perseids', 2027).viewing.bestHours.startTimeMs).toBeGreaterThan(
      Date.parse('2027-08-13T01:30+02:00'),
    );
  });

  test.each([
    ['ursids', 'Sydney', SYDNEY],
    ['perseids', 'Longyearbyen', LONGYEARBYEN],
  ])('the %s are not visible in %s', (showerId, _name, location) => {
    expect(findShower(showerId, 2027, location).viewing).toBeNull();
  });
});
