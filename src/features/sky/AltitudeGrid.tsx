import type { ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { useAppTheme } from '../../ui/theme/AppTheme';
import { getFontFamily } from '../../ui/theme/typography';
import { STARLIGHT_COLOR } from './glyphs/glyphColors';

const GRID_ALTITUDES_DEG = [30, 60];
const EDGE_LABEL_X = 17;
const LABEL_BASELINE_OFFSET = 13;

interface AltitudeGridProps {
  readonly width: number;
  readonly rangeDeg: number;
  /** The altitudes of the plotted object, at equal steps across the width. */
  readonly curveDeg: readonly number[];
  readonly computeY: (altitudeDeg: number) => number;
}

export function AltitudeGrid({
  width,
  rangeDeg,
  curveDeg,
  computeY,
}: AltitudeGridProps): ReactElement {
  const { colors, isNight } = useAppTheme();
  const color = isNight ? colors.onSurface : STARLIGHT_COLOR;
  // The labels go where the curve is lower, so that it does not cross them.
  const isLowerAtEdge = curveDeg[0] < curveDeg[Math.floor(curveDeg.length / 2)];
  return (
    <>
      {GRID_ALTITUDES_DEG.filter((altitudeDeg) => altitudeDeg <= rangeDeg).map((altitudeDeg) => (
        <G key={altitudeDeg} transform={`translate(0 ${computeY(altitudeDeg)})`}>
          <Path d={`M0 0H${width}`} stroke={color} strokeOpacity={0.14} />
          <SvgText
            x={isLowerAtEdge ? EDGE_LABEL_X : width / 2}
            y={LABEL_BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={getFontFamily('latin', 400)}
            fontSize={11}
            fill={color}
          >
            {`\u200E${altitudeDeg}°`}
          </SvgText>
        </G>
      ))}
    </>
  );
}
