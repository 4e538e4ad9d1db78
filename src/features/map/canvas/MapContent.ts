import type { ReactElement } from 'react';

import type { LatLon } from '../../../core/geodesy/LatLon';
import type { NamedPoint } from '../../../core/map/annotationOverlays';
import type { MapPolyline } from '../../../core/map/overlays';
import type { MapPlace } from '../../../core/map/places/MapPlace';
import type { MapBounds, MapCamera } from '../../../core/map/viewport';
import type { ScreenSize } from '../../../core/projection/screenGeometry';
import type { DestinationAppearance } from '../../../runtime/destinations/Destination';
import type { MapMarker } from '../../../services/media/MapRenderer';
import type { TargetColour } from '../../../store/targets';

export interface MapTarget extends DestinationAppearance, LatLon {
  readonly id: string;
}

export interface NamableMarker extends MapMarker {
  /** Shows `label` beside the marker where there is room. */
  readonly showsLabel?: boolean;
}

export type MapOrientation = 'northUp' | 'headingUp' | 'fixedNorthUp';

export type MissingTileCause = 'offline' | 'slow' | 'uncovered';

export interface MapViewState {
  /** Where the view last came to rest. */
  readonly camera: MapCamera;
  /** Null while tiles are drawn or still expected. */
  readonly missingTileCause: MissingTileCause | null;
}

/** What a `MapCanvas` shows and how it responds. */
export interface MapContent {
  /** Any number; the 40 nearest to the centre of the view are drawn. */
  readonly targets?: readonly MapTarget[];
  readonly onPressTarget?: (targetId: string) => void;
  /** Other views on the map, such as checkpoints. */
  readonly markers?: readonly NamableMarker[];
  /** Memoise it: a new array is sent to the renderer again. */
  readonly polylines?: readonly MapPolyline[];
  /** Drawn dimmed. Memoise it, like `polylines`. */
  readonly shadedAreas?: readonly MapBounds[];
  /** Without `fitPoints`, a map that opens with a pin starts there. */
  readonly pin?: LatLon | null;
  readonly pinColour?: TargetColour;
  /** Enables the long press and, unless `isFullScreen`, the button that drops a pin at the centre. */
  readonly onDropPin?: (position: LatLon) => void;
  /** Receives the named feature under a tap, or null when there is none. */
  readonly onPressPlace?: (place: MapPlace | null) => void;
  /** Defaults to the current fix. Null hides the user. */
  readonly userPosition?: LatLon | null;
  /** Draws a dotted great circle from the user to this point. Defaults to `pin`. */
  readonly guideLineEnd?: LatLon | null;
  /** Stay in view until the user moves the map. Defaults to the user's current or last position. */
  readonly fitPoints?: readonly LatLon[];
  /** Limits how closely points are fitted. The default, 15, shows a few streets. */
  readonly maximumFitZoom?: number;
  /** `headingUp` and `northUp`, the default, can be toggled by the user. */
  readonly orientation?: MapOrientation;
  /** The map opens here instead of on `fitPoints`. */
  readonly initialCamera?: MapCamera;
  /** The view moves to these points whenever the array's identity changes. */
  readonly focusPoints?: readonly LatLon[];
  /** Adds a button that centres the map on this point. */
  readonly subject?: NamedPoint;
  readonly onViewChange?: (state: MapViewState) => void;
  /** Draws above the map and below its controls. */
  readonly renderCover?: (mapSize: ScreenSize) => ReactElement;
  /** Extends the map below the rounded corners of a `MapPanel` that follows it. */
  readonly hasPanel?: boolean;
  /** The height in dp that the screen's own controls cover at the top. */
  readonly topInset?: number;
  /** A small picture of the map, without gestures, buttons or a banner. */
  readonly isStatic?: boolean;
  /** The screen reports missing tiles itself. */
  readonly isFullScreen?: boolean;
}
