import { startWatch } from '../../../../test/support/scenarios/startWatch';
import { flushPromises, launchRuntime } from '../../../../test/support/startRuntime';
import { addTarget, updateTarget } from '../../../store/targets';

test('sends only the targets that the user chose', async () => {
  const { runtime, sendTarget, listWatchNames } = await startWatch();

  addTarget(runtime.store, { name: 'Home', lat: 1, lon: 2, source: 'coords' });
  sendTarget('Car');
  await flushPromises();

  expect(listWatchNames()).toEqual(['Car']);
});

test('sends neither coordinates nor notes', async () => {
  const { simulator, sendTarget } = await startWatch();

  sendTarget();
  await flushPromises();

  expect(Object.keys(simulator.getState().watchList.entries[0])).toEqual([
    'id',
    'name',
    'colour',
    'icon',
  ]);
});

test('leaves syncedToWatch false without an acknowledgement', async () => {
  const { simulator, runtime, sendTarget, advanceSeconds } = await startWatch();
  simulator.setState({ dropsWatchMessages: true });

  const targetId = sendTarget();
  await advanceSeconds(2);

  expect(runtime.store.targets.getEntity(targetId).syncedToWatch).toBe(false);
});

test('repeats a lost list until it is acknowledged', async () => {
  const { simulator, runtime, sendTarget, advanceSeconds } = await startWatch();
  simulator.setState({ dropsWatchMessages: true });
  const targetId = sendTarget();
  await advanceSeconds(15);

  simulator.setState({ dropsWatchMessages: false });
  await advanceSeconds(16);

  expect(runtime.store.targets.getEntity(targetId).syncedToWatch).toBe(true);
});

test('delivers edits and deletions after a reconnection', async () => {
  const { simulator, runtime, sendTarget, listWatchNames } = await startWatch();
  const [carId, tentId] = [sendTarget('Car'), sendTarget('Tent')];
  await flushPromises();
  simulator.setState({ watchConnection: 'outOfRange' });
  updateTarget(runtime.store, carId, { name: 'Van' });
  runtime.store.targets.deleteEntity(tentId);
  await flushPromises();

  simulator.setState({ watchConnection: 'connected' });
  await flushPromises();

  expect(listWatchNames()).toEqual(['Van']);
});

test('does not send an unchanged list after a restart', async () => {
  const { simulator, runtime, sendTarget } = await startWatch();
  ['Car', 'Tent', 'Hotel'].forEach((name) => sendTarget(name));
  await flushPromises();
  await runtime.store.flushChanges();
  const expected = simulator.getState().watchList;

  await launchRuntime(simulator);

  expect(simulator.getState().watchList).toBe(expected);
});

test('restores the list of a watch that lost its data', async () => {
  const { simulator, sendTarget, listWatchNames } = await startWatch();
  sendTarget('Car');
  await flushPromises();

  simulator.setState({ watchList: null, watchAppState: 'active' });
  await flushPromises();

  expect(listWatchNames()).toEqual(['Car']);
});

test.each(['wearOs', 'watchOs'])('delivers 1,000 targets to %s', async (watchPlatform) => {
  const { runtime, sendTarget, listWatchNames } = await startWatch({
    watchPlatform,
    watchAppState: 'active',
  });

  runtime.store.runTransaction(() =>
    Array.from({ length: 1000 }, () => sendTarget('東'.repeat(60))),
  );
  await flushPromises();

  expect(listWatchNames()).toHaveLength(1000);
});

test('leaves the targets above the limit unsynced', async () => {
  const { runtime, sendTarget } = await startWatch();

  runtime.store.runTransaction(() => Array.from({ length: 2001 }, () => sendTarget()));
  await flushPromises();

  expect(runtime.store.targets.getValue().filter((target) => !target.syncedToWatch)).toHaveLength(
    1,
  );
});

test('sends a change of language', async () => {
  const { simulator, runtime } = await startWatch();

  runtime.store.updateSettings({ language: 'fr' });
  await flushPromises();

  expect(simulator.getState().watchList.language).toBe('fr');
});

test('reports a watch app of another version', async () => {
  const { runtime } = await startWatch({ hasOtherWatchVersion: true });

  expect(runtime.watch.pairing.getValue()).toBe('other_version');
});

test('deleteData clears a connected watch', async () => {
  const { runtime, sendTarget, listWatchNames } = await startWatch();
  sendTarget();
  await flushPromises();

  runtime.watch.deleteData();
  await flushPromises();

  expect(listWatchNames()).toEqual([]);
});

test('deleteData clears a watch that connects after a restart', async () => {
  const { simulator, runtime, sendTarget, listWatchNames } = await startWatch();
  sendTarget();
  await flushPromises();
  simulator.setState({ watchConnection: 'outOfRange' });
  runtime.watch.deleteData();
  await runtime.store.flushChanges();
  await launchRuntime(simulator);

  simulator.setState({ watchConnection: 'connected' });
  await flushPromises();

  expect(listWatchNames()).toEqual([]);
});
