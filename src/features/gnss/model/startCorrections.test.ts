import { strFromU8 } from 'fflate';

import {
  SIMULATED_CASTER,
  SIMULATED_CASTER_PASSWORD,
} from '../../../../dev/simulator/gnss/simulatedServers';
import { startGnss } from '../../../../test/support/scenarios/startGnss';
import { readCasterPassword } from './casterPassword';

/** Without a view of the sky the engine has no work, so long waits are quick. */
function startIndoors(state = {}) {
  return startGnss({ hasSatelliteSignal: false, ...state });
}

function listSentLines(simulator, prefix) {
  return simulator.getEventDetails('casterRequest').filter((line) => line.startsWith(prefix));
}

function recordAttemptTimesS({ runtime, simulator }) {
  const timesS = [];
  const startMs = simulator.getMonotonicTimeMs();
  const { tcpClient } = runtime.services;
  const { openConnection } = tcpClient;
  tcpClient.openConnection = (endpoint) => {
    timesS.push((simulator.getMonotonicTimeMs() - startMs) / 1000);
    return openConnection(endpoint);
  };
  return timesS;
}

test.each([
  [1, { port: 2101, usesTls: false }],
  [2, {}],
])('streams from an NTRIP %i caster', async (_version, changes) => {
  const { advanceSeconds, getState, saveCaster } = await startIndoors();
  await saveCaster(changes);
  await advanceSeconds(2);
  expect(getState().correctionStream.status).toBe('receiving');
});

test.each([
  { failure: 'unauthorized', changes: { user: 'other' } },
  { failure: 'unknown_mountpoint', changes: { mountpoint: 'OTHER' } },
  { failure: 'unknown_mountpoint', changes: { mountpoint: 'OTHER', port: 2101, usesTls: false } },
  { failure: 'tls_handshake', changes: { port: 2101 } },
  { failure: 'certificate', state: { casterMode: 'invalidCertificate' } },
  { failure: 'unreachable', state: { isAirplaneMode: true } },
  { failure: 'timeout', state: { casterMode: 'unresponsive' }, durationS: 15 },
  {
    failure: 'no_data',
    changes: { mountpoint: 'NEAREST', port: 2101, usesTls: false },
    durationS: 15,
  },
  { failure: 'unusable_data', changes: { mountpoint: 'ORBITS' }, durationS: 75 },
])('reports $failure', async ({ failure, state, changes, durationS = 1 }) => {
  const { advanceSeconds, getState, saveCaster } = await startIndoors(state);
  await saveCaster(changes);
  await advanceSeconds(durationS);
  expect(getState().correctionStream).toMatchObject({ status: 'failed', failure });
});

test('does not repeat a request with a wrong password', async () => {
  const { advanceSeconds, saveCaster, simulator } = await startIndoors();
  await saveCaster({}, 'wrong');
  await advanceSeconds(30);
  expect(listSentLines(simulator, 'GET')).toHaveLength(1);
});

test('doubles the retry delay up to 60 s', async () => {
  const gnss = await startIndoors({ casterMode: 'down' });
  const timesS = recordAttemptTimesS(gnss);
  await gnss.saveCaster();
  await gnss.advanceSeconds(200);
  // The first attempt fails between two ticks, which extends its delay from 1 s to 2 s.
  expect(timesS).toEqual([0, 2, 4, 8, 16, 32, 64, 124, 184]);
});

test('skips the retry delay when the network returns', async () => {
  const { advanceSeconds, getState, saveCaster, simulator } = await startIndoors({
    isAirplaneMode: true,
  });
  await saveCaster();
  await advanceSeconds(80);
  simulator.setState({ isAirplaneMode: false });
  await advanceSeconds(2);
  expect(getState().correctionStream.status).toBe('receiving');
});

test.each([
  { sendsPosition: false, expectedCount: 0 },
  { sendsPosition: true, expectedCount: 2 },
])(
  'uploads $expectedCount positions in 12 s when sendsPosition is $sendsPosition',
  async ({ sendsPosition, expectedCount }) => {
    const { advanceSeconds, saveCaster, simulator } = await startGnss({
      hasNavigationMessages: false,
    });
    await saveCaster({ mountpoint: 'NEAREST', sendsPosition });
    await advanceSeconds(12);
    expect(listSentLines(simulator, '$GPGGA')).toHaveLength(expectedCount);
  },
);

test('opens no connection for a disabled source', async () => {
  const gnss = await startIndoors();
  const timesS = recordAttemptTimesS(gnss);
  await gnss.saveCaster({ enabled: false });
  await gnss.advanceSeconds(2);
  expect(timesS).toEqual([]);
});

test('writes the password only to the keychain', async () => {
  const { runtime, saveCaster, simulator } = await startIndoors();
  await saveCaster();
  await runtime.store.flushChanges();
  const { disk } = simulator.host;
  const keys = await disk.listKeys();
  const contents = await Promise.all(keys.map((key) => disk.readEntry(key)));
  const matchingKeys = keys.filter((_, index) =>
    strFromU8(contents[index], true).includes(SIMULATED_CASTER_PASSWORD),
  );
  expect(matchingKeys).toEqual(['keychain/casterCredentials']);
});

test.each([{ host: 'other.example.org' }, { usesTls: false }])(
  'withholds the password from a source restored with %j',
  async (changes) => {
    const { runtime, saveCaster } = await startIndoors();
    await saveCaster();
    expect(
      await readCasterPassword(runtime.services.secretStorage, { ...SIMULATED_CASTER, ...changes }),
    ).toBe('');
  },
);

test('stores no source when the keychain fails', async () => {
  const { runtime, saveCaster } = await startIndoors({ isKeychainUnavailable: true });
  await expect(saveCaster()).rejects.toThrow('keychain');
  expect(runtime.store.correctionSource.getValue()).toBeNull();
});

test('reports a password that cannot be read', async () => {
  const { advanceSeconds, getState, runtime, saveCaster, simulator } = await startIndoors();
  await saveCaster();
  simulator.setState({ isKeychainUnavailable: true });
  runtime.gnss.reconnectToCaster();
  await advanceSeconds(1);
  expect(getState().correctionStream.failure).toBe('keychain');
});
