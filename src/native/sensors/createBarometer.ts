import { combineSubscriptions } from '../../core/state/EventStream';
import type { Barometer } from '../../services/sensors/sensors';
import type { PhonePlatform } from '../PhonePlatform';
import type { Spec } from '../specs/NativeBarometer';
import { subscribeToEvent } from '../subscribeToEvent';

const SAMPLING_INTERVAL_MS = 1000;
const HPA_PER_KPA = 10;

export function createBarometer(nativeModule: Spec, platform: PhonePlatform): Barometer {
  const pressureScale = platform === 'ios' ? HPA_PER_KPA : 1;

  return {
    requiresActivityPermission: platform === 'ios',

    isAvailable: () => nativeModule.isAvailable(),

    subscribeToSamples: (listener) => {
      const unsubscribe = subscribeToEvent(nativeModule.onSample, ({ timestampMs, pressure }) =>
        listener({ timestampMs, pressureHpa: pressure * pressureScale }),
      );
      nativeModule.startUpdates(SAMPLING_INTERVAL_MS);
      return combineSubscriptions(unsubscribe, () => nativeModule.stopUpdates());
    },
  };
}
