import { PhaseAligner } from './PhaseAligner';
import type { PositionEstimate } from './PositionEstimate';
import { acquireFix, continueFix, type SearchResult } from './searchFix';
import type { PhaseDifference } from './singleDifferences';
import { arePositionsConsistent, isNearFloatEstimate } from './validateFix';

export interface Resolution {
  readonly position: PositionEstimate;
  /** Until it is confirmed, `position` only guides the next search and must not be reported. */
  readonly isConfirmed: boolean;
}

// Values with no stated source were chosen on the recordings of docs/accuracy/rtk.md.

/** A phase noise of 18 mm is about a tenth of the L1 wavelength of 190 mm. */
const MAXIMUM_PHASE_NOISE_M = 0.018;

/** A search that is not conclusive has one vote. Its false results seldom repeat in a second epoch. */
const CONFIRMING_VOTE_COUNT = 2;
/** Also the votes of a conclusive search, which therefore replaces any other fix at once. */
const MAXIMUM_VOTE_COUNT = 3;
/** With too few satellites for a vote, a fix that rests only on its predecessor lasts 3 epochs. */
const MAXIMUM_UNSUPPORTED_EPOCH_COUNT = 3;

/** GLONASS satellites differ in frequency, so unequal receivers leave a fraction of a cycle. */
function isResolvable({ rover, base, noise }: PhaseDifference): boolean {
  return (
    rover.ephemeris.kind !== 'glonass' &&
    !rover.observation.hasHalfCycleAmbiguity &&
    !base.observation.hasHalfCycleAmbiguity &&
    noise.carrierPhaseM <= MAXIMUM_PHASE_NOISE_M
  );
}

/**
 * Searches the integer ambiguities anew in every epoch. A search near the previous fix needs few
 * satellites, but it also continues a false fix. So a search near the float position, which is
 * independent of earlier fixes, votes for or against it.
 */
export class AmbiguityResolver {
  private readonly aligner = new PhaseAligner();
  private voteCount = 0;
  private unsupportedEpochCount = 0;

  /** `propagatedFix` is the position of the latest resolution plus the movement since. */
  resolveAmbiguities(
    phases: readonly PhaseDifference[],
    floatEstimate: PositionEstimate,
    propagatedFix: PositionEstimate | null,
  ): Resolution | null {
    const sortedPhases = phases
      .filter(isResolvable)
      .sort((a, b) => a.noise.carrierPhaseM - b.noise.carrierPhaseM);
    const previousFix =
      propagatedFix !== null && isNearFloatEstimate(propagatedFix, floatEstimate)
        ? propagatedFix
        : null;
    if (previousFix === null) {
      this.voteCount = 0;
    }
    const result = this.selectResult(
      this.aligner.alignPhases(sortedPhases),
      floatEstimate,
      previousFix,
    );
    if (result === null) {
      return null;
    }
    const { position, isSupported } = result;
    this.unsupportedEpochCount = isSupported ? 0 : this.unsupportedEpochCount + 1;
    const isConfirmed =
      this.voteCount >= CONFIRMING_VOTE_COUNT &&
      this.unsupportedEpochCount <= MAXIMUM_UNSUPPORTED_EPOCH_COUNT;
    if (isConfirmed) {
      this.aligner.measureOffsets(sortedPhases, position);
    }
    return { position, isConfirmed };
  }

  /** Updates `voteCount`. Returns null when no integers are valid, or the two searches conflict. */
  private selectResult(
    phases: readonly PhaseDifference[],
    floatEstimate: PositionEstimate,
    previousFix: PositionEstimate | null,
  ): SearchResult | null {
    const continued = previousFix && continueFix(phases, floatEstimate, previousFix);
    const acquired = continued?.isConclusive ? continued : acquireFix(phases, floatEstimate);
    if (acquired === null) {
      return continued;
    }
    const voteCount = acquired.isConclusive ? MAXIMUM_VOTE_COUNT : 1;
    const expectedPosition = continued?.position ?? previousFix;
    if (expectedPosition !== null && arePositionsConsistent(acquired.position, expectedPosition)) {
      this.voteCount = Math.min(this.voteCount + voteCount, MAXIMUM_VOTE_COUNT);
      return continued ?? acquired;
    }
    if (voteCount < this.voteCount) {
      this.voteCount -= voteCount;
      return null;
    }
    this.voteCount = voteCount;
    return acquired;
  }
}
