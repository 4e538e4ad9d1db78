import { type Angle, countFractionDigits, hasAxisMarker, hasDegreeMark } from './findAngles';
import type { Token, TokenKind } from './tokenizeText';

/** Two adjacent angles, in text order. */
export type AnglePair = readonly [Angle, Angle];

const GAP_KINDS: readonly TokenKind[] = ['separator', 'digitComma', 'conjunction'];
const MAXIMUM_GAP_LENGTH = 3;

/** Whether marks delimit `angle`, so that it cannot have absorbed or lost an adjacent number. */
function isDelimited(angle: Angle): boolean {
  const hasAllUnitMarks = hasDegreeMark(angle) && angle.marks.length === angle.components.length;
  return hasAllUnitMarks || (angle.components.length === 1 && angle.hemisphere !== undefined);
}

/** Groups of integers are a telephone number or a time unless something marks them as an angle. */
function isPlausibleAngle(angle: Angle, hasSeparator: boolean): boolean {
  return (
    angle.components.length === 1 ||
    hasAxisMarker(angle) ||
    hasDegreeMark(angle) ||
    countFractionDigits(angle) > 0 ||
    (angle.components.length === 3 && (hasSeparator || angle.marks.length > 0))
  );
}

function hasConsistentNotation(pair: AnglePair, gap: readonly Token[]): boolean {
  const [first, second] = pair;
  if (first.components.length !== second.components.length && !pair.every(isDelimited)) {
    return false;
  }
  const hasHemispheres = first.hemisphere !== undefined && second.hemisphere !== undefined;
  if (hasHemispheres && first.isHemispherePrefix !== second.isHemispherePrefix) {
    return false;
  }
  if (gap.some(({ kind }) => kind === 'conjunction') && !pair.every(hasAxisMarker)) {
    return false;
  }
  return pair.every((angle) => isPlausibleAngle(angle, gap.length > 0));
}

function readGap(tokens: readonly Token[], startIndex: number): Token[] {
  const followingTokens = tokens.slice(startIndex, startIndex + MAXIMUM_GAP_LENGTH);
  const gapLength = followingTokens.findIndex(({ kind }) => !GAP_KINDS.includes(kind));
  return gapLength < 0 ? followingTokens : followingTokens.slice(0, gapLength);
}

/** Every two `angles` in the same notation with only separators between them. Pairs overlap. */
export function findAnglePairs(tokens: readonly Token[], angles: readonly Angle[]): AnglePair[] {
  const anglesByStartIndex = new Map<number, Angle[]>();
  for (const angle of angles) {
    const otherAngles = anglesByStartIndex.get(angle.startIndex) ?? [];
    anglesByStartIndex.set(angle.startIndex, [...otherAngles, angle]);
  }
  return angles.flatMap((first) => {
    const gap = readGap(tokens, first.endIndex);
    return (anglesByStartIndex.get(first.endIndex + gap.length) ?? [])
      .map((second): AnglePair => [first, second])
      .filter((pair) => hasConsistentNotation(pair, gap));
  });
}
