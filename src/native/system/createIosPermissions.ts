import type * as PermissionLibrary from 'react-native-permissions';

import type { PeerDiscovery } from '../../services/link/localNetwork';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/system/Permissions';
import { convertPermissionStatus } from './convertPermissionStatus';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'PreciseNavigation';

/** A refusal is known only when the probe times out. */
const LOCAL_NETWORK_PROBE_TIMEOUT_S = 2;

/** Each entry needs its handler in the Podfile's `setup_permissions`. Null needs no request. */
const IOS_PERMISSIONS: Record<
  Exclude<PermissionName, 'localNetwork' | 'notifications'>,
  PermissionLibrary.Permission | null
> = {
  activity: 'ios.permission.MOTION',
  bluetooth: 'ios.permission.BLUETOOTH',
  camera: 'ios.permission.CAMERA',
  location: 'ios.permission.LOCATION_WHEN_IN_USE',
  nearbyDevices: null,
  photoLocation: null,
};

export function createIosPermissions(
  library: Pick<
    typeof PermissionLibrary,
    | 'check'
    | 'checkLocationAccuracy'
    | 'checkNotifications'
    | 'openSettings'
    | 'request'
    | 'requestLocationAccuracy'
    | 'requestNotifications'
  >,
  peerDiscovery: Pick<PeerDiscovery, 'requestAccess'>,
): Permissions {
  let isLocalNetworkBlocked = false;

  /**
   * iOS prompts at the first local connection, and only a Bonjour probe reveals the answer. The
   * probe also fails while that prompt is open, so a request runs it only after a known refusal.
   */
  async function queryLocalNetwork(operation: 'check' | 'request'): Promise<PermissionStatus> {
    if (operation === 'check' || isLocalNetworkBlocked) {
      isLocalNetworkBlocked = !(await peerDiscovery.requestAccess(LOCAL_NETWORK_PROBE_TIMEOUT_S));
    }
    return isLocalNetworkBlocked ? 'blocked' : 'granted';
  }

  async function queryStatus(
    operation: 'check' | 'request',
    name: PermissionName,
  ): Promise<PermissionStatus> {
    if (name === 'localNetwork') {
      return queryLocalNetwork(operation);
    }
    if (name === 'notifications') {
      const response = await (operation === 'check'
        ? library.checkNotifications()
        : library.requestNotifications(['alert', 'sound']));
      return convertPermissionStatus(response.status);
    }
    const permission = IOS_PERMISSIONS[name];
    if (permission === null) {
      return 'granted';
    }
    const status = convertPermissionStatus(await library[operation](permission));
    if (name === 'location' && status === 'granted') {
      return (await library.checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
    }
    return status;
  }

  return {
    requiresNeutralRationale: true,

    checkPermission: (name) => queryStatus('check', name),

    requestPermission: async (name) => {
      // As on Android, a repeated request offers to change approximate location to precise.
      if (name === 'location' && (await queryStatus('check', name)) === 'approximate') {
        await library.requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY });
      }
      const status = await queryStatus('request', name);
      // While the radio is off, the library answers a request with `unavailable`, and a check correctly.
      return name === 'bluetooth' ? queryStatus('check', name) : status;
    },

    openSettings: () => library.openSettings(),
  };
}
