import type { Vector3 } from './vector3';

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

/** `MovingStatistics` of each component of a vector. */
export class VectorStatistics {
  private readonly x: MovingStatistics;
  private readonly y: MovingStatistics;
  private readonly z: MovingStatistics;

  constructor(timeConstantMs: number) {
    this.x = new MovingStatistics(timeConstantMs);
    this.y = new MovingStatistics(timeConstantMs);
    this.z = new MovingStatistics(timeConstantMs);
  }

  addVector(vector: Vector3, timestampMs: number): void {
    this.x.addValue(vector.x, timestampMs);
    this.y.addValue(vector.y, timestampMs);
    this.z.addValue(vector.z, timestampMs);
  }

  getMean(): Vector3 {
    return { x: this.x.getMean(), y: this.y.getMean(), z: this.z.getMean() };
  }

  /** Returns the root mean square distance from the mean. */
  getStandardDeviation(): number {
    return Math.hypot(
      this.x.getStandardDeviation(),
      this.y.getStandardDeviation(),
      this.z.getStandardDeviation(),
    );
  }
}
