import { useEffect, useEffectEvent, useState } from 'react';

import { type Task, TaskRunner } from '../../runtime/Task';
import { useFailureToast } from './useFailureToast';

const PROGRESS_STEP_COUNT = 10;

interface TaskState<Result> {
  /** Null until the first run completes. It keeps its value during a later run. */
  readonly result: Result | null;
  /** The completed fraction; null after a run has completed. */
  readonly progress: number | null;
}

/**
 * Runs the memoized `task` whenever it changes, and cancels it on unmount or when it becomes null.
 * `onError` defaults to a toast.
 */
export function useTask<Result extends object>(
  task: Task<Result> | null,
  onError?: (error: unknown) => void,
): TaskState<Result> {
  const showFailure = useFailureToast();
  const handleError = useEffectEvent(onError ?? showFailure);
  const [result, setResult] = useState<Result | null>(null);
  const [progress, setProgress] = useState<number | null>(0);
  useEffect(() => {
    if (task === null) {
      return undefined;
    }
    const runner = new TaskRunner();
    runner.progress.subscribe((fraction) =>
      setProgress(Math.floor((fraction ?? 0) * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    );
    runner.runTask(task).then(
      (value) => {
        if (value !== null) {
          setResult(value);
          setProgress(null);
        }
      },
      (error) => handleError(error),
    );
    return () => runner.cancelTask();
  }, [task]);
  return { result, progress };
}
