import type { BitReader } from '../model/BitReader';
import { createSatelliteId } from '../model/SatelliteId';
import { getCarrierFrequencyHz } from '../model/signals';
import type { LockTime } from './lockTime';
import { MSM_SIGNAL_CODES, type MsmFormat } from './msmFormats';
import {
  addOptional,
  convertToCycles,
  decodeGlonassChannel,
  LIGHT_MILLISECOND_M,
  readCn0DbHz,
  readEpochTime,
  readOptional,
} from './observationFields';
import type { DecodingContext, ObservationMessage, SignalRecord } from './RtcmMessage';

// An MSM is a table of satellites and signals. Each satellite has rough values, and each occupied
// cell has fine values to add to them. The message stores one field of all rows, then the next field.

const MAXIMUM_CELL_COUNT = 64;
const INVALID_ROUGH_RANGE_MS = 255;

interface RoughValues {
  readonly rangeM: number | null;
  readonly rangeRateMps: number | null;
  readonly glonassChannel: number | null;
}

interface FineValues {
  readonly pseudorangeM: number | null;
  readonly phaseRangeM: number | null;
  readonly lockTime: LockTime;
  readonly hasHalfCycleAmbiguity: boolean;
  readonly cn0DbHz: number | null;
  readonly rangeRateMps: number | null;
}

function readColumn<Value>(rowCount: number, readValue: () => Value): Value[] {
  return Array.from({ length: rowCount }, readValue);
}

/** Returns the indices of the set bits. */
function readMask(reader: BitReader, bitCount: number): number[] {
  const indices: number[] = [];
  for (let index = 0; index < bitCount; index += 1) {
    if (reader.readBoolean()) {
      indices.push(index);
    }
  }
  return indices;
}

function readRoughValues(
  reader: BitReader,
  format: MsmFormat,
  satelliteCount: number,
): RoughValues[] {
  const rateCount = format.hasRangeRates ? satelliteCount : 0;
  const wholeRangesMs = readColumn(satelliteCount, () => reader.readUnsigned(8));
  const channels = readColumn(rateCount, () => decodeGlonassChannel(reader.readUnsigned(4)));
  const fractionsMs = readColumn(satelliteCount, () => reader.readUnsigned(10) / 1024);
  const ratesMps = readColumn(rateCount, () => readOptional(reader, 14, 1));
  return wholeRangesMs.map((wholeMs, index) => ({
    rangeM:
      wholeMs === INVALID_ROUGH_RANGE_MS
        ? null
        : (wholeMs + fractionsMs[index]) * LIGHT_MILLISECOND_M,
    rangeRateMps: ratesMps[index] ?? null,
    glonassChannel: channels[index] ?? null,
  }));
}

function readFineValues(reader: BitReader, format: MsmFormat, cellCount: number): FineValues[] {
  const { pseudorange, phaseRange, lockTime, cn0, hasRangeRates } = format;
  const pseudorangesM = readColumn(cellCount, () =>
    readOptional(reader, pseudorange.bitCount, pseudorange.scaleM),
  );
  const phaseRangesM = readColumn(cellCount, () =>
    readOptional(reader, phaseRange.bitCount, phaseRange.scaleM),
  );
  const lockIndicators = readColumn(cellCount, () => reader.readUnsigned(lockTime.bitCount));
  const halfCycleFlags = readColumn(cellCount, () => reader.readBoolean());
  const cn0sDbHz = readColumn(cellCount, () => readCn0DbHz(reader, cn0.bitCount, cn0.scaleDbHz));
  const ratesMps = readColumn(hasRangeRates ? cellCount : 0, () => readOptional(reader, 15, 1e-4));
  return pseudorangesM.map((pseudorangeM, index) => ({
    pseudorangeM,
    phaseRangeM: phaseRangesM[index],
    lockTime: lockTime.decodeIndicator(lockIndicators[index]),
    hasHalfCycleAmbiguity: halfCycleFlags[index],
    cn0DbHz: cn0sDbHz[index],
    rangeRateMps: ratesMps[index] ?? null,
  }));
}

/** Returns null when the masks describe more cells than the standard allows. */
export function decodeMsm(
  reader: BitReader,
  format: MsmFormat,
  context: DecodingContext,
): ObservationMessage | null {
  const { system } = format;
  const stationId = reader.readUnsigned(12);
  reader.skipBits(system === 'glonass' ? 3 : 0); // Day of week, which can be "unknown".
  const time = readEpochTime(reader, system, context.referenceTime);
  const isLastOfEpoch = !reader.readBoolean();
  reader.skipBits(18); // Issue of data, reserved bits, clock and smoothing indicators.
  const satelliteIndices = readMask(reader, 64);
  const signalIndices = readMask(reader, 32);
  const tableSize = satelliteIndices.length * signalIndices.length;
  if (tableSize > MAXIMUM_CELL_COUNT) {
    return null;
  }
  const cellIndices = readMask(reader, tableSize);
  const roughValues = readRoughValues(reader, format, satelliteIndices.length);
  const fineValues = readFineValues(reader, format, cellIndices.length);

  const records = fineValues.flatMap((fine, index): SignalRecord[] => {
    const rowIndex = Math.floor(cellIndices[index] / signalIndices.length);
    const columnIndex = cellIndices[index] % signalIndices.length;
    const satelliteId = createSatelliteId(system, satelliteIndices[rowIndex] + 1);
    const signalCode = MSM_SIGNAL_CODES[system][signalIndices[columnIndex]];
    if (satelliteId === null || signalCode === null) {
      return [];
    }
    const rough = roughValues[rowIndex];
    const channel = rough.glonassChannel ?? context.glonassChannels.get(satelliteId);
    const frequencyHz = getCarrierFrequencyHz(system, signalCode, channel);
    const rateHz = convertToCycles(addOptional(rough.rangeRateMps, fine.rangeRateMps), frequencyHz);
    return [
      {
        satelliteId,
        signalCode,
        frequencyHz,
        pseudorangeM: addOptional(rough.rangeM, fine.pseudorangeM),
        carrierPhaseCycles: convertToCycles(
          addOptional(rough.rangeM, fine.phaseRangeM),
          frequencyHz,
        ),
        dopplerHz: rateHz === null ? null : -rateHz,
        cn0DbHz: fine.cn0DbHz,
        hasHalfCycleAmbiguity: fine.hasHalfCycleAmbiguity,
        lockTime: fine.lockTime,
        isLegacy: false,
      },
    ];
  });
  return { kind: 'observations', stationId, time, isLastOfEpoch, records };
}
