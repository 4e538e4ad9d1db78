import type { I18nManager } from 'react-native';
import type * as Localize from 'react-native-localize';

import type { DeviceLocale, LayoutDirection } from '../../services/system/locale';

/** Android writes the direction to disk asynchronously, and the restart kills the process. */
const RESTART_DELAY_MS = 300;

export function createDeviceLocale(
  library: Pick<
    typeof Localize,
    'getLocales' | 'getTimeZone' | 'uses24HourClock' | 'usesMetricSystem'
  >,
): DeviceLocale {
  return {
    getPreferredLanguages: () => library.getLocales().map(({ languageCode }) => languageCode),
    isMetric: () => library.usesMetricSystem(),
    is24HourClock: () => library.uses24HourClock(),
    getTimeZone: () => library.getTimeZone(),
  };
}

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
