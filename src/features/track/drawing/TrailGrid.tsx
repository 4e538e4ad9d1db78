import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { computeScaleBar } from '../../../core/map/scaleBar';
import { computePlaneDistanceM } from '../../../core/math/planeVector';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { PlaneBounds } from '../../../core/track/drawing/PlaneBounds';
import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { useViewSize } from '../../../ui/hooks/layoutHooks';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { createCenteredViewBox } from '../../../ui/instruments/polarGeometry';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { RADII, SCREEN_MARGIN } from '../../../ui/theme/metrics';
import { MapButton } from '../../map/canvas/MapControls';
import { ScaleBar } from '../../map/canvas/MapLegend';
import { FloorRail } from './FloorRail';
import { GridMarkers } from './GridMarkers';
import { PanAndZoomArea } from './PanAndZoomArea';
import {
  createSquareBounds,
  fitTrailCamera,
  type TrailCameraControl,
  useTrailCamera,
} from './TrailCamera';
import { TrailCanvas } from './TrailCanvas';
import type { TrailScene } from './TrailScene';

const INDICATOR_SIZE = 48;
const POINTER_PATH = 'M0 -20L4.5 -12H-4.5Z';

function NorthIndicator({ upBearingDeg }: Pick<TrailCameraControl, 'upBearingDeg'>): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-upBearingDeg.get()}deg` }],
  }));
  return (
    <Card aria-hidden style={styles.disc}>
      <Animated.View style={[styles.pointer, rotationStyle]}>
        <Svg
          width={INDICATOR_SIZE}
          height={INDICATOR_SIZE}
          viewBox={createCenteredViewBox(INDICATOR_SIZE)}
        >
          <Path d={POINTER_PATH} fill={colors.primary} />
        </Svg>
      </Animated.View>
      <AppText variant="labelLarge" weight={600} allowFontScaling={false}>
        {t('units.cardinals.north')}
      </AppText>
    </Card>
  );
}

const MAXIMUM_SCALE_BAR_WIDTH = 88;
/** A lower view has room for the current floor and the minimum guidance radius only. */
const MINIMUM_REGULAR_HEIGHT = 290;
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
  size,
}: TrailGridProps & { readonly size: ScreenSize }): ReactElement {
  const { t, formatter, units } = useLocalization();
  const isLow = size.height < MINIMUM_REGULAR_HEIGHT;
  const isRecording = scene.route === null && scene.userPosition !== null;
  const control = useTrailCamera(
    fitTrailCamera(computeFollowedBounds(scene, isLow), size, isRecording),
    scene.isOverview ? null : headingDeg,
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
  disc: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: RADII.full,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pointer: { position: 'absolute' },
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
