import { computeSphericalDistanceM } from '../../../core/geodesy/distance';
import type { LatLon } from '../../../core/geodesy/LatLon';
import type { MapPlace } from '../../../core/map/places/MapPlace';
import {
  type PlaceIndex,
  type PlaceQuery,
  searchPlaces,
} from '../../../core/map/places/PlaceIndex';
import type { Runtime } from '../../../runtime/Runtime';
import { getOfflineMapPath } from '../../../store/offlineMaps';
import { readPlaceIndex } from './placeIndexFiles';

/** The named places of all downloaded areas, in the app's language. It makes no request. */
export class PlaceCatalog {
  private indexesByMapId = new Map<string, Promise<PlaceIndex>>();

  constructor(private readonly runtime: Pick<Runtime, 'localization' | 'services' | 'store'>) {}

  /** Nearest to `query.origin` first. */
  async searchPlaces(query: Omit<PlaceQuery, 'language'>): Promise<MapPlace[]> {
    const { language } = this.runtime.localization.getValue();
    return searchPlaces(await this.loadIndexes(), { ...query, language });
  }

  /** Nearest first. Up to 120 km around a downloaded area, only the more prominent peaks are known. */
  async listPeaks(origin: LatLon, radiusM: number): Promise<MapPlace[]> {
    const peaks = await this.searchPlaces({ text: '', kinds: ['peak'], origin, limit: Infinity });
    return peaks.filter((peak) => computeSphericalDistanceM(origin, peak) <= radiusM);
  }

  private async loadIndexes(): Promise<PlaceIndex[]> {
    const downloadedMaps = this.runtime.store.offlineMaps.getValue().filter(({ area }) => area);
    this.indexesByMapId = new Map(
      downloadedMaps.map(({ id }) => [id, this.indexesByMapId.get(id) ?? this.readIndex(id)]),
    );
    try {
      return await Promise.all(this.indexesByMapId.values());
    } catch (error) {
      this.indexesByMapId.clear();
      throw error;
    }
  }

  private readIndex(mapId: string): Promise<PlaceIndex> {
    return readPlaceIndex(this.runtime.services.fileStorage, getOfflineMapPath(mapId, 'places'));
  }
}
