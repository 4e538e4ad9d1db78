import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '../../ui/theme/AppTheme';

const DAY_COLORS = {
  disc: '#FBF6E9',
  front: '#0B0B0C',
  side: '#2A2A2E',
  roof: '#4A4A50',
  gold: '#E2B23C',
};

/** The Kaaba in its black cloth, with the gold band and door, on a disc. */
export function KaabaPicture({ size }: { readonly size: number }): ReactElement {
  const { colors, isNight } = useAppTheme();
  const { background, primary, primaryContainer } = colors;
  const { disc, front, side, roof, gold } = isNight
    ? {
        disc: primaryContainer,
        front: background,
        side: background,
        roof: background,
        gold: primary,
      }
    : DAY_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={23} fill={disc} stroke={gold} strokeWidth={1.5} />
      <G stroke={isNight ? primary : 'none'} strokeLinejoin="round">
        <Path d="M10 13.5L28 10.5L38 13L20 16Z" fill={roof} />
        <Path d="M10 13.5L20 16V38L10 34Z" fill={side} />
        <Path d="M20 16L38 13V34.5L20 38Z" fill={front} />
      </G>
      <G fill="none" stroke={gold}>
        <Path d="M10 18.3L20 21L38 18" strokeWidth={2.4} />
        <Path d="M11 22L20 24.5L37 21.6" strokeWidth={1.1} strokeDasharray="2 1.6" />
      </G>
      <Path d="M29.5 25.6L34.5 24.7V33L29.5 34Z" fill={gold} />
    </Svg>
  );
}
