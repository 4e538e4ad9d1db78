import { MovingStatistics } from '../math/MovingStatistics';
import type { Vector3 } from '../math/vector3';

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
