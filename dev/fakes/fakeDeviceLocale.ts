import type { DeviceLocale } from '../../src/services/DeviceLocale';
import type { Simulator } from '../simulator/Simulator';

export function createFakeDeviceLocale(simulator: Simulator): DeviceLocale {
  return {
    getPreferredLanguages: () => [...simulator.getState().preferredLanguages],
    isMetric: () => simulator.getState().isMetric,
    is24HourClock: () => simulator.getState().is24HourClock,
    getTimeZone: () => simulator.getState().timeZone,
  };
}
