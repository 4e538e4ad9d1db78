import { useEffect } from 'react';

import { useIsScreenActive } from './useIsScreenActive';
import { useRuntime } from './useRuntime';

/** Keeps the display on while the screen is active. */
export function useScreenWakeLock(isEnabled = true): void {
  const { screenWakeLock } = useRuntime().services;
  const isLocked = useIsScreenActive() && isEnabled;
  useEffect(
    () => (isLocked ? screenWakeLock.acquireLock() : undefined),
    [isLocked, screenWakeLock],
  );
}
