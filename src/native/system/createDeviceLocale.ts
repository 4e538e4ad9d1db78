import type * as Localize from 'react-native-localize';

import type { DeviceLocale } from '../../services/system/locale';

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
