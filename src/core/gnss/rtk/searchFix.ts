import { computeFixCandidate, type FixCandidate } from './computeFixCandidate';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';
import {
  arePositionsConsistent,
  classifySignificance,
  isCandidateContradicted,
  isCandidateValid,
} from './validateFix';

// The `phases` of these functions are sorted, the least noisy first.

/** A position with validated integer ambiguities. */
export interface SearchResult {
  readonly position: PositionEstimate;
  /** The evidence of this one epoch rules out a false fix. */
  readonly isConclusive: boolean;
  /** The same signals give this position without any knowledge of earlier fixes. */
  readonly isSupported: boolean;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

const MAXIMUM_SUBSET_COUNT = 4;
const EXCLUDED_FRACTION = 0.1;

/** A wrong position does not fit 20 double differences, unless they were selected to fit it. */
const CONCLUSIVE_AMBIGUITY_COUNT = 20;

function excludeWorstPhases(
  phases: readonly PhaseDifference[],
  candidate: FixCandidate,
): PhaseDifference[] {
  const worstPhases = Array.from(candidate.normalizedResiduals)
    .sort(([, a], [, b]) => Math.abs(b) - Math.abs(a))
    .slice(0, Math.ceil(EXCLUDED_FRACTION * candidate.ambiguityCount))
    .map(([phase]) => phase);
  return phases.filter((phase) => !worstPhases.includes(phase));
}

/** Partial ambiguity resolution: repeats the search without the signals that fit worst. */
function findValidSubset(
  phases: readonly PhaseDifference[],
  prior: PositionEstimate,
): { subset: readonly PhaseDifference[]; candidate: FixCandidate } | null {
  let subset = phases;
  for (let subsetIndex = 0; subsetIndex < MAXIMUM_SUBSET_COUNT; subsetIndex++) {
    const candidate = computeFixCandidate(subset, prior);
    if (candidate === null) {
      return null;
    }
    if (isCandidateValid(candidate, phases.length - subset.length)) {
      return { subset, candidate };
    }
    subset = excludeWorstPhases(subset, candidate);
  }
  return null;
}

/** Searches near `propagatedFix`. The same signals must not fit other integers better. */
export function continueFix(
  phases: readonly PhaseDifference[],
  floatEstimate: PositionEstimate,
  propagatedFix: PositionEstimate,
): SearchResult | null {
  const result = findValidSubset(phases, propagatedFix);
  if (result === null) {
    return null;
  }
  const { subset, candidate } = result;
  const isConclusive =
    candidate.ambiguityCount >= CONCLUSIVE_AMBIGUITY_COUNT && subset.length === phases.length;
  const alternative = isConclusive ? null : computeFixCandidate(subset, floatEstimate);
  if (alternative !== null && isCandidateContradicted(candidate, alternative)) {
    return null;
  }
  const { position } = candidate;
  const isSupported =
    isConclusive ||
    (alternative !== null && arePositionsConsistent(alternative.position, position));
  return { position, isConclusive, isSupported };
}

/** Searches near `floatEstimate`, without any knowledge of earlier fixes. */
export function acquireFix(
  phases: readonly PhaseDifference[],
  floatEstimate: PositionEstimate,
): SearchResult | null {
  const result = findValidSubset(phases, floatEstimate);
  if (result === null) {
    return null;
  }
  const { subset, candidate } = result;
  const significance = classifySignificance(
    candidate,
    phases.length - subset.length,
    floatEstimate,
  );
  return significance === 'insignificant'
    ? null
    : {
        position: candidate.position,
        isConclusive: significance === 'conclusive',
        isSupported: true,
      };
}
