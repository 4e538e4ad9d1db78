import type { GpsTime } from '../../../../src/core/gnss/model/GpsTime';
import {
  getSatelliteNumber,
  getSatelliteSystem,
  SATELLITE_SYSTEMS,
} from '../../../../src/core/gnss/model/SatelliteId';
import {
  findMsmFormat,
  MSM_BASE_TYPES,
  MSM_SIGNAL_CODES,
  type MsmFormat,
} from '../../../../src/core/gnss/rtcm/msmFormats';
import { LIGHT_MILLISECOND_M } from '../../../../src/core/gnss/rtcm/observationFields';
import { MS_PER_SECOND } from '../../../../src/core/units/time';
import { getSystemTimeS } from '../gnssTime';
import type { MeasuredSatellite } from '../SyntheticReceiver';
import { BitWriter } from './BitWriter';

const ROUGH_RANGE_SCALE_M = LIGHT_MILLISECOND_M / 1024;

interface MsmOptions {
  readonly level: 4 | 5 | 6 | 7;
  readonly stationId: number;
  readonly time: GpsTime;
}

function writeMask(writer: BitWriter, bitCount: number, setIndices: readonly number[]): void {
  for (let index = 0; index < bitCount; index += 1) {
    writer.writeInteger(Number(setIndices.includes(index)), 1);
  }
}

function findLockIndicator({ lockTime }: MsmFormat, lockTimeS: number): number {
  let indicator = 0;
  while (lockTime.decodeIndicator(indicator).maximumMs <= lockTimeS * MS_PER_SECOND) {
    indicator += 1;
  }
  return indicator;
}

/** `satellites` are in ascending order, and all have the same signals in the order of the mask. */
function writeTable(
  writer: BitWriter,
  format: MsmFormat,
  satellites: readonly MeasuredSatellite[],
): void {
  const { system, pseudorange, phaseRange, lockTime, cn0, hasRangeRates } = format;
  const rows = satellites.map((satellite) => ({
    ...satellite,
    roughRange: Math.round(satellite.signals[0].pseudorangeM / ROUGH_RANGE_SCALE_M),
    channel: satellite.ephemeris.kind === 'glonass' ? satellite.ephemeris.frequencyChannel + 7 : 0,
  }));
  const cells = rows.flatMap((row) =>
    row.signals.map((signal) => ({
      ...row,
      ...signal,
      roughM: row.roughRange * ROUGH_RANGE_SCALE_M,
    })),
  );
  const rateRows = hasRangeRates ? rows : [];
  const rateCells = hasRangeRates ? cells : [];

  function writeColumn<Item>(
    items: Item[],
    bitCount: number,
    getValue: (item: Item) => number,
  ): void {
    items.forEach((item) => writer.writeInteger(getValue(item), bitCount));
  }

  const satelliteIndices = rows.map((row) => getSatelliteNumber(row.ephemeris.satelliteId) - 1);
  const signalCodes = MSM_SIGNAL_CODES[system];
  const signalIndices = rows[0].signals.map(({ signalCode }) => signalCodes.indexOf(signalCode));
  writeMask(writer, 64, satelliteIndices);
  writeMask(writer, 32, signalIndices);
  writeColumn(cells, 1, () => 1);
  writeColumn(rows, 8, (row) => row.roughRange >> 10);
  writeColumn(rateRows, 4, (row) => row.channel);
  writeColumn(rows, 10, (row) => row.roughRange % 1024);
  writeColumn(rateRows, 14, (row) => row.rangeRateMps);
  writeColumn(
    cells,
    pseudorange.bitCount,
    (cell) => (cell.pseudorangeM - cell.roughM) / pseudorange.scaleM,
  );
  writeColumn(
    cells,
    phaseRange.bitCount,
    (cell) => (cell.phaseRangeM - cell.roughM) / phaseRange.scaleM,
  );
  writeColumn(cells, lockTime.bitCount, (cell) => findLockIndicator(format, cell.lockTimeS));
  writeColumn(cells, 1, (cell) => Number(cell.hasHalfCycleAmbiguity));
  writeColumn(cells, cn0.bitCount, (cell) => cell.cn0DbHz / cn0.scaleDbHz);
  writeColumn(rateCells, 15, (cell) => (cell.rangeRateMps - Math.round(cell.rangeRateMps)) * 1e4);
}

/** The payloads of one epoch: one multiple signal message for each satellite system. */
export function encodeMsmEpoch(
  satellites: readonly MeasuredSatellite[],
  { level, stationId, time }: MsmOptions,
): Uint8Array[] {
  const groups = SATELLITE_SYSTEMS.flatMap((system) => {
    const messageType = MSM_BASE_TYPES[system] + level;
    const format = findMsmFormat(messageType);
    const members = satellites.filter(
      ({ ephemeris }) => getSatelliteSystem(ephemeris.satelliteId) === system,
    );
    return format === null || members.length === 0 ? [] : [{ messageType, format, members }];
  });
  return groups.map(({ messageType, format, members }, index) => {
    const writer = new BitWriter().writeInteger(messageType, 12).writeInteger(stationId, 12);
    const timeMs = getSystemTimeS(time, format.system) * MS_PER_SECOND;
    if (format.system === 'glonass') {
      // Day 7 means "unknown".
      writer.writeInteger(7, 3).writeInteger(timeMs, 27);
    } else {
      writer.writeInteger(timeMs, 30);
    }
    writer.writeInteger(Number(index < groups.length - 1), 1).writeZeros(18);
    writeTable(writer, format, members);
    return writer.getBytes();
  });
}
