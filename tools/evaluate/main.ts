import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listModuleNames } from '../cli/listModuleNames';
import { runCommand } from '../cli/runCommand';
import { type Figure, reportFigures } from '../report/figures';
import {
  applyBaseline,
  createBaseline,
  getBaselineName,
  readBaseline,
  writeBaseline,
} from './baseline';
import {
  BASELINE_RUN,
  evaluateJourneys,
  JOURNEY_OPTIONS,
  JOURNEY_USAGE,
  traceJourney,
} from './journeys/evaluateJourneys';
import type { SuiteModule } from './SuiteContext';

const BASELINE_OPTIONS = {
  'check-baseline': { type: 'boolean' },
  'record-baseline': { type: 'boolean' },
} as const;

type BaselineArguments = Partial<Record<keyof typeof BASELINE_OPTIONS, boolean>>;

const DATA_SUITE_NAMES = listModuleNames(path.join(__dirname, 'suites'));

const USAGE = [
  'Usage: npm run evaluate -- SUITE DATA_DIRECTORY [--output OUTPUT_DIRECTORY]',
  `       npm run evaluate -- ${JOURNEY_USAGE}`,
  'Both accept one of --check-baseline and --record-baseline.',
  `SUITE is one of: ${DATA_SUITE_NAMES.join(', ')}`,
].join('\n');

async function reportSuite(
  suiteName: string,
  values: BaselineArguments,
  computeFigures: () => Figure[] | Promise<Figure[]>,
): Promise<void> {
  const { 'check-baseline': checksBaseline, 'record-baseline': recordsBaseline } = values;
  if (checksBaseline && recordsBaseline) {
    throw new Error(USAGE);
  }
  const figures = await computeFigures();
  if (recordsBaseline) {
    writeBaseline(suiteName, createBaseline(figures));
  }
  const usesBaseline = checksBaseline || recordsBaseline;
  reportFigures(usesBaseline ? applyBaseline(figures, readBaseline(suiteName)) : figures);
}

async function runJourneys(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { ...BASELINE_OPTIONS, ...JOURNEY_OPTIONS } });
  if (values['check-baseline'] || values['record-baseline']) {
    if (Object.keys(values).length > 1) {
      throw new Error('The baseline of journeys is one fixed run, which accepts no other option');
    }
    await reportSuite('journeys', values, () => evaluateJourneys(BASELINE_RUN));
  } else if (values.scenario === undefined) {
    reportFigures(await evaluateJourneys(values));
  } else if (!(await traceJourney(values))) {
    process.exitCode = 1;
  }
}

async function runDataSuite(args: string[]): Promise<void> {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { ...BASELINE_OPTIONS, output: { type: 'string' } },
  });
  const [suiteName, dataDirectory] = positionals;
  if (positionals.length !== 2 || !DATA_SUITE_NAMES.includes(suiteName)) {
    throw new Error(USAGE);
  }
  if (!existsSync(dataDirectory)) {
    throw new Error(`DATA_DIRECTORY does not exist: ${dataDirectory}`);
  }

  function writeOutput(relativePath: string, content: string): void {
    if (values.output !== undefined) {
      const outputPath = path.join(values.output, relativePath);
      mkdirSync(path.dirname(outputPath), { recursive: true });
      writeFileSync(outputPath, content);
    }
  }

  const suite: SuiteModule = await import(`./suites/${suiteName}.ts`);
  await reportSuite(getBaselineName(suiteName, dataDirectory), values, () =>
    suite.evaluateSuite({ dataDirectory, writeOutput }),
  );
}

function main(): Promise<void> {
  const args = process.argv.slice(2);
  return args[0] === 'journeys' ? runJourneys(args.slice(1)) : runDataSuite(args);
}

runCommand(main);
