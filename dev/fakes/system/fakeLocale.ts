import type { DeviceLocale, LayoutDirection } from '../../../src/services/system/locale';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeDeviceLocale(simulator: Simulator): DeviceLocale {
  return {
    getPreferredLanguages: () => [...simulator.getState().preferredLanguages],
    isMetric: () => simulator.getState().isMetric,
    is24HourClock: () => simulator.getState().is24HourClock,
    getTimeZone: () => simulator.getState().timeZone,
  };
}

export function createFakeLayoutDirection(simulator: Simulator): LayoutDirection {
  const wasRightToLeftAtStartup = simulator.getState().isRightToLeft;
  return {
    isRightToLeft: () => wasRightToLeftAtStartup,
    restartWithDirection(isRightToLeft) {
      simulator.setState({ isRightToLeft });
      simulator.recordEvent('restart', isRightToLeft ? 'rtl' : 'ltr');
      simulator.host.restartApp();
    },
  };
}
