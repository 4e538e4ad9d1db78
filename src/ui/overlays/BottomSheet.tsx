import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { PanResponder, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../components/AppText';
import { getSurfaceStyle } from '../components/Card';
import { SLIDE_TIMING } from '../components/motion';
import { useViewSize } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../theme/metrics';
import { Overlay } from './Overlay';

const SLIDE_DISTANCE = 160;
const DISMISS_DRAG_DISTANCE = 80;

interface BottomSheetProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Buttons that stay below the scrolling content. */
  readonly footer?: ReactNode;
  readonly onDismiss: () => void;
  /** `closeSheet` slides the sheet out and then calls `onDismiss`. */
  readonly children?: ReactNode | ((closeSheet: () => void) => ReactNode);
}

/** Visible while mounted. The backdrop, the back action and a downward drag slide it out. */
export function BottomSheet({
  title,
  subtitle,
  footer,
  onDismiss,
  children,
}: BottomSheetProps): ReactElement {
  const theme = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: insets.bottom + SCREEN_MARGIN };
  const [size, handleLayout] = useViewSize();
  const height = size?.height ?? SLIDE_DISTANCE;
  const backdropOpacity = useSharedValue(1);
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const closeSheet = useCallback(() => {
    offsetY.set(withTiming(height, SLIDE_TIMING));
    backdropOpacity.set(
      withTiming(0, SLIDE_TIMING, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(onDismiss);
        }
      }),
    );
  }, [backdropOpacity, height, offsetY, onDismiss]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => offsetY.set(Math.max(0, dy)),
        onPanResponderRelease: (_event, { dy }) =>
          dy > DISMISS_DRAG_DISTANCE ? closeSheet() : offsetY.set(withTiming(0, SLIDE_TIMING)),
      }),
    [closeSheet, offsetY],
  );

  return (
    <Overlay
      label={title}
      backdropOpacity={backdropOpacity}
      onDismiss={closeSheet}
      style={styles.overlay}
    >
      <Animated.View
        onLayout={handleLayout}
        style={[styles.sheet, getSurfaceStyle(theme, 'surface'), slideStyle]}
      >
        <View {...dragResponder.panHandlers} style={styles.header}>
          <View style={[styles.handle, { backgroundColor: theme.colors.outline }]} />
          <AppText role="heading" variant="titleLarge" align="center">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="bodyMedium" color="onSurfaceVariant" align="center">
              {subtitle}
            </AppText>
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && bottomPadding]}
        >
          {typeof children === 'function' ? children(closeSheet) : children}
        </ScrollView>
        {Boolean(footer) && (
          <View style={[styles.content, styles.footer, bottomPadding]}>{footer}</View>
        )}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', paddingTop: 24 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: { alignItems: 'center', gap: 4, padding: SCREEN_MARGIN, paddingTop: 12 },
  handle: { width: 32, height: 4, borderRadius: 2, marginBottom: 14 },
  content: { paddingHorizontal: SCREEN_MARGIN, gap: 12 },
  footer: { paddingTop: 12 },
});
