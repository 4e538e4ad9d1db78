import type { RawGnss } from '../../services/location/RawGnss';
import type { Spec } from '../specs/NativeRawGnssAndroid';

const UNSUPPORTED_RAW_GNSS: RawGnss = {
  hasMeasurements: () => false,
  subscribeToMeasurements: () => () => undefined,
};

/** `nativeModule` is absent on iOS. */
export function createRawGnss(nativeModule: Spec | null | undefined): RawGnss {
  if (!nativeModule) {
    return UNSUPPORTED_RAW_GNSS;
  }
  return {
    hasMeasurements: () => nativeModule.getSupport().hasMeasurements ?? null,
    subscribeToMeasurements: (listener) => {
      const subscriptions = [
        nativeModule.onEpoch(({ timestampMs, ...epoch }) => listener.onEpoch(epoch, timestampMs)),
        nativeModule.onNavigationMessage((message) => listener.onNavigationMessage(message)),
        nativeModule.onSatelliteStatus(({ satellites }) => listener.onSatelliteStatus(satellites)),
        nativeModule.onUnsupported(() => listener.onUnsupported()),
      ];
      nativeModule.startUpdates();
      return () => {
        subscriptions.forEach((subscription) => subscription.remove());
        nativeModule.stopUpdates();
      };
    },
  };
}
