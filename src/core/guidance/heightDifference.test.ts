import { computeHeightDifferenceM } from './heightDifference';

const POSITION = { altitudeM: 100, accuracyM: 4, verticalAccuracyM: 6 };

test.each([
  ['is unknown within the vertical error', {}, { altitudeM: 108 }, null],
  ['is rounded to 5 m for an error of 10 m', {}, { altitudeM: 77 }, -25],
  ['includes the error of a measured destination', {}, { altitudeM: 115, accuracyM: 10 }, null],
  [
    'uses the horizontal error if there is no other',
    { verticalAccuracyM: null, accuracyM: 30 },
    { altitudeM: 150 },
    null,
  ],
  ['is not rounded for a precise fix', { verticalAccuracyM: 0.03 }, { altitudeM: 101.25 }, 1.25],
])('the height difference %s', (_, changes, destination, expected) => {
  expect(computeHeightDifferenceM({ ...POSITION, ...changes }, destination)).toBe(expected);
});
