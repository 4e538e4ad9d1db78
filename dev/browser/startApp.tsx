import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { createRuntime } from '../../src/runtime/Runtime';
import { applyAppSetup, type AppSetup } from '../AppSetup';
import { createFakeServices } from '../createFakeServices';
import type { Simulator } from '../simulator/Simulator';
import { SystemBars } from './SystemBars';

export async function startApp(
  container: HTMLElement,
  simulator: Simulator,
  setup: AppSetup | null,
): Promise<void> {
  const services = createFakeServices(simulator);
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
  window.preview = { simulator, services, runtime };
}
