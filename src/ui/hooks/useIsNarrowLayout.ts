import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MINIMUM_REGULAR_WINDOW_WIDTH = 360;

/** Whether a narrow phone or large text leaves little room for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MINIMUM_REGULAR_WINDOW_WIDTH;
}
