/** Work for `runInSlices`. It yields the completed fraction, in [0, 1]. */
export type SlicedWork<Result = void> = Generator<number, Result, undefined>;

/** Runs `work` without pauses, for code that has no screen to keep responsive. */
export function completeWork<Result>(work: SlicedWork<Result>): Result {
  let step = work.next();
  while (!step.done) {
    step = work.next();
  }
  return step.value;
}
