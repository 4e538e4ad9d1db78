import { strFromU8 } from 'fflate';
import { number, object } from 'yup';

import { getErrorMessage } from '../../../src/core/errors/getErrorMessage';
import type { LatLon } from '../../../src/core/geodesy/LatLon';
import type { NamedFile } from '../SimulatorHost';
import { readLogRows, type SensorLogRow } from './readLogRows';

const LOG_NAME_PATTERN = /(?<!\.truth)\.csv(\.gz)?$/;

/** The site is optional: the step recordings have none. */
const truthSchema = object({
  latitude_deg: number().min(-90).max(90),
  longitude_deg: number().min(-180).max(180),
});

export interface Recording {
  readonly name: string;
  /** In time order, and not empty. */
  readonly rows: readonly SensorLogRow[];
  /** Null unless a truth file names it. */
  readonly site: LatLon | null;
}

function parseSite({ name, bytes }: NamedFile): LatLon | null {
  try {
    const truth = truthSchema.validateSync(JSON.parse(strFromU8(bytes)));
    const { latitude_deg: lat, longitude_deg: lon } = truth;
    return lat === undefined || lon === undefined ? null : { lat, lon };
  } catch (error) {
    throw new Error(`${name} is not a truth file: ${getErrorMessage(error)}`, { cause: error });
  }
}

export function loadRecording(files: readonly NamedFile[]): Recording {
  const logFiles = files.filter(({ name }) => LOG_NAME_PATTERN.test(name));
  if (logFiles.length !== 1) {
    throw new Error(`Expected one .csv or .csv.gz sensor log, received ${logFiles.length}`);
  }
  const rows = readLogRows(logFiles[0]);
  const truthFile = files.find(({ name }) => name.endsWith('.json'));
  return { name: logFiles[0].name, rows, site: truthFile ? parseSite(truthFile) : null };
}
