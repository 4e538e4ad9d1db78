import { DATABASE_KEY } from '../../dev/fakes/storage/fakeDatabase';
import { Simulator } from '../../dev/simulator/Simulator';
import { flushPromises, launchRuntime, startRuntime } from '../../test/support/startRuntime';
import { SCHEMA_VERSION } from './migrations';
import { addTarget, targetSchema, updateTarget } from './targets';

const DRAFT = { name: 'Eiffel Tower', lat: 48.8584, lon: 2.2945, source: 'coords' };

async function openStore(state) {
  const { simulator, runtime } = await startRuntime(state);
  async function restartStore() {
    await runtime.store.flushChanges();
    return (await launchRuntime(simulator)).store;
  }
  return { simulator, store: runtime.store, services: runtime.services, restartStore };
}

test('an added target satisfies the target schema', async () => {
  const { store } = await openStore();

  const target = addTarget(store, DRAFT);

  expect(targetSchema.validateSync(target, { strict: true })).toEqual(target);
});

test('an added target survives a restart', async () => {
  const { store, restartStore } = await openStore();
  const target = addTarget(store, DRAFT);

  expect((await restartStore()).targets.getValue()).toEqual([target]);
});

test('a field changed to null survives a restart', async () => {
  const { store, restartStore } = await openStore();
  const { id } = addTarget(store, { ...DRAFT, alt: 33 });

  updateTarget(store, id, { alt: null });

  expect((await restartStore()).targets.getEntity(id).alt).toBeNull();
});

test('a target added just after the last one was deleted is the only one after a restart', async () => {
  const { store, restartStore } = await openStore();
  store.targets.deleteEntity(addTarget(store, DRAFT).id);

  const target = addTarget(store, DRAFT);

  expect((await restartStore()).targets.getValue()).toEqual([target]);
});

test('keeps a name that starts with U+FFFD, which TinyBase reserves', async () => {
  const { store } = await openStore();

  const { id } = addTarget(store, { ...DRAFT, name: '\uFFFDglise' });

  expect(store.targets.getEntity(id).name).toContain('\uFFFDglise');
});

test('settings default to the language and units of the device', async () => {
  const { store } = await openStore({ preferredLanguages: ['de', 'es'], isMetric: false });

  expect(store.settings.getValue()).toMatchObject({ language: 'es', units: 'imperial' });
});

test('a changed setting survives a restart', async () => {
  const { store, restartStore } = await openStore();

  store.updateSettings({ theme: 'night' });

  expect((await restartStore()).settings.getValue().theme).toBe('night');
});

test('stored settings get the default of each key that they lack', async () => {
  const { store, services, restartStore } = await openStore();
  const expected = { ...store.settings.getValue(), theme: 'night' };

  await services.database.executeQuery(
    `INSERT INTO store_values VALUES ('settings', '{"theme":"night"}')`,
  );

  expect((await restartStore()).settings.getValue()).toEqual(expected);
});

test('reports the cause of a failed write', async () => {
  const { simulator, store } = await openStore();
  simulator.setState({ isDiskFull: true });

  addTarget(store, DRAFT);

  expect(await store.flushChanges()).toBe(false);
  expect(store.writeError.getValue()).toMatch(/disk is full/);
});

test('a failed write is repeated with the next change', async () => {
  const { simulator, store, restartStore } = await openStore();
  simulator.setState({ isDiskFull: true });
  const firstTarget = addTarget(store, DRAFT);
  await store.flushChanges();

  simulator.setState({ isDiskFull: false });
  const secondTarget = addTarget(store, DRAFT);

  expect((await restartStore()).targets.getValue()).toEqual([firstTarget, secondTarget]);
});

test('saves 5,000 targets in one transaction', async () => {
  const { store, restartStore } = await openStore();

  store.runTransaction(() => Array.from({ length: 5000 }, () => addTarget(store, DRAFT)));

  expect((await restartStore()).targets.getValue()).toHaveLength(5000);
});

test('a corrupt database file is reported and left unchanged', async () => {
  const simulator = new Simulator();
  const corruptBytes = new Uint8Array(4096).fill(7);
  await simulator.host.disk.writeEntry(DATABASE_KEY, corruptBytes.slice());
  const { store } = await launchRuntime(simulator);

  addTarget(store, DRAFT);
  await store.flushChanges();

  expect(store.status.getValue().state).toBe('unreadable');
  expect(await simulator.host.disk.readEntry(DATABASE_KEY)).toEqual(corruptBytes);
});

test('a row that is not JSON makes the database unreadable', async () => {
  const { services, restartStore } = await openStore();

  await services.database.executeQuery("INSERT INTO store_rows VALUES ('targets', 'a', '{')");

  expect((await restartStore()).status.getValue().state).toBe('unreadable');
});

test('opens the existing data once a read failure has passed', async () => {
  const { simulator, store } = await openStore();
  const target = addTarget(store, DRAFT);
  await store.flushChanges();
  simulator.setState({ isDatabaseUnreadable: true });
  const restartedStore = (await launchRuntime(simulator)).store;

  simulator.setState({ isDatabaseUnreadable: false });
  await restartedStore.openDatabase();

  expect(restartedStore.targets.getValue()).toEqual([target]);
});

test('refuses a database with a newer schema version', async () => {
  const { services, restartStore } = await openStore();

  await services.database.executeQuery(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);

  expect((await restartStore()).status.getValue().state).toBe('unsupported_version');
});

test('a change is saved although a listener of its table throws', async () => {
  const { store, restartStore } = await openStore();
  const logError = jest.spyOn(console, 'error').mockImplementation();
  store.targets.subscribe(() => {
    throw new Error('The listener failed');
  });

  const target = addTarget(store, DRAFT);
  logError.mockRestore();

  expect((await restartStore()).targets.getValue()).toEqual([target]);
});

test('a value that a listener of the store sets survives a restart', async () => {
  const { store, restartStore } = await openStore();
  store.targets.subscribe(() => store.linkName.setValue('Lina'));

  addTarget(store, DRAFT);

  expect((await restartStore()).linkName.getValue()).toBe('Lina');
});

async function recoverFromFullDisk() {
  const { simulator, runtime } = await startRuntime();
  const idleResources = simulator.getActiveResources();
  simulator.setState({ isDiskFull: true });
  const target = addTarget(runtime.store, { name: 'Car', lat: 48, lon: 2, source: 'coords' });
  await flushPromises();

  simulator.setState({ isDiskFull: false });
  simulator.advanceTime(5000);
  await flushPromises();
  return { simulator, target, idleResources };
}

test('writes a queued change within 5 s of disk space becoming free', async () => {
  const { simulator, target } = await recoverFromFullDisk();

  expect((await launchRuntime(simulator)).store.targets.getValue()).toEqual([target]);
});

test('releases the ticker after the write succeeds', async () => {
  const { simulator, idleResources } = await recoverFromFullDisk();

  expect(simulator.getActiveResources()).toEqual(idleResources);
});
