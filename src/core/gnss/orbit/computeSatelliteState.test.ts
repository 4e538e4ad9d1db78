import {
  GLONASS_EPHEMERIS,
  GPS_EPHEMERIS,
} from '../../../../test/support/data/referenceEphemerides';
import { toRadians } from '../../math/angles';
import { computeDotProduct, computeNorm, subtractVectors } from '../../math/vector3';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { addSeconds } from '../model/GpsTime';
import { computeSatelliteState } from './computeSatelliteState';

/** A circular equatorial orbit, expressed in the plane that BeiDou tilts by 5°. */
const GEOSTATIONARY_EPHEMERIS = {
  ...GPS_EPHEMERIS,
  satelliteId: 'C01',
  referenceTime: { week: 2300, timeOfWeekS: 14 },
  sqrtSemiMajorAxis: Math.sqrt(42_164_170),
  eccentricity: 0,
  inclinationRad: toRadians(5),
  ascendingNodeRad: Math.PI,
  ascendingNodeRateRadPerS: 0,
  meanMotionCorrectionRadPerS: 0,
};

function computeStateAtAge(ephemeris, ageS) {
  return computeSatelliteState(ephemeris, addSeconds(ephemeris.referenceTime, ageS));
}

function computeDistance(a, b) {
  return computeNorm(subtractVectors(a, b));
}

test('a GPS position is within 2 mm of the published benchmark', () => {
  const expected = { x: 3_166_192.017, y: -21_511_945.818, z: -15_899_623.697 };
  expect(computeDistance(computeStateAtAge(GPS_EPHEMERIS, 2100).positionM, expected)).toBeLessThan(
    0.002,
  );
});

test('a GPS velocity is within 0.01 mm/s of the published benchmark', () => {
  const expected = { x: 1533.973749, y: -1209.904136, z: 2000.871636 };
  expect(
    computeDistance(computeStateAtAge(GPS_EPHEMERIS, 2100).velocityMps, expected),
  ).toBeLessThan(1e-5);
});

test('the relativistic clock term equals -2 r·v / c²', () => {
  const { positionM, velocityMps, clockBiasS } = computeStateAtAge(GPS_EPHEMERIS, 2100);
  expect(clockBiasS).toBeCloseTo(
    (-2 * computeDotProduct(positionM, velocityMps)) / SPEED_OF_LIGHT_MPS ** 2,
    9,
  );
});

test("a GLONASS position is within 1 m of the ICD's precise algorithm after 10 minutes", () => {
  const expected = { x: 7_523_174.819, y: -10_506_961.965, z: 21_999_239.413 };
  expect(
    computeDistance(computeStateAtAge(GLONASS_EPHEMERIS, 600).positionM, expected),
  ).toBeLessThan(1);
});

test('a GLONASS orbit integrated forward and back over 30 minutes closes within 10 cm', () => {
  const later = { ...GLONASS_EPHEMERIS, ...computeStateAtAge(GLONASS_EPHEMERIS, 1800) };
  expect(
    computeDistance(computeStateAtAge(later, -1800).positionM, GLONASS_EPHEMERIS.positionM),
  ).toBeLessThan(0.1);
});

test('a geostationary BeiDou satellite is at rest in the Earth-fixed frame', () => {
  expect(computeNorm(computeStateAtAge(GEOSTATIONARY_EPHEMERIS, 1800).velocityMps)).toBeLessThan(
    0.1,
  );
});

test.each([GPS_EPHEMERIS, GLONASS_EPHEMERIS, { ...GEOSTATIONARY_EPHEMERIS, inclinationRad: 0.1 }])(
  'the velocity of $satelliteId is the derivative of its position',
  (ephemeris) => {
    const [before, state, after] = [899.5, 900, 900.5].map((ageS) =>
      computeStateAtAge(ephemeris, ageS),
    );
    expect(
      computeDistance(subtractVectors(after.positionM, before.positionM), state.velocityMps),
    ).toBeLessThan(1e-4);
  },
);
