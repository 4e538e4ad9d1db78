import { MS_PER_SECOND } from '../../../src/core/units/time';
import type { Clock, Ticker } from '../../../src/services/system/time';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeClock(simulator: Simulator): Clock {
  return {
    getUnixTimeMs: () => simulator.getUnixTimeMs(),
    getMonotonicTimeMs: () => simulator.getMonotonicTimeMs(),
  };
}

export function createFakeTicker(simulator: Simulator): Ticker {
  return {
    subscribeToTicks(listener) {
      let lastTickTimeMs = simulator.getMonotonicTimeMs();
      const unsubscribe = simulator.subscribeToAppTicks(() => {
        if (simulator.getMonotonicTimeMs() - lastTickTimeMs >= MS_PER_SECOND) {
          lastTickTimeMs = simulator.getMonotonicTimeMs();
          listener();
        }
      });
      return simulator.resources.trackResource('ticker', unsubscribe);
    },
  };
}
