import { normalizeDigits } from '../text/unicode';

const BEARING_PATTERN = /^(\d{1,3}(?:\.\d*)?) ?°?$/;

/** Reads a typed bearing in [0, 360], with any decimal mark and an optional "°". Otherwise NaN. */
export function parseBearingDeg(text: string): number {
  const match = BEARING_PATTERN.exec(normalizeDigits(text).trim().replace(/[,٫]/, '.'));
  const bearingDeg = Number(match?.[1]);
  return bearingDeg <= 360 ? bearingDeg : NaN;
}
