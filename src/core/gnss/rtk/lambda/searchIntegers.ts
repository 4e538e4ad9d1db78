import { IntegerProblem } from './IntegerProblem';

export interface IntegerCandidate {
  readonly integers: readonly number[];
  /** The squared Mahalanobis distance between `integers` and the estimates. */
  readonly cost: number;
}

export interface SearchLimits {
  readonly candidateCount: number;
  /** Candidates of this cost or more are omitted. `bestCost` is Infinity before the first one. */
  getCostLimit(bestCost: number): number;
}

/** Limits the search time. Only estimates far from every integer vector need over 10,000 steps. */
const MAXIMUM_STEP_COUNT = 10_000;

/** The estimate at `level`, given the residuals of the integers at the earlier levels. */
function computeConditionalEstimate(
  problem: IntegerProblem,
  residuals: readonly number[],
  level: number,
): number {
  const row = problem.regressionRows[level];
  let estimate = problem.estimates[level];
  for (let index = 0; index < level; index++) {
    estimate -= row[index] * residuals[index];
  }
  return estimate;
}

/**
 * Integer least squares by the LAMBDA method: a depth-first search that tries the integers of each
 * level in order of distance (Schnorr and Euchner, 1994). Returns the `candidateCount` best, the
 * best first, or null when the search exceeds `MAXIMUM_STEP_COUNT`. `estimates` must not be empty.
 */
export function searchIntegers(
  estimates: readonly number[],
  covariance: readonly (readonly number[])[],
  { candidateCount, getCostLimit }: SearchLimits,
): IntegerCandidate[] | null {
  const problem = new IntegerProblem(estimates, covariance);
  const lastLevel = estimates.length - 1;
  const integers = estimates.map(() => 0);
  const residuals = estimates.map(() => 0);
  const increments = estimates.map(() => 0);
  const earlierCosts = estimates.map(() => 0);

  function selectNearestInteger(level: number): void {
    const estimate = computeConditionalEstimate(problem, residuals, level);
    integers[level] = Math.round(estimate);
    residuals[level] = estimate - integers[level];
    increments[level] = residuals[level] < 0 ? -1 : 1;
  }

  /** Alternates between the two sides of the estimate: +1, -2, +3 and so on. */
  function selectNextInteger(level: number): void {
    const increment = increments[level];
    integers[level] += increment;
    residuals[level] -= increment;
    increments[level] = increment > 0 ? -increment - 1 : -increment + 1;
  }

  const candidates: IntegerCandidate[] = [];
  let costLimit = getCostLimit(Infinity);
  let level = 0;
  selectNearestInteger(level);
  for (let stepCount = 0; stepCount < MAXIMUM_STEP_COUNT; stepCount++) {
    const residual = residuals[level];
    const cost = earlierCosts[level] + (residual * residual) / problem.conditionalVariances[level];
    if (cost >= costLimit) {
      if (level === 0) {
        return candidates.map((candidate) => ({
          ...candidate,
          integers: problem.restoreIntegers(candidate.integers),
        }));
      }
      level--;
      selectNextInteger(level);
    } else if (level < lastLevel) {
      level++;
      earlierCosts[level] = cost;
      selectNearestInteger(level);
    } else {
      candidates.push({ integers: integers.slice(), cost });
      candidates.sort((a, b) => a.cost - b.cost).splice(candidateCount);
      costLimit = Math.min(
        getCostLimit(candidates[0].cost),
        candidates[candidateCount - 1]?.cost ?? Infinity,
      );
      selectNextInteger(level);
    }
  }
  return null;
}
