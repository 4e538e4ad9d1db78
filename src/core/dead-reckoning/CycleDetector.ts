import { computeNorm } from '../math/vector3';
import { createGaitCycle, type GaitCycle } from './GaitCycle';
import type { CarryMode } from './GaitStatistics';
import type { MotionFrame } from './MotionFrame';
import { type AccelerationPeak, MINIMUM_PEAK_INTERVAL_MS, PeakDetector } from './PeakDetector';
import { SwingDetector } from './SwingDetector';

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** An interval above 1.2 s between two cycles is a stop. */
const MAXIMUM_STEP_INTERVAL_MS = 1200;
const TYPICAL_STEP_INTERVAL_MS = 550;
/** A peak is detected about 300 ms late. A reversal is dated alike, so that the two can alternate. */
const DETECTION_DELAY_MS = 300;

/** Divides the motion into cycles: at the reversals of a swinging arm, or else at acceleration peaks. */
export class CycleDetector {
  private readonly peakDetector = new PeakDetector();
  private readonly swingDetector = new SwingDetector();
  /** The frames of the last 2 × `MAXIMUM_STEP_INTERVAL_MS`, oldest first. */
  private readonly frames: MotionFrame[] = [];
  private previousCycle: GaitCycle | null = null;
  private stepTimestampMs = -Infinity;
  private carryMode: CarryMode | null = null;

  /** Timestamps must increase. Returns the cycle that `frame` completes. */
  addFrame(frame: MotionFrame): GaitCycle | null {
    this.frames.push(frame);
    while (this.frames[0].timestampMs < frame.timestampMs - 2 * MAXIMUM_STEP_INTERVAL_MS) {
      this.frames.shift();
    }
    const end = this.detectCycleEnd(frame);
    if (end === null) {
      return null;
    }
    const elapsedMs = end.timestampMs - (this.previousCycle?.timestampMs ?? -Infinity);
    if (elapsedMs < MINIMUM_PEAK_INTERVAL_MS) {
      return null;
    }
    const intervalMs = elapsedMs > MAXIMUM_STEP_INTERVAL_MS ? null : elapsedMs;
    const durationMs = intervalMs ?? TYPICAL_STEP_INTERVAL_MS;
    const previousDurationMs = intervalMs === null ? null : this.previousCycle?.intervalMs;
    const strideDurationMs = durationMs + (previousDurationMs ?? durationMs);
    const frames = this.getFramesAfter(frame.timestampMs - durationMs);
    // The first cycle after a stop ends no stride, so it stands for both steps.
    const strideFrames =
      intervalMs === null
        ? [...frames, ...frames]
        : this.getFramesAfter(frame.timestampMs - strideDurationMs);
    this.previousCycle = createGaitCycle(
      { ...end, intervalMs, strideDurationMs },
      frames,
      strideFrames,
    );
    return this.previousCycle;
  }

  /** Adapts the detection of the next cycle to a confirmed step. */
  setLatestStep(timestampMs: number, carryMode: CarryMode): void {
    this.stepTimestampMs = timestampMs;
    this.carryMode = carryMode;
  }

  private detectCycleEnd(frame: MotionFrame): AccelerationPeak | null {
    const endTimestampMs = frame.timestampMs - DETECTION_DELAY_MS;
    const isWalking = endTimestampMs - this.stepTimestampMs < MAXIMUM_STEP_INTERVAL_MS;
    const peak = this.peakDetector.addNorm(
      computeNorm(frame.accelerationEnuMps2),
      frame.timestampMs,
      isWalking,
    );
    const hasReversed = this.swingDetector.addFrame(frame);
    // A thigh pauses within its backward swing, so its peaks are more regular than its reversals.
    if (this.carryMode === 'pocket' || !this.swingDetector.isSwinging()) {
      return peak;
    }
    return hasReversed
      ? { timestampMs: endTimestampMs, amplitudeMps2: this.peakDetector.getLatestAmplitudeMps2() }
      : null;
  }

  private getFramesAfter(timestampMs: number): MotionFrame[] {
    return this.frames.filter((frame) => frame.timestampMs > timestampMs);
  }
}
