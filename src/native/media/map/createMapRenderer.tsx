import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  type MapRef,
  Marker,
  OfflineManager,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapOverlay } from '../../../core/map/overlays';
import type { OnlineMapSource } from '../../../core/map/style/createMapStyle';
import {
  convertFromLngLat,
  convertToLngLat,
  type MapCamera,
  MAXIMUM_ZOOM,
  MINIMUM_ZOOM,
} from '../../../core/map/viewport';
import type { MapMarker, MapRenderer, MapViewProps } from '../../../services/media/MapRenderer';

function convertViewState({ center, zoom, bearing }: ViewState): MapCamera {
  return { center: convertFromLngLat(center), zoom, bearingDeg: bearing };
}

/** A component of its own, because the map mounts its children only after its first layout. */
function MapCameraControl({
  camera,
  animationDurationMs,
}: Pick<MapViewProps, 'camera' | 'animationDurationMs'>): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const appliedCameraRef = useRef(camera);
  const [initialViewState] = useState({
    center: convertToLngLat(camera.center),
    zoom: camera.zoom,
  });
  useEffect(() => {
    if (camera !== appliedCameraRef.current) {
      appliedCameraRef.current = camera;
      cameraRef.current?.easeTo({
        center: convertToLngLat(camera.center),
        zoom: camera.zoom,
        bearing: camera.bearingDeg ?? 0,
        duration: animationDurationMs,
      });
    }
  }, [camera, animationDurationMs]);
  return (
    <Camera
      ref={cameraRef}
      initialViewState={initialViewState}
      minZoom={MINIMUM_ZOOM}
      maxZoom={MAXIMUM_ZOOM}
    />
  );
}

/** Memoised, because `GeoJSONSource` serialises its data on every render. */
const OverlaySource = memo(function OverlaySource({
  id,
  data,
  layers,
  beforeId,
}: MapOverlay): ReactElement {
  return (
    <GeoJSONSource id={id} data={data} maxzoom={MAXIMUM_ZOOM}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} beforeId={beforeId} />
      ))}
    </GeoJSONSource>
  );
});

function MarkerView({ id, position, label, content, zIndex, onPress }: MapMarker): ReactElement {
  return (
    <Marker
      id={id}
      lngLat={convertToLngLat(position)}
      style={{ zIndex }}
      onPress={
        onPress &&
        ((event) => {
          // The event would otherwise bubble to the map's `onPress`.
          event.stopPropagation();
          onPress();
        })
      }
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={!onPress && styles.passiveMarker}
      >
        {content}
      </View>
    </Marker>
  );
}

function NativeMapView({
  ref,
  mapStyle,
  overlays,
  markers,
  camera,
  animationDurationMs,
  isInteractive,
  onGestureStart,
  onCameraMove,
  onCameraIdle,
  onPress,
  onLongPress,
  onStyleLoad,
  onError,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const hasStyleRef = useRef(false);
  useImperativeHandle(
    ref,
    () => ({
      async queryFeatures(layers, rectangle) {
        // An empty list of layers would query all of them.
        const canQuery = hasStyleRef.current && layers.length > 0;
        return canQuery && mapRef.current
          ? mapRef.current.queryRenderedFeatures(rectangle, { layers })
          : [];
      },
    }),
    [],
  );

  return (
    <MapLibreMap
      ref={mapRef}
      mapStyle={mapStyle}
      // A SurfaceView ignores its parent's rounded corners and blend modes.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onGestureStart()}
      onRegionIsChanging={({ nativeEvent }) => onCameraMove(convertViewState(nativeEvent))}
      onRegionDidChange={({ nativeEvent }) => onCameraIdle(convertViewState(nativeEvent))}
      onPress={({ nativeEvent }) =>
        onPress(convertFromLngLat(nativeEvent.lngLat), nativeEvent.point)
      }
      onLongPress={({ nativeEvent }) => onLongPress(convertFromLngLat(nativeEvent.lngLat))}
      onDidFinishLoadingStyle={() => {
        hasStyleRef.current = true;
        onStyleLoad();
      }}
      onDidFailLoadingMap={onError}
    >
      <MapCameraControl camera={camera} animationDurationMs={animationDurationMs} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
      {markers.map((marker) => (
        <MarkerView key={marker.id} {...marker} />
      ))}
    </MapLibreMap>
  );
}

export function createMapRenderer(onlineSource: OnlineMapSource | null): MapRenderer {
  return {
    // With Metro's inline requires, this wrapper defers loading the library until a map is shown.
    MapView: (props) => <NativeMapView {...props} />,
    onlineSource,
    // Unlike `clearAmbientCache`, this deletes the database file.
    clearTileCache: () => OfflineManager.resetDatabase(),
  };
}

const styles = StyleSheet.create({
  // On Android a marker absorbs every press within its frame, so the content overflows a small one.
  passiveMarker: { width: 8, height: 8, alignItems: 'center', justifyContent: 'center' },
});
