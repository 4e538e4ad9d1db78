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
import { MapButton } from '../../map/canvas/MapControls';
import { ScaleBar } from '../../map/canvas/MapLegend';
import { FloorRail } from './FloorRail';
import { GridMarkers } from './GridMarkers';
import { NorthIndicator } from './NorthIndicator';
import { PanAndZoomArea } from './PanAndZoomArea';
import { createSquareBounds, fitTrailCamera } from './TrailCamera';
import { TrailCanvas } from './TrailCanvas';
import type { TrailScene } from './TrailScene';
import { useTrailCamera } from './useTrailCamera';

const MAXIMUM_SCALE_BAR_WIDTH = 88;
/** A lower view has room for the current floor and the minimum guidance radius only. */
const MINIMUM_REGULAR_HEIGHT = 290;
/** The heading-up view shows at least this far around the user. */
const MINIMUM_GUIDANCE_RADIUS_M = 16;
/** The heading-up view widens up to this radius to include the next marker. */
const MAXIMUM_MARKER_RADIUS_M = 32;

export interface TrailGridProps {
  readonly scene: TrailScene;
  /** In the trail frame. */
  readonly headingDeg: SharedValue<number> | null;
  readonly floorChange: number | null;
}

function computeFollowedBounds(
  { markers, route, simplifier, userPosition }: TrailScene,
  isLow: boolean,
): PlaneBounds {
  if (route === null || userPosition === null) {
    return simplifier.getBounds();
  }
  const routeDistanceM = computePlaneDistanceM(
    userPosition,
    route.currentLeg.at(0)?.at(0) ?? userPosition,
  );
  const markerDistanceM = computePlaneDistanceM(
    userPosition,
    markers.find(({ state }) => state === 'next')?.position ?? userPosition,
  );
  const radiusM = Math.max(
    MINIMUM_GUIDANCE_RADIUS_M,
    routeDistanceM,
    isLow ? 0 : Math.min(markerDistanceM, MAXIMUM_MARKER_RADIUS_M),
  );
  return createSquareBounds(userPosition, radiusM);
}

function SizedGrid({
  scene,
  headingDeg,
  floorChange,
  size,
}: TrailGridProps & { readonly size: ScreenSize }): ReactElement {
  const { t, formatter, units } = useLocalization();
  const isLow = size.height < MINIMUM_REGULAR_HEIGHT;
  const control = useTrailCamera(
    fitTrailCamera(computeFollowedBounds(scene, isLow), size),
    scene.route && headingDeg,
  );
  const metresPerDp = 1 / control.settledCamera.dpPerM;
  const scaleBar = computeScaleBar(metresPerDp, MAXIMUM_SCALE_BAR_WIDTH, units);
  const distance = formatter.formatDistance(scene.state.distanceM).spokenText;
  return (
    <>
      <PanAndZoomArea control={control} label={t('track.drawing', { distance })}>
        <TrailCanvas
          scene={scene}
          size={size}
          control={control}
          gridSpacingM={scaleBar.widthDp * metresPerDp}
        />
        <GridMarkers scene={scene} control={control} headingDeg={headingDeg} />
      </PanAndZoomArea>
      <View style={styles.instruments}>
        {!(isLow && floorChange !== null) && <NorthIndicator upBearingDeg={control.upBearingDeg} />}
        {floorChange !== null && <FloorRail floorChange={floorChange} isCompact={isLow} />}
      </View>
      <View style={styles.controls}>
        <View style={styles.scale}>
          <ScaleBar layout={scaleBar} />
        </View>
        {!control.isFollowing && (
          <>
            <MapButton
              icon="crosshairs-gps"
              label={t('map.controls.recenter')}
              onPress={control.resumeFollowing}
            />
            <MapButton
              icon="minus"
              label={t('map.controls.zoomOut')}
              onPress={() => control.changeScale(0.5)}
            />
          </>
        )}
        <MapButton
          icon={control.isFollowing ? 'magnify-plus-outline' : 'plus'}
          label={t('map.controls.zoomIn')}
          onPress={() => control.changeScale(2)}
        />
      </View>
    </>
  );
}

/** The trail on a grid. It is north-up, or heading-up while the scene has a route. */
export function TrailGrid(props: TrailGridProps): ReactElement {
  const [size, handleLayout] = useViewSize();
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {size && <SizedGrid {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  instruments: { position: 'absolute', top: 8, end: SCREEN_MARGIN, gap: 12 },
  controls: {
    position: 'absolute',
    bottom: 8,
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    flexDirection: 'row',
    gap: 8,
    pointerEvents: 'box-none',
  },
  scale: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', pointerEvents: 'none' },
});
