import { normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import {
  convertRotationVector,
  invertQuaternion,
  multiplyQuaternions,
  type Quaternion,
  rotateVector,
} from '../math/quaternion';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  type Vector3,
} from '../math/vector3';

/** The direction of up, in device axes, while the phone rests level on each of its sides. */
const UP_AXES = {
  back: { x: 0, y: 0, z: 1 },
  screen: { x: 0, y: 0, z: -1 },
  bottom: { x: 0, y: 1, z: 0 },
  left: { x: 1, y: 0, z: 0 },
  top: { x: 0, y: -1, z: 0 },
  right: { x: -1, y: 0, z: 0 },
} as const;

export type RestingSide = keyof typeof UP_AXES;
const RESTING_SIDES = Object.keys(UP_AXES) as RestingSide[];

/**
 * Design decision: a phone that leans more than 15° lies on a slope, and does not stand on an edge.
 * The exit angle is larger, so that a phone in the hand does not alternate between two sides.
 */
const EDGE_ENTRY_LEAN_DEG = 12;
const EDGE_EXIT_LEAN_DEG = 15;
/** Exceeds 45°, so that a phone held diagonally does not alternate between two edges. */
const EDGE_EXIT_ROLL_DEG = 50;
/** Design decision: a camera bump or a case tilts a phone by less than 6°. */
const MAXIMUM_OFFSET_DEG = 6;
/** Design decision: a half turn by hand is within 20° of 180°. */
const MAXIMUM_TURN_ERROR_DEG = 20;
/** The share of the surface's slope that may remain in an offset: the tolerance of "level". */
const MAXIMUM_OFFSET_ERROR_DEG = 0.15;

export interface TiltAngles {
  /** Flat: positive raises the top edge. On an edge: positive leans away from the user. */
  readonly pitchDeg: number;
  /** Positive lowers the side that the user sees on the right. */
  readonly rollDeg: number;
}

export interface Inclination extends TiltAngles {
  readonly side: RestingSide;
}

export interface RestingPose extends Inclination {
  readonly deviceToMagneticEnu: Quaternion;
}

/** What the phone reads on a level surface, for each side that the user has zeroed. */
export type LevelOffsets = Readonly<Partial<Record<RestingSide, TiltAngles>>>;

export type ZeroingError = 'different_sides' | 'not_turned' | 'too_steep';

export function isFlatSide(side: RestingSide): boolean {
  return side === 'back' || side === 'screen';
}

/** The clockwise screen angle of up while the phone stands level on `side`; 0 for a flat side. */
export function getUprightAngleDeg(side: RestingSide): number {
  return toDegrees(Math.atan2(UP_AXES[side].x, UP_AXES[side].y));
}

function selectRestingSide(up: Vector3, previousSide: RestingSide): RestingSide {
  const maximumLeanDeg = isFlatSide(previousSide) ? EDGE_ENTRY_LEAN_DEG : EDGE_EXIT_LEAN_DEG;
  if (Math.abs(up.z) > Math.sin(toRadians(maximumLeanDeg))) {
    return up.z > 0 ? 'back' : 'screen';
  }
  const computeAlignment = (side: RestingSide): number => computeDotProduct(up, UP_AXES[side]);
  if (computeAlignment(previousSide) >= Math.cos(toRadians(EDGE_EXIT_ROLL_DEG))) {
    return previousSide;
  }
  return RESTING_SIDES.reduce((best, side) =>
    computeAlignment(side) > computeAlignment(best) ? side : best,
  );
}

/** The inverse of `computeInclination` for a flat `side`: up, as a unit vector in device axes. */
function computeUpward(side: RestingSide, { pitchDeg, rollDeg }: TiltAngles): Vector3 {
  const x = -Math.sin(toRadians(rollDeg));
  const y = Math.sin(toRadians(pitchDeg));
  return { x, y, z: UP_AXES[side].z * Math.sqrt(1 - x * x - y * y) };
}

