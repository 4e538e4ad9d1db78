import { SATELLITE_SYSTEMS, type SatelliteSystem } from '../model/SatelliteId';
import type { SignalCode } from '../model/signals';
import { decodeExtendedLockTime, decodeMsmLockTime } from './lockTime';
import { LIGHT_MILLISECOND_M } from './observationFields';

/** The type of a multiple signal message (MSM) is this number plus its level, 1 to 7. */
export const MSM_BASE_TYPES: Readonly<Record<SatelliteSystem, number>> = {
  gps: 1070,
  glonass: 1080,
  galileo: 1090,
  qzss: 1110,
  beidou: 1120,
};

function parseSignalList(text: string): (SignalCode | null)[] {
  return text.split(' ').map((code) => (code === '--' ? null : code));
}

/** The signal of each of the 32 bits of the signal mask (DF395). Null is a reserved bit. */
export const MSM_SIGNAL_CODES: Readonly<Record<SatelliteSystem, readonly (SignalCode | null)[]>> = {
  gps: parseSignalList(
    '-- 1C 1P 1W -- -- -- 2C 2P 2W -- -- -- -- 2S 2L 2X -- -- -- -- 5I 5Q 5X -- -- -- -- -- 1S 1L 1X',
  ),
  glonass: parseSignalList(
    '-- 1C 1P -- -- -- -- 2C 2P -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- -- --',
  ),
  galileo: parseSignalList(
    '-- 1C 1A 1B 1X 1Z -- 6C 6A 6B 6X 6Z -- 7I 7Q 7X -- 8I 8Q 8X -- 5I 5Q 5X -- -- -- -- -- -- -- --',
  ),
  qzss: parseSignalList(
    '-- 1C -- -- -- -- -- -- 6S 6L 6X -- -- -- 2S 2L 2X -- -- -- -- 5I 5Q 5X -- -- -- -- -- 1S 1L 1X',
  ),
  beidou: parseSignalList(
    '-- 2I 2Q 2X -- -- -- 6I 6Q 6X -- -- -- 7I 7Q 7X -- -- -- -- -- 5D 5P 5X 7D -- -- -- -- 1D 1P 1X',
  ),
};

/** MSM4 and MSM5: DF400 to DF403. */
const STANDARD_RESOLUTION = {
  pseudorange: { bitCount: 15, scaleM: 2 ** -24 * LIGHT_MILLISECOND_M },
  phaseRange: { bitCount: 22, scaleM: 2 ** -29 * LIGHT_MILLISECOND_M },
  lockTime: { bitCount: 4, decodeIndicator: decodeMsmLockTime },
  cn0: { bitCount: 6, scaleDbHz: 1 },
};

/** MSM6 and MSM7: DF405 to DF408. */
const EXTENDED_RESOLUTION = {
  pseudorange: { bitCount: 20, scaleM: 2 ** -29 * LIGHT_MILLISECOND_M },
  phaseRange: { bitCount: 24, scaleM: 2 ** -31 * LIGHT_MILLISECOND_M },
  lockTime: { bitCount: 10, decodeIndicator: decodeExtendedLockTime },
  cn0: { bitCount: 10, scaleDbHz: 2 ** -4 },
};

export interface MsmFormat extends Readonly<typeof STANDARD_RESOLUTION> {
  readonly system: SatelliteSystem;
  /** MSM5 and MSM7 add range rates and the GLONASS channel. */
  readonly hasRangeRates: boolean;
}

/** True for MSM1 to MSM7 of any satellite system, SBAS and NavIC included. */
export function isMsmType(messageType: number): boolean {
  const level = messageType % 10;
  return messageType >= 1071 && messageType <= 1137 && level >= 1 && level <= 7;
}

/** Returns null unless `messageType` is MSM4 to MSM7 of a supported satellite system. */
export function findMsmFormat(messageType: number): MsmFormat | null {
  const level = messageType % 10;
  const system = SATELLITE_SYSTEMS.find((name) => MSM_BASE_TYPES[name] === messageType - level);
  if (system === undefined || level < 4 || level > 7) {
    return null;
  }
  const resolution = level >= 6 ? EXTENDED_RESOLUTION : STANDARD_RESOLUTION;
  return { ...resolution, system, hasRangeRates: level === 5 || level === 7 };
}
