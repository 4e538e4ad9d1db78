import { computeFloorChange, type PressureSample } from '../dead-reckoning/Altimeter';
import { CameraOdometer, type CameraPose } from '../dead-reckoning/CameraOdometer';
import { Pedometer, type Step } from '../dead-reckoning/Pedometer';
import { computeCameraErrorFraction } from '../dead-reckoning/stepError';
import { StepLengthLearner } from '../dead-reckoning/StepLengthLearner';
import type { LatLon } from '../geodesy/LatLon';
import {
  addPlaneVectors,
  computeLengthM,
  type PlaneVector,
  rotatePlaneVector,
} from '../math/planeVector';
import type { MotionSample } from '../orientation/MotionSample';
import type { OrientationEstimate } from '../orientation/OrientationFilter';
import type { LocationFix } from '../position/LocationFix';
import { appendGap } from './appendGap';
import { CourseSmoother } from './CourseSmoother';
import { MINIMUM_FLOOR_CHANGE_M } from './elevators';
import { FixIntegrator, MINIMUM_VEHICLE_SPEED_MPS } from './FixIntegrator';
import { FIX_TIMEOUT_MS } from './FixValidator';
import { HeightIntegrator } from './HeightIntegrator';
import { ANCHOR_ACCURACY_LIMIT_M, ErrorAccumulator } from './positionError';
import { RideDetector } from './RideDetector';
import { StepOdometer } from './StepOdometer';
import type { MutableTrackState, TrackSettings, TrackState } from './TrackState';
import type { Trail, TrailPoint } from './Trail';
import { convertToTrailBearingDeg, convertToTrailFrame } from './trailFrame';

/** One instant on the monotonic clock and on the wall clock. */
export interface ClockReading {
  readonly timestampMs: number;
  readonly unixTimeMs: number;
}

export interface TrackStatus {
  /** The trail's last point with the current height and source mode. */
  readonly position: TrailPoint;
  /** Floors above the start. Null without a barometer. */
  readonly floorChange: number | null;
  /** Unlike the source of `position`, it ends within a few steps indoors. */
  readonly hasFreshFix: boolean;
  /** Null unless the user is walking. */
  readonly lastStep: Step | null;
  readonly state: TrackState;
}

export const START_POINT: TrailPoint = {
  eastM: 0,
  northM: 0,
  heightM: null,
  accuracyM: 1,
  unixTimeMs: null,
  source: 'dr',
  isAfterGap: false,
};

// Thresholds without a stated source are design choices, tested only in simulation.
/** More than 5 s without sensor input means that the system suspended the app. */
const MOTION_TIMEOUT_MS = 5000;
/** A fix older than 5 s, such as a cached one, does not describe the current position. */
const MAXIMUM_FIX_AGE_MS = 5000;
/** After 10 m without a fix, the source is `dr`. A walker covers less in the 5 s between fixes. */
const MAXIMUM_FUSED_DISTANCE_M = 10;
/** Steps count again 10 s after the last fix at vehicle speed, as in an underground car park. */
const VEHICLE_TIMEOUT_MS = 10_000;
/** A ride becomes a gap after 31 s with no step and no fix, so that the gap is a long one. */
const UNRECORDED_RIDE_TIMEOUT_MS = 31_000;
/** 2 s after a step, which is reported up to 0.5 s late, the user has stopped. */
const STEP_TIMEOUT_MS = 2000;
/** A walker covers less than 2.5 m between two fixes of a guidance. */
const MAXIMUM_FRESH_FIX_DISTANCE_M = 2.5;

/**
 * Maintains a trail from the sensors. docs/accuracy/track.md has the method. An instance covers one
 * uninterrupted recording: to pause, discard it, and to resume, create another on the same trail.
 */
export class TrackEstimator {
  private readonly state: MutableTrackState;
  private readonly pedometer = new Pedometer();
  private readonly cameraOdometer = new CameraOdometer();
  private readonly rideDetector = new RideDetector();
  private readonly stepLengthLearner = new StepLengthLearner();
  private readonly errorAccumulator = new ErrorAccumulator();
  private readonly stepOdometer: StepOdometer;
  private readonly courseSmoother: CourseSmoother;
  private readonly fixIntegrator: FixIntegrator;
  private readonly heightIntegrator: HeightIntegrator;
  private orientation: OrientationEstimate | null = null;
  private timestampMs: number;
  private distanceSinceFixM = 0;
  /** The barometric height at the last fix. */
  private fixHeightM = 0;
  private lastStep: Step | null = null;
  /** A vehicle has moved since the trail's last point. */
  private hasUnrecordedRide = false;

  /** An empty `trail` gets its start point. Any other trail continues after a gap. */
  constructor(
    private readonly trail: Trail,
    state: TrackState,
    private readonly startTime: ClockReading,
  ) {
    const { timestampMs, unixTimeMs } = startTime;
    if (trail.getPointCount() === 0) {
      trail.appendPoint({ ...START_POINT, unixTimeMs });
    } else {
      appendGap(trail, state.unixTimeMs, unixTimeMs);
    }
    const anchorIndex = Math.min(state.anchorIndex, trail.getPointCount() - 1);
    this.timestampMs = timestampMs;
    this.state = { ...state, anchorIndex };
    this.stepOdometer = new StepOdometer(this.state);
    this.courseSmoother = new CourseSmoother(trail);
    this.fixIntegrator = new FixIntegrator(trail, this.state);
    this.heightIntegrator = new HeightIntegrator(trail, this.state);
  }

