import { EpochDecimator } from './EpochDecimator';

function decimateEpochs(timesS, slipTimeS = null) {
  const decimator = new EpochDecimator();
  return timesS.flatMap((timeOfWeekS) => {
    const observation = {
      satelliteId: 'G01',
      signalCode: '1C',
      hasCycleSlip: timeOfWeekS === slipTimeS,
    };
    return (
      decimator.selectEpoch({ time: { week: 1, timeOfWeekS }, observations: [observation] }) ?? []
    );
  });
}

test('keeps the epoch at each whole second', () => {
  const epochs = decimateEpochs([0.999, 1.499, 1.999, 2.499]);
  expect(epochs.map(({ time }) => time.timeOfWeekS)).toEqual([0.999, 1.999]);
});

test('reports a slip of a skipped epoch once', () => {
  const epochs = decimateEpochs([1, 1.5, 2, 2.5, 3], 1.5);
  expect(epochs.map(({ observations }) => observations[0].hasCycleSlip)).toEqual([
    false,
    true,
    false,
  ]);
});
