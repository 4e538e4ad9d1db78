import { strToU8 } from 'fflate';
import { TileType } from 'pmtiles';

import {
  NAMED_LAYER_NAMES,
  PEAK_LAYER_NAMES,
  PlaceIndexBuilder,
} from '../../../../core/map/places/PlaceIndexBuilder';
import {
  listPeakTiles,
  listTilesAtZoom,
  STREET_ZOOM,
} from '../../../../core/map/tiles/downloadArea';
import {
  computeContourWindow,
  CONTOUR_ZOOMS,
  encodeContourTile,
} from '../../../../core/terrain/contourTiles';
import { readHeightGrid } from '../../../../core/terrain/HeightGrid';
import { runInSlices, type TaskContext, throwIfAborted } from '../../../../runtime/Task';
import type { Services } from '../../../../services/Services';
import { getOfflineMapPath, type MapDownload } from '../../../../store/offlineMaps';
import { ArchiveWriter, openArchive } from '../archiveFiles';
import { createHeightTileReader } from '../TerrainModel';

/** Indexes the names in the finished street archive. */
export async function writePlaceIndex(
  { fileStorage }: Pick<Services, 'fileStorage'>,
  { mapId, area }: MapDownload,
  { signal, onProgress }: TaskContext,
): Promise<void> {
  const readTile = openArchive(fileStorage, getOfflineMapPath(mapId));
  const builder = new PlaceIndexBuilder();
  const steps = [
    ...listTilesAtZoom(area, STREET_ZOOM).map((tile) => ({ tile, layerNames: NAMED_LAYER_NAMES })),
    ...listPeakTiles(area).map((tile) => ({ tile, layerNames: PEAK_LAYER_NAMES })),
  ];
  for (const [index, { tile, layerNames }] of steps.entries()) {
    throwIfAborted(signal);
    const bytes = await readTile(tile);
    if (bytes !== null) {
      builder.addTile(tile, bytes, layerNames);
    }
    onProgress((index + 1) / steps.length);
  }
  await fileStorage.writeBytes(
    getOfflineMapPath(mapId, 'places'),
    strToU8(JSON.stringify(builder.buildIndex())),
  );
}

/** Traces the contours of the finished terrain archive. */
export async function writeContours(
  services: Pick<Services, 'fileStorage' | 'imageDecoder'>,
  { mapId, area }: MapDownload,
  { signal, onProgress }: TaskContext,
): Promise<void> {
  const readHeightTile = createHeightTileReader(services, [mapId]);
  const writer = await ArchiveWriter.openWriter(
    services.fileStorage,
    getOfflineMapPath(mapId, 'contours'),
  );
  const tiles = CONTOUR_ZOOMS.flatMap((zoom) => listTilesAtZoom(area, zoom));
  for (const tile of tiles.filter((candidate) => !writer.hasTile(candidate))) {
    const grid = await readHeightGrid(readHeightTile, computeContourWindow(tile));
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
