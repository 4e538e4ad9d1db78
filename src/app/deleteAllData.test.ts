import { DATABASE_KEY } from '../../dev/fakes/storage/fakeDatabase';
import { createPmtiles } from '../../test/support/data/createPmtiles';
import { createElementFile } from '../../test/support/data/satelliteElements';
import {
  CORRECTION_SOURCE,
  exportBackup,
  readUserData,
  startEmptyPhone,
  startPopulatedPhone,
  startRecordingPhone,
} from '../../test/support/scenarios/backupScenario';
import { startLinkScenario } from '../../test/support/scenarios/linkScenario';
import { walkSteps } from '../../test/support/scenarios/startTrack';
import { startWatch } from '../../test/support/scenarios/startWatch';
import { flushPromises, launchRuntime, simulateChanges } from '../../test/support/startRuntime';
import { importOfflineMap } from '../features/map/model/offlineMapFiles';
import { UNSAVED_DESTINATION_ID } from '../features/map/model/unsavedDestination';
import { addTarget } from '../store/targets';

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

async function startPhoneWithEveryFile() {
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
  await runtime.services.fileStorage.writeBytes('deferred/Hike.gpx.1', Uint8Array.of(1));
  await exportBackup(phone);
  return phone;
}

/** Lets `changeCount` changes reach the disk and blocks the rest. Resolves to whether any was blocked. */
async function interruptDeletion({ runtime, simulator }, changeCount) {
  await flushPromises();
  const { disk } = simulator.host;
  let attemptCount = 0;
  const spies = ['writeEntry', 'deleteEntry'].map((methodName) => {
    const changeEntry = disk[methodName].bind(disk);
    return jest
      .spyOn(disk, methodName)
      .mockImplementation((...parameters) =>
        ++attemptCount > changeCount ? new Promise(() => {}) : changeEntry(...parameters),
      );
  });
  void runtime.dataDeletion.deleteAllData();
  await flushPromises();
  spies.forEach((spy) => spy.mockRestore());
  return attemptCount > changeCount;
}

test('the data after a restart is that of a new installation', async () => {
  const { runtime, simulator } = await startPopulatedPhone();

  await runtime.dataDeletion.deleteAllData();

  const expected = await readUserData((await startEmptyPhone()).runtime);
  expect(await readUserData(await restartApp(simulator))).toEqual(expected);
});

test('leaves no file or keychain item but the database', async () => {
  const { runtime, simulator } = await startPhoneWithEveryFile();
  expect(await simulator.host.disk.listKeys()).toHaveLength(10);

  await runtime.dataDeletion.deleteAllData();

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

  await runtime.dataDeletion.deleteAllData();

  expect(await findMarkers()).toEqual([]);
});

test('deletes the values that belong to the device', async () => {
  const { runtime } = await startPopulatedPhone();
  runtime.store.rulerCalibration.setValue({ pxPerMm: 16 });

  await runtime.dataDeletion.deleteAllData();

  expect(await listStoredValueKeys(runtime)).toEqual(RETAINED_KEYS);
});

test('keeps the language', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  runtime.store.updateSettings({ language: 'fr' });

  await runtime.dataDeletion.deleteAllData();

  expect((await restartApp(simulator)).store.settings.getValue().language).toBe('fr');
});

test('clears the tile cache', async () => {
  const { runtime } = await startEmptyPhone();
  const clearTileCache = jest.spyOn(runtime.services.mapRenderer, 'clearTileCache');

  await runtime.dataDeletion.deleteAllData();

  expect(clearTileCache).toHaveBeenCalled();
});

test('empties the list on the watch', async () => {
  const { runtime, followTarget, advanceSeconds, listWatchNames } = await startWatch();
  await followTarget();

  await runtime.dataDeletion.deleteAllData();
  await advanceSeconds(1);

  expect(listWatchNames()).toEqual([]);
});

test('an active track writes nothing afterwards', async () => {
  const { runtime, simulator } = await startRecordingPhone();

  await runtime.dataDeletion.deleteAllData();
  walkSteps(simulator, 10);
  await flushPromises();

  expect(await readUserData(runtime)).toMatchObject({ tracks: [], trailChunks: [] });
});

test('ends a link session, which stores no position afterwards', async () => {
  const { runtime, hostSession, advanceTime } = await startLinkScenario();
  await hostSession();
  expect(runtime.store.lastKnownPosition.getValue()).not.toBeNull();

  await runtime.dataDeletion.deleteAllData();
  await advanceTime(6000);

  expect(runtime.link.group.getValue()).toBeNull();
  expect(await listStoredValueKeys(runtime)).toEqual(RETAINED_KEYS);
});

test('removes a link session from the keychain', async () => {
  const { runtime, simulator, hostSession } = await startLinkScenario();
  await hostSession();

  await runtime.dataDeletion.deleteAllData();

  expect(await simulator.host.disk.listKeys()).not.toContainEqual(
    expect.stringMatching(/^keychain/),
  );
});

test('a write that had failed before is not repeated', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  simulator.setState({ isDiskFull: true });
  addTarget(runtime.store, DRAFT);

  await runtime.dataDeletion.deleteAllData();
  simulator.setState({ isDiskFull: false });
  await runtime.store.requireFlush();

  expect(Buffer.from(await simulator.host.disk.readEntry(DATABASE_KEY)).includes('Refuge')).toBe(
    false,
  );
});

