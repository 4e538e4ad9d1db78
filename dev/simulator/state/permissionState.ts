import type { PermissionName, PermissionStatus } from '../../../src/services/system/Permissions';

export type PermissionStatuses = Readonly<Partial<Record<PermissionName, PermissionStatus>>>;

export interface PermissionState {
  /** A permission with no entry is `denied`, as after a fresh install. */
  readonly permissions: PermissionStatuses;
  /** The answer to the next system prompt of each permission. An answer is used once. */
  readonly promptAnswers: PermissionStatuses;
  /** As on iOS. */
  readonly requiresNeutralRationale: boolean;
}

export const DEFAULT_PERMISSION_STATE: PermissionState = {
  permissions: {},
  promptAnswers: {},
  requiresNeutralRationale: false,
};
