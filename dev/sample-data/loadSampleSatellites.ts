import type { AppRuntime } from '../../src/app/createRuntime';

/** Stores the fake download's simulated elements. */
export async function loadSampleSatellites({ satelliteCatalog }: AppRuntime): Promise<void> {
  await satelliteCatalog.downloadUpdate();
}
