import type { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../services/ScreenReader';

export function createScreenReader(
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'announceForAccessibility'>,
): ScreenReader {
  return {
    announceText: (text) => accessibilityInfo.announceForAccessibility(text),
  };
}
