import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import type { Toast } from '../../runtime/Feedback';
import { useIsScreenActive } from '../hooks/screenActivity';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { openOverlayCount } from './overlayState';

const MESSAGE_DURATION_MS = 4000;
const ACTIONABLE_DURATION_MS = 10_000;
/** A toast this recent reports the action that left its screen, so the next screen shows it. */
const HANDOVER_INTERVAL_MS = 250;

/** The timeout does not run while an overlay covers `toast`. */
function useDismissalOnTimeout(toast: Toast | null): void {
  const { feedback } = useRuntime();
  const isCovered = useObservable(openOverlayCount) > 0;
  useEffect(() => {
    if (toast === null || isCovered) {
      return undefined;
    }
    const needsAttention = toast.actions || toast.details || toast.tone === 'error';
    const durationMs = needsAttention ? ACTIONABLE_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => feedback.dismissToast(), durationMs);
    return () => clearTimeout(timer);
  }, [feedback, isCovered, toast]);
}

function useDismissalOnBlur(toast: Toast | null): void {
  const { feedback } = useRuntime();
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (toast === null || navigation === undefined) {
      return undefined;
    }
    let isRecent = true;
    const timer = setTimeout(() => {
      isRecent = false;
    }, HANDOVER_INTERVAL_MS);
    // A cleanup and not a `blur` listener, because a closed screen unmounts before that event.
    return () => {
      clearTimeout(timer);
      if (!isRecent && !navigation.isFocused() && feedback.toast.getValue() === toast) {
        feedback.dismissToast();
      }
    };
  }, [feedback, navigation, toast]);
}

/** The toast of the enclosing screen. It ends after a timeout, or when the user leaves the screen. */
export function useScreenToast(): Toast | null {
  const appToast = useObservable(useRuntime().feedback.toast);
  const toast = useIsScreenActive() ? appToast : null;
  useDismissalOnTimeout(toast);
  useDismissalOnBlur(toast);
  return toast;
}
