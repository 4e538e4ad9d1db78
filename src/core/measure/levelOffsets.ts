import { type Inclination, isFlatSide, type RestingSide, type TiltAngles } from './inclination';

/** A camera bump or a case tilts a phone by less than this. */
const MAXIMUM_OFFSET_DEG = 6;

/** What the phone reads on a level surface, for each side that the user has zeroed. */
export type LevelOffsets = Readonly<Partial<Record<RestingSide, TiltAngles>>>;

export type ZeroingError = 'different_sides' | 'too_steep';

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
