import { convertNativeFix } from './convertNativeFix';

const MINIMAL_FIX = { timestampMs: 5000, latitudeDeg: 48.8584, longitudeDeg: 2.2945, accuracyM: 4 };
const MISSING_VALUES = {
  ellipsoidHeightM: null,
  verticalAccuracyM: null,
  speedMps: null,
  courseDeg: null,
  courseAccuracyDeg: null,
};

test.each(['android', 'ios'])('keeps every value of a complete fix on %s', (platform) => {
  const values = {
    ellipsoidHeightM: -30,
    verticalAccuracyM: 6,
    speedMps: 0,
    courseDeg: 0,
    courseAccuracyDeg: 12,
  };
  expect(convertNativeFix({ ...MINIMAL_FIX, ...values }, platform)).toEqual({
    timestampMs: 5000,
    lat: 48.8584,
    lon: 2.2945,
    accuracyM: 4,
    ...values,
  });
});

test('converts the values that Android omits to null', () => {
  expect(convertNativeFix(MINIMAL_FIX, 'android')).toMatchObject(MISSING_VALUES);
});

test('converts the values that iOS marks as invalid to null', () => {
  const fix = {
    ...MINIMAL_FIX,
    ellipsoidHeightM: 0,
    verticalAccuracyM: -1,
    speedMps: -1,
    courseDeg: -1,
    courseAccuracyDeg: -1,
  };
  expect(convertNativeFix(fix, 'ios')).toMatchObject(MISSING_VALUES);
});

test('keeps an Android height that has no vertical accuracy', () => {
  expect(
    convertNativeFix({ ...MINIMAL_FIX, ellipsoidHeightM: 80 }, 'android').ellipsoidHeightM,
  ).toBe(80);
});

test.each([-1, undefined])('rejects a fix whose accuracyM is %s', (accuracyM) => {
  expect(convertNativeFix({ ...MINIMAL_FIX, accuracyM }, 'ios')).toBeNull();
});
