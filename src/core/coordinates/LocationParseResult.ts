import type { LatLon } from '../geodesy/LatLon';

export type Axis = 'lat' | 'lon';

export interface LocationOffset {
  readonly origin: LatLon;
  readonly distanceM: number;
  readonly trueBearingDeg: number;
}

export type ParsedLocation = LatLon & {
  /** Metres above mean sea level. */
  readonly alt?: number;
  readonly name?: string;
  /** The position is the centre of a link's viewport, not a marked place. */
  readonly isMapCenter?: boolean;
  /** The position is projected from the coordinates in the text. */
  readonly offset?: LocationOffset;
};

/** docs/formats/location-text.md states the condition of each code. */
export type LocationErrorCode =
  | 'out_of_range'
  | 'invalid_minutes'
  | 'invalid_seconds'
  | 'conflicting_hemisphere'
  | 'incomplete'
  | 'ambiguous'
  | 'unconfirmed'
  | 'invalid_offset'
  | 'invalid_grid_reference'
  | 'unsupported_crs'
  | 'needs_reference'
  | 'needs_geocoding'
  | 'needs_network'
  | 'no_location';

export interface LocationParseError {
  readonly error: LocationErrorCode;
  /** For `ambiguous`: the possible positions. */
  readonly candidates?: ParsedLocation[];
  /** For `out_of_range`: the first axis that is outside its range. */
  readonly axis?: Axis;
  /** For `needs_geocoding`: the address, search text or locality to geocode. */
  readonly query?: string;
  /** A position in the text that may not be the intended one, so only the user can select it. */
  readonly suggestion?: ParsedLocation;
  /** A short Plus Code with any offset. Parse it again with a reference, such as the geocoded `query`. */
  readonly shortPlusCode?: string;
}

export type LocationParseResult = { readonly location: ParsedLocation } | LocationParseError;

/** Checks the range of both axes. A value is never wrapped or swapped; NaN is out of range. */
export function validateLocation(location: ParsedLocation): LocationParseResult {
  if (!(Math.abs(location.lat) <= 90)) {
    return { error: 'out_of_range', axis: 'lat' };
  }
  if (!(Math.abs(location.lon) <= 180)) {
    return { error: 'out_of_range', axis: 'lon' };
  }
  // Adding 0 turns -0 into 0.
  return { location: { ...location, lat: location.lat + 0, lon: location.lon + 0 } };
}
