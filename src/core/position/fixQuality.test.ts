import { classifyFixQuality } from './fixQuality';

test.each([
  { accuracyM: 4, speedMps: 0, ageMs: 30_000, expected: 'good' },
  { accuracyM: 30, speedMps: 1.4, ageMs: 5000, expected: 'good' },
  { accuracyM: 31, speedMps: 0, ageMs: 0, expected: 'inaccurate' },
  { accuracyM: 4, speedMps: null, ageMs: 46_000, expected: 'stale' },
  { accuracyM: 4, speedMps: 14, ageMs: 3000, expected: 'stale' },
])(
  'a fix of ±$accuracyM m at $speedMps m/s is $expected after $ageMs ms',
  ({ ageMs, expected, ...fix }) => {
    expect(classifyFixQuality(fix, ageMs)).toBe(expected);
  },
);
