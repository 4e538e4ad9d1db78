import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeCauchyWeight } from '../../math/statistics';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import { selectMedian } from '../estimation/quantiles';
import { applyFit, fitEquations } from '../estimation/robustUpdate';
import { subtractTimes } from '../model/GpsTime';
import { CLOCK_STATE, DISPLACEMENT_STATES, getStateVector, removeClockTerm } from './filterStates';
import { computePhaseChangeDeviationM } from './measurementNoise';
import type { SignalHistory } from './SignalHistory';
import type { SignalResidual } from './signalResiduals';

// The change of the carrier phase between two epochs measures the displacement to a centimetre (van
// Graas and Soloviev, 2004), so pseudoranges can be averaged over minutes while the receiver moves. A
// cycle slip corrupts one change by a multiple of about 10 cm, and phones do not flag every slip.

export interface EpochStep {
  readonly history: SignalHistory;
  readonly intervalS: number;
  /** The site that the current signals refer to minus the final position of the previous epoch. */
  readonly predictedDisplacementEnuM: Vector3;
}

interface PhaseChange {
  readonly signal: SignalResidual;
  readonly changeM: number;
  /** `changeM` minus the change that Doppler predicts. */
  readonly dopplerMismatchM: number | null;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/single-point.md.

/** Phase and Doppler may differ by 1 m/s, because a hand-held phone sways between Doppler samples. */
const MAXIMUM_DOPPLER_MISMATCH_MPS = 1;
const PHASE_HALF_WEIGHT_RESIDUAL = 2;
/** A phase change is an inlier up to a residual of 3 standard deviations. */
const MAXIMUM_INLIER_RESIDUAL = 3;
/** The 4 unknowns (displacement and clock) plus 2, so that a cycle slip shows in the residuals. */
const MINIMUM_INLIER_COUNT = 6;

/** Returns null unless the phase was tracked, with the same orbit model, through both epochs. */
function computePhaseChange(signal: SignalResidual, step: EpochStep): PhaseChange | null {
  const { observation, ephemeris, geometry, carrierPhaseM, rangeRateMps } = signal;
  const previous = step.history.findPreviousSignal(signal);
  if (
    carrierPhaseM === null ||
    observation.hasCycleSlip ||
    previous === undefined ||
    previous.carrierPhaseM === null ||
    previous.signal.observation.hasHalfCycleAmbiguity !== observation.hasHalfCycleAmbiguity ||
    subtractTimes(previous.signal.ephemeris.referenceTime, ephemeris.referenceTime) !== 0
  ) {
    return null;
  }
  const siteChangeM = computeDotProduct(geometry.directionEnu, step.predictedDisplacementEnuM);
  const changeM = carrierPhaseM - siteChangeM - previous.carrierPhaseM;
  const previousRateMps = previous.signal.rangeRateMps;
  const dopplerMismatchM =
    rangeRateMps === null || previousRateMps === null
      ? null
      : changeM - ((rangeRateMps + previousRateMps) / 2) * step.intervalS;
  return { signal, changeM, dopplerMismatchM };
}

/** A mismatch that all signals share is a step of the receiver clock, not a slip. */
function rejectDopplerMismatches(
  changes: readonly PhaseChange[],
  intervalS: number,
): PhaseChange[] {
  const commonMismatchM = selectMedian(
    changes.map(({ dopplerMismatchM }) => dopplerMismatchM).filter((value) => value !== null),
  );
  return changes.filter(
    ({ dopplerMismatchM }) =>
      dopplerMismatchM === null ||
      Math.abs(dopplerMismatchM - commonMismatchM) <= MAXIMUM_DOPPLER_MISMATCH_MPS * intervalS,
  );
}

/** Updates the displacement and returns true, unless too few phase changes agree on one. */
export function applyCarrierPhaseUpdate(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
  step: EpochStep,
): boolean {
  const changes = rejectDopplerMismatches(
    signals.map((signal) => computePhaseChange(signal, step)).filter((change) => change !== null),
    step.intervalS,
  );
  if (changes.length < MINIMUM_INLIER_COUNT) {
    return false;
  }
  const displacementM = getStateVector(filter, DISPLACEMENT_STATES);
  const equations = changes.map(({ signal, changeM }) => {
    const direction = signal.geometry.directionEnu;
    return {
      coefficients: [-direction.x, -direction.y, -direction.z, 1],
      innovation: changeM + computeDotProduct(direction, displacementM),
      standardDeviation: computePhaseChangeDeviationM(signal),
    };
  });
  const fit = fitEquations(filter, {
    stateIndices: [...DISPLACEMENT_STATES, CLOCK_STATE],
    equations: removeClockTerm(filter, equations),
    computeWeight: (residual) => computeCauchyWeight(residual, PHASE_HALF_WEIGHT_RESIDUAL),
  });
  const inliers = fit.normalizedResiduals.filter(
    (residual) => Math.abs(residual) <= MAXIMUM_INLIER_RESIDUAL,
  );
  if (inliers.length < MINIMUM_INLIER_COUNT) {
    return false;
  }
  applyFit(filter, fit, fit.scale ** 2);
  return true;
}
