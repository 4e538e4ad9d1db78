import type { ReactElement } from 'react';
import { Path, Rect, Text as SvgText } from 'react-native-svg';

import type { ScreenPoint } from '../../core/projection/screenGeometry';
import { isolateRightToLeft } from '../../i18n/bidi';
import { createTickPath, listTickAngles } from '../../ui/instruments/polarGeometry';
import { BASELINE_OFFSET } from '../../ui/instruments/SkyGrid';
import { useAppTheme } from '../../ui/theme/AppTheme';
import type { ColorToken } from '../../ui/theme/colors';
import { getFontFamily, TYPE_SCALE } from '../../ui/theme/typography';

/** SVG cannot measure text, so a backdrop assumes this mean character width. */
const CHARACTER_WIDTH = 7;
const BACKDROP_HEIGHT = 18;

interface PlotLabelProps extends ScreenPoint {
  readonly text: string;
  readonly color?: ColorToken;
  /** The fill of a plate behind the text. */
  readonly backdrop?: ColorToken;
}

/** Text that is centred on (`x`, `y`), as an element of an `Svg`. */
export function PlotLabel({
  x,
  y,
  text,
  color = 'onSurfaceVariant',
  backdrop,
}: PlotLabelProps): ReactElement {
  const { colors, script } = useAppTheme();
  const width = (text.length + 1) * CHARACTER_WIDTH;
  return (
    <>
      {backdrop && (
        <Rect
          x={x - width / 2}
          y={y - BACKDROP_HEIGHT / 2}
          width={width}
          height={BACKDROP_HEIGHT}
          rx={BACKDROP_HEIGHT / 2}
          fill={colors[backdrop]}
        />
      )}
      <SvgText
        x={x}
        y={y + BASELINE_OFFSET}
        textAnchor="middle"
        fontFamily={getFontFamily(script, 500)}
        fontSize={TYPE_SCALE.labelMedium.fontSize}
        fill={colors[color]}
      >
        {script === 'arabic' ? isolateRightToLeft(text) : text}
      </SvgText>
    </>
  );
}

/** A ring of ticks inside `radius`, around the origin of an `Svg`. */
export function BezelTicks({ radius }: { readonly radius: number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <>
      <Path
        d={createTickPath(listTickAngles(5, 30), radius, 4)}
        stroke={colors.outline}
        strokeOpacity={0.6}
      />
      <Path
        d={createTickPath(listTickAngles(30), radius, 8)}
        stroke={colors.outline}
        strokeWidth={2}
      />
    </>
  );
}

/** Four lines of `radius` from the origin, as an SVG path. */
export function createCrossPath(radius: number): string {
  return createTickPath(listTickAngles(90), radius, radius);
}
