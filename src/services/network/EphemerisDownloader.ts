export type EphemerisDownload =
  | { readonly status: 'downloaded'; readonly gzipBytes: Uint8Array }
  | { readonly status: 'unreachable' | 'timeout' | 'http_error' };

export interface EphemerisDownloader {
  /** Requests the RINEX navigation file of the UTC day of `unixTimeMs` once. Never rejects. */
  downloadNavigationFile(unixTimeMs: number): Promise<EphemerisDownload>;
}