  /** `orientation` is the orientation filter's estimate after `samples`. */
  addMotionSamples(samples: readonly MotionSample[], orientation: OrientationEstimate): void {
    this.advanceTime(orientation.timestampMs);
    this.orientation = orientation;
    for (const step of this.pedometer.addSamples(samples, orientation)) {
      if (!this.isInVehicle()) {
        this.addStep(step, orientation);
      }
    }
    this.hasUnrecordedRide =
      this.rideDetector.addSamples(samples, orientation) || this.hasUnrecordedRide;
    if (this.hasUnrecordedRide) {
      this.appendRideGapIfDue();
    }
  }

  addPressureSample(sample: PressureSample): void {
    this.advanceTime(sample.timestampMs);
    const canBeInElevator = this.rideDetector.canBeInElevator(sample.timestampMs);
    this.heightIntegrator.addPressureSample(sample, this.getUnixTimeMs(), canBeInElevator);
    if (this.isInVehicle()) {
      return;
    }
    const hasMoved = this.heightIntegrator.recordVerticalTravel(this.getUnixTimeMs());
    if (hasMoved && !this.isAnchored()) {
      this.heightIntegrator.anchorAtKnownElevator();
    }
  }

  /** Ignores a fix that is stale, repeated or an outlier. Only one under 15 m corrects the trail. */
  addFix(fix: LocationFix): void {
    const { trail, state } = this;
    if (!this.isFixUsable(fix)) {
      return;
    }
    this.advanceTime(fix.timestampMs);
    const isVehicleFix = (fix.speedMps ?? 0) >= MINIMUM_VEHICLE_SPEED_MPS;
    if (fix.accuracyM >= ANCHOR_ACCURACY_LIMIT_M) {
      this.hasUnrecordedRide ||= isVehicleFix;
      if (this.fixIntegrator.addCoarseFix(fix, this.getUnixTimeMs()) === 'relocated') {
        this.distanceSinceFixM = Infinity;
      }
      return;
    }
    const effect = this.fixIntegrator.addFix(fix, this.getUnixTimeMs());
    if (effect === 'rejected' || state.origin === null) {
      return;
    }
    const point = trail.getLastPoint();
    if (point.source === 'dr') {
      const source = this.distanceSinceFixM > 0 ? 'fused' : 'gnss';
      trail.setPoint(trail.getPointCount() - 1, { ...point, source });
    }
    this.distanceSinceFixM = 0;
    this.fixHeightM = state.altimeter?.heightM ?? 0;
    this.hasUnrecordedRide = isVehicleFix;
    this.calibrateSteps(fix, state.origin);
    if (effect === 'reflected') {
      return;
    }
    this.heightIntegrator.addFix(fix);
    const position = convertToTrailFrame(state.origin, fix);
    if (effect === 'corrected' && state.learnsStepLength) {
      state.stepLengthM = this.stepLengthLearner.addFix(position, fix.accuracyM, state.stepLengthM);
    } else {
      this.stepLengthLearner.startBaseline(position);
    }
  }

  /** While poses arrive, their displacement replaces that of the steps. */
  addCameraPose(pose: CameraPose): void {
    const { orientation } = this;
    if (orientation === null || this.isInVehicle()) {
      return;
    }
    this.advanceTime(pose.timestampMs);
    const displacement = this.cameraOdometer.addPose(pose, orientation.deviceToMagneticEnu);
    if (displacement !== null) {
      this.advancePosition(displacement, computeCameraErrorFraction(orientation), orientation);
    }
  }

  updateSettings(settings: Partial<TrackSettings>): void {
    Object.assign(this.state, settings);
  }

  getStatus(): TrackStatus {
    const { altimeter, floorHeightM } = this.state;
    const point = this.trail.getLastPoint();
    const stepAgeMs = this.timestampMs - (this.lastStep?.timestampMs ?? -Infinity);
    return {
      position: {
        ...point,
        heightM: altimeter?.heightM ?? point.heightM,
        source: this.isAnchored() ? point.source : 'dr',
      },
      floorChange: altimeter === null ? null : computeFloorChange(altimeter.heightM, floorHeightM),
      hasFreshFix: this.isAnchored() && this.distanceSinceFixM <= MAXIMUM_FRESH_FIX_DISTANCE_M,
      lastStep: stepAgeMs <= STEP_TIMEOUT_MS ? this.lastStep : null,
      state: { ...this.state, unixTimeMs: this.getUnixTimeMs() },
    };
  }

  private advanceTime(timestampMs: number): void {
    const intervalMs = timestampMs - this.timestampMs;
    if (intervalMs > 0) {
      this.timestampMs = timestampMs;
    }
    if (intervalMs > MOTION_TIMEOUT_MS && this.orientation !== null) {
      appendGap(this.trail, this.getUnixTimeMs() - Math.round(intervalMs), this.getUnixTimeMs());
      this.orientation = null;
    }
  }

