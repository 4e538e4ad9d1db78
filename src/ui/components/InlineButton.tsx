import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, RADII } from '../theme/metrics';
import type { Action } from './Action';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface InlineButtonProps extends Omit<Action, 'icon'> {
  readonly color?: ColorToken;
}

/** The compact text action at the end of a banner, toast or row. */
export function InlineButton({
  label,
  onPress,
  color = 'primary',
}: InlineButtonProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <AppText variant="labelLarge" weight={600} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: RADII.field,
    justifyContent: 'center',
  },
});
