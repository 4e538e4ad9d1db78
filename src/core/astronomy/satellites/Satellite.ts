/** The fields of a CCSDS Orbit Mean-Elements Message that SGP4 uses. Angles are in degrees. */
export interface OmmRecord {
  readonly OBJECT_NAME: string;
  readonly NORAD_CAT_ID: number;
  /** ISO 8601, with the suffix `Z`. */
  readonly EPOCH: string;
  /** Revolutions per day. */
  readonly MEAN_MOTION: number;
  readonly ECCENTRICITY: number;
  readonly INCLINATION: number;
  readonly RA_OF_ASC_NODE: number;
  readonly ARG_OF_PERICENTER: number;
  readonly MEAN_ANOMALY: number;
  /** Drag term, per Earth radius. */
  readonly BSTAR: number;
  /** The app's own field: both source lines of a TLE, concatenated, when their columns are intact. */
  readonly SOURCE_TLE?: string;
}

export const TLE_LINE_LENGTH = 69;

export interface Satellite {
  readonly kind: 'satellite';
  /** `satellite:` and the NORAD catalogue number. */
  readonly id: string;
  readonly epochTimeMs: number;
  readonly elements: OmmRecord;
}

type FeaturedSatelliteKey = 'iss' | 'tiangong' | 'hubble';

/** The satellites that have a translated name, by ID, most prominent first. */
export const FEATURED_SATELLITES: Readonly<Partial<Record<string, FeaturedSatelliteKey>>> = {
  'satellite:25544': 'iss',
  'satellite:48274': 'tiangong',
  'satellite:20580': 'hubble',
};

export function createSatellite(elements: OmmRecord): Satellite {
  return {
    kind: 'satellite',
    id: `satellite:${elements.NORAD_CAT_ID}`,
    epochTimeMs: Date.parse(elements.EPOCH),
    elements,
  };
}
