import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../ui/hooks/useIsLargeText';

const MINIMUM_REGULAR_WINDOW_WIDTH = 360;

/** Whether a narrow phone or large text leaves little room for the drawing. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MINIMUM_REGULAR_WINDOW_WIDTH;
}
