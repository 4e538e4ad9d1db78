import { combineSubscriptions } from '../../core/state/EventStream';
import type { RawGnss } from '../../services/location/RawGnss';
import type { Spec } from '../specs/NativeRawGnssAndroid';
import { subscribeToEvent } from '../subscribeToEvent';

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
      const unsubscribe = combineSubscriptions(
        subscribeToEvent(nativeModule.onEpoch, ({ timestampMs, ...epoch }) =>
          listener.onEpoch(epoch, timestampMs),
        ),
        subscribeToEvent(nativeModule.onNavigationMessage, (message) =>
          listener.onNavigationMessage(message),
        ),
        subscribeToEvent(nativeModule.onSatelliteStatus, ({ satellites }) =>
          listener.onSatelliteStatus(satellites),
        ),
        subscribeToEvent(nativeModule.onUnsupported, () => listener.onUnsupported()),
      );
      nativeModule.startUpdates();
      return combineSubscriptions(unsubscribe, () => nativeModule.stopUpdates());
    },
  };
}
