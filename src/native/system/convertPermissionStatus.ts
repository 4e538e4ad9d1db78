import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';

import type { PermissionStatus } from '../../services/system/Permissions';

/** Converts a status of react-native-permissions, whose `limited` is a partial grant. */
export function convertPermissionStatus(status: LibraryStatus): PermissionStatus {
  return status === 'limited' ? 'granted' : status;
}
