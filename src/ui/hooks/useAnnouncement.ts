import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/**
 * Announces `text` to a screen reader when it appears or changes. A phone does not announce
 * `role="alert"`, and only Android implements `aria-live`.
 */
export function useAnnouncement(text: string | null | undefined): void {
  const { feedback } = useRuntime();
  useEffect(() => {
    if (text) {
      feedback.announceEvent(text);
    }
  }, [feedback, text]);
}