function computeFlatTilt({ x, y, z }: Vector3): TiltAngles {
  return {
    pitchDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
    rollDeg: toDegrees(Math.atan2(-x, Math.hypot(y, z))),
  };
}

/** `upward` is in device axes and has any non-zero norm. */
export function computeInclination(upward: Vector3, previousSide: RestingSide): Inclination {
  const side = selectRestingSide(normalizeVector(upward), previousSide);
  const { x, y, z } = upward;
  if (isFlatSide(side)) {
    return { side, ...computeFlatTilt(upward) };
  }
  return {
    side,
    pitchDeg: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    rollDeg: normalizeSignedDegrees(getUprightAngleDeg(side) - toDegrees(Math.atan2(x, y))),
  };
}

/** The unsigned slope of the surface under a flat phone, or of the edge that it stands on. */
export function computeSlopeDeg({ side, pitchDeg, rollDeg }: Inclination): number {
  if (!isFlatSide(side)) {
    return Math.abs(rollDeg);
  }
  const slopeSine = Math.hypot(Math.sin(toRadians(pitchDeg)), Math.sin(toRadians(rollDeg)));
  return toDegrees(Math.asin(slopeSine));
}

export function subtractOffset(inclination: Inclination, offsets: LevelOffsets): Inclination {
  const { side, pitchDeg, rollDeg } = inclination;
  const offset = offsets[side];
  if (offset === undefined) {
    return inclination;
  }
  if (!isFlatSide(side)) {
    return { side, pitchDeg, rollDeg: rollDeg - offset.rollDeg };
  }
  // Angles do not subtract on a steep slope, so the offset is removed as a rotation. The norm of the
  // cross product is the sine of the offset, which differs from the angle by 0.01° at 6°.
  const rotationRad = computeCrossProduct(computeUpward(side, offset), UP_AXES[side]);
  const upward = rotateVector(convertRotationVector(rotationRad), computeUpward(side, inclination));
  return { side, ...computeFlatTilt(upward) };
}

/** How far the rotation about the vertical between the two poses is from 180°. */
function computeHalfTurnErrorDeg(first: RestingPose, second: RestingPose): number {
  const { z, w } = multiplyQuaternions(
    second.deviceToMagneticEnu,
    invertQuaternion(first.deviceToMagneticEnu),
  );
  return Math.abs(normalizeSignedDegrees(toDegrees(2 * Math.atan2(z, w)) - 180));
}

/**
 * Reversal method: a half turn on the surface between the two poses negates the surface's slope
 * and keeps the phone's own offset, so their mean is that offset.
 */
export function computeLevelOffset(
  first: RestingPose,
  second: RestingPose,
): { readonly offset: TiltAngles } | { readonly error: ZeroingError } {
  if (first.side !== second.side) {
    return { error: 'different_sides' };
  }
  const turnErrorDeg = computeHalfTurnErrorDeg(first, second);
  if (turnErrorDeg > MAXIMUM_TURN_ERROR_DEG) {
    return { error: 'not_turned' };
  }
  // A phone on its edge leans as the hand holds it, so its pitch has no fixed offset.
  const pitchDeg = isFlatSide(first.side) ? (first.pitchDeg + second.pitchDeg) / 2 : 0;
  const offset = { pitchDeg, rollDeg: (first.rollDeg + second.rollDeg) / 2 };
  if (Math.hypot(offset.pitchDeg, offset.rollDeg) > MAXIMUM_OFFSET_DEG) {
    return { error: 'too_steep' };
  }
  const slopeDeg = computeSlopeDeg(subtractOffset(first, { [first.side]: offset }));
  const offsetErrorDeg = slopeDeg * Math.tan(toRadians(turnErrorDeg / 2));
  return offsetErrorDeg > MAXIMUM_OFFSET_ERROR_DEG ? { error: 'too_steep' } : { offset };
}
