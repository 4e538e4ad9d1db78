import { normalizeSignedDegrees } from '../math/angles';

/** Design value: after a crossing, `headingDeg` must be 3° from north before another one counts. */
const HYSTERESIS_DEG = 3;

export class NorthCrossingDetector {
  /** The last offset from north beyond the hysteresis. Null at the start and after a crossing. */
  private previousOffsetDeg: number | null = null;

  /** Whether the heading reached or passed north on its way to `headingDeg`. */
  detectCrossing(headingDeg: number): boolean {
    const offsetDeg = normalizeSignedDegrees(headingDeg);
    const hasCrossed =
      this.previousOffsetDeg !== null &&
      offsetDeg * this.previousOffsetDeg <= 0 &&
      // The sign also changes at south.
      Math.abs(offsetDeg - this.previousOffsetDeg) < 180;
    if (Math.abs(offsetDeg) >= HYSTERESIS_DEG) {
      this.previousOffsetDeg = offsetDeg;
    } else if (hasCrossed) {
      this.previousOffsetDeg = null;
    }
    return hasCrossed;
  }
}
