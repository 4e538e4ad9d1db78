import { computeNorm, subtractVectors } from '../../math/vector3';
import type { FixCandidate } from './computeFixCandidate';
import { computeDeviationM, type PositionEstimate } from './PositionEstimate';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.
const POSITION_UNKNOWN_COUNT = 3;
/** The noise model has the weight of 5 residuals, so a few small ones cannot set the variance. */
const MODEL_RESIDUAL_COUNT = 5;
/** Wrong integers fit well once their worst signals are excluded, so each exclusion has a cost. */
const EXCLUSION_COST = 5;

const MINIMUM_COST_MARGIN = 14;
// With few satellites, a wrong position can absorb the reflections in every band of one of them.
const WEAK_GEOMETRY_SATELLITE_COUNT = 7;
const WEAK_GEOMETRY_COST_MARGIN = 22;

const MAXIMUM_FIX_DEVIATION_M = 0.1;
const EXCESS_VARIANCE_EXPONENT = 1.5;

const SIGNIFICANCE_LEVEL = 1e-3;
const CONCLUSIVE_SIGNIFICANCE_LEVEL = 1e-7;
/** Above a float deviation of 3 m, a rover repeats the test for hours, so it needs a conclusive fit. */
const NOISY_FLOAT_DEVIATION_M = 3;

const CONTRADICTION_SIGNIFICANCE_LEVEL = 0.05;
const MAXIMUM_COST_EXCESS = 3;
/** Two positions are consistent within 3 standard deviations of their difference. */
const MAXIMUM_NORMALIZED_DISTANCE = 3;

/** The measured variance of the residuals divided by the modelled one. */
function estimateVarianceFactor(
  { cost, ambiguityCount }: FixCandidate,
  excludedCount: number,
): number {
  return (
    (cost + MODEL_RESIDUAL_COUNT + EXCLUSION_COST * excludedCount) /
    (ambiguityCount - POSITION_UNKNOWN_COUNT + MODEL_RESIDUAL_COUNT + excludedCount)
  );
}

/**
 * The difference test (Tiberius and de Jonge, 1995). With a correct noise model, the best integers
 * are exp(margin / 2) times as likely as the second best. Residuals larger than modelled are seldom
 * Gaussian, so they raise the required margin more than in proportion.
 */
export function isCandidateValid(candidate: FixCandidate, excludedCount: number): boolean {
  const varianceFactor = estimateVarianceFactor(candidate, excludedCount);
  const minimumMargin =
    candidate.satelliteCount <= WEAK_GEOMETRY_SATELLITE_COUNT
      ? WEAK_GEOMETRY_COST_MARGIN
      : MINIMUM_COST_MARGIN;
  const requiredMargin =
    minimumMargin * Math.max(varianceFactor, varianceFactor ** EXCESS_VARIANCE_EXPONENT);
  return (
    candidate.costMargin >= requiredMargin &&
    computeDeviationM(candidate.position) <= MAXIMUM_FIX_DEVIATION_M
  );
}

/**
 * The probability that phases without integer ambiguities, as many phones deliver, fit as well as
 * `candidate`: the volume of the ellipsoid of its cost (Teunissen, de Jonge and Tiberius, 1996).
 */
function computeRandomFitProbability({
  ambiguityCount,
  cost,
  logDeterminant,
}: FixCandidate): number {
  let ballVolume = ambiguityCount % 2 === 0 ? 1 : 2 * Math.sqrt(cost);
  for (let dimension = ambiguityCount; dimension >= 2; dimension -= 2) {
    ballVolume *= (2 * Math.PI * cost) / dimension;
  }
  return ballVolume * Math.exp(logDeterminant / 2);
}

/** The number of ways to choose the excluded signals. Each is another chance of a fit. */
function countSubsets(keptCount: number, excludedCount: number): number {
  let subsetCount = 1;
  for (let index = 1; index <= excludedCount; index++) {
    subsetCount *= (keptCount + index) / index;
  }
  return subsetCount;
}

/** The additional test of a fix that no earlier fix supports. */
export function classifySignificance(
  candidate: FixCandidate,
  excludedCount: number,
  floatEstimate: PositionEstimate,
): 'insignificant' | 'significant' | 'conclusive' {
  const probability =
    computeRandomFitProbability(candidate) * countSubsets(candidate.ambiguityCount, excludedCount);
  if (probability <= CONCLUSIVE_SIGNIFICANCE_LEVEL) {
    return 'conclusive';
  }
  const isNoisy = computeDeviationM(floatEstimate) > NOISY_FLOAT_DEVIATION_M;
  return probability <= SIGNIFICANCE_LEVEL && !isNoisy ? 'significant' : 'insignificant';
}

/** True when `alternative` fits the same phases significantly better with other integers. */
export function isCandidateContradicted(
  candidate: FixCandidate,
  alternative: FixCandidate,
): boolean {
  return (
    computeRandomFitProbability(alternative) <= CONTRADICTION_SIGNIFICANCE_LEVEL &&
    candidate.integers.some((integer, index) => integer !== alternative.integers[index]) &&
    candidate.cost - alternative.cost > MAXIMUM_COST_EXCESS * estimateVarianceFactor(alternative, 0)
  );
}

export function arePositionsConsistent(a: PositionEstimate, b: PositionEstimate): boolean {
  return (
    computeNorm(subtractVectors(a.offsetEnuM, b.offsetEnuM)) <=
    MAXIMUM_NORMALIZED_DISTANCE * Math.hypot(computeDeviationM(a), computeDeviationM(b))
  );
}

/** Weighs each axis by its own variance, because the float height is far less certain. */
export function isNearFloatEstimate(
  fix: PositionEstimate,
  floatEstimate: PositionEstimate,
): boolean {
  const { x, y, z } = subtractVectors(fix.offsetEnuM, floatEstimate.offsetEnuM);
  const normalizedOffsets = [x, y, z].map(
    (offsetM, axis) =>
      offsetM / Math.sqrt(fix.covarianceM2[axis][axis] + floatEstimate.covarianceM2[axis][axis]),
  );
  return Math.hypot(...normalizedOffsets) <= MAXIMUM_NORMALIZED_DISTANCE;
}
