import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

export type TouchableProps = Omit<TouchableRippleProps, 'children' | 'style' | 'theme'> & {
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
};

/** A button-role container whose press feedback is clipped to its own corners. */
export function Touchable({ children, style, ...props }: TouchableProps): ReactElement {
  return (
    <TouchableRipple role="button" borderless {...props} style={style}>
      <>{children}</>
    </TouchableRipple>
  );
}
