import type { Display, ScreenReader, ScreenWakeLock } from '../../../src/services/system/screen';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeDisplay(simulator: Simulator): Display {
  return { getMetrics: () => simulator.getState().displayMetrics };
}

/** Records each announcement, also while `isScreenReaderRunning` is false. */
export function createFakeScreenReader(simulator: Simulator): ScreenReader {
  return {
    isRunning: () => simulator.getState().isScreenReaderRunning,
    announceText: (text) => simulator.recordEvent('announcement', text),
  };
}

export function createFakeScreenWakeLock(simulator: Simulator): ScreenWakeLock {
  return { acquireLock: () => simulator.resources.trackResource('screenWakeLock') };
}
