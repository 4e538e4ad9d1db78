import fc from 'fast-check';

import { encodeBackupFile } from '../../../../test/support/data/encodeBackupFile';
import {
  listStoredFiles,
  openBackup,
  PASSPHRASE,
  readUserData,
  restoreBackup,
  startEmptyPhone,
  startPopulatedPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { HEADER_BYTE_COUNT } from '../../../core/backup/BackupHeader';
import { readBackupTables, readBackupValues } from '../../../store/backupSchema';
import { readChunks } from '../../../store/trackChunks';
import { deleteTrack } from '../../../store/tracks';

/** Of `encodeBackupFile`, with its tag. */
const STORED_CHUNK_BYTE_COUNT = 1040;

let manifestText;
let trailChunks;
let validFile;
/** No test that uses this phone changes its data. */
let phone;

beforeAll(async () => {
  phone = await startPopulatedPhone();
  const { services, store } = (await startPopulatedPhone()).runtime;
  ['sample-track-market', 'sample-track-river'].forEach((id) => deleteTrack(store, id));
  manifestText = JSON.stringify({
    createdAt: store.createTimestamp(),
    tables: readBackupTables(store),
    values: readBackupValues(store),
  });
  const chunks = await readChunks(services.database, store, 'sample-track-car-park');
  trailChunks = chunks.map(({ bytes }) => bytes);
  validFile = encodeBackupFile(listEntries(manifestText));
});

function listEntries(manifestJson) {
  return [manifestJson, ...trailChunks, 'first photo', 'second photo'];
}

function createEditedFile(editManifest) {
  const manifest = JSON.parse(manifestText);
  editManifest({ ...manifest, ...manifest.tables });
  return encodeBackupFile(listEntries(JSON.stringify(manifest)));
}

async function getFailureCode(file) {
  return (await restoreBackup(phone, { name: 'test.navbackup', ...file })).failure?.code;
}

function swapChunks(bytes, chunkIndex) {
  const [start, middle, end] = [0, 1, 2].map(
    (offset) => HEADER_BYTE_COUNT + (chunkIndex + offset) * STORED_CHUNK_BYTE_COUNT,
  );
  const ranges = [[0, start], [middle, end], [start, middle], [end]];
  return Buffer.concat(ranges.map((range) => bytes.subarray(...range)));
}

function createCorruptionArbitrary(bytes) {
  const offsets = fc.oneof(fc.nat(HEADER_BYTE_COUNT - 1), fc.nat(bytes.length - 1));
  const edits = fc.tuple(offsets, fc.integer({ min: 1, max: 255 }));
  const spliceBytes = (offset, deletedCount, insertedBytes) =>
    Buffer.concat([
      bytes.subarray(0, offset),
      insertedBytes,
      bytes.subarray(offset + deletedCount),
    ]);
  return fc.oneof(
    edits.map(([offset, mask]) => bytes.with(offset, bytes[offset] ^ mask)),
    edits.map(([offset, count]) => spliceBytes(offset, count, Buffer.alloc(0))),
    edits.map(([offset, count]) => spliceBytes(offset + 1, 0, Buffer.alloc(count))),
    offsets.map((offset) => bytes.subarray(0, offset)),
    fc.nat(4).map((chunkIndex) => swapChunks(bytes, chunkIndex)),
  );
}

test('restores a file of an independent writer', async () => {
  const emptyPhone = await startEmptyPhone();

  await restoreBackup(emptyPhone, validFile);

  expect(emptyPhone.runtime.store.tracks.getValue()).toMatchObject([{ name: 'Station car park' }]);
});

test('1,000 seeded corruptions are refused and leave the disk and the store unchanged', async () => {
  const readState = async () => [
    await readUserData(phone.runtime),
    await phone.simulator.host.disk.listKeys(),
  ];
  const expected = await readState();
  const arbitrary = fc.noBias(createCorruptionArbitrary(validFile.bytes));

  const codes = new Set();
  for (const bytes of fc.sample(arbitrary, { seed: 11, numRuns: 1000 })) {
    codes.add(await getFailureCode({ bytes }));
  }

  expect(codes).toEqual(new Set(['corrupted', 'unsupported_format', 'truncated']));
  expect(await readState()).toEqual(expected);
});

test('a wrong passphrase can be corrected without choosing the file again', async () => {
  const session = await openBackup(await startEmptyPhone(), validFile, 'another passphrase');
  expect(session.state.getValue()).toMatchObject({ wrongPassphrase: 'another passphrase' });

  await session.unlockFile(PASSPHRASE);

  expect(session.state.getValue().status).toBe('opened');
});

test.each([
  ['an empty file', () => new Uint8Array(0), 'unsupported_format'],
  ['a GPX file', () => Buffer.from('<gpx version="1.1"></gpx>'), 'unsupported_format'],
  ['a file without its last byte', (bytes) => bytes.subarray(0, -1), 'truncated'],
  ['a file that ends in the header', (bytes) => bytes.subarray(0, 40), 'truncated'],
  ['an altered salt', (bytes) => bytes.with(30, 0), 'corrupted'],
  ['an altered version', (bytes) => bytes.with(9, 2), 'corrupted'],
  ['an altered last chunk', (bytes) => bytes.with(-20, bytes.at(-20) ^ 1), 'corrupted'],
])('classifies %s', async (_name, alterBytes, expected) => {
  expect(await getFailureCode({ bytes: alterBytes(validFile.bytes) })).toBe(expected);
});

test('reports a newer version', async () => {
  expect(await getFailureCode(encodeBackupFile([], { version: 2 }))).toBe('unsupported_version');
});

test.each([
  { costLog2: 16 },
  { costLog2: 30 },
  { blockSize: 255 },
  { parallelization: 0 },
  { parallelization: 255 },
  { chunkSizeLog2: 31 },
])('refuses the header parameter %j', async (parameter) => {
  const file = encodeBackupFile(listEntries(manifestText), parameter);

  expect(await getFailureCode(file)).toBe('invalid_content');
});

test.each([
  ['a latitude of 91', ({ targets }) => (targets[0].lat = 91)],
  ['a null record', ({ targets }) => (targets[0] = null)],
  ['a repeated ID', ({ targets }) => (targets[0].id = targets[2].id)],
  ['the ID __proto__', ({ targets }) => (targets[0].id = '__proto__')],
  ['a photo outside photos/', ({ targets }) => (targets[1].photoUri = 'photos/../toolkit.sqlite')],
  ['a missing table', ({ tables }) => delete tables.collections],
  ['an unknown theme', ({ values }) => (values.settings.theme = 'sepia')],
  ['missing settings', ({ values }) => delete values.settings],
  ['a host with a line break', ({ values }) => (values.correctionSource.host = 'a\r\nb')],
  ['an unfinished track', ({ tracks }) => (tracks[0].state = 'recording')],
  ['a wrong point count', ({ tracks }) => (tracks[0].pointCount += 1)],
  ['a checkpoint of no track', ({ checkpoints }) => (checkpoints[0].sessionId = 'absent')],
  ['a checkpoint after the last point', ({ checkpoints }) => (checkpoints[0].pointRef = 9999)],
  ['a photo that has no entry', ({ targets }) => (targets[0].photoUri = 'photos/absent.jpg')],
  ['an entry that has no photo', ({ targets }) => (targets[1].photoUri = null)],
])('refuses an authentic file with %s', async (_name, editManifest) => {
  expect(await getFailureCode(createEditedFile(editManifest))).toBe('invalid_content');
});

test.each([
  ['is not JSON', (text) => text.slice(1)],
  ['is null', () => 'null'],
  ['has an infinite number', (text) => text.replace('"alt":35', '"alt":1e999')],
])('refuses a manifest that %s', async (_name, editText) => {
  const file = encodeBackupFile(listEntries(editText(manifestText)));

  expect(await getFailureCode(file)).toBe('invalid_content');
});

test('refuses a trail chunk that does not decode', async () => {
  const file = encodeBackupFile(listEntries(manifestText).with(1, 'not a trail'));

  expect(await getFailureCode(file)).toBe('invalid_content');
});

test('a file cannot set a value that belongs to the device', async () => {
  const emptyPhone = await startEmptyPhone();
  const file = createEditedFile(({ values }) => (values.hasAcceptedArNotice = true));

  expect((await restoreBackup(emptyPhone, file)).status).toBe('restored');

  expect(emptyPhone.runtime.store.hasAcceptedArNotice.getValue()).toBe(false);
});

test('a setting that the file lacks gets its default', async () => {
  const emptyPhone = await startEmptyPhone();
  emptyPhone.runtime.store.updateSettings({ theme: 'night' });
  const file = createEditedFile(({ values }) => delete values.settings.theme);

  await restoreBackup(emptyPhone, file);

  expect(emptyPhone.runtime.store.settings.getValue()).toMatchObject({
    theme: 'dark',
    units: 'imperial',
  });
});

test('a restore leaves no temporary file', async () => {
  const emptyPhone = await startEmptyPhone();

  await restoreBackup(emptyPhone, validFile);

  expect(await listStoredFiles(emptyPhone.simulator, 'temporary')).toEqual([]);
});

test('closing the session at the preview deletes the decrypted photos', async () => {
  const session = await openBackup(phone, validFile);
  expect(await listStoredFiles(phone.simulator, 'temporary')).toHaveLength(2);

  await session.closeSession();

  expect(await listStoredFiles(phone.simulator, 'temporary')).toEqual([]);
});
