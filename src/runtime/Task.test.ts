import { runInSlices, TaskRunner } from './Task';

/** Each step takes 20 ms of the fake clock. */
function* countSteps(stepCount) {
  for (let step = 1; step <= stepCount; step += 1) {
    jest.setSystemTime(Date.now() + 20);
    yield step / stepCount;
  }
  return 'finished';
}

async function downloadFile({ onProgress }) {
  await Promise.resolve();
  onProgress(0.5);
  return 'downloaded';
}

async function failDownload() {
  throw new Error('connection reset');
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

describe('runInSlices', () => {
  test('resolves to the return value of the generator', async () => {
    expect(await runInSlices(countSteps(3))).toBe('finished');
  });

  test('runs no further slice after the signal is aborted', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());

    const result = runInSlices(countSteps(4), { signal: controller.signal, onProgress });

    await expect(result).rejects.toThrow('aborted');
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});

describe('TaskRunner', () => {
  let runner;
  let fractions;
  beforeEach(() => {
    runner = new TaskRunner();
    fractions = [];
    runner.progress.subscribe((fraction) => fractions.push(fraction));
  });

  test('resolves to the result of an asynchronous task', async () => {
    expect(await runner.runTask(downloadFile)).toBe('downloaded');
  });

  test('rejects with the error of the task', async () => {
    await expect(runner.runTask(failDownload)).rejects.toThrow('connection reset');
  });

  test('publishes the progress of each slice', async () => {
    await runner.runTask(() => countSteps(2));

    expect(fractions).toEqual([0.5, 1]);
  });

  test('resets the progress for each task', async () => {
    await runner.runTask(downloadFile);
    await runner.runTask(downloadFile);

    expect(fractions).toEqual([0.5, null, 0.5]);
  });

  test.each([
    ['result', downloadFile],
    ['error', failDownload],
  ])('discards the %s of a cancelled task', async (_, task) => {
    const result = runner.runTask(task);
    runner.cancelTask();

    expect(await result).toBeNull();
  });

  test('discards the progress of a cancelled task', async () => {
    const result = runner.runTask(downloadFile);
    runner.cancelTask();
    await result;

    expect(fractions).toEqual([]);
  });

  test('a new task cancels the previous one', async () => {
    const results = [runner.runTask(downloadFile), runner.runTask(downloadFile)];

    expect(await Promise.all(results)).toEqual([null, 'downloaded']);
  });
});
