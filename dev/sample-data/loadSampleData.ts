import type { AppRuntime } from '../../src/app/createRuntime';
import { loadSampleMeasurements } from './loadSampleMeasurements';
import { loadSampleSatellites } from './loadSampleSatellites';
import { loadSampleTargets } from './loadSampleTargets';
import { loadSampleTracks } from './loadSampleTracks';

/** A loader uses fixed IDs, so loading twice adds nothing. */
const LOADERS = {
  targets: loadSampleTargets,
  measurements: loadSampleMeasurements,
  tracks: loadSampleTracks,
  satellites: loadSampleSatellites,
} satisfies Record<string, (runtime: AppRuntime) => void | Promise<void>>;

export type SampleDataName = keyof typeof LOADERS;

export const SAMPLE_DATA_NAMES = Object.keys(LOADERS) as SampleDataName[];

export async function loadSampleData(
  runtime: AppRuntime,
  names: readonly SampleDataName[],
): Promise<void> {
  for (const name of names) {
    await LOADERS[name](runtime);
  }
}
