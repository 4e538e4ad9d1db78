import { createEventEmitter, type EventEmitter } from '../../core/state/EventStream';
import type { Clock, Ticker } from '../../services/system/time';
import type { Spec as ClockSpec } from '../specs/NativeMonotonicClock';
import type { Spec as TickerSpec } from '../specs/NativeTicker';
import { subscribeToEvent } from '../subscribeToEvent';

const TICK_INTERVAL_MS = 1000;

export function createClock(nativeModule: ClockSpec): Clock {
  return {
    getUnixTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => nativeModule.getTimeMs(),
  };
}

/** All listeners share one native subscription, so a tick is one call into JavaScript. */
export function createTicker(nativeModule: TickerSpec): Ticker {
  const ticks: EventEmitter<void> = createEventEmitter(() => {
    const unsubscribe = subscribeToEvent(nativeModule.onTick, () => ticks.emitEvent());
    nativeModule.startTicks(TICK_INTERVAL_MS);
    return () => {
      unsubscribe();
      nativeModule.stopTicks();
    };
  });
  return { subscribeToTicks: ticks.subscribe };
}
