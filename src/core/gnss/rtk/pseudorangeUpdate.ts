import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct } from '../../math/vector3';
import { selectMedian } from '../estimation/quantiles';
import { applyFit, fitEquations } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  getStateVector,
  POSITION_STATES,
  removeClockTerm,
} from '../single-point/filterStates';
import type { SingleDifference } from './singleDifferences';
import type { StateRegistry } from './StateRegistry';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const INITIAL_BIAS_DEVIATION_M = 30;
/** The process noise of each band's bias, in m per √s. */
const BIAS_NOISE_DENSITY = 0.003;

// Residuals of +1.5 and -3 standard deviations have half weight: reflections only lengthen a range.
const POSITIVE_HALF_WEIGHT_RESIDUAL = 1.5;
const NEGATIVE_HALF_WEIGHT_RESIDUAL = 3;

/** Returns the state of the difference between the receivers' delays in one band. */
function getBiasState(registry: StateRegistry, biasIndex: number): number {
  const key = `bias ${biasIndex}`;
  if (!registry.hasState(key)) {
    registry.addState(key, 0, INITIAL_BIAS_DEVIATION_M);
  }
  return registry.getIndex(key);
}

/** Updates the position and the band biases. Returns the median absolute residual, in m. */
export function applyPseudorangeUpdate(
  filter: KalmanFilter,
  registry: StateRegistry,
  differences: readonly SingleDifference[],
  { intervalS, varianceFactor }: { intervalS: number; varianceFactor: number },
): number {
  const biasIndices = Array.from(
    new Set(differences.map(({ rover }) => rover.signalBand.biasIndex)),
  );
  const biasStates = biasIndices.map((biasIndex) => getBiasState(registry, biasIndex));
  biasStates.forEach((state) => filter.addProcessNoise(state, BIAS_NOISE_DENSITY, intervalS));
  const positionM = getStateVector(filter, POSITION_STATES);
  const equations = differences.map(({ rover, pseudorangeM, gradientEnu, noise }) => {
    const biasState = biasStates[biasIndices.indexOf(rover.signalBand.biasIndex)];
    const coefficients = biasStates.map((state): number => (state === biasState ? 1 : 0));
    coefficients.push(gradientEnu.x, gradientEnu.y, gradientEnu.z, 1);
    return {
      coefficients,
      innovation:
        pseudorangeM - computeDotProduct(gradientEnu, positionM) - filter.getState(biasState),
      standardDeviation: noise.pseudorangeM,
    };
  });
  const fit = fitEquations(filter, {
    stateIndices: [...biasStates, ...POSITION_STATES, CLOCK_STATE],
    equations: removeClockTerm(filter, equations),
    computeWeight: (residual) =>
      computeCauchyWeight(
        residual,
        residual > 0 ? POSITIVE_HALF_WEIGHT_RESIDUAL : NEGATIVE_HALF_WEIGHT_RESIDUAL,
      ),
  });
  applyFit(filter, fit, varianceFactor * fit.scale ** 2);
  return selectMedian(
    equations.map(({ standardDeviation }, index) =>
      Math.abs(fit.normalizedResiduals[index] * standardDeviation),
    ),
  );
}
