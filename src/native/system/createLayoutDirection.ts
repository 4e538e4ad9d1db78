import type { I18nManager } from 'react-native';

import type { LayoutDirection } from '../../services/system/locale';

/** Android writes the direction to disk asynchronously, and the restart kills the process. */
const RESTART_DELAY_MS = 300;

export function createLayoutDirection(
  i18nManager: Pick<typeof I18nManager, 'allowRTL' | 'forceRTL' | 'isRTL'>,
  restartApp: () => void,
): LayoutDirection {
  return {
    isRightToLeft: () => i18nManager.isRTL,

    restartWithDirection: (isRightToLeft) => {
      // `forceRTL(false)` alone keeps the layout right-to-left on a phone that is set to Arabic.
      i18nManager.allowRTL(isRightToLeft);
      i18nManager.forceRTL(isRightToLeft);
      setTimeout(restartApp, RESTART_DELAY_MS);
    },
  };
}
