import { normalizeSignedDegrees } from '../math/angles';
import { clampToRange } from '../math/numbers';
import { computeMean } from '../math/statistics';

/** A held phone yaws by up to 10° with each stride. The rest of a larger deviation is a turn. */
const MAXIMUM_SWAY_DEG = 12;
// Design values.
/** A step is reported up to 0.5 s late, so the user has stopped 1.5 s after the last one. */
const STEP_TIMEOUT_MS = 1500;
/** Two steps that take more than 2.4 s belong to different walks. */
const MAXIMUM_STRIDE_DURATION_MS = 2400;

interface HeadingSample {
  readonly headingDeg: number;
  readonly timestampMs: number;
}

/** Measures the yaw that a walk adds to the heading of a held phone. It repeats with each stride. */
export class StrideSmoother {
  private readonly samples: HeadingSample[] = [];
  /** Of the last three steps, newest first. */
  private stepTimestampsMs = [-Infinity, -Infinity, -Infinity];

  addStep(timestampMs: number): void {
    this.stepTimestampsMs = [timestampMs, ...this.stepTimestampsMs.slice(0, 2)];
  }

  /** Returns `headingDeg` minus its mean over the last stride, or 0 unless the user is walking. */
  measureSwayDeg(headingDeg: number, timestampMs: number): number {
    const { samples } = this;
    if (timestampMs !== samples.at(-1)?.timestampMs) {
      samples.push({ headingDeg, timestampMs });
    }
    while (samples[0].timestampMs < timestampMs - MAXIMUM_STRIDE_DURATION_MS) {
      samples.shift();
    }
    const [lastStepMs, , strideStartMs] = this.stepTimestampsMs;
    const strideDurationMs = lastStepMs - strideStartMs;
    const isWalking =
      timestampMs - lastStepMs <= STEP_TIMEOUT_MS && strideDurationMs <= MAXIMUM_STRIDE_DURATION_MS;
    if (!isWalking) {
      return 0;
    }
    const deviationsDeg = samples
      .filter((sample) => sample.timestampMs > timestampMs - strideDurationMs)
      .map((sample) => normalizeSignedDegrees(headingDeg - sample.headingDeg));
    return clampToRange(computeMean(deviationsDeg), -MAXIMUM_SWAY_DEG, MAXIMUM_SWAY_DEG);
  }
}
