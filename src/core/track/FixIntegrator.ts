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
import { JumpDetector } from '../position/JumpDetector';
import { isSatelliteFix, type LocationFix } from '../position/LocationFix';
import {
  measureTail,
  propagateAccuracy,
  rotateTrail,
  scaleStart,
  spreadCorrection,
  type TrailTail,
  translateTail,
} from './correctTrail';
import { findStandstillStartIndex } from './elevators';
import { computeGateM, FIX_TIMEOUT_MS, FixValidator } from './FixValidator';
import type { MutableTrackState } from './TrackState';
import type { Trail } from './Trail';
import { convertToLatLon, convertToTrailBearingDeg, convertToTrailFrame } from './trailFrame';

/**
 * - `reflected`: the fix shows that the user is outdoors, but multipath has displaced it.
 * - `corrected`: dead reckoning explains the displacement to the fix.
 * - `relocated`: it does not.
 */
export type FixEffect = 'rejected' | 'reflected' | 'corrected' | 'relocated';

// Thresholds without a stated source are design choices, tested only in simulation.
/** From 4 m/s (14 km/h), the trail follows the fixes alone. */
export const MINIMUM_VEHICLE_SPEED_MPS = 4;
/** 0.6 m/s exceeds the speed noise of a stationary receiver. */
const MINIMUM_MOVING_SPEED_MPS = 0.6;
/** 4 s exceeds the time in which `StepValidator` confirms the first steps of a walk. */
const MINIMUM_STEPLESS_DURATION_MS = 4000;
/** The fixes of a receiver at rest wander by up to 60 m between buildings. */
const MAXIMUM_WANDER_M = 60;
// In the first 20 m, a fix that is 10% more accurate than the origin's replaces it.
const CONVERGENCE_DISTANCE_M = 20;
const CONVERGENCE_ACCURACY_RATIO = 0.9;
// In the first 15 s, so does a jump of more than 15 m that lasts.
const CONVERGENCE_DURATION_MS = 15_000;
const MINIMUM_ORIGIN_SHIFT_M = 15;
/** A coarse fix contradicts the estimate at 1.5 times the gate, which is 3 times its radius. */
const COARSE_GATE_FACTOR = 1.5;
/** A change of the first point stores the whole trail again, so it is limited to about 2 km. */
const MAXIMUM_RESCALED_POINT_COUNT = 3000;
const DECLINATION_UPDATE_DISTANCE_M = 10_000;

function computeDeclinationDeg(fix: LocationFix, unixTimeMs: number): number {
  return computeMagneticField(fix, fix.ellipsoidHeightM ?? 0, unixTimeMs).declinationDeg;
}

