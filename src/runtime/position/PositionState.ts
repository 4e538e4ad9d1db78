import type { FixType } from '../../core/gnss/model/Solution';
import type { LocationFix } from '../../core/position/LocationFix';

/**
 * - `checking`: the permission or the location switch is not known yet.
 * - `denied`, `blocked`, `approximate`: see `PermissionStatus`.
 * - `disabled`: the device-wide location switch is off.
 * - `searching`: location is on and no current fix exists.
 * - `active`: `position` is current.
 */
export type LocationStatus =
  'checking' | 'denied' | 'blocked' | 'approximate' | 'disabled' | 'searching' | 'active';

/** A fix of the app's own positioning engine. */
export interface PreciseFix extends LocationFix {
  readonly fixType: FixType;
}

export interface Position extends LocationFix {
  /** Absent for a fix of the system. */
  readonly fixType?: FixType;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
}

export interface PositionState {
  readonly status: LocationStatus;
  /** The current fix while `active`, the last one (if any) while `searching`, otherwise null. */
  readonly position: Position | null;
}

/** Whether the user has withheld even an approximate location from the app. */
export function isLocationOff(status: LocationStatus): boolean {
  return status === 'denied' || status === 'blocked' || status === 'disabled';
}
