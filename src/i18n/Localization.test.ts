import { createLocalization } from './Localization';

const NOW_MS = Date.parse('2027-01-08T20:41:00Z');

function createFormatter(language = 'en', units = 'metric') {
  const services = {
    clock: { getUnixTimeMs: () => NOW_MS },
    deviceLocale: { getTimeZone: () => 'Europe/Paris', is24HourClock: () => true },
  };
  return createLocalization({ language, units }, services).formatter;
}

test.each([
  ['metric', 85.4, '85', 'm'],
  ['metric', 999.6, '1.0', 'km'],
  ['metric', 99_960, '100', 'km'],
  ['metric', 1_602_000, '1,602', 'km'],
  ['imperial', 100, '328', 'ft'],
  ['imperial', 1609.344, '1.0', 'mi'],
])('formats a %s distance of %d m as %s %s', (units, distanceM, value, unit) => {
  expect(createFormatter('en', units).formatDistance(distanceM)).toMatchObject({ value, unit });
});

test('uses a decimal comma in French', () => {
  expect(createFormatter('fr').formatDistance(2500).value).toBe('2,5');
});

test('prints no sign for a negative value that rounds to zero', () => {
  expect(createFormatter().formatNumber(-0.04, 1)).toBe('0.0');
});

test.each([
  [359.6, '0°', 'N'],
  [62, '62°', 'ENE'],
  [-48, '312°', 'NW'],
])('formats a bearing of %d° as %s %s', (bearingDeg, value, unit) => {
  expect(createFormatter().formatBearing(bearingDeg)).toMatchObject({ value, unit });
});

test('isolates an angle in Arabic text', () => {
  expect(createFormatter('ar').formatAngle(48).text).toBe('\u206648°\u2069');
});

test('speaks 5 m in the Arabic plural form for 3 to 10', () => {
  expect(createFormatter('ar').formatDistance(5).spokenText).toBe('5 أمتار');
});

test('writes an Arabic time with the digits 0-9', () => {
  expect(createFormatter('ar').formatTime(NOW_MS)).toBe('21:41');
});

test.each([
  ['2027-01-07T23:30:00Z', 'Today, 00:30'],
  ['2027-01-07T22:30:00Z', 'Yesterday, 23:30'],
  ['2027-01-02T11:00:00Z', '2 Jan 2027, 12:00'],
])('names the day of %s in the time zone of the device', (timestamp, expected) => {
  expect(createFormatter().formatDayAndTime(Date.parse(timestamp))).toBe(expected);
});
