import { type ReactElement, useId, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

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
import { PALETTES } from '../../ui/theme/colors';
import { SCREEN_MARGIN } from '../../ui/theme/metrics';
import { AltitudeGrid } from './AltitudeGrid';
import { BODY_COLORS, NIGHT_SKY_COLOR, useSceneColor } from './glyphs/glyphColors';
import { SkyObjectShape } from './glyphs/SkyObjectGlyph';
import type { SkyViewProps } from './ObserverGate';

export const CHART_CARD_PADDING = 16;
const SEGMENT_COUNT = 96;
const DAYLIGHT_COLOR = '#2F5A88';
const FIXED_OBJECT_COLOR = '#C9D8FF';
const GLYPH_SCALE = 0.5;
/** Keeps a glyph inside the plot. */
const GLYPH_MARGIN = 12;
const MINIMUM_RANGE_DEG = 35;

interface AltitudeChartProps extends SkyViewProps {
  readonly objects: readonly NaturalObject[];
  readonly interval: TimeInterval;
  readonly height: number;
  readonly hasGrid?: boolean;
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
export function useChartWidth(): number {
  return useWindowDimensions().width - 2 * (SCREEN_MARGIN + CHART_CARD_PADDING);
}

/** Altitudes above the horizon from left to right, on a ground that shows daylight and twilight. */
export function AltitudeChart({
  objects,
  interval,
  height,
  hasGrid = false,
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
    height - ((height - GLYPH_MARGIN) * altitudeDeg) / rangeDeg;
  const nowIndex = containsTime(interval, nowMs)
    ? computeIntervalFraction(interval, nowMs) * SEGMENT_COUNT
    : null;

  return (
    <View aria-hidden style={styles.plot}>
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
        {hasGrid && (
          <AltitudeGrid
            width={width}
            rangeDeg={rangeDeg}
            curveDeg={curves[0]}
            computeY={computeY}
          />
        )}
        {objects.map((object, objectIndex) => (
          <Path
            key={object.id}
            d={`M${curves[objectIndex].map((altitudeDeg, index) => `${computeX(index).toFixed(1)} ${computeY(altitudeDeg).toFixed(1)}`).join('L')}`}
            fill="none"
            stroke={mapColor(object.kind === 'body' ? BODY_COLORS[object.id] : FIXED_OBJECT_COLOR)}
            strokeWidth={1.5}
            strokeOpacity={objectIndex === 0 ? 0.9 : 0.6}
          />
        ))}
        {nowIndex !== null && (
          <Path
            d={`M${computeX(nowIndex)} 0V${height}`}
            stroke={mapColor(PALETTES.dark.primary)}
            strokeWidth={1.5}
          />
        )}
        {objects.map((object, objectIndex) => {
          const altitudesDeg = curves[objectIndex];
          const isUpNow = nowIndex !== null && altitudesDeg[Math.round(nowIndex)] > 0;
          // An object that is not up now labels the top of its curve.
          const index = isUpNow ? nowIndex : altitudesDeg.indexOf(Math.max(...altitudesDeg));
          const x = clampToRange(computeX(index), GLYPH_MARGIN, width - GLYPH_MARGIN);
          return (
            <G
              key={object.id}
              transform={`translate(${x} ${computeY(altitudesDeg[Math.round(index)])}) scale(${GLYPH_SCALE})`}
            >
              <SkyObjectShape object={object} unixTimeMs={nowMs} latitudeDeg={observer.lat} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { borderRadius: 8, overflow: 'hidden' },
});
