import { useEffect, useState } from 'react';

import type { SlicedWork } from '../../core/state/SlicedWork';
import { runInSlices } from '../../runtime/runInSlices';
import { useFailureToast } from './useFailureToast';

const PROGRESS_STEP_COUNT = 10;

interface WorkState<Result> {
  /** Null until the first run ends. It keeps its value during a later run. */
  readonly result: Result | null;
  /** The completed fraction; null when no work is running. */
  readonly progress: number | null;
}

/** Runs the work again whenever the memoized `createWork` changes, and cancels it on unmount. */
export function useSlicedWork<Result>(createWork: () => SlicedWork<Result>): WorkState<Result> {
  const showFailure = useFailureToast();
  const [result, setResult] = useState<Result | null>(null);
  const [progress, setProgress] = useState<number | null>(0);
  useEffect(() => {
    const controller = new AbortController();
    runInSlices(createWork(), {
      signal: controller.signal,
      onProgress: (fraction) =>
        setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT),
    })
      .then((value) => {
        if (!controller.signal.aborted) {
          setResult(value);
          setProgress(null);
        }
      })
      .catch(showFailure);
    return () => controller.abort();
  }, [createWork, showFailure]);
  return { result, progress };
}
