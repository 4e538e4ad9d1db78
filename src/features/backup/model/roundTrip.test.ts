import fc from 'fast-check';

import {
  CORRECTION_SOURCE,
  exportBackup,
  openBackup,
  PASSPHRASE,
  readUserData,
  restoreBackup,
  startEmptyPhone,
  startPopulatedPhone,
  storePhoto,
} from '../../../../test/support/scenarios/backupScenario';
import { launchRuntime } from '../../../../test/support/startRuntime';
import { completeWork } from '../../../core/state/SlicedWork';
import { addCollection } from '../../../store/collections';
import { addMeasurement } from '../../../store/measurements';
import { THEME_SETTINGS } from '../../../store/settings';
import { addTarget, TARGET_COLOURS, TARGET_SOURCES } from '../../../store/targets';
import { putTrack } from '../../../store/tracks';
import { readCasterPassword } from '../../gnss/model/casterPassword';
import { planTrackImport } from '../../track/model/planTrackImport';

/** Adding 0 turns -0, which JSON cannot hold, into 0. */
const createNumberArbitrary = (min, max) =>
  fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const nameArbitrary = fc
  .string({ unit: 'binary', maxLength: 20 })
  .map((text) => text.trim())
  .filter(Boolean);

const storeArbitrary = fc.record({
  theme: fc.constantFrom(...THEME_SETTINGS),
  targets: fc.array(
    fc.record({
      name: nameArbitrary,
      note: fc.string({ unit: 'binary' }),
      lat: createNumberArbitrary(-90, 90),
      lon: createNumberArbitrary(-180, 180),
      alt: fc.option(createNumberArbitrary(-400, 9000)),
      source: fc.constantFrom(...TARGET_SOURCES),
      colour: fc.constantFrom(...TARGET_COLOURS),
      collectionName: fc.option(nameArbitrary),
      photo: fc.option(fc.uint8Array()),
    }),
  ),
  measurements: fc.array(fc.record({ name: nameArbitrary, value: createNumberArbitrary(0, 100) })),
  routes: fc.array(
    fc.record({
      name: nameArbitrary,
      points: fc.array(
        fc.record({
          lat: createNumberArbitrary(45, 46),
          lon: createNumberArbitrary(6, 7),
          alt: fc.option(createNumberArbitrary(0, 4000)),
          unixTimeMs: fc.option(fc.integer({ min: 0, max: 2e12 })),
        }),
        { minLength: 1, maxLength: 300, size: 'max' },
      ),
    }),
    { maxLength: 2 },
  ),
});

async function fillStore(runtime, { theme, targets, measurements, routes }) {
  const { store } = runtime;
  store.updateSettings({ theme });
  for (const { collectionName, photo, ...draft } of targets) {
    const photoUri = photo && (await storePhoto(runtime, photo));
    const collectionId = collectionName && addCollection(store, collectionName).id;
    addTarget(store, { ...draft, collectionId, photoUri });
  }
  measurements.forEach((draft) => addMeasurement(store, { ...draft, kind: 'distance' }));
  const context = { savedTracks: [], defaultName: '', importUnixTimeMs: 0 };
  const { newTracks } = completeWork(
    planTrackImport({ routes, tracks: [], waypoints: [] }, context),
  );
  newTracks.forEach((track) => putTrack(store, track));
  await store.flushChanges();
}

async function copyToNewPhone(source) {
  const destination = await startEmptyPhone();
  await restoreBackup(destination, await exportBackup(source));
  return destination;
}

