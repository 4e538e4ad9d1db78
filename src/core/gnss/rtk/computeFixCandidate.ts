import { solveTriangularEquations, triangulateEquations } from '../../math/leastSquares';
import {
  addVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../../math/vector3';
import {
  computeFloatAmbiguities,
  type DoubleDifference,
  formDoubleDifferences,
} from './doubleDifferences';
import { type IntegerCandidate, searchIntegers } from './lambda/searchIntegers';
import type { PositionEstimate } from './PositionEstimate';
import { countSatellites, type PhaseDifference } from './singleDifferences';

/** The most likely integer ambiguities of one epoch, before validation. */
export interface FixCandidate {
  readonly position: PositionEstimate;
  readonly integers: readonly number[];
  readonly ambiguityCount: number;
  readonly satelliteCount: number;
  readonly cost: number;
  /** A lower bound of the additional cost of any integers that give a different position. */
  readonly costMargin: number;
  /** The logarithm of the determinant of the float ambiguities' covariance, which is in cycles². */
  readonly logDeterminant: number;
  /** The noise and multipath of each signal at `position`, in standard deviations. */
  readonly normalizedResiduals: ReadonlyMap<PhaseDifference, number>;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const MINIMUM_AMBIGUITY_COUNT = 5;
/** A fix needs 6 satellites at any band count, because multipath can affect all bands of one. */
const MINIMUM_SATELLITE_COUNT = 6;

const CANDIDATE_COUNT = 6;
/** Two candidates count as the same position when they are within 8 cm. */
const DISTINCT_POSITION_M = 0.08;
const MAXIMUM_COST_MARGIN = 70;

/** Candidates beyond this cost do not affect the validation, and a wider search is much slower. */
function getCostLimit(bestCost: number): number {
  return bestCost + MAXIMUM_COST_MARGIN;
}

/**
 * The cost of the best candidate that gives another position than the first, or else a lower bound of
 * it. The second best often differs only in one weak signal, which hardly moves the position.
 */
function findAlternativeCost(
  candidates: readonly IntegerCandidate[],
  gainsByAxis: readonly number[][],
): number {
  const bestIntegers = candidates[0].integers;
  const alternative = candidates.find(({ integers }) => {
    const shiftsM = gainsByAxis.map((gains) =>
      gains.reduce((sum, gain, index) => sum + gain * (integers[index] - bestIntegers[index]), 0),
    );
    return Math.hypot(...shiftsM) > DISTINCT_POSITION_M;
  });
  return (alternative ?? candidates[CANDIDATE_COUNT - 1])?.cost ?? getCostLimit(candidates[0].cost);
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
 * `phases` are sorted, the least noisy first. Returns null when they are too few or fit no integers.
 */
export function computeFixCandidate(
  phases: readonly PhaseDifference[],
  prior: PositionEstimate,
): FixCandidate | null {
  const differences = formDoubleDifferences(phases);
  const satelliteCount = countSatellites(
    differences.flatMap(({ phase, reference }) => [phase, reference]),
  );
  if (differences.length < MINIMUM_AMBIGUITY_COUNT || satelliteCount < MINIMUM_SATELLITE_COUNT) {
    return null;
  }
  const { estimates, covariance, positionCovariances } = computeFloatAmbiguities(
    differences,
    prior,
  );
  const candidates = searchIntegers(estimates, covariance, {
    candidateCount: CANDIDATE_COUNT,
    getCostLimit,
  });
  if (candidates === null || candidates.length === 0) {
    return null;
  }
  const [best] = candidates;
  const equations = covariance.map((row, index) => {
    const { x, y, z } = positionCovariances[index];
    return row.concat([estimates[index] - best.integers[index], x, y, z]);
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
    integers: best.integers,
    ambiguityCount: differences.length,
    satelliteCount,
    cost: best.cost,
    logDeterminant: equations.reduce((sum, row, index) => sum + Math.log(row[index]), 0),
    costMargin: findAlternativeCost(candidates, gainsByAxis) - best.cost,
    normalizedResiduals: computeNormalizedResiduals(differences, weightedResiduals),
  };
}
