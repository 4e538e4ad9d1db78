import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { AveragedPoint } from '../../../core/gnss/averaging/PointAverager';
import { METRES_PER_FOOT, METRES_PER_INCH, type UnitSystem } from '../../../core/units/length';
import { MINIMUM_ACCURACY_M } from '../../../i18n/formatters/LengthFormatter';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { PlotLabel } from '../../../ui/instruments/PlotLabel';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { BezelTicks, createCrossPath } from '../instruments';

/** The distances between two rings that have round labels. */
const RING_STEPS_M: Readonly<Record<UnitSystem, readonly number[]>> = {
  metric: [0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100, 1000],
  imperial: [
    ...[1, 2, 5, 10, 20].map((lengthIn) => lengthIn * METRES_PER_INCH),
    ...[5, 10, 20, 50, 100, 300, 3000].map((lengthFt) => lengthFt * METRES_PER_FOOT),
  ],
};
const RING_NUMBERS = [1, 2];
/** Of the plot's radius. */
const RING_STEP_FRACTION = 0.38;
const RING_LABEL_ANGLE_DEG = 140;

interface ScatterPlotProps {
  readonly point: AveragedPoint | null;
  readonly isLive: boolean;
  readonly size: number;
}

/** The latest samples around their mean, north up, with the circle of the accuracy. */
export function ScatterPlot({ point, isLive, size }: ScatterPlotProps): ReactElement {
  const { t, formatter, units } = useLocalization();
  const { colors } = useAppTheme();
  const radius = size / 2 - 1;
  const accuracyM = Math.max(point?.accuracyM ?? 0, MINIMUM_ACCURACY_M);
  const stepM =
    RING_STEPS_M[units].find((candidateM) => candidateM * RING_NUMBERS.length >= accuracyM) ??
    accuracyM;
  const scale = (radius * RING_STEP_FRACTION) / stepM;
  const formatRingLength = stepM < 1 ? formatter.formatShortLength : formatter.formatLength;
  const color = isLive ? colors.primary : colors.onSurfaceVariant;
  const dots = (point?.recentOffsets ?? [])
    .map(({ eastM, northM }) => ({ cx: eastM * scale, cy: -northM * scale }))
    .filter(({ cx, cy }) => Math.hypot(cx, cy) < radius);
  const latestDot = dots.at(-1);
  return (
    <View accessible role="img" aria-label={t('survey.point.scatter')}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        <Circle r={radius} fill={colors.surface} stroke={colors.outlineVariant} />
        <BezelTicks radius={radius - 4} />
        <Path
          d={createCrossPath(RING_NUMBERS.length * stepM * scale)}
          stroke={colors.outlineVariant}
        />
        <PlotLabel x={0} y={20 - radius} text={t('units.cardinals.north')} color="onSurface" />
        {point && (
          <Circle
            r={accuracyM * scale}
            fill={color}
            fillOpacity={0.08}
            stroke={color}
            strokeWidth={1.5}
          />
        )}
        {dots.map((dot, index) => (
          <Circle
            key={index}
            {...dot}
            r={2.5}
            fill={color}
            fillOpacity={0.3 + (0.7 * (index + 1)) / dots.length}
          />
        ))}
        {RING_NUMBERS.map((ringNumber) => (
          <G key={ringNumber}>
            <Circle
              r={ringNumber * stepM * scale}
              fill="none"
              stroke={colors.outline}
              strokeOpacity={0.5}
            />
            {point && (
              <PlotLabel
                backdrop="surface"
                {...computePolarPoint(RING_LABEL_ANGLE_DEG, ringNumber * stepM * scale)}
                text={formatRingLength(ringNumber * stepM).text}
              />
            )}
          </G>
        ))}
        {isLive && latestDot && <Circle {...latestDot} r={7} fill="none" stroke={color} />}
        <Path d={createCrossPath(9)} stroke={colors.onSurface} strokeWidth={2} />
      </Svg>
    </View>
  );
}
