import type { BitReader } from '../model/BitReader';
import type { SignalCode } from '../model/signals';
import { readOptional } from './observationFields';
import type { GlonassBiasMessage, StationMessage } from './RtcmMessage';

export const COORDINATE_SCALE_M = 1e-4;
const BIAS_SCALE_M = 0.02;
const BIAS_SIGNAL_CODES = ['1C', '1P', '2C', '2P'];

/** Message 1005, or 1006 with `hasAntennaHeight`. */
export function decodeStation(reader: BitReader, hasAntennaHeight: boolean): StationMessage {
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
export function decodeGlonassBiases(reader: BitReader): GlonassBiasMessage {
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
