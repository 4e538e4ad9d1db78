export type PermissionName =
  | 'activity'
  | 'bluetooth'
  | 'camera'
  | 'localNetwork'
  | 'location'
  | 'nearbyDevices'
  | 'notifications'
  | 'photoLocation';

/**
 * - `granted`: also reported where the platform has no such permission.
 * - `approximate`: `location` only; errors reach kilometres.
 * - `denied`: not granted, and a request shows the system prompt.
 * - `blocked`: not granted, and only the system settings can change that.
 * - `unavailable`: the device lacks the hardware.
 */
export type PermissionStatus = 'granted' | 'approximate' | 'denied' | 'blocked' | 'unavailable';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
