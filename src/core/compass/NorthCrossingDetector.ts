import { normalizeSignedDegrees } from '../math/angles';

/**
 * `headingDeg` must be this far from north before a crossing counts. It exceeds the sway of a
 * hand-held phone, which would otherwise cross north at each step of a walk to the north.
 */
const HYSTERESIS_DEG = 20;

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
