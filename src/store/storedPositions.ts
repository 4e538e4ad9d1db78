import { number, object, type ObjectSchema, string } from 'yup';

import type { LatLon } from '../core/geodesy/LatLon';
import { latitudeSchema, longitudeSchema } from './fieldSchemas';

/** What indicates that the user is still at a stored place. It is not part of a backup. */
export interface PlaceEvidence {
  /** The device's IANA time zone when the place was stored or confirmed. */
  readonly deviceTimeZone?: string;
  readonly confirmedUnixTimeMs?: number;
  readonly usedUnixTimeMs?: number;
}

/** A position that is good enough for the declination and the sky, but not for distances. */
export interface KnownPosition extends LatLon, PlaceEvidence {
  readonly ellipsoidHeightM: number | null;
  readonly unixTimeMs: number;
}

const MAXIMUM_NAME_LENGTH = 200;

const PLACE_PURPOSES = ['position', 'planning'] as const;

/** A `position` substitutes for a missing fix. The user is not at a `planning` place. */
export type PlacePurpose = (typeof PLACE_PURPOSES)[number];

/** The place that the user has chosen for the sky and the Qibla. */
export interface SkyPlace extends LatLon, PlaceEvidence {
  /** Null for typed coordinates. */
  readonly name: string | null;
  /** A place without one serves both purposes. */
  readonly purpose?: PlacePurpose;
  /** The time of the choice. */
  readonly unixTimeMs: number;
}

export const skyPlaceSchema: ObjectSchema<Omit<SkyPlace, keyof PlaceEvidence>> = object({
  lat: latitudeSchema,
  lon: longitudeSchema,
  name: string().max(MAXIMUM_NAME_LENGTH).nullable().defined(),
  purpose: string().oneOf(PLACE_PURPOSES).optional(),
  unixTimeMs: number().required(),
});
