import { MS_PER_DAY } from '../units/time';
import {
  computeDayInterval,
  computeEpochDay,
  formatUtcOffset,
  listClockTimesMs,
  moveToEpochDay,
} from './civilTime';

test.each([
  ['a day of 23 hours', 'Europe/Paris', '2027-03-28', '2027-03-27T23:00Z', '2027-03-28T22:00Z'],
  ['a day of 25 hours', 'Australia/Sydney', '2027-04-04', '2027-04-03T13:00Z', '2027-04-04T14:00Z'],
  [
    'a day that skips midnight',
    'America/Sao_Paulo',
    '2018-11-04',
    '2018-11-04T03:00Z',
    '2018-11-05T02:00Z',
  ],
  [
    'a day that repeats its last hour',
    'America/Sao_Paulo',
    '2019-02-16',
    '2019-02-16T02:00Z',
    '2019-02-17T03:00Z',
  ],
  ['a day at UTC+14', 'Pacific/Kiritimati', '2027-01-01', '2026-12-31T10:00Z', '2027-01-01T10:00Z'],
])('bounds %s', (_name, timeZone, date, expectedStart, expectedEnd) => {
  expect(computeDayInterval(Date.parse(date) / MS_PER_DAY, timeZone)).toEqual({
    startTimeMs: Date.parse(expectedStart),
    endTimeMs: Date.parse(expectedEnd),
  });
});

test('takes the date from the time zone', () => {
  expect(computeEpochDay(Date.parse('2027-01-15T13:10Z'), 'Australia/Sydney')).toBe(
    Date.parse('2027-01-16') / MS_PER_DAY,
  );
});

test.each([
  ['Europe/Paris', '2027-03-28T00:59Z', 'UTC+1'],
  ['Europe/Paris', '2027-03-28T01:00Z', 'UTC+2'],
  ['America/St_Johns', '2027-01-01', 'UTC−3:30'],
  ['Europe/London', '2027-01-01', 'UTC'],
])('formats the offset of %s at %s', (timeZone, time, expected) => {
  expect(formatUtcOffset(Date.parse(time), timeZone)).toBe(expected);
});

test.each([
  ['1/8/2027, 24:30', '2027-01-07T23:30Z'],
  ['1/8/2027, 12:30 AM', '2027-01-07T23:30Z'],
  ['1/8/2027, 12:30 PM', '2027-01-08T11:30Z'],
  ['1/8/2027, 6:30 PM', '2027-01-08T17:30Z'],
])('reads the offset from "%s", which is in another hour cycle', (text, timestamp) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValueOnce(() => text);
  expect(formatUtcOffset(Date.parse(timestamp), 'Europe/Paris')).toBe('UTC+1');
});

function moveToDate(time: string, date: string): number {
  return moveToEpochDay(Date.parse(time), Date.parse(date) / MS_PER_DAY, 'Europe/Paris');
}

test.each([
  { date: '2027-01-02', expected: '2027-01-02T21:41+01:00' },
  { date: '2027-03-28', expected: '2027-03-28T21:41+02:00' },
  { date: '2027-08-02', expected: '2027-08-02T21:41+02:00' },
  { date: '2027-10-31', expected: '2027-10-31T21:41+01:00' },
])('keeps an evening clock time on $date', ({ date, expected }) => {
  expect(moveToDate('2027-01-15T21:41+01:00', date)).toBe(Date.parse(expected));
});

test.each([
  { time: '2027-03-27T01:30+01:00', date: '2027-03-28', expected: '2027-03-28T01:30+01:00' },
  { time: '2027-03-28T01:30+01:00', date: '2027-03-27', expected: '2027-03-27T01:30+01:00' },
  { time: '2027-03-27T02:30+01:00', date: '2027-03-28', expected: '2027-03-28T03:30+02:00' },
  { time: '2027-10-30T02:30+02:00', date: '2027-10-31', expected: '2027-10-31T02:30+02:00' },
])('moves $time across a clock change to $expected', ({ time, date, expected }) => {
  expect(moveToDate(time, date)).toBe(Date.parse(expected));
});

test('lists round local times in a zone with a half-hour offset', () => {
  const interval = {
    startTimeMs: Date.parse('2027-01-15T17:40+05:30'),
    endTimeMs: Date.parse('2027-01-16T05:00+05:30'),
  };

  expect(listClockTimesMs(interval, MS_PER_DAY / 4, 'Asia/Kolkata')).toEqual([
    Date.parse('2027-01-15T18:00+05:30'),
    Date.parse('2027-01-16T00:00+05:30'),
  ]);
});
