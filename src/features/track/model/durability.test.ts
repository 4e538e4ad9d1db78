import fc from 'fast-check';

import { createFakeServices } from '../../../../dev/createFakeServices';
import { relaunchApp, startTrack, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { flushPromises } from '../../../../test/support/startRuntime';
import { createRuntime } from '../../../app/createRuntime';

const TERMINATION_COUNT = 200;
const MAXIMUM_LOSS_MS = 5000;
const STEP_DURATION_MS = 560;
/** Pending writes complete once in this time, so the last ones are lost at a termination. */
const WRITE_LATENCY_MS = 500;

function getStepCount({ track }) {
  return track.getActiveTrack().status.getValue().state.stepCount;
}

async function walkUntilTermination(simulator, durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= WRITE_LATENCY_MS) {
    await flushPromises();
    simulator.advanceTime(Math.min(remainingMs, WRITE_LATENCY_MS));
  }
}

test.each([
  ['on', true],
  ['off', false],
])(
  'loses nothing older than 5 s at 200 seeded terminations with the screen %s',
  async (_screenState, isForeground) => {
    const durationsMs = fc.sample(fc.noBias(fc.integer({ min: 20, max: 12_000 })), {
      seed: 4,
      numRuns: TERMINATION_COUNT,
    });
    const phone = await startTrack();
    const { simulator } = phone;
    let { runtime } = phone;
    simulator.setState({ travelMode: 'walking' });

    for (const durationMs of durationsMs) {
      const expectedStepCount =
        getStepCount(runtime) + Math.max(0, durationMs - MAXIMUM_LOSS_MS) / STEP_DURATION_MS;
      await flushPromises();
      simulator.setState({ isForeground });
      await walkUntilTermination(simulator, durationMs);
      const { trail } = runtime.track.getActiveTrack();
      simulator.terminateApp();
      simulator.setState({ isForeground: true });
      runtime = await relaunchApp(simulator);

      const lostPoints = trail.getPoints(runtime.track.getActiveTrack().trail.getPointCount());
      const lossMs = Math.max(
        0,
        ...lostPoints.map(({ unixTimeMs }) => simulator.getUnixTimeMs() - unixTimeMs),
      );
      expect(lossMs).toBeLessThanOrEqual(MAXIMUM_LOSS_MS);
      expect(getStepCount(runtime)).toBeGreaterThanOrEqual(expectedStepCount);
      runtime.track.resumeTrack();
    }
  },
);

test('saves the points of a period with a full disk once space is free', async () => {
  const { simulator, runtime } = await startTrack();
  simulator.setState({ isDiskFull: true, travelMode: 'walking' });
  await walkUntilTermination(simulator, 10_000);
  simulator.setState({ isDiskFull: false, travelMode: 'still' });
  await walkUntilTermination(simulator, 4000);
  const expectedStepCount = getStepCount(runtime);
  expect(getStepCount(await relaunchApp(simulator))).toBe(expectedStepCount);
});

test('reads no point when it starts with 100 saved tracks', async () => {
  const { simulator, runtime } = await startTrack();
  walkSteps(simulator, 10);
  runtime.track.stopTrack();
  const [metadata] = runtime.store.tracks.getValue();
  for (let index = 1; index < 100; index++) {
    runtime.store.tracks.putEntity({ ...metadata, id: `copy-${index}` });
  }
  await runtime.store.flushChanges();
  const services = createFakeServices(simulator);
  const executeQuery = jest.spyOn(services.database, 'executeQuery');
  const { store } = createRuntime(services);
  await store.openDatabase();
  await flushPromises();

  expect(store.tracks.getValue()).toHaveLength(100);
  expect(executeQuery.mock.calls.filter(([sql]) => sql.includes('trail_chunks'))).toEqual([]);
});

test('writes points and their metadata together while other writes are pending', async () => {
  const { services, store, track } = (await startTrack()).runtime;
  track.stopTrack();
  await store.flushChanges();
  const executeTransaction = jest.spyOn(services.database, 'executeTransaction');
  store.updateSettings({ haptics: false });
  store.updateSettings({ haptics: true });
  track.startTrack();
  await store.flushChanges();

  const transactions = executeTransaction.mock.calls.map(([statements]) =>
    statements.map(({ sql }) => sql).join(),
  );
  expect(transactions.find((sql) => sql.includes('trail_chunks'))).toContain('store_rows');
});

test('commits at most once in 4 s with the screen off', async () => {
  const { simulator, runtime } = await startTrack();
  await flushPromises();
  simulator.setState({ isForeground: false, travelMode: 'walking' });
  const executeTransaction = jest.spyOn(runtime.services.database, 'executeTransaction');
  await walkUntilTermination(simulator, 120_000);
  expect(executeTransaction.mock.calls.length).toBeLessThanOrEqual(30);
});
