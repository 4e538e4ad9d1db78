import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { listModuleNames } from '../cli/listModuleNames';
import { runCommand } from '../cli/runCommand';
import { reportFigures } from '../report/figures';
import type { SuiteModule } from './SuiteContext';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { output: { type: 'string' } },
  });
  const [suiteName, dataDirectory] = positionals;
  const suiteNames = listModuleNames(path.join(__dirname, 'suites'));
  if (positionals.length !== 2 || !suiteNames.includes(suiteName)) {
    throw new Error(
      'Usage: npm run evaluate -- SUITE DATA_DIRECTORY [--output OUTPUT_DIRECTORY]\n' +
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
  reportFigures(await suite.evaluateSuite({ dataDirectory, writeOutput }));
}

runCommand(main);
