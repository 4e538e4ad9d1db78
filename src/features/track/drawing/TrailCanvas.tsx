import {
  Canvas,
  DashPathEffect,
  Group,
  LinearGradient,
  Path,
  Rect,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { toRadians } from '../../../core/math/angles';
import { clampToRange } from '../../../core/math/numbers';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import type { TrailPolyline } from '../../../core/track/drawing/TrailSimplifier';
import { POSITION_SOURCES, type TrailPoint } from '../../../core/track/Trail';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Palette } from '../../../ui/theme/colors';
import {
  CURRENT_LEG_WIDTH_DP,
  getCurrentLegColor,
  LATER_LEGS_WIDTH_DP,
  LINE_STYLE_NAMES,
  LINE_STYLES,
  MUTED_LINE_STYLE,
  SHORTCUT_STROKE,
} from './lineStyles';
import { computeDrawnBounds, type TrailCameraControl } from './TrailCamera';
import {
  createChevronPath,
  createErrorBandPath,
  createGridPath,
  createLinePath,
} from './trailPaths';
import { listTrailPolylines, type RouteParts, type TrailScene } from './TrailScene';

const TOLERANCE_DP = 0.75;
const MAXIMUM_BAND_OPACITY = 0.11;
const MINIMUM_BAND_OPACITY = 0.05;
const FULL_OPACITY_BAND_RADIUS_DP = 24;
const CHEVRON_SPACING_DP = 36;
const CHEVRON_WING_DP = 5;
const FADE_HEIGHT_DP = 20;

interface StrokeProps {
  readonly path: string;
  readonly color: string;
  readonly dpPerM: number;
  readonly widthDp: number;
  readonly dashDp?: readonly number[] | null;
  readonly opacity?: number;
}

function Stroke({ path, color, dpPerM, widthDp, dashDp, opacity }: StrokeProps): ReactElement {
  return (
    <Path
      path={path}
      color={color}
      opacity={opacity}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
      strokeWidth={widthDp / dpPerM}
    >
      {dashDp && <DashPathEffect intervals={dashDp.map((lengthDp) => lengthDp / dpPerM)} />}
    </Path>
  );
}

/** React context does not reach the children of a `Canvas`, so they receive the colours. */
interface LayerProps {
  readonly polylines: readonly TrailPolyline[];
  readonly colors: Palette;
  readonly dpPerM: number;
}

function selectPoints(
  polylines: readonly TrailPolyline[],
  styles: readonly TrailPolyline['style'][],
): TrailPoint[][] {
  return polylines.filter(({ style }) => styles.includes(style)).map(({ points }) => points);
}

interface ErrorBandProps extends Pick<LayerProps, 'dpPerM'> {
  readonly color: string;
  readonly lines: readonly (readonly TrailPoint[])[];
}

/** The position error, to scale. Its opacity decreases with its radius, so the trail stands out. */
function ErrorBand({ lines, color, dpPerM }: ErrorBandProps): ReactElement {
  const radiusDp = lines
    .flat()
    .reduce((maximumDp, { accuracyM }) => Math.max(maximumDp, accuracyM * dpPerM), 0);
  const opacity = clampToRange(
    (MAXIMUM_BAND_OPACITY * FULL_OPACITY_BAND_RADIUS_DP) / radiusDp,
    MINIMUM_BAND_OPACITY,
    MAXIMUM_BAND_OPACITY,
  );
  return <Path path={createErrorBandPath(lines, dpPerM)} color={color} opacity={opacity} />;
}

function TrailLayer({ polylines, colors, dpPerM }: LayerProps): ReactElement {
  return (
    <>
      <ErrorBand
        lines={selectPoints(polylines, POSITION_SOURCES)}
        color={colors.primary}
        dpPerM={dpPerM}
      />
      {LINE_STYLE_NAMES.map((name) => (
        <Stroke
          key={name}
          {...LINE_STYLES[name]}
          path={createLinePath(selectPoints(polylines, [name]))}
          color={colors[LINE_STYLES[name].color]}
          dpPerM={dpPerM}
        />
      ))}
    </>
  );
}

interface RouteLayerProps extends LayerProps, Pick<TrailScene, 'isOverview'> {
  readonly route: RouteParts;
}

