import { attachName, combineInterpretations, combineWithViewport } from '../combineResults';
import { type LocationParseResult, validateLocation } from '../LocationParseResult';
import { normalizeCoordinateText } from '../normalizeCoordinateText';
import { parseCoordinateText } from '../parseCoordinateText';
import { isSearchText, parsePlaceQuery, splitLabel } from './parsePlaceQuery';
import { decodePercentEncoding, parseParameters } from './splitLink';

const NUMBER = String.raw`([+-]?\d+(?:\.\d+)?(?:e-\d+)?)`;
const COORDINATES = new RegExp(`^${NUMBER}, ?${NUMBER}(?:, ?${NUMBER})?$`, 'i');
const CRS_PARAMETER = /;crs=([^;]*)/i;

function parsePath(path: string): LocationParseResult {
  // A semicolon before a digit separates the two values of a vCard; before a letter, a parameter.
  const { coordinateText, label } = splitLabel(path.split(/;[a-z]/i)[0]);
  const match = COORDINATES.exec(normalizeCoordinateText(coordinateText));
  if (match === null) {
    // Some apps format the numbers in the user's locale: "geo:48,8584,2,2945".
    return attachName(parseCoordinateText(coordinateText), label);
  }
  const [lat, lon, alt] = match.slice(1).map(Number);
  const location = Number.isFinite(alt) ? { lat, lon, alt } : { lat, lon };
  return attachName(validateLocation(location), label);
}

/** Parses an RFC 5870 URI, with Android's `?q=` extension. */
export function parseGeoUri(uri: string): LocationParseResult {
  const [encodedPath] = uri.replace(/^geo:\/{0,2}/i, '').split(/[?#&]/);
  // A plus sign is a space only in the label.
  const path = decodePercentEncoding(
    encodedPath.replace(/\(.*/, (label) => label.replaceAll('+', ' ')),
  );
  const crs = CRS_PARAMETER.exec(path)?.[1] ?? 'wgs84';
  if (crs.toLowerCase() !== 'wgs84') {
    return { error: 'unsupported_crs' };
  }
  const pathResult = parsePath(path);
  const query = parseParameters(uri).get('q');
  if (query === undefined) {
    return pathResult;
  }
  const queryResult = parsePlaceQuery(query);
  if (isSearchText(queryResult)) {
    // With a query, an empty path or "0,0" means that the position is unknown.
    return /^[0.,]*$/.test(path) ? queryResult : combineWithViewport(queryResult, pathResult);
  }
  // The query is the pin and the path is the viewport. When they agree, the path adds its altitude.
  const mergedResult = combineInterpretations([queryResult, pathResult]);
  return 'location' in queryResult && 'location' in mergedResult ? mergedResult : queryResult;
}
