import type { Language } from '../../core/locale/Language';
import { replaceUnpairedSurrogates } from '../../core/text/unicode';
import { type GeocodedPlace, type Geocoder, GeocoderError } from '../../services/network/Geocoder';
import {
  fetchJsonText,
  HTTP_NOT_FOUND,
  HTTP_OK,
  HTTP_TOO_MANY_REQUESTS,
  type HttpResponse,
} from './httpRequests';

const DEFAULT_TIMEOUT_MS = 8000;
/** About 10 cm. */
const COORDINATE_DECIMAL_COUNT = 6;

async function sendRequest(url: string, timeoutMs: number): Promise<HttpResponse> {
  const response = await fetchJsonText(url, timeoutMs);
  if ('failure' in response) {
    throw new GeocoderError(response.failure, response.message);
  }
  return response;
}

function parseBody({ status, body }: HttpResponse): unknown {
  if (status !== HTTP_OK) {
    const failure = status === HTTP_TOO_MANY_REQUESTS ? 'rate_limited' : 'http_error';
    throw new GeocoderError(failure, `The geocoder responded with HTTP ${status}`);
  }
  try {
    return JSON.parse(body);
  } catch {
    throw new GeocoderError('invalid_response', 'The geocoder response is not JSON');
  }
}

function isAngle(value: unknown, limitDeg: number): value is number {
  return typeof value === 'number' && Math.abs(value) <= limitDeg;
}

function parsePlace(value: unknown): GeocodedPlace {
  const { lat, lon, label } = (value ?? {}) as Record<string, unknown>;
  if (!isAngle(lat, 90) || !isAngle(lon, 180) || typeof label !== 'string' || !label.trim()) {
    throw new GeocoderError(
      'invalid_response',
      'A place must have lat in [-90, 90], lon in [-180, 180] and a non-empty label',
    );
  }
  return { lat, lon, label };
}

/** The client of the server in `server/`. `baseUrl` is the part of the URL before `/geocode`. */
export function createHttpGeocoder(baseUrl: string, timeoutMs = DEFAULT_TIMEOUT_MS): Geocoder {
  function requestRoute(route: string, query: string, language?: Language): Promise<HttpResponse> {
    const url = `${baseUrl.replace(/\/$/, '')}/geocode/${route}?${query}`;
    return sendRequest(language === undefined ? url : `${url}&lang=${language}`, timeoutMs);
  }

  return {
    async search(text, limit, language) {
      const query = `q=${encodeURIComponent(replaceUnpairedSurrogates(text))}&limit=${limit}`;
      const places = parseBody(await requestRoute('search', query, language));
      if (!Array.isArray(places)) {
        throw new GeocoderError('invalid_response', 'The search response is not an array');
      }
      return places.slice(0, limit).map(parsePlace);
    },

    async reverse(lat, lon, language) {
      const query = `lat=${lat.toFixed(COORDINATE_DECIMAL_COUNT)}&lon=${lon.toFixed(COORDINATE_DECIMAL_COUNT)}`;
      const response = await requestRoute('reverse', query, language);
      return response.status === HTTP_NOT_FOUND ? null : parsePlace(parseBody(response));
    },
  };
}
