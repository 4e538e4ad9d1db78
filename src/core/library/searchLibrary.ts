import type { LatLon } from '../geodesy/LatLon';
import { selectNearest } from '../geodesy/selectNearest';
import type { Language } from '../locale/Language';
import { normalizeSearchText } from '../text/normalizeSearchText';
import { getLibraryEntries, type LibraryEntry, translateEntry } from './libraryEntries';
import type { LibraryCategory, LibraryPlace } from './LibraryPlace';
import { createExactPattern, createPrefixPattern, createSearchKey } from './searchKey';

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

const LEADING_ARTICLE = /^(the|l|le|la|les|el|los|las) /;

function includesEveryPattern(searchKey: string, patterns: readonly string[]): boolean {
  return patterns.every((pattern) => searchKey.includes(pattern));
}

function createAreaSearchKey(entry: LibraryEntry, language: Language): string {
  const { regionName, countryName } = translateEntry(entry, language);
  return createSearchKey([normalizeSearchText(`${regionName ?? ''} ${countryName ?? ''}`)]);
}

function filterByQuery(
  entries: readonly LibraryEntry[],
  normalizedQuery: string,
  language: Language,
): readonly LibraryEntry[] {
  const [firstPattern, ...otherPatterns] = normalizedQuery.split(' ').map(createPrefixPattern);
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
  if (areaMatches.length === 0 && LEADING_ARTICLE.test(normalizedQuery)) {
    return filterByQuery(entries, normalizedQuery.replace(LEADING_ARTICLE, ''), language);
  }
  return areaMatches;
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
 * none, words after the first may also match the region or country, as in "London, Canada", and
 * then a leading article is ignored, as in "the Louvre". Complete names come before partial matches.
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
