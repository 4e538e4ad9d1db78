import { spawnSync } from 'node:child_process';

const MAXIMUM_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Returns the standard output. Throws, with both output streams, unless the exit code is 0. */
export function runProgram(
  program: string,
  programArguments: readonly string[],
  workingDirectory = '.',
): string {
  const { error, status, stdout, stderr } = spawnSync(program, programArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    maxBuffer: MAXIMUM_OUTPUT_BYTE_COUNT,
  });
  if (error !== undefined) {
    throw new Error(`${program} did not run (${error.message}). See docs/building.md.`);
  }
  if (status !== 0) {
    throw new Error(`${program} exited with code ${status}\n${stdout}${stderr}`);
  }
  return stdout;
}
