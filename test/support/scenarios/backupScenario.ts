import nodeCrypto from 'node:crypto';

import { loadSampleData } from '../../../dev/sample-data/loadSampleData';
import type { NamedFile } from '../../../dev/simulator/SimulatorHost';
import { ExportSession } from '../../../src/features/backup/model/ExportSession';
import { RestoreSession } from '../../../src/features/backup/model/RestoreSession';
import { createCryptography } from '../../../src/native/storage/createCryptography';
import { readBackupTables, readBackupValues } from '../../../src/store/backupSchema';
import { flushPromises, startRuntime } from '../startRuntime';
import { startTrack, walkSteps } from './startTrack';

export const PASSPHRASE = 'crème brûlée à Chamonix';

export const CORRECTION_SOURCE = {
  enabled: false,
  host: 'caster.example.org',
  port: 443,
  mountpoint: 'PARIS01',
  user: 'field-team',
  usesTls: true,
  sendsPosition: false,
  ephemerisMountpoint: 'ORBITS',
};

export const NODE_CRYPTOGRAPHY = createCryptography(() => nodeCrypto);

/** Derives every key at a cost of 2, whatever the header states. */
const FAST_CRYPTOGRAPHY = {
  ...NODE_CRYPTOGRAPHY,
  deriveKey: (password, salt, byteCount, parameters) =>
    NODE_CRYPTOGRAPHY.deriveKey(password, salt, byteCount, { ...parameters, cost: 2 }),
};

export async function startEmptyPhone(cryptography = FAST_CRYPTOGRAPHY) {
  const phone = await startRuntime();
  Object.assign(phone.runtime.services.cryptography, cryptography);
  return phone;
}

export async function storePhoto({ photos, services }, bytes: Uint8Array) {
  await services.fileStorage.writeBytes('temporary/photo', bytes);
  return photos.storePhoto('temporary/photo', 'jpg');
}

/** Gives every table and value that a backup holds some content. */
async function storeEveryEntityKind(runtime) {
  const { store } = runtime;
  await loadSampleData(runtime, ['targets', 'measurements', 'tracks']);
  store.targets.updateEntity('hotel', {
    note: 'Side door after 22:00 · الباب الجانبي 🚪',
    photoUri: await storePhoto(runtime, new TextEncoder().encode('hotel photo')),
  });
  store.measurements.updateEntity('sample-measurement-0', {
    photoUri: await storePhoto(runtime, new TextEncoder().encode('rug photo')),
    photoCamera: {
      positionM: { x: 0, y: 1.4, z: 0 },
      cameraToWorld: { x: 0, y: 0, z: 0, w: 1 },
      projectionMatrix: [2, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1, -1, 0, 0, -0.2, 0],
    },
  });
  store.updateSettings({ theme: 'light', units: 'imperial', stepLengthM: 0.68 });
  store.correctionSource.setValue(CORRECTION_SOURCE);
  store.externalReceiver.setValue({ enabled: false, host: '192.168.4.1', port: 2948 });
  store.linkName.setValue('Lina');
  store.skyPlace.setValue({ name: 'Chamonix', lat: 45.9237, lon: 6.8694, unixTimeMs: 1.8e12 });
  await store.flushChanges();
}

export async function startPopulatedPhone() {
  const phone = await startEmptyPhone();
  await storeEveryEntityKind(phone.runtime);
  return phone;
}

/** Its track is recording and has 10 steps. */
export async function startRecordingPhone() {
  const phone = await startTrack();
  Object.assign(phone.runtime.services.cryptography, FAST_CRYPTOGRAPHY);
  walkSteps(phone.simulator, 10);
  return phone;
}

export async function exportBackup({ runtime, simulator }, passphrase = PASSPHRASE) {
  const session = new ExportSession(runtime);
  await session.exportBackup(passphrase);
  await session.deliverBackup('share');
  if (session.state.getValue().status !== 'sent') {
    throw new Error(`The export ended as ${JSON.stringify(session.state.getValue())}`);
  }
  return simulator.sharedFiles.pop();
}

/** Takes `file` as far as the preview. */
export async function openBackup({ runtime, simulator }, file: NamedFile, passphrase = PASSPHRASE) {
  const session = new RestoreSession(runtime);
  simulator.filesToPick.push(file);
  await session.chooseFile();
  await session.unlockFile(passphrase);
  return session;
}

/** Resolves to the session's last state. */
export async function restoreBackup(phone, file: NamedFile, mode = 'replace') {
  const session = await openBackup(phone, file);
  await session.restoreBackup(mode);
  await flushPromises();
  return session.state.getValue();
}

/** The backed-up data. A photo's bytes replace its `photoUri`, which a restore changes. */
export async function readUserData({ services: { database, fileStorage }, store }) {
  async function resolvePhoto(entity) {
    const bytes = entity.photoUri && (await fileStorage.readBytes(entity.photoUri));
    return { ...entity, photoUri: bytes && Buffer.from(bytes).toString('base64') };
  }
  const tables = readBackupTables(store);
  return {
    ...tables,
    ...readBackupValues(store),
    targets: await Promise.all(tables.targets.map(resolvePhoto)),
    measurements: await Promise.all(tables.measurements.map(resolvePhoto)),
    trailChunks: await database.executeQuery(
      'SELECT session_id, chunk_index, hex(bytes) AS hex FROM trail_chunks ORDER BY 1, 2',
    ),
  };
}

/** The paths of all files below `directoryPath`, at any depth. */
export async function listStoredFiles(simulator, directoryPath: string) {
  const keys = await simulator.host.disk.listKeys();
  return keys.filter((key) => key.startsWith(`files/${directoryPath}`));
}
