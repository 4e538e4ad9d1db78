import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Figure } from '../report/figures';
import type { SuiteContext } from './SuiteContext';

const EXPECTED_FILE_NAME = 'expected.json';
const TOLERANCES: Readonly<Record<string, number>> = { lat: 1e-6, lon: 1e-6, alt: 0.01 };

interface FileCase {
  readonly file: string;
  readonly expected?: object;
  readonly error?: string;
}

/** Compares the fields that `expected` has. */
export function isMatch(actual: unknown, expected: unknown, tolerance = 0): boolean {
  if (typeof expected === 'number' && typeof actual === 'number') {
    return Math.abs(actual - expected) <= tolerance;
  }
  if (expected instanceof Object && actual instanceof Object) {
    return Object.entries(expected).every(([key, value]) =>
      isMatch(Reflect.get(actual, key), value, TOLERANCES[key]),
    );
  }
  return actual === expected;
}

/** Runs `readResult` on each file of the directory `suiteName`, and checks it with expected.json. */
export function evaluateFileCases(
  context: SuiteContext,
  suiteName: string,
  readResult: (bytes: Uint8Array) => object,
): Figure[] {
  const directory = path.join(context.dataDirectory, suiteName);
  const fileNames = readdirSync(directory).filter((name) => name !== EXPECTED_FILE_NAME);
  const results = Object.fromEntries(
    fileNames.map((name) => [name, readResult(readFileSync(path.join(directory, name)))]),
  );
  context.writeOutput(`${suiteName}.json`, `${JSON.stringify(results, null, 2)}\n`);

  const cases: FileCase[] = JSON.parse(
    readFileSync(path.join(directory, EXPECTED_FILE_NAME), 'utf8'),
  );
  return cases.map(({ file, expected, error }) => {
    const isCorrect = isMatch(results[file], expected ?? { error });
    if (!isCorrect) {
      console.log(`${file}: unexpected result ${JSON.stringify(results[file])}`);
    }
    return { label: `${file}, correct`, value: Number(isCorrect), minimum: 1 };
  });
}
