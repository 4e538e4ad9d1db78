import { BitReader } from '../model/BitReader';
import type { SignalCode } from '../model/signals';
import { decodeGlonassEphemeris, decodeKeplerianEphemeris } from './decodeEphemeris';
import { decodeLegacyObservations } from './decodeLegacyObservations';
import { decodeMsm } from './decodeMsm';
import { KEPLERIAN_LAYOUTS } from './keplerianLayouts';
import { findMsmFormat, isMsmType } from './msmFormats';
import { readOptional } from './observationFields';
import type {
  DecodingContext,
  GlonassBiasMessage,
  RtcmMessage,
  StationMessage,
} from './RtcmMessage';

export const COORDINATE_SCALE_M = 1e-4;
const BIAS_SCALE_M = 0.02;
const BIAS_SIGNAL_CODES = ['1C', '1P', '2C', '2P'];

/** Message 1005, or 1006 with `hasAntennaHeight`. */
function decodeStation(reader: BitReader, hasAntennaHeight: boolean): StationMessage {
  const stationId = reader.readUnsigned(12);
  reader.skipBits(10); // ITRF year, system and reference station indicators.
  const x = reader.readSigned(38) * COORDINATE_SCALE_M;
  reader.skipBits(2); // Oscillator indicator and a reserved bit.
  const y = reader.readSigned(38) * COORDINATE_SCALE_M;
  reader.skipBits(2); // Quarter cycle indicator.
  const z = reader.readSigned(38) * COORDINATE_SCALE_M;
  const antennaHeightM = hasAntennaHeight ? reader.readUnsigned(16) * COORDINATE_SCALE_M : null;
  return { kind: 'station', stationId, positionEcefM: { x, y, z }, antennaHeightM };
}

/** Message 1230. */
function decodeGlonassBiases(reader: BitReader): GlonassBiasMessage {
  const stationId = reader.readUnsigned(12);
  const isAligned = reader.readBoolean();
  reader.skipBits(3); // Reserved.
  const presentSignalCodes = BIAS_SIGNAL_CODES.filter(() => reader.readBoolean());
  const codePhaseBiasesM: Record<SignalCode, number> = {};
  for (const signalCode of presentSignalCodes) {
    const biasM = readOptional(reader, 16, BIAS_SCALE_M);
    if (biasM !== null) {
      codePhaseBiasesM[signalCode] = biasM;
    }
  }
  return { kind: 'glonassBiases', stationId, isAligned, codePhaseBiasesM };
}

function readMessage(reader: BitReader, context: DecodingContext): RtcmMessage | null {
  const { referenceTime } = context;
  const messageType = reader.readUnsigned(12);
  const msmFormat = findMsmFormat(messageType);
  if (msmFormat !== null) {
    return decodeMsm(reader, msmFormat, context);
  }
  if (isMsmType(messageType)) {
    reader.skipBits(42); // Station ID and epoch time.
    const isLastOfEpoch = !reader.readBoolean();
    return isLastOfEpoch ? { kind: 'epochEnd' } : null;
  }
  if (messageType in KEPLERIAN_LAYOUTS) {
    return decodeKeplerianEphemeris(reader, KEPLERIAN_LAYOUTS[messageType], referenceTime);
  }
  switch (messageType) {
    case 1004:
      return decodeLegacyObservations(reader, 'gps', referenceTime);
    case 1012:
      return decodeLegacyObservations(reader, 'glonass', referenceTime);
    case 1005:
    case 1006:
      return decodeStation(reader, messageType === 1006);
    case 1020:
      return decodeGlonassEphemeris(reader, referenceTime);
    case 1230:
      return decodeGlonassBiases(reader);
    default:
      return null;
  }
}

/** Returns null for an unsupported message type, and for a `payload` that ends before its fields. */
export function decodeMessage(payload: Uint8Array, context: DecodingContext): RtcmMessage | null {
  try {
    return readMessage(new BitReader(payload), context);
  } catch (error) {
    if (error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}
