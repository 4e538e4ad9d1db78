import type { LatLon } from '../geodesy/LatLon';
import { combineOccurrences, CROSS_NOTATION_TOLERANCE_M } from './combineResults';
import { parseDegrees } from './degrees/parseDegrees';
import { extractMgrs } from './grids/extractMgrs';
import { extractPlusCodes } from './grids/extractPlusCodes';
import { extractUps, extractUtm } from './grids/extractUtm';
import type { LocationParseResult } from './LocationParseResult';
import { normalizeCoordinateText } from './normalizeCoordinateText';

/** Reads degrees, UTM, UPS, MGRS and Plus Codes from `text` that contains no link. */
export function parseCoordinateText(text: string, reference?: LatLon): LocationParseResult {
  const plusCodes = extractPlusCodes(normalizeCoordinateText(text), reference);
  const utm = extractUtm(plusCodes.remainingText);
  const ups = extractUps(utm.remainingText);
  const mgrs = extractMgrs(ups.remainingText);
  return combineOccurrences(
    [parseDegrees(mgrs.remainingText), utm.result, ups.result, mgrs.result, plusCodes.result],
    CROSS_NOTATION_TOLERANCE_M,
  );
}
