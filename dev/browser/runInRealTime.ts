import type { Simulator } from '../simulator/Simulator';

/** After a longer pause, such as the computer's sleep, the rest is skipped. */
const MAXIMUM_CATCH_UP_MS = 60_000;

export function runInRealTime(simulator: Simulator): void {
  const worker = new Worker(new URL('./tickWorker.ts', import.meta.url), { type: 'module' });
  let previousTimeMs = performance.now();
  worker.onmessage = () => {
    const timeMs = performance.now();
    const elapsedMs = (timeMs - previousTimeMs) * simulator.getState().timeScale;
    previousTimeMs = timeMs;
    simulator.skipTime(Math.max(0, elapsedMs - MAXIMUM_CATCH_UP_MS));
    simulator.advanceTime(Math.min(elapsedMs, MAXIMUM_CATCH_UP_MS));
  };
}
