import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createObservable, type MutableObservable } from '../../core/state/Observable';
import type { Toast } from '../../runtime/Feedback';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { SLIDE_TIMING } from '../components/motion';
import { useLocalization } from '../hooks/useLocalization';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Dialog } from './Dialog';
import { ToastCard } from './ToastCard';
import { useScreenToast } from './useScreenToast';

const VERTICAL_MARGIN = 8;
const SLIDE_DISTANCE = 24;

interface ToastLayout {
  /** The total height of the screen's `ToastAnchor` views. */
  readonly anchorHeight: MutableObservable<number>;
  /** Includes both vertical margins. It is 0 while there is no toast. */
  readonly toastHeight: MutableObservable<number>;
}

function createToastLayout(): ToastLayout {
  return { anchorHeight: createObservable(0), toastHeight: createObservable(0) };
}

const ToastLayoutContext = createContext(createToastLayout());
/** False where a `ToastFreeArea` has already made room for the toast. */
const IsToastFloatingContext = createContext(true);

/** Returns an `onLayout` handler that adds its view's height to `total` while `isCounted`. */
function useHeightReport(
  total: MutableObservable<number>,
  isCounted = true,
): ViewProps['onLayout'] {
  const [height, setHeight] = useState(0);
  const countedHeight = isCounted ? height : 0;
  useEffect(() => {
    total.setValue(total.getValue() + countedHeight);
    return () => total.setValue(total.getValue() - countedHeight);
  }, [countedHeight, total]);
  return ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height));
}

/** A panel at the bottom of a screen. The toast floats above it, over the map or scene. */
export function ToastAnchor(viewProps: Omit<ViewProps, 'onLayout'>): ReactElement {
  const handleLayout = useHeightReport(useContext(ToastLayoutContext).anchorHeight);
  return <View {...viewProps} onLayout={handleLayout} />;
}

/** Floating controls just above the footer. They move up while there is a toast. */
export function ToastAvoidingView({ style, ...viewProps }: ViewProps): ReactElement {
  const toastHeight = useObservable(useContext(ToastLayoutContext).toastHeight);
  const offsetY = useContext(IsToastFloatingContext) ? -toastHeight : 0;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offsetY, SLIDE_TIMING) }],
  }));
  return <Animated.View {...viewProps} style={[styles.passThrough, style, slideStyle]} />;
}

/** Takes the toast's space in a column, so that the views before it end above the toast. */
export function ToastSpacer(): ReactElement {
  const toastHeight = useObservable(useContext(ToastLayoutContext).toastHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(toastHeight, SLIDE_TIMING) }));
  return <Animated.View style={heightStyle} />;
}

/** Shortens `children` by the height of the toast, unless they contain a `ToastAnchor`. */
export function ToastFreeArea({ children }: PropsWithChildren): ReactElement {
  const hasAnchor = useObservable(useContext(ToastLayoutContext).anchorHeight) > 0;
  return (
    <IsToastFloatingContext value={hasAnchor}>
      <View style={styles.fill}>{children}</View>
      {!hasAnchor && <ToastSpacer />}
    </IsToastFloatingContext>
  );
}

interface SlideTransitionProps extends PropsWithChildren {
  readonly isVisible: boolean;
}

function SlideTransition({ isVisible, children }: SlideTransitionProps): ReactElement {
  const layout = useContext(ToastLayoutContext);
  const bottom = useObservable(layout.anchorHeight);
  const handleLayout = useHeightReport(layout.toastHeight, isVisible);
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(isVisible ? 1 : 0, SLIDE_TIMING)), [isVisible, progress]);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return (
    <View
      aria-hidden={!isVisible}
      onLayout={handleLayout}
      style={[styles.toast, !isVisible && styles.inert, { bottom }]}
    >
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </View>
  );
}

/** Returns `toast`, or the dismissed toast while it slides out. */
function useRenderedToast(toast: Toast | null): Toast | null {
  const [renderedToast, setRenderedToast] = useState(toast);
  if (toast !== null && toast !== renderedToast) {
    setRenderedToast(toast);
  }
  const isExiting = toast === null && renderedToast !== null;
  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => setRenderedToast(null), SLIDE_TIMING.duration);
    return () => clearTimeout(timer);
  }, [isExiting]);
  return renderedToast;
}

function ScreenToast({
  onShowDetails,
}: {
  readonly onShowDetails: (details: string) => void;
}): ReactElement | null {
  const { feedback } = useRuntime();
  const { t } = useLocalization();
  const toast = useScreenToast();
  const renderedToast = useRenderedToast(toast);
  if (renderedToast === null) {
    return null;
  }

  const { message, tone, details, actions = [] } = renderedToast;
  const detailsActions = details
    ? [{ label: t('common.actions.details'), onPress: () => onShowDetails(details) }]
    : [];
  const dismissingActions = [...actions, ...detailsActions].map(({ label, onPress }) => ({
    label,
    onPress: () => {
      feedback.dismissToast();
      onPress();
    },
  }));
  return (
    <SlideTransition isVisible={toast !== null}>
      <ToastCard
        message={message}
        tone={tone}
        actions={dismissingActions}
        onDismiss={() => feedback.dismissToast()}
      />
    </SlideTransition>
  );
}

/** A view that fills a screen and shows the toast of `Feedback` above its `ToastAnchor` views. */
export function ToastHost({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { t } = useLocalization();
  const [layout] = useState(createToastLayout);
  const [details, setDetails] = useState<string | null>(null);
  return (
    <ToastLayoutContext value={layout}>
      <View {...viewProps} style={[styles.fill, style]}>
        {children}
        <ScreenToast onShowDetails={setDetails} />
      </View>
      {details !== null && (
        <Dialog title={t('common.actions.details')} onDismiss={() => setDetails(null)}>
          <AppText selectable variant="bodyMedium" color="onSurfaceVariant">
            {details}
          </AppText>
          <Button
            variant="tonal"
            label={t('common.actions.done')}
            onPress={() => setDetails(null)}
          />
        </Dialog>
      )}
    </ToastLayoutContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    paddingVertical: VERTICAL_MARGIN,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
});
