import { combineInterpretations, combineOccurrences } from '../combineResults';
import { type LocationParseResult, validateLocation } from '../LocationParseResult';
import { findAnglePairs, resolveAnglePair } from './anglePairs';
import { type Angle, findAngles, hasAxisMarker, hasDegreeMark } from './findAngles';
import { resolveEmbeddedPairs } from './resolveEmbeddedPairs';
import { rewriteNotations } from './rewriteNotations';
import { tokenizeText } from './tokenizeText';

/** Bounds the quadratic time of comparing overlapping pairs. Longer lists are imported as files. */
const MAXIMUM_NUMBER_COUNT = 200;

const PAIR_WITH_ALTITUDE = /^(-?\d+\.\d+), ?(-?\d+\.\d+), ?(-?\d{1,5}(?:\.\d{1,3})?)(?: ?m)?$/;

/** "48,8584" is one value. "48,85" is a pair, because that is its only complete interpretation. */
const SINGLE_DECIMAL_COMMA_VALUE = /^[+-]?\d{1,3},(?!1[0-7]\d$|180$)\d{3,}$/;

/** A letter in place of 0 or 1, which would truncate the fraction: "-0.12O63". */
const MISTYPED_FRACTION = /\d\.\d*[OoIl]+\d+(?![\d.°])/;

/** A dash that is either a minus sign or punctuation. */
const AMBIGUOUS_DASH = new RegExp(
  [
    // Detached from its number: "- 33.8, 151.2", "48.8 - 2.2", "Location:- 12.9", "Lat - 12.9".
    String.raw`(?<=^|[\d°'":] ?|\b(?:lat|lon|lng)[a-z]{0,6}\.? ?)- (?=\d)`,
    // Attached to the preceding text, exponents aside: "48.8-2.2", "Camp-33.8, 151.2".
    String.raw`-(?=\d)(?<=(?:[.,]\d{1,20}|[a-z°]|\d['"])-)(?<!\de-)`,
  ].join('|'),
  'gim',
);
/** "E-87.6". In "48.8N-2.2E", the hemispheres are suffixes and the dash separates the values. */
const DASH_AFTER_HEMISPHERE_PREFIX =
  /(?<![a-z])(?:[ne]|north|nord|norte|east|este?|oo?st):?- ?\d(?![\d.,°'" ]*[nsewo]\b(?! ?-?\d))/i;
/** ISO 6709 signs both values and has no separator. */
const ISO_6709_PAIR = /^[+-][\d.]+[+-][\d.]+\/?$/;

/** Whether exactly one number of a longer text is marked as a coordinate. */
function hasUnpairedCoordinate(angles: readonly Angle[]): boolean {
  const markedAngles = angles.filter(
    (angle) => hasAxisMarker(angle) && (hasDegreeMark(angle) || angle.label !== undefined),
  );
  return new Set(markedAngles.map(({ numberIndex }) => numberIndex)).size === 1;
}

function parseAnglePairs(text: string): LocationParseResult {
  const tokens = tokenizeText(text);
  if (tokens.filter(({ kind }) => kind === 'number').length > MAXIMUM_NUMBER_COUNT) {
    return { error: 'no_location' };
  }
  const spansText = (first: Angle, last: Angle): boolean =>
    first.startIndex === 0 && last.endIndex === tokens.length;

  const angles = findAngles(tokens);
  const singleAngle = angles.find((angle) => spansText(angle, angle));
  // "N 47° 33.454" is one latitude, although it also splits into two angles.
  if (singleAngle !== undefined && (singleAngle.hemisphere || hasDegreeMark(singleAngle))) {
    return { error: 'incomplete' };
  }

  const pairs = findAnglePairs(tokens, angles);
  const wholeTextPairs = pairs.filter(([first, second]) => spansText(first, second));
  if (wholeTextPairs.length > 0) {
    return combineInterpretations(wholeTextPairs.map(resolveAnglePair));
  }

  const result = resolveEmbeddedPairs(pairs);
  const hasNoPair = 'error' in result && result.error === 'no_location';
  const hasOneCoordinate = singleAngle !== undefined || hasUnpairedCoordinate(angles);
  return hasNoPair && hasOneCoordinate ? { error: 'incomplete' } : result;
}

/** Reads decimal degrees, DDM or DMS from normalised `text`, alone or inside prose. */
export function parseDegrees(text: string): LocationParseResult {
  const altitudeMatch = PAIR_WITH_ALTITUDE.exec(text);
  if (altitudeMatch !== null) {
    const [lat, lon, alt] = altitudeMatch.slice(1).map(Number);
    return validateLocation({ lat, lon, alt });
  }
  if (SINGLE_DECIMAL_COMMA_VALUE.test(text)) {
    return { error: 'incomplete' };
  }
  const rewrittenText = rewriteNotations(text);
  if (MISTYPED_FRACTION.test(rewrittenText)) {
    return { error: 'no_location' };
  }
  const dashReplacements = ISO_6709_PAIR.test(text) ? [' -'] : [' -', ' '];
  const variants = new Set(
    dashReplacements.map((replacement) => rewrittenText.replace(AMBIGUOUS_DASH, replacement)),
  );
  const results = Array.from(variants, parseAnglePairs);
  // The signed interpretation conflicts with the hemisphere. Discarding it would drop the sign.
  return DASH_AFTER_HEMISPHERE_PREFIX.test(rewrittenText)
    ? combineOccurrences(results)
    : combineInterpretations(results);
}
