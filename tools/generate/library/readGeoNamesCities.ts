import { readFileSync } from 'node:fs';

import { COLUMN_INDEXES } from '../../../server/import/geonames/parseGeoNamesLine';
import { DEFAULT_DUMP_PATH } from '../../../server/import/geonames/readGeoNamesPlaces';
import type { LatLon } from '../../../src/core/geodesy/LatLon';

export interface GeoNamesCity extends LatLon {
  readonly geoNamesId: string;
  readonly name: string;
  /** In many languages, without language tags. */
  readonly alternateNames: readonly string[];
  readonly featureCode: string;
  readonly countryCode: string;
  /** Country code and first-level division code, such as "US.IL". */
  readonly regionCode: string;
  readonly population: number;
}

function parseCity(line: string): GeoNamesCity {
  const columns = line.split('\t');
  return {
    geoNamesId: columns[0],
    name: columns[COLUMN_INDEXES.name],
    alternateNames: columns[COLUMN_INDEXES.alternateNames].split(','),
    lat: Number(columns[COLUMN_INDEXES.latitude]),
    lon: Number(columns[COLUMN_INDEXES.longitude]),
    featureCode: columns[COLUMN_INDEXES.featureCode],
    countryCode: columns[COLUMN_INDEXES.countryCode],
    regionCode: `${columns[COLUMN_INDEXES.countryCode]}.${columns[COLUMN_INDEXES.admin1Code]}`,
    population: Number(columns[COLUMN_INDEXES.population]),
  };
}

export function readGeoNamesCities(): GeoNamesCity[] {
  return readFileSync(DEFAULT_DUMP_PATH, 'utf8').trimEnd().split('\n').map(parseCity);
}
