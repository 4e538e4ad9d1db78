import { flushPromises, startRuntime } from '../../test/support/startRuntime';

function createHold(title) {
  return { purpose: 'step_counting', createNotification: () => ({ title, text: '' }) };
}

async function startWithHold(state = {}) {
  const { simulator, runtime } = await startRuntime(state);
  const releaseHold = runtime.background.acquireHold(createHold('Recording'));
  await flushPromises();
  return { simulator, runtime, releaseHold };
}

function countBackgroundTicks({ simulator, runtime }) {
  const listener = jest.fn();
  runtime.services.ticker.subscribeToTicks(listener);
  simulator.setState({ isForeground: false });
  simulator.advanceTime(3000);
  return listener.mock.calls.length;
}

test('receives no tick in the background without a hold', async () => {
  expect(countBackgroundTicks(await startRuntime())).toBe(0);
});

test('receives ticks in the background with a hold', async () => {
  expect(countBackgroundTicks(await startWithHold())).toBe(3);
});

test('stays active until the last hold is released', async () => {
  const { simulator, runtime, releaseHold } = await startWithHold();
  const releaseSecondHold = runtime.background.acquireHold(createHold('Sharing'));
  releaseHold();
  await flushPromises();
  expect(simulator.getActiveResources()).toContain('backgroundExecution');
  releaseSecondHold();
  await flushPromises();
  expect(simulator.getActiveResources()).not.toContain('backgroundExecution');
});

test('names every holder in the notification', async () => {
  const { simulator, runtime } = await startWithHold();
  runtime.background.acquireHold(createHold('Sharing'));
  expect(simulator.getEventDetails('notification').at(-1)).toBe('Recording · Sharing');
});

test('translates the notification after a language change', async () => {
  const { simulator, runtime } = await startRuntime();
  runtime.background.acquireHold({
    purpose: 'device_connection',
    createNotification: ({ language }) => ({ title: language, text: '' }),
  });
  runtime.store.updateSettings({ language: 'fr' });
  expect(simulator.getEventDetails('notification')).toEqual(['en', 'fr']);
});

test('lets one hold replace another in the background', async () => {
  const { simulator, runtime, releaseHold } = await startWithHold();
  simulator.setState({ isForeground: false });
  releaseHold();
  runtime.background.acquireHold(createHold('Returning'));
  await flushPromises();
  expect(runtime.background.status.getValue()).toBe('active');
});

test('reports a start that the system refuses', async () => {
  const { runtime } = await startWithHold({ permissions: {} });
  expect(runtime.background.status.getValue()).toBe('refused');
});

test('repeats a refused start once the permission is granted', async () => {
  const { runtime } = await startWithHold({ permissions: {} });
  await runtime.permissions.requestPermission('location');
  await flushPromises();
  expect(runtime.background.status.getValue()).toBe('active');
});
