import { createPhoto } from '../../../../test/support/data/createPhoto';
import { createPmtiles } from '../../../../test/support/data/createPmtiles';
import { listStoredFiles } from '../../../../test/support/scenarios/backupScenario';
import { launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { MAXIMUM_GEO_FILE_BYTE_COUNT } from '../../../core/geo-files/GeoFileError';
import { DEFERRED_DIRECTORY } from '../../../services/storage/FileStorage';
import { openFile } from './openFile';

const GPX_BYTES = Buffer.from('<gpx/>');
const { signal: ACTIVE_SIGNAL } = new AbortController();

async function startPhone({ hasCompletedOnboarding = true, ...state } = {}) {
  const { runtime, simulator } = await startRuntime();
  runtime.store.hasCompletedOnboarding.setValue(hasCompletedOnboarding);
  simulator.setState(state);
  function sendFile(name, bytes, signal = ACTIVE_SIGNAL) {
    simulator.otherApps.sendFile({ name, bytes });
    const [{ file }] = simulator.otherApps.takeRequests();
    return openFile(runtime, file, { signal });
  }
  return { simulator, sendFile };
}

test.each([
  ['places', GPX_BYTES],
  ['places', Buffer.from('PM,lat,lon')],
  ['map', createPmtiles()],
  ['backup', Buffer.from('OFFNAVBK')],
  ['photo', createPhoto().bytes],
])('detects the kind %s from the content, not from the name', async (expected, bytes) => {
  const { sendFile } = await startPhone();

  expect((await sendFile('DOC-0001.bin', bytes)).content.kind).toBe(expected);
});

test('refuses a file above the limit of its kind', async () => {
  const { sendFile } = await startPhone();

  expect(await sendFile('a.gpx', new Uint8Array(MAXIMUM_GEO_FILE_BYTE_COUNT + 1))).toEqual({
    status: 'too_large',
    maximumByteCount: MAXIMUM_GEO_FILE_BYTE_COUNT,
  });
});

test('reports a full disk', async () => {
  const { sendFile } = await startPhone({ isDiskFull: true });

  expect(await sendFile('a.gpx', GPX_BYTES)).toEqual({ status: 'disk_full' });
});

test('refuses a video, whose container is that of HEIC', async () => {
  const { sendFile } = await startPhone();

  expect(await sendFile('a.mp4', Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom'))).toEqual({
    status: 'unsupported_format',
  });
});

test('leaves no copy after a cancellation', async () => {
  const { simulator, sendFile } = await startPhone();
  const controller = new AbortController();

  const result = sendFile('a.gpx', GPX_BYTES, controller.signal);
  controller.abort();

  await expect(result).rejects.toThrow();
  expect(await listStoredFiles(simulator, 'temporary')).toEqual([]);
});

test('keeps a file from during onboarding, with its name, through a restart', async () => {
  const { simulator, sendFile } = await startPhone({ hasCompletedOnboarding: false });
  await sendFile('رحلة مكة.gpx', GPX_BYTES);

  const runtime = await launchRuntime(simulator);
  runtime.store.hasCompletedOnboarding.setValue(true);
  const [deferredPath] = await runtime.services.fileStorage.listFiles(DEFERRED_DIRECTORY);
  const { content } = await openFile(runtime, { deferredPath }, { signal: ACTIVE_SIGNAL });

  expect(content.file).toMatchObject({ name: 'رحلة مكة.gpx', byteCount: GPX_BYTES.length });
});

test('keeps the slashes of a name out of the deferred path', async () => {
  const { simulator, sendFile } = await startPhone({ hasCompletedOnboarding: false });

  await sendFile('../photos/a.gpx', GPX_BYTES);

  expect(await listStoredFiles(simulator, '')).toEqual(['files/deferred/photos a.gpx.deferred']);
});
