import { DATABASE_KEY } from '../../../../dev/fakes/storage/fakeDatabase';
import {
  listStoredFiles,
  startPopulatedPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { flushPromises, launchRuntime } from '../../../../test/support/startRuntime';
import { quarantineDatabase } from './quarantineDatabase';

const CORRUPT_BYTES = new Uint8Array(4096).fill(7);

async function quarantineCorruptDatabase() {
  const { simulator } = await startPopulatedPhone();
  await simulator.host.disk.writeEntry(DATABASE_KEY, CORRUPT_BYTES.slice());
  const runtime = await launchRuntime(simulator);
  await runtime.services.fileStorage.writeBytes('maps/alps.pmtiles', Uint8Array.of(1));
  await quarantineDatabase(runtime);
  await flushPromises();
  return { simulator, runtime, quarantinedKeys: await listStoredFiles(simulator, 'quarantine') };
}

test('opens an empty store', async () => {
  const { runtime } = await quarantineCorruptDatabase();

  expect(runtime.store.status.getValue().state).toBe('ready');
  expect(runtime.store.targets.getValue()).toEqual([]);
});

test('keeps the bytes of the corrupt file', async () => {
  const { simulator, quarantinedKeys } = await quarantineCorruptDatabase();

  const key = quarantinedKeys.find((candidate) => candidate.endsWith(DATABASE_KEY));
  expect(await simulator.host.disk.readEntry(key)).toEqual(CORRUPT_BYTES);
});

test('keeps the photos that the corrupt file referred to', async () => {
  const { quarantinedKeys } = await quarantineCorruptDatabase();

  expect(quarantinedKeys.filter((key) => key.endsWith('.jpg'))).toHaveLength(2);
});

test('keeps the map files', async () => {
  const { quarantinedKeys } = await quarantineCorruptDatabase();

  expect(quarantinedKeys.filter((key) => key.endsWith('maps/alps.pmtiles'))).toHaveLength(1);
});

test('refuses to move a readable database', async () => {
  const { runtime } = await startPopulatedPhone();

  await expect(quarantineDatabase(runtime)).rejects.toThrow('must be unreadable');
});
