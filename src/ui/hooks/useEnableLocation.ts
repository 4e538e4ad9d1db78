import type { LocationStatus } from '../../runtime/position/PositionState';
import { useFailureToast } from './useFailureToast';
import { useRuntime } from './useRuntime';

/** Returns a function that requests the permission or opens the settings, as `status` requires. */
export function useEnableLocation(status: LocationStatus): () => void {
  const { permissions, services } = useRuntime();
  const showFailure = useFailureToast();
  return () => {
    const request =
      status === 'disabled'
        ? services.locationProvider.openSettings()
        : permissions.requestOrOpenSettings('location');
    request.catch(showFailure);
  };
}
