import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { SolutionResult } from '../../src/core/gnss/model/Solution';
import { runCommand } from '../cli/runCommand';
import { formatSolutionsCsv } from '../gnss/formatSolutionsCsv';
import { readRecording } from '../gnss/readRecording';
import { solveRecording } from '../gnss/solveRecording';

const USAGE = 'Usage: npm run solve:gnss -- --rover FILE [--navigation FILE] --output FILE';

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

function main(): void {
  const { values } = parseArgs({
    options: {
      rover: { type: 'string' },
      navigation: { type: 'string' },
      output: { type: 'string' },
    },
  });
  if (values.rover === undefined || values.output === undefined) {
    throw new Error(USAGE);
  }
  const results = solveRecording(readRecording(values.rover, values.navigation));
  mkdirSync(path.dirname(values.output), { recursive: true });
  writeFileSync(values.output, formatSolutionsCsv(results));
  console.log(summarizeResults(results));
}

runCommand(main);
