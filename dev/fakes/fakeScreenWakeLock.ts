import type { ScreenWakeLock } from '../../src/services/ScreenWakeLock';
import type { Simulator } from '../simulator/Simulator';

export function createFakeScreenWakeLock(simulator: Simulator): ScreenWakeLock {
  return { acquireLock: () => simulator.resources.trackResource('screenWakeLock') };
}
