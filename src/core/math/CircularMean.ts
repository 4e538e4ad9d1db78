import { toDegrees, toRadians } from './angles';

/** Exponentially weighted mean of angles. */
export class CircularMean {
  private sineSum = 0;
  private cosineSum = 0;
  private weightSum = 0;

  /** Each new angle multiplies the weight of the earlier ones by `decay`, in (0, 1]. */
  constructor(private readonly decay: number) {}

  addAngle(angleDeg: number, weight = 1): void {
    this.sineSum = this.decay * this.sineSum + weight * Math.sin(toRadians(angleDeg));
    this.cosineSum = this.decay * this.cosineSum + weight * Math.cos(toRadians(angleDeg));
    this.weightSum = this.decay * this.weightSum + weight;
  }

  getMeanDeg(): number {
    return toDegrees(Math.atan2(this.sineSum, this.cosineSum));
  }

  /** Returns 1 when all angles are equal, and 0 when they cancel or have no weight. */
  getConcentration(): number {
    return this.weightSum === 0 ? 0 : Math.hypot(this.sineSum, this.cosineSum) / this.weightSum;
  }
}
