import { normalizeSignedDegrees, toRadians } from '../math/angles';
import { clampToRange } from '../math/numbers';
import type { GaitCycle } from './GaitCycle';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
// The amplitude of a full-length step depends on the walker and on the carry mode. It is taken
// as the recent maximum, within this range.
const MINIMUM_FULL_AMPLITUDE_MPS2 = 4;
const MAXIMUM_FULL_AMPLITUDE_MPS2 = 8;
const FULL_AMPLITUDE_DECAY_PER_STEP = 0.999;
/** An amplitude above 1.2 times the full one comes from a harder impact, not a longer step. */
const MAXIMUM_AMPLITUDE_RATIO = 1.2;
const TURN_SHORTENING_PER_RAD = 0.5;

/** Scales each step by its acceleration amplitude, and shortens it in a turn. */
export class StepLengthModel {
  private fullAmplitudeMps2 = MINIMUM_FULL_AMPLITUDE_MPS2;
  /** The courses of the previous two steps since the last stop. */
  private strideCoursesDeg: number[] = [];

  /** Returns the step's length divided by the walker's typical step length. */
  addStep({ amplitudeMps2, intervalMs }: GaitCycle, courseDeg: number): number {
    this.fullAmplitudeMps2 = clampToRange(
      Math.max(amplitudeMps2, FULL_AMPLITUDE_DECAY_PER_STEP * this.fullAmplitudeMps2),
      MINIMUM_FULL_AMPLITUDE_MPS2,
      MAXIMUM_FULL_AMPLITUDE_MPS2,
    );
    const isFirstStep = intervalMs === null || this.strideCoursesDeg.length === 0;
    // The yaw of the hips cancels between two steps of the same foot.
    const earlierCoursesDeg = isFirstStep ? [courseDeg] : this.strideCoursesDeg;
    const turnRad =
      toRadians(Math.abs(normalizeSignedDegrees(courseDeg - earlierCoursesDeg[0]))) / 2;
    this.strideCoursesDeg = [...earlierCoursesDeg, courseDeg].slice(-2);
    const amplitudeRatio = Math.min(
      amplitudeMps2 / this.fullAmplitudeMps2,
      MAXIMUM_AMPLITUDE_RATIO,
    );
    // An inverted pendulum's step length grows with the square root of its vertical excursion.
    return Math.sqrt(amplitudeRatio) * Math.exp(-TURN_SHORTENING_PER_RAD * turnRad);
  }
}
