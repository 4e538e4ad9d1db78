import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { SolutionResult } from '../../src/core/gnss/model/Solution';
import { runCommand } from '../cli/runCommand';
import { formatSolutionsCsv } from '../gnss/formatSolutionsCsv';
import { type BaseRecording, readBaseRecording, readRecording } from '../gnss/readRecording';
import { solveRecording } from '../gnss/solveRecording';
import { parseBasePosition } from './parseBasePosition';

const USAGE =
  'Usage: npm run solve:gnss -- --rover FILE [--navigation FILE] [--base FILE --base-ecef=X,Y,Z] --output FILE';

/** Counts the epochs by fix type, or by the reason why they have no solution. */
function summarizeResults(results: readonly SolutionResult[]): string {
  const counts = new Map<string, number>();
  for (const result of results) {
    const outcome = result.solution === null ? result.reason : result.solution.fixType;
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  const outcomes = Array.from(counts, ([outcome, count]) => `${count} ${outcome}`);
  return [`${results.length} epochs`, ...outcomes].join(', ');
}

function readBase(basePath?: string, positionText?: string): BaseRecording | undefined {
  if (basePath === undefined && positionText === undefined) {
    return undefined;
  }
  if (basePath === undefined || positionText === undefined) {
    throw new Error(`--base and --base-ecef must be given together\n${USAGE}`);
  }
  return readBaseRecording(basePath, parseBasePosition(positionText));
}

function main(): void {
  const { values } = parseArgs({
    options: {
      rover: { type: 'string' },
      navigation: { type: 'string' },
      base: { type: 'string' },
      'base-ecef': { type: 'string' },
      output: { type: 'string' },
    },
  });
  if (values.rover === undefined || values.output === undefined) {
    throw new Error(USAGE);
  }
  const base = readBase(values.base, values['base-ecef']);
  const results = solveRecording({ ...readRecording(values.rover, values.navigation), base });
  mkdirSync(path.dirname(values.output), { recursive: true });
  writeFileSync(values.output, formatSolutionsCsv(results));
  console.log(summarizeResults(results));
}

runCommand(main);
