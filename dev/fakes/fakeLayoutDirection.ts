import type { LayoutDirection } from '../../src/services/LayoutDirection';
import type { Simulator } from '../simulator/Simulator';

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
