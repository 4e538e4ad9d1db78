import type { LocationParseResult, ParsedLocation } from './LocationParseResult';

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
