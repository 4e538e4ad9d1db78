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
  /**
   * True on iOS, where a screen that precedes a system prompt must neither label its button "Allow"
   * nor offer to skip the prompt (App Review Guideline 5.1.1).
   */
  readonly requiresNeutralRationale: boolean;
  /** On iOS, the first check of `localNetwork` can show the system prompt. */
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
