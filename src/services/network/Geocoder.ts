import { CodedError } from '../../core/errors/CodedError';
import type { LatLon } from '../../core/geodesy/LatLon';
import type { Language } from '../../core/locale/Language';

/** In UTF-16 code units. Callers do not send a longer `text` to `search`. */
export const MAXIMUM_GEOCODER_QUERY_LENGTH = 200;

export interface GeocodedPlace extends LatLon {
  /** From the most to the least specific part, such as "Clock Tower, Westminster, London". */
  readonly label: string;
}

/**
 * - `timeout`: no complete response within 8 s.
 * - `rate_limited`: HTTP 429.
 * - `unreachable`: the connection failed.
 * - `http_error`: any other error status.
 * - `invalid_response`: the body has another shape, as the page of a captive portal does.
 */
export type GeocoderFailure =
  'timeout' | 'rate_limited' | 'unreachable' | 'http_error' | 'invalid_response';

export class GeocoderError extends CodedError<GeocoderFailure> {}

/** Both methods reject only with a `GeocoderError`. `language` is that of the labels. */
export interface Geocoder {
  /** At most `limit` places, best match first. */
  search(text: string, limit: number, language?: Language): Promise<GeocodedPlace[]>;
  /** The nearest place, or null when the index has none. */
  reverse(lat: number, lon: number, language?: Language): Promise<GeocodedPlace | null>;
}
