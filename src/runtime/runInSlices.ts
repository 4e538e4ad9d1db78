/** Shorter than a frame at 60 Hz, so that instruments keep moving. */
export const SLICE_DURATION_MS = 12;

interface SliceOptions<Progress> {
  readonly signal?: AbortSignal;
  /** Receives the last yielded value of each slice. */
  readonly onProgress?: (progress: Progress) => void;
}

/**
 * Runs long work, written as a generator, with pauses for the event loop. Resolves to its return
 * value, or to null once `signal` is aborted. It needs JavaScript timers, so the app must be visible.
 */
export async function runInSlices<Result, Progress>(
  work: Iterator<Progress, Result>,
  { signal, onProgress }: SliceOptions<Progress> = {},
): Promise<Result | null> {
  let sliceStartMs = Date.now();
  while (!signal?.aborted) {
    const step = work.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStartMs >= SLICE_DURATION_MS) {
      onProgress?.(step.value);
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      sliceStartMs = Date.now();
    }
  }
  return null;
}
