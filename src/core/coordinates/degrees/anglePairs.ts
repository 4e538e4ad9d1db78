import { type Axis, type LocationParseResult, validateLocation } from '../LocationParseResult';
import { type Angle, countFractionDigits, hasAxisMarker, hasDegreeMark } from './findAngles';
import type { Token, TokenKind } from './tokenizeText';
import type { Hemisphere } from './vocabulary';

/** Two adjacent angles, in text order. */
export type AnglePair = readonly [Angle, Angle];

const GAP_KINDS: readonly TokenKind[] = ['separator', 'digitComma', 'conjunction'];
const MAXIMUM_GAP_TOKEN_COUNT = 3;

const HEMISPHERE_AXES: Record<Hemisphere, Axis> = { N: 'lat', S: 'lat', E: 'lon', W: 'lon' };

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
  const followingTokens = tokens.slice(startIndex, startIndex + MAXIMUM_GAP_TOKEN_COUNT);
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

function getAxis({ hemisphere, label }: Angle): Axis | undefined {
  return hemisphere === undefined ? label : HEMISPHERE_AXES[hemisphere];
}

function isSouthOrWest({ hemisphere }: Angle): boolean {
  return hemisphere === 'S' || hemisphere === 'W';
}

/** A minus sign with S or W is redundant; it is neither a conflict nor a second negation. */
function hasConflictingMarkers(angle: Angle): boolean {
  if (angle.hemisphere === undefined) {
    return false;
  }
  const hasOppositeSign = angle.components[0].startsWith(isSouthOrWest(angle) ? '+' : '-');
  return hasOppositeSign || (angle.label !== undefined && angle.label !== getAxis(angle));
}

/** In "48°51'030", the last digits may be thousandths of a minute. */
function hasThreeDigitSeconds({ components }: Angle): boolean {
  return /^\d{3}$/.test(components[2] ?? '');
}

function parseMagnitudes(angle: Angle): { degrees: number; minutes: number; seconds: number } {
  const [degrees, minutes = 0, seconds = 0] = angle.components.map((component) =>
    Math.abs(Number(component.replace(',', '.'))),
  );
  return { degrees, minutes, seconds };
}

function convertToSignedDegrees(angle: Angle): number {
  const { degrees, minutes, seconds } = parseMagnitudes(angle);
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  return isSouthOrWest(angle) || angle.components[0].startsWith('-') ? -magnitudeDeg : magnitudeDeg;
}

/** Latitude comes first unless a hemisphere or a label gives the other order. */
export function resolveAnglePair(pair: AnglePair): LocationParseResult {
  const [firstAxis, secondAxis] = pair.map(getAxis);
  if (pair.some(hasConflictingMarkers) || (firstAxis !== undefined && firstAxis === secondAxis)) {
    return { error: 'conflicting_hemisphere' };
  }
  const magnitudes = pair.map(parseMagnitudes);
  if (magnitudes.some(({ minutes }) => minutes >= 60)) {
    return { error: 'invalid_minutes' };
  }
  if (magnitudes.some(({ seconds }) => seconds >= 60) || pair.some(hasThreeDigitSeconds)) {
    return { error: 'invalid_seconds' };
  }
  const [firstDeg, secondDeg] = pair.map(convertToSignedDegrees);
  const isLongitudeFirst = firstAxis === 'lon' || secondAxis === 'lat';
  return validateLocation(
    isLongitudeFirst ? { lat: secondDeg, lon: firstDeg } : { lat: firstDeg, lon: secondDeg },
  );
}
