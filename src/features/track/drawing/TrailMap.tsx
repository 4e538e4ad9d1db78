import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { LatLon } from '../../../core/geodesy/LatLon';
import type { MapPolyline } from '../../../core/map/overlays';
import { computePlaneDistanceM, type PlaneVector } from '../../../core/math/planeVector';
import { computeMedian } from '../../../core/math/statistics';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import type { TrailPoint } from '../../../core/track/Trail';
import { convertToLatLon } from '../../../core/track/trailFrame';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Palette } from '../../../ui/theme/colors';
import { RADII } from '../../../ui/theme/metrics';
import { MapCanvas } from '../../map/canvas/MapCanvas';
import type { MapContent } from '../../map/canvas/MapContent';
import {
  getCurrentLegColor,
  LATER_LEGS_WIDTH_DP,
  LINE_STYLES,
  MUTED_LINE_STYLE,
  SHORTCUT_STROKE,
} from './lineStyles';
import { MarkerBadge } from './MarkerBadge';
import { listTrailPolylines, type TrailScene } from './TrailScene';

/** Shows single buildings. */
const MAXIMUM_FIT_ZOOM = 18;
/** Limits the vertices that the renderer receives for a long trail. */
const TOLERANCE_PER_DISTANCE = 1 / 20_000;
const MINIMUM_TOLERANCE_M = 0.5;
const CURRENT_LEG_MAP_WIDTH_DP = 8;
/** About 1 m per dp. It covers the next turn, which is announced from 100 m. */
const LOOKAHEAD_ZOOM = 15.5;
const NEAR_MARKER_DISTANCE_M = 150;

export type TrailContent = Required<Pick<MapContent, 'polylines' | 'markers'>>;

function createPolylines(scene: TrailScene, origin: LatLon, colors: Palette): MapPolyline[] {
  const { state, route } = scene;
  const toleranceM = Math.max(MINIMUM_TOLERANCE_M, state.distanceM * TOLERANCE_PER_DISTANCE);
  const convertPoints = (points: readonly PlaneVector[]): LatLon[] =>
    points.map((point) => convertToLatLon(origin, point));
  const convertLegs = (parts: TrailPoint[][], color: string, widthDp: number): MapPolyline[] =>
    parts
      .filter((points) => points.length > 1)
      .map((points) => ({
        points: convertPoints(simplifyPolyline(points, toleranceM)),
        pattern: 'solid',
        color,
        widthDp,
      }));

  const trailLines = listTrailPolylines(scene, toleranceM).map(({ style, points }): MapPolyline => {
    const { color, widthDp, mapPattern } =
      route === null || style === 'gap' ? LINE_STYLES[style] : MUTED_LINE_STYLE;
    const hasErrorBand = route === null && style !== 'gap';
    return {
      points: convertPoints(points),
      pattern: mapPattern,
      color: colors[color],
      widthDp,
      errorM: hasErrorBand ? computeMedian(points.map(({ accuracyM }) => accuracyM)) : undefined,
    };
  });
  if (route === null) {
    return trailLines;
  }
  const legColor = colors[getCurrentLegColor(route)];
  return [
    ...trailLines,
    ...convertLegs(route.laterLegs, colors.onSurface, LATER_LEGS_WIDTH_DP),
    ...convertLegs(
      route.currentLeg,
      legColor,
      scene.isOverview ? LINE_STYLES.gnss.widthDp : CURRENT_LEG_MAP_WIDTH_DP,
    ),
    {
      points: convertPoints(route.shortcut ?? []),
      pattern: 'dashed',
      color: legColor,
      widthDp: SHORTCUT_STROKE.widthDp,
    },
  ];
}

/** During guidance, the view has the user and a next marker that is near, or else the way just ahead. */
function selectFit(scene: TrailScene): { points: PlaneVector[]; maximumZoom: number } {
  const { markers, route, simplifier, userPosition, isOverview } = scene;
  const nextMarker = markers.find(({ state }) => state === 'next');
  if (isOverview || userPosition === null || nextMarker === undefined) {
    const { southWest, northEast } = simplifier.getBounds();
    return { points: [southWest, northEast], maximumZoom: MAXIMUM_FIT_ZOOM };
  }
  const includesMarker =
    route?.shortcut ||
    computePlaneDistanceM(userPosition, nextMarker.position) < NEAR_MARKER_DISTANCE_M;
  return includesMarker
    ? { points: [userPosition, nextMarker.position], maximumZoom: MAXIMUM_FIT_ZOOM }
    : { points: [userPosition], maximumZoom: LOOKAHEAD_ZOOM };
}

/** What any map needs to draw a trail. */
export function createTrailContent(
  scene: TrailScene,
  origin: LatLon,
  colors: Palette,
): TrailContent {
  return {
    polylines: createPolylines(scene, origin, colors),
    markers: scene.markers.map((marker) => ({
      id: marker.id,
      label: marker.name,
      showsLabel: marker.state !== 'passed',
      position: convertToLatLon(origin, marker.position),
      content: <MarkerBadge {...marker} />,
    })),
  };
}

interface TrailMapProps extends Pick<MapContent, 'isStatic' | 'topInset'> {
  readonly scene: TrailScene;
  readonly origin: LatLon;
}

export function TrailMap({ scene, origin, ...mapProps }: TrailMapProps): ReactElement {
  const { colors } = useAppTheme();
  const content = useMemo(() => createTrailContent(scene, origin, colors), [colors, origin, scene]);
  const fit = selectFit(scene);
  return (
    <MapCanvas
      {...content}
      {...mapProps}
      userPosition={scene.userPosition && convertToLatLon(origin, scene.userPosition)}
      fitPoints={fit.points.map((point) => convertToLatLon(origin, point))}
      maximumFitZoom={fit.maximumZoom}
      orientation={scene.isOverview ? 'northUp' : 'headingUp'}
      hasPanel={scene.route !== null}
      style={[styles.map, scene.route !== null && styles.belowTurnCard]}
    />
  );
}

const styles = StyleSheet.create({
  // Also a static map fills its parent, which draws the frame.
  map: { flex: 1, borderWidth: 0, borderRadius: 0 },
  belowTurnCard: {
    marginTop: 8,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
