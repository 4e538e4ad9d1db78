import { createTileDownloader } from '../../../src/native/network/createTileDownloader';
import type { TileDownloader } from '../../../src/services/network/TileDownloader';
import type { Simulator } from '../../simulator/Simulator';

/** Real timers drive the retries, so their delays are shorter than the phone's. */
const TIMING = { timeoutMs: 30_000, retryDelaysMs: [10, 40] };

/** The phone's downloader behind the simulated network. A browser sends its own User-Agent. */
export function createFakeTileDownloader(simulator: Simulator): TileDownloader {
  return createTileDownloader(async (url, { signal }) => {
    if (!simulator.getNetworkState().isOnline) {
      throw new TypeError('Network request failed');
    }
    return fetch(url, { signal, referrerPolicy: 'no-referrer' });
  }, TIMING);
}
