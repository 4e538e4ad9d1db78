import placesJson from '../../../assets/library/places.json';
import type { LatLon } from '../geodesy/LatLon';
import type { Language } from '../locale/Language';
import { LIBRARY_CATEGORIES, type LibraryCategory, type LibraryPlace } from './LibraryPlace';
import type { LibraryTable } from './LibraryTable';

/** The part of a place that filtering and sorting read. */
export interface LibraryEntry extends LatLon {
  readonly rowIndex: number;
  readonly category: LibraryCategory;
  readonly searchKey: string;
}

let cachedEntries: readonly LibraryEntry[] | null = null;

/** A function rather than a constant, so that Metro evaluates the JSON module on first use. */
function getTable(): LibraryTable {
  return placesJson;
}

function createEntries(table: LibraryTable): LibraryEntry[] {
  return table.searchKeys.map((searchKey, rowIndex) => ({
    rowIndex,
    category: LIBRARY_CATEGORIES[table.categoryIndexes[rowIndex]],
    lat: table.latitudesDeg[rowIndex],
    lon: table.longitudesDeg[rowIndex],
    searchKey,
  }));
}

/** Every entry, most important first. */
export function getLibraryEntries(): readonly LibraryEntry[] {
  cachedEntries ??= createEntries(getTable());
  return cachedEntries;
}

export function translateEntry(entry: LibraryEntry, language: Language): LibraryPlace {
  const { rowIndex, category, lat, lon } = entry;
  const table = getTable();
  const id = table.ids[rowIndex];
  return {
    id,
    name: table.names[language][rowIndex] || table.names.en[rowIndex],
    category,
    lat,
    lon,
    altitudeM: table.altitudesMById[id] ?? null,
    countryName: table.countryNamesByKey[table.countryKeys[rowIndex]]?.[language] ?? null,
    regionName: table.regionNamesById[id]?.[language] ?? null,
  };
}
