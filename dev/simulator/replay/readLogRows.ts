import { gunzipSync, strFromU8 } from 'fflate';

import type { PressureSample } from '../../../src/core/dead-reckoning/Altimeter';
import { getErrorMessage } from '../../../src/core/errors/getErrorMessage';
import type { MotionSample } from '../../../src/core/orientation/MotionSample';
import { parseSensorLog } from '../../../tools/evaluate/motion/parseSensorLog';
import type { NamedFile } from '../SimulatorHost';

export type SensorLogRow = MotionSample | (PressureSample & { readonly sensor: 'pressure' });

function parseRows({ name, bytes }: NamedFile): SensorLogRow[] {
  const log = parseSensorLog(strFromU8(name.endsWith('.gz') ? gunzipSync(bytes) : bytes));
  const pressureRows = log.pressureSamples.map((row) => ({ ...row, sensor: 'pressure' as const }));
  const rows = [...log.motionSamples, ...pressureRows];
  if (rows.length === 0) {
    throw new Error('It has no sensor row');
  }
  return rows.sort((a, b) => a.timestampMs - b.timestampMs);
}

/** Returns the rows of a `.csv` or `.csv.gz` sensor log in time order. */
export function readLogRows(file: NamedFile): SensorLogRow[] {
  try {
    return parseRows(file);
  } catch (error) {
    throw new Error(`${file.name} is not a sensor log: ${getErrorMessage(error)}`, {
      cause: error,
    });
  }
}
