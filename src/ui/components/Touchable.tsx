import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Platform,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { useGuardedPress } from './DoubleTapGuard';

/** A control with one of these roles stays in place when it is pressed. */
const REPEATABLE_ROLES: readonly Role[] = ['checkbox', 'switch', 'tab'];
const ROLES_WITHOUT_IOS_TRAIT: readonly Role[] = ['menuitem', 'tab'];

/** For the parent of tabs. VoiceOver announces the buttons in a `tabbar` as tabs. */
export const TAB_LIST_PROPS: AccessibilityProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** Returns `button` for a `role` that VoiceOver would announce as plain text. */
export function getPlatformRole(role: Role): Role {
  return Platform.OS === 'ios' && ROLES_WITHOUT_IOS_TRAIT.includes(role) ? 'button' : role;
}

export type TouchableProps = Omit<TouchableRippleProps, 'children' | 'style' | 'theme'> & {
  readonly children: ReactNode;
  /** True if each of several quick taps counts, as on a stepper. Otherwise a double tap is one. */
  readonly isRepeatable?: boolean;
  readonly style?: StyleProp<ViewStyle>;
};

/** A button-role container whose press feedback is clipped to its own corners. */
export function Touchable({
  role = 'button',
  isRepeatable = REPEATABLE_ROLES.includes(role),
  onPress,
  children,
  ...props
}: TouchableProps): ReactElement {
  const handleGuardedPress = useGuardedPress(onPress);
  return (
    <TouchableRipple
      borderless
      {...props}
      role={getPlatformRole(role)}
      onPress={onPress && !isRepeatable ? handleGuardedPress : onPress}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
