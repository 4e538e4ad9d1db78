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

/** Returns `2` for `tyrex_p2_nexus5_disturbed_texting`, and null for a name without a person. */
export function parsePersonId(recordingName: string): string | null {
  return /_p(\d+)_/.exec(recordingName)?.[1] ?? null;
}

/** Returns the groups sorted by key, without the results whose key is null. */
export function groupResults<Result>(
  results: readonly Result[],
  getKey: (result: Result) => string | null,
): [key: string, results: Result[]][] {
  const keys = new Set(results.flatMap((result) => getKey(result) ?? []));
  return [...keys].sort().map((key) => [key, results.filter((result) => getKey(result) === key)]);
}
