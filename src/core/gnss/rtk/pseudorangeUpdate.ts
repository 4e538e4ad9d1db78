import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct } from '../../math/vector3';
import { selectMedian, selectQuantile } from '../estimation/quantiles';
import { applyFit, fitEquations } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  getStateVector,
  POSITION_STATES,
  removeClockTerm,
} from '../single-point/filterStates';
import type { SingleDifference } from './singleDifferences';
import type { StateRegistry } from './StateRegistry';

/** Median absolute residuals, in m. */
export type MedianResiduals = Record<'allSignals' | 'strongSignals', number>;

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const INITIAL_BIAS_DEVIATION_M = 30;
/** The process noise of each band's bias, in m per √s. */
const BIAS_NOISE_DENSITY = 0.003;

// Residuals of +1.5 and -3 standard deviations have half weight: reflections only lengthen a range.
const POSITIVE_HALF_WEIGHT_RESIDUAL = 1.5;
const NEGATIVE_HALF_WEIGHT_RESIDUAL = 3;

/** Among buildings most signals are reflected, and the 12 strongest determine the position. */
const STRONG_SIGNAL_COUNT = 12;
/** The pseudorange of a direct signal is within 3 m, plus 2 deviations of the position. */
const MAXIMUM_DIRECT_RESIDUAL_M = 3;
const POSITION_DEVIATION_FACTOR = 2;

/** Returns the state of the difference between the receivers' delays in one band. */
function getBiasState(registry: StateRegistry, biasIndex: number): number {
  const key = `bias ${biasIndex}`;
  if (!registry.hasState(key)) {
    registry.addState(key, 0, INITIAL_BIAS_DEVIATION_M);
  }
  return registry.getIndex(key);
}

/** The median of those `values`, one for each of `differences`, that belong to the strong signals. */
function selectStrongMedian(
  values: readonly number[],
  differences: readonly SingleDifference[],
): number {
  const noisesM = differences.map(({ noise }) => noise.pseudorangeM);
  const maximumNoiseM = selectQuantile(noisesM, Math.min(1, STRONG_SIGNAL_COUNT / noisesM.length));
  return selectMedian(values.filter((_value, index) => noisesM[index] <= maximumNoiseM));
}

/** Each pseudorange minus its position and bias terms. The clock term remains. */
function computeInnovationsM(
  filter: KalmanFilter,
  registry: StateRegistry,
  differences: readonly SingleDifference[],
): number[] {
  const positionM = getStateVector(filter, POSITION_STATES);
  return differences.map(
    ({ rover, pseudorangeM, gradientEnu }) =>
      pseudorangeM -
      computeDotProduct(gradientEnu, positionM) -
      filter.getState(getBiasState(registry, rover.signalBand.biasIndex)),
  );
}

/**
 * Low-cost receivers also report the phase of a signal that arrives only by reflection. Its
 * pseudorange, which is up to hundreds of metres too long, identifies it.
 */
export function selectDirectSignals(
  filter: KalmanFilter,
  registry: StateRegistry,
  differences: readonly SingleDifference[],
): SingleDifference[] {
  const innovationsM = computeInnovationsM(filter, registry, differences);
  const clockM = selectStrongMedian(innovationsM, differences);
  const deviationM = Math.hypot(
    ...POSITION_STATES.map((state) => filter.getStandardDeviation(state)),
  );
  const limitM = Math.hypot(MAXIMUM_DIRECT_RESIDUAL_M, POSITION_DEVIATION_FACTOR * deviationM);
  return differences.filter(
    (_difference, index) => Math.abs(innovationsM[index] - clockM) <= limitM,
  );
}

/** Updates the position and the band biases. */
export function applyPseudorangeUpdate(
  filter: KalmanFilter,
  registry: StateRegistry,
  differences: readonly SingleDifference[],
  { intervalS, varianceFactor }: { intervalS: number; varianceFactor: number },
): MedianResiduals {
  const biasIndices = Array.from(
    new Set(differences.map(({ rover }) => rover.signalBand.biasIndex)),
  );
  const biasStates = biasIndices.map((biasIndex) => getBiasState(registry, biasIndex));
  biasStates.forEach((state) => filter.addProcessNoise(state, BIAS_NOISE_DENSITY, intervalS));
  const innovationsM = computeInnovationsM(filter, registry, differences);
  const equations = differences.map(({ rover, gradientEnu, noise }, index) => {
    const biasState = biasStates[biasIndices.indexOf(rover.signalBand.biasIndex)];
    const coefficients = biasStates.map((state): number => (state === biasState ? 1 : 0));
    coefficients.push(gradientEnu.x, gradientEnu.y, gradientEnu.z, 1);
    return {
      coefficients,
      innovation: innovationsM[index],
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
  const residualsM = equations.map(({ standardDeviation }, index) =>
    Math.abs(fit.normalizedResiduals[index] * standardDeviation),
  );
  return {
    allSignals: selectMedian(residualsM),
    strongSignals: selectStrongMedian(residualsM, differences),
  };
}
