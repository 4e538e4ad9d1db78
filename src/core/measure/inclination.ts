import { normalizeSignedDegrees, toDegrees, toRadians } from '../math/angles';
import { computeDotProduct, normalizeVector, type Vector3 } from '../math/vector3';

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

/** Exceeds 45°, so that a phone held diagonally does not alternate between two sides. */
const SIDE_EXIT_ANGLE_DEG = 50;

export interface TiltAngles {
  /** Flat: positive raises the top edge. On an edge: positive leans away from the user. */
  readonly pitchDeg: number;
  /** Positive lowers the side that the user sees on the right. */
  readonly rollDeg: number;
}

export interface Inclination extends TiltAngles {
  readonly side: RestingSide;
}

/** Design decision: a camera bump or a case tilts a phone by less than 6°. */
const MAXIMUM_OFFSET_DEG = 6;

/** What the phone reads on a level surface, for each side that the user has zeroed. */
export type LevelOffsets = Readonly<Partial<Record<RestingSide, TiltAngles>>>;

export type ZeroingError = 'different_sides' | 'too_steep';

export function isFlatSide(side: RestingSide): boolean {
  return side === 'back' || side === 'screen';
}

/** The clockwise screen angle of up while the phone stands level on `side`; 0 for a flat side. */
export function getUprightAngleDeg(side: RestingSide): number {
  return toDegrees(Math.atan2(UP_AXES[side].x, UP_AXES[side].y));
}

function selectRestingSide(up: Vector3, previousSide: RestingSide): RestingSide {
  const computeAlignment = (side: RestingSide): number => computeDotProduct(up, UP_AXES[side]);
  if (computeAlignment(previousSide) >= Math.cos(toRadians(SIDE_EXIT_ANGLE_DEG))) {
    return previousSide;
  }
  return RESTING_SIDES.reduce((best, side) =>
    computeAlignment(side) > computeAlignment(best) ? side : best,
  );
}

/** `upward` is in device axes and has any non-zero norm. */
export function computeInclination(upward: Vector3, previousSide: RestingSide): Inclination {
  const side = selectRestingSide(normalizeVector(upward), previousSide);
  const { x, y, z } = upward;
  if (isFlatSide(side)) {
    return {
      side,
      pitchDeg: toDegrees(Math.atan2(y, Math.hypot(x, z))),
      rollDeg: toDegrees(Math.atan2(-x, Math.hypot(y, z))),
    };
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
  return offset === undefined
    ? inclination
    : { side, pitchDeg: pitchDeg - offset.pitchDeg, rollDeg: rollDeg - offset.rollDeg };
}

/**
 * Reversal method: a half turn on the surface between the two readings negates the surface's slope
 * and keeps the phone's own offset, so their mean is that offset.
 */
export function computeLevelOffset(
  first: Inclination,
  second: Inclination,
): { readonly offset: TiltAngles } | { readonly error: ZeroingError } {
  if (first.side !== second.side) {
    return { error: 'different_sides' };
  }
  // A phone on its edge leans as the hand holds it, so its pitch has no fixed offset.
  const pitchDeg = isFlatSide(first.side) ? (first.pitchDeg + second.pitchDeg) / 2 : 0;
  const rollDeg = (first.rollDeg + second.rollDeg) / 2;
  return Math.hypot(pitchDeg, rollDeg) > MAXIMUM_OFFSET_DEG
    ? { error: 'too_steep' }
    : { offset: { pitchDeg, rollDeg } };
}
