import { AccuracyEstimator } from './AccuracyEstimator';
import { createFilter, POSITION_STATES } from './filterStates';

const SIGNALS = Array.from({ length: 12 }, (_, index) => ({ signalId: `signal ${index}` }));

/** Returns the radius after 180 s in which every signal has the residual `getResidualM(elapsedS)`. */
function estimateFinalAccuracyM(getResidualM, isStationary) {
  const filter = createFilter();
  POSITION_STATES.forEach((state) => filter.resetState(state, 0, 0.1));
  const estimator = new AccuracyEstimator();
  return Array.from({ length: 180 }, (_, elapsedS) =>
    estimator.estimateAccuracy(filter, {
      signals: SIGNALS,
      pseudorangeResidualsM: SIGNALS.map(() => getResidualM(elapsedS)),
      satellites: SIGNALS.map(() => ({ isUsed: true })),
      intervalS: Math.min(elapsedS, 1),
      isStationary,
    }),
  ).at(-1).accuracyM;
}

function getNoiseM(elapsedS) {
  return 4 * (-1) ** elapsedS;
}

test('at rest, noise of 4 m averages out to the floor of 1.5 m', () => {
  expect(estimateFinalAccuracyM(getNoiseM, true)).toBeCloseTo(1.5, 1);
});

test('at rest, constant residuals of 4 m keep the radius above 4 m', () => {
  expect(estimateFinalAccuracyM(() => 4, true)).toBeGreaterThan(4);
});

test('in motion, changing residuals of 4 m keep the radius above 4 m', () => {
  expect(estimateFinalAccuracyM(getNoiseM, false)).toBeGreaterThan(4);
});