  private getUnixTimeMs(): number {
    return Math.round(this.startTime.unixTimeMs + this.timestampMs - this.startTime.timestampMs);
  }

  private getFixAgeMs(): number {
    return this.timestampMs - (this.fixIntegrator.getLastFix()?.timestampMs ?? -Infinity);
  }

  private isFixUsable(fix: LocationFix): boolean {
    return (
      Number.isFinite(fix.lat + fix.lon + fix.accuracyM) &&
      fix.accuracyM >= 0 &&
      this.timestampMs - fix.timestampMs < Math.min(MAXIMUM_FIX_AGE_MS, this.getFixAgeMs())
    );
  }

  /** A fix says nothing about another floor. */
  private isAnchored(): boolean {
    const climbM = Math.abs((this.state.altimeter?.heightM ?? 0) - this.fixHeightM);
    return (
      this.getFixAgeMs() <= FIX_TIMEOUT_MS &&
      this.distanceSinceFixM <= MAXIMUM_FUSED_DISTANCE_M &&
      climbM < MINIMUM_FLOOR_CHANGE_M
    );
  }

  private wasLastFixInVehicle(): boolean {
    return (this.fixIntegrator.getLastFix()?.speedMps ?? 0) >= MINIMUM_VEHICLE_SPEED_MPS;
  }

  private isInVehicle(): boolean {
    return this.wasLastFixInVehicle() && this.getFixAgeMs() <= VEHICLE_TIMEOUT_MS;
  }

  /** A reflection displaces a fix and keeps its velocity. */
  private calibrateSteps(fix: LocationFix, origin: LatLon): void {
    const { timestampMs, speedMps, courseDeg } = fix;
    if (speedMps === null || courseDeg === null) {
      return;
    }
    const magneticCourseDeg =
      convertToTrailBearingDeg(origin, fix, courseDeg) - this.state.magneticNorthDeg;
    const revision = this.stepOdometer.addVelocity({ timestampMs, speedMps, magneticCourseDeg });
    if (revision !== null) {
      this.fixIntegrator.reviseStart(revision);
    }
  }

  private addStep(step: Step, orientation: OrientationEstimate): void {
    this.state.stepCount++;
    this.state.carryMode = step.carryMode;
    this.lastStep = step;
    this.hasUnrecordedRide = false;
    this.rideDetector.addStep(step.timestampMs);
    this.stepLengthLearner.addStep(step);
    if (this.cameraOdometer.wasTrackingAt(step.timestampMs)) {
      return;
    }
    const { magneticDisplacement, errorFraction } = this.stepOdometer.addStep(
      step,
      orientation,
      this.courseSmoother.getLastCorrectionDeg(),
    );
    this.advancePosition(
      addPlaneVectors(this.cameraOdometer.takePendingDisplacement(), magneticDisplacement),
      errorFraction,
      orientation,
      this.timestampMs - step.timestampMs,
    );
  }

  /** `magneticDisplacement` has magnetic north and ended `ageMs` ago. */
  private advancePosition(
    magneticDisplacement: PlaneVector,
    errorFraction: number,
    orientation: OrientationEstimate,
    ageMs = 0,
  ): void {
    const lastUnixTimeMs = this.trail.getLastPoint().unixTimeMs;
    const unixTimeMs = Math.max(Math.round(this.getUnixTimeMs() - ageMs), lastUnixTimeMs ?? 0);
    if (this.wasLastFixInVehicle() && this.distanceSinceFixM === 0) {
      // The vehicle lost the satellites before it stopped.
      appendGap(this.trail, lastUnixTimeMs, unixTimeMs);
      this.distanceSinceFixM = Infinity;
    }
    const point = this.trail.getLastPoint();
    const displacement = rotatePlaneVector(magneticDisplacement, this.state.magneticNorthDeg);
    const distanceM = computeLengthM(displacement);
    this.state.distanceM += distanceM;
    this.distanceSinceFixM += distanceM;
    this.trail.appendPoint({
      ...addPlaneVectors(point, displacement),
      unixTimeMs,
      heightM: this.state.altimeter?.heightM ?? (this.isAnchored() ? point.heightM : null),
      accuracyM: this.errorAccumulator.addDisplacement(
        point.accuracyM,
        displacement,
        errorFraction,
        this.state.anchorIndex,
      ),
      source: this.isAnchored() ? 'fused' : 'dr',
      isAfterGap: false,
    });
    this.courseSmoother.addLastSegment(orientation, this.state.anchorIndex);
  }

  private appendRideGapIfDue(): void {
    const startUnixTimeMs = this.trail.getLastPoint().unixTimeMs;
    if (this.getUnixTimeMs() - (startUnixTimeMs ?? 0) >= UNRECORDED_RIDE_TIMEOUT_MS) {
      appendGap(this.trail, startUnixTimeMs, this.getUnixTimeMs());
      this.distanceSinceFixM = Infinity;
      this.hasUnrecordedRide = false;
    }
  }
}
