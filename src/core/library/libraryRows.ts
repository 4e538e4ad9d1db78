import placesJson from '../../../assets/library/places.json';
import type { LatLon } from '../geodesy/LatLon';
import type { Language } from '../locale/Language';
import { LIBRARY_CATEGORIES, type LibraryCategory, type LibraryPlace } from './LibraryPlace';
import { type CuratedRow, decodeName, type LibraryTable } from './LibraryTable';

/** A set of row or area indexes: 1 at each member, otherwise 0. */
export type IndexMask = Uint8Array;

/** A function rather than a constant, so that Metro evaluates the JSON module on first use. */
export function getLibraryTable(): LibraryTable {
  return placesJson;
}

export function createMask(
  indexes: readonly number[],
  length = getLibraryTable().names.length,
): IndexMask {
  const mask = new Uint8Array(length);
  for (const index of indexes) {
    mask[index] = 1;
  }
  return mask;
}

export function createCategoryMask(categories: readonly LibraryCategory[]): IndexMask {
  const mask = createMask([]).fill(Number(categories.includes('city')));
  for (const { rowIndex, categoryIndex } of getLibraryTable().curatedRows) {
    mask[rowIndex] = Number(categories.includes(LIBRARY_CATEGORIES[categoryIndex]));
  }
  return mask;
}

export function getRowPosition(rowIndex: number): LatLon {
  const { latitudesDeg, longitudesDeg } = getLibraryTable();
  return { lat: latitudesDeg[rowIndex], lon: longitudesDeg[rowIndex] };
}

/** Returns the distinct `rowIndexes`, most important first. */
export function sortByImportance(rowIndexes: readonly number[]): number[] {
  const { importances } = getLibraryTable();
  return [...new Set(rowIndexes)].sort((first, second) => importances[second] - importances[first]);
}

let curatedRowsByIndex: ReadonlyMap<number, CuratedRow> | null = null;

/** Returns undefined for a city. */
export function findCuratedRow(rowIndex: number): CuratedRow | undefined {
  curatedRowsByIndex ??= new Map(getLibraryTable().curatedRows.map((row) => [row.rowIndex, row]));
  return curatedRowsByIndex.get(rowIndex);
}

export function translateRow(rowIndex: number, language: Language): LibraryPlace {
  const { names, areaIndexes, areas } = getLibraryTable();
  const curatedRow = findCuratedRow(rowIndex);
  const name = decodeName(names[rowIndex], language);
  const areaIndex = areaIndexes[rowIndex];
  const countryIndex = areas.countryIndexes[areaIndex];
  const areaName = decodeName(areas.names[areaIndex], language);
  const { lat, lon } = getRowPosition(rowIndex);
  return {
    id: String(rowIndex),
    name,
    category: curatedRow ? LIBRARY_CATEGORIES[curatedRow.categoryIndex] : 'city',
    lat,
    lon,
    altitudeM: curatedRow?.altitudeM ?? null,
    areaIndex,
    countryName: decodeName(areas.names[countryIndex], language) || null,
    regionName: areaIndex === countryIndex || areaName === name ? null : areaName,
  };
}
