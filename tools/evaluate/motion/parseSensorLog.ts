import Papa from 'papaparse';

import type { PressureSample } from '../../../src/core/dead-reckoning/Altimeter';
import type { Quaternion } from '../../../src/core/math/quaternion';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import { MS_PER_SECOND } from '../../../src/core/units/time';

export interface TimedOrientation {
  readonly timestampMs: number;
  readonly deviceToEnu: Quaternion;
}

/** Each array is in time order. */
export interface SensorLog {
  readonly motionSamples: MotionSample[];
  readonly pressureSamples: PressureSample[];
  /** The operating system's own estimate, with magnetic north. */
  readonly osOrientations: TimedOrientation[];
}

export type CsvRow = Readonly<Record<string, string | undefined>>;

export function parseCsvRows(text: string): CsvRow[] {
  return Papa.parse<CsvRow>(text, { header: true, delimiter: ',', skipEmptyLines: true }).data;
}

function parseNumberColumn(row: CsvRow, columnName: string): number {
  const value = Number.parseFloat(row[columnName] ?? '');
  if (!Number.isFinite(value)) {
    throw new Error(`Column ${columnName} must be a number in row ${JSON.stringify(row)}`);
  }
  return value;
}

function parseTimestampMs(row: CsvRow): number {
  return parseNumberColumn(row, 'timestamp_s') * MS_PER_SECOND;
}

/** Reads the columns `timestamp_s,x,y,z,w`. */
export function parseOrientationRow(row: CsvRow): TimedOrientation {
  const [x, y, z, w] = ['x', 'y', 'z', 'w'].map((name) => parseNumberColumn(row, name));
  return { timestampMs: parseTimestampMs(row), deviceToEnu: { x, y, z, w } };
}

/** Parses CSV with the header `timestamp_s,sensor,x,y,z,w`. Uses no Node module. */
export function parseSensorLog(text: string): SensorLog {
  const log: SensorLog = { motionSamples: [], pressureSamples: [], osOrientations: [] };
  for (const row of parseCsvRows(text)) {
    const timestampMs = parseTimestampMs(row);
    switch (row.sensor) {
      case 'accelerometer':
      case 'gyroscope':
      case 'magnetometer':
      case 'magnetometer_uncalibrated': {
        const [x, y, z] = ['x', 'y', 'z'].map((name) => parseNumberColumn(row, name));
        log.motionSamples.push({ sensor: row.sensor, timestampMs, x, y, z });
        break;
      }
      case 'pressure':
        log.pressureSamples.push({ timestampMs, pressureHpa: parseNumberColumn(row, 'x') });
        break;
      case 'os_rotation_vector':
        log.osOrientations.push(parseOrientationRow(row));
        break;
      default:
        throw new Error(`Unknown sensor in row ${JSON.stringify(row)}`);
    }
  }
  return log;
}
