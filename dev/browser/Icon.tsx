import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphMap;

export function Icon({ name, size = 18 }: { name: IconName; size?: number }): ReactElement {
  return (
    <span aria-hidden style={{ font: `${size}px/1 MaterialDesignIcons` }}>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
