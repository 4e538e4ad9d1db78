import type { Clock } from '../../src/services/Clock';
import type { Simulator } from '../simulator/Simulator';

export function createFakeClock(simulator: Simulator): Clock {
  return {
    getUnixTimeMs: () => simulator.getUnixTimeMs(),
    getMonotonicTimeMs: () => simulator.getMonotonicTimeMs(),
  };
}
