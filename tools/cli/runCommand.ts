import { getErrorMessage } from '../../src/core/errors/getErrorMessage';

/** Runs a command's `main`. A failure prints its message and sets exit code 1. */
export function runCommand(main: () => Promise<void> | void): void {
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(getErrorMessage(error));
      process.exitCode = 1;
    });
}
