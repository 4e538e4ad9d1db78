import { useState } from 'react';

import { useRuntime } from './useRuntime';
import { useTickListener } from './useTicks';

/** The wall-clock time, rounded down to a multiple of `resolutionMs`. Renders when that changes. */
export function useUnixTimeMs(resolutionMs: number): number {
  const { clock } = useRuntime().services;
  const readTimeMs = (): number => Math.floor(clock.getUnixTimeMs() / resolutionMs) * resolutionMs;
  const [unixTimeMs, setUnixTimeMs] = useState(readTimeMs);
  useTickListener(() => setUnixTimeMs(readTimeMs()));
  return unixTimeMs;
}
