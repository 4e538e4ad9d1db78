import type { Haptics } from '../../../src/services/system/Haptics';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeHaptics(simulator: Simulator): Haptics {
  return { playPattern: (pattern) => simulator.recordEvent('haptic', pattern) };
}
