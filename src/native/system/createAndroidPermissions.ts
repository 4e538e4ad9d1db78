import type { PermissionsAndroid } from 'react-native';
import type * as PermissionLibrary from 'react-native-permissions';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../../services/system/Permissions';
import { convertPermissionStatus } from './convertPermissionStatus';

const ANDROID_12_API_LEVEL = 31;
const ANDROID_13_API_LEVEL = 33;
const ANDROID_14_API_LEVEL = 34;
const ANDROID_17_API_LEVEL = 37;

const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const LOCAL_NETWORK = 'android.permission.ACCESS_LOCAL_NETWORK';

type Operation = 'check' | 'request';

export function createAndroidPermissions(
  library: Pick<
    typeof PermissionLibrary,
    | 'check'
    | 'checkMultiple'
    | 'checkNotifications'
    | 'openSettings'
    | 'request'
    | 'requestMultiple'
    | 'requestNotifications'
  >,
  permissionsAndroid: Pick<typeof PermissionsAndroid, 'check' | 'request'>,
  apiLevel: number,
): Permissions {
  /** Android reveals `blocked` only in the result of a request; a check reports `denied`. */
  const blockedNames = new Set<PermissionName>();

  /** Android 12 ignores a request for fine location that omits coarse location. */
  async function queryLocationPair(
    operation: Operation,
  ): Promise<Record<'fine' | 'coarse', PermissionStatus>> {
    const queryMultiple = operation === 'check' ? library.checkMultiple : library.requestMultiple;
    const statuses = await queryMultiple([FINE_LOCATION, COARSE_LOCATION]);
    return {
      fine: convertPermissionStatus(statuses[FINE_LOCATION]),
      coarse: convertPermissionStatus(statuses[COARSE_LOCATION]),
    };
  }

  async function queryLocation(operation: Operation): Promise<PermissionStatus> {
    const { fine, coarse } = await queryLocationPair(operation);
    return fine !== 'granted' && coarse === 'granted' ? 'approximate' : fine;
  }

  async function queryBluetooth(operation: Operation): Promise<PermissionStatus> {
    if (apiLevel < ANDROID_12_API_LEVEL) {
      // Before Android 12, a scan requires fine location.
      return (await queryLocationPair(operation)).fine;
    }
    const statuses = await library[`${operation}Multiple`]([BLUETOOTH_SCAN, BLUETOOTH_CONNECT]);
    const scanStatus = convertPermissionStatus(statuses[BLUETOOTH_SCAN]);
    return scanStatus === 'granted'
      ? convertPermissionStatus(statuses[BLUETOOTH_CONNECT])
      : scanStatus;
  }

  /** Only the `health` foreground service type needs it, which exists from Android 14. */
  async function queryActivity(operation: Operation): Promise<PermissionStatus> {
    if (apiLevel < ANDROID_14_API_LEVEL) {
      return 'granted';
    }
    return querySingle(operation, 'android.permission.ACTIVITY_RECOGNITION');
  }

  async function queryNearbyDevices(operation: Operation): Promise<PermissionStatus> {
    if (apiLevel >= ANDROID_13_API_LEVEL) {
      return querySingle(operation, 'android.permission.NEARBY_WIFI_DEVICES');
    }
    // Before Android 13, Wi-Fi Direct requires fine location.
    return (await queryLocationPair(operation)).fine;
  }

  /** react-native-permissions does not support ACCESS_LOCAL_NETWORK. */
  async function queryLocalNetwork(operation: Operation): Promise<PermissionStatus> {
    if (apiLevel < ANDROID_17_API_LEVEL) {
      return 'granted';
    }
    if (operation === 'check') {
      return (await permissionsAndroid.check(LOCAL_NETWORK)) ? 'granted' : 'denied';
    }
    const result = await permissionsAndroid.request(LOCAL_NETWORK);
    return result === 'never_ask_again' ? 'blocked' : result;
  }

  /** The library reads the app's notification switch before Android 13. */
  async function queryNotifications(operation: Operation): Promise<PermissionStatus> {
    const { status } =
      operation === 'check'
        ? await library.checkNotifications()
        : await library.requestNotifications();
    return convertPermissionStatus(status);
  }

  async function querySingle(
    operation: Operation,
    permission: PermissionLibrary.Permission,
  ): Promise<PermissionStatus> {
    return convertPermissionStatus(await library[operation](permission));
  }

  function queryStatus(operation: Operation, name: PermissionName): Promise<PermissionStatus> {
    switch (name) {
      case 'activity':
        return queryActivity(operation);
      case 'bluetooth':
        return queryBluetooth(operation);
      case 'camera':
        return querySingle(operation, 'android.permission.CAMERA');
      case 'localNetwork':
        return queryLocalNetwork(operation);
      case 'location':
        return queryLocation(operation);
      case 'nearbyDevices':
        return queryNearbyDevices(operation);
      case 'notifications':
        return queryNotifications(operation);
      case 'photoLocation':
        return querySingle(operation, 'android.permission.ACCESS_MEDIA_LOCATION');
    }
  }

  return {
    requiresNeutralRationale: false,

    checkPermission: async (name) => {
      const status = await queryStatus('check', name);
      return status === 'denied' && blockedNames.has(name) ? 'blocked' : status;
    },

    requestPermission: async (name) => {
      const status = await queryStatus('request', name);
      if (status === 'blocked') {
        blockedNames.add(name);
      } else {
        blockedNames.delete(name);
      }
      return status;
    },

    openSettings: () => {
      // The user may choose "Ask every time" there, after which a request prompts again.
      blockedNames.clear();
      return library.openSettings();
    },
  };
}
