import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { LABEL_SIZE_DP, type OverlayShapes } from '../../../core/measure/projectOverlay';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { AppText } from '../../../ui/components/AppText';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../../../ui/theme/metrics';
import { useOverlayColors } from './useOverlayColors';

interface SegmentLabelProps {
  readonly text: string;
  /** Into `shapes.labelCenters`. */
  readonly index: number;
  readonly shapes: DerivedValue<OverlayShapes>;
  readonly viewSize: ScreenSize;
}

/** Its parent centres it; a transform moves it to its segment. */
export function SegmentLabel({ text, index, shapes, viewSize }: SegmentLabelProps): ReactElement {
  const { isNight } = useAppTheme();
  const { background, onSurface } = useOverlayColors();
  const [backgroundColor, color] = isNight ? [background, onSurface] : [onSurface, background];
  const positionStyle = useAnimatedStyle(() => {
    const center = shapes.get().labelCenters[index];
    return {
      opacity: center ? 1 : 0,
      transform: [
        { translateX: center ? center.x - viewSize.width / 2 : 0 },
        { translateY: center ? center.y - viewSize.height / 2 : 0 },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.label, { backgroundColor, borderColor: onSurface }, positionStyle]}
    >
      <AppText variant="labelLarge" weight={600} allowFontScaling={false} style={{ color }}>
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    minWidth: LABEL_SIZE_DP.width,
    height: LABEL_SIZE_DP.height,
    paddingHorizontal: 8,
    borderRadius: RADII.full,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