function RouteLayer({
  polylines,
  colors,
  dpPerM,
  route,
  isOverview,
}: RouteLayerProps): ReactElement {
  const [currentLeg, laterLegs] = [route.currentLeg, route.laterLegs].map((parts) =>
    parts.map((points) => simplifyPolyline(points, TOLERANCE_DP / dpPerM)),
  );
  const legWidthDp = isOverview ? LINE_STYLES.gnss.widthDp : CURRENT_LEG_WIDTH_DP;
  const chevronPath = (isOverview ? [] : currentLeg)
    .map((points) =>
      createChevronPath(points, CHEVRON_SPACING_DP / dpPerM, CHEVRON_WING_DP / dpPerM),
    )
    .join('');
  const legColor = getCurrentLegColor(route);
  const strokes = [
    { ...MUTED_LINE_STYLE, path: createLinePath(selectPoints(polylines, POSITION_SOURCES)) },
    { ...LINE_STYLES.gap, path: createLinePath(selectPoints(polylines, ['gap'])) },
    { color: 'background', widthDp: 2 * LATER_LEGS_WIDTH_DP, path: createLinePath(laterLegs) },
    { color: 'onSurfaceVariant', widthDp: LATER_LEGS_WIDTH_DP, path: createLinePath(laterLegs) },
    { color: legColor, widthDp: legWidthDp, path: createLinePath(currentLeg) },
    { color: 'background', widthDp: 1.75, path: chevronPath },
    {
      ...SHORTCUT_STROKE,
      color: legColor,
      path: createLinePath(route.shortcut ? [route.shortcut] : []),
    },
  ] as const;
  return (
    <>
      <ErrorBand
        lines={route.searchArea ? [[route.searchArea]] : currentLeg}
        color={colors[legColor]}
        dpPerM={dpPerM}
      />
      {strokes.map((stroke, index) => (
        <Stroke key={index} {...stroke} color={colors[stroke.color]} dpPerM={dpPerM} />
      ))}
    </>
  );
}

interface TrailCanvasProps {
  readonly scene: TrailScene;
  readonly size: ScreenSize;
  readonly control: TrailCameraControl;
  readonly gridSpacingM: number;
}

/** The paths are built for the settled camera. Gestures and the heading only transform them. */
export function TrailCanvas({
  scene,
  size,
  control,
  gridSpacingM,
}: TrailCanvasProps): ReactElement {
  const { colors } = useAppTheme();
  const { liveCamera, settledCamera, upBearingDeg } = control;
  const { width, height } = size;
  const { dpPerM } = settledCamera;
  const bounds = computeDrawnBounds(settledCamera, size);
  const layer = {
    colors,
    dpPerM,
    polylines: listTrailPolylines(scene, TOLERANCE_DP / dpPerM, bounds),
  };
  const gridStroke = { color: colors.outlineVariant, widthDp: 1, dpPerM };
  const transparentBackground = `${colors.background}00`;
  const transform = useDerivedValue(() => [
    { translateX: width / 2 },
    { translateY: height / 2 },
    { rotate: -toRadians(upBearingDeg.get()) },
    { scale: liveCamera.get().dpPerM },
    { translateX: -liveCamera.get().eastM },
    { translateY: liveCamera.get().northM },
  ]);

  // The parent centres the canvas like the markers, so both stay aligned while `size` lags a resize.
  return (
    <Canvas style={{ position: 'absolute', width, height }}>
      <Group transform={transform}>
        <Stroke {...gridStroke} path={createGridPath(bounds, gridSpacingM / 2)} opacity={0.35} />
        <Stroke {...gridStroke} path={createGridPath(bounds, gridSpacingM)} opacity={0.7} />
        {scene.route === null ? (
          <TrailLayer {...layer} />
        ) : (
          <RouteLayer {...layer} route={scene.route} isOverview={scene.isOverview} />
        )}
      </Group>
      <Rect x={0} y={0} width={width} height={height}>
        <LinearGradient
          start={{ x: 0, y: 0 }}
          end={{ x: 0, y: height }}
          colors={[
            colors.background,
            transparentBackground,
            transparentBackground,
            colors.background,
          ]}
          positions={[0, FADE_HEIGHT_DP / height, 1 - FADE_HEIGHT_DP / height, 1]}
        />
      </Rect>
    </Canvas>
  );
}
