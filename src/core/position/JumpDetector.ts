import { computeInitialBearingDeg } from '../geodesy/bearing';
import { computeSphericalDistanceM } from '../geodesy/distance';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  createPlaneVector,
  type PlaneVector,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { MS_PER_SECOND } from '../units/time';
import { computeVelocity, isSatelliteFix, type LocationFix } from './LocationFix';

// Design values. Reflected signals displace fixes by 10 to 40 m for up to 20 s.
const MINIMUM_JUMP_M = 10;
const MAXIMUM_JUMP_M = 40;
const MAXIMUM_JUMP_DURATION_MS = 20_000;
/** A jump that is present in the first fix mostly ends within 10 s. */
const VERIFICATION_DURATION_MS = 10_000;
/** A receiver that reports ±5 m or better has open sky, which reflects nothing. */
const MAXIMUM_OPEN_SKY_ACCURACY_M = 5;
/** A gain of more than 5 m in `accuracyM` can explain a displacement of `MINIMUM_JUMP_M`. */
const MAXIMUM_ACCURACY_GAIN_M = 5;
/** The 30 s refresh interval at rest, plus a margin. Velocities predict nothing over a longer gap. */
const MAXIMUM_FIX_INTERVAL_S = 35;

/** How far ordinary error moves a fix. It decorrelates in about 35 s, and scales with `accuracyM`. */
function computeScatterM(previous: LocationFix, fix: LocationFix, intervalS: number): number {
  const driftM = fix.accuracyM * Math.sqrt(intervalS / MAXIMUM_FIX_INTERVAL_S);
  return 2 * Math.max(driftM, Math.abs(fix.accuracyM - previous.accuracyM));
}

function areFixesComparable(previous: LocationFix, fix: LocationFix): boolean {
  const intervalS = (fix.timestampMs - previous.timestampMs) / MS_PER_SECOND;
  return intervalS <= MAXIMUM_FIX_INTERVAL_S && isSatelliteFix(previous) && isSatelliteFix(fix);
}

/** The displacement between two fixes that their velocities do not explain. Null if it is no jump. */
function findJump(previous: LocationFix, fix: LocationFix): PlaneVector | null {
  const intervalS = (fix.timestampMs - previous.timestampMs) / MS_PER_SECOND;
  const displacement = createPlaneVector(
    computeInitialBearingDeg(previous, fix),
    computeSphericalDistanceM(previous, fix),
  );
  const startVelocity = computeVelocity(previous);
  const endVelocity = computeVelocity(fix);
  const velocitySum = addPlaneVectors(startVelocity, endVelocity);
  const jump = addPlaneVectors(displacement, velocitySum, -intervalS / 2);
  // The velocity can have changed at any time within the interval.
  const predictionErrorM = (computePlaneDistanceM(startVelocity, endVelocity) * intervalS) / 2;
  const lengthM = computeLengthM(jump);
  const scatterM = computeScatterM(previous, fix, intervalS);
  const minimumM = Math.max(MINIMUM_JUMP_M, predictionErrorM, scatterM);
  return lengthM > minimumM && lengthM <= MAXIMUM_JUMP_M + scatterM ? jump : null;
}

/** Detects multipath, which moves a fix without changing its velocity or its reported accuracy. */
export class JumpDetector {
  private previousFix: LocationFix | null = null;
  /** The sum of the recent jumps. */
  private offset = ZERO_PLANE_VECTOR;
  private jumpTimestampMs = -Infinity;
  /** The time of the last fix whose predecessor could not have shown a jump. */
  private startTimestampMs = -Infinity;

  /** Returns the distance of `fix` from the track before the recent jumps, or 0 without any. */
  addFix(fix: LocationFix): number {
    const { previousFix } = this;
    const isComparable = previousFix !== null && areFixesComparable(previousFix, fix);
    const jump = isComparable ? findJump(previousFix, fix) : null;
    this.previousFix = fix;
    if (!isComparable || previousFix.accuracyM - fix.accuracyM > MAXIMUM_ACCURACY_GAIN_M) {
      this.startTimestampMs = fix.timestampMs;
    }
    if (jump !== null) {
      this.offset = addPlaneVectors(this.offset, jump);
      this.jumpTimestampMs = fix.timestampMs;
    }
    const hasReturned = computeLengthM(this.offset) <= MINIMUM_JUMP_M;
    if (hasReturned || fix.timestampMs - this.jumpTimestampMs > MAXIMUM_JUMP_DURATION_MS) {
      this.offset = ZERO_PLANE_VECTOR;
    }
    return computeLengthM(this.offset);
  }

  /** Whether `fix`, the last one added, may have a jump that began before the fixes could show it. */
  isUnverified({ accuracyM, timestampMs }: LocationFix): boolean {
    return (
      accuracyM > MAXIMUM_OPEN_SKY_ACCURACY_M &&
      timestampMs - this.startTimestampMs < VERIFICATION_DURATION_MS
    );
  }
}
