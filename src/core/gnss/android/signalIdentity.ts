import type { Observation } from '../model/ObservationEpoch';
import {
  type Constellation,
  createSatelliteId,
  getConstellation,
  type SatelliteId,
} from '../model/SatelliteId';
import { BAND_FREQUENCIES_HZ, GLONASS_CHANNEL_SPACINGS_HZ } from '../model/signals';
import type { RawMeasurement } from './RawMeasurement';

export interface SignalIdentity extends Pick<Observation, 'satelliteId' | 'signalCode'> {
  readonly frequencyHz: number;
}

const CONSTELLATIONS_BY_TYPE = new Map<number, Constellation>([
  [1, 'gps'],
  [3, 'glonass'],
  [4, 'qzss'],
  [5, 'beidou'],
  [6, 'galileo'],
]);

const QZSS_SVID_OFFSET = 192;
const CODE_TYPE_PATTERN = /^[A-Z]$/;

/** Wider than the GLONASS channel range, and narrower than half the distance between two bands. */
const BAND_TOLERANCE_HZ = 5e6;

function getAndroidConstellation(constellationType: number): Constellation | null {
  return CONSTELLATIONS_BY_TYPE.get(constellationType) ?? null;
}

/** Returns null for SBAS and NavIC, and for a GLONASS `svid` that is a channel instead of a slot. */
export function identifySatellite(constellationType: number, svid: number): SatelliteId | null {
  const constellation = getAndroidConstellation(constellationType);
  if (constellation === null) {
    return null;
  }
  return createSatelliteId(
    constellation,
    constellation === 'qzss' ? svid - QZSS_SVID_OFFSET : svid,
  );
}

/** A measurement without `carrierFrequencyHz` is of the constellation's primary band. */
function findBand(
  constellation: Constellation,
  carrierFrequencyHz: number | null,
): string | undefined {
  if (carrierFrequencyHz === null) {
    return constellation === 'beidou' ? '2' : '1';
  }
  const frequenciesHz = BAND_FREQUENCIES_HZ[constellation];
  return Object.keys(frequenciesHz).find(
    (band) => Math.abs(frequenciesHz[band] - carrierFrequencyHz) < BAND_TOLERANCE_HZ,
  );
}

/** What phones track in this band. Android reports the code type only from version 10. */
function getDefaultCodeType(constellation: Constellation, band: string): string {
  if (constellation === 'beidou') {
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
  const constellation = getConstellation(satelliteId);
  const band = findBand(constellation, carrierFrequencyHz);
  if (band === undefined) {
    return null;
  }
  const signalCode =
    band +
    (codeType !== null && CODE_TYPE_PATTERN.test(codeType)
      ? codeType
      : getDefaultCodeType(constellation, band));
  const bandFrequencyHz = BAND_FREQUENCIES_HZ[constellation][band];
  if (constellation !== 'glonass' || !(band in GLONASS_CHANNEL_SPACINGS_HZ)) {
    return { satelliteId, signalCode, frequencyHz: bandFrequencyHz };
  }
  if (carrierFrequencyHz === null) {
    return null;
  }
  const spacingHz = GLONASS_CHANNEL_SPACINGS_HZ[band];
  const channel = Math.round((carrierFrequencyHz - bandFrequencyHz) / spacingHz);
  return { satelliteId, signalCode, frequencyHz: bandFrequencyHz + channel * spacingHz };
}
