import { computeNorm, subtractVectors } from '../math/vector3';
import type { MotionSample } from './MotionSample';

// Design values.
/** 0.15 m/s² is above the noise of an accelerometer, and a tilt of 1° exceeds it. */
export const REST_TOLERANCE_MPS2 = 0.15;
/** A person who carries the phone does not stay within the tolerance for 60 s. */
const MINIMUM_REST_DURATION_MS = 60_000;

/** Detects a phone that has been put down. `MotionDetector` ignores much larger movements. */
export class RestDetector {
  private referenceSample: MotionSample | null = null;
  private restDurationMs = 0;

  addSample(sample: MotionSample): void {
    if (sample.sensor !== 'accelerometer') {
      return;
    }
    const reference = this.referenceSample;
    if (reference && computeNorm(subtractVectors(sample, reference)) <= REST_TOLERANCE_MPS2) {
      this.restDurationMs = sample.timestampMs - reference.timestampMs;
    } else {
      this.referenceSample = sample;
      this.restDurationMs = 0;
    }
  }

  isAtRest(): boolean {
    return this.restDurationMs >= MINIMUM_REST_DURATION_MS;
  }
}
