import { TileType } from 'pmtiles';

import type { OnlineMapSource } from '../../../../core/map/style/createMapStyle';
import {
  DOWNLOAD_LIMITS,
  exceedsTileLimit,
  listPeakTiles,
  listStreetTiles,
  listTerrainTiles,
  listTilesAtZoom,
  STREET_ZOOM,
} from '../../../../core/map/tiles/downloadArea';
import { expandBounds, formatTileUrl, type TileAddress } from '../../../../core/map/tiles/tileGrid';
import { OUTERMOST_MARGIN, TERRAIN_ZOOM } from '../../../../core/terrain/terrainTiles';
import { type TaskContext, throwIfAborted } from '../../../../runtime/Task';
import type { Services } from '../../../../services/Services';
import {
  type DownloadSize,
  getOfflineMapPath,
  type MapDownload,
} from '../../../../store/offlineMaps';
import { ArchiveWriter, openArchive, type TileReader } from '../archiveFiles';
import { PlaceIndexWriter } from '../placeIndexFiles';
import {
  AreaError,
  processInParallel,
  requestStreetTile,
  requestTerrainTile,
} from './requestTiles';
import { writeContours } from './writeContours';

/** No request starts above this size, which leaves 1 MB for each request that is still running. */
export const MAXIMUM_STREET_BYTE_COUNT =
  DOWNLOAD_LIMITS.byteCount - DOWNLOAD_LIMITS.parallelRequestCount * 1e6;

/** The part of the whole progress that each stage spans. */
const STAGE_RANGES = {
  streets: [0, 0.4],
  terrain: [0.4, 0.85],
  places: [0.85, 0.9],
  contours: [0.9, 1],
};

export interface DownloadProgress extends DownloadSize {
  readonly stage: keyof typeof STAGE_RANGES;
  /** Of all stages, in [0, 1]. */
  readonly fraction: number;
  readonly streetTileCount: number;
  readonly terrainTileCount: number;
}

interface DownloadContext {
  readonly services: Pick<Services, 'fileStorage' | 'imageDecoder' | 'tileDownloader'>;
  readonly source: OnlineMapSource;
  readonly signal: AbortSignal;
  readonly onProgress: (progress: DownloadProgress) => void;
}

/** Requests the `tiles` that `writer` lacks. Those that arrive before a failure are kept. */
async function addMissingTiles(
  writer: ArchiveWriter,
  tiles: readonly TileAddress[],
  { signal, onProgress }: TaskContext,
  requestTile: (tile: TileAddress) => Promise<Uint8Array>,
): Promise<void> {
  const missingTiles = tiles.filter((tile) => !writer.hasTile(tile));
  onProgress(writer.getTileCount() / tiles.length);
  try {
    await processInParallel(missingTiles, signal, async (tile) => {
      await writer.addTile(tile, await requestTile(tile));
      onProgress(writer.getTileCount() / tiles.length);
    });
  } finally {
    await writer.flushTiles();
  }
}

/** Reads the `tiles` that `writer` lacks: the coarse ones, and those of an earlier attempt. */
async function indexMissingTiles(
  writer: PlaceIndexWriter,
  tiles: readonly TileAddress[],
  { signal, onProgress }: TaskContext,
  readTile: TileReader,
): Promise<void> {
  const missingTiles = tiles.filter((tile) => !writer.hasTile(tile));
  for (const [index, tile] of missingTiles.entries()) {
    throwIfAborted(signal);
    const bytes = await readTile(tile);
    if (bytes !== null) {
      await writer.addTile(tile, bytes);
    }
    onProgress((index + 1) / missingTiles.length);
  }
}

/** Writes every file of `download`. After a rejection, another call continues where it stopped. */
export async function writeMapFiles(
  download: MapDownload,
  { services, source: { tileUrl, terrainTileUrl }, signal, onProgress }: DownloadContext,
): Promise<{ readonly hasTerrain: boolean }> {
  const { fileStorage, tileDownloader } = services;
  const { mapId, area } = download;
  if (exceedsTileLimit(area)) {
    throw new AreaError('too_large');
  }
  const streets = await ArchiveWriter.openWriter(fileStorage, getOfflineMapPath(mapId));
  const terrain = await ArchiveWriter.openWriter(fileStorage, getOfflineMapPath(mapId, 'terrain'));
  const places = await PlaceIndexWriter.openWriter(fileStorage, getOfflineMapPath(mapId, 'places'));

  function createStageContext(stage: DownloadProgress['stage']): TaskContext {
    const [start, end] = STAGE_RANGES[stage];
    return {
      signal,
      onProgress: (stageFraction) =>
        onProgress({
          stage,
          fraction: start + stageFraction * (end - start),
          streetTileCount: streets.getTileCount(),
          terrainTileCount: terrain.getTileCount(),
          streetByteCount: streets.getTileByteCount(),
          terrainByteCount: terrain.getTileByteCount(),
        }),
    };
  }

  await addMissingTiles(
    streets,
    listStreetTiles(area),
    createStageContext('streets'),
    async (tile) => {
      if (streets.getTileByteCount() > MAXIMUM_STREET_BYTE_COUNT) {
        throw new AreaError('too_large');
      }
      const bytes = await requestStreetTile(tileDownloader, formatTileUrl(tileUrl, tile), signal);
      // Indexing a tile on arrival overlaps the other requests, and saves reading it back.
      if (tile.zoom === STREET_ZOOM) {
        await places.addTile(tile, bytes);
      }
      return bytes;
    },
  );
  if (streets.getTileByteCount() === 0) {
    throw new AreaError('no_data');
  }
  await streets.finishArchive({
    tileType: TileType.Mvt,
    bounds: area.bounds,
    minimumZoom: 0,
    maximumZoom: STREET_ZOOM,
  });

  if (terrainTileUrl !== null) {
    await addMissingTiles(terrain, listTerrainTiles(area), createStageContext('terrain'), (tile) =>
      requestTerrainTile(tileDownloader, formatTileUrl(terrainTileUrl, tile), signal),
    );
  }
  await terrain.finishArchive({
    tileType: TileType.Webp,
    bounds: expandBounds(area.bounds, OUTERMOST_MARGIN.marginM),
    minimumZoom: OUTERMOST_MARGIN.zoom,
    maximumZoom: TERRAIN_ZOOM,
  });

  await indexMissingTiles(
    places,
    [...listTilesAtZoom(area, STREET_ZOOM), ...listPeakTiles(area)],
    createStageContext('places'),
    openArchive(fileStorage, getOfflineMapPath(mapId)),
  );
  const hasTerrain = terrain.getTileByteCount() > 0;
  if (hasTerrain) {
    await writeContours(services, download, createStageContext('contours'));
  }
  return { hasTerrain };
}
