import { CodedError } from '../../core/errors/CodedError';

/**
 * - `unreachable`: the connection failed or timed out.
 * - `rate_limited`: HTTP 429.
 * - `http_error`: any other error status.
 */
export type TileFailure = 'unreachable' | 'rate_limited' | 'http_error';

export class TileError extends CodedError<TileFailure> {}

export interface TileDownloader {
  /**
   * Resolves to the decompressed body, or to null for HTTP 404. It repeats a failed request twice,
   * and then rejects with a `TileError`.
   */
  downloadTile(url: string, signal: AbortSignal): Promise<Uint8Array | null>;
}
