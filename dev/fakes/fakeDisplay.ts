import type { Display } from '../../src/services/Display';
import type { Simulator } from '../simulator/Simulator';

export function createFakeDisplay(simulator: Simulator): Display {
  return { getMetrics: () => simulator.getState().displayMetrics };
}
