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
  spreadCorrection,
  type TrailTail,
  transformTrail,
  translateTail,
} from './correctTrail';
import { findStandstillStartIndex } from './elevators';
import { computeGateM, FIX_TIMEOUT_MS, FixValidator } from './FixValidator';
import { OriginEstimator } from './OriginEstimator';
import type { StepRevision } from './StepOdometer';
import type { MutableTrackState } from './TrackState';
import type { Trail } from './Trail';
import { convertToTrailBearingDeg, convertToTrailFrame } from './trailFrame';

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
/** The fixes of a receiver at rest drift by up to 60 m between buildings. */
const MAXIMUM_FIX_DRIFT_M = 60;
// The first fixes locate the trail as a whole: at most 60 of them, within 60 m of walking, and until
// 15 m pass without one. Their errors are correlated over about 40 s, so more would gain little.
const MAXIMUM_ORIGIN_FIX_COUNT = 60;
const MAXIMUM_ORIGIN_DISTANCE_M = 60;
const MAXIMUM_ORIGIN_OUTAGE_M = 15;
/** A coarse fix contradicts the estimate at 1.5 times the gate, which is 3 times its radius. */
const COARSE_GATE_FACTOR = 1.5;
/** A change of the first point stores the whole trail again, so it is limited to about 2 km. */
const MAXIMUM_REVISED_POINT_COUNT = 3000;
const DECLINATION_UPDATE_DISTANCE_M = 10_000;

function computeDeclinationDeg(fix: LocationFix, unixTimeMs: number): number {
  return computeMagneticField(fix, fix.ellipsoidHeightM ?? 0, unixTimeMs).declinationDeg;
}

/** Applies fixes to a trail that has at least one point. */
export class FixIntegrator {
  private readonly validator = new FixValidator();
  private readonly jumpDetector = new JumpDetector();
  /** Set while the first fixes locate the trail. `endDistanceM` is the track's distance at the end of that. */
  private originSearch: { estimator: OriginEstimator; endDistanceM: number } | null = null;
  private lastFix: LocationFix | null = null;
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
        ? this.applyFirstFix(fix, unixTimeMs)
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

  /** While the first fixes locate the trail, all of it is dead reckoning, which a calibration improves. */
  reviseStart({ clockwiseDeg, lengthFactor, errorFraction }: StepRevision): void {
    const { originSearch, trail, state } = this;
    if (originSearch !== null && trail.getPointCount() <= MAXIMUM_REVISED_POINT_COUNT) {
      transformTrail(trail, clockwiseDeg, lengthFactor);
      state.origin = originSearch.estimator.estimateOrigin().origin;
      state.unanchoredStart = { errorFraction };
    }
  }

  /** Turns the trail to true north and chooses the origin that puts its last point at `fix`. */
  private applyFirstFix(fix: LocationFix, unixTimeMs: number): FixEffect {
    const { trail, state } = this;
    const declinationDeg = computeDeclinationDeg(fix, unixTimeMs);
    transformTrail(trail, declinationDeg - state.magneticNorthDeg);
    propagateAccuracy(trail, fix.accuracyM, 'all');
    const estimator = new OriginEstimator(trail);
    estimator.addFix(fix);
    this.originSearch = { estimator, endDistanceM: state.distanceM + MAXIMUM_ORIGIN_DISTANCE_M };
    this.pedestrianTimestampMs = fix.timestampMs;
    state.unanchoredStart = { errorFraction: state.stepErrorFraction };
    state.magneticNorthDeg = declinationDeg;
    state.origin = estimator.estimateOrigin().origin;
    return 'relocated';
  }

  /** Moves the origin instead of the trail. Returns false if `fix` is not one of the first fixes. */
  private refineOrigin(fix: LocationFix, tail: TrailTail, distanceM: number): boolean {
    const { originSearch, trail, state } = this;
    if (originSearch === null) {
      return false;
    }
    const { estimator, endDistanceM } = originSearch;
    const isFirstWalk =
      estimator.getFixCount() < MAXIMUM_ORIGIN_FIX_COUNT &&
      state.distanceM <= endDistanceM &&
      tail.lengthM <= MAXIMUM_ORIGIN_OUTAGE_M &&
      tail.lastGapIndex === null;
    // Without a speed, a distant fix can be travel. A single first fix can be wrong by any distance.
    const isError =
      fix.speedMps === null
        ? distanceM <= computeGateM(trail.getLastPoint().accuracyM, fix.accuracyM)
        : distanceM <= MAXIMUM_FIX_DRIFT_M || !estimator.estimateOrigin().isConfirmed;
    if (!isFirstWalk || !isError || this.isTravelWithoutSteps(fix, tail, distanceM, false)) {
      return false;
    }
    // A moving user whose steps await confirmation is not at the trail's last point.
    if (tail.lengthM > 0 || !this.isSpeedSustained(fix)) {
      estimator.addFix(fix);
      state.origin = estimator.estimateOrigin().origin;
    }
    propagateAccuracy(trail, fix.accuracyM, 'improved');
    return true;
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
    if (tail.lengthM > 0 || (fix.speedMps ?? Infinity) < MINIMUM_MOVING_SPEED_MPS) {
      this.pedestrianTimestampMs = fix.timestampMs;
    }
    if (this.refineOrigin(fix, tail, distanceM)) {
      return 'corrected';
    }
    if (this.isReflection(fix, tail, distanceM, hasJumped)) {
      return 'reflected';
    }
    if (verdict === 'outlier') {
      return 'rejected';
    }
    this.originSearch = null;
    const isJump = verdict === 'confirmed_jump';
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

  /** Steps or rest predict a pedestrian's position better than a fix that has jumped or drifted. */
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
      distanceM > MAXIMUM_FIX_DRIFT_M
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
    this.originSearch = null;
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
