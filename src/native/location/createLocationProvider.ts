import type { Linking } from 'react-native';

import { createFixFilter } from '../../core/position/createFixFilter';
import type { LocationFix } from '../../core/position/LocationFix';
import type { LocationProvider } from '../../services/location/LocationProvider';
import type { PhonePlatform } from '../PhonePlatform';
import type { NativeFix, Spec } from '../specs/NativeLocation';

function readNonNegative(value: number | undefined): number | null {
  return value !== undefined && value >= 0 ? value : null;
}

function readPositive(value: number | undefined): number | null {
  return value !== undefined && value > 0 ? value : null;
}

/** Returns null for a fix without horizontal accuracy, whose coordinates are invalid. */
export function convertNativeFix(fix: NativeFix, platform: PhonePlatform): LocationFix | null {
  const accuracyM = readNonNegative(fix.accuracyM);
  if (accuracyM === null) {
    return null;
  }
  const verticalAccuracyM = readPositive(fix.verticalAccuracyM);
  const isHeightInvalid = platform === 'ios' && verticalAccuracyM === null;
  return {
    timestampMs: fix.timestampMs,
    lat: fix.latitudeDeg,
    lon: fix.longitudeDeg,
    accuracyM,
    ellipsoidHeightM: isHeightInvalid ? null : (fix.ellipsoidHeightM ?? null),
    verticalAccuracyM,
    speedMps: readNonNegative(fix.speedMps),
    courseDeg: readNonNegative(fix.courseDeg),
    courseAccuracyDeg: readNonNegative(fix.courseAccuracyDeg),
  };
}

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
