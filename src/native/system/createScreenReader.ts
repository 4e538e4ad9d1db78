import type { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '../../services/system/screen';

export function createScreenReader(
  accessibilityInfo: Pick<typeof AccessibilityInfo, 'announceForAccessibility'>,
): ScreenReader {
  return {
    announceText: (text) => accessibilityInfo.announceForAccessibility(text),
  };
}
