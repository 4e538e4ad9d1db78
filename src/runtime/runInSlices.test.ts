import { runInSlices } from './runInSlices';

/** Each step takes 20 ms of the fake clock. */
function* countSteps(stepCount) {
  for (let step = 1; step <= stepCount; step += 1) {
    jest.setSystemTime(Date.now() + 20);
    yield step;
  }
  return 'finished';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('resolves to the return value of the generator', async () => {
  expect(await runInSlices(countSteps(3))).toBe('finished');
});

test('runs no further slice after the signal is aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());

  const result = await runInSlices(countSteps(3), { signal: controller.signal, onProgress });

  expect(result).toBeNull();
  expect(onProgress.mock.calls).toEqual([[1]]);
});
