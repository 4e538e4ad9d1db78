import { Platform } from 'react-native';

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
