import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import { AppText } from './AppText';
import { getSurfaceStyle } from './Card';
import { useGuardedPress } from './DoubleTapGuard';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  readonly label: string;
  readonly accessibilityLabel?: string;
  readonly icon?: IconName;
  /** A drawing in place of `icon`. */
  readonly leading?: ReactNode;
  readonly trailingIcon?: IconName;
  /** Without a tone the chip has the colour of a card. */
  readonly tone?: Tone;
  /** Makes the chip a toggle, which shows a check mark while it is selected. */
  readonly isSelected?: boolean;
  /** Without it the chip is a status badge. */
  readonly onPress?: () => void;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, accessibilityLabel, leading, trailingIcon, isSelected, onPress } = props;
  const theme = useAppTheme();
  const iconSize = useIsLargeText() ? 24 : 18;
  const tone = isSelected ? 'primary' : props.tone;
  const icon = isSelected ? 'check' : props.icon;
  const { content, container } = TONE_COLORS[tone ?? 'neutral'];
  const handleGuardedPress = useGuardedPress(() => onPress?.());

  const chip = (
    <View style={[styles.chip, getSurfaceStyle(theme, tone ? container : 'surface')]}>
      {leading}
      {icon && <Icon name={icon} size={iconSize} color={content} />}
      <AppText variant="labelLarge" color={content} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color="onSurfaceVariant" />}
    </View>
  );

  if (onPress === undefined) {
    return (
      <View accessible role="group" aria-label={accessibilityLabel} style={styles.container}>
        {chip}
      </View>
    );
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={isSelected === undefined ? handleGuardedPress : () => onPress()}
      style={({ pressed }) => [styles.container, styles.touchTarget, pressed && styles.pressed]}
    >
      {chip}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, justifyContent: 'center' },
  touchTarget: { minHeight: MINIMUM_TOUCH_SIZE, minWidth: MINIMUM_TOUCH_SIZE },
  pressed: { opacity: 0.6 },
  chip: {
    minHeight: 36,
    borderRadius: RADII.field,
    paddingHorizontal: 12,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
