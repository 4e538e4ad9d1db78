import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Action } from './Action';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The icons of steppers, zoom and paging, for which `isRepeatable` defaults to true. */
const STEP_ICONS: readonly IconName[] = [
  'plus',
  'minus',
  'magnify-plus-outline',
  'chevron-left',
  'chevron-right',
  'undo',
];

interface IconButtonProps extends Required<Action>, Pick<TouchableProps, 'isRepeatable'> {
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
  isRepeatable = STEP_ICONS.includes(icon),
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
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
