import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { isolateLeftToRight } from '../../i18n/bidi';
import { STARLIGHT_COLOR, useSceneColor } from './glyphs/glyphColors';
import { SceneCaption } from './glyphs/SceneCaption';

const GRID_ALTITUDES_DEG = [30, 60];
/** From the right edge of the chart to the centre of a label, and to the end of its line. */
const LABEL_INSET = 16;
const LINE_INSET = 32;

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
          <Path d={`M0 0H${width - LINE_INSET}`} stroke={color} strokeOpacity={0.14} />
          <SceneCaption
            text={isolateLeftToRight(`${altitudeDeg}°`)}
            center={{ x: width - LABEL_INSET, y: 0 }}
            color={color}
          />
        </G>
      ))}
    </>
  );
}
