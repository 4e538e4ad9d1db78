import type { Language } from '../locale/Language';
import { normalizeSearchText } from '../text/normalizeSearchText';
import type { LibraryPlace } from './LibraryPlace';
import { findCuratedRow, getLibraryTable, sortByImportance, translateRow } from './libraryRows';
import { findByLeadingWords, findByName } from './TermIndex';

/** Shorter names, such as "Van", are mostly ordinary words. */
const MINIMUM_MENTION_LENGTH = 4;

/** The cities that have `normalizedName` as a complete name, most important first. */
export function findCityRows(normalizedName: string): number[] {
  const rowIndexes = findByName(getLibraryTable().terms, normalizedName);
  return sortByImportance(rowIndexes.filter((rowIndex) => findCuratedRow(rowIndex) === undefined));
}

export function findCitiesByName(normalizedName: string, language: Language): LibraryPlace[] {
  return findCityRows(normalizedName).map((rowIndex) => translateRow(rowIndex, language));
}

/** Whether `normalizedAreaName` is a name or code of the place's region or country. */
export function isPlaceInArea({ areaIndex }: LibraryPlace, normalizedAreaName: string): boolean {
  const { terms, countryIndexes } = getLibraryTable().areas;
  const namedAreas = findByName(terms, normalizedAreaName);
  return namedAreas.includes(areaIndex) || namedAreas.includes(countryIndexes[areaIndex]);
}

/** The places whose complete names occur in `text`. Names of several words come first. */
export function findMentionedPlaces(
  text: string,
  language: Language,
  limit: number,
): LibraryPlace[] {
  const { terms } = getLibraryTable();
  const singleWordRows: number[] = [];
  const phraseRows: number[] = [];
  /** The phrases that end at the current word and start a name. */
  let phrases: string[] = [];
  for (const word of normalizeSearchText(text).split(' ')) {
    phrases = [...phrases.map((phrase) => `${phrase} ${word}`), word].filter(
      (phrase) => findByLeadingWords(terms, phrase).length > 0,
    );
    for (const phrase of phrases.filter(({ length }) => length >= MINIMUM_MENTION_LENGTH)) {
      (phrase === word ? singleWordRows : phraseRows).push(...findByName(terms, phrase));
    }
  }
  const rowIndexes = new Set([
    ...sortByImportance(phraseRows),
    ...sortByImportance(singleWordRows),
  ]);
  return [...rowIndexes].slice(0, limit).map((rowIndex) => translateRow(rowIndex, language));
}
