import fc from 'fast-check';

import { LONGYEARBYEN, PARIS } from '../../../test/support/data/skySites';
import { MS_PER_DAY } from '../units/time';
import { computeEpochMonth, computeMoonDetails, listMoonDays } from './moonCalendar';

const FIRST_EPOCH_DAY = Date.UTC(2027, 0, 1) / MS_PER_DAY;
const JANUARY_2027 = computeEpochMonth(FIRST_EPOCH_DAY);

// The new moon is at 20:24 UTC on 7 January.
test.each([
  ['Europe/Paris', 7],
  ['Australia/Sydney', 8],
])('dates the new moon in %s', (timeZone, expectedDay) => {
  expect(
    listMoonDays(JANUARY_2027, timeZone).findIndex(({ quarter }) => quarter === 'new') + 1,
  ).toBe(expectedDay);
});

test('lists 29 days for February of a leap year', () => {
  expect(listMoonDays(JANUARY_2027 + 13, 'Europe/Paris')).toHaveLength(29);
});

test('every month has three to five quarters', () => {
  const property = fc.property(fc.nat(400), (monthOffset) => {
    const quarterDays = listMoonDays(JANUARY_2027 + monthOffset, 'Europe/Paris').filter(
      ({ quarter }) => quarter,
    );
    expect([3, 4, 5]).toContain(quarterDays.length);
  });

  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('one day of a lunation has no moonrise', () => {
  const days = Array.from({ length: 29 }, (_, index) =>
    computeMoonDetails(FIRST_EPOCH_DAY + index, PARIS, 'Europe/Paris', 0),
  );

  expect(days.filter(({ riseTimeMs }) => riseTimeMs === null)).toHaveLength(1);
});

test('the winter full moon stays up at a polar site', () => {
  expect(computeMoonDetails(FIRST_EPOCH_DAY + 21, LONGYEARBYEN, 'Europe/Oslo', 0)).toMatchObject({
    phase: { name: 'full' },
    isUp: true,
    riseTimeMs: null,
    setTimeMs: null,
  });
});

test('after moonset, today keeps its own rise and set', () => {
  const nowMs = Date.parse('2027-01-11T21:30+01:00');

  const details = computeMoonDetails(FIRST_EPOCH_DAY + 10, PARIS, 'Europe/Paris', nowMs);

  expect(Math.abs(details.riseTimeMs - Date.parse('2027-01-11T10:25+01:00'))).toBeLessThan(60_000);
  expect(Math.abs(details.setTimeMs - Date.parse('2027-01-11T21:11+01:00'))).toBeLessThan(60_000);
});

test('in the evening, today has the set of the Moon that is up, which is after midnight', () => {
  const nowMs = Date.parse('2027-01-15T21:41+01:00');

  const details = computeMoonDetails(FIRST_EPOCH_DAY + 14, PARIS, 'Europe/Paris', nowMs);

  expect(Math.abs(details.setTimeMs - Date.parse('2027-01-16T01:58+01:00'))).toBeLessThan(60_000);
});
