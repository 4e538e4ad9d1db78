import {
  computeComponentM,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
} from '../math/planeVector';
import type { LocationFix } from '../position/LocationFix';
import { MS_PER_SECOND } from '../units/time';
import { ANCHOR_ACCURACY_LIMIT_M } from './positionError';

/** A `confirmed_jump` contradicts the estimate in the same way as the fix before it. */
export type FixVerdict = 'plausible' | 'confirmed_jump' | 'outlier';

/** An interval above 45 s between fixes is an outage. A stationary phone gets a fix every 30 s. */
export const FIX_TIMEOUT_MS = 45_000;

/** Twice the 68% radius of a circular normal distribution contains 99%. */
const GATE_FACTOR = 2;
/** 5 m covers the travel during a fix's latency and the steps that await confirmation. */
const MINIMUM_GATE_M = 5;
/** By design choice, two innovations within 26° of each other have the same direction. */
const MINIMUM_CONTINUATION_COSINE = 0.9;

/** Returns the largest distance between two estimates of one position with these errors. */
export function computeGateM(accuracyM: number, fixAccuracyM: number): number {
  // The limit makes a distant fix wait for confirmation, however uncertain the estimate is.
  const errorM = Math.hypot(Math.min(accuracyM, ANCHOR_ACCURACY_LIMIT_M), fixAccuracyM);
  return Math.max(MINIMUM_GATE_M, GATE_FACTOR * errorM);
}

/** Returns how far the reported speeds carry the user between two fixes, and 0 after an outage. */
function computeTravelM(earlier: LocationFix, later: LocationFix): number {
  const intervalMs = later.timestampMs - earlier.timestampMs;
  const speedMps = Math.max(earlier.speedMps ?? 0, later.speedMps ?? 0);
  return intervalMs > FIX_TIMEOUT_MS ? 0 : (speedMps * intervalMs) / MS_PER_SECOND;
}

/** Rejects a fix that contradicts the estimated position, unless the next fix agrees with it. */
export class FixValidator {
  private outlier: { fix: LocationFix; innovation: PlaneVector } | null = null;

  /** `innovation` is `fix` minus the estimated position, whose error is `accuracyM`. */
  classifyFix(
    fix: LocationFix,
    innovation: PlaneVector,
    accuracyM: number,
    lastAcceptedFix: LocationFix | null,
  ): FixVerdict {
    const travelM = lastAcceptedFix === null ? 0 : computeTravelM(lastAcceptedFix, fix);
    if (computeLengthM(innovation) <= computeGateM(accuracyM, fix.accuracyM) + travelM) {
      this.outlier = null;
      return 'plausible';
    }
    const isConfirmed = this.agreesWithOutlier(fix, innovation);
    this.outlier = isConfirmed ? null : { fix, innovation };
    return isConfirmed ? 'confirmed_jump' : 'outlier';
  }

  private agreesWithOutlier(fix: LocationFix, innovation: PlaneVector): boolean {
    const { outlier } = this;
    if (outlier === null || fix.timestampMs <= outlier.fix.timestampMs) {
      return false;
    }
    const toleranceM =
      computeGateM(outlier.fix.accuracyM, fix.accuracyM) + computeTravelM(outlier.fix, fix);
    // Without a speed, travel shows as a second fix that lies farther in the same direction.
    const onwardM = computeComponentM(innovation, outlier.innovation);
    const isContinuation =
      fix.speedMps === null &&
      onwardM >= computeLengthM(outlier.innovation) &&
      onwardM >= MINIMUM_CONTINUATION_COSINE * computeLengthM(innovation);
    return isContinuation || computePlaneDistanceM(innovation, outlier.innovation) <= toleranceM;
  }
}
