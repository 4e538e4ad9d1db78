import { simulatePhases } from '../../../../test/support/data/syntheticRtk';
import { computeDotProduct, computeNorm, ZERO_VECTOR } from '../../math/vector3';
import { AmbiguityResolver } from './AmbiguityResolver';

// Positions are relative to the true one, so the norm of an offset is its error.
const PHASES = simulatePhases();
const MAXIMUM_FIX_ERROR_M = 0.03;
const FALSE_OFFSET_M = { x: 1.1, y: -0.7, z: 0.9 };

function createEstimate(offsetEnuM, deviationM) {
  const covarianceM2 = [0, 1, 2].map((row) =>
    [0, 1, 2].map((column) => (row === column ? deviationM ** 2 : 0)),
  );
  return { offsetEnuM, covarianceM2 };
}

const FLOAT_ESTIMATE = createEstimate(ZERO_VECTOR, 1);
const FALSE_FIX = createEstimate(FALSE_OFFSET_M, 0.02);

function fitFalseFix(phase) {
  return {
    ...phase,
    carrierPhaseM: phase.carrierPhaseM + computeDotProduct(phase.gradientEnu, FALSE_OFFSET_M),
  };
}

/** Confirms the true fix, replaces it with `injectedFix`, and returns each epoch's reported error. */
function listReportedErrorsM(injectedFix, phases, floatEstimate = FLOAT_ESTIMATE) {
  const resolver = new AmbiguityResolver();
  expect(resolver.resolveAmbiguities(PHASES, FLOAT_ESTIMATE, null).isConfirmed).toBe(true);
  let previousFix = injectedFix;
  return Array.from({ length: 10 }, () => {
    const resolution = resolver.resolveAmbiguities(phases, floatEstimate, previousFix);
    previousFix = resolution ? createEstimate(resolution.position.offsetEnuM, 0.02) : previousFix;
    return resolution?.isConfirmed ? computeNorm(resolution.position.offsetEnuM) : null;
  });
}

/** Six satellites of one band continue a fix, but are too few to acquire one. */
const FEW_PHASES = PHASES.filter(({ signalId }) => /^G..1/.test(signalId)).slice(0, 6);

test('replaces an injected false fix in the next epoch', () => {
  expect(listReportedErrorsM(FALSE_FIX, PHASES)[0]).toBeLessThan(MAXIMUM_FIX_ERROR_M);
});

test('never reports a false fix that its few phases fit and the pseudoranges contradict', () => {
  const floatEstimate = createEstimate(ZERO_VECTOR, 0.4);
  expect(listReportedErrorsM(FALSE_FIX, FEW_PHASES.map(fitFalseFix), floatEstimate)).toEqual(
    Array(10).fill(null),
  );
});

test('stops reporting a false fix after 3 epochs in which no independent search supports it', () => {
  expect(
    listReportedErrorsM(FALSE_FIX, FEW_PHASES.map(fitFalseFix)).map((errorM) => errorM !== null),
  ).toEqual([...Array(3).fill(true), ...Array(7).fill(false)]);
});

test('continues a true fix with the same few phases', () => {
  expect(
    listReportedErrorsM(
      createEstimate(ZERO_VECTOR, 0.02),
      FEW_PHASES,
      createEstimate(ZERO_VECTOR, 0.4),
    ).at(-1),
  ).toBeLessThan(MAXIMUM_FIX_ERROR_M);
});

test('confirms a fix of 9 phases only when a second epoch repeats it', () => {
  const resolver = new AmbiguityResolver();
  const phases = PHASES.filter(({ signalId }) => /^[GE]..1/.test(signalId)).slice(0, 9);
  const floatEstimate = createEstimate(ZERO_VECTOR, 0.15);
  const first = resolver.resolveAmbiguities(phases, floatEstimate, null);
  const second = resolver.resolveAmbiguities(phases, floatEstimate, first.position);
  expect([first.isConfirmed, second.isConfirmed]).toEqual([false, true]);
});
