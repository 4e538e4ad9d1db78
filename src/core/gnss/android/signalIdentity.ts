import type { Observation } from '../model/ObservationEpoch';
import {
  createSatelliteId,
  getSatelliteSystem,
  type SatelliteId,
  type SatelliteSystem,
} from '../model/SatelliteId';
import { BAND_FREQUENCIES_HZ, GLONASS_CHANNEL_SPACINGS_HZ } from '../model/signals';
import type { RawMeasurement } from './RawMeasurement';

export interface SignalIdentity extends Pick<Observation, 'satelliteId' | 'signalCode'> {
  readonly frequencyHz: number;
}

const SYSTEMS_BY_CONSTELLATION_TYPE = new Map<number, SatelliteSystem>([
  [1, 'gps'],
  [3, 'glonass'],
  [4, 'qzss'],
  [5, 'beidou'],
  [6, 'galileo'],
]);

const QZSS_SVID_OFFSET = 192;
const CODE_TYPE_PATTERN = /^[A-Z]$/;

/** 5 MHz exceeds the largest GLONASS channel offset, and is below half the spacing of two bands. */
const BAND_TOLERANCE_HZ = 5e6;

/** Returns null for SBAS and NavIC, and for a GLONASS `svid` that is a channel instead of a slot. */
export function identifySatellite(constellationType: number, svid: number): SatelliteId | null {
  const system = SYSTEMS_BY_CONSTELLATION_TYPE.get(constellationType);
  if (system === undefined) {
    return null;
  }
  return createSatelliteId(system, system === 'qzss' ? svid - QZSS_SVID_OFFSET : svid);
}

/** A measurement without `carrierFrequencyHz` is of the satellite system's primary band. */
function findBand(system: SatelliteSystem, carrierFrequencyHz: number | null): string | undefined {
  if (carrierFrequencyHz === null) {
    return system === 'beidou' ? '2' : '1';
  }
  const frequenciesHz = BAND_FREQUENCIES_HZ[system];
  return Object.keys(frequenciesHz).find(
    (band) => Math.abs(frequenciesHz[band] - carrierFrequencyHz) < BAND_TOLERANCE_HZ,
  );
}

/** The tracking mode that phones use in `band`. Android reports `codeType` only from version 10. */
function getDefaultCodeType(system: SatelliteSystem, band: string): string {
  if (system === 'beidou') {
    return band === '1' || band === '5' ? 'P' : 'I';
  }
  return band === '1' ? 'C' : 'Q';
}

/** Replaces the reported frequency, which has single precision, with the exact one. */
export function identifySignal(measurement: RawMeasurement): SignalIdentity | null {
  const { codeType } = measurement;
  // Some loggers write 0 for an absent frequency.
  const carrierFrequencyHz = measurement.carrierFrequencyHz || null;
  const satelliteId = identifySatellite(measurement.constellationType, measurement.svid);
  if (satelliteId === null) {
    return null;
  }
  const system = getSatelliteSystem(satelliteId);
  const band = findBand(system, carrierFrequencyHz);
  if (band === undefined) {
    return null;
  }
  const signalCode =
    band +
    (codeType !== null && CODE_TYPE_PATTERN.test(codeType)
      ? codeType
      : getDefaultCodeType(system, band));
  const bandFrequencyHz = BAND_FREQUENCIES_HZ[system][band];
  if (system !== 'glonass' || !(band in GLONASS_CHANNEL_SPACINGS_HZ)) {
    return { satelliteId, signalCode, frequencyHz: bandFrequencyHz };
  }
  if (carrierFrequencyHz === null) {
    return null;
  }
  const spacingHz = GLONASS_CHANNEL_SPACINGS_HZ[band];
  const channel = Math.round((carrierFrequencyHz - bandFrequencyHz) / spacingHz);
  return { satelliteId, signalCode, frequencyHz: bandFrequencyHz + channel * spacingHz };
}
