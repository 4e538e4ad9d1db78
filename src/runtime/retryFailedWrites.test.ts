import { flushPromises, launchRuntime, startRuntime } from '../../test/support/startRuntime';
import { addTarget } from '../store/targets';

async function recoverFromFullDisk() {
  const { simulator, runtime } = await startRuntime();
  const idleResources = simulator.getActiveResources();
  simulator.setState({ isDiskFull: true });
  const target = addTarget(runtime.store, { name: 'Car', lat: 48, lon: 2, source: 'coords' });
  await flushPromises();

  simulator.setState({ isDiskFull: false });
  simulator.advanceTime(5000);
  await flushPromises();
  return { simulator, target, idleResources };
}

test('writes a queued change within 5 s of disk space becoming free', async () => {
  const { simulator, target } = await recoverFromFullDisk();

  expect((await launchRuntime(simulator)).store.targets.getValue()).toEqual([target]);
});

test('releases the ticker after the write succeeds', async () => {
  const { simulator, idleResources } = await recoverFromFullDisk();

  expect(simulator.getActiveResources()).toEqual(idleResources);
});
