import { number, object, type ObjectSchema, string } from 'yup';

import type { LatLon } from '../core/geodesy/LatLon';
import { latitudeSchema, longitudeSchema } from './fieldSchemas';

/** A position that is good enough for the declination and the sky, but not for distances. */
export interface KnownPosition extends LatLon {
  readonly ellipsoidHeightM: number | null;
  readonly unixTimeMs: number;
}

const MAXIMUM_NAME_LENGTH = 200;

/** The place that the user has chosen for the sky and the Qibla. */
export interface SkyPlace extends LatLon {
  /** Null for typed coordinates. */
  readonly name: string | null;
  /** The time of the choice. */
  readonly unixTimeMs: number;
}

export const skyPlaceSchema: ObjectSchema<SkyPlace> = object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  name: string().max(MAXIMUM_NAME_LENGTH).nullable().defined(),
  unixTimeMs: number().required(),
});