test('deletes the rest and rejects when the keychain fails', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  simulator.setState({ isKeychainUnavailable: true });

  await expect(runtime.dataDeletion.deleteAllData()).rejects.toThrow('keychain');

  expect((await restartApp(simulator)).store.targets.getValue()).toEqual([]);
});

test('a target added afterwards survives a restart', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  await runtime.dataDeletion.deleteAllData();

  const target = addTarget(runtime.store, DRAFT);
  await runtime.store.flushChanges();

  expect((await restartApp(simulator)).store.targets.getValue()).toEqual([target]);
});

test('the next launch completes a deletion that was killed after any change of the disk', async () => {
  const expected = await readUserData((await startEmptyPhone()).runtime);
  let changeCount = 0;
  let wasInterrupted = true;
  while (wasInterrupted) {
    const phone = await startPhoneWithEveryFile();
    wasInterrupted = await interruptDeletion(phone, ++changeCount);

    const runtime = await restartApp(phone.simulator);

    expect(await readUserData(runtime)).toEqual(expected);
    expect(await phone.simulator.host.disk.listKeys()).toEqual([DATABASE_KEY]);
  }
  expect(changeCount).toBeGreaterThan(10);
}, 60_000);

test('the launch after a killed deletion does not resume the link session', async () => {
  const scenario = await startLinkScenario();
  await scenario.hostSession();
  await interruptDeletion(scenario, 1);

  const runtime = await restartApp(scenario.simulator);

  expect(runtime.link.actor.getValue()).toBeUndefined();
});

test('a deletion that failed in part does not delete later data at the next launch', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  simulator.setState({ isKeychainUnavailable: true });
  await expect(runtime.dataDeletion.deleteAllData()).rejects.toThrow('keychain');

  const target = addTarget(runtime.store, DRAFT);

  expect((await restartApp(simulator)).store.targets.getValue()).toEqual([target]);
});

test('succeeds on a disk that stays full, and leaves nothing', async () => {
  const { runtime, simulator } = await startPhoneWithEveryFile();
  simulator.setState({ isDiskFull: true });

  await runtime.dataDeletion.deleteAllData();

  expect(await simulator.host.disk.listKeys()).toEqual([]);
});

test('on a full disk, a killed deletion leaves no file behind an empty app', async () => {
  let changeCount = 0;
  let erasureCount = 0;
  let wasInterrupted = true;
  while (wasInterrupted) {
    const phone = await startPhoneWithEveryFile();
    const { simulator } = phone;
    await flushPromises();
    simulator.setState({ isDiskFull: true });
    wasInterrupted = await interruptDeletion(phone, ++changeCount);
    simulator.setState({ isDiskFull: false });

    const runtime = await restartApp(simulator);

    if (runtime.store.targets.getValue().length === 0) {
      erasureCount++;
      await flushPromises();
      expect(await simulator.host.disk.listKeys()).toEqual([DATABASE_KEY]);
    }
  }
  expect(erasureCount).toBeGreaterThan(1);
}, 60_000);

test('on a full disk, deletes the targets before their photos', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  simulator.setState({ isDiskFull: true });
  const deleteEntry = jest.spyOn(simulator.host.disk, 'deleteEntry');

  await runtime.dataDeletion.deleteAllData();

  const keys = deleteEntry.mock.calls.flat();
  expect(keys.find((key) => key === DATABASE_KEY || key.includes('photos'))).toBe(DATABASE_KEY);
});

test('rejects when the database file cannot be deleted', async () => {
  const { runtime } = await startPopulatedPhone();
  jest.spyOn(runtime.services.database, 'deleteFile').mockRejectedValue(new Error('EROFS'));

  await expect(runtime.dataDeletion.deleteAllData()).rejects.toThrow('EROFS');
});

test('forgets a map place that was not saved', async () => {
  const { runtime } = await startEmptyPhone();
  runtime.store.unsavedDestination.setValue(DRAFT);

  await runtime.dataDeletion.deleteAllData();

  expect(runtime.store.unsavedDestination.getValue()).toBeNull();
});

test('ends guidance without speaking of a lost destination', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  const { guidanceSession } = runtime;
  runtime.store.updateSettings({ speaksDirections: true });
  runtime.store.unsavedDestination.setValue(DRAFT);
  guidanceSession.startGuidance(guidanceSession.getGuide(UNSAVED_DESTINATION_ID));
  expect(guidanceSession.activeGuide.getValue()).not.toBeNull();

  await runtime.dataDeletion.deleteAllData();

  expect(guidanceSession.activeGuide.getValue()).toBeNull();
  expect(simulator.getEventDetails('speech')).not.toContainEqual(expect.stringContaining('Refuge'));
});

test('unlocks a bearing, which stores nothing afterwards', async () => {
  const { runtime, simulator } = await startEmptyPhone();
  runtime.bearingLock.lockBearing(40);
  await simulateChanges(simulator, {}, 3000);

  await runtime.dataDeletion.deleteAllData();
  await simulateChanges(simulator, {}, 3000);

  expect(await listStoredValueKeys(runtime)).toEqual(RETAINED_KEYS);
});
