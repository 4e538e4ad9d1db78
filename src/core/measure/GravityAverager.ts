import { computeCentroid, computeNorm, subtractVectors, type Vector3 } from '../math/vector3';
import type { MotionSample } from '../orientation/MotionSample';

/** Both durations are design decisions: a longer mean has less noise but responds later. */
const MINIMUM_REST_DURATION_MS = 300;
const WINDOW_DURATION_MS = 800;
/** About five times the noise of a phone's accelerometer, and equal to 0.9° of tilt. */
const MOTION_THRESHOLD_MPS2 = 0.15;

/**
 * Averages the accelerometer while the phone is at rest. The orientation filter is tuned for
 * motion and needs seconds to remove its last tenths of a degree; this mean has no such error.
 */
export class GravityAverager {
  private samples: MotionSample[] = [];

  addSample(sample: MotionSample): void {
    if (sample.sensor !== 'accelerometer') {
      return;
    }
    const recentSamples = this.samples.filter(
      ({ timestampMs }) => sample.timestampMs - timestampMs <= WINDOW_DURATION_MS,
    );
    const isSteady =
      recentSamples.length > 0 &&
      computeNorm(subtractVectors(sample, computeCentroid(recentSamples))) <= MOTION_THRESHOLD_MPS2;
    this.samples = isSteady ? [...recentSamples, sample] : [sample];
  }

  /** Returns the upward reaction to gravity in device axes, or null while the phone moves. */
  getRestingGravityMps2(): Vector3 | null {
    if (this.samples.length === 0) {
      return null;
    }
    const restDurationMs =
      this.samples[this.samples.length - 1].timestampMs - this.samples[0].timestampMs;
    return restDurationMs >= MINIMUM_REST_DURATION_MS ? computeCentroid(this.samples) : null;
  }
}
