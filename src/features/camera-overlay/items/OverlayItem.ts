import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import type { ViewAngles } from '../../../core/projection/viewRotation';
import type { Target } from '../../../store/targets';

interface BaseItem extends ViewAngles {
  /** Unique across all kinds. */
  readonly id: string;
  readonly name: string;
}

/** The line of sight to a place on the ground. */
export interface PlaceSighting extends ViewAngles {
  readonly distanceM: number;
  /** When false, the height is unknown and `altitudeDeg` is 0. */
  readonly hasElevation: boolean;
  /** Within the position error, so the direction is meaningless and the place has no marker. */
  readonly isHere: boolean;
  /** Measured from a lost or inaccurate position. */
  readonly isStale: boolean;
}

export interface TargetItem extends BaseItem, PlaceSighting {
  readonly kind: 'target';
  readonly target: Target;
}

export interface LandmarkItem extends BaseItem, PlaceSighting {
  readonly kind: 'landmark';
  readonly place: LibraryPlace;
}

export interface SkyItem extends BaseItem {
  readonly kind: 'sky';
  readonly object: SkyObject;
  readonly unixTimeMs: number;
  readonly latitudeDeg: number;
}

export type OverlayItem = TargetItem | LandmarkItem | SkyItem;

/** Each kind of item is one layer. */
export type OverlayLayer = OverlayItem['kind'];

export function createItemId(layer: OverlayLayer, sourceId: string): string {
  return `${layer}/${sourceId}`;
}
