import type { IncomingLinks } from '../../../src/services/system/lifecycle';
import type { Simulator } from '../../simulator/Simulator';

export function createFakeIncomingLinks(simulator: Simulator): IncomingLinks {
  return {
    subscribeToLinks(listener) {
      function deliverLink(url: string | null): void {
        if (url !== null) {
          simulator.setState({ incomingLink: null });
          listener(url);
        }
      }
      deliverLink(simulator.getState().incomingLink);
      const unsubscribe = simulator.subscribeToState((state) => state.incomingLink, deliverLink);
      return simulator.resources.trackResource('incomingLinks', unsubscribe);
    },
  };
}
