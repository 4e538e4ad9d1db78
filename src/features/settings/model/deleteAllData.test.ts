import { DATABASE_KEY } from '../../../../dev/fakes/storage/fakeDatabase';
import { createPmtiles } from '../../../../test/support/data/createPmtiles';
import { createElementFile } from '../../../../test/support/data/satelliteElements';
import {
  CORRECTION_SOURCE,
  exportBackup,
  readUserData,
  startEmptyPhone,
  startPopulatedPhone,
  startRecordingPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { startLinkScenario } from '../../../../test/support/scenarios/linkScenario';
import { walkSteps } from '../../../../test/support/scenarios/startTrack';
import { startWatch } from '../../../../test/support/scenarios/startWatch';
import { flushPromises, launchRuntime } from '../../../../test/support/startRuntime';
import { addTarget } from '../../../store/targets';
import { importOfflineMap } from '../../map/model/offlineMapFiles';
import { deleteAllData } from './deleteAllData';

const DRAFT = { name: 'Refuge', lat: 45.85, lon: 6.83, source: 'coords' };
const RETAINED_KEYS = [{ key: 'hasCompletedOnboarding' }, { key: 'settings' }];

async function restartApp(simulator) {
  await flushPromises();
  return launchRuntime(simulator);
}

async function listStoredValueKeys({ services, store }) {
  await store.flushChanges();
  return services.database.executeQuery('SELECT key FROM store_values ORDER BY key');
}

test('the data after a restart is that of a new installation', async () => {
  const { runtime, simulator } = await startPopulatedPhone();

  await deleteAllData(runtime);

  const expected = await readUserData((await startEmptyPhone()).runtime);
  expect(await readUserData(await restartApp(simulator))).toEqual(expected);
});

test('leaves no file or keychain item but the database', async () => {
  const phone = await startPopulatedPhone();
  const { runtime, simulator } = phone;
  simulator.filesToPick.push(
    { name: 'Paris.pmtiles', bytes: createPmtiles({}) },
    createElementFile(),
  );
  await importOfflineMap(runtime);
  await runtime.satelliteCatalog.importPickedFile();
  await runtime.gnss.saveCorrectionSource(CORRECTION_SOURCE, 'centimetre');
  await runtime.services.fileStorage.writeBytes('gnss/ephemerides.json', Uint8Array.of(1));
  await runtime.services.fileStorage.writeBytes('quarantine/1/database.sqlite', Uint8Array.of(1));
  await exportBackup(phone);
  expect(await simulator.host.disk.listKeys()).toHaveLength(9);

  await deleteAllData(runtime);

  expect(await simulator.host.disk.listKeys()).toEqual([DATABASE_KEY]);
});

test('the bytes of the database file hold nothing that was stored', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  const chunks = await runtime.services.database.executeQuery('SELECT bytes FROM trail_chunks');
  const markers = [
    ...['Eiffel Tower', '48.8584', 'Living room rug', 'River loop', 'Pay machine', 'field-team'],
    ...chunks.map(({ bytes }) => bytes.subarray(0, 24)),
  ];
  async function findMarkers() {
    const fileBytes = Buffer.from(await simulator.host.disk.readEntry(DATABASE_KEY));
    return markers.filter((marker) => fileBytes.includes(marker));
  }
  expect(await findMarkers()).toEqual(markers);

  await deleteAllData(runtime);

  expect(await findMarkers()).toEqual([]);
});

test('deletes the values that belong to the device', async () => {
  const { runtime } = await startPopulatedPhone();
  runtime.store.rulerCalibration.setValue({ pxPerMm: 16 });

  await deleteAllData(runtime);

  expect(await listStoredValueKeys(runtime)).toEqual(RETAINED_KEYS);
});

test('keeps the language', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  runtime.store.updateSettings({ language: 'fr' });

  await deleteAllData(runtime);

  expect((await restartApp(simulator)).store.settings.getValue().language).toBe('fr');
});

test('clears the tile cache', async () => {
  const { runtime } = await startEmptyPhone();
  const clearTileCache = jest.spyOn(runtime.services.mapRenderer, 'clearTileCache');

  await deleteAllData(runtime);

  expect(clearTileCache).toHaveBeenCalled();
});

test('empties the list on the watch', async () => {
  const { runtime, followTarget, advanceSeconds, listWatchNames } = await startWatch();
  await followTarget();

  await deleteAllData(runtime);
  await advanceSeconds(1);

  expect(listWatchNames()).toEqual([]);
});

test('an active track writes nothing afterwards', async () => {
  const { runtime, simulator } = await startRecordingPhone();

  await deleteAllData(runtime);
  walkSteps(simulator, 10);
  await flushPromises();

  expect(await readUserData(runtime)).toMatchObject({ tracks: [], trailChunks: [] });
});

test('ends a link session, which stores no position afterwards', async () => {
  const { runtime, hostSession, advanceTime } = await startLinkScenario();
  await hostSession();
  expect(runtime.store.lastKnownPosition.getValue()).not.toBeNull();

  await deleteAllData(runtime);
  await advanceTime(6000);

  expect(runtime.link.group.getValue()).toBeNull();
  expect(await listStoredValueKeys(runtime)).toEqual(RETAINED_KEYS);
});

test('removes a link session from the keychain', async () => {
  const { runtime, simulator, hostSession } = await startLinkScenario();
  await hostSession();

  await deleteAllData(runtime);

  expect(await simulator.host.disk.listKeys()).not.toContainEqual(
    expect.stringMatching(/^keychain/),
  );
});

test('a write that had failed before is not repeated', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  simulator.setState({ isDiskFull: true });
  addTarget(runtime.store, DRAFT);

  await expect(deleteAllData(runtime)).rejects.toThrow('disk is full');
  simulator.setState({ isDiskFull: false });
  await runtime.store.requireFlush();

  expect(Buffer.from(await simulator.host.disk.readEntry(DATABASE_KEY)).includes('Refuge')).toBe(
    false,
  );
});

test('deletes the rest and rejects when the keychain fails', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  simulator.setState({ isKeychainUnavailable: true });

  await expect(deleteAllData(runtime)).rejects.toThrow('keychain');

  expect((await restartApp(simulator)).store.targets.getValue()).toEqual([]);
});

test('a target added afterwards survives a restart', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  await deleteAllData(runtime);

  const target = addTarget(runtime.store, DRAFT);
  await runtime.store.flushChanges();

  expect((await restartApp(simulator)).store.targets.getValue()).toEqual([target]);
});
