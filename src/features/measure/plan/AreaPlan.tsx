import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Polygon } from 'react-native-svg';

import { computeScaleBar } from '../../../core/map/scaleBar';
import { toDegrees } from '../../../core/math/angles';
import type { PlaneVector } from '../../../core/math/planeVector';
import { listSegments, type Segment } from '../../../core/measure/polyline';
import type { ScreenPoint, ScreenSize } from '../../../core/projection/screenGeometry';
import { computeSignedAreaM2 } from '../../../core/survey/boundary';
import type { Quantity } from '../../../i18n/formatters/NumberFormatter';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { estimateLabelWidth, PlotLabel } from '../../../ui/instruments/PlotLabel';
import { getPinColors, useAppTheme } from '../../../ui/theme/AppTheme';
import { fitVertices } from './planGeometry';

/** Around the outline, for the labels, the scale bar and the north mark. */
const MARGIN = 48;
const CORNER_RADIUS = 10;
const DIMENSION_OFFSET = 20;
/** Of a dimension line, on each side of its label. */
const MINIMUM_ARM_LENGTH = 4;
const MAXIMUM_NUMBERED_CORNER_COUNT = 30;
const MINIMUM_GRID_EXTENT_M = 2;
const MAXIMUM_GRID_STEP = 64;
const LEGEND_INSET = 12;

interface AreaPlanProps {
  readonly vertices: readonly PlaneVector[];
  /** Adds the grid, the scale bar and the north mark. */
  readonly isSurveyed: boolean;
  /** Without a valid area there is no fill, and only a single side gets its dimension. */
  readonly hasArea: boolean;
  /** Numbers the vertices and dimensions the sides. */
  readonly hasCorners: boolean;
  readonly formatLength: (lengthM: number) => Quantity;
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

interface DimensionLineProps extends Segment<ScreenPoint>, Pick<AreaPlanProps, 'formatLength'> {
  readonly scale: number;
  readonly isCounterclockwise: boolean;
}

/** The length of a side, upright along it and outside the outline. Omitted where it does not fit. */
function DimensionLine({
  start,
  end,
  scale,
  isCounterclockwise,
  formatLength,
}: DimensionLineProps): ReactElement | null {
  const { colors } = useAppTheme();
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const { text } = formatLength(length / scale);
  const armLength = (length - estimateLabelWidth(text)) / 2;
  if (armLength < MINIMUM_ARM_LENGTH) {
    return null;
  }
  const isLeftward = end.x < start.x;
  const angleDeg = toDegrees(Math.atan2(end.y - start.y, end.x - start.x)) + (isLeftward ? 180 : 0);
  const y = isLeftward === isCounterclockwise ? -DIMENSION_OFFSET : DIMENSION_OFFSET;
  const armPaths = [-1, 1].map(
    (sign) => `M${(sign * length) / 2} ${y - 4} v8 m0 -4 h${-sign * armLength}`,
  );
  return (
    <G
      transform={`translate(${(start.x + end.x) / 2} ${(start.y + end.y) / 2}) rotate(${angleDeg})`}
    >
      <Path d={armPaths.join(' ')} fill="none" stroke={colors.outline} />
      <PlotLabel x={0} y={y} text={text} color="onSurface" />
    </G>
  );
}

interface CornerMarkerProps extends ScreenPoint, Pick<AreaPlanProps, 'isSurveyed'> {
  readonly cornerNumber: number;
}

/** A surveyed corner is a target, so it has a pin's bright fill in the light theme too. */
function CornerMarker({ x, y, cornerNumber, isSurveyed }: CornerMarkerProps): ReactElement {
  const theme = useAppTheme();
  const { colors, isNight } = theme;
  const isPin = isSurveyed || isNight;
  const glyphColor = isPin && theme.name !== 'dark' ? 'onSurface' : 'background';
  const { fill, outline } = isPin
    ? getPinColors('orange', theme)
    : { fill: colors.primary, outline: colors.primary };
  return (
    <>
      <Circle cx={x} cy={y} r={CORNER_RADIUS} fill={fill} stroke={outline} strokeWidth={1.5} />
      <PlotLabel x={x} y={y} text={String(cornerNumber)} color={glyphColor} />
    </>
  );
}

function PlanDrawing({
  vertices,
  isSurveyed,
  hasArea,
  hasCorners,
  formatLength,
  size,
}: AreaPlanProps & { readonly size: ScreenSize }): ReactElement {
  const { colors, targetColors } = useAppTheme();
  const { points, scale } = fitVertices(vertices, {
    ...size,
    margin: MARGIN,
    minimumExtentM: isSurveyed ? MINIMUM_GRID_EXTENT_M : undefined,
  });
  const corners = hasCorners && points.length <= MAXIMUM_NUMBERED_CORNER_COUNT ? points : [];
  const isCounterclockwise = computeSignedAreaM2(vertices) > 0;
  const labelledSides = hasArea || corners.length === 2 ? listSegments(corners, hasArea) : [];
  const color = isSurveyed ? targetColors.orange : colors.primary;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {isSurveyed && <PlanGrid {...size} scale={scale} />}
      <Polygon
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill={color}
        fillOpacity={hasArea ? 0.14 : 0}
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {labelledSides.map((side, index) => (
        <DimensionLine
          key={index}
          {...side}
          scale={scale}
          isCounterclockwise={isCounterclockwise}
          formatLength={formatLength}
        />
      ))}
      {corners.map(({ x, y }, index) => (
        <CornerMarker key={index} x={x} y={y} cornerNumber={index + 1} isSurveyed={isSurveyed} />
      ))}
    </Svg>
  );
}

/** A scale drawing of an area that fills the free height. */
export function AreaPlan(props: AreaPlanProps): ReactElement {
  const { t } = useLocalization();
  const [size, handleLayout] = useViewSize();
  const canDraw = size !== null && size.width > 2 * MARGIN && props.vertices.length > 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t('survey.boundary.plan')}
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
