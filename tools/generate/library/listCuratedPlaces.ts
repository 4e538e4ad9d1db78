import { number, object, string } from 'yup';

import type { LibraryCategory } from '../../../src/core/library/LibraryPlace';
import { createTranslatedName } from './createTranslatedName';
import { readSourceTable } from './readSourceTable';
import type { SourcePlace } from './SourcePlace';

/** Of a table's first row. It exceeds every city's; row 100 ranks with a city of 2.5 million. */
const MAXIMUM_IMPORTANCE = 25_000_000;

const rowSchema = object({
  lat: number().min(-90).max(90).required(),
  lon: number().min(-180).max(180).required(),
  altitudeM: number(),
  countryCodes: string(),
  source: string().required(),
  en: string().required(),
  fr: string().required(),
  es: string().required(),
  ar: string().required(),
  aliases: string(),
});

function readPlaces(fileName: string, category: LibraryCategory): SourcePlace[] {
  return readSourceTable(fileName, rowSchema).map((row, rowIndex) => ({
    category,
    name: createTranslatedName((language) => row[language]),
    aliases: row.aliases?.split('|') ?? [],
    lat: row.lat,
    lon: row.lon,
    altitudeM: row.altitudeM ?? null,
    countryKey: row.countryCodes ?? '',
    region: null,
    importance: MAXIMUM_IMPORTANCE / Math.sqrt(rowIndex + 1),
  }));
}

export function listCuratedPlaces(): SourcePlace[] {
  return [
    ...readPlaces('landmarks.csv', 'landmark'),
    ...readPlaces('holy-sites.csv', 'holySite'),
    ...readPlaces('mountains.csv', 'mountain'),
  ];
}
