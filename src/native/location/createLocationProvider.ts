import type { Linking } from 'react-native';

import { createFixFilter, GNSS_PROVIDER } from '../../core/position/createFixFilter';
import type { LocationFix } from '../../core/position/LocationFix';
import { combineSubscriptions } from '../../core/state/EventStream';
import type { LocationProvider } from '../../services/location/LocationProvider';
import type { Clock, Ticker } from '../../services/system/time';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { PhonePlatform } from '../PhonePlatform';
import type { NativeFix, Spec } from '../specs/NativeLocation';
import { subscribeToEvent } from '../subscribeToEvent';

/** Half of the delay after which `createFixFilter` accepts another provider, so that one is ready. */
const FALLBACK_DELAY_MS = 5000;
/** Design value: a fix from Wi-Fi can be better than a GNSS fix with more than 30 m of error. */
const MAXIMUM_GNSS_ACCURACY_M = 30;

interface LocationDependencies {
  readonly nativeModule: Spec;
  readonly linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
  readonly clock: Clock;
  readonly ticker: Ticker;
  readonly platform: PhonePlatform;
}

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

export function createLocationProvider({
  nativeModule,
  linking,
  clock,
  ticker,
  platform,
}: LocationDependencies): LocationProvider {
  let gnssTimestampMs = -Infinity;

  /** Runs Android's other providers only while the GNSS provider is late or inaccurate. */
  function controlFallback(intervalMs: number): Unsubscribe {
    let isFallbackEnabled = false;

    function updateFallback(): void {
      const isGnssLate =
        clock.getMonotonicTimeMs() - gnssTimestampMs > intervalMs + FALLBACK_DELAY_MS;
      if (isGnssLate !== isFallbackEnabled) {
        isFallbackEnabled = isGnssLate;
        nativeModule.setFallbackEnabled(isGnssLate);
      }
    }

    updateFallback();
    return ticker.subscribeToTicks(updateFallback);
  }

  return {
    isEnabled: () => nativeModule.isEnabled(),

    subscribeToEnabled: (listener) => {
      let wasEnabled: boolean | null = null;
      const unsubscribe = subscribeToEvent(nativeModule.onEnabledChange, ({ isEnabled }) => {
        if (isEnabled !== wasEnabled) {
          wasEnabled = isEnabled;
          listener(isEnabled);
        }
      });
      nativeModule.startEnabledUpdates();
      return unsubscribe;
    },

    subscribeToFixes: (intervalMs, listener) => {
      const acceptFix = createFixFilter(intervalMs);
      const unsubscribe = subscribeToEvent(nativeModule.onFix, (nativeFix) => {
        const { provider, timestampMs, accuracyM = Infinity } = nativeFix;
        if (provider === GNSS_PROVIDER && accuracyM <= MAXIMUM_GNSS_ACCURACY_M) {
          gnssTimestampMs = timestampMs;
        }
        const fix = convertNativeFix(nativeFix, platform);
        if (fix !== null && acceptFix({ fix, provider })) {
          listener(fix);
        }
      });
      nativeModule.startUpdates(intervalMs);
      const stopUpdates = combineSubscriptions(unsubscribe, () => nativeModule.stopUpdates());
      return platform === 'android'
        ? combineSubscriptions(controlFallback(intervalMs), stopUpdates)
        : stopUpdates;
    },

    // iOS has no public URL for the Location Services screen, so the app's own page opens.
    openSettings: () =>
      platform === 'android'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings(),
  };
}
