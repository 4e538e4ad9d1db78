import { flushPromises, simulateChanges, startRuntime } from '../../../test/support/startRuntime';

const ALL_SENSOR_COUNT = 4;

/** `selectSource` returns the observable that runs with the screen off. */
async function startInBackground(selectSource, state = {}) {
  const { simulator, runtime } = await startRuntime(state);
  runtime.background.acquireHold({
    purpose: 'step_counting',
    createNotification: () => ({ title: '', text: '' }),
  });
  selectSource(runtime).retainSource();
  await flushPromises();
  await simulateChanges(simulator, { isForeground: false }, 3000);
  return { simulator, runtime };
}

function recordSamples({ simulator, runtime: { motionSampler } }, durationMs) {
  const sensors = new Set();
  const onBatchEnd = jest.fn();
  motionSampler.accelerometerSamples.subscribe((samples) =>
    samples.forEach(({ sensor }) => sensors.add(sensor)),
  );
  motionSampler.batchEnds.subscribe(onBatchEnd);
  simulator.advanceTime(durationMs);
  return { sensors: [...sensors], batchCount: onBatchEnd.mock.calls.length };
}

test('runs only the accelerometer for a position in the background', async () => {
  const phone = await startInBackground(({ position }) => position.state);
  expect(recordSamples(phone, 3000).sensors).toEqual(['accelerometer']);
});

test('runs every sensor for a requested position once the signal is lost', async () => {
  const phone = await startInBackground(({ position }) => position.state, {
    travelMode: 'walking',
  });
  phone.runtime.position.requireAdaptiveRefresh();
  await simulateChanges(phone.simulator, { hasSatelliteSignal: false }, 10_000);
  expect(recordSamples(phone, 3000).sensors).toHaveLength(ALL_SENSOR_COUNT);
});

test('batches the samples of a recording in the background', async () => {
  const phone = await startInBackground(({ motionBatches }) => motionBatches);
  expect(recordSamples(phone, 13_600).batchCount).toBe(10);
});

test('does not batch the samples of a heading in the background', async () => {
  const phone = await startInBackground(({ heading }) => heading);
  expect(recordSamples(phone, 1000).batchCount).toBe(25);
});

test('loses no sample when batching starts and ends', async () => {
  const { simulator, runtime } = await startInBackground(({ motionBatches }) => motionBatches);
  const timestampsMs = new Set();
  runtime.motionBatches.subscribe(({ samples }) =>
    samples.forEach(({ timestampMs }) => timestampsMs.add(timestampMs)),
  );
  for (const isForeground of [true, false, true]) {
    await simulateChanges(simulator, { isForeground }, 2100);
  }
  expect(timestampsMs.size).toBe((Math.max(...timestampsMs) - Math.min(...timestampsMs)) / 20 + 1);
});

test('runs only the accelerometer once the phone has been at rest for a minute', async () => {
  const phone = await startInBackground(({ motionBatches }) => motionBatches);
  phone.simulator.advanceTime(62_000);
  expect(recordSamples(phone, 3000).sensors).toEqual(['accelerometer']);
});

test('restarts the gyroscope within 0.5 s of the end of a rest', async () => {
  const { simulator, runtime } = await startInBackground(({ motionBatches }) => motionBatches);
  // The movement starts directly after a batch, which is the worst case.
  simulator.advanceTime(50 * 1360 - 3000);
  const startTimestampMs = simulator.getMonotonicTimeMs();
  const samples = [];
  runtime.motionBatches.subscribe((batch) => samples.push(...batch.samples));
  await simulateChanges(simulator, { travelMode: 'walking' }, 3000);
  const { timestampMs } = samples.find(({ sensor }) => sensor === 'gyroscope');
  expect(timestampMs - startTimestampMs).toBeLessThan(500);
});
