import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TapBlocker, useGuardedPress } from '../components/DoubleTapGuard';
import { useLocalization } from '../hooks/useLocalization';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { openOverlayCount } from './overlayState';

interface OverlayProps extends PropsWithChildren {
  readonly label: string;
  /** Called for a tap on the backdrop and for the system's back action. */
  readonly onDismiss: () => void;
  readonly backdropColor?: ColorToken | 'backdrop';
  readonly backdropOpacity?: SharedValue<number>;
  /** Positions `children` in the space between the status bar and the keyboard. */
  readonly style?: StyleProp<ViewStyle>;
}

/**
 * The modal layer of dialogs, sheets and menus. It is visible while mounted. A native modal, unlike
 * a portal, keeps the screen reader's focus inside it on both platforms.
 */
export function Overlay({
  label,
  onDismiss,
  backdropColor = 'backdrop',
  backdropOpacity,
  style,
  children,
}: OverlayProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const handleBackdropPress = useGuardedPress(() => onDismiss());
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity?.get() ?? 1 }));
  useEffect(() => {
    openOverlayCount.setValue(openOverlayCount.getValue() + 1);
    return () => openOverlayCount.setValue(openOverlayCount.getValue() - 1);
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.actions.close')}
          onPress={handleBackdropPress}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors[backdropColor] }]}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, { paddingTop: insets.top }]}>
        <View onAccessibilityEscape={onDismiss} style={[styles.layer, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
      <TapBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
