import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { Action } from '../../ui/components/Action';
import { AppText } from '../../ui/components/AppText';
import { getSurfaceStyle } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Touchable } from '../../ui/components/Touchable';
import { DIAL_MARGIN } from '../../ui/instruments/dial/dialGeometry';
import { useAppTheme } from '../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../ui/theme/metrics';

const BUTTON_WIDTH = 56;
const BUTTON_HEIGHT = 52;
const RING_GAP = 4;

interface DialShortcutProps extends Required<Action> {
  readonly isOutlined?: boolean;
}

export function DialShortcut({
  icon,
  label,
  onPress,
  isOutlined = false,
}: DialShortcutProps): ReactElement {
  const theme = useAppTheme();
  const outlineStyle = { borderWidth: 1.5, borderColor: theme.colors.onSurface };
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, getSurfaceStyle(theme, 'surface'), isOutlined && outlineStyle]}
    >
      <Icon name={icon} size={22} />
      <AppText variant="labelMedium" allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface DialShortcutsProps extends PropsWithChildren {
  readonly dialRadius: number;
}

/** Follows the dial, and moves two buttons as far up into its lower corners as the ring allows. */
export function DialShortcuts({ dialRadius, children }: DialShortcutsProps): ReactElement {
  // The inner top corner of a button, from the centre of the dial.
  const cornerX = useSafeAreaFrame().width / 2 - SCREEN_MARGIN - BUTTON_WIDTH;
  const ringY = Math.sqrt(Math.max(0, (dialRadius + RING_GAP) ** 2 - cornerX ** 2));
  const cornerY = Math.max(ringY, dialRadius + RING_GAP - BUTTON_HEIGHT);
  return (
    <View style={[styles.row, { marginTop: cornerY - dialRadius - DIAL_MARGIN }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    marginBottom: 4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  button: {
    minWidth: BUTTON_WIDTH,
    height: BUTTON_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: RADII.banner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
