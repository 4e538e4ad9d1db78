/// <reference types="vite/client" />
import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibreMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';

import {
  convertFromLngLat,
  convertToLngLat,
  type MapCamera,
  MAXIMUM_ZOOM,
  MINIMUM_ZOOM,
} from '../../../../src/core/map/viewport';
import type { MapViewProps } from '../../../../src/services/media/MapRenderer';
import type { SimulatorProps } from '../createBrowserView';
import { BrowserMarker } from './BrowserMarker';
import { BrowserOverlay } from './BrowserOverlay';
import { registerProtocols, routeRequest } from './mapProtocols';
import { subscribeToPresses } from './subscribeToPresses';

type BrowserMapViewProps = MapViewProps & SimulatorProps;
type MapOptions = Omit<BrowserMapViewProps, 'ref'>;

function readCamera(map: MapLibreMap): MapCamera {
  return {
    center: convertFromLngLat(map.getCenter().toArray()),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
  };
}

/** Throws when the browser has no WebGL. `getOptions` returns the latest props. */
function createMap(container: HTMLElement, getOptions: () => MapOptions): MapLibreMap {
  const { simulator, camera, isInteractive } = getOptions();
  if (simulator.getState().isMapLoadFailing) {
    throw new Error('isMapLoadFailing is set in the simulator');
  }
  setWorkerUrl(workerUrl);
  registerProtocols(simulator);
  const map = new MapLibreMap({
    container,
    center: convertToLngLat(camera.center),
    zoom: camera.zoom,
    minZoom: MINIMUM_ZOOM,
    maxZoom: MAXIMUM_ZOOM,
    maxPitch: 0,
    interactive: isInteractive,
    dragRotate: false,
    attributionControl: false,
    transformRequest: routeRequest,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.on('movestart', ({ originalEvent }) => originalEvent && getOptions().onGestureStart());
  map.on('wheel', () => getOptions().onGestureStart());
  map.on('move', () => getOptions().onCameraMove(readCamera(map)));
  map.on('moveend', () => getOptions().onCameraIdle(readCamera(map)));
  map.on('style.load', () => getOptions().onStyleLoad());
  map.on('error', (event) => {
    if (!('sourceId' in event)) {
      console.warn(event.error);
      getOptions().onError();
    }
  });
  // Screenshots wait for this attribute to become `false`.
  container.dataset.isMapDrawing = 'true';
  map.on('dataloading', () => (container.dataset.isMapDrawing = 'true'));
  map.on('idle', () => (container.dataset.isMapDrawing = 'false'));
  subscribeToPresses(map, getOptions);
  return map;
}

/** Returns whether `mapStyle` is loaded. Like a phone, the map retries when the network changes. */
function useMapStyle(map: MapLibreMap | null, { simulator, mapStyle }: MapOptions): boolean {
  const isOnline = useSyncExternalStore(
    (listener) => simulator.subscribeToState((state) => state, listener),
    () => simulator.getNetworkState().isOnline,
  );
  const [loaded, setLoaded] = useState<{ mapStyle: unknown; isOnline: boolean } | null>(null);
  useEffect(() => {
    const subscription = map?.on('style.load', () => setLoaded({ mapStyle, isOnline }));
    // The two MapLibre packages declare the same format in different versions of its types.
    map?.setStyle(mapStyle as StyleSpecification | string, { diff: false });
    return () => {
      subscription?.unsubscribe();
      setLoaded(null);
    };
  }, [map, mapStyle, isOnline]);
  return loaded?.mapStyle === mapStyle && loaded.isOnline === isOnline;
}

export function BrowserMapView({ ref, ...options }: BrowserMapViewProps): ReactElement {
  const { camera, animationDurationMs, overlays, markers } = options;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const isStyleLoaded = useMapStyle(map, options);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    try {
      const createdMap =
        containerRef.current && createMap(containerRef.current, () => getOptions());
      setMap(createdMap);
      return () => createdMap?.remove();
    } catch {
      getOptions().onError();
      return undefined;
    }
  }, []);

  useEffect(() => {
    map?.easeTo({
      center: convertToLngLat(camera.center),
      zoom: camera.zoom,
      bearing: camera.bearingDeg ?? 0,
      duration: animationDurationMs,
    });
  }, [map, camera, animationDurationMs]);

  useImperativeHandle(ref, () => ({
    queryFeatures: async (layers, rectangle) =>
      map !== null && isStyleLoaded
        ? map.queryRenderedFeatures(rectangle, { layers: layers.filter((id) => map.getLayer(id)) })
        : [],
  }));

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map &&
        isStyleLoaded &&
        overlays.map((overlay) => <BrowserOverlay key={overlay.id} map={map} {...overlay} />)}
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} {...marker} />)}
    </div>
  );
}
