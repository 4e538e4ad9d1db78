import { BitReader } from '../model/BitReader';
import { decodeGlonassEphemeris, decodeKeplerianEphemeris } from './decodeEphemeris';
import { decodeLegacyObservations } from './decodeLegacyObservations';
import { decodeMsm } from './decodeMsm';
import { decodeGlonassBiases, decodeStation } from './decodeStation';
import { KEPLERIAN_LAYOUTS } from './keplerianLayouts';
import { findMsmFormat, isMsmType } from './msmFormats';
import type { DecodingContext, RtcmMessage } from './RtcmMessage';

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
