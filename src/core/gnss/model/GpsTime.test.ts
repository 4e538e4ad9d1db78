import {
  addSeconds,
  convertCalendarToGpsTime,
  convertGpsTimeToUnixMs,
  convertUnixMsToGpsTime,
  resolveGlonassTimeOfDay,
  resolveTimeOfWeek,
  resolveWeek,
  subtractTimes,
} from './GpsTime';

test('the second week rollover was on 2019-04-07', () => {
  expect(convertCalendarToGpsTime([2019, 4, 7, 0, 0, 0])).toEqual({ week: 2048, timeOfWeekS: 0 });
});

test('a negative duration carries into the previous week', () => {
  expect(addSeconds({ week: 2048, timeOfWeekS: 1 }, -2)).toEqual({
    week: 2047,
    timeOfWeekS: 604_799,
  });
});

test('resolves one nanosecond at the end of a week', () => {
  const time = { week: 2400, timeOfWeekS: 604_799 };
  expect(Math.abs(subtractTimes(addSeconds(time, 1e-9), time) - 1e-9)).toBeLessThan(1e-10);
});

test('the last second of 2016 was followed by a leap second', () => {
  const before = convertUnixMsToGpsTime(Date.parse('2016-12-31T23:59:59Z'));
  const after = convertUnixMsToGpsTime(Date.parse('2017-01-01T00:00:00Z'));
  expect(subtractTimes(after, before)).toBe(2);
});

test.each(['2010-03-01T12:00:00Z', '2016-12-31T23:59:59Z', '2017-01-01T00:00:00Z'])(
  '%s survives a round trip through GPS time',
  (date) => {
    expect(convertGpsTimeToUnixMs(convertUnixMsToGpsTime(Date.parse(date)))).toBe(Date.parse(date));
  },
);

test('a small time of week near the end of a week belongs to the next week', () => {
  expect(resolveTimeOfWeek(10, { week: 2300, timeOfWeekS: 604_000 })).toEqual({
    week: 2301,
    timeOfWeekS: 10,
  });
});

test('02:45 GLONASS time on a Sunday is in the previous GPS week', () => {
  expect(resolveGlonassTimeOfDay(9900, { week: 2300, timeOfWeekS: 60 })).toEqual({
    week: 2299,
    timeOfWeekS: 603_918,
  });
});

test('a 10-bit week resolves across a rollover', () => {
  expect(resolveWeek(1023, 1024, 2049)).toBe(2047);
});
