import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { createRuntime } from '../../src/app/createRuntime';
import { createHttpGeocoder } from '../../src/native/network/createHttpGeocoder';
import { applyAppSetup, type AppSetup } from '../AppSetup';
import { CompanionGroup } from '../companions/CompanionGroup';
import { createFakeServices } from '../createFakeServices';
import type { Simulator } from '../simulator/Simulator';
import { SystemBars } from './SystemBars';

export async function startApp(
  container: HTMLElement,
  simulator: Simulator,
  setup: AppSetup | null,
): Promise<void> {
  const fakeServices = createFakeServices(simulator);
  // Vite forwards `/geocode/` to `GEOCODER_URL`, so the server needs no CORS headers.
  const services = import.meta.env.GEOCODER_URL
    ? { ...fakeServices, geocoder: createHttpGeocoder(location.origin) }
    : fakeServices;
  const runtime = createRuntime(services);
  if (setup !== null) {
    await applyAppSetup(runtime, setup);
  }
  createRoot(container).render(
    <>
      <App runtime={runtime} />
      <SystemBars simulator={simulator} settings={runtime.store.settings} />
    </>,
  );
  const companions = new CompanionGroup(simulator, runtime.link);
  window.preview = { simulator, services, runtime, companions };
}
