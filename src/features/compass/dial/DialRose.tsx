import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { RotatingPartProps } from '../../../ui/instruments/dial/dialGeometry';
import { DialDrawing, DialLayer } from '../../../ui/instruments/dial/DialLayer';
import { createTickPath, listTickAngles } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const ROSE_RADIUS_RATIO = 0.29;
/** The drawing below has this radius before it is scaled. */
const DRAWING_RADIUS = 50;
const DIAGONAL_TICK_PATH = createTickPath(listTickAngles(45, 90), 38, 10);

/** North is last, so that it is drawn on top. */
const ROSE_POINTS = [
  { angleDeg: 90, length: 32, color: 'outline' },
  { angleDeg: 180, length: DRAWING_RADIUS, color: 'outline' },
  { angleDeg: 270, length: 32, color: 'outline' },
  { angleDeg: 0, length: DRAWING_RADIUS, color: 'primary' },
] as const;

interface DialRoseProps extends RotatingPartProps {
  /** The true bearing of the coloured point. */
  readonly northBearingDeg?: number;
}

export const DialRose = memo(function DialRose({
  radius,
  trueHeadingDeg,
  northBearingDeg,
}: DialRoseProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <DialLayer trueBearingDeg={northBearingDeg} trueHeadingDeg={trueHeadingDeg}>
      <DialDrawing radius={radius}>
        <G transform={`scale(${(ROSE_RADIUS_RATIO * radius) / DRAWING_RADIUS})`}>
          <Circle r={33} fill="none" stroke={colors.outlineVariant} />
          <Path d={DIAGONAL_TICK_PATH} stroke={colors.outline} />
          {ROSE_POINTS.map(({ angleDeg, length, color }) => (
            <G key={angleDeg} transform={`rotate(${angleDeg})`} fill={colors[color]}>
              <Path d={`M0 0L-7 -7L0 ${-length}Z`} />
              <Path d={`M0 0L7 -7L0 ${-length}Z`} fillOpacity={0.5} />
            </G>
          ))}
          <Circle r={3} fill={colors.background} stroke={colors.onSurface} strokeWidth={1.25} />
        </G>
      </DialDrawing>
    </DialLayer>
  );
});
