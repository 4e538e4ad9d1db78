import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LocationErrorCode, LocationParseResult, ParsedLocation } from './LocationParseResult';

/** Design decision: two positions within 2 m are one position with different rounding. */
const DUPLICATE_TOLERANCE_M = 2;
/** Different notations round differently: whole seconds are up to 22 m from the exact position. */
export const CROSS_NOTATION_TOLERANCE_M = 25;

/** The errors which mean that the text does contain a position, but an invalid one. */
const INVALID_POSITION_ERRORS: readonly LocationErrorCode[] = [
  'unsupported_crs',
  'conflicting_hemisphere',
  'invalid_minutes',
  'invalid_seconds',
  'out_of_range',
];

/** Most specific first. */
const ERROR_PRECEDENCE: readonly LocationErrorCode[] = [
  ...INVALID_POSITION_ERRORS,
  'needs_geocoding',
  'needs_reference',
  'needs_network',
  'unconfirmed',
  'invalid_grid_reference',
  'incomplete',
];

function findError(
  results: readonly LocationParseResult[],
  codes: readonly LocationErrorCode[],
): LocationParseResult | undefined {
  return codes
    .map((code) => results.find((result) => 'error' in result && result.error === code))
    .find((result) => result !== undefined);
}

function listLocations(result: LocationParseResult): readonly ParsedLocation[] {
  return 'location' in result ? [result.location] : (result.candidates ?? []);
}

/** Keeps the first position of each group of duplicates, with any `alt` and `name` of the rest. */
function mergeDuplicates(
  locations: readonly ParsedLocation[],
  toleranceM: number,
): ParsedLocation[] {
  const distinctLocations: ParsedLocation[] = [];
  for (const location of locations) {
    const index = distinctLocations.findIndex(
      (other) => computeSphericalDistanceM(location, other) <= toleranceM,
    );
    if (index < 0) {
      distinctLocations.push(location);
    } else {
      const { isMapCenter, ...fields } = { ...location, ...distinctLocations[index] };
      const areBothMapCenters = location.isMapCenter && distinctLocations[index].isMapCenter;
      distinctLocations[index] = areBothMapCenters ? { ...fields, isMapCenter } : fields;
    }
  }
  return distinctLocations;
}

/** Combines alternative interpretations of the same characters. Invalid ones are discarded. */
export function combineInterpretations(
  results: readonly LocationParseResult[],
  toleranceM = DUPLICATE_TOLERANCE_M,
): LocationParseResult {
  const locations = mergeDuplicates(results.flatMap(listLocations), toleranceM);
  if (locations.length > 1) {
    return { error: 'ambiguous', candidates: locations.map(({ lat, lon }) => ({ lat, lon })) };
  }
  if (locations.length === 1) {
    return { location: locations[0] };
  }
  return findError(results, ERROR_PRECEDENCE) ?? { error: 'no_location' };
}

/** Combines separate parts of one text. An invalid position may be the intended one, so it fails. */
export function combineOccurrences(
  results: readonly LocationParseResult[],
  toleranceM = DUPLICATE_TOLERANCE_M,
): LocationParseResult {
  return findError(results, INVALID_POSITION_ERRORS) ?? combineInterpretations(results, toleranceM);
}

/** Has no effect on an error or with a blank `name`. */
export function attachName(
  result: LocationParseResult,
  name: string | undefined,
): LocationParseResult {
  const trimmedName = name?.trim();
  return 'location' in result && trimmedName
    ? { location: { ...result.location, name: trimmedName } }
    : result;
}

/**
 * Combines what a link names (`subject`, undefined for nothing) with the centre of its `viewport`.
 * The viewport of a search or an object can be anywhere, so it is never that subject's position.
 */
export function combineWithViewport(
  subject: LocationParseResult | undefined,
  viewport: LocationParseResult = { error: 'no_location' },
): LocationParseResult {
  if ('error' in viewport) {
    return subject ?? viewport;
  }
  const center = { ...viewport.location, isMapCenter: true };
  if (subject === undefined) {
    return { location: center };
  }
  const needsLookup =
    'error' in subject &&
    (subject.error === 'needs_geocoding' || subject.error === 'needs_network');
  return needsLookup ? { ...subject, suggestion: center } : subject;
}
