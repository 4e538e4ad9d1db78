import { LowPassFilter } from '../math/LowPassFilter';
import { MovingStatistics } from '../math/MovingStatistics';
import { clampToRange } from '../math/numbers';
import { MS_PER_SECOND } from '../units/time';

export interface AccelerationPeak {
  readonly timestampMs: number;
  /** Rise of the filtered norm from the preceding valley. */
  readonly amplitudeMps2: number;
}

// Parameters without a stated source were chosen on the recordings of docs/accuracy/track.md.
/** A cutoff of 2.5 Hz passes a walking cadence (about 2 Hz) and suppresses its second harmonic. */
const CUTOFF_HZ = 2.5;
/** Delay of the two filter stages at a walking cadence. */
const FILTER_DELAY_MS = 200;
/** An interval above 100 ms is a dropout. It is clamped so that the filters do not ring. */
const MAXIMUM_SAMPLE_INTERVAL_MS = 100;
const BASELINE_TIME_CONSTANT_MS = 1000;
const MINIMUM_PEAK_MPS2 = 0.1;
/** At a peak, the filtered norm must rise and then fall by 0.6 m/s². */
const HYSTERESIS_MPS2 = 0.6;
// During a gentle walk, 30% of the previous amplitude suffices, down to 0.4 m/s².
const WALKING_HYSTERESIS_RATIO = 0.3;
const MINIMUM_HYSTERESIS_MPS2 = 0.4;
/** 250 ms is the step interval at a sprinter's cadence of 4 Hz. */
export const MINIMUM_PEAK_INTERVAL_MS = 250;

/** Finds the peaks of the acceleration's norm, which does not depend on the phone's attitude. */
export class PeakDetector {
  private readonly firstStage = new LowPassFilter(CUTOFF_HZ);
  private readonly secondStage = new LowPassFilter(CUTOFF_HZ);
  private readonly baseline = new MovingStatistics(BASELINE_TIME_CONSTANT_MS);
  private timestampMs = -Infinity;
  private previousPeakTimestampMs = -Infinity;
  private latestAmplitudeMps2 = 0;
  private valleyMps2 = 0;
  /** The highest value of the current rise. Null while the signal falls. */
  private maximum: AccelerationPeak | null = null;

  /** `timestampMs` must increase. Returns a peak about 300 ms after it occurred. */
  addNorm(normMps2: number, timestampMs: number, isWalking: boolean): AccelerationPeak | null {
    const hysteresisMps2 = isWalking
      ? clampToRange(
          WALKING_HYSTERESIS_RATIO * this.latestAmplitudeMps2,
          MINIMUM_HYSTERESIS_MPS2,
          HYSTERESIS_MPS2,
        )
      : HYSTERESIS_MPS2;
    const valueMps2 = this.filterNorm(normMps2, timestampMs);
    const riseMps2 = valueMps2 - this.valleyMps2;
    const { maximum } = this;
    if (valueMps2 > MINIMUM_PEAK_MPS2 && riseMps2 > (maximum?.amplitudeMps2 ?? hysteresisMps2)) {
      this.maximum = { timestampMs: timestampMs - FILTER_DELAY_MS, amplitudeMps2: riseMps2 };
    } else if (maximum === null) {
      this.valleyMps2 = Math.min(this.valleyMps2, valueMps2);
    } else if (riseMps2 < maximum.amplitudeMps2 - hysteresisMps2) {
      this.maximum = null;
      if (maximum.timestampMs - this.previousPeakTimestampMs >= MINIMUM_PEAK_INTERVAL_MS) {
        this.previousPeakTimestampMs = maximum.timestampMs;
        this.valleyMps2 = valueMps2;
        this.latestAmplitudeMps2 = maximum.amplitudeMps2;
        return maximum;
      }
    }
    return null;
  }

  getLatestAmplitudeMps2(): number {
    return this.latestAmplitudeMps2;
  }

  private filterNorm(normMps2: number, timestampMs: number): number {
    const intervalS =
      Math.min(timestampMs - this.timestampMs, MAXIMUM_SAMPLE_INTERVAL_MS) / MS_PER_SECOND;
    this.timestampMs = timestampMs;
    const firstStageMps2 = this.firstStage.filterValue(normMps2, intervalS);
    const filteredMps2 = this.secondStage.filterValue(firstStageMps2, intervalS);
    this.baseline.addValue(filteredMps2, timestampMs);
    return filteredMps2 - this.baseline.getMean();
  }
}
