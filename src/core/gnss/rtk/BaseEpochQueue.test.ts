import { BaseEpochQueue } from './BaseEpochQueue';

function createTime(timeOfWeekS: number) {
  return { week: 2400, timeOfWeekS };
}

function createQueue(timesOfWeekS: number[], slipTimeOfWeekS?: number) {
  const queue = new BaseEpochQueue();
  for (const timeOfWeekS of timesOfWeekS) {
    const hasCycleSlip = timeOfWeekS === slipTimeOfWeekS;
    queue.addEpoch({
      time: createTime(timeOfWeekS),
      observations: [{ satelliteId: 'G01', signalCode: '1C', hasCycleSlip }],
    });
  }
  return queue;
}

test.each([
  ['the matching epoch when the rover is late', [10, 11, 12], 11, 11],
  ['the latest epoch when the base is late', [10, 11], 15, 11],
  ['an epoch whose clock is milliseconds ahead', [10, 11], 10.994, 11],
  ['the newer of two epochs that arrive out of order', [11, 10], 12, 11],
  ['no epoch that is older than 30 s', [10], 41, undefined],
])('takes %s', (_title, baseTimesS, roverTimeS, expected) => {
  expect(createQueue(baseTimesS).takeEpoch(createTime(roverTimeS))?.time.timeOfWeekS).toBe(
    expected,
  );
});

test('carries over the cycle slip of a skipped epoch', () => {
  const epoch = createQueue([10, 11], 10).takeEpoch(createTime(11));
  expect(epoch.observations[0].hasCycleSlip).toBe(true);
});

test('reports the cycle slip of a repeated epoch once', () => {
  const queue = createQueue([10], 10);
  const flags = [10, 11].map(
    (timeS) => queue.takeEpoch(createTime(timeS)).observations[0].hasCycleSlip,
  );
  expect(flags).toEqual([true, false]);
});

test('discards its epoch when the rover time steps back', () => {
  const queue = createQueue([100]);
  queue.takeEpoch(createTime(100));
  expect(queue.takeEpoch(createTime(10))).toBeNull();
});
