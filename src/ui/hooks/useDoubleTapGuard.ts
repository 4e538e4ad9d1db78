import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Wraps the `onPress` of a button that adds a record and stays on the screen. The result ignores
 * calls within `DOUBLE_TAP_INTERVAL_MS` of an accepted one.
 */
export function useDoubleTapGuard(onPress: () => void): () => void {
  const isBlockedRef = useRef(false);
  return () => {
    if (isBlockedRef.current) {
      return;
    }
    isBlockedRef.current = true;
    setTimeout(() => {
      isBlockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    onPress();
  };
}
