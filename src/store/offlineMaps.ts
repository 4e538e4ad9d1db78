import type { PmtilesSummary } from '../core/map/inspectPmtiles';
import type { Entity } from './Table';

export const OFFLINE_MAP_DIRECTORY = 'maps';
export const MAXIMUM_MAP_NAME_LENGTH = 60;

/** Describes a PMTiles file on this device. */
export interface OfflineMap extends Entity, PmtilesSummary {
  readonly name: string;
  readonly byteCount: number;
  readonly createdAt: string;
}

/** A `FileStorage` path. */
export function getOfflineMapPath(mapId: string): string {
  return `${OFFLINE_MAP_DIRECTORY}/${mapId}.pmtiles`;
}
