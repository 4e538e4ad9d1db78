import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useRuntime } from '../hooks/useRuntime';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';

export type IconName = MaterialDesignIconsIconName | 'kaaba';

const KAABA_PATH =
  'M3 5 12 2 21 5V7.4L12 4.6 3 7.4ZM3 9 12 6.2 21 9V19.6L12 22 3 19.6ZM15 13V19L18 18.4V13.4Z' +
  'M4.4 10.2V11.5L7.2 10.7V9.4ZM8.4 9V10.3L11.3 9.5V8.2ZM12.7 8.2V9.5L15.6 10.3V9ZM16.8 9.4V10.7L19.6 11.5V10.2Z';

/** These follow the reading direction. Turn and bearing arrows are physical and never mirror. */
const MIRRORED_ICONS: readonly IconName[] = ['arrow-left', 'chevron-left', 'chevron-right', 'undo'];

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorToken;
  /** A colour outside the palette, such as a target's. It overrides `color`. */
  readonly tint?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export function Icon({ name, size = 24, color = 'onSurface', tint }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  const { layoutDirection } = useRuntime().services;
  const isMirrored = layoutDirection.isRightToLeft() && MIRRORED_ICONS.includes(name);
  const fill = tint ?? colors[color];
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, isMirrored && { transform: [{ scaleX: -1 }] }]}
    >
      {name === 'kaaba' ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path d={KAABA_PATH} fill={fill} fillRule="evenodd" />
        </Svg>
      ) : (
        <MaterialDesignIcons name={name} size={size} color={fill} style={{ lineHeight: size }} />
      )}
    </View>
  );
}
