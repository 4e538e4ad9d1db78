import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { ScreenPoint } from '../../../core/projection/screenGeometry';
import { Touchable } from '../../../ui/components/Touchable';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { MINIMUM_TOUCH_SIZE, NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';

/** Larger labels would crowd each other off the screen. The panel's text has no such limit. */
export const MAXIMUM_MARKER_FONT_SCALE = 1.3;
/** 82% opaque, as a suffix of a `#RRGGBB` colour. */
const PILL_ALPHA = 'D1';
const OFF_SCREEN_OFFSET: MarkerOffset = { x: 0, y: -5000, rotationDeg: 0 };

/** The centre of a label relative to the centre of the view, and its clockwise rotation. */
interface MarkerOffset extends ScreenPoint {
  readonly rotationDeg: number;
}

/** By marker ID. An unplaced marker has no entry. */
export type MarkerOffsets = Readonly<Partial<Record<string, MarkerOffset>>>;

/** Moves a view that its parent centres to its entry in `offsets`, or off the screen without one. */
export function useMarkerPosition(
  offsets: SharedValue<MarkerOffsets>,
  markerId: string,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  return useAnimatedStyle<ViewStyle>(() => {
    const { x, y, rotationDeg } = offsets.get()[markerId] ?? OFF_SCREEN_OFFSET;
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${rotationDeg}deg` }] };
  });
}

/** The fill and outline of anything that floats on the camera image. */
export function usePillColors(isSelected: boolean): ViewStyle {
  const { colors, isNight } = useAppTheme();
  const restingBorderColor = isNight ? colors.outlineVariant : 'transparent';
  return {
    backgroundColor: colors.background + PILL_ALPHA,
    borderColor: isSelected ? colors.primary : restingBorderColor,
    borderWidth: NIGHT_OUTLINE_WIDTH,
  };
}

export interface MarkerPillProps {
  readonly offsets: SharedValue<MarkerOffsets>;
  readonly isSelected: boolean;
  readonly onPress: (itemId: string) => void;
}

interface PillContentProps extends PropsWithChildren, Pick<ViewProps, 'onLayout' | 'style'> {
  readonly itemId: string;
  readonly label: string;
  /** Removes an unplaced label from the reach of touch and screen readers. */
  readonly isHidden?: boolean;
}

/** A button at its entry in `offsets`. */
export function MarkerPill({
  itemId,
  label,
  offsets,
  isSelected,
  isHidden = false,
  onPress,
  onLayout,
  style,
  children,
}: MarkerPillProps & PillContentProps): ReactElement {
  const positionStyle = useMarkerPosition(offsets, itemId);
  const pillColors = usePillColors(isSelected);
  return (
    <Animated.View
      aria-hidden={isHidden}
      onLayout={onLayout}
      style={[styles.marker, positionStyle]}
    >
      <Touchable
        aria-label={label}
        disabled={isHidden}
        onPress={() => onPress(itemId)}
        style={[styles.pill, pillColors, style]}
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', maxWidth: '62%' },
  pill: {
    minHeight: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.full,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
