import { computeDestination } from '../geodesy/bearing';
import type { LatLon } from '../geodesy/LatLon';
import { MS_PER_SECOND } from '../units/time';
import { isSatelliteFix, type LocationFix } from './LocationFix';
import { MINIMUM_FAST_SPEED_MPS } from './refreshInterval';

// Design values. docs/accuracy/position.md gives the model and its measured coverage.

/** A fix is reported unchanged for 2 s, which covers the period and latency of a 1 Hz receiver. */
const FRESH_FIX_AGE_MS = 2000;
/** The 5 s refresh interval of a walk, plus `FRESH_FIX_AGE_MS`. */
const MAXIMUM_COURSE_AGE_MS = 7000;
/** A longer interval between two motion reports means that the sensors were off. */
const MAXIMUM_REPORT_INTERVAL_MS = 2500;
/** `MotionDetector` reports motion for up to 4 s after the last step. */
const STEP_MOTION_DURATION_MS = 4000;

// A receiver is settling while its `accuracyM` exceeds 4 m and changes by more than 5% per fix.
const SETTLED_ACCURACY_M = 4;
const SETTLED_CHANGE_FRACTION = 0.05;

// Motion of unknown kind starts at walking speed and approaches the speed of a vehicle.
const INITIAL_SPEED_MPS = 1.5;
const ACCELERATION_MPS2 = 0.3;
const MAXIMUM_SPEED_MPS = 25;
/** An accelerometer cannot distinguish rest from a smooth ride, so only fixes confirm rest. */
const UNCONFIRMED_REST_SPEED_MPS = 0.3;

/** `lat`, `lon` and `accuracyM` describe the present. `timestampMs` is that of the last fix. */
export interface PositionEstimate extends LocationFix {
  /** The `accuracyM` that the last fix reported. It defaults to `accuracyM`. */
  readonly fixAccuracyM?: number;
  /** Whether steps have moved the estimate and explain most of the motion since the last fix. */
  readonly isFollowingSteps?: boolean;
  /** Whether the next fixes will probably be better, as after a first fix, a network fix or a jump. */
  readonly isSettling?: boolean;
  /** `unverified`: the last fix may have a multipath jump that only the next fixes can show. */
  readonly jumpStatus?: 'none' | 'unverified' | 'detected';
}

interface FixHistory {
  readonly previousFix?: LocationFix | null;
  // The results of `JumpDetector`.
  readonly jumpM?: number;
  readonly isUnverified?: boolean;
}

export interface StepDisplacement {
  readonly timestampMs: number;
  readonly lengthM: number;
  /** Null when north is unknown. */
  readonly trueCourseDeg: number | null;
  /** The position error that the step adds. */
  readonly errorM: number;
}

/** The distance that motion of unknown kind covers in `durationMs`. */
export function computeReachM(durationMs: number, lastSpeedMps: number): number {
  const durationS = durationMs / MS_PER_SECOND;
  const initialSpeedMps = Math.max(lastSpeedMps, INITIAL_SPEED_MPS);
  const meanSpeedMps = initialSpeedMps + (ACCELERATION_MPS2 * durationS) / 2;
  return durationS * Math.min(meanSpeedMps, Math.max(initialSpeedMps, MAXIMUM_SPEED_MPS));
}

function isAccuracyChanging(previousFix: LocationFix | null, { accuracyM }: LocationFix): boolean {
  const changeM = Math.abs(accuracyM - (previousFix?.accuracyM ?? Infinity));
  return accuracyM > SETTLED_ACCURACY_M && changeM > SETTLED_CHANGE_FRACTION * accuracyM;
}

/** Advances one fix by the steps that follow it, and grows its radius with all other motion. */
export class PositionEstimator {
  private position: LatLon;
  private reportTimestampMs: number;
  private stepTimestampMs = -Infinity;
  private stepErrorM = 0;
  /** The time since the last step in which the phone moved or was not observed. */
  private unexplainedMs = 0;
  /** The error from unconfirmed rest, and from unexplained time before the last step. */
  private unexplainedErrorM = 0;
  private unobservedMs = 0;