/** Applies fixes to a trail that has at least one point. */
export class FixIntegrator {
  private readonly validator = new FixValidator();
  private readonly jumpDetector = new JumpDetector();
  /** The accuracy of the fix that set the origin, and the track's distance at that time. */
  private originQuality = { accuracyM: 0, distanceM: 0, timestampMs: -Infinity };
  private isOriginDisputed = false;
  private lastFix: LocationFix | null = null;
  /** The fix that set the origin, until another one agrees with it. */
  private unconfirmedOriginFix: LocationFix | null = null;
  /** Time of the last fix at which the user stood still or had walked. */
  private pedestrianTimestampMs = -Infinity;
  private wasTravelWithoutSteps = false;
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
    const hasJumped = this.jumpDetector.addFix(fix) > 0;
    const effect =
      origin === null
        ? this.setOrigin(fix, unixTimeMs)
        : this.applyFix(fix, unixTimeMs, origin, hasJumped);
    if (effect !== 'rejected') {
      this.lastFix = fix;
    }
    if (effect === 'corrected' || effect === 'relocated') {
      this.state.anchorIndex = this.trail.getPointCount() - 1;
      this.updateMagneticNorth(fix, unixTimeMs);
    }
    return effect;
  }

  /**
   * A fix that is too coarse to correct the trail still ends an estimate that it contradicts, with a
   * gap. A network fix can be grossly wrong, so it counts only if there is a gap already.
   */
  addCoarseFix(fix: LocationFix, unixTimeMs: number): FixEffect {
    const { trail, state } = this;
    if (state.origin === null) {
      return 'rejected';
    }
    const point = trail.getLastPoint();
    const position = convertToTrailFrame(state.origin, fix);
    const gateM = COARSE_GATE_FACTOR * computeGateM(point.accuracyM, fix.accuracyM);
    const isContradiction =
      computePlaneDistanceM(position, point) > gateM &&
      (isSatelliteFix(fix) || measureTail(trail, state.anchorIndex).lastGapIndex !== null);
    return isContradiction ? this.appendFix(position, fix, unixTimeMs, true) : 'rejected';
  }

  /**
   * A step length that is learned outdoors also applies to the walk before the first fix, if the
   * carry mode is the same: the length includes the error of that mode's `StepLengthModel`.
   */
  rescaleUnanchoredStart(): void {
    const { trail, state } = this;
    const { unanchoredStart: start, stepLengthM } = state;
    const pointCount = trail.getPointCount();
    if (
      start &&
      start.stepLengthM !== stepLengthM &&
      start.carryMode === state.carryMode &&
      start.endIndex < pointCount &&
      pointCount <= MAXIMUM_RESCALED_POINT_COUNT
    ) {
      scaleStart(trail, start.endIndex, stepLengthM / start.stepLengthM);
      state.unanchoredStart = { ...start, stepLengthM };
    }
  }

  /** Turns the trail to true north and chooses the origin that puts its last point at `fix`. */
  private setOrigin(fix: LocationFix, unixTimeMs: number): FixEffect {
    const { trail, state } = this;
    const declinationDeg = computeDeclinationDeg(fix, unixTimeMs);
    rotateTrail(trail, declinationDeg - state.magneticNorthDeg);
    propagateAccuracy(trail, fix.accuracyM, 'all');
    this.unconfirmedOriginFix = state.origin === null ? fix : null;
    this.originQuality = {
      accuracyM: fix.accuracyM,
      distanceM: state.distanceM,
      timestampMs: fix.timestampMs,
    };
    this.pedestrianTimestampMs = fix.timestampMs;
    state.unanchoredStart = {
      endIndex: trail.getPointCount() - 1,
      stepLengthM: state.stepLengthM,
      errorFraction: state.stepErrorFraction,
      carryMode: state.carryMode,
    };
    state.magneticNorthDeg = declinationDeg;
    state.origin = convertToLatLon(
      fix,
      subtractPlaneVectors(ZERO_PLANE_VECTOR, trail.getLastPoint()),
    );
    return 'relocated';
  }

  private applyFix(
    fix: LocationFix,
    unixTimeMs: number,
    origin: LatLon,
    hasJumped: boolean,
  ): FixEffect {
    const point = this.trail.getLastPoint();
    const fixPosition = convertToTrailFrame(origin, fix);
    const innovation = subtractPlaneVectors(fixPosition, point);
    const distanceM = computeLengthM(innovation);
    const tail = measureTail(this.trail, this.state.anchorIndex);
    const verdict = this.validator.classifyFix(fix, innovation, point.accuracyM, this.lastFix);
    // The fixes of a converging receiver jump too, so this precedes the test for a reflection.
    if (this.improvesOrigin(fix, tail, distanceM)) {
      return this.setOrigin(fix, unixTimeMs);
    }
    if (this.isReflection(fix, tail, distanceM, hasJumped)) {
      this.isOriginDisputed ||=
        hasJumped &&
        this.isConverging() &&
        fix.timestampMs - this.originQuality.timestampMs <= CONVERGENCE_DURATION_MS;
      return 'reflected';
    }
    // A jump that does not end shows that the fixes before it were the reflected ones.
    const wasOriginReflected =
      this.isOriginDisputed && distanceM > MINIMUM_ORIGIN_SHIFT_M && distanceM <= MAXIMUM_WANDER_M;
    this.isOriginDisputed = false;
    if (wasOriginReflected) {
      return this.setOrigin(fix, unixTimeMs);
    }
    if (verdict === 'outlier') {
      return 'rejected';
    }
    const isJump = verdict === 'confirmed_jump';
    const originAgeMs = fix.timestampMs - (this.unconfirmedOriginFix?.timestampMs ?? -Infinity);
    if (isJump && originAgeMs <= 2 * FIX_TIMEOUT_MS) {
      return this.setOrigin(fix, unixTimeMs);
    }
    this.unconfirmedOriginFix = null;

    if (tail.lengthM > 0 || (fix.speedMps ?? Infinity) < MINIMUM_MOVING_SPEED_MPS) {
      this.pedestrianTimestampMs = fix.timestampMs;
    }
    this.wasTravelWithoutSteps = this.isTravelWithoutSteps(fix, tail, distanceM, isJump);
    if (this.wasTravelWithoutSteps) {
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

  /** Steps or rest predict a pedestrian's position better than a fix that has jumped or wandered. */
  private isReflection(
    fix: LocationFix,
    tail: TrailTail,
    distanceM: number,
    hasJumped: boolean,
  ): boolean {
    const speedMps = Math.max(fix.speedMps ?? 0, this.lastFix?.speedMps ?? 0);
    if (
      tail.lastGapIndex !== null ||
      speedMps >= MINIMUM_VEHICLE_SPEED_MPS ||
      distanceM > MAXIMUM_WANDER_M
    ) {
      return false;
    }
    if (tail.lengthM > 0) {
      return hasJumped;
    }
    const isAtRest =
      fix.speedMps === null ? !this.wasTravelWithoutSteps : !this.isSpeedSustained(fix);
    return isAtRest && distanceM > computeGateM(this.trail.getLastPoint().accuracyM, fix.accuracyM);
  }

  /** One fix at rest can report a walking speed. */
  private isSpeedSustained(fix: LocationFix): boolean {
    return Math.min(fix.speedMps ?? 0, this.lastFix?.speedMps ?? 0) >= MINIMUM_MOVING_SPEED_MPS;
  }

  private isConverging(): boolean {
    return this.state.distanceM - this.originQuality.distanceM <= CONVERGENCE_DISTANCE_M;
  }

  /** A receiver's first fix is its worst, and it alone would locate the walk before it. */
  private improvesOrigin(fix: LocationFix, tail: TrailTail, distanceM: number): boolean {
    return (
      tail.lastGapIndex === null &&
      (fix.speedMps ?? 0) < MINIMUM_VEHICLE_SPEED_MPS &&
      distanceM <= computeGateM(this.originQuality.accuracyM, fix.accuracyM) &&
      fix.accuracyM < CONVERGENCE_ACCURACY_RATIO * this.originQuality.accuracyM &&
      this.isConverging()
    );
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
        : this.isSpeedSustained(fix) &&
          fix.timestampMs - this.pedestrianTimestampMs >= MINIMUM_STEPLESS_DURATION_MS;
    return speedMps >= MINIMUM_VEHICLE_SPEED_MPS || (isMoving && distanceM >= fix.accuracyM);
  }

  /**
   * Approximates a steady-state Kalman gain from the error that has accrued since the anchor. It is
   * 0 while the user stands still, about 0.2 for a walk with a fix every second, and 1 after an outage.
   */
  private computeGain(fix: LocationFix): number {
    const anchorAccuracyM = this.trail.getPoint(this.state.anchorIndex).accuracyM;
    const excessM = this.trail.getLastPoint().accuracyM - Math.min(anchorAccuracyM, fix.accuracyM);
    const excessRatio = excessM / fix.accuracyM;
    // The ± value of a step includes constant errors. About a third of it varies between fixes.
    return excessM > 0 ? Math.min(1, Math.max(excessRatio, Math.sqrt(excessRatio / 3))) : 0;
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
