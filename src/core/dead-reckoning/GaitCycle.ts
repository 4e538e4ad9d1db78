import { toDegrees } from '../math/angles';
import {
  invertQuaternion,
  normalizeQuaternion,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import { computeMean } from '../math/statistics';
import { computeDotProduct, computeNorm, UP, type Vector3 } from '../math/vector3';
import type { MotionFrame } from './MotionFrame';
import type { AccelerationPeak } from './PeakDetector';

/** A horizontal direction and the strength of the signal that indicates it. */
export interface WeightedBearing {
  readonly bearingDeg: number;
  readonly weight: number;
}

export interface CycleTiming extends AccelerationPeak {
  /** Time since the previous cycle. Null for the first cycle after a stop. */
  readonly intervalMs: number | null;
  /** A stride is this cycle and the previous one. */
  readonly strideDurationMs: number;
}

/** One period of the motion, which may be a step. The directions are those of its stride. */
export interface GaitCycle extends CycleTiming {
  /** Mean over the cycle. */
  readonly deviceToEnu: Quaternion;
  /** Mean over the stride. */
  readonly strideDeviceToEnu: Quaternion;
  /** The mean vertical, as a unit vector in device axes. */
  readonly deviceUp: Vector3;
  readonly meanAngularSpeedRadPerS: number;
  /** The direction of travel according to the acceleration. */
  readonly surge: WeightedBearing;
  /**
   * The perpendicular, modulo 180°, of the acceleration at the stride frequency. That acceleration
   * is lateral on the trunk, and along the course on a swinging arm. The weight is in (m/s²)².
   */
  readonly sway: WeightedBearing;
  /** The direction, modulo 180°, of a thigh's or arm's swing. The weight is in (rad/s)². */
  readonly swing: WeightedBearing;
  /** The share of the swing's power at the stride frequency: 1 for a pendulum. */
  readonly swingPurity: number;
  /** The end of the swing at which the phone is highest. */
  readonly swingApex: WeightedBearing;
}

const STEPS_PER_STRIDE = 2;

// Chosen on the evaluation recordings (docs/accuracy/track.md).
/** At the stride frequency, a limb swings with at least 0.1 (rad/s)², and the trunk with 0.03. */
const MINIMUM_SWING_RAD2_PER_S2 = 0.07;
// An arm is a long, free pendulum. Its swing purity is 0.75–0.85 and its sway 0.4–0.6 times the
// cycle's amplitude, against 0.25–0.6 and 0.1–0.2 for a thigh. Ratios depend little on the speed.
const MINIMUM_ARM_SWING_PURITY = 0.67;
const MINIMUM_ARM_SWAY_RATIO = 0.3;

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

/** Returns half the Fourier coefficients of the component with `periodCount` periods in `vectors`. */
function computeHarmonic(
  vectors: readonly Vector3[],
  periodCount: number,
): [cosine: Vector3, sine: Vector3] {
  const cosineSum = { x: 0, y: 0, z: 0 };
  const sineSum = { x: 0, y: 0, z: 0 };
  vectors.forEach(({ x, y, z }, index) => {
    const phaseRad = (2 * Math.PI * periodCount * index) / vectors.length;
    const cosine = Math.cos(phaseRad) / vectors.length;
    const sine = Math.sin(phaseRad) / vectors.length;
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
 * a step. Returns the horizontal component at the step frequency that has this phase.
 */
function computeSurge(accelerationsMps2: readonly Vector3[]): WeightedBearing {
  const [cosine, sine] = computeHarmonic(accelerationsMps2, STEPS_PER_STRIDE);
  const east = cosine.x * sine.z - sine.x * cosine.z;
  const north = cosine.y * sine.z - sine.y * cosine.z;
  return createWeightedBearing(east, north);
}

/**
 * Returns the covariance of the vertical acceleration with the tilt of `deviceUp`. At the apex the
 * acceleration is lowest, and `deviceUp` leans back towards the shoulder.
 */
function computeSwingApex(frames: readonly MotionFrame[], deviceUp: Vector3): WeightedBearing {
  const verticalsMps2 = frames.map((frame) => frame.accelerationEnuMps2.z);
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

function computeSwingPurity(angularRatesRadPerS: readonly Vector3[]): number {
  const computePower = (vectors: readonly Vector3[]): number =>
    computeMean(vectors.map(({ x, y }) => x * x + y * y));
  const totalPower = computePower(angularRatesRadPerS);
  // `computeHarmonic` halves the amplitudes, which quarters their power.
  return totalPower === 0
    ? 0
    : (4 * computePower(computeHarmonic(angularRatesRadPerS, 1))) / totalPower;
}

/** `frames` span one step, and `strideFrames` two. Neither may be empty. */
export function createGaitCycle(
  timing: CycleTiming,
  frames: readonly MotionFrame[],
  strideFrames: readonly MotionFrame[],
): GaitCycle {
  const deviceToEnu = computeMeanOrientation(frames);
  const deviceUp = rotateVector(invertQuaternion(deviceToEnu), UP);
  const accelerationsMps2 = strideFrames.map((frame) => frame.accelerationEnuMps2);
  const angularRatesRadPerS = strideFrames.map((frame) => frame.angularRateEnuRadPerS);
  return {
    ...timing,
    deviceToEnu,
    strideDeviceToEnu: computeMeanOrientation(strideFrames),
    deviceUp,
    meanAngularSpeedRadPerS: computeMean(
      frames.map((frame) => computeNorm(frame.angularRateEnuRadPerS)),
    ),
    surge: computeSurge(accelerationsMps2),
    sway: computePerpendicularAxis(computeHarmonic(accelerationsMps2, 1)),
    swing: computePerpendicularAxis(angularRatesRadPerS),
    swingPurity: computeSwingPurity(angularRatesRadPerS),
    swingApex: computeSwingApex(strideFrames, deviceUp),
  };
}

export function isLimbSwing({ swing, swingPurity }: GaitCycle): boolean {
  return swing.weight * swingPurity >= MINIMUM_SWING_RAD2_PER_S2;
}

export function isArmSwing(cycle: GaitCycle): boolean {
  return (
    isLimbSwing(cycle) &&
    cycle.swingPurity >= MINIMUM_ARM_SWING_PURITY &&
    Math.sqrt(cycle.sway.weight) >= MINIMUM_ARM_SWAY_RATIO * cycle.amplitudeMps2
  );
}
