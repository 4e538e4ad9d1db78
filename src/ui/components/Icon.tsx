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
  'M3 5.2 9 3V5.8L3 7.6ZM10 3 21 5.2V7.6L10 5.8ZM3 9.4 9 7.8V21L3 20ZM10 7.8 21 9.4V20L10 21ZM15 13V18.6L18 18.4V13.2Z';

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
