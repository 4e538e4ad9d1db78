import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getErrorMessage } from '../../src/core/errors/getErrorMessage';

/** Returns a summary of what it verified, and throws on failure. All checks share the directory. */
export type Check = (temporaryDirectory: string) => Promise<string> | string;

export function assertNoProblems(problems: readonly string[]): void {
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}

/** Runs every check, also after a failure, then throws if any failed. */
export async function runChecks(checks: Record<string, Check>): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'toolkit-check-'));
  const failedNames: string[] = [];
  for (const [name, check] of Object.entries(checks)) {
    try {
      console.log(`PASS ${name}: ${await check(temporaryDirectory)}`);
    } catch (error) {
      failedNames.push(name);
      console.error(`FAIL ${name}:\n${getErrorMessage(error)}`);
    }
  }
  rmSync(temporaryDirectory, { recursive: true });
  if (failedNames.length > 0) {
    throw new Error(`Failed checks: ${failedNames.join(', ')}`);
  }
}
