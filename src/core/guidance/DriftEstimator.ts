import { normalizeSignedDegrees } from '../math/angles';
import { MovingStatistics } from '../math/MovingStatistics';

// Design values.
/** The mean spans several looks of a user who looks at the phone once a minute. */
const TIME_CONSTANT_MS = 120_000;
/** After a longer time without a look, the user has steered by something else. */
const MAXIMUM_LOOK_INTERVAL_MS = 75_000;
/** The course of one fix of a walk has about 4° of noise. */
const MINIMUM_SAMPLE_COUNT = 3;
/** A receiver's course lags behind a turn. */
const MAXIMUM_TURN_DEG = 10;
/** A larger difference is a detour, or a phone that points elsewhere. */
const MAXIMUM_DRIFT_DEG = 45;

interface AngleSample {
  readonly angleDeg: number;
  readonly timestampMs: number;
}

/**
 * Learns the drift: the mean angle from where a held phone points to where its user then walks. It
 * contains the error of the compass, the skew of the grip and the veer between two looks.
 */
export class DriftEstimator {
  private readonly driftDeg = new MovingStatistics(TIME_CONSTANT_MS);
  private sampleCount = 0;
  private lastHeading: AngleSample | null = null;
  /** The courses since `lastHeading`, with the phone put away. They count at the next look. */
  private unguidedCourses: AngleSample[] = [];

  /**
   * Call it for each fix of a walk. `headingDeg` has the north of `courseDeg`, and is null while the
   * phone is put away.
   */
  addCourse(courseDeg: number, headingDeg: number | null, timestampMs: number): void {
    if (timestampMs - (this.lastHeading?.timestampMs ?? -Infinity) > MAXIMUM_LOOK_INTERVAL_MS) {
      this.lastHeading = null;
      this.unguidedCourses = [];
    }
    const course = { angleDeg: courseDeg, timestampMs };
    if (headingDeg === null) {
      this.unguidedCourses.push(course);
      return;
    }
    if (this.lastHeading !== null) {
      const lastHeadingDeg = this.lastHeading.angleDeg;
      this.unguidedCourses.forEach((sample) => this.addSample(sample, lastHeadingDeg));
      if (Math.abs(normalizeSignedDegrees(headingDeg - lastHeadingDeg)) <= MAXIMUM_TURN_DEG) {
        this.addSample(course, headingDeg);
      }
    }
    this.lastHeading = { angleDeg: headingDeg, timestampMs };
    this.unguidedCourses = [];
  }

  /** Positive if the user walks to the right of the heading. 0 until it is known. */
  getDriftDeg(): number {
    return this.sampleCount < MINIMUM_SAMPLE_COUNT ? 0 : this.driftDeg.getMean();
  }

  private addSample(course: AngleSample, headingDeg: number): void {
    const driftDeg = normalizeSignedDegrees(course.angleDeg - headingDeg);
    if (Math.abs(driftDeg) <= MAXIMUM_DRIFT_DEG) {
      this.driftDeg.addValue(driftDeg, course.timestampMs);
      this.sampleCount += 1;
    }
  }
}
