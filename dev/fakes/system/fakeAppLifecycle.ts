import type { AppLifecycle } from '../../../src/services/system/lifecycle';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeAppLifecycle(simulator: Simulator): AppLifecycle {
  return {
    isForeground: () => simulator.getState().isForeground,
    subscribeToForeground: (listener) =>
      simulator.resources.trackResource(
        'appLifecycle',
        simulator.subscribeToState((state) => state.isForeground, listener),
      ),
  };
}
