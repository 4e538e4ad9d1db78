import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import { computeScaleBar } from '../../../core/map/scaleBar';
import { toDegrees } from '../../../core/math/angles';
import type { PlaneVector } from '../../../core/math/planeVector';
import { listSegments, type Segment } from '../../../core/measure/polyline';
import type { ScreenPoint, ScreenSize } from '../../../core/projection/screenGeometry';
import { type BoundaryResult, computeSignedAreaM2 } from '../../../core/survey/boundary';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { PlotLabel } from '../instruments';

/** Around the outline, for the labels, the scale bar and the north mark. */
const MARGIN = 44;
const CORNER_RADIUS = 11;
const SIDE_LABEL_OFFSET = 14;
const MINIMUM_LABELLED_SIDE_LENGTH = 76;
const MAXIMUM_NUMBERED_CORNER_COUNT = 30;
const MINIMUM_EXTENT_M = 2;
const MAXIMUM_GRID_STEP = 64;
const LEGEND_INSET = 12;

interface BoundaryPlanProps {
  readonly boundary: BoundaryResult;
  /** Numbers the vertices and labels the sides. */
  readonly hasCorners: boolean;
  /** Of the sides' lengths. */
  readonly fractionDigitCount: number;
}

/** Centres `vertices` in `size`, north up. `scale` is in dp per metre. */
function fitVertices(
  vertices: readonly PlaneVector[],
  { width, height }: ScreenSize,
): { points: ScreenPoint[]; scale: number } {
  const eastsM = vertices.map(({ eastM }) => eastM);
  const northsM = vertices.map(({ northM }) => northM);
  const [westEdgeM, eastEdgeM] = [Math.min(...eastsM), Math.max(...eastsM)];
  const [southEdgeM, northEdgeM] = [Math.min(...northsM), Math.max(...northsM)];
  const scale = Math.min(
    (width - 2 * MARGIN) / Math.max(eastEdgeM - westEdgeM, MINIMUM_EXTENT_M),
    (height - 2 * MARGIN) / Math.max(northEdgeM - southEdgeM, MINIMUM_EXTENT_M),
  );
  const points = vertices.map(({ eastM, northM }) => ({
    x: width / 2 + (eastM - (westEdgeM + eastEdgeM) / 2) * scale,
    y: height / 2 - (northM - (southEdgeM + northEdgeM) / 2) * scale,
  }));
  return { points, scale };
}

/** A grid whose cell is as wide as its scale bar, and the north mark. */
function PlanGrid({ width, height, scale }: ScreenSize & { readonly scale: number }): ReactElement {
  const { t, formatter, units } = useLocalization();
  const { colors } = useAppTheme();
  const { value, unitName, widthDp: step } = computeScaleBar(1 / scale, MAXIMUM_GRID_STEP, units);
  const listOffsets = (length: number): number[] =>
    Array.from(
      { length: Math.ceil(length / step) },
      (_value, index) => LEGEND_INSET + index * step,
    );
  const lines = [
    ...listOffsets(width).map((x) => `M${x} 0 V${height}`),
    ...listOffsets(height).map((offset) => `M0 ${height - offset} H${width}`),
  ];
  const legendY = height - LEGEND_INSET;
  return (
    <>
      <Path d={lines.join(' ')} stroke={colors.outlineVariant} strokeOpacity={0.5} />
      <Path
        d={`M${LEGEND_INSET} ${legendY - 4} v4 h${step} v-4`}
        fill="none"
        stroke={colors.onSurfaceVariant}
        strokeWidth={1.5}
      />
      <PlotLabel
        x={LEGEND_INSET + step / 2}
        y={legendY - 13}
        text={formatter.formatQuantity(value, unitName).text}
      />
      <Path d={`M${width - LEGEND_INSET} ${legendY - 24} l5 10 h-10 Z`} fill={colors.primary} />
      <PlotLabel
        x={width - LEGEND_INSET}
        y={legendY - 4}
        text={t('units.cardinals.north')}
        color="onSurface"
      />
    </>
  );
}

interface SideLabelProps
  extends Segment<ScreenPoint>, Pick<BoundaryPlanProps, 'fractionDigitCount'> {
  readonly scale: number;
  readonly isCounterclockwise: boolean;
}

/** The length of a side, upright along it and outside the outline. */
function SideLabel({
  start,
  end,
  scale,
  isCounterclockwise,
  fractionDigitCount,
}: SideLabelProps): ReactElement | null {
  const { formatter } = useLocalization();
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  if (length < MINIMUM_LABELLED_SIDE_LENGTH) {
    return null;
  }
  const isLeftward = end.x < start.x;
  const angleDeg = toDegrees(Math.atan2(end.y - start.y, end.x - start.x)) + (isLeftward ? 180 : 0);
  return (
    <G
      transform={`translate(${(start.x + end.x) / 2} ${(start.y + end.y) / 2}) rotate(${angleDeg})`}
    >
      <PlotLabel
        x={0}
        y={isLeftward === isCounterclockwise ? -SIDE_LABEL_OFFSET : SIDE_LABEL_OFFSET}
        text={formatter.formatLength(length / scale, { fractionDigitCount }).text}
        color="onSurface"
      />
    </G>
  );
}

function PlanDrawing({
  boundary,
  hasCorners,
  fractionDigitCount,
  size,
}: BoundaryPlanProps & { readonly size: ScreenSize }): ReactElement {
  const { colors, targetColors, isNight } = useAppTheme();
  const { points, scale } = fitVertices(boundary.vertices, size);
  const corners = hasCorners && points.length <= MAXIMUM_NUMBERED_CORNER_COUNT ? points : [];
  const isCounterclockwise = computeSignedAreaM2(boundary.vertices) > 0;
  const labelledSides = 'failure' in boundary ? [] : listSegments(corners, true);
  const color = targetColors.orange;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <PlanGrid {...size} scale={scale} />
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={color}
        fillOpacity={'failure' in boundary ? 0 : 0.14}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {labelledSides.map((side, index) => (
        <SideLabel
          key={index}
          {...side}
          scale={scale}
          isCounterclockwise={isCounterclockwise}
          fractionDigitCount={fractionDigitCount}
        />
      ))}
      {corners.map(({ x, y }, index) => (
        <G key={index}>
          <Circle
            cx={x}
            cy={y}
            r={CORNER_RADIUS}
            fill={isNight ? colors.background : color}
            stroke={isNight ? color : colors.background}
            strokeWidth={2}
          />
          <PlotLabel
            x={x}
            y={y}
            text={String(index + 1)}
            color={isNight ? 'onSurface' : 'background'}
          />
        </G>
      ))}
    </Svg>
  );
}

/** A plan of the boundary that fills the free height. */
export function BoundaryPlan(props: BoundaryPlanProps): ReactElement {
  const { t } = useLocalization();
  const [size, handleLayout] = useViewSize();
  const canDraw = size !== null && size.width > 2 * MARGIN && props.boundary.vertices.length > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t('gnss.boundary.plan')}
      onLayout={handleLayout}
      style={styles.plan}
    >
      {canDraw && <PlanDrawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { flexGrow: 1, minHeight: 240 },
});
