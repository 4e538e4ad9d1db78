import { MEAN_EARTH_RADIUS_M } from '../../geodesy/earthModel';
import type { LatLon } from '../../geodesy/LatLon';
import { clampToRange } from '../../math/numbers';
import type { IonosphereParameters } from '../ephemeris/Ephemeris';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import { type GpsTime, SECONDS_PER_DAY } from '../model/GpsTime';
import { L1_FREQUENCY_HZ } from '../model/signals';
import type { LookAngles } from '../orbit/satelliteGeometry';

// Free electrons delay the pseudorange, and advance the carrier phase by the same distance.

/** Medium solar activity: a vertical delay of about 5 m in the afternoon and 1.5 m at night. */
export const DEFAULT_IONOSPHERE_PARAMETERS: IonosphereParameters = {
  amplitudeCoefficients: [1.4e-8, 0, -6e-8, 0],
  periodCoefficients: [110_000, 0, -200_000, 0],
};

/** Only the constant part of the model. */
export const NIGHT_IONOSPHERE_PARAMETERS: IonosphereParameters = {
  amplitudeCoefficients: [0, 0, 0, 0],
  periodCoefficients: [0, 0, 0, 0],
};

const NIGHT_DELAY_S = 5e-9;
const PEAK_LOCAL_TIME_S = 50_400;
const MINIMUM_PERIOD_S = 72_000;

/** The ionosphere is modelled as a thin shell at this height. */
export const IONOSPHERE_HEIGHT_M = 350_000;

function evaluatePolynomial(coefficients: readonly number[], argument: number): number {
  return coefficients.reduceRight((sum, coefficient) => sum * argument + coefficient, 0);
}

/** The delay at `frequencyHz` divided by the delay at L1. */
export function getIonosphereFrequencyFactor(frequencyHz: number): number {
  return (L1_FREQUENCY_HZ / frequencyHz) ** 2;
}

/** The slant delay divided by the vertical delay, for a thin shell. */
export function computeIonosphereSlantFactor(elevationRad: number): number {
  const sinZenithAtShell =
    (MEAN_EARTH_RADIUS_M * Math.cos(elevationRad)) / (MEAN_EARTH_RADIUS_M + IONOSPHERE_HEIGHT_M);
  return 1 / Math.sqrt(1 - sinZenithAtShell ** 2);
}

/**
 * The delay at L1 by the Klobuchar model, which removes about half of the true delay. Angles with the
 * suffix `Sc` are in semicircles. IS-GPS-200, figure 20-4, is the source of every constant.
 */
export function computeIonosphereDelayM(
  parameters: IonosphereParameters,
  receiver: LatLon,
  { azimuthRad, elevationRad }: LookAngles,
  time: GpsTime,
): number {
  const elevationSc = Math.max(elevationRad, 0) / Math.PI;
  const slantFactor = 1 + 16 * (0.53 - elevationSc) ** 3;
  if (parameters === NIGHT_IONOSPHERE_PARAMETERS) {
    return SPEED_OF_LIGHT_MPS * slantFactor * NIGHT_DELAY_S;
  }
  // The pierce point is where the signal crosses the ionosphere.
  const centralAngleSc = 0.0137 / (elevationSc + 0.11) - 0.022;
  const pierceLatitudeSc = clampToRange(
    receiver.lat / 180 + centralAngleSc * Math.cos(azimuthRad),
    -0.416,
    0.416,
  );
  const pierceLongitudeSc =
    receiver.lon / 180 +
    (centralAngleSc * Math.sin(azimuthRad)) / Math.cos(pierceLatitudeSc * Math.PI);
  const magneticLatitudeSc =
    pierceLatitudeSc + 0.064 * Math.cos((pierceLongitudeSc - 1.617) * Math.PI);
  const localTimeS =
    (43_200 * pierceLongitudeSc + time.timeOfWeekS + SECONDS_PER_DAY) % SECONDS_PER_DAY;

  const amplitudeS = Math.max(
    evaluatePolynomial(parameters.amplitudeCoefficients, magneticLatitudeSc),
    0,
  );
  const periodS = Math.max(
    evaluatePolynomial(parameters.periodCoefficients, magneticLatitudeSc),
    MINIMUM_PERIOD_S,
  );
  const phaseRad = (2 * Math.PI * (localTimeS - PEAK_LOCAL_TIME_S)) / periodS;
  const dayDelayS =
    Math.abs(phaseRad) < 1.57 ? amplitudeS * (1 - phaseRad ** 2 / 2 + phaseRad ** 4 / 24) : 0;
  return SPEED_OF_LIGHT_MPS * slantFactor * (NIGHT_DELAY_S + dayDelayS);
}
