import {
  CORRECTION_SOURCE,
  exportBackup,
  listStoredFiles,
  readUserData,
  restoreBackup,
  startEmptyPhone,
  startPopulatedPhone,
  startRecordingPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { walkSteps } from '../../../../test/support/scenarios/startTrack';
import { addCollection, sortCollections } from '../../../store/collections';
import { addTarget, updateTarget } from '../../../store/targets';
import { loadTrack } from '../../track/model/loadTrack';

const DRAFT = { name: 'Refuge', lat: 45.85, lon: 6.83, source: 'coords' };

let sampleFile;

beforeAll(async () => {
  sampleFile = await exportBackup(await startPopulatedPhone());
});

async function startPhoneWithEditedHotel() {
  const phone = await startPopulatedPhone();
  phone.simulator.skipTime(60_000);
  updateTarget(phone.runtime.store, 'hotel', { name: 'Edited hotel' });
  return phone;
}

describe('merge', () => {
  test('keeps a target that is only on the phone', async () => {
    const phone = await startEmptyPhone();
    const target = addTarget(phone.runtime.store, DRAFT);

    await restoreBackup(phone, sampleFile, 'merge');

    expect(phone.runtime.store.targets.getValue()).toHaveLength(7);
    expect(phone.runtime.store.targets.getEntity(target.id)).toEqual(target);
  });

  test('changes nothing when the phone has all of the backup', async () => {
    const phone = await startPopulatedPhone();
    const expected = await readUserData(phone.runtime);

    expect((await restoreBackup(phone, sampleFile, 'merge')).status).toBe('restored');

    expect(await readUserData(phone.runtime)).toEqual(expected);
  });

  test('keeps a later edit on the phone', async () => {
    const phone = await startPhoneWithEditedHotel();

    await restoreBackup(phone, sampleFile, 'merge');

    expect(phone.runtime.store.targets.getEntity('hotel').name).toBe('Edited hotel');
  });

  test('takes a later edit from the backup', async () => {
    const phone = await startPopulatedPhone();

    await restoreBackup(phone, await exportBackup(await startPhoneWithEditedHotel()), 'merge');

    expect(phone.runtime.store.targets.getEntity('hotel').name).toBe('Edited hotel');
  });

  test('puts targets into the collection of the same name', async () => {
    const phone = await startEmptyPhone();
    const collection = addCollection(phone.runtime.store, 'EVERYDAY');

    await restoreBackup(phone, sampleFile, 'merge');

    expect(phone.runtime.store.targets.getEntity('hotel').collectionId).toBe(collection.id);
  });

  test('adds new collections after those of the phone', async () => {
    const phone = await startEmptyPhone();
    const { store } = phone.runtime;
    ['Alps', 'Coast'].forEach((name) => addCollection(store, name));

    await restoreBackup(phone, sampleFile, 'merge');

    const names = sortCollections(store.collections.getValue()).map(({ name }) => name);
    expect(names).toEqual(['Alps', 'Coast', 'Everyday', 'Paris weekend']);
  });

  test('keeps the settings of the phone', async () => {
    const phone = await startEmptyPhone();

    await restoreBackup(phone, sampleFile, 'merge');

    expect(phone.runtime.store.settings.getValue().theme).toBe('dark');
  });

  test('adds a correction source when the phone has none', async () => {
    const phone = await startEmptyPhone();

    await restoreBackup(phone, sampleFile, 'merge');

    expect(phone.runtime.store.correctionSource.getValue()).toEqual(CORRECTION_SOURCE);
  });

  test('completes a track that an earlier backup held in part', async () => {
    const [source, phone] = [await startRecordingPhone(), await startEmptyPhone()];
    await restoreBackup(phone, await exportBackup(source));
    walkSteps(source.simulator, 10);
    source.runtime.track.stopTrack();

    await restoreBackup(phone, await exportBackup(source), 'merge');

    expect(await readUserData(phone.runtime)).toEqual(await readUserData(source.runtime));
  });
});

describe('replace', () => {
  test('deletes the entities and trails that are not in the backup', async () => {
    const [source, phone] = [await startEmptyPhone(), await startPopulatedPhone()];
    addTarget(source.runtime.store, DRAFT);

    await restoreBackup(phone, await exportBackup(source));

    expect(await readUserData(phone.runtime)).toEqual(await readUserData(source.runtime));
  });

  test('deletes the photos of the replaced entities', async () => {
    const phone = await startPopulatedPhone();

    await restoreBackup(phone, await exportBackup(await startEmptyPhone()));

    expect(await listStoredFiles(phone.simulator, 'photos')).toEqual([]);
  });

  test('keeps the points that the active track gained since the backup', async () => {
    const phone = await startRecordingPhone();
    const file = await exportBackup(phone);
    walkSteps(phone.simulator, 10);
    const { id } = phone.runtime.track.getActiveTrack().getMetadata();

    await restoreBackup(phone, file);
    phone.runtime.track.stopTrack();

    expect((await loadTrack(phone.runtime, id)).metadata.steps).toBe(20);
  });
});
