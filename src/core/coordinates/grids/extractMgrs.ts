import { type Extraction, extractMatches } from '../extractMatches';
import type { LocationParseResult } from '../LocationParseResult';
import { convertFromMgrs } from './mgrs';
import { POLAR_ZONE } from './utm';

/** Groups: zone (absent in UPS), band, square, then two groups of digits or one joined group. */
const MGRS_PATTERN =
  /\b(?<!\d[.,:])(?:(\d{1,2}) ?)?([a-z]) ?([a-z]{2}) ?(\d{5}\.\d{1,3} \d{5}\.\d{1,3}|\d{1,7},? \d{1,7}|\d{1,14})\b(?![.,:]\d| ?°)/gi;

/** "10 JAN 2027" and "1 LAT 48" also match the syntax of a reference. */
const DATE_OR_LABEL =
  /^\d+ ?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|ene|abr|avr|lat|lon|lng) ?(?:19|20)?\d\d\b/i;

const MINIMUM_EMBEDDED_DIGIT_COUNT = 6;

/** Three letters and a number also occur in addresses, flight numbers and product codes. */
function isOrdinaryText(match: RegExpExecArray): boolean {
  const [matchedText, zoneText, bandLetter, squareLetters, digitText] = match;
  const letters = bandLetter + squareLetters;
  const isWholeText = matchedText === match.input.replace(/^(?:mgrs|usng)[ :]*/i, '');
  if (zoneText === undefined) {
    const polarDigits = isWholeText ? /^\d{5} ?\d{5}$/ : /^\d{5} \d{5}$/;
    return !/^[ABYZ][A-Z]{2}$/.test(letters) || !polarDigits.test(digitText.replace(/\.\d+/g, ''));
  }
  const isCapitalizedWord = /[A-Z][a-z]{2}/.test(matchedText);
  const isShort = splitDigits(digitText).join('').length < MINIMUM_EMBEDDED_DIGIT_COUNT;
  return isCapitalizedWord || DATE_OR_LABEL.test(matchedText) || (isShort && !isWholeText);
}

function splitDigits(digitText: string): string[] {
  const halfLength = Math.floor(digitText.length / 2);
  return digitText.includes(' ')
    ? digitText.split(/,? /)
    : [digitText.slice(0, halfLength), digitText.slice(halfLength)];
}

function parseMgrsMatch(match: RegExpExecArray): LocationParseResult | null {
  if (isOrdinaryText(match)) {
    return null;
  }
  const [, zoneText, bandLetter, squareLetters, digitText] = match;
  const [eastingDigits, northingDigits] = splitDigits(digitText);
  const location = convertFromMgrs({
    zone: zoneText === undefined ? POLAR_ZONE : Number(zoneText),
    bandLetter: bandLetter.toUpperCase(),
    squareLetters: squareLetters.toUpperCase(),
    eastingDigits,
    northingDigits,
  });
  return location === null ? { error: 'invalid_grid_reference' } : { location };
}

/** Extracts "31U DQ 48252 11954", with or without spaces, from normalised `text`. */
export function extractMgrs(text: string): Extraction {
  return extractMatches(text, MGRS_PATTERN, parseMgrsMatch);
}
