import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '../../../ui/theme/AppTheme';

const PHONE_OUTLINE = { x: -17, y: -30, width: 34, height: 60, rx: 7 };
const WAVE_PATH = 'M-5 -4Q-3 0 -5 4M0 -7Q3.5 0 0 7M5 -10Q10 0 5 10';

/** Two phones, back to back. */
export function TapIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={96} height={96} viewBox="-48 -48 96 96">
      <G strokeWidth={1.75} strokeLinecap="round" fill="none">
        <Rect
          {...PHONE_OUTLINE}
          transform="translate(-16 6) rotate(-12)"
          stroke={colors.onSurface}
        />
        <G transform="translate(15 -5) rotate(12)" stroke={colors.primary}>
          <Rect {...PHONE_OUTLINE} fill={colors.background} />
          <Path d={WAVE_PATH} />
        </G>
      </G>
    </Svg>
  );
}