test('a generated store is equal on the phone that restores its backup', async () => {
  const property = fc.asyncProperty(storeArbitrary, async (content) => {
    const source = await startEmptyPhone();
    await fillStore(source.runtime, content);

    const destination = await copyToNewPhone(source);

    expect(await readUserData(destination.runtime)).toEqual(await readUserData(source.runtime));
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});

test('every kind of entity is on the disk after a restore', async () => {
  const source = await startPopulatedPhone();

  const { simulator } = await copyToNewPhone(source);

  const expected = await readUserData(source.runtime);
  expect(await readUserData(await launchRuntime(simulator))).toEqual(expected);
});

test('restores a photo that spans several chunks', async () => {
  const source = await startPopulatedPhone();
  const photoUri = await storePhoto(source.runtime, Buffer.alloc(1_200_000, 'seventeen letters'));
  source.runtime.store.targets.updateEntity('louvre', { photoUri });

  const destination = await copyToNewPhone(source);

  expect(await readUserData(destination.runtime)).toEqual(await readUserData(source.runtime));
});

test.each([
  ['decomposed accents', PASSPHRASE, PASSPHRASE.normalize('NFD')],
  ['an Arabic ligature', 'سلام على الطريق', 'س\uFEFCم على الطريق'],
  ['a curly apostrophe', "l'été au col", 'l’été au col'],
  ['straight punctuation', '“it’s”—mine', `"it's"--mine`],
  ['a trailing space', PASSPHRASE, `${PASSPHRASE} `],
])('accepts the passphrase typed with %s', async (_name, passphrase, typedPassphrase) => {
  const phone = await startEmptyPhone();

  const session = await openBackup(phone, await exportBackup(phone, passphrase), typedPassphrase);

  expect(session.state.getValue().status).toBe('opened');
});

test.each(['l’été au col', "l'été au col"])(
  'opens a backup whose passphrase was not folded with %s',
  async (typedPassphrase) => {
    const phone = await startEmptyPhone();
    const { cryptography } = phone.runtime.services;
    const { deriveKey } = cryptography;
    jest
      .spyOn(cryptography, 'deriveKey')
      .mockImplementationOnce((_foldedBytes, ...parameters) =>
        deriveKey(new TextEncoder().encode('l’été au col'), ...parameters),
      );
    const file = await exportBackup(phone);

    const session = await openBackup(phone, file, typedPassphrase);

    expect(session.state.getValue().status).toBe('opened');
  },
);

test('a new phone keeps its language and gets the other settings', async () => {
  const source = await startPopulatedPhone();
  source.runtime.store.updateSettings({ language: 'fr', coordinateFormat: 'utm' });

  const { runtime } = await copyToNewPhone(source);

  expect(runtime.store.settings.getValue()).toMatchObject({
    language: 'en',
    coordinateFormat: 'utm',
  });
});

test('a restored target is not marked as synced to the watch', async () => {
  const source = await startPopulatedPhone();
  source.runtime.store.targets.updateEntity('hotel', { syncedToWatch: true });

  const { runtime } = await copyToNewPhone(source);

  expect(runtime.store.targets.getEntity('hotel').syncedToWatch).toBe(false);
});

test('a restored correction source is disabled, uses TLS and sends no position', async () => {
  const source = await startEmptyPhone();
  const consents = { enabled: true, usesTls: false, sendsPosition: true };
  source.runtime.store.correctionSource.setValue({ ...CORRECTION_SOURCE, ...consents });

  const { runtime } = await copyToNewPhone(source);

  const expected = { enabled: false, usesTls: true, sendsPosition: false };
  expect(runtime.store.correctionSource.getValue()).toMatchObject(expected);
});

test('a restored external receiver is disabled', async () => {
  const source = await startEmptyPhone();
  source.runtime.store.externalReceiver.setValue({ enabled: true, host: '127.0.0.1', port: 2948 });

  const { runtime } = await copyToNewPhone(source);

  expect(runtime.store.externalReceiver.getValue().enabled).toBe(false);
});

test('the caster password is not in the backup', async () => {
  const phone = await startEmptyPhone();
  await phone.runtime.gnss.saveCorrectionSource(CORRECTION_SOURCE, 'centimetre');

  const session = await openBackup(phone, await exportBackup(phone));

  const manifestText = JSON.stringify(session.state.getValue().content.manifest);
  expect(manifestText).toContain(CORRECTION_SOURCE.host);
  expect(manifestText).not.toContain('centimetre');
});

test('a restored host does not get the password that is stored for another host', async () => {
  const file = await exportBackup(await startPopulatedPhone());
  const phone = await startEmptyPhone();
  const { gnss, services, store } = phone.runtime;
  await gnss.saveCorrectionSource({ ...CORRECTION_SOURCE, host: 'own.example.org' }, 'centimetre');

  await restoreBackup(phone, file);

  expect(await readCasterPassword(services.secretStorage, store.correctionSource.getValue())).toBe(
    '',
  );
});

test('a restore keeps the calibration of the phone that restores', async () => {
  const [source, destination] = [await startPopulatedPhone(), await startEmptyPhone()];
  source.runtime.store.rulerCalibration.setValue({ pxPerMm: 16 });
  destination.runtime.store.rulerCalibration.setValue({ pxPerMm: 18 });

  await restoreBackup(destination, await exportBackup(source));

  expect(destination.runtime.store.rulerCalibration.getValue()).toEqual({ pxPerMm: 18 });
});
