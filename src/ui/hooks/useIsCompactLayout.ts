import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

const MINIMUM_REGULAR_HEIGHT = 700;

/** Whether a short window or large text leaves no room for an illustration and a large heading. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MINIMUM_REGULAR_HEIGHT;
}
