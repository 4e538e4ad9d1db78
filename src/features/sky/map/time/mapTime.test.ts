import { MS_PER_DAY } from '../../../../core/units/time';
import { moveToEpochDay } from './mapTime';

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

test('stays within a day of 23 hours', () => {
  expect(moveToDate('2027-01-15T00:30+01:00', '2027-03-28')).toBe(
    Date.parse('2027-03-28T00:00+01:00'),
  );
});
