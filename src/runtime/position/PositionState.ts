import type { FixType } from '../../core/gnss/model/Solution';
import { classifyPosition } from '../../core/guidance/certainty';
import type { LocationFix } from '../../core/position/LocationFix';
import type { PositionEstimate } from '../../core/position/PositionEstimator';
import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { LocationProvider } from '../../services/location/LocationProvider';
import type { PermissionStatus } from '../../services/system/Permissions';

/**
 * - `checking`: the permission or the location switch is not known yet.
 * - `denied`, `blocked`, `approximate`: see `PermissionStatus`.
 * - `disabled`: the device-wide location switch is off.
 * - `searching`: location is on and no current fix exists.
 * - `active`: `position` rests on a current fix.
 */
export type LocationStatus =
  'checking' | 'denied' | 'blocked' | 'approximate' | 'disabled' | 'searching' | 'active';

/** A fix of the app's own positioning engine. */
export interface PreciseFix extends LocationFix {
  readonly fixType: FixType;
}

export interface Position extends PositionEstimate {
  /** Absent for a fix of the system. */
  readonly fixType?: FixType;
  /** Height above mean sea level. */
  readonly altitudeM: number | null;
}

export interface PositionState {
  readonly status: LocationStatus;
  /**
   * The last fix, advanced by the steps since then, with the radius that applies now. Null before
   * the first fix, and unless `status` is `active` or `searching`.
   */
  readonly position: Position | null;
}

export function isPositionExact({ status, position }: PositionState): boolean {
  return position !== null && classifyPosition(position.accuracyM, status === 'active') === 'exact';
}

/** Whether the user has withheld even an approximate location from the app. */
export function isLocationOff(status: LocationStatus): boolean {
  return status === 'denied' || status === 'blocked' || status === 'disabled';
}

export type LocationAccess = Exclude<LocationStatus, 'searching' | 'active'> | 'granted';

function combineAccess(
  permission: PermissionStatus | null,
  isEnabled: boolean | null,
): LocationAccess {
  if (permission === null || isEnabled === null) {
    return 'checking';
  }
  // The switch comes first: while it is off, iOS reports the permission as blocked.
  return !isEnabled || permission === 'unavailable' ? 'disabled' : permission;
}

/** Combines the app's location permission with the device-wide location switch. */
export function observeLocationAccess(
  permission: Observable<PermissionStatus | null>,
  locationProvider: LocationProvider,
): Observable<LocationAccess> {
  let isEnabled: boolean | null = null;

  const access = createObservable<LocationAccess>('checking', () => {
    void locationProvider.isEnabled().then(handleEnabledChange);
    return combineSubscriptions(
      permission.subscribe(updateAccess),
      locationProvider.subscribeToEnabled(handleEnabledChange),
    );
  });

  function updateAccess(): void {
    access.setValue(combineAccess(permission.getValue(), isEnabled));
  }

  function handleEnabledChange(isNowEnabled: boolean): void {
    isEnabled = isNowEnabled;
    updateAccess();
  }

  return access;
}
