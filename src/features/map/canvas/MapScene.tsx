import { type ReactElement, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { LatLon } from '../../../core/geodesy/LatLon';
import { computeGraticule, type Graticule } from '../../../core/map/computeGraticule';
import {
  createGraticuleOverlay,
  createLandOverlay,
  createPolylineOverlay,
  type MapOverlay,
  sampleGreatCircle,
} from '../../../core/map/overlays';
import { computeCenterDistanceDp, computeVisibleBounds } from '../../../core/map/viewport';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { MapViewHandle } from '../../../services/media/MapRenderer';
import { NightFilter } from '../../../ui/camera/NightFilter';
import { useObservable } from '../../../ui/hooks/useObservable';
import { useRuntime } from '../../../ui/hooks/useRuntime';
import { useAppTheme } from '../../../ui/theme/AppTheme';
import { GraticuleLabels } from './GraticuleLabels';
import type { MapContent } from './MapContent';
import { MapControls } from './MapControls';
import { MapLegend } from './MapLegend';
import { MAP_PALETTES } from './mapPalettes';
import { useBaseMap } from './useBaseMap';
import { useMapCamera } from './useMapCamera';
import { useMapMarkers } from './useMapMarkers';
import { useTileStatus } from './useTileStatus';

const GUIDE_LINE_WIDTH_DP = 2.5;

function useMapOverlays(
  { polylines, pin, guideLineEnd = pin, userPosition }: MapContent,
  graticule: Graticule | null,
  needsLandUnderlay: boolean,
): MapOverlay[] {
  const { colors, name } = useAppTheme();
  const underlay = useMemo(() => {
    if (graticule) {
      return createGraticuleOverlay(graticule, MAP_PALETTES[name].grid);
    }
    return needsLandUnderlay ? createLandOverlay(MAP_PALETTES[name].land) : null;
  }, [graticule, name, needsLandUnderlay]);
  const polylineOverlay = useMemo(
    () => (polylines ? createPolylineOverlay('polylines', polylines) : null),
    [polylines],
  );
  const guideOverlay = useMemo(() => {
    if (!userPosition || !guideLineEnd) {
      return null;
    }
    const points = sampleGreatCircle(userPosition, guideLineEnd);
    return createPolylineOverlay('guide', [
      { points, pattern: 'dotted', color: colors.onSurface, widthDp: GUIDE_LINE_WIDTH_DP },
    ]);
  }, [colors, guideLineEnd, userPosition]);
  return [underlay, polylineOverlay, guideOverlay].filter((overlay) => overlay !== null);
}

const DEFAULT_MAXIMUM_FIT_ZOOM = 15;
const MARKER_RADIUS_DP = 18;
const CAMERA_ANIMATION_DURATION_MS = 250;

interface MapSceneProps {
  readonly content: MapContent;
  readonly size: ScreenSize;
  readonly onError: () => void;
}

/** The renderer and everything on top of it, once the size of the map is known. */
export function MapScene({ content, size, onError }: MapSceneProps): ReactElement {
  const { fitPoints, pin = null, userPosition, onDropPin, isStatic = false } = content;
  const { feedback, services, store } = useRuntime();
  const { MapView } = services.mapRenderer;
  const isMotionReduced = useReducedMotion();
  const mapViewRef = useRef<MapViewHandle>(null);

  const lastKnownPosition = useObservable(store.lastKnownPosition);
  const defaultCenter = userPosition ?? lastKnownPosition;
  const cameraControl = useMapCamera(
    fitPoints ?? (defaultCenter ? [defaultCenter] : []),
    fitPoints ? null : pin,
    size,
    content.maximumFitZoom ?? DEFAULT_MAXIMUM_FIT_ZOOM,
  );
  const { idleCamera, liveCamera } = cameraControl;

  const baseMap = useBaseMap(computeVisibleBounds(idleCamera, size), content.offlineMap);
  const tileStatus = useTileStatus(mapViewRef, baseMap, size);
  const graticule = useMemo(
    () => (tileStatus === 'drawn' ? null : computeGraticule(idleCamera, size)),
    [idleCamera, size, tileStatus],
  );
  const overlays = useMapOverlays(content, graticule, baseMap.schema === 'openmaptiles');
  const markers = useMapMarkers(content, idleCamera.center);
  const isMarkerAtCenter = markers.some(
    ({ position }) => computeCenterDistanceDp(position, idleCamera) < MARKER_RADIUS_DP,
  );

  function dropPin(position: LatLon): void {
    if (onDropPin) {
      cameraControl.stopFollowing();
      feedback.playHaptic('tick');
      onDropPin(position);
    }
  }

  return (
    <View style={[styles.scene, isStatic && styles.staticScene]}>
      <MapView
        ref={mapViewRef}
        mapStyle={baseMap.mapStyle}
        overlays={overlays}
        markers={markers}
        camera={cameraControl.requestedCamera}
        animationDurationMs={isStatic || isMotionReduced ? 0 : CAMERA_ANIMATION_DURATION_MS}
        isInteractive={!isStatic}
        onGestureStart={cameraControl.stopFollowing}
        onCameraMove={liveCamera.setValue}
        onCameraIdle={cameraControl.handleCameraIdle}
        onLongPress={dropPin}
        onStyleLoad={() => baseMap.hostedStyle?.markLoaded()}
        onError={baseMap.hostedStyle?.markFailed ?? onError}
      />
      {baseMap.schema === 'raster' && <NightFilter />}
      {graticule && (
        <GraticuleLabels
          graticule={graticule}
          liveCamera={liveCamera}
          size={size}
          hasNotice={!isStatic}
        />
      )}
      <MapLegend
        liveCamera={liveCamera}
        attribution={baseMap.attribution}
        hasGraticule={graticule !== null}
      />
      {!isStatic && (
        <MapControls
          cameraControl={cameraControl}
          height={size.height}
          missingTileCause={tileStatus === 'missing' ? baseMap.missingTileCause : null}
          hasCrosshair={onDropPin !== undefined && !isMarkerAtCenter}
          onDropPinAtCenter={onDropPin && (() => dropPin(liveCamera.getValue().center))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: 'absolute', inset: 0, isolation: 'isolate' },
  staticScene: { pointerEvents: 'none' },
});
