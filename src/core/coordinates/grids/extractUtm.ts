import { combineInterpretations } from '../combineResults';
import { HEMISPHERE_WORDS } from '../degrees/vocabulary';
import { type Extraction, extractMatches } from '../extractMatches';
import type { LocationParseResult } from '../LocationParseResult';
import { applyReplacements } from '../normalizeCoordinateText';
import {
  convertFromUtm,
  isInBand,
  isNorthernBand,
  isPolarBand,
  NORTH_LIMIT_DEG,
  POLAR_ZONE,
  SOUTH_FALSE_NORTHING_M,
  SOUTH_LIMIT_DEG,
  type UtmCoordinates,
  ZONE_COUNT,
} from './utm';

type GridPoint = Omit<UtmCoordinates, 'isNorth'>;

const INVALID_GRID_RESULT: LocationParseResult = { error: 'invalid_grid_reference' };

/** UTM and UPS overlap by 30′. The same margin admits a rounded value at the edge of a band. */
const BAND_MARGIN_DEG = 0.5;
const MINIMUM_EASTING_M = 100_000;
const MAXIMUM_EASTING_M = 900_000;

const ZONE = String.raw`\b(?<!\d[.,])(\d{1,2}) ?([a-z]|north|south|nord|sud|norte|sur)`;
const GAP = String.raw`[\s,;:/]`;
const FRACTION = String.raw`(?:\.\d+|,\d{1,3})?(?!\d)`;
const EASTING = String.raw`(?:(?:e|x|east(?:ing)?|este?)[ :=]{0,3})?(\d{5,7}${FRACTION})(?: ?m)?(?: ?e)?`;
const NORTHING = String.raw`(?:(?:n|y|north(?:ing)?|nord|norte)[ :=]{0,3})?(?!\d(?:[ ,.]\d{3}){2})(\d{1,9}${FRACTION})`;
const UTM_PATTERN = new RegExp(`${ZONE}${GAP}{0,3}${EASTING}${GAP}{1,3}${NORTHING}`, 'gi');

/** Rewrites into the order and digits of `UTM_PATTERN`. Applied in order. */
const UTM_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  // Grouped digits: "448,252 5,411,955", "X: 448.252 Y: 5.411.955".
  [/\b(\d{3})[ ,.]?(\d{3})(\D{1,12}\d)([ ,.])(\d{3})\4(\d{3})(?!\d)/g, '$1$2$3$5$6'],
  // Northing first: "5411955N 448252E".
  [/\b(\d{7}(?:\.\d+)? ?m? ?N)[\s,;]+(\d{6,7}(?:\.\d+)? ?m? ?E)\b/g, '$2 $1'],
  // Zone last: "448252 5411955 31U".
  [/^(\d{6,7}(?:\.\d+)?[ ,mE]+\d{7}(?:\.\d+)?)[ ,mN]+(\d\d?[C-X])$/gm, '$2 $1'],
];

const UPS_PATTERN = /\b([ABYZ]) (\d{6,7}(?:\.\d+)?)(?: ?mE)?,? (\d{6,7}(?:\.\d+)?)(?!\d)/g;

function resolveInBand(
  point: GridPoint,
  bandLetter: string,
  marginDeg: number,
): LocationParseResult {
  const location = convertFromUtm({ ...point, isNorth: isNorthernBand(bandLetter) });
  return isInBand(location.lat, bandLetter, marginDeg) ? { location } : INVALID_GRID_RESULT;
}

function resolveInHemisphere(point: GridPoint, isNorth: boolean): LocationParseResult {
  const location = convertFromUtm({ ...point, isNorth });
  const isInGrid =
    location.lat >= SOUTH_LIMIT_DEG - BAND_MARGIN_DEG &&
    location.lat <= NORTH_LIMIT_DEG + BAND_MARGIN_DEG;
  return isInGrid ? { location } : INVALID_GRID_RESULT;
}

function isInZoneRange({ zone, eastingM, northingM }: GridPoint): boolean {
  const isEastingValid = eastingM >= MINIMUM_EASTING_M && eastingM <= MAXIMUM_EASTING_M;
  return zone >= 1 && zone <= ZONE_COUNT && isEastingValid && northingM <= SOUTH_FALSE_NORTHING_M;
}

function parseUtmMatch(match: RegExpExecArray): LocationParseResult {
  const [, zoneText, designator, eastingText, northingText] = match;
  const point = {
    zone: Number(zoneText),
    eastingM: Number(eastingText.replace(',', '.')),
    northingM: Number(northingText.replace(',', '.')),
  };
  const letter = designator.toUpperCase();
  if (!isInZoneRange(point) || isPolarBand(letter)) {
    return INVALID_GRID_RESULT;
  }
  // Band N is in the northern hemisphere, so both meanings of N agree. Band S is also northern.
  if (letter === 'N' || designator.length > 1) {
    return resolveInHemisphere(point, HEMISPHERE_WORDS.get(designator.toLowerCase()) === 'N');
  }
  if (letter === 'S') {
    return combineInterpretations([
      resolveInBand(point, 'S', 0),
      resolveInHemisphere(point, false),
    ]);
  }
  return resolveInBand(point, letter, BAND_MARGIN_DEG);
}

/** Extracts "31U 448252 5411955" and its variants from normalised `text`. */
export function extractUtm(text: string): Extraction {
  const rewrittenText = applyReplacements(text, UTM_REPLACEMENTS);
  // The other notations need the original digits of a text without UTM.
  const hasUtm = rewrittenText.search(UTM_PATTERN) !== -1;
  return extractMatches(hasUtm ? rewrittenText : text, UTM_PATTERN, parseUtmMatch);
}

/** Extracts polar coordinates such as "Z 2106113 1398202" from normalised `text`. */
export function extractUps(text: string): Extraction {
  return extractMatches(text, UPS_PATTERN, ([, bandLetter, easting, northing]) => {
    const point = { zone: POLAR_ZONE, eastingM: Number(easting), northingM: Number(northing) };
    return resolveInBand(point, bandLetter, BAND_MARGIN_DEG);
  });
}
