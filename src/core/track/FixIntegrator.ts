import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { computeMagneticField } from '../geodesy/magneticField';
import {
  addPlaneVectors,
  computeComponentM,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  subtractPlaneVectors,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import type { LocationFix } from '../position/LocationFix';
import {
  measureTail,
  propagateAccuracy,
  rotateTrail,
  spreadCorrection,
  type TrailTail,
  translateTail,
} from './correctTrail';
import { findStandstillStartIndex } from './elevators';
import { computeGateM, FIX_TIMEOUT_MS, FixValidator } from './FixValidator';
import type { MutableTrackState } from './TrackState';
import type { Trail } from './Trail';
import { convertToLatLon, convertToTrailBearingDeg, convertToTrailFrame } from './trailFrame';

/** `corrected`: dead reckoning explains the displacement to the fix. `relocated`: it does not. */
export type FixEffect = 'rejected' | 'corrected' | 'relocated';

// Thresholds without a stated source are design choices, tested only in simulation.
/** From 4 m/s (14 km/h), the trail follows the fixes alone. */
export const MINIMUM_VEHICLE_SPEED_MPS = 4;
/** 0.6 m/s exceeds the speed noise of a stationary receiver. */
const MINIMUM_MOVING_SPEED_MPS = 0.6;
/** 4 s exceeds the time in which `StepValidator` confirms the first steps of a walk. */
const MINIMUM_STEPLESS_DURATION_MS = 4000;
const DECLINATION_UPDATE_DISTANCE_M = 10_000;

function computeDeclinationDeg(fix: LocationFix, unixTimeMs: number): number {
  return computeMagneticField(fix, fix.ellipsoidHeightM ?? 0, unixTimeMs).declinationDeg;
}

/** Applies accurate fixes to a trail that has at least one point. */
export class FixIntegrator {
  private readonly validator = new FixValidator();
  private lastFix: LocationFix | null = null;
  /** The fix that set the origin, until another one agrees with it. */
  private unconfirmedOriginFix: LocationFix | null = null;
  /** Time of the last fix at which the user stood still or had walked. */
  private pedestrianTimestampMs = -Infinity;
  private declinationPosition: LatLon | null = null;

  constructor(
    private readonly trail: Trail,
    private readonly state: MutableTrackState,
  ) {}

  /** Returns the last fix that was not rejected. */
  getLastFix(): LocationFix | null {
    return this.lastFix;
  }

  addFix(fix: LocationFix, unixTimeMs: number): FixEffect {
    const { origin } = this.state;
    const effect =
      origin === null ? this.setOrigin(fix, unixTimeMs) : this.applyFix(fix, unixTimeMs, origin);
    if (effect !== 'rejected') {
      this.lastFix = fix;
      this.state.anchorIndex = this.trail.getPointCount() - 1;
      this.updateMagneticNorth(fix, unixTimeMs);
    }
    return effect;
  }

  /** Turns the trail to true north and chooses the origin that puts its last point at `fix`. */
  private setOrigin(fix: LocationFix, unixTimeMs: number): FixEffect {
    const { trail, state } = this;
    const declinationDeg = computeDeclinationDeg(fix, unixTimeMs);
    rotateTrail(trail, declinationDeg - state.magneticNorthDeg);
    propagateAccuracy(trail, fix.accuracyM, 'all');
    this.unconfirmedOriginFix = state.origin === null ? fix : null;
    this.pedestrianTimestampMs = fix.timestampMs;
    state.magneticNorthDeg = declinationDeg;
    state.origin = convertToLatLon(
      fix,
      subtractPlaneVectors(ZERO_PLANE_VECTOR, trail.getLastPoint()),
    );
    return 'relocated';
  }

  private applyFix(fix: LocationFix, unixTimeMs: number, origin: LatLon): FixEffect {
    const point = this.trail.getLastPoint();
    const fixPosition = convertToTrailFrame(origin, fix);
    const innovation = subtractPlaneVectors(fixPosition, point);
    const verdict = this.validator.classifyFix(fix, innovation, point.accuracyM, this.lastFix);
    if (verdict === 'outlier') {
      return 'rejected';
    }
    const isJump = verdict === 'confirmed_jump';
    const originAgeMs = fix.timestampMs - (this.unconfirmedOriginFix?.timestampMs ?? -Infinity);
    if (isJump && originAgeMs <= 2 * FIX_TIMEOUT_MS) {
      return this.setOrigin(fix, unixTimeMs);
    }
    this.unconfirmedOriginFix = null;

    const tail = measureTail(this.trail, this.state.anchorIndex);
    const distanceM = computeLengthM(innovation);
    if (tail.lengthM > 0 || (fix.speedMps ?? Infinity) < MINIMUM_MOVING_SPEED_MPS) {
      this.pedestrianTimestampMs = fix.timestampMs;
    }
    if (this.isTravelWithoutSteps(fix, tail, distanceM, isJump)) {
      this.state.distanceM += computePlaneDistanceM(point, fixPosition);
      return this.appendFix(fixPosition, fix, unixTimeMs, false);
    }
    const isExplained =
      distanceM <= 2 * tail.lengthM + computeGateM(point.accuracyM, fix.accuracyM);
    if (isExplained) {
      this.correctTail(innovation, tail, isJump ? 1 : this.computeGain(fix));
    } else if (tail.lastGapIndex !== null) {
      translateTail(this.trail, tail.lastGapIndex, innovation);
    } else {
      return this.appendFix(fixPosition, fix, unixTimeMs, true);
    }
    propagateAccuracy(this.trail, fix.accuracyM, 'improved');
    return isExplained && tail.lastGapIndex === null ? 'corrected' : 'relocated';
  }

  /** Detects driving, and slower travel with no steps, as in a wheelchair or a traffic queue. */
  private isTravelWithoutSteps(
    fix: LocationFix,
    tail: TrailTail,
    distanceM: number,
    isJump: boolean,
  ): boolean {
    if (fix.timestampMs - (this.lastFix?.timestampMs ?? -Infinity) > FIX_TIMEOUT_MS) {
      return false;
    }
    const speedMps = Math.max(fix.speedMps ?? 0, this.lastFix?.speedMps ?? 0);
    const isMoving =
      fix.speedMps === null
        ? isJump && tail.lengthM === 0
        : fix.timestampMs - this.pedestrianTimestampMs >= MINIMUM_STEPLESS_DURATION_MS;
    return speedMps >= MINIMUM_VEHICLE_SPEED_MPS || (isMoving && distanceM >= fix.accuracyM);
  }

  /**
   * Approximates a steady-state Kalman gain from the error that has accrued since the anchor. It is
   * 0 while the user stands still, about 0.2 for a walk with a fix every second, and 1 after an outage.
   */
  private computeGain(fix: LocationFix): number {
    const anchorAccuracyM = this.trail.getPoint(this.state.anchorIndex).accuracyM;
    const excessM = this.trail.getLastPoint().accuracyM - Math.min(anchorAccuracyM, fix.accuracyM);
    return excessM > 0 ? Math.min(1, Math.sqrt(excessM / fix.accuracyM)) : 0;
  }

  private correctTail(innovation: PlaneVector, tail: TrailTail, gain: number): void {
    const { trail, state } = this;
    if (gain === 0) {
      return;
    }
    const correction = addPlaneVectors(ZERO_PLANE_VECTOR, innovation, gain);
    if (tail.driftVarianceM2 === 0) {
      translateTail(trail, findStandstillStartIndex(trail, state.anchorIndex), correction);
      return;
    }
    if (tail.lastGapIndex === null) {
      // Only the component along `travel` counts, so that fix noise does not inflate the distance.
      const travel = subtractPlaneVectors(trail.getLastPoint(), trail.getPoint(state.anchorIndex));
      const changeM =
        (computeComponentM(correction, travel) * computeLengthM(travel)) / tail.lengthM;
      state.distanceM = Math.max(0, state.distanceM + changeM);
    }
    spreadCorrection(trail, state.anchorIndex, correction);
  }

  private appendFix(
    position: PlaneVector,
    { accuracyM }: LocationFix,
    unixTimeMs: number,
    isAfterGap: boolean,
  ): FixEffect {
    const heightM = this.state.altimeter?.heightM ?? null;
    this.trail.appendPoint({
      ...position,
      unixTimeMs,
      heightM,
      accuracyM,
      source: 'gnss',
      isAfterGap,
    });
    return 'relocated';
  }

  private updateMagneticNorth(fix: LocationFix, unixTimeMs: number): void {
    const { declinationPosition, state } = this;
    const isCurrent =
      declinationPosition !== null &&
      computeSphericalDistanceM(declinationPosition, fix) < DECLINATION_UPDATE_DISTANCE_M;
    if (state.origin !== null && !isCurrent) {
      const declinationDeg = computeDeclinationDeg(fix, unixTimeMs);
      state.magneticNorthDeg = convertToTrailBearingDeg(state.origin, fix, declinationDeg);
      this.declinationPosition = fix;
    }
  }
}
