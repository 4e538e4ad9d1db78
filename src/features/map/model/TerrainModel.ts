import type { LatLon } from '../../../core/geodesy/LatLon';
import {
  type HeightGrid,
  type ProfilePoint,
  readGridAround,
  readHeightM,
  readProfile,
} from '../../../core/terrain/HeightGrid';
import { readSurroundings } from '../../../core/terrain/surroundings';
import {
  cacheHeightTiles,
  decodeTerrarium,
  type HeightTileReader,
  type TileMargin,
} from '../../../core/terrain/terrainTiles';
import type { Runtime } from '../../../runtime/Runtime';
import type { Services } from '../../../services/Services';
import { getOfflineMapPath, type OfflineMap } from '../../../store/offlineMaps';
import { openArchive } from './archiveFiles';

/** A decoded tile takes 1 MB. */
const CACHED_TILE_COUNT = 12;

/** Decodes each tile from the first of `mapIds` that has it. */
export function createHeightTileReader(
  { fileStorage, imageDecoder }: Pick<Services, 'fileStorage' | 'imageDecoder'>,
  mapIds: readonly string[],
): HeightTileReader {
  const archives = mapIds.map((id) => openArchive(fileStorage, getOfflineMapPath(id, 'terrain')));
  return async (tile) => {
    for (const readTile of archives) {
      const bytes = await readTile(tile);
      if (bytes !== null) {
        return decodeTerrarium(imageDecoder.decodeRgba(bytes));
      }
    }
    return null;
  };
}

/** The heights of all downloaded areas, in metres above mean sea level. It makes no request. */
export class TerrainModel {
  private reader: { maps: readonly OfflineMap[]; readTile: HeightTileReader } | null = null;

  constructor(private readonly runtime: Pick<Runtime, 'services' | 'store'>) {}

  /** Null outside the downloaded areas. A sharp summit reads about 20 m too low. */
  readHeightM(position: LatLon): Promise<number | null> {
    return readHeightM(this.getTileReader(), position);
  }

  /** The height every `spacingM` along `points`. The data has a resolution of about 30 m. */
  readProfile(points: readonly LatLon[], spacingM: number): Promise<ProfilePoint[]> {
    return readProfile(this.getTileReader(), points, spacingM);
  }

  /** The square that extends `extent.marginM` from `center`, at a zoom from 8 to 12. */
  readGrid(center: LatLon, extent: TileMargin): Promise<HeightGrid> {
    return readGridAround(this.getTileReader(), center, extent);
  }

  /** The grids for a `Viewpoint` near `center`. Empty more than about 10 km from every area. */
  readSurroundings(center: LatLon): Promise<HeightGrid[]> {
    return readSurroundings(this.getTileReader(), center);
  }

  private getTileReader(): HeightTileReader {
    const maps = this.runtime.store.offlineMaps.getValue();
    if (this.reader?.maps !== maps) {
      const mapIds = maps.filter(({ hasTerrain }) => hasTerrain).map(({ id }) => id);
      const readTile = createHeightTileReader(this.runtime.services, mapIds);
      this.reader = { maps, readTile: cacheHeightTiles(readTile, CACHED_TILE_COUNT) };
    }
    return this.reader.readTile;
  }
}
