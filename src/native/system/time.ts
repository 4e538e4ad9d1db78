import type { Clock, Ticker } from '../../services/system/time';
import type { Spec as ClockSpec } from '../specs/NativeMonotonicClock';
import type { Spec as TickerSpec } from '../specs/NativeTicker';

const TICK_INTERVAL_MS = 1000;

export function createClock(nativeModule: ClockSpec): Clock {
  return {
    getUnixTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => nativeModule.getTimeMs(),
  };
}

export function createTicker(nativeModule: TickerSpec): Ticker {
  const subscriptions = new Set<ReturnType<TickerSpec['onTick']>>();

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
