import { startGnss } from '../../../../test/support/scenarios/startGnss';
import { flushPromises } from '../../../../test/support/startRuntime';

async function startWithoutEphemerides(state = {}, utcHour = 12) {
  const gnss = await startGnss({ hasNavigationMessages: false, ...state });
  gnss.simulator.setUnixTime(Date.UTC(2028, 0, 1, utcHour, 10));
  await gnss.advanceSeconds(2);
  return gnss;
}

test('sends no request by itself', async () => {
  const { getState, simulator } = await startWithoutEphemerides();
  expect(getState().noSolutionReason).toBe('no_ephemeris');
  expect(simulator.getEventDetails('ephemerisRequest')).toEqual([]);
});

test('gives a solution to a phone without navigation messages', async () => {
  const { runtime, advanceSeconds, getState } = await startWithoutEphemerides();
  await runtime.gnss.downloadEphemerides();
  await advanceSeconds(3);
  expect(getState()).toMatchObject({
    solution: { fixType: 'single' },
    capabilities: { navigationMessages: null },
  });
});

test('caches a download that ends after the session', async () => {
  const { runtime, simulator, advanceSeconds, getState } = await startWithoutEphemerides();
  simulator.setState({ isForeground: false });
  await runtime.gnss.downloadEphemerides();
  simulator.setState({ isForeground: true });
  await advanceSeconds(3);
  expect(getState().solution).not.toBeNull();
});

test('sends one request for a double tap', async () => {
  const { runtime, simulator } = await startWithoutEphemerides();
  await Promise.all([runtime.gnss.downloadEphemerides(), runtime.gnss.downloadEphemerides()]);
  expect(simulator.getEventDetails('ephemerisRequest')).toEqual(['2028-01-01']);
});

test('also requests the previous day just after midnight UTC', async () => {
  const { runtime, simulator } = await startWithoutEphemerides({}, 0);
  await runtime.gnss.downloadEphemerides();
  expect(simulator.getEventDetails('ephemerisRequest')).toEqual(['2028-01-01', '2027-12-31']);
});

test.each([
  ['unreachable', { isAirplaneMode: true }],
  ['http_error', { ephemerisDownloadOutcome: 'http_error' }],
  ['corrupted', { ephemerisDownloadOutcome: 'truncated' }],
  ['outdated', { ephemerisDownloadOutcome: 'outdated' }],
])('reports %s', async (expected, state) => {
  const { runtime } = await startWithoutEphemerides(state);
  await runtime.gnss.downloadEphemerides();
  expect(runtime.gnss.ephemerisDownload.getValue()).toBe(expected);
});

test('does not cache a download that ends after a deletion', async () => {
  const { runtime } = await startWithoutEphemerides();
  await Promise.all([runtime.gnss.downloadEphemerides(), runtime.gnss.deleteData()]);
  await flushPromises();
  expect(await runtime.services.fileStorage.listFiles('gnss')).toEqual([]);
});
