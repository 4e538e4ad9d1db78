import type { LatLon } from '../geodesy/LatLon';

export type Axis = 'lat' | 'lon';

export type ParsedLocation = LatLon & {
  /** Metres above mean sea level. */
  readonly alt?: number;
  readonly name?: string;
};

/** docs/formats/location-text.md states the condition of each code. */
export type LocationErrorCode =
  | 'out_of_range'
  | 'invalid_minutes'
  | 'invalid_seconds'
  | 'conflicting_hemisphere'
  | 'incomplete'
  | 'ambiguous'
  | 'invalid_grid_reference'
  | 'unsupported_crs'
  | 'needs_reference'
  | 'needs_geocoding'
  | 'needs_network'
  | 'no_location';

export interface LocationParseError {
  readonly error: LocationErrorCode;
  /** For `ambiguous`: the possible positions. */
  readonly candidates?: LatLon[];
  /** For `out_of_range`: the first axis that is outside its range. */
  readonly axis?: Axis;
  /** For `needs_geocoding`: the address, search text or locality to geocode. */
  readonly query?: string;
  /** A short Plus Code. Parse it again with a reference position, such as the geocoded `query`. */
  readonly shortPlusCode?: string;
}

export type LocationParseResult = { readonly location: ParsedLocation } | LocationParseError;
