import { strToU8 } from 'fflate';

import { SIMULATED_RECEIVER } from '../../../../dev/simulator/gnss/simulatedServers';
import { startGnss } from '../../../../test/support/scenarios/startGnss';
import { flushPromises, launchRuntime } from '../../../../test/support/startRuntime';
import { computeDistanceM } from '../../../core/geodesy/distance';

async function listFixTypes({ advanceSeconds, getState }, durationS) {
  const fixTypes = new Set();
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
    await advanceSeconds(1);
    fixTypes.add(getState().solution?.fixType ?? 'none');
  }
  return Array.from(fixTypes);
}

async function startFixedGnss() {
  const gnss = await startGnss();
  await gnss.saveCaster();
  await gnss.advanceSeconds(15);
  return gnss;
}

describe('positioning', () => {
  test('goes from no fix to single on navigation messages alone', async () => {
    const gnss = await startGnss({ isAirplaneMode: true });
    expect(await listFixTypes(gnss, 8)).toEqual(['none', 'single']);
  });

  test('goes from single through float to fixed with corrections', async () => {
    const gnss = await startGnss();
    await gnss.advanceSeconds(8);
    await gnss.saveCaster();
    expect(await listFixTypes(gnss, 15)).toEqual(['single', 'float', 'fixed']);
  });

  test('is within 2 cm of the true position when fixed', async () => {
    const { getState, simulator } = await startFixedGnss();
    expect(
      computeDistanceM(getState().solution.position, simulator.getState().position),
    ).toBeLessThan(0.02);
  });

  test('falls back to single at the first epoch after the stream is lost', async () => {
    const gnss = await startFixedGnss();
    gnss.simulator.setState({ casterMode: 'down' });
    expect(await listFixTypes(gnss, 1)).toEqual(['single']);
  });

  test('shows one toast for a lost stream, whatever the retry count', async () => {
    const { advanceSeconds, simulator } = await startFixedGnss();
    simulator.setState({ casterMode: 'down' });
    await advanceSeconds(10);
    expect(simulator.getEventDetails('announcement')).toEqual([
      expect.stringMatching(/^Corrections lost\. Now ±\d/),
    ]);
  });

  test('drops the solution when the epochs stop', async () => {
    const gnss = await startGnss({ permissions: { localNetwork: 'granted' } });
    gnss.runtime.store.externalReceiver.setValue(SIMULATED_RECEIVER);
    await gnss.advanceSeconds(5);
    gnss.simulator.setState({ isExternalReceiverOn: false });
    expect(await listFixTypes(gnss, 4)).toEqual(['single', 'none']);
  });

  test('fixes an external receiver on a phone without raw measurements', async () => {
    const gnss = await startGnss({
      rawGnssSupport: 'unsupported',
      permissions: { localNetwork: 'granted' },
    });
    gnss.runtime.store.externalReceiver.setValue(SIMULATED_RECEIVER);
    await gnss.saveCaster();
    await gnss.advanceSeconds(15);
    expect(gnss.getState().solution.fixType).toBe('fixed');
  });
});

describe('support', () => {
  test.each(['unsupported', 'undeclared'])(
    'reports an %s phone as unsupported',
    async (rawGnssSupport) => {
      const { advanceSeconds, getState } = await startGnss({ rawGnssSupport });
      await advanceSeconds(1);
      expect(getState().isSupported).toBe(false);
    },
  );

  test('reports a capability as absent after 60 epochs without it', async () => {
    const { advanceSeconds, getState } = await startGnss({
      hasDualFrequency: false,
      hasNavigationMessages: false,
    });
    await advanceSeconds(60);
    expect(getState().capabilities).toEqual({
      rawSignals: true,
      dualFrequency: false,
      carrierPhase: true,
      navigationMessages: false,
    });
  });
});

