import type { Ticker } from '../services/system/time';
import type { AppStore } from '../store/AppStore';
import { subscribeWhile } from './subscribeWhile';

const TICKS_PER_RETRY = 5;

/** Repeats a failed write until it succeeds, so that freeing disk space saves the queued changes. */
export function retryFailedWrites(store: AppStore, ticker: Ticker): void {
  let tickCount = 0;

  function handleTick(): void {
    tickCount++;
    if (tickCount % TICKS_PER_RETRY === 0) {
      void store.flushChanges();
    }
  }

  subscribeWhile(
    store.writeError,
    (cause) => cause !== null,
    () => ticker.subscribeToTicks(handleTick),
  );
}
