import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenActive } from './screenActivity';
import { useRuntime } from './useRuntime';

/** Calls `listener` when the screen becomes active, and then once a second while it is. */
export function useTickListener(listener: () => void): void {
  const { ticker } = useRuntime().services;
  const isScreenActive = useIsScreenActive();
  const handleTick = useEffectEvent(listener);
  useEffect(() => {
    if (!isScreenActive) {
      return undefined;
    }
    handleTick();
    return ticker.subscribeToTicks(() => handleTick());
  }, [isScreenActive, ticker]);
}

/** The time since `timestampMs` on the monotonic clock. Renders once a second. */
export function useAgeMs(timestampMs: number): number {
  const { clock } = useRuntime().services;
  const [nowMs, setNowMs] = useState(() => clock.getMonotonicTimeMs());
  useTickListener(() => setNowMs(clock.getMonotonicTimeMs()));
  return Math.max(0, nowMs - timestampMs);
}

/** The wall-clock time, rounded down to a multiple of `resolutionMs`. Renders when that changes. */
export function useUnixTimeMs(resolutionMs: number): number {
  const { clock } = useRuntime().services;
  const readTimeMs = (): number => Math.floor(clock.getUnixTimeMs() / resolutionMs) * resolutionMs;
  const [unixTimeMs, setUnixTimeMs] = useState(readTimeMs);
  useTickListener(() => setUnixTimeMs(readTimeMs()));
  return unixTimeMs;
}
