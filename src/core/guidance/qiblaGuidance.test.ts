import { computeDestination, computeInitialBearingDeg } from '../geodesy/bearing';
import { computeQiblaBearingDeg, KAABA_POSITION } from '../geodesy/qibla';
import {
  canConfirmQibla,
  computeQibla,
  findCelestialReference,
  listQiblaLinePoints,
} from './qiblaGuidance';

const PARIS = { lat: 48.853, lon: 2.3055 };

function findReferenceInParis(time: string) {
  return findCelestialReference(computeQiblaBearingDeg(PARIS), PARIS, Date.parse(time));
}

test.each([
  { distanceM: 0, positionErrorM: 4, expected: 'atKaaba' },
  { distanceM: 60, positionErrorM: 4, expected: null },
  { distanceM: 800, positionErrorM: 3000, expected: 'nearKaaba' },
  { distanceM: 20_015_000, positionErrorM: 3000, expected: 'antipode' },
])(
  'the singularity at $distanceM m ± $positionErrorM m is $expected',
  ({ distanceM, positionErrorM, expected }) => {
    const position = computeDestination(KAABA_POSITION, 40, distanceM);

    expect(computeQibla(position, positionErrorM).singularity).toBe(expected);
  },
);

test.each([
  { headingErrorDeg: 15, expected: true },
  { headingErrorDeg: 16, expected: false },
])(
  'confirmation at a heading error of $headingErrorDeg is $expected',
  ({ headingErrorDeg, expected }) => {
    expect(canConfirmQibla(computeQibla(PARIS, 3000), headingErrorDeg)).toBe(expected);
  },
);

test('a position error of half the distance prevents confirmation', () => {
  const qibla = computeQibla(computeDestination(KAABA_POSITION, 40, 200), 100);

  expect(canConfirmQibla(qibla, 3)).toBe(false);
});

// The Sun passes over the Kaaba at 09:18 UTC on 28 May.
test('the Sun is in the direction of the Qibla while it is above the Kaaba', () => {
  expect(findReferenceInParis('2027-05-28T09:18:00Z')).toEqual({
    bodyId: 'sun',
    turnDeg: expect.closeTo(0, 0),
  });
});

test('the Qibla of Paris (119°) is 61° left of the Sun at solar noon', () => {
  expect(findReferenceInParis('2027-01-15T12:00:00Z')?.turnDeg).toBeCloseTo(-61, 0);
});

test('uses the Moon after sunset', () => {
  expect(findReferenceInParis('2027-01-15T20:41:00Z')?.bodyId).toBe('moon');
});

test('has no reference on a moonless night', () => {
  expect(findReferenceInParis('2027-01-08T00:00:00Z')).toBeNull();
});

test.each([
  ['Paris', 119, PARIS],
  ['Seattle', 17.6, { lat: 47.61, lon: -122.33 }],
])('the line on the map leaves %s at %d°', (_name, expectedDeg, origin) => {
  const [start, next] = listQiblaLinePoints(origin);

  expect(computeInitialBearingDeg(start, next)).toBeCloseTo(expectedDeg, 0);
});
