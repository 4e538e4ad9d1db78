import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { getStars } from '../../../core/astronomy/catalogs';
import {
  computeEquatorialDirection,
  convertEnuToHorizontal,
  type HorizontalPosition,
} from '../../../core/astronomy/frames';
import { computeHorizontalPosition } from '../../../core/astronomy/horizontalPosition';
import type { SatellitePass } from '../../../core/astronomy/satellites/PassPredictor';
import { convertEcefToEnu } from '../../../core/geodesy/ecef';
import { toDegrees } from '../../../core/math/angles';
import {
  estimateCaptionSize,
  layoutLabels,
  listCandidatesAround,
} from '../../../core/projection/layoutLabels';
import {
  createBoundingSquare,
  createPolylinePath,
  type ScreenPoint,
} from '../../../core/projection/screenGeometry';
import { createNakedEyeScene } from '../../../core/projection/sky/SkyScene';
import { computePolarPoint, createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { GRID_MARGIN, SkyGrid } from '../../../ui/instruments/SkyGrid';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { PALETTES } from '../../../ui/theme/colors';
import type { Observer } from '../../observer/model/Observer';
import {
  BODY_COLORS,
  NIGHT_SKY_COLOR,
  selectStarColor,
  STARLIGHT_COLOR,
  useSceneColor,
} from '../glyphs/glyphColors';
import { GlyphFrame } from '../glyphs/GlyphFrame';
import { SatelliteShape } from '../glyphs/SatelliteShape';
import { SceneCaption } from '../glyphs/SceneCaption';
import { useSkyFormatter } from '../useSkyFormatter';

const SEGMENT_COUNT = 24;
const ARROW_FRACTIONS = [0.3, 0.75];
const ARROW_PATH = 'M-4 -6L3 0L-4 6';
const LOW_SKY_COLOR = '#0C1C3C';
const HORIZON_COLOR = '#1F4A68';
/** The stars to about magnitude 3.5. */
const STAR_COUNT = 280;
const MARKER_RADIUS = 15;
const THUMBNAIL_RADIUS = 19;

interface PassProps {
  readonly pass: SatellitePass;
  readonly observer: Observer;
}

interface PlotPartProps extends PassProps {
  /** The radius of the horizon. */
  readonly radius: number;
}

function projectPosition(
  { azimuthDeg, altitudeDeg }: HorizontalPosition,
  radius: number,
): ScreenPoint {
  return computePolarPoint(azimuthDeg, radius * (1 - altitudeDeg / 90));
}

function projectPass({
  pass: { satellite, start, end },
  observer,
  radius,
}: PlotPartProps): ScreenPoint[] {
  const innerPositions = Array.from({ length: SEGMENT_COUNT - 1 }, (_, index) => {
    const timeMs = start.timeMs + ((end.timeMs - start.timeMs) * (index + 1)) / SEGMENT_COUNT;
    return computeHorizontalPosition(satellite, observer, timeMs) ?? [];
  }).flat();
  return [start, ...innerPositions, end].map((position) => projectPosition(position, radius));
}

/** The accent on a night sky, which is dark in the light theme too. */
function usePathColor(): string {
  return PALETTES[useAppTheme().isNight ? 'night' : 'dark'].primary;
}

/** The sky at the peak of the pass, with its bright stars, planets and Moon. */
const SkyDome = memo(function SkyDome({ pass, observer, radius }: PlotPartProps): ReactElement {
  const mapColor = useSceneColor();
  const gradientId = useId();
  const { enuAxes, bodies } = createNakedEyeScene(observer, pass.peak.timeMs);
  const starDots = getStars()
    .slice(0, STAR_COUNT)
    .map((star) => ({
      position: convertEnuToHorizontal(convertEcefToEnu(computeEquatorialDirection(star), enuAxes)),
      dotRadius: 1.8 * 0.72 ** star.magnitude,
      color: selectStarColor(star.colorIndex),
    }));
  const bodyDots = bodies.map(({ object, direction }) => ({
    position: convertEnuToHorizontal(direction),
    dotRadius: object.id === 'moon' ? 5 : 2.5,
    color: BODY_COLORS[object.id],
  }));
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={mapColor(NIGHT_SKY_COLOR)} />
          <Stop offset={0.7} stopColor={mapColor(LOW_SKY_COLOR)} />
          <Stop offset={1} stopColor={mapColor(HORIZON_COLOR)} />
        </RadialGradient>
      </Defs>
      <Circle r={radius} fill={`url(#${gradientId})`} />
      {[1, 2].map((thirdCount) => (
        <Circle
          key={thirdCount}
          r={(radius * thirdCount) / 3}
          fill="none"
          stroke={mapColor(STARLIGHT_COLOR)}
          strokeOpacity={0.14}
        />
      ))}
      {[...starDots, ...bodyDots]
        .filter(({ position }) => position.altitudeDeg > 0)
        .map(({ position, dotRadius, color }, index) => {
          const { x, y } = projectPosition(position, radius);
          return <Circle key={index} cx={x} cy={y} r={dotRadius} fill={mapColor(color)} />;
        })}
    </>
  );
});

