import { computeFixCandidate, type FixCandidate } from './computeFixCandidate';
import type { PositionEstimate } from './PositionEstimate';
import type { PhaseDifference } from './singleDifferences';
import {
  arePositionsConsistent,
  isCandidateContradicted,
  isCandidateSignificant,
  isCandidateValid,
} from './validateFix';

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** A phase noise of 18 mm is about a tenth of the L1 wavelength of 190 mm. */
const MAXIMUM_PHASE_NOISE_M = 0.018;

const MAXIMUM_SUBSET_COUNT = 4;
const EXCLUDED_FRACTION = 0.1;

/** A wrong position does not fit 20 double differences, so such a fix needs no second search. */
const CONCLUSIVE_AMBIGUITY_COUNT = 20;

/** GLONASS satellites differ in frequency, so unequal receivers leave a fraction of a cycle. */
function isResolvable({ rover, base, noise }: PhaseDifference): boolean {
  return (
    rover.ephemeris.kind !== 'glonass' &&
    !rover.observation.hasHalfCycleAmbiguity &&
    !base.observation.hasHalfCycleAmbiguity &&
    noise.carrierPhaseM <= MAXIMUM_PHASE_NOISE_M
  );
}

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

/** A false fix would confirm itself, so a search that ignores it must not find better integers. */
function continueFix(
  phases: readonly PhaseDifference[],
  floatEstimate: PositionEstimate,
  propagatedFix: PositionEstimate,
): PositionEstimate | null {
  const result = findValidSubset(phases, propagatedFix);
  if (result === null) {
    return null;
  }
  const { subset, candidate } = result;
  const alternative =
    candidate.ambiguityCount < CONCLUSIVE_AMBIGUITY_COUNT
      ? computeFixCandidate(subset, floatEstimate)
      : null;
  return alternative !== null && isCandidateContradicted(candidate, alternative)
    ? null
    : candidate.position;
}

function acquireFix(
  phases: readonly PhaseDifference[],
  floatEstimate: PositionEstimate,
  propagatedFix: PositionEstimate | null,
): PositionEstimate | null {
  const result = findValidSubset(phases, floatEstimate);
  if (result === null) {
    return null;
  }
  const { subset, candidate } = result;
  const isAccepted =
    isCandidateSignificant(candidate, phases.length - subset.length, floatEstimate) &&
    (propagatedFix === null || arePositionsConsistent(candidate.position, propagatedFix));
  return isAccepted ? candidate.position : null;
}

/**
 * Returns the position with validated integer ambiguities, or null. The integers are searched anew in
 * every epoch: first near `propagatedFix`, then near `floatEstimate`.
 */
export function resolveAmbiguities(
  phases: readonly PhaseDifference[],
  floatEstimate: PositionEstimate,
  propagatedFix: PositionEstimate | null,
): PositionEstimate | null {
  const sortedPhases = phases
    .filter(isResolvable)
    .sort((a, b) => a.noise.carrierPhaseM - b.noise.carrierPhaseM);
  const continuedFix = propagatedFix && continueFix(sortedPhases, floatEstimate, propagatedFix);
  return continuedFix ?? acquireFix(sortedPhases, floatEstimate, propagatedFix);
}
