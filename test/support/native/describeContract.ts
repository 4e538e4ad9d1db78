import { createFakeServices } from '../../../dev/createFakeServices';
import { Simulator } from '../../../dev/simulator/Simulator';

const PERMISSIONS = {
  bluetooth: 'granted',
  localNetwork: 'granted',
  location: 'granted',
  notifications: 'granted',
};

/**
 * Runs `defineTests` once for each implementation. Each member of `fixtureFactories` returns the
 * service and the same controls. `fake` receives a simulated phone; an adapter needs none.
 */
export function describeContract(serviceName, fixtureFactories, defineTests) {
  describe.each(Object.keys(fixtureFactories))(`${serviceName}, %s`, (implementationName) => {
    defineTests(() => {
      const simulator = new Simulator({ state: { permissions: PERMISSIONS } });
      return fixtureFactories[implementationName](createFakeServices(simulator), simulator);
    });
  });
}
