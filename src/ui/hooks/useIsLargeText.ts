import { useWindowDimensions } from 'react-native';

const MINIMUM_LARGE_FONT_SCALE = 1.4;

/** Whether the system text size is so large that side-by-side content must stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MINIMUM_LARGE_FONT_SCALE;
}
