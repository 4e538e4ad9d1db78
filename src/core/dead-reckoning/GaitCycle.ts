import { toDegrees } from '../math/angles';
import {
  invertQuaternion,
  normalizeQuaternion,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { computeMean } from '../math/statistics';
import { computeDotProduct, computeNorm, type Vector3 } from '../math/vector3';
import type { AccelerationPeak } from './PeakDetector';

/** One accelerometer sample with the latest values of the other sources. Vectors use device axes. */
export interface MotionFrame {
  readonly timestampMs: number;
  readonly accelerationMps2: Vector3;
  readonly angularRateRadPerS: Vector3;
  readonly deviceToEnu: Quaternion;
}

/** A horizontal direction and the strength of the signal that indicates it. */
export interface WeightedBearing {
  readonly bearingDeg: number;
  readonly weight: number;
}

/** The motion around one acceleration peak, which may be a step. */
export interface GaitCycle extends AccelerationPeak {
  /** Time since the previous peak. Null for the first peak after a stop. */
  readonly intervalMs: number | null;
  /** Mean over the cycle. */
  readonly deviceToEnu: Quaternion;
  /** The mean vertical, as a unit vector in device axes. */
  readonly deviceUp: Vector3;
  readonly meanAngularSpeedRadPerS: number;
  /** The direction of travel according to the acceleration. */
  readonly surge: WeightedBearing;
  /**
   * The direction of travel, modulo 180°, according to the lateral sway. The weight is in (m/s²)²,
   * and 0 for the first peak after a stop, which ends no stride.
   */
  readonly sway: WeightedBearing;
  /** The direction, modulo 180°, of a thigh's or arm's swing. The weight is in (rad/s)². */
  readonly swing: WeightedBearing;
  /** The end of the swing at which the phone is highest. */
  readonly swingApex: WeightedBearing;
}

const UP: Vector3 = { x: 0, y: 0, z: 1 };

// A cycle of at least 900 ms with a swing of at least 1 rad/s is a stride of two steps: a step that
// slow has a weaker swing. Chosen on the evaluation recordings (docs/accuracy/track.md).
const MINIMUM_STRIDE_INTERVAL_MS = 900;
const MINIMUM_STRIDE_SWING_RAD2_PER_S2 = 1;

function createWeightedBearing(east: number, north: number): WeightedBearing {
  return { bearingDeg: toDegrees(Math.atan2(east, north)), weight: Math.hypot(east, north) };
}

function computeMeanOrientation(frames: readonly MotionFrame[]): Quaternion {
  const sum = { x: 0, y: 0, z: 0, w: 0 };
  for (const { deviceToEnu } of frames) {
    // A quaternion and its negation are the same rotation.
    const sign = computeDotProduct(sum, deviceToEnu) + sum.w * deviceToEnu.w < 0 ? -1 : 1;
    sum.x += sign * deviceToEnu.x;
    sum.y += sign * deviceToEnu.y;
    sum.z += sign * deviceToEnu.z;
    sum.w += sign * deviceToEnu.w;
  }
  return normalizeQuaternion(sum);
}

/** Returns the Fourier coefficients of the east-north-up acceleration at the period of `frames`. */
function computeFundamental(frames: readonly MotionFrame[]): [cosine: Vector3, sine: Vector3] {
  const cosineSum = { x: 0, y: 0, z: 0 };
  const sineSum = { x: 0, y: 0, z: 0 };
  frames.forEach((frame, index) => {
    const { x, y, z } = rotateVector(frame.deviceToEnu, frame.accelerationMps2);
    const phaseRad = (2 * Math.PI * index) / frames.length;
    const cosine = Math.cos(phaseRad) / frames.length;
    const sine = Math.sin(phaseRad) / frames.length;
    cosineSum.x += x * cosine;
    cosineSum.y += y * cosine;
    cosineSum.z += z * cosine;
    sineSum.x += x * sine;
    sineSum.y += y * sine;
    sineSum.z += z * sine;
  });
  return [cosineSum, sineSum];
}

/** Returns the perpendicular, modulo 180°, of the horizontal principal axis of `vectorsEnu`. */
function computePerpendicularAxis(vectorsEnu: readonly Vector3[]): WeightedBearing {
  let doubleAngleCosine = 0;
  let doubleAngleSine = 0;
  for (const { x, y } of vectorsEnu) {
    doubleAngleCosine += x * x - y * y;
    doubleAngleSine -= 2 * x * y;
  }
  return {
    bearingDeg: toDegrees(Math.atan2(doubleAngleSine, doubleAngleCosine)) / 2,
    weight: Math.hypot(doubleAngleSine, doubleAngleCosine) / vectorsEnu.length,
  };
}

/**
 * A walker is an inverted pendulum: the forward acceleration leads the vertical one by a quarter of
 * a step. Returns the horizontal component of the fundamental frequency that has this phase.
 */
function computeSurge(frames: readonly MotionFrame[]): WeightedBearing {
  const [cosine, sine] = computeFundamental(frames);
  const east = cosine.x * sine.z - sine.x * cosine.z;
  const north = cosine.y * sine.z - sine.y * cosine.z;
  return createWeightedBearing(east, north);
}

/** The trunk sways from side to side once per stride. */
function computeSway(strideFrames: readonly MotionFrame[]): WeightedBearing {
  return computePerpendicularAxis(computeFundamental(strideFrames));
}

/** A limb rotates about the walker's lateral axis. */
function computeSwing(frames: readonly MotionFrame[]): WeightedBearing {
  return computePerpendicularAxis(
    frames.map((frame) => rotateVector(frame.deviceToEnu, frame.angularRateRadPerS)),
  );
}

/**
 * Returns the covariance of the vertical acceleration with the tilt of `deviceUp`. At the apex the
 * acceleration is lowest, and `deviceUp` leans back towards the shoulder.
 */
function computeSwingApex(frames: readonly MotionFrame[], deviceUp: Vector3): WeightedBearing {
  const verticalsMps2 = frames.map(
    (frame) => rotateVector(frame.deviceToEnu, frame.accelerationMps2).z,
  );
  const meanMps2 = computeMean(verticalsMps2);
  let east = 0;
  let north = 0;
  frames.forEach((frame, index) => {
    const deviceUpEnu = rotateVector(frame.deviceToEnu, deviceUp);
    east += deviceUpEnu.x * (verticalsMps2[index] - meanMps2);
    north += deviceUpEnu.y * (verticalsMps2[index] - meanMps2);
  });
  return createWeightedBearing(east, north);
}

/** `frames` span one period of the peak, and `strideFrames` two. Neither may be empty. */
export function createGaitCycle(
  peak: AccelerationPeak,
  intervalMs: number | null,
  frames: readonly MotionFrame[],
  strideFrames: readonly MotionFrame[],
): GaitCycle {
  const deviceToEnu = computeMeanOrientation(frames);
  const deviceUp = rotateVector(invertQuaternion(deviceToEnu), UP);
  return {
    ...peak,
    intervalMs,
    deviceToEnu,
    deviceUp,
    meanAngularSpeedRadPerS: computeMean(
      frames.map((frame) => computeNorm(frame.angularRateRadPerS)),
    ),
    surge: computeSurge(frames),
    sway: intervalMs === null ? { bearingDeg: 0, weight: 0 } : computeSway(strideFrames),
    swing: computeSwing(frames),
    swingApex: computeSwingApex(strideFrames, deviceUp),
  };
}

/** A strong arm swing merges the two peaks of a stride. Returns one cycle per step. */
export function splitStride(cycle: GaitCycle): GaitCycle[] {
  const { intervalMs, swing, timestampMs } = cycle;
  if (
    intervalMs === null ||
    intervalMs < MINIMUM_STRIDE_INTERVAL_MS ||
    swing.weight < MINIMUM_STRIDE_SWING_RAD2_PER_S2
  ) {
    return [cycle];
  }
  const secondStep = { ...cycle, intervalMs: intervalMs / 2 };
  return [{ ...secondStep, timestampMs: timestampMs - secondStep.intervalMs }, secondStep];
}
