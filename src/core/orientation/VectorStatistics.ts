import {
  computeDotProduct,
  interpolateVectors,
  subtractVectors,
  type Vector3,
  ZERO_VECTOR,
} from '../math/vector3';

/** Exponentially weighted mean and standard deviation of an irregularly sampled vector. */
export class VectorStatistics {
  private mean = ZERO_VECTOR;
  private variance = 0;
  private weightSum = 0;
  private timestampMs = -Infinity;

  constructor(private readonly timeConstantMs: number) {}

  addVector(vector: Vector3, timestampMs: number): void {
    const decay = Math.exp(-Math.abs(timestampMs - this.timestampMs) / this.timeConstantMs);
    this.timestampMs = timestampMs;
    this.weightSum = this.weightSum * decay + 1;
    const weight = 1 / this.weightSum;
    const deviation = subtractVectors(vector, this.mean);
    this.mean = interpolateVectors(this.mean, vector, weight);
    this.variance =
      (1 - weight) * (this.variance + weight * computeDotProduct(deviation, deviation));
  }

  getMean(): Vector3 {
    return this.mean;
  }

  /** Returns the root mean square distance from the mean. */
  getStandardDeviation(): number {
    return Math.sqrt(this.variance);
  }
}
