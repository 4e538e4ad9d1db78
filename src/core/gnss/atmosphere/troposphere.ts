import type { GeodeticPosition } from '../../geodesy/ecef';
import { toRadians } from '../../math/angles';
import { clampToRange } from '../../math/numbers';

// Air delays every signal equally: by 2.4 m from the zenith and 13 m from 10° of elevation.

/** An assumed humidity of 60%, because the receiver has no weather data. */
const RELATIVE_HUMIDITY = 0.6;
/** The height is clamped to [-500 m, 25 km], within which the formulas below stay finite. */
const MINIMUM_HEIGHT_M = -500;
const MAXIMUM_HEIGHT_M = 25_000;

/** Saastamoinen (1972), with the pressure and temperature of the standard atmosphere. */
export function computeZenithTroposphereDelayM({
  lat,
  ellipsoidHeightM,
}: GeodeticPosition): number {
  const heightM = clampToRange(ellipsoidHeightM, MINIMUM_HEIGHT_M, MAXIMUM_HEIGHT_M);
  const temperatureK = 288.15 - 0.0065 * heightM;
  const pressureHpa = 1013.25 * (temperatureK / 288.15) ** 5.2559;
  const temperatureC = temperatureK - 273.15;
  // The Magnus formula gives the saturation pressure.
  const vapourPressureHpa =
    RELATIVE_HUMIDITY * 6.112 * Math.exp((17.62 * temperatureC) / (243.12 + temperatureC));
  const gravityFactor = 1 - 0.00266 * Math.cos(2 * toRadians(lat)) - 2.8e-7 * heightM;
  const hydrostaticDelayM = (0.0022768 * pressureHpa) / gravityFactor;
  const wetDelayM = 0.002277 * (1255 / temperatureK + 0.05) * vapourPressureHpa;
  return hydrostaticDelayM + wetDelayM;
}

/** The slant delay divided by the zenith delay, above 4° of elevation. Black and Eisner (1984). */
export function computeTroposphereSlantFactor(elevationRad: number): number {
  return 1.001 / Math.sqrt(0.002001 + Math.sin(elevationRad) ** 2);
}

export function computeTroposphereDelayM(receiver: GeodeticPosition, elevationRad: number): number {
  return computeZenithTroposphereDelayM(receiver) * computeTroposphereSlantFactor(elevationRad);
}
