/** CelesTrak's group of about 150 bright objects, as OMM JSON. */
export const SATELLITE_ELEMENTS_URL =
  'https://celestrak.org/NORAD/elements/gp.php?GROUP=visual&FORMAT=json';

/**
 * - `unreachable`: the connection failed.
 * - `timeout`: no complete response within 30 s.
 * - `rate_limited`: HTTP 403 or 429. CelesTrak answers an early repeat with 403.
 * - `http_error`: any other error status.
 */
export type DownloadFailure = 'unreachable' | 'timeout' | 'rate_limited' | 'http_error';

export type DownloadResult =
  { readonly status: 'downloaded'; readonly text: string } | { readonly status: DownloadFailure };

export interface SatelliteDownloader {
  /** Sends one request, never retries and never rejects. The caller keeps to the rate policy. */
  downloadElements(): Promise<DownloadResult>;
}