describe('ephemerides', () => {
  async function restartWithoutMessages(modifyPhone) {
    const { advanceSeconds, runtime, simulator } = await startGnss();
    await advanceSeconds(5);
    runtime.gnss.stopReceiver();
    await flushPromises();
    await modifyPhone({ runtime, simulator });
    simulator.setState({ hasNavigationMessages: false });
    const { gnss } = await launchRuntime(simulator);
    gnss.state.retainSource();
    await flushPromises();
    simulator.advanceTime(5000);
    return gnss.state.getValue();
  }

  test('solves from the cache after an app restart', async () => {
    expect((await restartWithoutMessages(() => undefined)).solution.fixType).toBe('single');
  });

  test.each([
    ['expired', ({ simulator }) => simulator.skipTime(5 * 3_600_000)],
    ['deleted', ({ runtime }) => runtime.gnss.deleteData()],
    [
      'truncated',
      ({ runtime }) =>
        runtime.services.fileStorage.writeBytes('gnss/ephemerides.json', strToU8('[{')),
    ],
  ])('has no ephemeris when the cache is %s', async (_name, modifyPhone) => {
    expect(await restartWithoutMessages(modifyPhone)).toMatchObject({
      solution: null,
      noSolutionReason: 'no_ephemeris',
    });
  });

  test('takes them from the ephemeris mountpoint', async () => {
    const { advanceSeconds, getState, saveCaster } = await startGnss({
      hasNavigationMessages: false,
    });
    await saveCaster({ mountpoint: 'NEAREST', sendsPosition: true, ephemerisMountpoint: 'ORBITS' });
    await advanceSeconds(15);
    expect(getState().solution.fixType).toBe('fixed');
  });
});

describe('the position of the rest of the app', () => {
  test('is the solution while that is more accurate', async () => {
    const { runtime } = await startFixedGnss();
    expect(runtime.position.state.getValue().position.fixType).toBe('fixed');
  });

  test('is the system fix while that is more accurate', async () => {
    const { advanceSeconds, runtime } = await startGnss({ fixAccuracyM: 0.1 });
    await advanceSeconds(8);
    expect(runtime.position.state.getValue().position.accuracyM).toBe(0.1);
  });

  test('returns to the system fix without waiting for the refresh interval', async () => {
    const { advanceSeconds, runtime } = await startFixedGnss();
    runtime.position.state.retainSource();
    runtime.gnss.stopReceiver();
    await advanceSeconds(0.1);
    expect(runtime.position.state.getValue().position.accuracyM).toBe(4);
  });
});

describe('lifetime', () => {
  function listHardware({ simulator }) {
    return simulator
      .getActiveResources()
      .filter((name) => /rawGnss|tcpConnection|locationFixes/.test(name));
  }

  test('stops with the screen when it has no solution', async () => {
    const gnss = await startGnss({ hasSatelliteSignal: false });
    gnss.closeScreen();
    await flushPromises();
    expect(listHardware(gnss)).toEqual([]);
  });

  test('outlives the screen while its position is in use', async () => {
    const gnss = await startFixedGnss();
    gnss.closeScreen();
    await flushPromises();
    expect(listHardware(gnss)).toEqual(['locationFixes', 'rawGnss', 'tcpConnection']);
  });

  test('releases the hardware when the user turns it off', async () => {
    const gnss = await startFixedGnss();
    gnss.closeScreen();
    await flushPromises();
    gnss.runtime.gnss.stopReceiver();
    await flushPromises();
    expect(listHardware(gnss)).toEqual([]);
  });

  test('releases the hardware in the background', async () => {
    const gnss = await startFixedGnss();
    gnss.simulator.setState({ isForeground: false });
    await flushPromises();
    expect(listHardware(gnss)).toEqual([]);
  });

  test('resumes in the foreground', async () => {
    const { advanceSeconds, closeScreen, runtime, simulator } = await startFixedGnss();
    closeScreen();
    await flushPromises();
    simulator.setState({ isForeground: false });
    await advanceSeconds(5);
    simulator.setState({ isForeground: true });
    await advanceSeconds(15);
    expect(runtime.gnss.retainedState.getValue().solution.fixType).toBe('fixed');
  });
});
