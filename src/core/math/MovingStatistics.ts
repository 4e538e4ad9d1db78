/** Exponentially weighted mean and standard deviation of an irregularly sampled value. */
export class MovingStatistics {
  private mean = 0;
  private variance = 0;
  private weightSum = 0;
  private timestampMs = -Infinity;

  constructor(private readonly timeConstantMs: number) {}

  addValue(value: number, timestampMs: number): void {
    const decay = Math.exp(-Math.abs(timestampMs - this.timestampMs) / this.timeConstantMs);
    this.timestampMs = timestampMs;
    this.weightSum = this.weightSum * decay + 1;
    const weight = 1 / this.weightSum;
    const deviation = value - this.mean;
    this.mean += weight * deviation;
    this.variance = (1 - weight) * (this.variance + weight * deviation * deviation);
  }

  /** Returns 0 before the first value. */
  getMean(): number {
    return this.mean;
  }

  getStandardDeviation(): number {
    return Math.sqrt(this.variance);
  }
}
