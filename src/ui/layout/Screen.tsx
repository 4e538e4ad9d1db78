import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewInstance,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../hooks/useRuntime';
import { openOverlayCount } from '../overlays/overlayState';
import { ToastAnchor, ToastHost } from '../overlays/ToastHost';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { SCREEN_MARGIN } from '../theme/metrics';

/** Room for the frame of a field and one line of error text. */
const INPUT_BOTTOM_MARGIN = 40;

/** Completes a bottom panel's margin on a phone with no home bar. */
const MINIMUM_PANEL_INSET = 8;

const ScrollViewRefContext = createContext<RefObject<ScrollViewInstance | null> | null>(null);

/** Scrolls just enough to show the content that is now at `windowY`, if that is below the view. */
function scrollDownTo(scrollView: ScrollViewInstance, windowY: number, isAnimated = true): void {
  const hiddenHeight = windowY - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight, animated: isAnimated });
  }
}

/**
 * Returns the ref for a `ScrollView` that the keyboard shortens. iOS does not itself scroll a
 * focused multiline input into the remaining space.
 */
export function useScrollToFocusedInput(): RefObject<ScrollViewInstance | null> {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      // The input of a dialog can be a descendant of the scroll view, but does not move with it.
      if (!input || !scrollView?.contains(input) || openOverlayCount.getValue() > 0) {
        return;
      }
      scrollDownTo(scrollView, input.getBoundingClientRect().bottom + INPUT_BOTTOM_MARGIN);
    });
    return () => subscription.remove();
  }, []);
  return scrollViewRef;
}

/** The height of the home bar below the screen. It is 0 above the tab bar, which includes it. */
function useBottomInset(minimumInset = 0): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? 0 : Math.max(insets.bottom, minimumInset);
}

/** For the footer and the content alike, so that a last button has one position in both. */
function getBottomMargin(bottomInset: number): number {
  return bottomInset > 0 ? 8 : SCREEN_MARGIN;
}

interface ScreenProps extends PropsWithChildren {
  /** Buttons that stay at the bottom, above the keyboard. */
  readonly footer?: ReactNode;
  /** Continues a panel at the bottom of the screen under the home bar. */
  readonly bottomInsetColor?: ColorToken;
}

/** The root of a screen. It shows toasts, and avoids the system bars and the keyboard. */
export function Screen({ children, footer, bottomInsetColor }: ScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset(bottomInsetColor ? MINIMUM_PANEL_INSET : 0);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      {/* Edge-to-edge Android does not resize the window, so both platforms need the padding. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ToastHost>
          <View style={styles.fill}>{children}</View>
          {footer ? (
            <ToastAnchor style={[styles.footer, { paddingBottom: getBottomMargin(paddingBottom) }]}>
              <View style={styles.footerButtons}>{footer}</View>
            </ToastAnchor>
          ) : null}
        </ToastHost>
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
  const paddingBottom = getBottomMargin(useBottomInset());
  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, style]}
    >
      <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
    </ScrollView>
  );
}

/**
 * A footer that is the last part of a `ScreenContent`. It is scrolled into view while it shows a
 * toast. In any other parent it is a plain view.
 */
export function ScrollingFooter(viewProps: ViewProps): ReactElement {
  const { feedback } = useRuntime();
  const scrollViewRef = useContext(ScrollViewRefContext);
  const footerRef = useRef<ViewInstance>(null);

  function revealToast(): void {
    if (feedback.toast.getValue() !== null && scrollViewRef?.current && footerRef.current) {
      const { bottom } = footerRef.current.getBoundingClientRect();
      scrollDownTo(scrollViewRef.current, bottom + SCREEN_MARGIN, false);
    }
  }

  return scrollViewRef === null ? (
    <View {...viewProps} />
  ) : (
    <View ref={footerRef} onLayout={revealToast}>
      <ToastAnchor {...viewProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomInset: { position: 'absolute', bottom: 0, width: '100%' },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  footerButtons: { gap: 12 },
});
