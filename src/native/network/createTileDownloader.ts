import { getErrorMessage } from '../../core/errors/getErrorMessage';
import { type TileDownloader, TileError } from '../../services/network/TileDownloader';
import { HTTP_NOT_FOUND, HTTP_TOO_MANY_REQUESTS } from './httpRequests';

/** OpenFreeMap's terms require a User-Agent that identifies the app. */
const USER_AGENT = 'OfflineNavigationToolkit/1.0 (org.offlinenavigation.toolkit)';
const DEFAULT_TIMING = { timeoutMs: 30_000, retryDelaysMs: [1000, 4000] };
/** A longer `Retry-After` fails the request instead of delaying it. */
const MAXIMUM_RETRY_AFTER_MS = 30_000;

type FetchFunction = (url: string, options: RequestInit) => Promise<Response>;
type Attempt =
  | { readonly bytes: Uint8Array | null }
  | { readonly error: TileError; readonly retryAfterMs: number };

async function readResponse(response: Response): Promise<Attempt> {
  const { ok, status, headers } = response;
  if (ok) {
    return { bytes: new Uint8Array(await response.arrayBuffer()) };
  }
  if (status === HTTP_NOT_FOUND) {
    return { bytes: null };
  }
  const code = status === HTTP_TOO_MANY_REQUESTS ? 'rate_limited' : 'http_error';
  return {
    error: new TileError(code, `The tile server answered with status ${status}`),
    retryAfterMs: 1000 * (Number(headers.get('Retry-After')) || 0),
  };
}

export function createTileDownloader(
  fetchUrl: FetchFunction,
  { timeoutMs, retryDelaysMs } = DEFAULT_TIMING,
): TileDownloader {
  async function requestTile(url: string, signal: AbortSignal): Promise<Attempt> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal.addEventListener('abort', abortRequest);
    try {
      const headers = { 'User-Agent': USER_AGENT };
      return await readResponse(
        await fetchUrl(url, { headers, credentials: 'omit', signal: controller.signal }),
      );
    } catch (error) {
      const message = `The tile request failed: ${getErrorMessage(error)}`;
      return { error: new TileError('unreachable', message), retryAfterMs: 0 };
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', abortRequest);
    }
  }

  return {
    async downloadTile(url, signal) {
      for (let retryCount = 0; !signal.aborted; retryCount++) {
        const attempt = await requestTile(url, signal);
        if ('bytes' in attempt) {
          return attempt.bytes;
        }
        if (
          signal.aborted ||
          retryCount === retryDelaysMs.length ||
          attempt.retryAfterMs > MAXIMUM_RETRY_AFTER_MS
        ) {
          throw attempt.error;
        }
        await waitForDelay(Math.max(retryDelaysMs[retryCount], attempt.retryAfterMs), signal);
      }
      throw new TileError('unreachable', 'signal was aborted');
    },
  };
}

/** Resolves early when `signal` is aborted. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    signal.addEventListener('abort', endDelay);

    function endDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}
