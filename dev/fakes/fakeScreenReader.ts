import type { ScreenReader } from '../../src/services/ScreenReader';
import type { Simulator } from '../simulator/Simulator';

export function createFakeScreenReader(simulator: Simulator): ScreenReader {
  return { announceText: (text) => simulator.recordEvent('announcement', text) };
}
