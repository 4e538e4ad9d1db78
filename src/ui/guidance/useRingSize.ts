import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampToRange } from '../../core/math/numbers';
import { SCREEN_MARGIN } from '../theme/metrics';

const MINIMUM_RING_SIZE = 184;
const MAXIMUM_RING_SIZE = 420;
/** Approximate height of the lines around a ring that grow with the system text size. */
const SCALABLE_TEXT_HEIGHT = 140;

/** The largest ring that leaves `reservedHeight`, at the default text size, for other content. */
export function useRingSize(reservedHeight: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const extraTextHeight = SCALABLE_TEXT_HEIGHT * (fontScale - 1);
  const availableHeight = height - insets.top - insets.bottom - reservedHeight - extraTextHeight;
  const availableSize = Math.min(width - 2 * SCREEN_MARGIN, availableHeight);
  return clampToRange(availableSize, MINIMUM_RING_SIZE, MAXIMUM_RING_SIZE);
}
