import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { SCREEN_MARGIN } from '../theme/metrics';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Completes a bottom panel's margin on a phone with no home bar. */
const MINIMUM_PANEL_INSET = 8;

interface ScreenProps extends PropsWithChildren {
  /** Buttons that stay at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** Continues a panel at the bottom of the screen under the home bar. */
  readonly bottomInsetColor?: ColorToken;
}

/** The root of a screen. It keeps its children clear of the system bars and the keyboard. */
export function Screen({ children, footer, bottomInsetColor }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const minimumBottomInset = bottomInsetColor ? MINIMUM_PANEL_INSET : 0;
  const paddingBottom = isAboveTabBar ? 0 : Math.max(insets.bottom, minimumBottomInset);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {children}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: paddingBottom > 0 ? 8 : SCREEN_MARGIN }]}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
      {bottomInsetColor && (
        <View
          style={[
            styles.bottomInset,
            { height: paddingBottom, backgroundColor: colors[bottomInsetColor] },
          ]}
        />
      )}
    </View>
  );
}

interface ScreenContentProps extends PropsWithChildren {
  readonly style?: StyleProp<ViewStyle>;
}

/** The scrolling part of a `Screen`, with the screen margins. It is at least as tall as its space. */
export function ScreenContent({ children, style }: ScreenContentProps): ReactElement {
  const scrollViewRef = useScrollToFocusedInput();
  return (
    <ScrollView
      ref={scrollViewRef}
      // A hardware keyboard can then scroll content that has no control.
      tabIndex={0}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomInset: { position: 'absolute', bottom: 0, width: '100%' },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, gap: 12 },
});
