import type { NoiseGenerator, Range } from './NoiseGenerator';

export interface EpisodeModel<Value> {
  /** The mean of the exponentially distributed gap between two episodes. */
  readonly meanGapMs: number;
  readonly durationRangeMs: Range;
  generateValue(noise: NoiseGenerator): Value;
}

/** Disturbances that start at random times and keep one value until they end. */
export class RandomEpisodes<Value> {
  private readonly noise: NoiseGenerator;
  private readonly model: EpisodeModel<Value>;
  private startTimeMs = 0;
  private endTimeMs: number | null = null;
  private value: Value | null = null;

  constructor(noise: NoiseGenerator, model: EpisodeModel<Value>) {
    this.noise = noise;
    this.model = model;
  }

  /** Returns null between episodes. `timestampMs` must not decrease between calls. */
  readValue(timestampMs: number): Value | null {
    this.endTimeMs ??= timestampMs;
    while (this.endTimeMs <= timestampMs) {
      this.startTimeMs = this.endTimeMs + this.noise.generateExponential(this.model.meanGapMs);
      this.endTimeMs = this.startTimeMs + this.noise.generateInRange(this.model.durationRangeMs);
      this.value = this.model.generateValue(this.noise);
    }
    return timestampMs >= this.startTimeMs ? this.value : null;
  }
}
