import { MS_PER_DAY } from '../../core/units/time';
import type { EphemerisDownloader } from '../../services/network/EphemerisDownloader';
import { fetchBytes, HTTP_OK } from './httpRequests';

const DEFAULT_TIMEOUT_MS = 90_000;

function formatFileUrl(urlTemplate: string, unixTimeMs: number): string {
  const year = new Date(unixTimeMs).getUTCFullYear();
  const dayOfYear = Math.floor((unixTimeMs - Date.UTC(year, 0, 1)) / MS_PER_DAY) + 1;
  return urlTemplate
    .replaceAll('{year}', String(year))
    .replaceAll('{day}', String(dayOfYear).padStart(3, '0'));
}

export function createEphemerisDownloader(
  urlTemplate: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): EphemerisDownloader {
  return {
    async downloadNavigationFile(unixTimeMs) {
      const response = await fetchBytes(formatFileUrl(urlTemplate, unixTimeMs), timeoutMs);
      if ('failure' in response) {
        return { status: response.failure };
      }
      return response.status === HTTP_OK
        ? { status: 'downloaded', gzipBytes: new Uint8Array(response.body) }
        : { status: 'http_error' };
    },
  };
}
