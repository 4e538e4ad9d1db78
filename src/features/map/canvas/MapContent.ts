import type { LatLon } from '../../../core/geodesy/LatLon';
import type { MapPolyline } from '../../../core/map/overlays';
import type { MapMarker } from '../../../services/media/MapRenderer';
import type { OfflineMap } from '../../../store/offlineMaps';
import type { Target, TargetColour } from '../../../store/targets';

export type MapTarget = Pick<Target, 'id' | 'name' | 'lat' | 'lon' | 'colour' | 'icon'>;

/** What a `MapCanvas` shows and how it responds. */
export interface MapContent {
  /** Any number; the 40 nearest to the centre of the view are drawn. */
  readonly targets?: readonly MapTarget[];
  readonly onPressTarget?: (targetId: string) => void;
  /** Other views on the map, such as checkpoints. */
  readonly markers?: readonly MapMarker[];
  /** Memoise it: a new array is sent to the renderer again. */
  readonly polylines?: readonly MapPolyline[];
  /** Without `fitPoints`, a map that opens with a pin starts there. */
  readonly pin?: LatLon | null;
  readonly pinColour?: TargetColour;
  /** Enables the long press and the button that drops a pin at the centre. */
  readonly onDropPin?: (position: LatLon) => void;
  /** Defaults to the current fix. Null hides the user. */
  readonly userPosition?: LatLon | null;
  /** Draws a dotted great circle from the user to this point. Defaults to `pin`. */
  readonly guideLineEnd?: LatLon | null;
  /** Stay in view until the user moves the map. Defaults to the user's current or last position. */
  readonly fitPoints?: readonly LatLon[];
  /** Limits how closely points are fitted. The default, 15, shows a few streets. */
  readonly maximumFitZoom?: number;
  /** Draws this file in place of the tiles that suit the view. */
  readonly offlineMap?: OfflineMap;
  /** A small picture of the map, without gestures, buttons or a banner. */
  readonly isStatic?: boolean;
}
