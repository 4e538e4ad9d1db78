import {
  addVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../../math/vector3';
import { solveTriangularEquations, triangulateEquations } from '../estimation/normalEquations';
import { computeFloatAmbiguities, type DoubleDifference } from './doubleDifferences';
import { searchIntegers } from './lambda/searchIntegers';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';

/** The most likely integer ambiguities of one epoch, before validation. */
export interface FixCandidate {
  readonly position: PositionEstimate;
  readonly ambiguityCount: number;
  readonly bestCost: number;
  readonly secondBestCost: number;
  /** The noise and multipath of each signal at `position`, in standard deviations. */
  readonly normalizedResiduals: ReadonlyMap<PhaseDifference, number>;
}

function sumWeightedVectors(vectors: readonly Vector3[], weights: readonly number[]): Vector3 {
  return vectors.reduce(
    (sum, vector, index) => addVectors(sum, scaleVector(vector, weights[index])),
    ZERO_VECTOR,
  );
}

/** `weightedResiduals` is Q⁻¹ (â - a). A reference takes part in every difference of its group. */
function computeNormalizedResiduals(
  differences: readonly DoubleDifference[],
  weightedResiduals: readonly number[],
): Map<PhaseDifference, number> {
  const residuals = new Map<PhaseDifference, number>();
  differences.forEach(({ phase, reference, wavelengthM }, index) => {
    const weightPerM = weightedResiduals[index] / wavelengthM;
    residuals.set(phase, weightPerM * phase.noise.carrierPhaseM);
    residuals.set(
      reference,
      (residuals.get(reference) ?? 0) - weightPerM * reference.noise.carrierPhaseM,
    );
  });
  return residuals;
}

/**
 * Searches the integers a, and conditions the position b on them (Teunissen, 1995):
 * b = b̂ - Q(b, a) Q(a)⁻¹ (â - a), with the covariance Q(b) - Q(b, a) Q(a)⁻¹ Q(a, b).
 */
export function computeFixCandidate(
  differences: readonly DoubleDifference[],
  prior: PositionEstimate,
): FixCandidate | null {
  const { estimates, covariance, positionCovariances } = computeFloatAmbiguities(
    differences,
    prior,
  );
  const result = searchIntegers(estimates, covariance);
  if (result === null) {
    return null;
  }
  const equations = covariance.map((row, index) => {
    const { x, y, z } = positionCovariances[index];
    return row.concat([estimates[index] - result.integers[index], x, y, z]);
  });
  triangulateEquations(equations);
  const [weightedResiduals, ...gainsByAxis] = [0, 1, 2, 3].map((column) =>
    solveTriangularEquations(equations, equations.length + column),
  );
  const correctionM = sumWeightedVectors(positionCovariances, weightedResiduals);
  const covarianceM2 = prior.covarianceM2.map(([east, north, up], axis) => {
    const { x, y, z } = sumWeightedVectors(positionCovariances, gainsByAxis[axis]);
    return [east - x, north - y, up - z];
  });
  return {
    position: { offsetEnuM: subtractVectors(prior.offsetEnuM, correctionM), covarianceM2 },
    ambiguityCount: differences.length,
    bestCost: result.bestCost,
    secondBestCost: result.secondBestCost,
    normalizedResiduals: computeNormalizedResiduals(differences, weightedResiduals),
  };
}
