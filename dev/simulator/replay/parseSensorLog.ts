import { gunzipSync, strFromU8 } from 'fflate';

import { getErrorMessage } from '../../../src/core/errors/getErrorMessage';
import type { Vector3 } from '../../../src/core/math/vector3';
import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { NamedFile } from '../SimulatorHost';

const HEADER = 'timestamp_s,sensor,x,y,z,w';

/** A column that the sensor does not use is 0. */
export interface SensorLogRow extends Vector3 {
  readonly sensor: string;
  readonly timestampMs: number;
}

function decompressLog({ name, bytes }: NamedFile): Uint8Array {
  try {
    return name.endsWith('.gz') ? gunzipSync(bytes) : bytes;
  } catch (error) {
    throw new Error(`${name} is not a gzip file: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Parses a `.csv` or `.csv.gz` sensor log. Throws an error that names the file and the cause. */
export function parseSensorLog(file: NamedFile): SensorLogRow[] {
  const [header, ...lines] = strFromU8(decompressLog(file)).trim().split(/\r?\n/);
  if (header !== HEADER || lines.length === 0) {
    throw new Error(`${file.name} must have the header "${HEADER}" and at least one row`);
  }
  return lines.map((line, index) => {
    const [timestampS, sensor, x, y, z] = line.split(',');
    const timestampMs = Number(timestampS) * MS_PER_SECOND;
    const row = { sensor, timestampMs, x: Number(x), y: Number(y), z: Number(z) };
    if (!Number.isFinite(row.timestampMs + row.x + row.y + row.z)) {
      throw new Error(`${file.name}, line ${index + 2}: timestamp_s, x, y and z must be numbers`);
    }
    return row;
  });
}
