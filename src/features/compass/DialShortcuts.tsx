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
const BUTTON_RADIUS = RADII.banner;
/** From the tick ring, so it includes the 3 dp of the bezel. */
const RING_GAP = 15;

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
  /** Uses the upper corners of the dial, which a short screen keeps in view. */
  readonly isAtTop: boolean;
}

/** The vertical distance from the dial's centre to the nearest edge of a button in its corner. */
function computeButtonOffset(dialRadius: number, screenWidth: number): number {
  // Both are measured to the centre of the button's rounded inner corner.
  const cornerX = screenWidth / 2 - SCREEN_MARGIN - BUTTON_WIDTH + BUTTON_RADIUS;
  const cornerDistance = dialRadius + RING_GAP + BUTTON_RADIUS;
  const cornerY = Math.sqrt(Math.max(0, cornerDistance ** 2 - cornerX ** 2));
  return Math.max(cornerY - BUTTON_RADIUS, dialRadius + 4 - BUTTON_HEIGHT);
}

/** Follows the dial in their common parent, and puts two buttons as far into its corners as the ring allows. */
export function DialShortcuts({ dialRadius, isAtTop, children }: DialShortcutsProps): ReactElement {
  const offset = computeButtonOffset(dialRadius, useSafeAreaFrame().width);
  const edgeDistance = dialRadius + DIAL_MARGIN - offset;
  const positionStyle = isAtTop
    ? [styles.topRow, { top: edgeDistance - BUTTON_HEIGHT }]
    : [styles.bottomRow, { marginTop: -edgeDistance }];
  return <View style={[styles.row, positionStyle]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  topRow: { position: 'absolute', start: 0, end: 0 },
  bottomRow: { marginBottom: 8 },
  button: {
    minWidth: BUTTON_WIDTH,
    height: BUTTON_HEIGHT,
    paddingHorizontal: 4,
    borderRadius: BUTTON_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
