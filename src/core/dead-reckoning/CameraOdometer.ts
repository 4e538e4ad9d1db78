import { normalizeSignedDegrees, toDegrees } from '../math/angles';
import {
  addPlaneVectors,
  computeLengthM,
  computePlaneDistanceM,
  type PlaneVector,
  rotatePlaneVector,
  ZERO_PLANE_VECTOR,
} from '../math/planeVector';
import { invertQuaternion, type Quaternion, rotateVector } from '../math/quaternion';
import type { Vector3 } from '../math/vector3';
import type { ArCamera } from '../measure/ArFrame';
import { MS_PER_SECOND } from '../units/time';

/** A tracked pose in the AR world frame, which has y up and an arbitrary origin and heading. */
export interface CameraPose extends Pick<ArCamera, 'positionM' | 'cameraToWorld'> {
  readonly timestampMs: number;
}

const WORLD_FORWARD: Vector3 = { x: 0, y: 0, z: -1 };
// Thresholds without a stated source are design choices, tested only in simulation.
/** A longer interval between two poses is a loss of tracking. */
const MAXIMUM_POSE_INTERVAL_MS = 300;
/** A displacement that departs from the recent velocity by more than both limits is a jump. */
const MAXIMUM_VELOCITY_CHANGE_MPS = 3;
const MAXIMUM_POSITION_NOISE_M = 0.1;
const VELOCITY_TIME_CONSTANT_MS = 300;
/** Smoothing `alignmentDeg` over 1 s averages out the latency between poses and orientation. */
const ALIGNMENT_TIME_CONSTANT_MS = 1000;
/** 1 m exceeds an arm's reach, so a standing user who moves the phone adds no distance. */
const MINIMUM_DISPLACEMENT_M = 1;

/** Converts camera poses into horizontal displacements with magnetic north. */
export class CameraOdometer {
  private previousPose: CameraPose | null = null;
  private trackingStartTimestampMs = Infinity;
  /** Magnetic bearing of `WORLD_FORWARD`. */
  private alignmentDeg = 0;
  /** The displacement in one second at the recent velocity. */
  private velocity = ZERO_PLANE_VECTOR;
  private pendingDisplacement = ZERO_PLANE_VECTOR;

  /** Returns the displacement since the previous result once it reaches 1 m, and otherwise null. */
  addPose(pose: CameraPose, deviceToMagneticEnu: Quaternion): PlaneVector | null {
    const deviceForward = rotateVector(invertQuaternion(pose.cameraToWorld), WORLD_FORWARD);
    const { x, y } = rotateVector(deviceToMagneticEnu, deviceForward);
    const alignmentDeg = toDegrees(Math.atan2(x, y));
    const { previousPose } = this;
    const intervalMs = pose.timestampMs - (previousPose?.timestampMs ?? -Infinity);
    if (!(intervalMs > 0) || !Number.isFinite(alignmentDeg + pose.positionM.x + pose.positionM.z)) {
      return null;
    }
    this.previousPose = pose;
    if (previousPose === null || intervalMs > MAXIMUM_POSE_INTERVAL_MS) {
      this.trackingStartTimestampMs = pose.timestampMs;
      this.alignmentDeg = alignmentDeg;
      this.velocity = ZERO_PLANE_VECTOR;
      return null;
    }
    this.alignmentDeg +=
      (normalizeSignedDegrees(alignmentDeg - this.alignmentDeg) * intervalMs) /
      ALIGNMENT_TIME_CONSTANT_MS;
    const worldDisplacement = {
      eastM: pose.positionM.x - previousPose.positionM.x,
      northM: previousPose.positionM.z - pose.positionM.z,
    };
    this.addDisplacement(
      rotatePlaneVector(worldDisplacement, this.alignmentDeg),
      intervalMs,
      alignmentDeg,
    );
    const isComplete = computeLengthM(this.pendingDisplacement) >= MINIMUM_DISPLACEMENT_M;
    return isComplete ? this.takePendingDisplacement() : null;
  }

  /** Whether the poses have measured the motion at `timestampMs`. */
  wasTrackingAt(timestampMs: number): boolean {
    const lastTimestampMs = this.previousPose?.timestampMs ?? -Infinity;
    return timestampMs >= this.trackingStartTimestampMs && timestampMs <= lastTimestampMs;
  }

  /** Returns the displacement that `addPose` has not returned yet, and resets it. */
  takePendingDisplacement(): PlaneVector {
    const displacement = this.pendingDisplacement;
    this.pendingDisplacement = ZERO_PLANE_VECTOR;
    return displacement;
  }

  /** A relocalisation moves and rotates the world frame, so the prediction replaces its jump. */
  private addDisplacement(measured: PlaneVector, intervalMs: number, alignmentDeg: number): void {
    const intervalS = intervalMs / MS_PER_SECOND;
    const predicted = addPlaneVectors(ZERO_PLANE_VECTOR, this.velocity, intervalS);
    const toleranceM = Math.max(MAXIMUM_POSITION_NOISE_M, MAXIMUM_VELOCITY_CHANGE_MPS * intervalS);
    const gain = intervalMs / VELOCITY_TIME_CONSTANT_MS;
    this.velocity = addPlaneVectors(this.velocity, this.velocity, -gain);
    if (computePlaneDistanceM(measured, predicted) > toleranceM) {
      this.alignmentDeg = alignmentDeg;
      this.pendingDisplacement = addPlaneVectors(this.pendingDisplacement, predicted);
    } else {
      this.velocity = addPlaneVectors(this.velocity, measured, gain / intervalS);
      this.pendingDisplacement = addPlaneVectors(this.pendingDisplacement, measured);
    }
  }
}
