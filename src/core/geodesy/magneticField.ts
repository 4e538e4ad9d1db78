import { calculateMagneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import { toDegrees } from '../math/angles';
import { METRES_PER_KILOMETRE } from '../units/length';
import type { LatLon } from './LatLon';

export interface MagneticField {
  /** Angle from true north to magnetic north, east positive. */
  readonly declinationDeg: number;
  /** Angle from the horizontal plane to the field, down positive. */
  readonly inclinationDeg: number;
  readonly intensityUt: number;
  /** True after the model's validity period, when the values are extrapolated. */
  readonly isModelOutdated: boolean;
}

const SECOND_SAMPLE_YEAR = MODEL_VALID_UNTIL - 1;

function convertToDecimalYear(unixTimeMs: number): number {
  const year = new Date(unixTimeMs).getUTCFullYear();
  const yearStartMs = Date.UTC(year, 0, 1);
  return year + (unixTimeMs - yearStartMs) / (Date.UTC(year + 1, 0, 1) - yearStartMs);
}

/** The Earth's main field according to the World Magnetic Model 2025. */
export function computeMagneticField(
  position: LatLon,
  ellipsoidHeightM: number,
  unixTimeMs: number,
): MagneticField {
  // magvar logs a warning for a year outside the validity period. The field components are linear
  // in time, so two samples inside that period give the model's value for any year.
  const heightKm = ellipsoidHeightM / METRES_PER_KILOMETRE;
  const first = calculateMagneticField(MODEL_EPOCH, position.lat, position.lon, heightKm);
  const second = calculateMagneticField(SECOND_SAMPLE_YEAR, position.lat, position.lon, heightKm);
  const decimalYear = convertToDecimalYear(unixTimeMs);
  const fraction = (decimalYear - MODEL_EPOCH) / (SECOND_SAMPLE_YEAR - MODEL_EPOCH);
  const northNt = first.x + (second.x - first.x) * fraction;
  const eastNt = first.y + (second.y - first.y) * fraction;
  const downNt = first.z + (second.z - first.z) * fraction;
  return {
    declinationDeg: toDegrees(Math.atan2(eastNt, northNt)),
    inclinationDeg: toDegrees(Math.atan2(downNt, Math.hypot(northNt, eastNt))),
    intensityUt: Math.hypot(northNt, eastNt, downNt) / 1000,
    isModelOutdated: decimalYear >= MODEL_VALID_UNTIL,
  };
}
