import {
  SATELLITE_ELEMENTS_URL,
  type SatelliteDownloader,
} from '../../services/network/SatelliteDownloader';
import { fetchJsonText, HTTP_OK } from './httpRequests';

const DEFAULT_TIMEOUT_MS = 30_000;
const RATE_LIMIT_STATUSES = [403, 429];

export function createSatelliteDownloader(
  url = SATELLITE_ELEMENTS_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): SatelliteDownloader {
  return {
    async downloadElements() {
      const response = await fetchJsonText(url, timeoutMs);
      if ('failure' in response) {
        return { status: response.failure };
      }
      if (response.status === HTTP_OK) {
        return { status: 'downloaded', text: response.body };
      }
      return {
        status: RATE_LIMIT_STATUSES.includes(response.status) ? 'rate_limited' : 'http_error',
      };
    },
  };
}
