import type { ReactElement } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';

import type { ScreenPoint } from '../../core/projection/screenGeometry';
import { isolateRightToLeft } from '../../i18n/bidi';
import { useAppTheme } from '../theme/AppTheme';
import type { ColorToken } from '../theme/colors';
import { getFontFamily, TYPE_SCALE } from '../theme/typography';
import { BASELINE_OFFSET } from './SkyGrid';

/** SVG cannot measure text, so a label assumes this mean character width. */
const CHARACTER_WIDTH = 7;
const BACKDROP_HEIGHT = 18;

/** Includes half a character of padding at each end. */
export function estimateLabelWidth(text: string): number {
  return (text.length + 1) * CHARACTER_WIDTH;
}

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
  const width = estimateLabelWidth(text);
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
