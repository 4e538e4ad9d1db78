import { MS_PER_DAY } from '../../../core/units/time';
import { findPlaceDoubt } from './placeDoubt';

const LONDON = { lat: 51.507, lon: -0.128, unixTimeMs: 0, deviceTimeZone: 'Europe/London' };

test('doubts a place after a change of the time zone', () => {
  expect(findPlaceDoubt(LONDON, 0, 'America/New_York')).toBe('timeZone');
});

test('trusts a place whose time zone the device adopts after the fix', () => {
  expect(
    findPlaceDoubt({ ...LONDON, deviceTimeZone: 'Asia/Tokyo' }, 0, 'Europe/London'),
  ).toBeNull();
});

test('trusts a place on a device that stays in another time zone', () => {
  expect(findPlaceDoubt({ ...LONDON, deviceTimeZone: 'UTC' }, 0, 'UTC')).toBeNull();
});

test.each([
  { usedDay: 0, currentDay: 2, expected: null },
  { usedDay: 0, currentDay: 3, expected: 'absence' },
  { usedDay: 29, currentDay: 30, expected: null },
  { usedDay: 30, currentDay: 31, expected: 'absence' },
])(
  'a place last used on day $usedDay has the doubt $expected on day $currentDay',
  ({ usedDay, currentDay, expected }) => {
    const place = { ...LONDON, usedUnixTimeMs: usedDay * MS_PER_DAY };

    expect(findPlaceDoubt(place, currentDay * MS_PER_DAY, 'Europe/London')).toBe(expected);
  },
);
