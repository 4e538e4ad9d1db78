import { toRadians } from '../../math/angles';
import { computeIonosphereDelayM } from './ionosphere';

// The worked example of Klobuchar (1987), Ionospheric time-delay algorithm for single-frequency GPS users.
const PARAMETERS = {
  amplitudeCoefficients: [3.82e-8, 1.49e-8, -1.79e-7, 0],
  periodCoefficients: [1.43e5, 0, -3.28e5, 1.13e5],
};
const RECEIVER = { lat: 40, lon: -100 };

test('reproduces the published delay of 23.8 m', () => {
  const angles = { azimuthRad: toRadians(210), elevationRad: toRadians(20) };
  expect(
    computeIonosphereDelayM(PARAMETERS, RECEIVER, angles, { week: 400, timeOfWeekS: 593_100 }),
  ).toBeCloseTo(23.8, 1);
});

test('the vertical delay at night is 1.5 m', () => {
  const angles = { azimuthRad: 0, elevationRad: Math.PI / 2 };
  expect(
    computeIonosphereDelayM(PARAMETERS, RECEIVER, angles, { week: 400, timeOfWeekS: 30_000 }),
  ).toBeCloseTo(1.5, 2);
});