/** The path with its direction, and the times of its start, end and peak. */
const PassPath = memo(function PassPath(props: PlotPartProps): ReactElement {
  const { pass, observer, radius } = props;
  const mapColor = useSceneColor();
  const color = usePathColor();
  const { formatTime } = useSkyFormatter(observer);
  const points = projectPass(props);
  const [peak, end] = [pass.peak, pass.end].map((position) => projectPosition(position, radius));
  const requests = (['start', 'end', 'peak'] as const)
    .map((stage) => {
      const text = formatTime(pass[stage].timeMs);
      const size = estimateCaptionSize(text);
      const candidates = listCandidatesAround(
        projectPosition(pass[stage], radius),
        MARKER_RADIUS + 2,
        size,
      ).filter(({ x, y }) => Math.hypot(Math.abs(x) + size.width / 2, y) < radius);
      return { id: text, size, candidates };
    })
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index);
  const labels = layoutLabels(requests, {
    bounds: createBoundingSquare({ x: 0, y: 0 }, radius),
    obstacles: points.map((point, index) => createBoundingSquare(point, index === 0 ? 10 : 0)),
    previousLabels: [],
  });
  return (
    <>
      <G fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={createPolylinePath(points)} strokeWidth={10} strokeOpacity={0.16} />
        <Path d={createPolylinePath(points)} strokeWidth={3} />
        {ARROW_FRACTIONS.map((fraction) => {
          const index = Math.floor(fraction * (points.length - 1));
          const [{ x, y }, next] = points.slice(index);
          const angleDeg = toDegrees(Math.atan2(next.y - y, next.x - x));
          return (
            <Path
              key={fraction}
              d={ARROW_PATH}
              transform={`translate(${x} ${y}) rotate(${angleDeg})`}
            />
          );
        })}
        <Circle cx={peak.x} cy={peak.y} r={4} fill={color} />
        <Circle cx={end.x} cy={end.y} r={5} fill={mapColor(NIGHT_SKY_COLOR)} />
      </G>
      {labels.map(({ request, candidateIndex }) => (
        <SceneCaption
          key={request.id}
          text={request.id}
          center={request.candidates[candidateIndex]}
          color={mapColor(STARLIGHT_COLOR)}
        />
      ))}
    </>
  );
});

interface PassPlotProps extends PassProps {
  readonly size: number;
  /** The satellite's marker is at this time, or at the start before the pass. */
  readonly nowMs?: number;
}

/** The path on a compass rose, with the zenith at the centre. */
export function PassPlot({ pass, observer, size, nowMs = 0 }: PassPlotProps): ReactElement {
  const mapColor = useSceneColor();
  const color = usePathColor();
  const { satellite, start } = pass;
  const radius = size / 2 - GRID_MARGIN;
  const position =
    nowMs > start.timeMs ? computeHorizontalPosition(satellite, observer, nowMs) : null;
  const { x, y } = projectPosition(position ?? start, radius);
  return (
    <View aria-hidden style={styles.plot}>
      <Svg width={size} height={size} viewBox={createCenteredViewBox(size)}>
        <SkyGrid horizonRadius={radius} />
        <SkyDome pass={pass} observer={observer} radius={radius} />
        <PassPath pass={pass} observer={observer} radius={radius} />
        <Circle
          cx={x}
          cy={y}
          r={MARKER_RADIUS}
          fill={mapColor(NIGHT_SKY_COLOR)}
          stroke={color}
          strokeWidth={2}
        />
        <G transform={`translate(${x} ${y}) scale(0.62)`}>
          <SatelliteShape satellite={satellite} />
        </G>
      </Svg>
    </View>
  );
}

/** The `PassPlot` of a list row. A dot marks the start. */
export const PassThumbnail = memo(function PassThumbnail(props: PassProps): ReactElement {
  const mapColor = useSceneColor();
  const color = usePathColor();
  const points = projectPass({ ...props, radius: THUMBNAIL_RADIUS });
  return (
    <GlyphFrame>
      <Circle
        r={THUMBNAIL_RADIUS}
        fill={mapColor(LOW_SKY_COLOR)}
        stroke={mapColor(HORIZON_COLOR)}
      />
      <Path
        d={createPolylinePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle cx={points[0].x} cy={points[0].y} r={2.5} fill={mapColor(STARLIGHT_COLOR)} />
    </GlyphFrame>
  );
});

const styles = StyleSheet.create({
  plot: { alignItems: 'center' },
});
