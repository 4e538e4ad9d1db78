import {
  Children,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { useIsLargeText } from '../hooks/layoutHooks';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { MINIMUM_TOUCH_SIZE, NIGHT_OUTLINE_WIDTH } from '../theme/metrics';
import type { Action } from './Action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'caution' | 'destructive';

interface ButtonColors {
  readonly content: ColorToken;
  readonly fill?: ColorToken;
  readonly border?: ColorToken;
}

const BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'onSurface', fill: 'surfaceVariant' },
  text: { content: 'primary' },
  caution: { content: 'background', fill: 'warning' },
  destructive: { content: 'background', fill: 'error' },
};

const NIGHT_BUTTON_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'primary', fill: 'primaryContainer', border: 'primary' },
  tonal: { content: 'onSurface', fill: 'surfaceVariant', border: 'outlineVariant' },
  text: { content: 'primary' },
  caution: { content: 'warning', fill: 'warningContainer', border: 'warning' },
  destructive: { content: 'error', fill: 'errorContainer', border: 'error' },
};

const THEME_BUTTON_COLORS = {
  dark: BUTTON_COLORS,
  // A fill in the warning colour of the light theme reads as brown.
  light: { ...BUTTON_COLORS, caution: NIGHT_BUTTON_COLORS.caution },
  night: NIGHT_BUTTON_COLORS,
};

const BUTTON_HEIGHT = 52;

/** Two French labels with their icons need a window of this width. */
const MINIMUM_REGULAR_WINDOW_WIDTH = 385;

/** While it is true, a button has no icon and less padding. */
export const DenseButtonContext = createContext(false);

interface ButtonProps extends Action {
  readonly variant?: ButtonVariant;
  readonly isDisabled?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, name: themeName } = useAppTheme();
  const isDense = useContext(DenseButtonContext);
  // At a large text size the icon would make the label wrap.
  const hasIcon = !useIsLargeText() && !isDense;
  const enabledColors = THEME_BUTTON_COLORS[themeName][variant];
  const { content, fill, border }: ButtonColors = isDisabled
    ? { content: 'outline', fill: enabledColors.fill && 'surfaceVariant' }
    : enabledColors;
  const isEmphasized = variant !== 'tonal' && variant !== 'text';
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isDense && styles.denseButton,
        variant === 'text' && styles.textButton,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: NIGHT_OUTLINE_WIDTH },
        style,
      ]}
    >
      {icon && hasIcon && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant="titleMedium"
        color={content}
        weight={isEmphasized ? 600 : 500}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * Two buttons side by side. In a narrow window or at a large text size they omit their icons, and
 * they stack when their labels still do not fit on one line.
 */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  const { width } = useWindowDimensions();
  const isDense = useIsLargeText() || width < MINIMUM_REGULAR_WINDOW_WIDTH;
  const cellStyle = [styles.cell, isDense && styles.denseCell];
  return (
    <DenseButtonContext value={isDense}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
      </View>
    </DenseButtonContext>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: BUTTON_HEIGHT / 2,
    paddingHorizontal: 16,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  denseButton: { paddingHorizontal: 12 },
  textButton: { minHeight: MINIMUM_TOUCH_SIZE },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  cell: { flexGrow: 1, minWidth: '42%', maxWidth: '100%' },
  denseCell: { minWidth: '34%' },
});
