import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { computeGraticule } from '../../../core/map/computeGraticule';
import { selectPressedPlace } from '../../../core/map/places/MapPlace';
import { computeVisibleBounds, containsPosition } from '../../../core/map/viewport';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { MapViewHandle, ViewPoint } from '../../../services/media/MapRenderer';
import { NightFilter } from '../../../ui/camera/NightFilter';
import { useFailureToast } from '../../../ui/hooks/useFailureToast';
import { useLocalization } from '../../../ui/hooks/useLocalization';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { RADII } from '../../../ui/theme/metrics';
import { createNameFrame } from './createNameFrame';
import { GraticuleLabels } from './GraticuleLabels';
import type { MapContent, MapViewState } from './MapContent';
import { MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { useBaseMap } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useBackdropOverlays, useContentOverlays } from './useMapOverlays';
import { useTileStatus } from './useTileStatus';

const CAMERA_ANIMATION_DURATION_MS = 250;
/** How far from a tap a label or an icon may be. */
const PRESS_RADIUS_DP = 14;

interface MapSceneProps {
  readonly content: MapContent;
  readonly size: ScreenSize;
  readonly onError: () => void;
}

/** The renderer and everything on top of it, once the size of the map is known. */
export function MapScene({ content, size, onError }: MapSceneProps): ReactElement {
  const { userPosition, onDropPin, onPressPlace, isStatic = false, isFullScreen = false } = content;
  const { feedback, services } = useRuntime();
  const { language } = useLocalization();
  const showFailure = useFailureToast();
  const { MapView } = services.mapRenderer;
  const isMotionReduced = useReducedMotion();
  const mapViewRef = useRef<MapViewHandle>(null);

  const cameraControl = useMapCamera(content, size);
  const { idleCamera: camera, liveCamera } = cameraControl;
  const visibleBounds = computeVisibleBounds(camera, size);
  const baseMap = useBaseMap(visibleBounds, camera.zoom, isFullScreen);
  const tileStatus = useTileStatus(mapViewRef, baseMap, size);
  const hasTiles = tileStatus === 'drawn';
  const missingTileCause = tileStatus === 'missing' ? baseMap.missingTileCause : null;

  const reportView = useEffectEvent((state: MapViewState) => content.onViewChange?.(state));
  useEffect(() => reportView({ camera, missingTileCause }), [camera, missingTileCause]);

  const hasLand = hasTiles && baseMap.needsLandUnderlay;
  const ringCenter =
    missingTileCause && userPosition && containsPosition(visibleBounds, userPosition)
      ? userPosition
      : null;
  // Rings over a grid are hard to read, so only a map for choosing coordinates has both.
  const choosesCoordinates = onDropPin !== undefined && !isFullScreen;
  const hasGrid = !hasLand && (ringCenter === null || choosesCoordinates);
  const graticule = useMemo(
    () => (hasGrid && !baseMap.hostedStyle ? computeGraticule(camera, size) : null),
    [baseMap.hostedStyle, camera, hasGrid, size],
  );
  const hasGridLabels = graticule !== null && !hasTiles && !isStatic && !camera.bearingDeg;
  const visibleHeight = size.height - (content.hasPanel ? RADII.sheet : 0);
  const nameFrame = createNameFrame(size, {
    topInset: content.topInset ?? 0,
    bottomInset: size.height - visibleHeight,
    isStatic,
  });
  const { markers, labels } = useMapMarkers(content, cameraControl, nameFrame);
  const overlays = [
    ...useBackdropOverlays({
      camera,
      graticule,
      ringCenter,
      hasLand,
      hasLandmarks: missingTileCause !== null,
    }),
    // A hosted style lacks the font and the icon of the clearance.
    ...useContentOverlays(content, baseMap.hostedStyle ? null : labels),
  ];

  function dropPin(position: LatLon): void {
    if (onDropPin) {
      cameraControl.stopFollowing();
      feedback.playHaptic('tick');
      onDropPin(position);
    }
  }

  async function selectPlace(position: LatLon, [x, y]: ViewPoint): Promise<void> {
    if (onPressPlace && mapViewRef.current) {
      const features = await mapViewRef.current.queryFeatures(baseMap.labelLayerIds, [
        [x - PRESS_RADIUS_DP, y - PRESS_RADIUS_DP],
        [x + PRESS_RADIUS_DP, y + PRESS_RADIUS_DP],
      ]);
      onPressPlace(selectPressedPlace(features, position, language));
    }
  }

  return (
    <View style={[styles.scene, isStatic && styles.staticScene]}>
      <MapView
        ref={mapViewRef}
        mapStyle={baseMap.mapStyle}
        overlays={overlays.filter((overlay) => overlay !== null)}
        markers={markers}
        camera={cameraControl.requestedCamera}
        animationDurationMs={isStatic || isMotionReduced ? 0 : CAMERA_ANIMATION_DURATION_MS}
        isInteractive={!isStatic}
        onGestureStart={cameraControl.stopFollowing}
        onCameraMove={liveCamera.setValue}
        onCameraIdle={cameraControl.handleCameraIdle}
        onPress={(position, point) => void selectPlace(position, point).catch(showFailure)}
        onLongPress={dropPin}
        onStyleLoad={() => baseMap.hostedStyle?.markLoaded()}
        onError={baseMap.hostedStyle?.markFailed ?? onError}
      />
      {baseMap.hasRasterTiles && <NightFilter />}
      {content.renderCover?.(size)}
      <View style={[styles.controls, { height: visibleHeight }]}>
        {hasGridLabels && (
          <GraticuleLabels
            graticule={graticule}
            liveCamera={liveCamera}
            size={size}
            visibleHeight={visibleHeight}
          />
        )}
        <MapLegend
          liveCamera={liveCamera}
          attribution={hasTiles ? baseMap.attribution : ''}
          hasGridLabels={hasGridLabels}
          isStatic={isStatic}
        />
        {!isStatic && (
          <MapControls
            content={content}
            cameraControl={cameraControl}
            markers={markers}
            height={visibleHeight}
            missingTileCause={isFullScreen ? null : missingTileCause}
            onDropPinAtCenter={
              choosesCoordinates ? () => dropPin(liveCamera.getValue().center) : undefined
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, isolation: 'isolate' },
  controls: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'box-none' },
  staticScene: { pointerEvents: 'none' },
});
