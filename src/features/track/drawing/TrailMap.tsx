import { type ReactElement, useMemo } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import type { MapPolyline } from '../../../core/map/overlays';
import type { PlaneVector } from '../../../core/math/planeVector';
import { computeMedian } from '../../../core/math/statistics';
import { simplifyPolyline } from '../../../core/track/drawing/simplifyPolyline';
import type { TrailPoint } from '../../../core/track/Trail';
import { convertToLatLon } from '../../../core/track/trailFrame';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import type { Palette } from '../../../ui/theme/colors';
import { MapCanvas } from '../../map/canvas/MapCanvas';
import type { MapContent } from '../../map/canvas/MapContent';
import { LATER_LEGS_WIDTH_DP, LINE_STYLES, MUTED_LINE_STYLE } from './lineStyles';
import { MarkerBadge } from './MarkerBadge';
import type { TrailScene } from './TrailScene';

/** Shows single buildings. */
const MAXIMUM_FIT_ZOOM = 18;
/** Limits the vertices that the renderer receives for a long trail. */
const TOLERANCE_PER_DISTANCE = 1 / 20_000;
const MINIMUM_TOLERANCE_M = 0.5;
const CURRENT_LEG_MAP_WIDTH_DP = 8;

export type TrailContent = Required<Pick<MapContent, 'polylines' | 'markers'>>;

function createPolylines(
  { simplifier, state, route }: TrailScene,
  origin: LatLon,
  colors: Palette,
): MapPolyline[] {
  const toleranceM = Math.max(MINIMUM_TOLERANCE_M, state.distanceM * TOLERANCE_PER_DISTANCE);
  const convertPoints = (points: readonly TrailPoint[]): LatLon[] =>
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

  const trailLines = simplifier.getPolylines(toleranceM).map(({ style, points }): MapPolyline => {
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
  return [
    ...trailLines,
    ...convertLegs(route?.laterLegs ?? [], colors.onSurface, LATER_LEGS_WIDTH_DP),
    ...convertLegs(route?.currentLeg ?? [], colors.primary, CURRENT_LEG_MAP_WIDTH_DP),
  ];
}

function listFitPoints({ markers, route, simplifier, userPosition }: TrailScene): PlaneVector[] {
  const nextMarker = markers.find(({ state }) => state === 'next');
  if (route !== null && userPosition !== null && nextMarker !== undefined) {
    return [userPosition, nextMarker.position];
  }
  const { southWest, northEast } = simplifier.getBounds();
  return [southWest, northEast];
}

interface TrailMapProps {
  readonly scene: TrailScene;
  readonly origin: LatLon;
}

/** What any map needs to draw a trail. */
export function createTrailContent(
  scene: TrailScene,
  origin: LatLon,
  colors: Palette,
): TrailContent {
  return {
    polylines: createPolylines(scene, origin, colors),
    markers: scene.markers.map(({ id, name, position, symbol, state }) => ({
      id,
      label: name,
      position: convertToLatLon(origin, position),
      content: <MarkerBadge symbol={symbol} state={state} />,
    })),
  };
}

export function TrailMap({ scene, origin }: TrailMapProps): ReactElement {
  const { colors } = useAppTheme();
  const content = useMemo(() => createTrailContent(scene, origin, colors), [colors, origin, scene]);
  return (
    <MapCanvas
      {...content}
      userPosition={scene.userPosition && convertToLatLon(origin, scene.userPosition)}
      fitPoints={listFitPoints(scene).map((point) => convertToLatLon(origin, point))}
      maximumFitZoom={MAXIMUM_FIT_ZOOM}
    />
  );
}
