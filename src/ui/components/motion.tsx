// Reanimated skips each of these animations while the system's reduced motion setting is on.

import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';

import { useAppTheme } from '../theme/AppTheme';
import { RADII } from '../theme/metrics';

export const FADE_TIMING = { duration: 150 };
export const SLIDE_TIMING = { duration: 250, easing: Easing.bezier(0.2, 0, 0, 1) };

const DROP_TIMING = { duration: 600, easing: Easing.bounce };
const DROP_HEIGHT = 40;
const PULSE_TIMING = { duration: 1100, easing: Easing.out(Easing.cubic) };
const PULSE_GROWTH_RATIO = 0.35;

/** Runs from 0 to 1 when the component mounts. `timing` must be a constant. */
function useEntryProgress(timing: WithTimingConfig): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, timing)), [progress, timing]);
  return progress;
}

/** A view that fades in when it mounts. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const progress = useEntryProgress(FADE_TIMING);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}

/** The mark of a selected tab, which widens from its centre when it mounts. */
export function TabIndicator({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const progress = useEntryProgress(SLIDE_TIMING);
  const growthStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scaleX: (1 + progress.get()) / 2 }],
  }));
  return <Animated.View style={[style, growthStyle]} />;
}

/** Drops `children` into position when it mounts. */
export function PinDrop({ children }: PropsWithChildren): ReactElement {
  const progress = useEntryProgress(DROP_TIMING);
  const dropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * DROP_HEIGHT }],
  }));
  return (
    <Animated.View style={dropStyle}>
      <FadeInView>{children}</FadeInView>
    </Animated.View>
  );
}

/** A ring that expands once from the edge of its round parent and fades out. */
export function ArrivalPulse(): ReactElement {
  const { colors } = useAppTheme();
  const progress = useEntryProgress(PULSE_TIMING);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + PULSE_GROWTH_RATIO * progress.get() }],
  }));
  return <Animated.View style={[styles.pulse, { borderColor: colors.primary }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  pulse: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.full,
    borderWidth: 6,
    pointerEvents: 'none',
  },
});
