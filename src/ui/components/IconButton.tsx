import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Action } from './Action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<Action> {
  readonly variant?: 'plain' | 'tonal';
  readonly color?: ColorToken;
  readonly isDisabled?: boolean;
}

/** `label` is for screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant === 'tonal' && { backgroundColor: colors.surfaceVariant }]}
    >
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
