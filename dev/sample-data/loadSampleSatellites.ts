import type { Runtime } from '../../src/runtime/Runtime';

/** Stores the fake download's simulated elements. */
export async function loadSampleSatellites({ satelliteCatalog }: Runtime): Promise<void> {
  await satelliteCatalog.downloadUpdate();
}
