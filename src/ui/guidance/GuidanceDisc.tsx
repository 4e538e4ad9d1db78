import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FADE_TIMING } from '../components/motion';
import { createCenteredViewBox } from '../instruments/polarGeometry';
import { type AppTheme, useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../theme/metrics';

const CHECK_MARK_VIEW_BOX = createCenteredViewBox(270);
const CHECK_MARK_PATH = 'M-52 4L-16 40L54 -36';

/** The colour of a glyph on a filled disc. */
export function getFilledDiscContentColor({ isNight }: AppTheme): ColorToken {
  return isNight ? 'primary' : 'onPrimary';
}

interface GuidanceDiscProps extends PropsWithChildren {
  readonly size: number;
  readonly isFilled: boolean;
}

/** The disc inside a tick ring. It centres `children`. */
export function GuidanceDisc({ size, isFilled, children }: GuidanceDiscProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isFilled ? 1 : 0, FADE_TIMING),
  }));
  const baseColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  const fillColors = {
    backgroundColor: isNight ? colors.primaryContainer : colors.primary,
    borderColor: colors.primary,
  };
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.base, baseColors]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillColors, fadeStyle]} />
      <View>{children}</View>
    </View>
  );
}

/** The check mark for a filled disc of `size`. */
export function DiscCheckMark({ size }: Pick<GuidanceDiscProps, 'size'>): ReactElement {
  const theme = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox={CHECK_MARK_VIEW_BOX}>
      <Path
        d={CHECK_MARK_PATH}
        fill="none"
        stroke={theme.colors[getFilledDiscContentColor(theme)]}
        strokeWidth={16}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  base: { borderRadius: RADII.full, borderWidth: 1 },
  fill: { borderRadius: RADII.full, borderWidth: NIGHT_OUTLINE_WIDTH },
});
