import { computeSphericalDistanceM } from '../geodesy/distance';
import type { LatLon } from '../geodesy/LatLon';
import { selectNearest } from '../geodesy/selectNearest';
import type { Language } from '../locale/Language';
import { LEADING_ARTICLE, normalizeSearchText } from '../text/normalizeSearchText';
import { getLibraryEntries, type LibraryEntry, translateEntry } from './libraryEntries';
import type { LibraryCategory, LibraryPlace } from './LibraryPlace';
import { createExactPattern, createPrefixPattern, createSearchKey } from './LibraryTable';

export interface LibrarySearch {
  readonly query: string;
  /** Null or omitted for every category. */
  readonly category?: LibraryCategory | null;
  readonly language: Language;
  /** Null or omitted to sort by importance instead of by distance. */
  readonly origin?: LatLon | null;
  /** Maximum length of `places`. */
  readonly limit: number;
}

export interface LibrarySearchResult {
  readonly places: readonly LibraryPlace[];
  /** Number of matches before `limit` is applied. */
  readonly totalCount: number;
}

/** Design decision: the library has no city boundaries, so a city extends 30 km from its centre. */
const CITY_RADIUS_M = 30_000;
const MAXIMUM_CITY_WORD_COUNT = 3;

function includesEveryPattern(searchKey: string, patterns: readonly string[]): boolean {
  return patterns.every((pattern) => searchKey.includes(pattern));
}

function createAreaSearchKey(entry: LibraryEntry, language: Language): string {
  const { regionName, countryName } = translateEntry(entry, language);
  return createSearchKey([normalizeSearchText(`${regionName ?? ''} ${countryName ?? ''}`)]);
}

/** The entries that match `nameWords` and are in a city whose complete name is `cityWords`. */
function filterByCity(
  entries: readonly LibraryEntry[],
  nameWords: readonly string[],
  cityWords: readonly string[],
): LibraryEntry[] {
  const cityPattern = createExactPattern(cityWords.join(' '));
  const cities = getLibraryEntries().filter(
    (entry) => entry.category === 'city' && entry.searchKey.includes(cityPattern),
  );
  if (cities.length === 0) {
    return [];
  }
  const namePatterns = nameWords.map(createPrefixPattern);
  return entries.filter(
    (entry) =>
      includesEveryPattern(entry.searchKey, namePatterns) &&
      cities.some((city) => computeSphericalDistanceM(city, entry) <= CITY_RADIUS_M),
  );
}

/** Reads up to `MAXIMUM_CITY_WORD_COUNT` words at either end of `words` as the name of a city. */
function filterByNameAndCity(
  entries: readonly LibraryEntry[],
  words: readonly string[],
): LibraryEntry[] {
  const matches: LibraryEntry[] = [];
  const maximumWordCount = Math.min(MAXIMUM_CITY_WORD_COUNT, words.length - 1);
  for (let wordCount = 1; wordCount <= maximumWordCount; wordCount++) {
    matches.push(
      ...filterByCity(entries, words.slice(0, -wordCount), words.slice(-wordCount)),
      ...filterByCity(entries, words.slice(wordCount), words.slice(0, wordCount)),
    );
  }
  return [...new Set(matches)];
}

function filterByQuery(
  entries: readonly LibraryEntry[],
  normalizedQuery: string,
  language: Language,
): readonly LibraryEntry[] {
  const words = normalizedQuery.split(' ');
  const [firstPattern, ...otherPatterns] = words.map(createPrefixPattern);
  const candidates = entries.filter((entry) => entry.searchKey.includes(firstPattern));
  const nameMatches = candidates.filter((entry) =>
    includesEveryPattern(entry.searchKey, otherPatterns),
  );
  if (nameMatches.length > 0) {
    return nameMatches;
  }
  const areaMatches = candidates.filter((entry) =>
    includesEveryPattern(entry.searchKey + createAreaSearchKey(entry, language), otherPatterns),
  );
  const matches = areaMatches.length > 0 ? areaMatches : filterByNameAndCity(entries, words);
  if (matches.length === 0 && LEADING_ARTICLE.test(normalizedQuery)) {
    return filterByQuery(entries, normalizedQuery.replace(LEADING_ARTICLE, ''), language);
  }
  return matches;
}

function selectPlaces(
  entries: readonly LibraryEntry[],
  { language, origin, limit }: LibrarySearch,
): LibraryPlace[] {
  const selectedEntries = origin
    ? selectNearest(origin, entries, limit).map(({ item }) => item)
    : entries.slice(0, limit);
  return selectedEntries.map((entry) => translateEntry(entry, language));
}

/**
 * Finds the places in whose names, in any language, each word of `query` starts a word. If there is
 * none, words after the first may also match the region or country, as in "London, Canada"; then
 * the query may start or end with a city, as in "Eiffel Tower, Paris"; and then a leading article is
 * ignored, as in "the Louvre". Complete names come before partial matches.
 * A query without words matches every place.
 */
export function searchLibrary(search: LibrarySearch): LibrarySearchResult {
  const { query, category, language, limit } = search;
  const entries = category
    ? getLibraryEntries().filter((entry) => entry.category === category)
    : getLibraryEntries();
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return { places: selectPlaces(entries, search), totalCount: entries.length };
  }

  const matches = filterByQuery(entries, normalizedQuery, language);
  const exactPattern = createExactPattern(normalizedQuery);
  const exactMatches = matches.filter((entry) => entry.searchKey.includes(exactPattern));
  const partialMatches = matches.filter((entry) => !exactMatches.includes(entry));
  const exactPlaces = selectPlaces(exactMatches, search);
  const partialPlaces = selectPlaces(partialMatches, {
    ...search,
    limit: limit - exactPlaces.length,
  });
  return { places: [...exactPlaces, ...partialPlaces], totalCount: matches.length };
}
