import type * as KeepAwake from '@sayem314/react-native-keep-awake';

import type { ScreenWakeLock } from '../../services/system/screen';

export function createScreenWakeLock(
  library: Pick<typeof KeepAwake, 'activateKeepAwake' | 'deactivateKeepAwake'>,
): ScreenWakeLock {
  const activeLocks = new Set<symbol>();

  return {
    acquireLock: () => {
      const lock = Symbol('screen wake lock');
      activeLocks.add(lock);
      library.activateKeepAwake();
      return () => {
        activeLocks.delete(lock);
        if (activeLocks.size === 0) {
          library.deactivateKeepAwake();
        }
      };
    },
  };
}
