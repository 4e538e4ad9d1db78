import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listModuleNames } from '../cli/listModuleNames';
import { runCommand } from '../cli/runCommand';
import { reportFigures } from '../report/figures';
import { applyBaseline, createBaseline, readBaseline, writeBaseline } from './baseline';
import type { SuiteModule } from './SuiteContext';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      output: { type: 'string' },
      'check-baseline': { type: 'boolean' },
      'record-baseline': { type: 'boolean' },
    },
  });
  const [suiteName, dataDirectory] = positionals;
  const suiteNames = listModuleNames(path.join(__dirname, 'suites'));
  const { 'check-baseline': checksBaseline, 'record-baseline': recordsBaseline } = values;
  if (
    positionals.length !== 2 ||
    !suiteNames.includes(suiteName) ||
    (checksBaseline && recordsBaseline)
  ) {
    throw new Error(
      'Usage: npm run evaluate -- SUITE DATA_DIRECTORY [--output OUTPUT_DIRECTORY] ' +
        '[--check-baseline | --record-baseline]\n' +
        `SUITE is one of: ${suiteNames.join(', ')}`,
    );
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
  const figures = await suite.evaluateSuite({ dataDirectory, writeOutput });
  if (recordsBaseline) {
    writeBaseline(suiteName, createBaseline(figures));
  }
  const usesBaseline = checksBaseline || recordsBaseline;
  reportFigures(usesBaseline ? applyBaseline(figures, readBaseline(suiteName)) : figures);
}

runCommand(main);
