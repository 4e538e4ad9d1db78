import {
  exportBackup,
  listStoredFiles,
  openBackup,
  PASSPHRASE,
  restoreBackup,
  startEmptyPhone,
  startPopulatedPhone,
  startRecordingPhone,
} from '../../../../test/support/scenarios/backupScenario';
import { waitUntilOpened, walkSteps } from '../../../../test/support/scenarios/startTrack';
import { decodeHeader } from '../../../core/backup/BackupHeader';
import { loadTrack } from '../../track/model/loadTrack';
import { ExportSession } from './ExportSession';

async function runExport({ runtime }) {
  const session = new ExportSession(runtime);
  await session.exportBackup(PASSPHRASE);
  return session.state.getValue();
}

test('the header demands scrypt with a cost of 2^17', async () => {
  const { bytes } = await exportBackup(await startEmptyPhone());

  expect(decodeHeader(bytes).scrypt).toEqual({ cost: 131_072, blockSize: 8, parallelization: 1 });
});

test('each backup has its own salt', async () => {
  const phone = await startEmptyPhone();

  const [first, second] = [await exportBackup(phone), await exportBackup(phone)];

  expect(decodeHeader(first.bytes).salt).not.toEqual(decodeHeader(second.bytes).salt);
});

test('the file contains no name or photo in plaintext', async () => {
  const { bytes } = await exportBackup(await startPopulatedPhone());

  expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/Eiffel Tower|hotel photo/);
});

async function deliverBackup(method, simulatorState = {}) {
  const { runtime, simulator } = await startEmptyPhone();
  const session = new ExportSession(runtime);
  await session.exportBackup(PASSPHRASE);
  simulator.setState(simulatorState);
  await session.deliverBackup(method);
  const getOutcome = () => ({
    status: session.state.getValue().status,
    isRecorded: runtime.store.lastBackupTimeMs.getValue() === simulator.getUnixTimeMs(),
  });
  return { session, getOutcome };
}

test.each([
  ['share', {}, { status: 'sent', isRecorded: true }],
  ['share', { shareOutcome: 'cancelled' }, { status: 'written', isRecorded: false }],
  ['share', { shareOutcome: 'unknown' }, { status: 'unconfirmed', isRecorded: false }],
  ['save', {}, { status: 'saved', isRecorded: true }],
  ['save', { cancelsSaving: true }, { status: 'written', isRecorded: false }],
  ['save', { isDiskFull: true }, { status: 'failed', isRecorded: false }],
])('the method %s with %j ends as %j', async (method, simulatorState, expected) => {
  const { getOutcome } = await deliverBackup(method, simulatorState);

  expect(getOutcome()).toEqual(expected);
});

test.each([
  [true, { status: 'sent', isRecorded: true }],
  [false, { status: 'written', isRecorded: false }],
])('the answer %s resolves an unconfirmed delivery as %j', async (wasSent, expected) => {
  const { session, getOutcome } = await deliverBackup('share', { shareOutcome: 'unknown' });

  session.resolveDelivery(wasSent);

  expect(getOutcome()).toEqual(expected);
});

test('reports a disk that fills up', async () => {
  const phone = await startPopulatedPhone();
  const error = new Error('write failed: ENOSPC (No space left on device)');
  jest.spyOn(phone.runtime.services.fileStorage, 'appendBytes').mockRejectedValue(error);

  expect((await runExport(phone)).failure.code).toBe('disk_full');
});

test('deletes the partial file when the disk fills up', async () => {
  const phone = await startPopulatedPhone();
  const error = new Error('write failed: ENOSPC (No space left on device)');
  jest.spyOn(phone.runtime.services.fileStorage, 'appendBytes').mockRejectedValue(error);

  await runExport(phone);

  expect(await listStoredFiles(phone.simulator, 'temporary')).toEqual([]);
});

test('a cancelled export shares nothing', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  const session = new ExportSession(runtime);
  session.progress.subscribe(() => session.cancelExport());

  await session.exportBackup(PASSPHRASE);
  await session.deliverBackup('share');

  expect(simulator.sharedFiles).toEqual([]);
});

test('a cancelled export leaves no file', async () => {
  const { runtime, simulator } = await startPopulatedPhone();
  const session = new ExportSession(runtime);
  session.progress.subscribe(() => session.cancelExport());

  await session.exportBackup(PASSPHRASE);

  expect(await listStoredFiles(simulator, 'temporary')).toEqual([]);
});

test('refuses photos that would make the file larger than 2 GB', async () => {
  const phone = await startPopulatedPhone();
  jest.spyOn(phone.runtime.services.fileStorage, 'getByteCount').mockResolvedValue(1e9);

  expect((await runExport(phone)).failure.code).toBe('too_large');
});

test('names a track whose points are corrupted', async () => {
  const phone = await startPopulatedPhone();
  await phone.runtime.services.database.executeQuery(
    "UPDATE trail_chunks SET bytes = x'01' WHERE session_id = 'sample-track-river'",
  );

  expect((await runExport(phone)).failure.recordName).toBe('River loop');
});

test('a target whose photo file is missing is exported without a photo', async () => {
  const phone = await startPopulatedPhone();
  const { services, store } = phone.runtime;
  await services.fileStorage.deletePath(store.targets.getEntity('hotel').photoUri);

  const session = await openBackup(phone, await exportBackup(phone));

  const { targets } = session.state.getValue().content.manifest.tables;
  expect(targets.find(({ id }) => id === 'hotel').photoUri).toBeNull();
});

test('a track that is recording restores as a finished track with its points', async () => {
  const source = await startRecordingPhone();
  const destination = await startEmptyPhone();
  const activeTrack = source.runtime.track.getActiveTrack();

  await restoreBackup(destination, await exportBackup(source));

  const { metadata, trail } = await loadTrack(destination.runtime, activeTrack.getMetadata().id);
  expect(metadata).toMatchObject({ state: 'finished', steps: 10 });
  expect(trail.getPointCount()).toBe(activeTrack.trail.getPointCount());
});

test('a walk along a saved track restores without the copy that guides it', async () => {
  const [source, destination] = [await startRecordingPhone(), await startEmptyPhone()];
  const { store, track } = source.runtime;
  track.stopTrack();
  track.followTrack(store.tracks.getValue()[0].id, 'to_end');
  await waitUntilOpened(source.runtime);
  source.simulator.advanceTime(4000);
  walkSteps(source.simulator, 8, 90);

  await restoreBackup(destination, await exportBackup(source));

  expect(destination.runtime.store.tracks.getValue()).toMatchObject([{ steps: 10 }, { steps: 8 }]);
});

test('a recording continues after an export', async () => {
  const phone = await startRecordingPhone();
  await exportBackup(phone);

  walkSteps(phone.simulator, 10);
  phone.runtime.track.stopTrack();

  expect(phone.runtime.store.tracks.getValue()).toMatchObject([{ steps: 20 }]);
});
