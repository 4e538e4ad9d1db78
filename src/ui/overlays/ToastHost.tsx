import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { InlineButton } from '../components/InlineButton';
import { useObservable } from '../hooks/useObservable';
import { useRuntime } from '../hooks/useRuntime';
import { RADII, SCREEN_MARGIN, TAB_BAR_HEIGHT } from '../theme/metrics';
import { openOverlayCount } from './overlayState';

const MESSAGE_DURATION_MS = 4000;
const ACTIONABLE_DURATION_MS = 10_000;
/** Clears the tab bar and one row of buttons. */
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + 80;

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'primary' },
  warning: { name: 'alert-outline', color: 'warning' },
  error: { name: 'alert-circle', color: 'error' },
} as const;

/** Shows the toast of `Feedback` above every screen. It does not expire below an overlay. */
export function ToastHost(): ReactElement | null {
  const { feedback } = useRuntime();
  const toast = useObservable(feedback.toast);
  const isCovered = useObservable(openOverlayCount) > 0;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null || isCovered) {
      return undefined;
    }
    const needsAttention = toast.actions !== undefined || toast.tone === 'error';
    const durationMs = needsAttention ? ACTIONABLE_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => feedback.dismissToast(), durationMs);
    return () => clearTimeout(timer);
  }, [feedback, isCovered, toast]);

  return (
    toast && (
      <Card
        role="status"
        fill="surfaceVariant"
        style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
      >
        <View style={styles.message}>
          <Icon {...TONE_ICONS[toast.tone ?? 'success']} size={20} />
          <AppText variant="bodyMedium" style={styles.text}>
            {toast.message}
          </AppText>
        </View>
        <View style={styles.actions}>
          {toast.actions?.map(({ label, onPress }) => (
            <InlineButton
              key={label}
              label={label}
              onPress={() => {
                feedback.dismissToast();
                onPress();
              }}
            />
          ))}
        </View>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    borderRadius: RADII.field,
    borderWidth: 1,
    paddingStart: 16,
    paddingEnd: 6,
    paddingVertical: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flexShrink: 1, paddingVertical: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
});
