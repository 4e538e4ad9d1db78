import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  parseCsvRows,
  parseOrientationRow,
  parseSensorLog,
  type SensorLog,
  type TimedOrientation,
} from './parseSensorLog';

const TRUTH_SUFFIX = '.truth.json';

export interface Recording<Truth> {
  readonly name: string;
  /** Path of `NAME.csv.gz`. */
  readonly logPath: string;
  /** Content of `NAME.truth.json`. */
  readonly truth: Truth;
}

function readGzipText(filePath: string): string {
  return gunzipSync(readFileSync(filePath)).toString('utf8');
}

/** Returns every recording in `directory` that has a truth file, sorted by name. */
export function listRecordings<Truth>(directory: string): Recording<Truth>[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(TRUTH_SUFFIX))
    .sort()
    .map((fileName) => {
      const name = path.basename(fileName, TRUTH_SUFFIX);
      const truth: Truth = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
      return { name, logPath: path.join(directory, `${name}.csv.gz`), truth };
    });
}

export function readSensorLog(logPath: string): SensorLog {
  return parseSensorLog(readGzipText(logPath));
}

/** Reads the `NAME.truth.csv.gz` beside `logPath`. */
export function readTruthOrientations(logPath: string): TimedOrientation[] {
  const truthPath = logPath.replace(/\.csv\.gz$/, '.truth.csv.gz');
  return parseCsvRows(readGzipText(truthPath)).map(parseOrientationRow);
}
