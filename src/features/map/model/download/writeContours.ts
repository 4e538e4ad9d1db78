import { TileType } from 'pmtiles';

import { listTilesAtZoom } from '../../../../core/map/tiles/downloadArea';
import { formatTileKey } from '../../../../core/map/tiles/tileGrid';
import {
  CONTOUR_ZOOMS,
  createContourGridReader,
  encodeContourTile,
} from '../../../../core/terrain/contourTiles';
import { runInSlices, type TaskContext } from '../../../../runtime/Task';
import type { Services } from '../../../../services/Services';
import { getOfflineMapPath, type MapDownload } from '../../../../store/offlineMaps';
import { ArchiveWriter } from '../archiveFiles';
import { createHeightTileReader } from '../TerrainModel';

/** Traces the contours of the finished terrain archive. */
export async function writeContours(
  services: Pick<Services, 'fileStorage' | 'imageDecoder'>,
  { mapId, area }: MapDownload,
  { signal, onProgress }: TaskContext,
): Promise<void> {
  const tiles = CONTOUR_ZOOMS.flatMap((zoom) => listTilesAtZoom(area, zoom));
  const tileKeys = new Set(tiles.map(formatTileKey));
  const readHeightTile = createHeightTileReader(services, [mapId]);
  // No contour continues into the horizon's tiles around the area, so they are not decoded.
  const readContourGrid = createContourGridReader(async (tile) =>
    tileKeys.has(formatTileKey(tile)) ? readHeightTile(tile) : null,
  );
  const writer = await ArchiveWriter.openWriter(
    services.fileStorage,
    getOfflineMapPath(mapId, 'contours'),
  );
  for (const tile of tiles.filter((candidate) => !writer.hasTile(candidate))) {
    const grid = await readContourGrid(tile);
    await writer.addTile(tile, await runInSlices(encodeContourTile(grid), { signal }));
    onProgress(writer.getTileCount() / tiles.length);
  }
  await writer.finishArchive({
    tileType: TileType.Mvt,
    bounds: area.bounds,
    minimumZoom: Math.min(...CONTOUR_ZOOMS),
    maximumZoom: Math.max(...CONTOUR_ZOOMS),
  });
}
