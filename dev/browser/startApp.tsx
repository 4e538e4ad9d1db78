import { createRoot } from 'react-dom/client';

import { App } from '../../src/app/App';
import { createRuntime } from '../../src/app/createRuntime';
import type { OnlineMapSource } from '../../src/core/map/style/createMapStyle';
import { createHttpGeocoder } from '../../src/native/network/createHttpGeocoder';
import type { Services } from '../../src/services/Services';
import { applyAppSetup, type AppSetup } from '../AppSetup';
import { CompanionGroup } from '../companions/CompanionGroup';
import { createFakeServices } from '../createFakeServices';
import type { Simulator } from '../simulator/Simulator';
import { SystemBars } from './SystemBars';

/** Vite forwards `/geocode/` to `GEOCODER_URL`, and serves `MAP_ARCHIVE_DIRECTORY` as `/tiles/`. */
function createPreviewServices(simulator: Simulator): Services {
  const services = createFakeServices(simulator);
  const { GEOCODER_URL, MAP_ARCHIVE_DIRECTORY } = import.meta.env;
  const archiveSource: OnlineMapSource = {
    tileUrl: `${location.origin}/tiles/streets/{z}/{x}/{y}`,
    terrainTileUrl: `${location.origin}/tiles/terrain/{z}/{x}/{y}`,
    styleUrls: {},
    attribution: '© OpenMapTiles © OpenStreetMap',
  };
  return {
    ...services,
    geocoder: GEOCODER_URL ? createHttpGeocoder(location.origin) : services.geocoder,
    mapRenderer:
      __DEV__ && MAP_ARCHIVE_DIRECTORY
        ? { ...services.mapRenderer, onlineSource: archiveSource }
        : services.mapRenderer,
  };
}

export async function startApp(
  container: HTMLElement,
  simulator: Simulator,
  setup: AppSetup | null,
): Promise<void> {
  const services = createPreviewServices(simulator);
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
