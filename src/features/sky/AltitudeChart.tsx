import { type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { NaturalObject } from '../../core/astronomy/ephemeris';
import { computeAirlessAltitudeDeg } from '../../core/astronomy/frames';
import { TWILIGHT_ALTITUDES_DEG } from '../../core/astronomy/night';
import { getBody } from '../../core/astronomy/SkyObject';
import {
  computeIntervalFraction,
  containsTime,
  type TimeInterval,
} from '../../core/astronomy/timeSearch';
import { createTopocentricTrajectory } from '../../core/astronomy/trajectory';
import type { LatLon } from '../../core/geodesy/LatLon';
import { clampToRange } from '../../core/math/numbers';
import { createPolylinePath } from '../../core/projection/screenGeometry';
import { PALETTES } from '../../ui/theme/colors';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { type AltitudeCurve, CurveLabels, TimeAxis } from './altitudeChartLabels';
import { AltitudeGrid } from './AltitudeGrid';
import { BODY_COLORS, NIGHT_SKY_COLOR, useSceneColor } from './glyphs/glyphColors';
import type { SkyViewProps } from './ObserverGate';

export const CHART_CARD_PADDING = 16;
const SEGMENT_COUNT = 96;
const DAYLIGHT_COLOR = '#2F5A88';
const FIXED_OBJECT_COLOR = '#C9D8FF';
/** The space above the highest curve. */
const TOP_MARGIN = 14;
const MINIMUM_RANGE_DEG = 35;

interface AltitudeChartProps extends SkyViewProps {
  readonly objects: readonly NaturalObject[];
  readonly interval: TimeInterval;
  readonly height: number;
  /** An `overview` names its curves; a `detail` has an altitude grid. */
  readonly variant: 'overview' | 'detail';
}

function sampleAltitudesDeg(
  object: NaturalObject,
  location: LatLon,
  { startTimeMs, endTimeMs }: TimeInterval,
): number[] {
  const computeVector = createTopocentricTrajectory(object, location, startTimeMs);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    computeAirlessAltitudeDeg(
      computeVector(startTimeMs + ((endTimeMs - startTimeMs) * index) / SEGMENT_COUNT),
    ),
  );
}

/** 0 at the end of astronomical twilight, and 1 from sunrise. */
function computeSkyBrightness(sunAltitudeDeg: number): number {
  return clampToRange(1 - sunAltitudeDeg / TWILIGHT_ALTITUDES_DEG.astronomical, 0, 1) ** 1.5;
}

/** The width of a chart in a card that spans the screen. */
function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CHART_CARD_PADDING);
}

/** Altitudes above the horizon from left to right, on a ground that shows daylight and twilight. */
export function AltitudeChart({
  objects,
  interval,
  height,
  variant,
  observer,
  nowMs,
}: AltitudeChartProps): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  const width = useChartWidth();
  const [sunAltitudesDeg, ...curves] = useMemo(
    () =>
      [getBody('sun'), ...objects].map((object) => sampleAltitudesDeg(object, observer, interval)),
    [objects, observer, interval],
  );
  const rangeDeg = Math.max(MINIMUM_RANGE_DEG, ...curves.flat());
  const computeX = (sampleIndex: number): number => (width * sampleIndex) / SEGMENT_COUNT;
  const computeY = (altitudeDeg: number): number =>
    height - ((height - TOP_MARGIN) * altitudeDeg) / rangeDeg;
  const nowIndex = containsTime(interval, nowMs)
    ? computeIntervalFraction(interval, nowMs) * SEGMENT_COUNT
    : null;
  const plottedCurves = objects.map((object, objectIndex): AltitudeCurve => ({
    object,
    color: mapColor(object.kind === 'body' ? BODY_COLORS[object.id] : FIXED_OBJECT_COLOR),
    points: curves[objectIndex].map((altitudeDeg, index) => ({
      x: computeX(index),
      y: computeY(altitudeDeg),
    })),
  }));

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.plot}>
        <Svg width={width} height={height}>
          <Defs>
            <LinearGradient id={gradientId}>
              {sunAltitudesDeg.map((altitudeDeg, index) => (
                <Stop
                  key={index}
                  offset={index / SEGMENT_COUNT}
                  stopColor={mapColor(DAYLIGHT_COLOR)}
                  stopOpacity={computeSkyBrightness(altitudeDeg)}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={width} height={height} fill={mapColor(NIGHT_SKY_COLOR)} />
          <Rect width={width} height={height} fill={`url(#${gradientId})`} />
          {plottedCurves.map(({ object, color, points }) => (
            <Path
              key={object.id}
              d={createPolylinePath(points)}
              fill="none"
              stroke={color}
              strokeWidth={1.5}
            />
          ))}
          {nowIndex !== null && (
            <Path
              d={`M${computeX(nowIndex)} 0V${height}`}
              stroke={mapColor(PALETTES.dark.primary)}
              strokeWidth={1.5}
            />
          )}
          {nowIndex !== null &&
            plottedCurves.map(({ object, color, points }) => (
              <Circle
                key={object.id}
                cx={computeX(nowIndex)}
                cy={points[Math.round(nowIndex)].y}
                r={4}
                fill={color}
                stroke={mapColor(NIGHT_SKY_COLOR)}
              />
            ))}
          {variant === 'detail' && (
            <AltitudeGrid width={width} rangeDeg={rangeDeg} computeY={computeY} />
          )}
          {variant === 'overview' && (
            <CurveLabels
              curves={plottedCurves}
              size={{ width, height }}
              nowX={nowIndex === null ? null : computeX(nowIndex)}
            />
          )}
        </Svg>
      </View>
      <TimeAxis interval={interval} width={width} observer={observer} nowMs={nowMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  plot: { borderRadius: 8, overflow: 'hidden' },
});
