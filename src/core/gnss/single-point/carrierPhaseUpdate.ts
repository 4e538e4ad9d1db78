import type { KalmanFilter } from '../../math/KalmanFilter';
import { computeMedian } from '../../math/statistics';
import { computeDotProduct, type Vector3 } from '../../math/vector3';
import { applyFit, computeCauchyWeight, fitMeasurements } from '../estimation/robustUpdate';
import { subtractTimes } from '../model/GpsTime';
import { CLOCK_STATE, DISPLACEMENT_STATES, getStateVector } from './filterStates';
import { computePhaseChangeDeviationM } from './measurementNoise';
import { removeClockTerm } from './removeClockTerm';
import type { SignalResidual } from './signalResiduals';

// The change of the carrier phase between two epochs measures the displacement to a centimetre (van
// Graas and Soloviev, 2004), so pseudoranges can be averaged over minutes while the receiver moves. A
// cycle slip corrupts one change by a multiple of about 10 cm, and phones do not flag every slip.

export interface PreviousEpoch {
  readonly signals: readonly SignalResidual[];
  /** The final position of that epoch minus the site that its `signals` refer to. */
  readonly correctionEnuM: Vector3;
  /** The site that the current signals refer to minus the final position of that epoch. */
  readonly predictedDisplacementEnuM: Vector3;
}

interface PhaseChange {
  readonly signal: SignalResidual;
  readonly changeM: number;
  /** `changeM` minus the change that Doppler predicts. */
  readonly dopplerMismatchM: number | null;
}

const MAXIMUM_DOPPLER_MISMATCH_MPS = 0.5;
const PHASE_HALF_WEIGHT_RESIDUAL = 2;
const MAXIMUM_INLIER_RESIDUAL = 3;
/** One more than the unknowns, so that a slip shows in the residuals. */
const MINIMUM_INLIER_COUNT = 5;
const PHASE_VF = 1;

function computePhaseChange(
  signal: SignalResidual,
  previous: PreviousEpoch,
  intervalS: number,
): PhaseChange | null {
  const { satelliteId, signalCode, hasCycleSlip, hasHalfCycleAmbiguity } = signal.observation;
  if (signal.carrierPhaseM === null || hasCycleSlip) {
    return null;
  }
  const earlier = previous.signals.find(
    ({ observation }) =>
      observation.satelliteId === satelliteId && observation.signalCode === signalCode,
  );
  if (
    earlier === undefined ||
    earlier.carrierPhaseM === null ||
    earlier.observation.hasHalfCycleAmbiguity !== hasHalfCycleAmbiguity ||
    subtractTimes(earlier.ephemeris.referenceTime, signal.ephemeris.referenceTime) !== 0
  ) {
    return null;
  }
  // Both phases are referred to the final position of the previous epoch.
  const earlierPhaseM =
    earlier.carrierPhaseM +
    computeDotProduct(earlier.geometry.directionEnu, previous.correctionEnuM);
  const phaseM =
    signal.carrierPhaseM -
    computeDotProduct(signal.geometry.directionEnu, previous.predictedDisplacementEnuM);
  const changeM = phaseM - earlierPhaseM;
  const dopplerMismatchM =
    signal.rangeRateMps === null || earlier.rangeRateMps === null
      ? null
      : changeM - ((signal.rangeRateMps + earlier.rangeRateMps) / 2) * intervalS;
  return { signal, changeM, dopplerMismatchM };
}

/** A mismatch that all signals share is a step of the receiver clock, not a slip. */
function rejectDopplerMismatches(
  changes: readonly PhaseChange[],
  intervalS: number,
): PhaseChange[] {
  const commonMismatchM = computeMedian(
    changes.map(({ dopplerMismatchM }) => dopplerMismatchM).filter((value) => value !== null),
  );
  return changes.filter(
    ({ dopplerMismatchM }) =>
      dopplerMismatchM === null ||
      Math.abs(dopplerMismatchM - commonMismatchM) <= MAXIMUM_DOPPLER_MISMATCH_MPS * intervalS,
  );
}

/** Updates the displacement, unless too few phase changes agree on one. */
export function applyCarrierPhaseUpdate(
  filter: KalmanFilter,
  signals: readonly SignalResidual[],
  previous: PreviousEpoch,
  intervalS: number,
): void {
  const changes = rejectDopplerMismatches(
    signals
      .map((signal) => computePhaseChange(signal, previous, intervalS))
      .filter((change) => change !== null),
    intervalS,
  );
  if (changes.length < MINIMUM_INLIER_COUNT) {
    return;
  }
  const displacementM = getStateVector(filter, DISPLACEMENT_STATES);
  const measurements = changes.map(({ signal, changeM }) => {
    const direction = signal.geometry.directionEnu;
    return {
      coefficients: [-direction.x, -direction.y, -direction.z, 1],
      innovation: changeM + computeDotProduct(direction, displacementM),
      standardDeviation: computePhaseChangeDeviationM(signal),
    };
  });
  const fit = fitMeasurements(filter, {
    stateIndices: [...DISPLACEMENT_STATES, CLOCK_STATE],
    measurements: removeClockTerm(filter, measurements),
    computeWeight: (residual) => computeCauchyWeight(residual, PHASE_HALF_WEIGHT_RESIDUAL),
  });
  const inliers = fit.normalizedResiduals.filter(
    (residual) => Math.abs(residual) <= MAXIMUM_INLIER_RESIDUAL,
  );
  if (inliers.length >= MINIMUM_INLIER_COUNT) {
    applyFit(filter, fit, PHASE_VF * fit.scale ** 2);
  }
}
