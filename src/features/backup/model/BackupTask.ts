import type { SlicedWork } from '../../../core/state/SlicedWork';
import { runInSlices } from '../../../runtime/runInSlices';

/** Connects a long export or restore step to its caller. */
export interface BackupTask {
  readonly signal: AbortSignal;
  /** Receives the fraction of the payload that has been written or read, in [0, 1]. */
  readonly onProgress: (fraction: number) => void;
}

const CANCELLATION_MESSAGE = 'task.signal was aborted';

export function throwIfCancelled({ signal }: BackupTask): void {
  if (signal.aborted) {
    throw new Error(CANCELLATION_MESSAGE);
  }
}

export async function runCancellableWork<Result extends object>(
  work: SlicedWork<Result>,
  { signal }: BackupTask,
): Promise<Result> {
  const result = await runInSlices(work, { signal });
  if (result === null) {
    throw new Error(CANCELLATION_MESSAGE);
  }
  return result;
}
