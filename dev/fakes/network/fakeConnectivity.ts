import type { Connectivity } from '../../../src/services/network/Connectivity';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeConnectivity(simulator: Simulator): Connectivity {
  return {
    subscribeToState(listener) {
      const unsubscribe = simulator.subscribeToState(
        () => JSON.stringify(simulator.getNetworkState()),
        () => listener(simulator.getNetworkState()),
      );
      listener(simulator.getNetworkState());
      return simulator.resources.trackResource('connectivity', unsubscribe);
    },
  };
}
