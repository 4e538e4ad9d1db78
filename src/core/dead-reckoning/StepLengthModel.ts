import { toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import type { CycleTiming } from './GaitCycle';
import type { CarryMode } from './GaitStatistics';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/**
 * The amplitude of a full-length step depends on the walker, so it is taken as the recent maximum.
 * An inverted pendulum's step grows with the square root of the amplitude. A phone on the body also
 * receives the heel's impact, which grows faster than the step.
 */
const AMPLITUDE_MODELS = {
  viewed: { minimumFullAmplitudeMps2: 3, exponent: 0.5 },
  trunk: { minimumFullAmplitudeMps2: 3.3, exponent: 0.4 },
  pocket: { minimumFullAmplitudeMps2: 4.3, exponent: 0.38 },
};
const MAXIMUM_FULL_AMPLITUDE_MPS2 = 8;
const FULL_AMPLITUDE_DECAY_PER_STEP = 0.999;
/** An amplitude above 1.2 times the full one comes from a harder impact, not a longer step. */
const MAXIMUM_AMPLITUDE_RATIO = 1.2;
// Part of a carried phone's turn is the motion of a limb or the head, which shortens no step.
const VIEWED_SHORTENING_PER_RAD = 0.7;
const CARRIED_SHORTENING_PER_RAD = 0.25;

// An arm's own acceleration masks the amplitude, so its steps are scaled by the cadence.
const TYPICAL_STRIDE_DURATION_MS = 1100;
const TYPICAL_SWINGING_LENGTH_FACTOR = 0.83;

/** Scales each step by its acceleration amplitude or its cadence, and shortens it in a turn. */
export class StepLengthModel {
  private readonly recentMaximumMps2 = { viewed: 0, trunk: 0, pocket: 0 };

  /** Returns the step's length divided by the walker's typical step length. */
  addStep(cycle: CycleTiming, carryMode: CarryMode, turnDeg: number): number {
    const shorteningPerRad =
      carryMode === 'viewed' ? VIEWED_SHORTENING_PER_RAD : CARRIED_SHORTENING_PER_RAD;
    const turnFactor = Math.exp(-shorteningPerRad * toRadians(Math.abs(turnDeg)));
    const cadenceRatio = TYPICAL_STRIDE_DURATION_MS / cycle.strideDurationMs;
    if (carryMode === 'swinging') {
      return TYPICAL_SWINGING_LENGTH_FACTOR * Math.sqrt(cadenceRatio) * turnFactor;
    }
    const { minimumFullAmplitudeMps2, exponent } = AMPLITUDE_MODELS[carryMode];
    this.recentMaximumMps2[carryMode] = clampToRange(
      cycle.amplitudeMps2,
      FULL_AMPLITUDE_DECAY_PER_STEP * this.recentMaximumMps2[carryMode],
      MAXIMUM_FULL_AMPLITUDE_MPS2,
    );
    // The low-pass filter of `PeakDetector` attenuates the amplitude of a brisk walk.
    const fullAmplitudeMps2 = Math.max(
      this.recentMaximumMps2[carryMode],
      minimumFullAmplitudeMps2 / Math.max(1, cadenceRatio),
    );
    const amplitudeRatio = Math.min(
      cycle.amplitudeMps2 / fullAmplitudeMps2,
      MAXIMUM_AMPLITUDE_RATIO,
    );
    return amplitudeRatio ** exponent * turnFactor;
  }
}
