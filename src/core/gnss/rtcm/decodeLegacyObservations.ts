import type { BitReader } from '../model/BitReader';
import type { GpsTime } from '../model/GpsTime';
import { createSatelliteId } from '../model/SatelliteId';
import { getCarrierFrequencyHz } from '../model/signals';
import { decodeLegacyLockTime } from './lockTime';
import {
  addOptional,
  convertToCycles,
  decodeGlonassChannel,
  LIGHT_MILLISECOND_M,
  readCn0DbHz,
  readEpochTime,
  readOptional,
} from './observationFields';
import type { ObservationMessage, SignalRecord } from './RtcmMessage';

const CODE_SCALE_M = 0.02;
const PHASE_SCALE_M = 0.0005;
const CN0_SCALE_DB_HZ = 0.25;

/** The L1 pseudorange is a count of `modulusM` plus a remainder. Other ranges are offsets from it. */
const FORMATS = {
  gps: {
    remainderBitCount: 24,
    quotientBitCount: 8,
    modulusM: LIGHT_MILLISECOND_M,
    l2SignalCodes: ['2X', '2P', '2D', '2W'],
  },
  glonass: {
    remainderBitCount: 25,
    quotientBitCount: 7,
    modulusM: 2 * LIGHT_MILLISECOND_M,
    l2SignalCodes: ['2C', '2P', '2P', '2P'],
  },
};

type LegacySystem = keyof typeof FORMATS;

function readSatellite(reader: BitReader, system: LegacySystem): SignalRecord[] {
  const format = FORMATS[system];
  const satelliteId = createSatelliteId(system, reader.readUnsigned(6));
  const l1SignalCode = reader.readBoolean() ? '1P' : '1C';
  const channel = system === 'glonass' ? decodeGlonassChannel(reader.readUnsigned(5)) : null;
  const remainderM = reader.readUnsigned(format.remainderBitCount) * CODE_SCALE_M;
  const l1PhaseOffsetM = readOptional(reader, 20, PHASE_SCALE_M);
  const l1LockIndicator = reader.readUnsigned(7);
  const rangeM = reader.readUnsigned(format.quotientBitCount) * format.modulusM + remainderM;
  const l1Signal = {
    signalCode: l1SignalCode,
    codeOffsetM: 0,
    phaseOffsetM: l1PhaseOffsetM,
    lockIndicator: l1LockIndicator,
    cn0DbHz: readCn0DbHz(reader, 8, CN0_SCALE_DB_HZ),
  };
  const l2Signal = {
    signalCode: format.l2SignalCodes[reader.readUnsigned(2)],
    codeOffsetM: readOptional(reader, 14, CODE_SCALE_M),
    phaseOffsetM: readOptional(reader, 20, PHASE_SCALE_M),
    lockIndicator: reader.readUnsigned(7),
    cn0DbHz: readCn0DbHz(reader, 8, CN0_SCALE_DB_HZ),
  };
  if (satelliteId === null) {
    return [];
  }
  return [l1Signal, l2Signal]
    .filter(({ codeOffsetM, phaseOffsetM }) => codeOffsetM !== null || phaseOffsetM !== null)
    .map(({ signalCode, codeOffsetM, phaseOffsetM, lockIndicator, cn0DbHz }) => {
      const frequencyHz = getCarrierFrequencyHz(system, signalCode, channel);
      return {
        satelliteId,
        signalCode,
        frequencyHz,
        pseudorangeM: addOptional(rangeM, codeOffsetM),
        carrierPhaseCycles: convertToCycles(addOptional(rangeM, phaseOffsetM), frequencyHz),
        phaseMinusCodeCycles: convertToCycles(phaseOffsetM, frequencyHz) ?? undefined,
        isLegacy: true,
        dopplerHz: null,
        cn0DbHz,
        hasHalfCycleAmbiguity: false,
        lockTime: decodeLegacyLockTime(lockIndicator),
      };
    });
}

/** Messages 1004 (GPS) and 1012 (GLONASS). */
export function decodeLegacyObservations(
  reader: BitReader,
  system: LegacySystem,
  referenceTime: GpsTime,
): ObservationMessage {
  const stationId = reader.readUnsigned(12);
  const time = readEpochTime(reader, system, referenceTime);
  const isLastOfEpoch = !reader.readBoolean();
  const satelliteCount = reader.readUnsigned(5);
  reader.skipBits(4); // Smoothing indicator and interval.
  const records = Array.from({ length: satelliteCount }, () =>
    readSatellite(reader, system),
  ).flat();
  return { kind: 'observations', stationId, time, isLastOfEpoch, records };
}
