import type { LatLon } from '../../geodesy/LatLon';
import { type Extraction, extractMatches, MATCH_PLACEHOLDER } from '../extractMatches';
import type { LocationParseResult } from '../LocationParseResult';
import { decodePlusCode, decodeShortPlusCode, FULL_PREFIX_LENGTH } from './plusCode';

const DIGIT = '[23456789CFGHJMPQRVWX]';
const CODE_WITH_SUFFIX = String.raw`(?:${DIGIT}{2}){2,4}\+${DIGIT}{2,7}`;
const AREA_CODE = String.raw`${DIGIT}{4}(?:${DIGIT}{4}|${DIGIT}{2}00|0000)\+`;
const PLUS_CODE_PATTERN = new RegExp(
  String.raw`\b(?<!\d[.,])(?:${CODE_WITH_SUFFIX}|${AREA_CODE})(?![\w+])`,
  'gi',
);

const CODE_WITH_SPACE = new RegExp(`^(${DIGIT}{8}) (${DIGIT}{2,3})$`);

/** A number such as "25990000+" also has the syntax of an area code. */
const LOWER_BOUND_NUMBER = /^\d+\+$/;
const MAXIMUM_LOCALITY_LENGTH = 200;

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,;:.()'"-]+|[\s,;:.()'"-]+$/g, '');
}

/** The text after the code or, if there is none, before it. */
function findLocality({ 0: code, index, input }: RegExpExecArray): string {
  const textAfter = input.slice(index + code.length).slice(0, MAXIMUM_LOCALITY_LENGTH);
  const textBefore = input.slice(0, index).slice(-MAXIMUM_LOCALITY_LENGTH);
  const localities = [textAfter, textBefore.replace(/plus ?code/i, '')].map((text) =>
    trimPunctuation(text.replaceAll(MATCH_PLACEHOLDER, '')),
  );
  return localities.find((locality) => locality !== '') ?? '';
}

function parsePlusCodeMatch(
  match: RegExpExecArray,
  reference?: LatLon,
): LocationParseResult | null {
  const code = match[0].toUpperCase();
  if (LOWER_BOUND_NUMBER.test(code)) {
    return null;
  }
  if (code.indexOf('+') === FULL_PREFIX_LENGTH) {
    const location = decodePlusCode(code);
    return location && { location };
  }
  // The locality can be far from `reference`, and the short code repeats every 100 km or less.
  const locality = findLocality(match);
  if (locality !== '') {
    return { error: 'needs_geocoding', query: locality, shortPlusCode: code };
  }
  if (reference === undefined) {
    return { error: 'needs_reference', shortPlusCode: code };
  }
  const location = decodeShortPlusCode(code, reference);
  return location && { location };
}

/** Form decoding turns the unescaped `+` of a full code in a link into a space. */
export function restorePlusSign(decodedValue: string): string {
  return /[A-Z]/.test(decodedValue) ? decodedValue.replace(CODE_WITH_SPACE, '$1+$2') : decodedValue;
}

/** Extracts full and short Plus Codes from normalised `text`. */
export function extractPlusCodes(text: string, reference?: LatLon): Extraction {
  return extractMatches(text, PLUS_CODE_PATTERN, (match) => parsePlusCodeMatch(match, reference));
}
