import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { computeScaleBar } from '../../../core/map/scaleBar';
import { computePlaneDistanceM } from '../../../core/math/planeVector';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { PlaneBounds } from '../../../core/track/drawing/PlaneBounds';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { CameraButtons } from '../../map/canvas/CameraButtons';
import { createNameFrame } from '../../map/canvas/createNameFrame';
import { ScaleBar } from '../../map/canvas/MapLegend';
import { FLOOR_RAIL_HEIGHTS, FloorRail } from './FloorRail';
import { GridMarkers } from './GridMarkers';
import { PanAndZoomArea } from './PanAndZoomArea';
import { createSquareBounds, fitTrailCamera, useTrailCamera } from './TrailCamera';
import { TrailCanvas } from './TrailCanvas';
import type { TrailScene } from './TrailScene';

const BOTTOM_MARGIN = 8;
const MAXIMUM_SCALE_BAR_WIDTH = 88;
/** A lower view has room for the current floor and the minimum guidance radius only. */
const MINIMUM_REGULAR_HEIGHT = 260;
/** The heading-up view shows at least this far around the user. */
const MINIMUM_GUIDANCE_RADIUS_M = 16;
/** The heading-up view widens up to this radius to include the next marker. */
const MAXIMUM_MARKER_RADIUS_M = 32;
const MAXIMUM_OUTDOOR_RADIUS_M = 120;

export interface TrailGridProps {
  readonly scene: TrailScene;
  /** In the trail frame. */
  readonly headingDeg: SharedValue<number> | null;
  readonly floorChange: number | null;
  /** A picture, without gestures or buttons. */
  readonly isStatic?: boolean;
  /** The height in dp that a toolbar covers at the top. */
  readonly topInset: number;
}

function computeFollowedBounds(
  { markers, route, simplifier, userPosition, isOutdoorRoute, isOverview }: TrailScene,
  isLow: boolean,
): PlaneBounds {
  if (isOverview || route === null || userPosition === null) {
    return simplifier.getBounds();
  }
  const routeDistanceM = computePlaneDistanceM(
    userPosition,
    route.shortcut?.at(-1) ?? route.currentLeg.at(0)?.at(0) ?? userPosition,
  );
  const markerDistanceM = computePlaneDistanceM(
    userPosition,
    markers.find(({ state }) => state === 'next')?.position ?? userPosition,
  );
  const radiusM = Math.max(
    MINIMUM_GUIDANCE_RADIUS_M,
    routeDistanceM,
    isLow ? 0 : Math.min(markerDistanceM, MAXIMUM_MARKER_RADIUS_M),
    isOutdoorRoute ? Math.min(markerDistanceM, MAXIMUM_OUTDOOR_RADIUS_M) : 0,
  );
  return createSquareBounds(userPosition, radiusM);
}

function SizedGrid({
  scene,
  headingDeg,
  floorChange,
  isStatic = false,
  topInset,
  size,
}: TrailGridProps & { readonly size: ScreenSize }): ReactElement {
  const { t, formatter, units } = useLocalization();
  const isLow = size.height < MINIMUM_REGULAR_HEIGHT;
  const control = useTrailCamera({
    fittedCamera: fitTrailCamera(computeFollowedBounds(scene, isLow), size, topInset > 0),
    isOnUser: !scene.isOverview,
    headingDeg,
  });
  const metresPerDp = 1 / control.settledCamera.dpPerM;
  const scaleBar = computeScaleBar(metresPerDp, MAXIMUM_SCALE_BAR_WIDTH, units);
  const freeHeight = size.height - topInset - BOTTOM_MARGIN;
  // While recording, the panel shows the floors too.
  const hasFloorRail = floorChange !== null && !(isLow && topInset > 0);
  const distance = formatter.formatDistance(scene.state.distanceM).spokenText;
  // During guidance, the way to the side matters more than the other floors.
  const isRailCompact = isLow || !scene.isOverview;
  const railHeight = isRailCompact ? FLOOR_RAIL_HEIGHTS.compact : FLOOR_RAIL_HEIGHTS.regular;
  const nameFrame = createNameFrame(size, {
    topInset,
    isStatic,
    instrumentHeight: hasFloorRail ? railHeight : 0,
  });
  return (
    <>
      <PanAndZoomArea
        control={control}
        isEnabled={!isStatic}
        label={t('track.drawing', { distance })}
      >
        <TrailCanvas
          scene={scene}
          size={size}
          control={control}
          gridSpacingM={scaleBar.widthDp * metresPerDp}
        />
        <GridMarkers
          scene={scene}
          control={control}
          headingDeg={headingDeg}
          nameFrame={nameFrame}
        />
      </PanAndZoomArea>
      <View style={styles.instruments}>
        {hasFloorRail && <FloorRail floorChange={floorChange} isCompact={isRailCompact} />}
        <ScaleBar layout={scaleBar} />
      </View>
      {!isStatic && <CameraButtons commands={control} bottom={BOTTOM_MARGIN} height={freeHeight} />}
    </>
  );
}

/** The trail on a grid. It is north-up in an overview, and starts heading-up during guidance. */
export function TrailGrid(props: TrailGridProps): ReactElement {
  const [size, handleLayout] = useViewSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <SizedGrid {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // As on a map, the instruments are on the left in every language.
  instruments: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: BOTTOM_MARGIN,
    direction: 'ltr',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 6,
    pointerEvents: 'none',
  },
});
