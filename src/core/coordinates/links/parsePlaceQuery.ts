import { attachName } from '../combineResults';
import { restorePlusSign } from '../grids/extractPlusCodes';
import type { LocationErrorCode, LocationParseResult } from '../LocationParseResult';
import { parseCoordinateText } from '../parseCoordinateText';

/** "48.85,2.29(Name)". The closing parenthesis is absent from a truncated link. */
const TRAILING_LABEL = /^([^(]+)\(([^]*?)\)?$/;
/** "Name@48.85,2.29". */
const LEADING_LABEL = /^([^@]*)@([-+\d., ]+)$/;

/** The errors that parsing an address gives, because of its street number or postcode. */
const ADDRESS_ERRORS: readonly LocationErrorCode[] = [
  'no_location',
  'incomplete',
  'unconfirmed',
  'invalid_grid_reference',
];

export function splitLabel(query: string): { coordinateText: string; label?: string } {
  const trailingMatch = TRAILING_LABEL.exec(query);
  const leadingMatch = LEADING_LABEL.exec(query);
  if (leadingMatch !== null) {
    return { coordinateText: leadingMatch[2], label: leadingMatch[1] };
  }
  if (trailingMatch !== null) {
    return { coordinateText: trailingMatch[1], label: trailingMatch[2] };
  }
  return { coordinateText: query };
}

/** Parses a decoded link value that holds either coordinates, with any label, or search text. */
export function parsePlaceQuery(query: string): LocationParseResult {
  const { coordinateText, label } = splitLabel(query);
  const result = parseCoordinateText(restorePlusSign(coordinateText));
  return 'error' in result && ADDRESS_ERRORS.includes(result.error)
    ? { error: 'needs_geocoding', query }
    : attachName(result, label);
}

/** Whether `result` comes from search text that has no coordinates and no Plus Code. */
export function isSearchText(result: LocationParseResult): boolean {
  return (
    'error' in result && result.error === 'needs_geocoding' && result.shortPlusCode === undefined
  );
}
