import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Toast } from '../../runtime/Feedback';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { SLIDE_TIMING } from '../components/motion';
import { useViewSize } from '../hooks/layoutHooks';
import { useLocalization } from '../hooks/useLocalization';
import { useRuntime } from '../hooks/useRuntime';
import { SCREEN_MARGIN } from '../theme/metrics';
import { Dialog } from './Dialog';
import { ToastCard } from './ToastCard';
import { useScreenToast } from './useScreenToast';

const TOAST_MARGIN = 8;

interface ToastHostValue {
  /** The mounted `ToastAnchor` views, oldest first. The last one shows the toast. */
  readonly anchorIds: readonly string[];
  readonly setAnchorIds: (update: (anchorIds: readonly string[]) => readonly string[]) => void;
  readonly showDetails: (details: string) => void;
}

const ToastHostContext = createContext<ToastHostValue | null>(null);

interface SlideTransitionProps extends PropsWithChildren {
  readonly isVisible: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Grows to the height of `children`, which slide up from its bottom edge. */
function SlideTransition({ isVisible, style, children }: SlideTransitionProps): ReactElement {
  const [size, handleLayout] = useViewSize();
  const targetHeight = isVisible && size ? size.height : 0;
  const height = useSharedValue(0);
  useEffect(() => height.set(withTiming(targetHeight, SLIDE_TIMING)), [height, targetHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <Animated.View
      aria-hidden={!isVisible}
      style={[styles.clip, !isVisible && styles.inert, heightStyle]}
    >
      <View onLayout={handleLayout} style={[styles.toast, style]}>
        {children}
      </View>
    </Animated.View>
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

interface ScreenToastProps extends Pick<SlideTransitionProps, 'style'> {
  readonly onShowDetails: (details: string) => void;
}

function ScreenToast({ style, onShowDetails }: ScreenToastProps): ReactElement | null {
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
    <SlideTransition isVisible={toast !== null} style={style}>
      <ToastCard
        message={message}
        tone={tone}
        actions={dismissingActions}
        onDismiss={() => feedback.dismissToast()}
      />
    </SlideTransition>
  );
}

/**
 * The footer of a screen. The toast takes its own space inside it, above `children`, so it covers
 * nothing and the footer's buttons stay where they are. A `gap` belongs on a view in `children`.
 */
export function ToastAnchor({ children, ...viewProps }: ViewProps): ReactElement {
  const host = useContext(ToastHostContext);
  const setAnchorIds = host?.setAnchorIds;
  const anchorId = useId();
  useEffect(() => {
    setAnchorIds?.((ids) => [...ids, anchorId]);
    return () => setAnchorIds?.((ids) => ids.filter((id) => id !== anchorId));
  }, [anchorId, setAnchorIds]);
  return (
    <View {...viewProps}>
      {host?.anchorIds.at(-1) === anchorId && <ScreenToast onShowDetails={host.showDetails} />}
      {children}
    </View>
  );
}

/** Fills a screen, and shows the toast of `Feedback` in its `ToastAnchor` or else below `children`. */
export function ToastHost({ style, children, ...viewProps }: ViewProps): ReactElement {
  const { t } = useLocalization();
  const [anchorIds, setAnchorIds] = useState<readonly string[]>([]);
  const [details, setDetails] = useState<string | null>(null);
  const host = useMemo(() => ({ anchorIds, setAnchorIds, showDetails: setDetails }), [anchorIds]);
  return (
    <>
      <View {...viewProps} style={[styles.fill, style]}>
        <ToastHostContext value={host}>{children}</ToastHostContext>
        {anchorIds.length === 0 && (
          <ScreenToast style={styles.unanchoredToast} onShowDetails={setDetails} />
        )}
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
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clip: { overflow: 'hidden' },
  toast: { position: 'absolute', top: 0, start: 0, end: 0, paddingBottom: TOAST_MARGIN },
  unanchoredToast: { paddingHorizontal: SCREEN_MARGIN, paddingTop: TOAST_MARGIN },
  inert: { pointerEvents: 'none' },
});
