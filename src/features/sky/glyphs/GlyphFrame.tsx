import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { NIGHT_SKY_COLOR } from './glyphColors';

const GLYPH_SIZE = 40;

/** A decorative drawing of 40 × 40 units around (0, 0). The light theme puts it on a dark disc. */
export function GlyphFrame({
  size = GLYPH_SIZE,
  children,
}: PropsWithChildren<{ readonly size?: number }>): ReactElement {
  const { dark } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(GLYPH_SIZE)}>
        {!dark && <Circle r={GLYPH_SIZE / 2} fill={NIGHT_SKY_COLOR} />}
        {children}
      </Svg>
    </View>
  );
}
