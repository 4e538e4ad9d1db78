import type { Linking } from 'react-native';

import { createFixFilter } from '../../core/position/createFixFilter';
import type { LocationProvider } from '../../services/location/LocationProvider';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeLocation';
import { convertNativeFix } from './convertNativeFix';

export function createLocationProvider(
  nativeModule: Spec,
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>,
  platform: PhonePlatform,
): LocationProvider {
  return {
    isEnabled: () => nativeModule.isEnabled(),

    subscribeToEnabled: (listener) => {
      let wasEnabled: boolean | null = null;
      const subscription = nativeModule.onEnabledChange(({ isEnabled }) => {
        if (isEnabled !== wasEnabled) {
          wasEnabled = isEnabled;
          listener(isEnabled);
        }
      });
      nativeModule.startEnabledUpdates();
      return () => subscription.remove();
    },

    subscribeToFixes: (intervalMs, listener) => {
      const acceptFix = createFixFilter(intervalMs);
      const subscription = nativeModule.onFix((nativeFix) => {
        const fix = convertNativeFix(nativeFix, platform);
        if (fix !== null && acceptFix({ fix, provider: nativeFix.provider })) {
          listener(fix);
        }
      });
      nativeModule.startUpdates(intervalMs);
      return () => {
        subscription.remove();
        nativeModule.stopUpdates();
      };
    },

    // iOS has no public URL for the Location Services screen, so the app's own page opens.
    openSettings: () =>
      platform === 'android'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings(),
  };
}
