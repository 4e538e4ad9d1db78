import { DATABASE_KEY } from '../../../../dev/fakes/storage/fakeDatabase';
import { createPmtiles } from '../../../../test/support/data/createPmtiles';
import { launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { getOfflineMapPath } from '../../../store/offlineMaps';
import { JOURNAL_SUFFIX } from './archiveFiles';
import { deleteOfflineMap, importOfflineMap } from './offlineMapFiles';

const PARIS_FILE = { name: 'Paris.pmtiles', bytes: createPmtiles() };

async function startWithImport(file = PARIS_FILE) {
  const { simulator, runtime } = await startRuntime();
  simulator.filesToPick.push(file);
  const result = await importOfflineMap(runtime);
  return { simulator, runtime, result, fileStorage: runtime.services.fileStorage };
}

test('stores the bytes of the picked file', async () => {
  const { result, fileStorage } = await startWithImport();
  expect(await fileStorage.readBytes(getOfflineMapPath(result.map.id))).toEqual(PARIS_FILE.bytes);
});

test('lists the map under its file name after a restart', async () => {
  const { simulator, runtime } = await startWithImport();
  await runtime.store.flushChanges();
  const { store } = await launchRuntime(simulator);
  expect(store.offlineMaps.getValue()).toMatchObject([{ name: 'Paris' }]);
});

test('truncates a long name between code points', async () => {
  const prefix = 'a'.repeat(59);
  const { result } = await startWithImport({ ...PARIS_FILE, name: `${prefix}🏔.pmtiles` });
  expect(result.map.name).toBe(`${prefix}…`);
});

test('rejects the same archive under another name', async () => {
  const { simulator, runtime } = await startWithImport();
  simulator.filesToPick.push({ ...PARIS_FILE, name: 'Paris (1).pmtiles' });
  expect(await importOfflineMap(runtime)).toEqual({ status: 'duplicate' });
});

test('deletes the copy of a rejected file', async () => {
  const { result, fileStorage } = await startWithImport({
    name: 'notes.txt',
    bytes: Uint8Array.of(1),
  });
  expect(result).toEqual({ status: 'unsupported_format' });
  expect(await fileStorage.listFiles('temporary')).toEqual([]);
});

test('deletes a map with its file', async () => {
  const { runtime, result, fileStorage } = await startWithImport();
  await deleteOfflineMap(runtime, result.map.id);
  expect(runtime.store.offlineMaps.getValue()).toEqual([]);
  expect(await fileStorage.listFiles('maps')).toEqual([]);
});

test('a deletion that is killed after the files leaves no listed map', async () => {
  const { simulator, runtime, result, fileStorage } = await startWithImport();
  await runtime.store.flushChanges();
  const deletePath = fileStorage.deletePath.bind(fileStorage);
  await new Promise((resolve) => {
    jest.spyOn(fileStorage, 'deletePath').mockImplementation(async (path) => {
      resolve(await deletePath(path));
      return new Promise(() => {});
    });
    void deleteOfflineMap(runtime, result.map.id);
  });

  const { store } = await launchRuntime(simulator);

  expect(store.offlineMaps.getValue()).toEqual([]);
});

test.each([
  ['the file of a map that is not listed', () => getOfflineMapPath('replaced', 'terrain')],
  ['the journal of a finished map', (mapPath) => mapPath + JOURNAL_SUFFIX],
])('a launch deletes %s', async (_description, getUnreferencedPath) => {
  const { simulator, runtime, result, fileStorage } = await startWithImport();
  const mapPath = getOfflineMapPath(result.map.id);
  await fileStorage.writeBytes(getUnreferencedPath(mapPath), Uint8Array.of(1));
  await runtime.store.flushChanges();

  const { services } = await launchRuntime(simulator);

  expect(await services.fileStorage.listFiles('maps')).toEqual([mapPath]);
});

test('a launch with an unreadable database deletes no map file', async () => {
  const { simulator, runtime } = await startWithImport();
  await runtime.store.flushChanges();
  await simulator.host.disk.writeEntry(DATABASE_KEY, new Uint8Array(4096).fill(7));

  const { services, store } = await launchRuntime(simulator);

  expect(store.status.getValue().state).toBe('unreadable');
  expect(await services.fileStorage.listFiles('maps')).toHaveLength(1);
});
