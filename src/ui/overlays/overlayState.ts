import { Platform } from 'react-native';

import { createObservable } from '../../core/state/Observable';

/** The number of mounted `Overlay` components. Each is a native modal, which covers every view. */
export const openOverlayCount = createObservable(0);

/** Longer than the fade of a native modal. */
const IOS_DISMISSAL_DURATION_MS = 400;

/**
 * Closes an overlay and then runs `action`. iOS cannot present a picker, a share sheet or another
 * overlay while a modal is being dismissed, so there `action` waits for the dismissal to end.
 */
export function dismissAndRun(dismissOverlay: () => void, action: () => void): void {
  dismissOverlay();
  if (Platform.OS === 'ios') {
    setTimeout(action, IOS_DISMISSAL_DURATION_MS);
  } else {
    action();
  }
}
