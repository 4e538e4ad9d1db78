import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature } from 'geojson';
import type { ComponentType, ReactElement, Ref } from 'react';

import type { LatLon } from '../../core/geodesy/LatLon';
import type { MapOverlay } from '../../core/map/overlays';
import type { OnlineMapSource } from '../../core/map/style/createMapStyle';
import type { MapCamera } from '../../core/map/viewport';

export interface MapMarker {
  readonly id: string;
  readonly position: LatLon;
  /** For screen readers. */
  readonly label: string;
  /** A view of fixed size, centred on `position`. */
  readonly content: ReactElement;
  /** A marker with a higher value is drawn on top. The default is 0. */
  readonly zIndex?: number;
  readonly onPress?: () => void;
}

/** In dp from the top left corner of the view. */
export type ViewPoint = [x: number, y: number];
export type ViewRectangle = [topLeft: ViewPoint, bottomRight: ViewPoint];

export interface MapViewHandle {
  /** The features that `layerIds` draw within `rectangle`. */
  queryFeatures(layerIds: string[], rectangle: ViewRectangle): Promise<Feature[]>;
}

export interface MapViewProps {
  readonly ref: Ref<MapViewHandle>;
  /** A style or its URL. A change reloads the map. */
  readonly mapStyle: StyleSpecification | string;
  readonly overlays: readonly MapOverlay[];
  readonly markers: readonly MapMarker[];
  /** The view moves here whenever the object's identity changes. Gestures move it in between. */
  readonly camera: MapCamera;
  readonly animationDurationMs: number;
  readonly isInteractive: boolean;
  readonly onGestureStart: () => void;
  /** Called for each frame of a movement. */
  readonly onCameraMove: (camera: MapCamera) => void;
  readonly onCameraIdle: (camera: MapCamera) => void;
  /** Not called for a press on a marker that has `onPress`. */
  readonly onPress: (position: LatLon, point: ViewPoint) => void;
  readonly onLongPress: (position: LatLon) => void;
  readonly onStyleLoad: () => void;
  /** The renderer or the style failed. A tile that does not load is not an error. */
  readonly onError: () => void;
}

export interface MapRenderer {
  /** A MapLibre map that fills its parent and has no controls of its own. */
  readonly MapView: ComponentType<MapViewProps>;
  /** Null in a build without a tile server. */
  readonly onlineSource: OnlineMapSource | null;
  /** Deletes every cached online tile. */
  clearTileCache(): Promise<void>;
}
