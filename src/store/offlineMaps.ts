import { number, object, type ObjectSchema, string } from 'yup';

import type { PmtilesSummary } from '../core/map/inspectPmtiles';
import { TILE_SCHEMA_NAMES } from '../core/map/tileSchemas';
import {
  createNameSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fieldSchemas';
import type { Entity } from './Table';

export const OFFLINE_MAP_DIRECTORY = 'maps';
export const MAXIMUM_MAP_NAME_LENGTH = 60;

/** Describes a PMTiles file on this device. */
export interface OfflineMap extends Entity, PmtilesSummary {
  readonly name: string;
  readonly byteCount: number;
  readonly createdAt: string;
}

export const offlineMapSchema: ObjectSchema<OfflineMap> = object({
  id: idSchema,
  name: createNameSchema(MAXIMUM_MAP_NAME_LENGTH),
  byteCount: number().required().integer().positive(),
  schema: string().required().oneOf(TILE_SCHEMA_NAMES),
  maximumZoom: number().required().integer().min(0),
  west: longitudeSchema,
  south: latitudeSchema,
  east: longitudeSchema,
  north: latitudeSchema,
  attribution: string().defined(),
  createdAt: timestampSchema,
});

/** A `FileStorage` path. */
export function getOfflineMapPath(mapId: string): string {
  return `${OFFLINE_MAP_DIRECTORY}/${mapId}.pmtiles`;
}
