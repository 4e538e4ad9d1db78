import { computeDotProduct, scaleVector, subtractVectors, type Vector3 } from '../../math/vector3';
import { SPEED_OF_LIGHT_MPS } from '../model/constants';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';

/**
 * The single difference of one satellite minus that of a reference satellite. The receiver clocks and
 * delays cancel, so its ambiguity is an integer.
 */
export interface DoubleDifference {
  readonly phase: PhaseDifference;
  readonly reference: PhaseDifference;
  readonly wavelengthM: number;
}

/** The real-valued ambiguities that a position estimate implies, in cycles. */
export interface FloatAmbiguities {
  readonly estimates: readonly number[];
  readonly covariance: readonly (readonly number[])[];
  /** The covariance of each ambiguity with the position, in m cycles. */
  readonly positionCovariances: readonly Vector3[];
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** Differences beyond the best 24 are of weak signals, and search time is cubic in their count. */
const MAXIMUM_DIFFERENCE_COUNT = 24;

/** `phases` are sorted, the least noisy first. The first of each group becomes its reference. */
export function formDoubleDifferences(phases: readonly PhaseDifference[]): DoubleDifference[] {
  const references = new Map<string, PhaseDifference>();
  const differences: DoubleDifference[] = [];
  for (const phase of phases) {
    const { groupKey } = phase;
    const reference = references.get(groupKey);
    if (reference === undefined) {
      references.set(groupKey, phase);
    } else {
      differences.push({
        phase,
        reference,
        wavelengthM: SPEED_OF_LIGHT_MPS / phase.rover.frequencyHz,
      });
    }
  }
  return differences.slice(0, MAXIMUM_DIFFERENCE_COUNT);
}

/** Different satellites have independent errors. The signals of one share its ephemeris object. */
function computeSingleCovarianceM2(a: PhaseDifference, b: PhaseDifference): number {
  if (a.rover.ephemeris !== b.rover.ephemeris) {
    return 0;
  }
  const satelliteM2 = a.noise.rangeM * b.noise.rangeM + a.noise.ionosphereM * b.noise.ionosphereM;
  return a === b ? satelliteM2 + a.noise.carrierPhaseM * a.noise.carrierPhaseM : satelliteM2;
}

function computeNoiseCovariance(a: DoubleDifference, b: DoubleDifference): number {
  const covarianceM2 =
    computeSingleCovarianceM2(a.phase, b.phase) -
    computeSingleCovarianceM2(a.phase, b.reference) -
    computeSingleCovarianceM2(a.reference, b.phase) +
    computeSingleCovarianceM2(a.reference, b.reference);
  return covarianceM2 / (a.wavelengthM * b.wavelengthM);
}

/** An ambiguity is the phase minus the range, so it has the errors of the phase and of the position. */
export function computeFloatAmbiguities(
  differences: readonly DoubleDifference[],
  { offsetEnuM, covarianceM2 }: PositionEstimate,
): FloatAmbiguities {
  // The derivative of each ambiguity by the position, in cycles per metre.
  const gradients = differences.map(({ phase, reference, wavelengthM }) =>
    scaleVector(subtractVectors(reference.gradientEnu, phase.gradientEnu), 1 / wavelengthM),
  );
  const [east, north, up] = covarianceM2.map(([x, y, z]) => ({ x, y, z }));
  const positionCovariances = gradients.map((gradient) => ({
    x: computeDotProduct(east, gradient),
    y: computeDotProduct(north, gradient),
    z: computeDotProduct(up, gradient),
  }));
  const covariance = differences.map(() => new Array<number>(differences.length).fill(0));
  differences.forEach((difference, row) => {
    for (let column = 0; column <= row; column++) {
      covariance[row][column] =
        computeDotProduct(gradients[row], positionCovariances[column]) +
        computeNoiseCovariance(difference, differences[column]);
      covariance[column][row] = covariance[row][column];
    }
  });
  const estimates = differences.map(
    ({ phase, reference, wavelengthM }, index) =>
      (phase.carrierPhaseM - reference.carrierPhaseM) / wavelengthM +
      computeDotProduct(gradients[index], offsetEnuM),
  );
  return { estimates, covariance, positionCovariances };
}
