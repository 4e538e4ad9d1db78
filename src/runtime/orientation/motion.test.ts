import { flushPromises, startRuntime } from '../../../test/support/startRuntime';

test('a batch has the orientation after its last sample', async () => {
  const { simulator, runtime } = await startRuntime();
  const listener = jest.fn();
  runtime.motionBatches.subscribe(listener);

  simulator.advanceTime(200);

  const [{ samples, orientation }] = listener.mock.lastCall;
  expect(orientation.timestampMs).toBe(samples.at(-1).timestampMs);
});

test('a batch follows its orientation although its listener subscribed first', async () => {
  const { simulator, runtime } = await startRuntime();
  const events = [];
  runtime.motionBatches.subscribe(() => events.push('batch'));
  runtime.orientation.subscribe(() => events.push('orientation'));

  simulator.advanceTime(200);

  expect(events.slice(0, 2)).toEqual(['orientation', 'batch']);
});

test('the sensors stop after the last listener of the batches leaves', async () => {
  const { simulator, runtime } = await startRuntime();
  const idleResources = simulator.getActiveResources();
  const unsubscribe = runtime.motionBatches.subscribe(jest.fn());
  expect(simulator.getActiveResources()).not.toEqual(idleResources);

  unsubscribe();
  await flushPromises();

  expect(simulator.getActiveResources()).toEqual(idleResources);
});
