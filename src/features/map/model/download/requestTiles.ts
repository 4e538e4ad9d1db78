import { CodedError } from '../../../../core/errors/CodedError';
import type { OnlineMapSource } from '../../../../core/map/style/createMapStyle';
import {
  DOWNLOAD_LIMITS,
  type DownloadArea,
  listStreetTiles,
  listTerrainTiles,
  SAMPLE_TILE_COUNT,
} from '../../../../core/map/tiles/downloadArea';
import { formatTileUrl, type TileAddress } from '../../../../core/map/tiles/tileGrid';
import { computeMean } from '../../../../core/math/statistics';
import { throwIfAborted } from '../../../../runtime/Task';
import { type TileDownloader, TileError } from '../../../../services/network/TileDownloader';
import type { DownloadSize } from '../../../../store/offlineMaps';

/** The Protocol Buffers tag of a vector tile's `layers` field. */
const VECTOR_TILE_FIRST_BYTE = 0x1a;
/** The "R" of a WebP file's "RIFF". */
const WEBP_FIRST_BYTE = 0x52;
/** The mean of five Mapterhorn tiles. */
const TERRAIN_TILE_BYTE_COUNT = 340_000;

/** The area cannot be downloaded: it exceeds `DOWNLOAD_LIMITS`, or the server has no tile of it. */
export class AreaError extends CodedError<'too_large' | 'no_data'> {}

/** Rejects a body that is no tile, such as the page of a captive portal. */
function requireTile(bytes: Uint8Array | null, firstByte: number, url: string): Uint8Array {
  if (bytes === null || (bytes.length > 0 && bytes[0] !== firstByte)) {
    throw new TileError('http_error', `The response of ${url} is not a tile`);
  }
  return bytes;
}

/** An absent street tile is an empty response, so HTTP 404 is a failure. */
export async function requestStreetTile(
  downloader: TileDownloader,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  return requireTile(await downloader.downloadTile(url, signal), VECTOR_TILE_FIRST_BYTE, url);
}

/** HTTP 404 means that there is no terrain, as on the open sea. */
export async function requestTerrainTile(
  downloader: TileDownloader,
  url: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const bytes = (await downloader.downloadTile(url, signal)) ?? new Uint8Array(0);
  return requireTile(bytes, WEBP_FIRST_BYTE, url);
}

/**
 * Runs at most `DOWNLOAD_LIMITS.parallelRequestCount` calls at a time. After a failure it starts no
 * more, and rejects once the running calls have ended.
 */
export async function processInParallel(
  tiles: readonly TileAddress[],
  signal: AbortSignal,
  processTile: (tile: TileAddress) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < tiles.length && errors.length === 0 && !signal.aborted) {
      await processTile(tiles[nextIndex++]).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: DOWNLOAD_LIMITS.parallelRequestCount }, runWorker));
  throwIfAborted(signal);
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Extrapolates a sample of the street tiles, because a city's are many times larger than a forest's. */
export async function estimateDownloadSize(
  downloader: TileDownloader,
  { tileUrl, terrainTileUrl }: OnlineMapSource,
  area: DownloadArea,
  signal: AbortSignal,
): Promise<DownloadSize> {
  const tiles = listStreetTiles(area);
  const sample = Array.from(
    { length: SAMPLE_TILE_COUNT },
    (_, index) => tiles[Math.floor(((index + 0.5) * tiles.length) / SAMPLE_TILE_COUNT)],
  );
  const byteCounts: number[] = [];
  await processInParallel(sample, signal, async (tile) => {
    const bytes = await requestStreetTile(downloader, formatTileUrl(tileUrl, tile), signal);
    byteCounts.push(bytes.length);
  });
  return {
    streetByteCount: Math.round(computeMean(byteCounts) * tiles.length),
    terrainByteCount:
      terrainTileUrl === null ? 0 : listTerrainTiles(area).length * TERRAIN_TILE_BYTE_COUNT,
  };
}
