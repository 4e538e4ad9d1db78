import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { clampToRange } from '../../core/math/numbers';
import { DIAL_MARGIN } from '../../ui/instruments/dial/dialGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';

// Lengths are in dp.

/** Below this radius, the layout is compact. */
const MINIMUM_REGULAR_DIAL_RADIUS = 140;
/** The dial shrinks to this radius before the screen scrolls. */
const MINIMUM_DIAL_RADIUS = 128;
const MAXIMUM_DIAL_RADIUS = 220;
/** The chips, heading, readings, card, buttons and tab bar at the default text size. */
const SURROUNDING_HEIGHT = 443;
/** The part of `SURROUNDING_HEIGHT` that grows with the text size. */
const SCALABLE_HEIGHT = 160;
/** Arabic lines are taller. */
const EXTRA_HEIGHTS = { latin: 0, arabic: 16 };

interface CompassLayout {
  readonly dialRadius: number;
  /** The screen is short, so the heading is smaller to keep the whole dial in view. */
  readonly isCompact: boolean;
}

export function useCompassLayout(): CompassLayout {
  const { script } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const surroundingHeight =
    SURROUNDING_HEIGHT + EXTRA_HEIGHTS[script] + SCALABLE_HEIGHT * Math.max(0, fontScale - 1);
  const availableRadius = (height - insets.top - insets.bottom - surroundingHeight) / 2;
  const radius = clampToRange(availableRadius, MINIMUM_DIAL_RADIUS, MAXIMUM_DIAL_RADIUS);
  return {
    dialRadius: Math.floor(Math.min(radius, width / 2 - DIAL_MARGIN)),
    isCompact: availableRadius < MINIMUM_REGULAR_DIAL_RADIUS,
  };
}
