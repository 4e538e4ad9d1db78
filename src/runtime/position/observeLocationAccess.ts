import { combineSubscriptions } from '../../core/state/EventStream';
import { createObservable, type Observable } from '../../core/state/Observable';
import type { LocationProvider } from '../../services/location/LocationProvider';
import type { PermissionStatus } from '../../services/system/Permissions';
import type { LocationStatus } from './PositionState';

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
