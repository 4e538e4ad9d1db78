import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '../../../ui/hooks/useIsLargeText';

const MINIMUM_WINDOW_HEIGHT = 740;

/** Whether a form's fields stay on screen below an emblem. */
export function useHasRoomForEmblem(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height >= MINIMUM_WINDOW_HEIGHT && !isLargeText;
}
