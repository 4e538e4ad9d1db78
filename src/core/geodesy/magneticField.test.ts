import { computeMagneticField } from './magneticField';

const PARIS = { lat: 48.8584, lon: 2.2945 };

test('matches an official WMM2025 test value', () => {
  expect(computeMagneticField({ lat: 80, lon: -96 }, 48_000, Date.UTC(2025, 0, 1))).toEqual({
    declinationDeg: expect.closeTo(-29.91, 2),
    inclinationDeg: expect.closeTo(87.77, 2),
    intensityUt: expect.closeTo(55.665134, 3),
    isModelOutdated: false,
  });
});

test.each([
  ['2029-12-31T23:59:59Z', false],
  ['2030-01-01T00:00:00Z', true],
])('at %s, isModelOutdated is %s', (time, expected) => {
  expect(computeMagneticField(PARIS, 0, Date.parse(time)).isModelOutdated).toBe(expected);
});

test('continues the secular variation after the validity period', () => {
  const [firstDeg, secondDeg, thirdDeg] = [2026, 2029, 2032].map(
    (year) => computeMagneticField(PARIS, 0, Date.UTC(year, 0, 1)).declinationDeg,
  );
  expect((thirdDeg - secondDeg) / (secondDeg - firstDeg)).toBeCloseTo(1, 1);
});

test('logs no warning after the validity period', () => {
  const warn = jest.spyOn(console, 'warn');
  // magvar warns once per module instance, so the test needs a new one.
  jest.isolateModules(() => {
    jest.requireActual('./magneticField').computeMagneticField(PARIS, 0, Date.UTC(2035, 0, 1));
  });
  expect(warn).not.toHaveBeenCalled();
});

test.each([90, -90])('returns a finite declination at latitude %d', (lat) => {
  const field = computeMagneticField({ lat, lon: 0 }, 0, Date.UTC(2027, 0, 1));
  expect(Number.isFinite(field.declinationDeg)).toBe(true);
});
