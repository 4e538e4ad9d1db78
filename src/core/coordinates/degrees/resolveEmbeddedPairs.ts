import { combineInterpretations, combineOccurrences } from '../combineResults';
import type { LocationParseResult } from '../LocationParseResult';
import { type AnglePair, resolveAnglePair } from './anglePairs';
import { type Angle, countFractionDigits, hasDegreeMark } from './findAngles';

const DEGREES_WITH_AT_MOST_THREE_DIGITS = /^[+-]?\d{1,3}(?!\d)/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;

function isMarkedAsCoordinate(angle: Angle): boolean {
  const hasMinutes = angle.components.length > 1;
  if (angle.hemisphere !== undefined) {
    return hasMinutes || hasDegreeMark(angle) || countFractionDigits(angle) > 0;
  }
  return angle.label !== undefined || (hasMinutes && hasDegreeMark(angle));
}

/** Rejects two fraction digits (a price or a time) and three after a comma (a thousands group). */
function hasCoordinatePrecision(pair: AnglePair): boolean {
  const digitCounts = pair.map(countFractionDigits);
  const hasDecimalPoints = pair.every(({ components }) => components.join('').includes('.'));
  return (
    (Math.min(...digitCounts) >= 1 && Math.max(...digitCounts) >= 4) ||
    (Math.min(...digitCounts) >= 3 && hasDecimalPoints)
  );
}

/** Whether both angles have the same kinds of marker, and a coordinate's markers or precision. */
function isRecognizable(pair: AnglePair): boolean {
  const [first, second] = pair;
  return (
    (first.hemisphere === undefined) === (second.hemisphere === undefined) &&
    (first.label === undefined) === (second.label === undefined) &&
    pair.every(({ components }) => DEGREES_WITH_AT_MOST_THREE_DIGITS.test(components[0])) &&
    (pair.every(isMarkedAsCoordinate) || hasCoordinatePrecision(pair))
  );
}

/** "1.250, 2.500" is also two quantities with a thousands separator. */
function hasThousandsSyntax(pair: AnglePair): boolean {
  return pair.every(
    (angle) =>
      !isMarkedAsCoordinate(angle) &&
      !hasDegreeMark(angle) &&
      GROUPED_THOUSANDS.test(angle.components.join(' ')),
  );
}

function containsPair(outer: AnglePair, inner: AnglePair): boolean {
  return outer[0].startIndex <= inner[0].startIndex && outer[1].endIndex >= inner[1].endIndex;
}

function removeNestedPairs(pairs: readonly AnglePair[]): AnglePair[] {
  return pairs.filter(
    (pair) => !pairs.some((other) => containsPair(other, pair) && !containsPair(pair, other)),
  );
}

function hasEqualComponentCounts([first, second]: AnglePair): boolean {
  return first.components.length === second.components.length;
}

function hasCommonNumber(pair: AnglePair, other: AnglePair): boolean {
  return pair.some((angle) => other.some(({ numberIndex }) => numberIndex === angle.numberIndex));
}

/** In a compass app's "90° E 37°20′N 122°01′W", removes the pair of the heading and the latitude. */
function removeMismatchedPairs(pairs: readonly AnglePair[]): AnglePair[] {
  const matchedPairs = pairs.filter(hasEqualComponentCounts);
  return pairs.filter(
    (pair) =>
      matchedPairs.includes(pair) || !matchedPairs.some((other) => hasCommonNumber(pair, other)),
  );
}

/** In the list "a, b, c, d", removes the pair (b, c). In "a, b, c", both pairs remain. */
function removeBridgingPairs(pairs: readonly AnglePair[]): AnglePair[] {
  const keptPairs: AnglePair[] = [];
  for (const pair of pairs) {
    const overlapsPrevious = keptPairs.some(
      (keptPair) => keptPair[1].numberIndex === pair[0].numberIndex,
    );
    const overlapsNext = pairs.some((next) => next[0].numberIndex === pair[1].numberIndex);
    if (!overlapsPrevious || !overlapsNext) {
      keptPairs.push(pair);
    }
  }
  return keptPairs;
}

/**
 * Resolves the coordinates among all the `pairs` of a longer text. A single adjacent marker, as in
 * "48.8584, 2.2945 west gate", may be prose, so the pair is interpreted with and without it.
 */
export function resolveEmbeddedPairs(pairs: readonly AnglePair[]): LocationParseResult {
  const outermostPairs = removeNestedPairs(pairs.filter(isRecognizable));
  const recognizedPairs = removeBridgingPairs(removeMismatchedPairs(outermostPairs));
  // Pairs that start at the same number differ in their markers and are one occurrence.
  const numberIndices = new Set(recognizedPairs.map(([first]) => first.numberIndex));
  const result = combineOccurrences(
    Array.from(numberIndices, (numberIndex) => {
      const interpretations = recognizedPairs
        .filter(([first]) => first.numberIndex === numberIndex)
        .flatMap((recognizedPair) => pairs.filter((pair) => containsPair(pair, recognizedPair)));
      return combineInterpretations(interpretations.map(resolveAnglePair));
    }),
  );
  if (!recognizedPairs.every(hasThousandsSyntax)) {
    return result;
  }
  if ('location' in result) {
    return { error: 'unconfirmed', suggestion: result.location };
  }
  return result.error === 'ambiguous' ? result : { error: 'no_location' };
}