  private readonly jumpM: number;
  private readonly isSettling: boolean;
  private readonly jumpStatus: PositionEstimate['jumpStatus'];

  constructor(
    private readonly fix: LocationFix,
    { previousFix = null, jumpM = 0, isUnverified = false }: FixHistory = {},
  ) {
    const statusWithoutJump = isUnverified ? 'unverified' : 'none';
    this.jumpM = jumpM;
    this.jumpStatus = jumpM > 0 ? 'detected' : statusWithoutJump;
    this.isSettling = jumpM > 0 || !isSatelliteFix(fix) || isAccuracyChanging(previousFix, fix);
    this.position = fix;
    this.reportTimestampMs = fix.timestampMs;
  }

  addStep({ timestampMs, lengthM, trueCourseDeg, errorM }: StepDisplacement): void {
    if (timestampMs <= this.fix.timestampMs) {
      return;
    }
    this.stepTimestampMs = timestampMs;
    this.unexplainedErrorM += computeReachM(this.unexplainedMs, this.fix.speedMps ?? 0);
    this.unexplainedMs = 0;
    if (trueCourseDeg === null) {
      this.unexplainedErrorM += lengthM;
    } else {
      this.position = computeDestination(this.position, trueCourseDeg, lengthM);
      this.stepErrorM += errorM;
    }
  }

  /** Accounts for the time since the previous report. Call it for each sensor batch. */
  addMotionReport(report: { timestampMs: number; isMoving: boolean; isFixOverdue: boolean }): void {
    const { timestampMs, isMoving, isFixOverdue } = report;
    const elapsedMs = Math.max(0, timestampMs - this.reportTimestampMs);
    const isWalking = timestampMs - this.stepTimestampMs <= STEP_MOTION_DURATION_MS;
    const isRiding =
      this.stepTimestampMs === -Infinity && (this.fix.speedMps ?? 0) >= MINIMUM_FAST_SPEED_MPS;
    this.reportTimestampMs += elapsedMs;
    if (elapsedMs > MAXIMUM_REPORT_INTERVAL_MS) {
      this.unobservedMs += elapsedMs;
      this.unexplainedMs += elapsedMs;
    } else if (!isWalking && (isMoving || isRiding)) {
      this.unexplainedMs += elapsedMs;
    } else if (!isWalking && isFixOverdue) {
      this.unexplainedErrorM += (UNCONFIRMED_REST_SPEED_MPS * elapsedMs) / MS_PER_SECOND;
    }
  }

  /** The time between the fix and `nowMs` in which the sensors were off. */
  getUnobservedMs(nowMs: number): number {
    return this.unobservedMs + this.getReportGapMs(nowMs);
  }

  getEstimate(nowMs: number): PositionEstimate {
    const { fix, isSettling, jumpM, jumpStatus, position, stepErrorM } = this;
    const ageMs = nowMs - fix.timestampMs;
    const estimate = { ...fix, fixAccuracyM: fix.accuracyM, isSettling, jumpStatus };
    if (ageMs <= FRESH_FIX_AGE_MS) {
      return { ...estimate, accuracyM: Math.hypot(fix.accuracyM, jumpM) };
    }
    const unexplainedErrorM =
      this.unexplainedErrorM +
      computeReachM(this.unexplainedMs + this.getReportGapMs(nowMs), fix.speedMps ?? 0);
    return {
      ...estimate,
      lat: position.lat,
      lon: position.lon,
      accuracyM: Math.hypot(fix.accuracyM, jumpM, stepErrorM, unexplainedErrorM),
      isFollowingSteps: stepErrorM > unexplainedErrorM,
      courseDeg: ageMs <= MAXIMUM_COURSE_AGE_MS ? fix.courseDeg : null,
    };
  }

  private getReportGapMs(nowMs: number): number {
    const elapsedMs = nowMs - this.reportTimestampMs;
    return elapsedMs > MAXIMUM_REPORT_INTERVAL_MS ? elapsedMs : 0;
  }
}
