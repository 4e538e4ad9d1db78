import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import {
  computeIonosphereSlantFactor,
  getIonosphereFrequencyFactor,
  IONOSPHERE_HEIGHT_M,
} from '../atmosphere/ionosphere';
import { selectMedian } from '../estimation/quantiles';
import type { EquationBatch, ObservationEquation } from '../estimation/robustUpdate';
import {
  CLOCK_STATE,
  getStateVector,
  IONOSPHERE_GRADIENT_DISTANCE_M,
  IONOSPHERE_STATES,
  POSITION_STATES,
  removeClockTerm,
  SIGNAL_BIAS_STATES,
} from './filterStates';
import { computePseudorangeDeviationM } from './measurementNoise';
import type { SignalResidual } from './signalResiduals';

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

// Residuals of +1.5 and -2.5 standard deviations have half weight: reflections only lengthen ranges.
const POSITIVE_HALF_WEIGHT_RESIDUAL = 1.5;
const NEGATIVE_HALF_WEIGHT_RESIDUAL = 2.5;

// From 16 satellites, there is enough redundancy to halve the weight at +1 standard deviation.
const STRICT_TEST_SATELLITE_COUNT = 16;
const STRICT_POSITIVE_HALF_WEIGHT_RESIDUAL = 1;

/** A whole band's offset above 100 m is not multipath but a chipset delay of up to kilometres. */
const MAXIMUM_BAND_OFFSET_M = 100;
/** A reset bias has a standard deviation of 1 km, because its offset includes any position error. */
const REALIGNED_BIAS_DEVIATION_M = 1000;

function createWeightFunction(signals: readonly SignalResidual[]): EquationBatch['computeWeight'] {
  const satelliteCount = new Set(signals.map(({ observation }) => observation.satelliteId)).size;
  const positiveHalfWeightResidual =
    satelliteCount >= STRICT_TEST_SATELLITE_COUNT
      ? STRICT_POSITIVE_HALF_WEIGHT_RESIDUAL
      : POSITIVE_HALF_WEIGHT_RESIDUAL;
  return (residual) =>
    computeCauchyWeight(
      residual,
      residual > 0 ? positiveHalfWeightResidual : NEGATIVE_HALF_WEIGHT_RESIDUAL,
    );
}

function getBiasState({ signalBand }: SignalResidual): number {
  return SIGNAL_BIAS_STATES[signalBand.biasIndex];
}

/** The derivatives of the pseudorange by the east gradient, north gradient and overhead delay. */
function computeIonosphereCoefficients({ geometry, frequencyHz }: SignalResidual): Vector3 {
  const direction = geometry.directionEnu;
  const slantFactor = computeIonosphereSlantFactor(geometry.elevationRad);
  const delayFactor = slantFactor * getIonosphereFrequencyFactor(frequencyHz);
  const meanSinElevation = (direction.z + 1 / slantFactor) / 2;
  const distanceToIonosphereM = IONOSPHERE_HEIGHT_M / meanSinElevation;
  const gradientFactor = (delayFactor * distanceToIonosphereM) / IONOSPHERE_GRADIENT_DISTANCE_M;
  return { x: gradientFactor * direction.x, y: gradientFactor * direction.y, z: delayFactor };
}

function createEquations(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
  biasStates: readonly number[],
): ObservationEquation[] {
  const positionErrorM = getStateVector(filter, POSITION_STATES);
  const ionosphereErrorM = getStateVector(filter, IONOSPHERE_STATES);
  const equations = signals.map((signal) => {
    const direction = signal.geometry.directionEnu;
    const ionosphere = computeIonosphereCoefficients(signal);
    const biasState = getBiasState(signal);
    const coefficients = [-direction.x, -direction.y, -direction.z, 1];
    coefficients.push(ionosphere.x, ionosphere.y, ionosphere.z);
    for (let index = 0; biasStates[index] !== biasState; index++) {
      coefficients.push(0);
    }
    coefficients.push(1);
    const predictedM =
      filter.getState(biasState) +
      computeDotProduct(ionosphere, ionosphereErrorM) -
      computeDotProduct(direction, positionErrorM);
    return {
      coefficients,
      innovation: signal.pseudorangeM - predictedM,
      standardDeviation: computePseudorangeDeviationM(signal),
    };
  });
  return removeClockTerm(filter, equations);
}

/** Restarts the bias of each band whose signals share a large offset. Returns true if it did. */
function realignSignalBiases(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
  equations: readonly ObservationEquation[],
): boolean {
  const outlierSignals = signals.filter(
    (_signal, index) => Math.abs(equations[index].innovation) > MAXIMUM_BAND_OFFSET_M,
  );
  let isRealigned = false;
  for (const state of new Set(outlierSignals.map(getBiasState))) {
    const bandEquations = equations.filter(
      (_equation, index) => getBiasState(signals[index]) === state,
    );
    const offsetM = selectMedian(bandEquations.map(({ innovation }) => innovation));
    if (Math.abs(offsetM) > MAXIMUM_BAND_OFFSET_M) {
      filter.resetState(state, filter.getState(state) + offsetM, REALIGNED_BIAS_DEVIATION_M);
      isRealigned = true;
    }
  }
  return isRealigned;
}

/**
 * Relates the pseudoranges to the position, clock bias, ionosphere and signal biases. It restarts the
 * clock state of `filter`, and any signal bias that is far off.
 */
export function preparePseudorangeBatch(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
): EquationBatch {
  const biasStates = Array.from(new Set(signals.map(getBiasState)));
  let equations = createEquations(filter, signals, biasStates);
  if (realignSignalBiases(filter, signals, equations)) {
    equations = createEquations(filter, signals, biasStates);
  }
  return {
    stateIndices: [...POSITION_STATES, CLOCK_STATE, ...IONOSPHERE_STATES, ...biasStates],
    equations,
    computeWeight: createWeightFunction(signals),
  };
}
