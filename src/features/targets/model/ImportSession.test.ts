import { readExportedFile } from '../../../../test/support/readExportedFile';
import { flushPromises, launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { addCollection, collectionSchema } from '../../../store/collections';
import { addTarget, targetSchema } from '../../../store/targets';
import { commitImport, getDefaultCollectionName } from './commitImport';
import { EXPORT_FORMATS, exportTargets } from './exportTargets';
import { ImportSession } from './ImportSession';

const HEADER = 'name,lat,lon,note,collection\n';

let runtime;
let simulator;
let session;

beforeEach(async () => {
  ({ runtime, simulator } = await startRuntime());
  session = new ImportSession(runtime);
});

afterEach(() => jest.useRealTimers());

async function chooseFile(content) {
  simulator.filesToPick.push({ name: 'Trip.csv', bytes: Buffer.from(content) });
  await session.chooseFile();
  return session.state.getValue();
}

async function importRows(rows) {
  const { plan } = await chooseFile(HEADER + rows);
  await commitImport(runtime, plan, { kind: 'fileGroups', defaultName: 'Trip' });
  await runtime.store.flushChanges();
  return runtime.store.targets.getValue();
}

test('stores nothing before the preview is confirmed', async () => {
  await chooseFile(`${HEADER}Hut,1,2`);

  expect(runtime.store.targets.getValue()).toEqual([]);
});

test('deletes the copy of the picked file before the preview', async () => {
  await chooseFile(`${HEADER}Hut,1,2`);

  expect(await runtime.services.fileStorage.listFiles('temporary')).toEqual([]);
});

test('adds nothing when a file is imported twice', async () => {
  const rows = `Hut,1,2\n,3,4\n${'x'.repeat(99)},5,6`;
  const targets = await importRows(rows);

  expect(targets).toHaveLength(3);
  expect(await importRows(rows)).toEqual(targets);
});

test.each([
  ['4 cm apart', 'Hut,1,2\nHut,1.0000004,2', 2],
  ['with different notes', 'Hut,1,2,a\nHut,1,2,b', 2],
  ['on both sides of the antimeridian', 'Hut,1,180\nHut,1,-180', 1],
])('counts two rows %s correctly', async (_description, rows, expectedCount) => {
  expect(await importRows(rows)).toHaveLength(expectedCount);
});

test('keeps the whole text of an over-long name and group in the note', async () => {
  const name = '😀'.repeat(40);
  const group = 'g'.repeat(41);

  const [target] = await importRows(`${name},1,2,Water,${group}`);

  expect(target.note).toBe(`${name}\n${group}\nWater`);
  expect(targetSchema.validateSync(target).name).toBe(`${'😀'.repeat(29)}…`);
  expect(collectionSchema.isValidSync(runtime.store.collections.getValue()[0])).toBe(true);
});

test('reports a note above the limit instead of shortening it', async () => {
  const { plan } = await chooseFile(`${HEADER}Hut,1,2,${'x'.repeat(10_001)}`);

  expect(plan.skippedEntries).toEqual([{ entryNumber: 2, name: 'Hut', reason: 'note_too_long' }]);
});

test('reuses a collection of the same name and puts ungrouped rows in the default one', async () => {
  addCollection(runtime.store, 'Alps');

  const targets = await importRows('Hut,1,2,,ALPS\nCamp,3,4');

  const names = targets.map(
    ({ collectionId }) => runtime.store.collections.getEntity(collectionId).name,
  );
  expect(names).toEqual(['Alps', 'Trip']);
});

test('writes the collections and targets of an import in one SQL transaction', async () => {
  const executeTransaction = jest.spyOn(runtime.services.database, 'executeTransaction');

  const rows = Array.from({ length: 3000 }, (_, index) => `Hut ${index},1,2,,Alps`);

  await importRows(rows.join('\n'));

  expect(executeTransaction).toHaveBeenCalledTimes(1);
  expect((await launchRuntime(simulator)).store.targets.getValue()).toHaveLength(rows.length);
});

test('writes an import while the background stops JavaScript timers', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `Hut ${index},1,2`);
  const { plan } = await chooseFile(HEADER + rows.join('\n'));
  const executeTransaction = jest.spyOn(runtime.services.database, 'executeTransaction');
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  // Each batch exceeds the duration of a slice.
  runtime.store.targets.subscribe(() => jest.setSystemTime(Date.now() + 20));
  void commitImport(runtime, plan, { kind: 'collection', collectionId: null });
  await flushPromises();

  simulator.setState({ isForeground: false });
  await flushPromises();

  expect(runtime.store.targets.getValue()).toHaveLength(rows.length);
  expect(executeTransaction).toHaveBeenCalledTimes(1);
});

test('returns to idle when reading is cancelled', async () => {
  session.state.subscribe(({ status }) => status === 'reading' && session.cancelReading());

  expect(await chooseFile(`${HEADER}Hut,1,2`)).toEqual({ status: 'idle' });
});

test('names the cause when the storage fails', async () => {
  simulator.setState({ isDiskFull: true });

  expect(await chooseFile(HEADER)).toEqual({
    status: 'failed',
    cause: expect.stringContaining('no space'),
  });
});

test.each(EXPORT_FORMATS)('recognizes every target of its own %s export', async (format) => {
  const targets = ['=1+1', 'A&B', "'quoted'"].map((name, index) =>
    addTarget(runtime.store, { name, lat: 1.00000004999996, lon: -index / 3, source: 'map' }),
  );
  await exportTargets(runtime, { name: 'Trip', targets, format });

  const { plan } = await chooseFile((await readExportedFile(runtime)).bytes);

  expect(plan).toMatchObject({ format, newWaypoints: [], duplicateCount: 3 });
});

test.each(EXPORT_FORMATS)(
  'gives no collection to a target that had none in a %s export',
  async (format) => {
    const target = addTarget(runtime.store, { name: 'Hut', lat: 1, lon: 2, source: 'map' });
    await exportTargets(runtime, { name: 'Targets', targets: [target], format });
    runtime.store.targets.deleteEntity(target.id);
    const { plan, fileName } = await chooseFile((await readExportedFile(runtime)).bytes);

    const defaultName = getDefaultCollectionName(plan, fileName);
    await commitImport(runtime, plan, { kind: 'fileGroups', defaultName });

    expect(runtime.store.targets.getValue()).toMatchObject([{ name: 'Hut', collectionId: null }]);
  },
);

test('reports a shifted row that is far from all others', async () => {
  const { plan } = await chooseFile(
    'name,lat,lon,alt\nA,48.86,2.33,35\nCamp, 2,48.85,2.29\nB,48.88,2.34,130',
  );

  expect(plan.isolatedWaypoints).toMatchObject([{ entryNumber: 3, name: 'Camp' }]);
});
