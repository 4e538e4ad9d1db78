import type { SkyObject } from '../../../core/astronomy/SkyObject';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import type { Peer } from '../../../core/link-protocol/Peer';
import type { ViewAngles } from '../../../core/projection/viewRotation';
import type { Target } from '../../../store/targets';

const MAXIMUM_DOCKED_DISTANCE_M = 100_000;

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

export interface LinkItem extends BaseItem, PlaceSighting {
  readonly kind: 'link';
  /** Null for the meeting point. */
  readonly peer: Peer | null;
}

export interface SkyItem extends BaseItem {
  readonly kind: 'sky';
  readonly object: SkyObject;
  readonly unixTimeMs: number;
  readonly latitudeDeg: number;
}

export type OverlayItem = TargetItem | LandmarkItem | LinkItem | SkyItem;

/** Each kind of item is one layer. */
export type OverlayLayer = OverlayItem['kind'];

/** Whether `item` has an edge marker without being selected. */
export function isDockedByDefault(item: OverlayItem): boolean {
  return (
    item.kind !== 'sky' && item.kind !== 'landmark' && item.distanceM <= MAXIMUM_DOCKED_DISTANCE_M
  );
}

export function createItemId(layer: OverlayLayer, sourceId: string): string {
  return `${layer}/${sourceId}`;
}
