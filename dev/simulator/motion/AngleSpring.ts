import { normalizeSignedDegrees } from '../../../src/core/math/angles';
import { clampToRange } from '../../../src/core/math/numbers';
import { TICK_INTERVAL_S } from '../SimulatedClock';

const NATURAL_FREQUENCY_RAD_PER_S = 10;
const MAXIMUM_RATE_DEG_PER_S = 240;
const SETTLED_ERROR_DEG = 0.01;
const SETTLED_RATE_DEG_PER_S = 0.2;

/** Follows a set point along the shortest arc, as a rate-limited, critically damped spring. */
export class AngleSpring {
  angleDeg: number;
  private rateDegPerS = 0;

  constructor(angleDeg: number) {
    this.angleDeg = angleDeg;
  }

  isMoving(): boolean {
    return this.rateDegPerS !== 0;
  }

  advanceTick(setPointDeg: number): void {
    const errorDeg = normalizeSignedDegrees(setPointDeg - this.angleDeg);
    const isSettled =
      Math.abs(errorDeg) < SETTLED_ERROR_DEG && Math.abs(this.rateDegPerS) < SETTLED_RATE_DEG_PER_S;
    if (isSettled) {
      this.angleDeg = setPointDeg;
      this.rateDegPerS = 0;
      return;
    }
    const accelerationDegPerS2 =
      NATURAL_FREQUENCY_RAD_PER_S ** 2 * errorDeg -
      2 * NATURAL_FREQUENCY_RAD_PER_S * this.rateDegPerS;
    this.rateDegPerS = clampToRange(
      this.rateDegPerS + accelerationDegPerS2 * TICK_INTERVAL_S,
      -MAXIMUM_RATE_DEG_PER_S,
      MAXIMUM_RATE_DEG_PER_S,
    );
    this.angleDeg += this.rateDegPerS * TICK_INTERVAL_S;
  }
}
