import { MS_PER_SECOND } from '../../units/time';
import type { BitReader } from '../model/BitReader';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import {
  BEIDOU_TIME_OFFSET_S,
  type GpsTime,
  resolveGlonassTimeOfDay,
  resolveTimeOfWeek,
} from '../model/GpsTime';
import type { SatelliteSystem } from '../model/SatelliteId';

export const LIGHT_MILLISECOND_M = SPEED_OF_LIGHT_MPS / MS_PER_SECOND;

/** Reads a signed field whose most negative value means "not available". */
export function readOptional(reader: BitReader, bitCount: number, scale: number): number | null {
  const value = reader.readSigned(bitCount);
  return value === -(2 ** (bitCount - 1)) ? null : value * scale;
}

/** Reads a carrier-to-noise density ratio, for which 0 means "not available". */
export function readCn0DbHz(reader: BitReader, bitCount: number, scale: number): number | null {
  const value = reader.readUnsigned(bitCount);
  return value === 0 ? null : value * scale;
}

export function addOptional(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : first + second;
}

/** Also converts metres per second to hertz. */
export function convertToCycles(lengthM: number | null, frequencyHz: number | null): number | null {
  return lengthM === null || frequencyHz === null
    ? null
    : (lengthM * frequencyHz) / SPEED_OF_LIGHT_MPS;
}

/** DF040 and DF419 store channels -7 to 6 as 0 to 13. Larger values mean "unknown". */
export function decodeGlonassChannel(value: number): number | null {
  return value <= 13 ? value - 7 : null;
}

/** Reads a 27-bit GLONASS time of day, or a 30-bit time of week in the system's time scale. */
export function readEpochTime(
  reader: BitReader,
  system: SatelliteSystem,
  referenceTime: GpsTime,
): GpsTime {
  if (system === 'glonass') {
    return resolveGlonassTimeOfDay(reader.readUnsigned(27) / MS_PER_SECOND, referenceTime);
  }
  const offsetS = system === 'beidou' ? BEIDOU_TIME_OFFSET_S : 0;
  return resolveTimeOfWeek(reader.readUnsigned(30) / MS_PER_SECOND + offsetS, referenceTime);
}
