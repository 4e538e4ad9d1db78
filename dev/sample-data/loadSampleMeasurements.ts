import type { AppRuntime } from '../../src/app/createRuntime';
import { MS_PER_HOUR } from '../../src/core/units/time';
import type { Measurement } from '../../src/store/measurements';
import { PICTURE_CORNERS_M, RUG_CORNERS_M } from '../fakes/media/ar/room';

const SAMPLE_INTERVAL_MS = 17 * MS_PER_HOUR;

const SAMPLES: readonly (Pick<Measurement, 'name' | 'kind' | 'value' | 'unit'> &
  Partial<Measurement>)[] = [
  { name: 'Living room rug', kind: 'area', value: 2.8, unit: 'm2', points: [...RUG_CORNERS_M] },
  { name: 'Kitchen shelf', kind: 'level', value: 0.5, unit: 'deg', pitchDeg: 0.3, rollDeg: -0.4 },
  {
    name: 'Picture width',
    kind: 'distance',
    value: 2,
    unit: 'm',
    points: PICTURE_CORNERS_M.slice(1, 3),
  },
  { name: 'Wood screw', kind: 'distance', value: 0.064, unit: 'm' },
];

export function loadSampleMeasurements({ store, services }: AppRuntime): void {
  SAMPLES.forEach((sample, index) =>
    store.measurements.putEntity({
      id: `sample-measurement-${index}`,
      points: [],
      pitchDeg: null,
      rollDeg: null,
      photoUri: null,
      photoCamera: null,
      createdAt: new Date(
        services.clock.getUnixTimeMs() - index * SAMPLE_INTERVAL_MS,
      ).toISOString(),
      ...sample,
    }),
  );
}
