import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Toast } from '../../runtime/Feedback';
import type { Action } from '../components/Action';
import { AppText } from '../components/AppText';
import { useGuardedPress } from '../components/DoubleTapGuard';
import { Icon } from '../components/Icon';
import { InlineButton } from '../components/InlineButton';
import { useIsLargeText } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';
import { NIGHT_OUTLINE_WIDTH, RADII } from '../theme/metrics';

const TONE_ICONS = {
  success: { name: 'check-circle', color: 'inversePrimary' },
  warning: { name: 'alert', color: 'inverseWarning' },
  error: { name: 'alert-circle', color: 'inverseError' },
} as const;

interface ToastCardProps extends Pick<Toast, 'message' | 'tone'> {
  readonly actions: readonly Action[];
  /** Called for a tap on the message. */
  readonly onDismiss: () => void;
}

/** Its colours are inverted, so that it cannot be mistaken for a part of the screen. */
export function ToastCard({
  message,
  tone = 'success',
  actions,
  onDismiss,
}: ToastCardProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const isLargeText = useIsLargeText();
  const handlePress = useGuardedPress(onDismiss);
  const cardColors = {
    backgroundColor: colors.inverseSurface,
    borderColor: isNight ? colors.primary : colors.inverseSurface,
  };
  return (
    <View role="status" style={[styles.card, cardColors]}>
      <Pressable onPress={handlePress} style={[styles.message, isLargeText && styles.largeMessage]}>
        <Icon {...TONE_ICONS[tone]} size={20} />
        <AppText variant="labelLarge" color="inverseOnSurface" style={styles.text}>
          {message}
        </AppText>
      </Pressable>
      <View style={styles.actions}>
        {actions.map((action) => (
          <InlineButton key={action.label} {...action} color="inversePrimary" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADII.banner,
    borderWidth: NIGHT_OUTLINE_WIDTH,
    paddingStart: 14,
    paddingEnd: 4,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  message: {
    flexGrow: 1,
    // The text wraps beside the actions while it has this share of the width.
    flexBasis: '45%',
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // The actions take a row of their own unless they fit beside the unwrapped text.
  largeMessage: { flexBasis: 'auto', flexShrink: 1 },
  text: { flexShrink: 1, paddingVertical: 8, paddingEnd: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, justifyContent: 'flex-end' },
});
