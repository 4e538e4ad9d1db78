import { flushPromises, simulateChanges, startRuntime } from '../../test/support/startRuntime';

async function startMonitor(state = {}) {
  const { simulator, runtime } = await startRuntime({
    permissions: { location: 'granted', notifications: 'granted' },
    ...state,
  });
  runtime.backgroundMonitor.problem.retainSource();
  return { simulator, runtime, getProblem: runtime.backgroundMonitor.problem.getValue };
}

async function interruptWork() {
  const phone = await startMonitor({ isBackgroundRestricted: true });
  const releaseHold = phone.runtime.background.acquireHold({
    purpose: 'step_counting',
    createNotification: () => ({ title: 'Recording', text: '' }),
  });
  await simulateChanges(phone.simulator, { isForeground: false }, 60_000);
  return { ...phone, releaseHold };
}

test('reports a restriction before any background work starts', async () => {
  const { getProblem } = await startMonitor({ isBackgroundRestricted: true });
  expect(getProblem()).toBe('background_restricted');
});

test('reports Battery Saver as soon as it is switched on', async () => {
  const { simulator, getProblem } = await startMonitor();
  simulator.setState({ isBatterySaverOn: true });
  expect(getProblem()).toBe('battery_saver');
});

test('notifies the user when Battery Saver starts during background work', async () => {
  const { simulator, runtime } = await startMonitor();
  runtime.track.startTrack();
  await simulateChanges(simulator, { isForeground: false }, 1000);
  simulator.setState({ isBatterySaverOn: true });
  expect(simulator.getEventDetails('notificationShown')).toEqual([
    expect.stringContaining('Battery Saver is on'),
  ]);
});

test('reads the restriction again when the user returns from the settings', async () => {
  const { simulator, getProblem } = await startMonitor({ isBackgroundRestricted: true });
  simulator.setState({ isForeground: false });
  simulator.setState({ isForeground: true, isBackgroundRestricted: false });
  expect(getProblem()).toBeNull();
});

test('opens the settings of Battery Saver', async () => {
  const { simulator, runtime } = await startMonitor({ isBatterySaverOn: true });
  await runtime.backgroundMonitor.openSettings();
  expect(simulator.getEventDetails('settingsOpened')).toEqual(['battery_saver']);
});

test('notifies the user of a destroyed service', async () => {
  const { simulator } = await interruptWork();
  expect(simulator.getEventDetails('notificationShown')).toEqual([
    expect.stringContaining('Your phone paused the app'),
  ]);
});

test('does not call a destroyed service active', async () => {
  expect((await interruptWork()).runtime.background.status.getValue()).toBe('refused');
});

test('restarts a destroyed service when the app becomes visible', async () => {
  const { simulator, runtime } = await interruptWork();
  await simulateChanges(simulator, { isForeground: true }, 0);
  expect(runtime.background.status.getValue()).toBe('active');
});

test('still reports the interruption after the restart', async () => {
  const { simulator, getProblem } = await interruptWork();
  await simulateChanges(simulator, { isForeground: true }, 0);
  expect(getProblem()).toBe('interrupted');
});

test('stops reporting the interruption when the work ends', async () => {
  const { releaseHold, getProblem } = await interruptWork();
  releaseHold();
  await flushPromises();
  expect(getProblem()).toBe('background_restricted');
});
