import { createObservable, type Observable } from '../core/state/Observable';
import type { SlicedWork } from '../core/state/SlicedWork';

/** Shorter than a frame at 60 Hz, so that instruments keep moving. */
const SLICE_DURATION_MS = 12;

export interface TaskContext {
  readonly signal: AbortSignal;
  /** Receives the completed fraction, in [0, 1]. */
  readonly onProgress: (fraction: number) => void;
}

/** Cancellable work: asynchronous steps, or a computation that runs in slices. */
export type Task<Result> = (context: TaskContext) => Promise<Result> | SlicedWork<Result>;

/** React Native's `AbortSignal` has no `throwIfAborted` method. */
export function throwIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new Error('signal was aborted');
  }
}

/** Advances `work` until it ends or `SLICE_DURATION_MS` has elapsed. Returns the last step. */
export function runSlice<Result>(
  work: SlicedWork<Result>,
  getTimeMs: () => number,
): IteratorResult<number, Result> {
  const endTimeMs = getTimeMs() + SLICE_DURATION_MS;
  let step = work.next();
  while (!step.done && getTimeMs() < endTimeMs) {
    step = work.next();
  }
  return step;
}

/** Rejects once `signal` is aborted. It pauses with JavaScript timers, so the app must be visible. */
export async function runInSlices<Result>(
  work: SlicedWork<Result>,
  { signal, onProgress }: Partial<TaskContext> = {},
): Promise<Result> {
  while (true) {
    throwIfAborted(signal);
    const step = runSlice(work, Date.now);
    if (step.done) {
      return step.value;
    }
    onProgress?.(step.value);
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
}

/** Resolves on the next turn of the event loop, or when `isForeground` changes before it. */
function waitForNextSlice(isForeground: Observable<boolean>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, 0);
    const unsubscribe = isForeground.subscribe(endWait);

    function endWait(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

/** For `work` that must also finish in the background. It pauses only while `isForeground` is true. */
export async function completeInSlices(
  work: SlicedWork,
  isForeground: Observable<boolean>,
): Promise<void> {
  while (!runSlice(work, Date.now).done) {
    if (isForeground.getValue()) {
      await waitForNextSlice(isForeground);
    }
  }
}

/** Runs one task at a time: a new task cancels the previous one. */
export class TaskRunner {
  /** In [0, 1]. Null until the current task reports a fraction. */
  readonly progress = createObservable<number | null>(null);
  private controller = new AbortController();

  /** Settles like `task`, except that a cancelled task resolves to null when it has ended. */
  async runTask<Result>(task: Task<Result>): Promise<Result | null> {
    this.cancelTask();
    this.controller = new AbortController();
    const { signal } = this.controller;
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) {
        this.progress.setValue(fraction);
      }
    };
    this.progress.setValue(null);
    try {
      const work = task({ signal, onProgress });
      const result = await ('next' in work ? runInSlices(work, { signal, onProgress }) : work);
      return signal.aborted ? null : result;
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    }
  }

  cancelTask(): void {
    this.controller.abort();
  }
}
