import type { PmtilesSummary } from '../core/map/inspectPmtiles';
import type { DownloadArea } from '../core/map/tiles/downloadArea';
import { createNameSchema } from './fieldSchemas';
import type { Entity } from './Table';

export const OFFLINE_MAP_DIRECTORY = 'maps';
export const MAXIMUM_MAP_NAME_LENGTH = 60;
export const mapNameSchema = createNameSchema(MAXIMUM_MAP_NAME_LENGTH);

/** An imported map has only `streets`. */
const FILE_EXTENSIONS = {
  streets: 'pmtiles',
  terrain: 'terrain.pmtiles',
  contours: 'contours.pmtiles',
  places: 'places.json',
};

/** Describes a complete map on this device. */
export interface OfflineMap extends Entity, PmtilesSummary {
  readonly name: string;
  readonly byteCount: number;
  readonly createdAt: string;
  /** Absent from an imported file. */
  readonly area?: DownloadArea;
  readonly hasTerrain?: boolean;
}

export interface DownloadSize {
  readonly streetByteCount: number;
  readonly terrainByteCount: number;
}

/** A download that the user started and that has not finished. */
export interface MapDownload {
  /** Always new, because MapLibre Native caches an archive's header by its path. */
  readonly mapId: string;
  readonly name: string;
  readonly area: DownloadArea;
  readonly estimate: DownloadSize;
  /** The map that this download updates. It stays in use until the download has finished. */
  readonly replacedMapId: string | null;
}

/** A `FileStorage` path. */
export function getOfflineMapPath(
  mapId: string,
  content: keyof typeof FILE_EXTENSIONS = 'streets',
): string {
  return `${OFFLINE_MAP_DIRECTORY}/${mapId}.${FILE_EXTENSIONS[content]}`;
}
