import path from 'node:path';

import { getErrorMessage } from '../../src/core/errors/getErrorMessage';
import { listModuleNames } from '../cli/listModuleNames';
import { runCommand } from '../cli/runCommand';

/** The exports of each file in `checks/`. `runCheck` throws when the exchange of data fails. */
interface CheckModule {
  runCheck(): Promise<void> | void;
}

/** Runs the checks that the arguments name, or all of them. */
async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  const checkNames =
    requestedNames.length > 0 ? requestedNames : listModuleNames(path.join(__dirname, 'checks'));
  let failedCount = 0;
  for (const checkName of checkNames) {
    try {
      const check: CheckModule = await import(`./checks/${checkName}.ts`);
      await check.runCheck();
      console.log(`ok      ${checkName}`);
    } catch (error) {
      failedCount += 1;
      console.log(`FAILED  ${checkName}: ${getErrorMessage(error)}`);
    }
  }
  console.log(`${checkNames.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0) {
    process.exitCode = 1;
  }
}

runCommand(main);
