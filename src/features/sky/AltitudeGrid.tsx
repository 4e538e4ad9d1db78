import type { ReactElement } from 'react';
import { G, Path, Text as SvgText } from 'react-native-svg';

import { STARLIGHT_COLOR } from '../../ui/sky/glyphs/glyphPalette';
import { useSceneColor } from '../../ui/sky/useSceneColor';
import { getFontFamily } from '../../ui/theme/typography';

const GRID_ALTITUDES_DEG = [20, 40, 60, 80];
const LABEL_CENTER_X = 17;
const LABEL_BASELINE_OFFSET = 13;

interface AltitudeGridProps {
  readonly width: number;
  readonly rangeDeg: number;
  readonly computeY: (altitudeDeg: number) => number;
}

export function AltitudeGrid({ width, rangeDeg, computeY }: AltitudeGridProps): ReactElement {
  const color = useSceneColor()(STARLIGHT_COLOR);
  return (
    <>
      {GRID_ALTITUDES_DEG.filter((altitudeDeg) => altitudeDeg <= rangeDeg).map((altitudeDeg) => (
        <G key={altitudeDeg} transform={`translate(0 ${computeY(altitudeDeg)})`}>
          <Path d={`M0 0H${width}`} stroke={color} strokeOpacity={0.14} />
          <SvgText
            x={LABEL_CENTER_X}
            y={LABEL_BASELINE_OFFSET}
            textAnchor="middle"
            fontFamily={getFontFamily('latin', 400)}
            fontSize={11}
            fill={color}
            opacity={0.8}
          >
            {`\u200E${altitudeDeg}°`}
          </SvgText>
        </G>
      ))}
    </>
  );
}
