import { flushPromises, launchRuntime, startRuntime } from '../../test/support/startRuntime';
import { addTarget } from '../store/targets';

const DRAFT = { name: 'Sunset spot', lat: 48.8867, lon: 2.3431, source: 'photo' } as const;

async function storePhoto(runtime) {
  await runtime.services.fileStorage.writeBytes('temporary/picked', Uint8Array.of(1));
  return runtime.photos.storePhoto('temporary/picked', 'jpg');
}

async function startWithPhotoTarget() {
  const { runtime, simulator } = await startRuntime();
  const target = addTarget(runtime.store, { ...DRAFT, photoUri: await storePhoto(runtime) });
  await runtime.store.flushChanges();
  return { runtime, simulator, target };
}

async function listPhotos(runtime) {
  await flushPromises();
  return runtime.services.fileStorage.listFiles('photos');
}

test('keeps a referenced photo across a restart', async () => {
  const { simulator, target } = await startWithPhotoTarget();

  expect(await listPhotos(await launchRuntime(simulator))).toEqual([target.photoUri]);
});

test('deletes a photo with its target', async () => {
  const { runtime, target } = await startWithPhotoTarget();

  runtime.store.targets.deleteEntity(target.id);

  expect(await listPhotos(runtime)).toEqual([]);
});

test('keeps a photo that another entity refers to', async () => {
  const { runtime, target } = await startWithPhotoTarget();
  addTarget(runtime.store, { ...DRAFT, photoUri: target.photoUri });

  runtime.store.targets.deleteEntity(target.id);

  expect(await listPhotos(runtime)).toEqual([target.photoUri]);
});

test('keeps a photo until the deletion of its target is on disk', async () => {
  const { runtime, simulator, target } = await startWithPhotoTarget();
  simulator.setState({ isDiskFull: true });

  runtime.store.targets.deleteEntity(target.id);
  expect(await listPhotos(runtime)).toEqual([target.photoUri]);

  simulator.setState({ isDiskFull: false });
  await runtime.store.flushChanges();
  expect(await listPhotos(runtime)).toEqual([]);
});

test('deletes at launch a photo that no entity received', async () => {
  const { runtime, simulator } = await startRuntime();
  await storePhoto(runtime);

  expect(await listPhotos(await launchRuntime(simulator))).toEqual([]);
});

test('keeps every photo while the database is unreadable', async () => {
  const { simulator, target } = await startWithPhotoTarget();
  simulator.setState({ isDatabaseUnreadable: true });

  expect(await listPhotos(await launchRuntime(simulator))).toEqual([target.photoUri]);
});
