import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { combineOccurrences, CROSS_NOTATION_TOLERANCE_M } from './combineResults';
import { parseDegrees } from './degrees/parseDegrees';
import { extractMgrs } from './grids/extractMgrs';
import { extractPlusCodes } from './grids/extractPlusCodes';
import { extractUps, extractUtm } from './grids/extractUtm';
import type { LocationParseResult } from './LocationParseResult';
import { normalizeCoordinateText } from './normalizeCoordinateText';

const LETTER_O = /(?<![a-z])o(?![a-z])/gi;

/** O is west in French and Spanish, and east in German and Dutch. */
function parseDegreesNear(text: string, reference: LatLon | undefined): LocationParseResult {
  const result = parseDegrees(text);
  const easternText = text.replace(LETTER_O, 'E');
  if (reference === undefined || easternText === text || 'error' in result) {
    return result;
  }
  const easternResult = parseDegrees(easternText);
  if ('error' in easternResult || easternResult.location.lon !== -result.location.lon) {
    return result;
  }
  const candidates = [easternResult.location, result.location];
  const [easternDistanceM, westernDistanceM] = candidates.map((candidate) =>
    computeSphericalDistanceM(reference, candidate),
  );
  return easternDistanceM < westernDistanceM ? { error: 'ambiguous', candidates } : result;
}

/** Reads degrees, UTM, UPS, MGRS and Plus Codes from `text` that contains no link. */
export function parseCoordinateText(text: string, reference?: LatLon): LocationParseResult {
  const plusCodes = extractPlusCodes(normalizeCoordinateText(text), reference);
  const utm = extractUtm(plusCodes.remainingText);
  const ups = extractUps(utm.remainingText);
  const mgrs = extractMgrs(ups.remainingText);
  const degreesResult = parseDegreesNear(mgrs.remainingText, reference);
  return combineOccurrences(
    [degreesResult, utm.result, ups.result, mgrs.result, plusCodes.result],
    CROSS_NOTATION_TOLERANCE_M,
  );
}
