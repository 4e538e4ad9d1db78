import type { SatelliteSystem } from './SatelliteId';

/** A RINEX 3 band digit and tracking mode letter, such as `1C` (L1 C/A) or `5Q` (L5 pilot). */
export type SignalCode = string;

export const L1_FREQUENCY_HZ = 1575.42e6;
const L2_FREQUENCY_HZ = 1227.6e6;
const L5_FREQUENCY_HZ = 1176.45e6;

/** Carrier frequency by band digit; for GLONASS, of channel 0. RINEX 3.04, section 5.1. */
export const BAND_FREQUENCIES_HZ: Readonly<
  Record<SatelliteSystem, Readonly<Record<string, number>>>
> = {
  gps: { 1: L1_FREQUENCY_HZ, 2: L2_FREQUENCY_HZ, 5: L5_FREQUENCY_HZ },
  galileo: { 1: L1_FREQUENCY_HZ, 5: L5_FREQUENCY_HZ, 6: 1278.75e6, 7: 1207.14e6, 8: 1191.795e6 },
  beidou: {
    1: L1_FREQUENCY_HZ,
    2: 1561.098e6,
    5: L5_FREQUENCY_HZ,
    6: 1268.52e6,
    7: 1207.14e6,
    8: 1191.795e6,
  },
  glonass: { 1: 1602e6, 2: 1246e6, 3: 1202.025e6 },
  qzss: { 1: L1_FREQUENCY_HZ, 2: L2_FREQUENCY_HZ, 5: L5_FREQUENCY_HZ, 6: 1278.75e6 },
};

/** In these bands, each GLONASS satellite transmits on its own channel, numbered -7 to 6. */
export const GLONASS_CHANNEL_SPACINGS_HZ: Readonly<Record<string, number>> = {
  1: 562_500,
  2: 437_500,
};

export function getBand(signalCode: SignalCode): string {
  return signalCode.charAt(0);
}

/** Returns null for an unknown band, and for GLONASS bands 1 and 2 without `glonassChannel`. */
export function getCarrierFrequencyHz(
  system: SatelliteSystem,
  signalCode: SignalCode,
  glonassChannel: number | null = null,
): number | null {
  const band = getBand(signalCode);
  const frequencyHz: number | undefined = BAND_FREQUENCIES_HZ[system][band];
  if (frequencyHz === undefined) {
    return null;
  }
  if (system !== 'glonass' || !(band in GLONASS_CHANNEL_SPACINGS_HZ)) {
    return frequencyHz;
  }
  return glonassChannel === null
    ? null
    : frequencyHz + glonassChannel * GLONASS_CHANNEL_SPACINGS_HZ[band];
}
