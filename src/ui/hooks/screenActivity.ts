import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

/** Whether the app is visible and the enclosing screen, if there is one, has the focus. */
export function useIsScreenActive(): boolean {
  const { isForeground } = useRuntime();
  // Views above the navigator, such as the toast, have no navigation context.
  const navigation = useContext(NavigationContext);
  const subscribeToChanges = useCallback(
    (listener: () => void) => {
      const subscriptions = [
        isForeground.subscribe(listener),
        navigation?.addListener('focus', listener),
        navigation?.addListener('blur', listener),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [isForeground, navigation],
  );
  return useSyncExternalStore(
    subscribeToChanges,
    () => isForeground.getValue() && (navigation?.isFocused() ?? true),
  );
}

/** Keeps the display on while the screen is active. */
export function useScreenWakeLock(isEnabled = true): void {
  const { screenWakeLock } = useRuntime().services;
  const isLocked = useIsScreenActive() && isEnabled;
  useEffect(
    () => (isLocked ? screenWakeLock.acquireLock() : undefined),
    [isLocked, screenWakeLock],
  );
}
