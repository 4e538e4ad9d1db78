import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import {
  computeIonosphereSlantFactor,
  getIonosphereFrequencyFactor,
} from '../atmosphere/ionosphere';
import { computeCauchyWeight, fitMeasurements, type RobustFit } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  getStateVector,
  IONOSPHERE_STATES,
  POSITION_STATES,
  SIGNAL_BIAS_STATES,
} from './filterStates';
import { computePseudorangeDeviationM } from './measurementNoise';
import { removeClockTerm } from './removeClockTerm';
import type { SignalResidual } from './signalResiduals';

// A reflected signal is always late, so a range that is too long loses weight sooner.
const LONG_HALF_WEIGHT_RESIDUAL = 1.5;
const SHORT_HALF_WEIGHT_RESIDUAL = 3;

/** 350 km, in the 1000 km unit of the gradient states. */
const IONOSPHERE_HEIGHT = 0.35;

function computePseudorangeWeight(residual: number): number {
  return computeCauchyWeight(
    residual,
    residual > 0 ? LONG_HALF_WEIGHT_RESIDUAL : SHORT_HALF_WEIGHT_RESIDUAL,
  );
}

/** The derivatives of the pseudorange by the three ionosphere states. */
function computeIonosphereCoefficients({ geometry, frequencyHz }: SignalResidual): Vector3 {
  const slantFactor = computeIonosphereSlantFactor(geometry.elevationRad);
  const delayFactor = slantFactor * getIonosphereFrequencyFactor(frequencyHz);
  // The path to the shell is its height divided by the mean sine of the elevation along that path.
  const pathLength = (2 * IONOSPHERE_HEIGHT) / (geometry.directionEnu.z + 1 / slantFactor);
  return {
    x: delayFactor,
    y: delayFactor * pathLength * geometry.directionEnu.x,
    z: delayFactor * pathLength * geometry.directionEnu.y,
  };
}

/** Fits the position, clock bias, ionosphere and signal biases. */
export function fitPseudoranges(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
): RobustFit {
  const positionErrorM = getStateVector(filter, POSITION_STATES);
  const ionosphereError = getStateVector(filter, IONOSPHERE_STATES);
  const observedBiasStates = SIGNAL_BIAS_STATES.filter((_state, biasIndex) =>
    signals.some(({ signalBand }) => signalBand.biasIndex === biasIndex),
  );
  const measurements = signals.map((signal) => {
    const direction = signal.geometry.directionEnu;
    const ionosphere = computeIonosphereCoefficients(signal);
    const biasState = SIGNAL_BIAS_STATES[signal.signalBand.biasIndex];
    const coefficients = [
      -direction.x,
      -direction.y,
      -direction.z,
      1,
      ionosphere.x,
      ionosphere.y,
      ionosphere.z,
    ];
    for (const state of observedBiasStates) {
      coefficients.push(state === biasState ? 1 : 0);
    }
    return {
      coefficients,
      innovation:
        signal.pseudorangeM +
        computeDotProduct(direction, positionErrorM) -
        computeDotProduct(ionosphere, ionosphereError) -
        filter.getState(biasState),
      standardDeviation: computePseudorangeDeviationM(signal),
    };
  });
  return fitMeasurements(filter, {
    stateIndices: [...POSITION_STATES, CLOCK_STATE, ...IONOSPHERE_STATES, ...observedBiasStates],
    measurements: removeClockTerm(filter, measurements),
    computeWeight: computePseudorangeWeight,
  });
}
