import type { Ticker } from '../../services/system/time';
import type { Spec } from '../specs/NativeTicker';

const TICK_INTERVAL_MS = 1000;

export function createTicker(nativeModule: Spec): Ticker {
  const subscriptions = new Set<ReturnType<Spec['onTick']>>();

  return {
    subscribeToTicks: (listener) => {
      const subscription = nativeModule.onTick(listener);
      subscriptions.add(subscription);
      if (subscriptions.size === 1) {
        nativeModule.startTicks(TICK_INTERVAL_MS);
      }
      return () => {
        subscription.remove();
        subscriptions.delete(subscription);
        if (subscriptions.size === 0) {
          nativeModule.stopTicks();
        }
      };
    },
  };
}
