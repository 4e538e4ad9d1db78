import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '../../../ui/illustrations/Illustration';
import { useAppTheme } from '../../../ui/theme/AppTheme';

/** The x, y and radius of each star. */
const STARS = [
  [62, 132, 1.5],
  [84, 88, 2],
  [112, 62, 1.25],
  [122, 136, 2],
  [164, 122, 1.25],
  [204, 140, 1.5],
  [226, 88, 1.25],
];

/** The Space Station on its way across the dome of the sky. */
export function PassIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Illustration>
      <Path
        d="M14 176A136 148 0 0 1 286 176Z"
        fill={colors.surface}
        stroke={colors.outlineVariant}
      />
      <G fill={colors.onSurfaceVariant}>
        {STARS.map(([x, y, radius]) => (
          <Circle key={x} cx={x} cy={y} r={radius} />
        ))}
      </G>
      <G stroke={colors.primary} strokeWidth={3}>
        <Path d="M54 176Q84 104 132 86" />
        <Path d="M208 100Q238 122 256 176" strokeDasharray="0.1 8" />
      </G>
      <G transform="translate(171 84) rotate(8)">
        <Path
          d="M-26 -20V21M-16 -20V21M16 -20V21M26 -20V21"
          stroke={colors.primary}
          strokeWidth={8}
          strokeLinecap="butt"
          strokeDasharray="9 1.5"
        />
        <Path d="M-30 0H30M0 -13V16M-6 -9H6" stroke={colors.onSurface} strokeWidth={4} />
      </G>
      <Path d="M4 176H296" stroke={colors.outline} />
    </Illustration>
  );
}
