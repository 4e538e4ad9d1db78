import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { HorizontalPosition } from '../../../core/astronomy/frames';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import type { LatLon } from '../../../core/geodesy/LatLon';
import { toDegrees } from '../../../core/math/angles';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { GRID_MARGIN, SkyGrid } from '../../../ui/instruments/SkyGrid';
import { useAppTheme } from '../../../ui/theme/AppTheme';

const HORIZON_RADIUS = 100;
const PLOT_SIZE = 2 * (HORIZON_RADIUS + GRID_MARGIN);
const SEGMENT_COUNT = 32;
const ARROWHEAD_PATH = 'M7 0L-6 -6L-3 0L-6 6Z';

interface PassPlotProps {
  readonly pass: SatellitePass;
  readonly location: LatLon;
}

function projectPosition({ azimuthDeg, altitudeDeg }: HorizontalPosition): {
  x: number;
  y: number;
} {
  return computePolarPoint(azimuthDeg, HORIZON_RADIUS * (1 - altitudeDeg / 90));
}

/** The path on a compass rose, with the zenith at the centre. */
export function PassPlot({
  pass: { satellite, start, end },
  location,
}: PassPlotProps): ReactElement {
  const { colors } = useAppTheme();
  const innerPositions = Array.from({ length: SEGMENT_COUNT - 1 }, (_, index) => {
    const timeMs = start.timeMs + ((end.timeMs - start.timeMs) * (index + 1)) / SEGMENT_COUNT;
    return computeHorizontalPosition(satellite, location, timeMs) ?? [];
  }).flat();
  const points = [start, ...innerPositions, end].map(projectPosition);
  const [previous, last] = points.slice(-2);
  const arrowAngleDeg = toDegrees(Math.atan2(last.y - previous.y, last.x - previous.x));
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={PLOT_SIZE} height={PLOT_SIZE} viewBox={createCenteredViewBox(PLOT_SIZE)}>
        <SkyGrid horizonRadius={HORIZON_RADIUS} />
        <Path
          d={`M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Circle
          cx={points[0].x}
          cy={points[0].y}
          r={4}
          fill={colors.background}
          stroke={colors.primary}
          strokeWidth={2}
        />
        <Path
          d={ARROWHEAD_PATH}
          fill={colors.primary}
          transform={`translate(${last.x} ${last.y}) rotate(${arrowAngleDeg})`}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { alignItems: 'center' },
});
