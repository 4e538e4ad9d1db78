import { createElementFile } from '../../../../test/support/data/satelliteElements';
import { flushPromises, launchRuntime, startRuntime } from '../../../../test/support/startRuntime';
import { summarizeElements } from '../../../core/astronomy/satellites/elementAge';
import { MS_PER_DAY, MS_PER_HOUR } from '../../../core/units/time';

function waitForSatellites({ satelliteCatalog: { satellites } }) {
  return satellites.getValue() ?? new Promise((resolve) => satellites.subscribe(resolve));
}

function importFile({ simulator, runtime }, file = createElementFile()) {
  simulator.filesToPick.push(file);
  return runtime.satelliteCatalog.importPickedFile();
}

test('sends no request to load the catalogue', async () => {
  const { simulator, runtime } = await startRuntime();

  await waitForSatellites(runtime);

  expect(simulator.getEventDetails('satelliteRequest')).toEqual([]);
});

test('an update makes the elements fresh', async () => {
  const { simulator, runtime } = await startRuntime();

  await runtime.satelliteCatalog.downloadUpdate();

  expect(
    summarizeElements(await waitForSatellites(runtime), simulator.getUnixTimeMs()),
  ).toMatchObject({ freshness: 'fresh', expiredCount: 0 });
});

test('imported elements survive a restart', async () => {
  const phone = await startRuntime();
  const { satellites } = await importFile(phone);

  const runtime = await launchRuntime(phone.simulator);

  expect(await waitForSatellites(runtime)).toContainEqual(satellites[0]);
});

test('an update keeps an imported satellite that it does not contain', async () => {
  const phone = await startRuntime();
  const { satellites } = await importFile(phone, createElementFile({ NORAD_CAT_ID: 100_001 }));

  await phone.runtime.satelliteCatalog.downloadUpdate();

  expect(await waitForSatellites(phone.runtime)).toContain(satellites[0]);
});

test('two simultaneous updates send one request', async () => {
  const { simulator, runtime } = await startRuntime();

  await Promise.all([
    runtime.satelliteCatalog.downloadUpdate(),
    runtime.satelliteCatalog.downloadUpdate(),
  ]);

  expect(simulator.getEventDetails('satelliteRequest')).toHaveLength(1);
});

test.each(['success', 'rate_limited', 'http_error'])(
  'sends no request for two hours after %s, across a restart',
  async (satelliteDownloadOutcome) => {
    const { simulator, runtime } = await startRuntime({ satelliteDownloadOutcome });
    await runtime.satelliteCatalog.downloadUpdate();
    await flushPromises();
    simulator.skipTime(1.9 * MS_PER_HOUR);

    const { satelliteCatalog } = await launchRuntime(simulator);

    expect((await satelliteCatalog.downloadUpdate()).status).toBe('too_soon');
  },
);

test.each([
  ['two hours later', 2 * MS_PER_HOUR],
  ['after the clock is set back', -MS_PER_DAY],
])('updates again %s', async (_name, shiftMs) => {
  const { simulator, runtime } = await startRuntime();
  await runtime.satelliteCatalog.downloadUpdate();

  simulator.setUnixTime(simulator.getUnixTimeMs() + shiftMs);

  expect((await runtime.satelliteCatalog.downloadUpdate()).status).toBe('stored');
});

test('a request that found no connection can be repeated at once', async () => {
  const { simulator, runtime } = await startRuntime({ isAirplaneMode: true });
  await runtime.satelliteCatalog.downloadUpdate();

  simulator.setState({ isAirplaneMode: false });

  expect((await runtime.satelliteCatalog.downloadUpdate()).status).toBe('stored');
});

test.each([
  ['truncated', 'invalid_response'],
  ['timeout', 'timeout'],
  ['rate_limited', 'rate_limited'],
])('a %s download keeps the last valid set', async (satelliteDownloadOutcome, expectedStatus) => {
  const phone = await startRuntime({ satelliteDownloadOutcome });
  await importFile(phone);
  const expected = await waitForSatellites(phone.runtime);

  const { status } = await phone.runtime.satelliteCatalog.downloadUpdate();

  expect(status).toBe(expectedStatus);
  expect(await waitForSatellites(await launchRuntime(phone.simulator))).toEqual(expected);
});

test('a full disk rejects the update and keeps the last valid set', async () => {
  const phone = await startRuntime();
  await importFile(phone);
  const expected = await waitForSatellites(phone.runtime);
  phone.simulator.setState({ isDiskFull: true });

  await expect(phone.runtime.satelliteCatalog.downloadUpdate()).rejects.toThrow();

  expect(await waitForSatellites(phone.runtime)).toBe(expected);
});

test('a retry after a full disk stores the download without another request', async () => {
  const { simulator, runtime } = await startRuntime();
  simulator.setState({ isDiskFull: true });
  await expect(runtime.satelliteCatalog.downloadUpdate()).rejects.toThrow();
  simulator.setState({ isDiskFull: false });

  const { status } = await runtime.satelliteCatalog.downloadUpdate();

  expect(status).toBe('stored');
  expect(simulator.getEventDetails('satelliteRequest')).toHaveLength(1);
});

test('deleting the stored elements restores the bundled ones', async () => {
  const phone = await startRuntime();
  const expected = await waitForSatellites(phone.runtime);
  await importFile(phone);

  await phone.runtime.satelliteCatalog.deleteStoredElements();

  expect(await waitForSatellites(await launchRuntime(phone.simulator))).toEqual(expected);
});
