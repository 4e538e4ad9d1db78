import { parseLocation } from '../../../core/coordinates/parseLocation';
import {
  getLibraryEntries,
  type LibraryEntry,
  translateEntry,
} from '../../../core/library/libraryEntries';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { type LibrarySearch, searchLibrary } from '../../../core/library/searchLibrary';
import type { Language } from '../../../core/locale/Language';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { GeocodedPlace, Geocoder } from '../../../services/network/Geocoder';

/** Shorter names, such as "Van", are mostly ordinary words. */
const MINIMUM_MENTION_LENGTH = 4;

const RESULT_LIMIT = 5;

/** Length of the longest name of `entry` that `paddedText` has as whole words, or 0. */
function measureMention(entry: LibraryEntry, paddedText: string): number {
  const names = entry.searchKey.split('|').map((name) => name.trim());
  return Math.max(0, ...names.map((name) => (paddedText.includes(` ${name} `) ? name.length : 0)));
}

/** Searches the library for `query` or, if that finds nothing, for the names that it mentions. */
export function findLibraryPlacesInText(search: LibrarySearch): readonly LibraryPlace[] {
  const normalizedText = normalizeSearchText(search.query);
  if (normalizedText === '') {
    return [];
  }
  const { places } = searchLibrary(search);
  if (places.length > 0) {
    return places;
  }
  const paddedText = ` ${normalizedText} `;
  return getLibraryEntries()
    .map((entry) => ({ entry, mentionLength: measureMention(entry, paddedText) }))
    .filter(({ mentionLength }) => mentionLength >= MINIMUM_MENTION_LENGTH)
    .sort((first, second) => second.mentionLength - first.mentionLength)
    .slice(0, search.limit)
    .map(({ entry }) => translateEntry(entry, search.language));
}

/** What is sent to the geocoder: the address in a link or beside a Plus Code, or the whole note. */
export function extractNoteQuery(noteText: string): string {
  const result = parseLocation(noteText);
  const query = 'error' in result && result.query ? result.query : noteText;
  return query.replace(/\s+/g, ' ').trim();
}

/** For a note with a short Plus Code, each result is that code's position near the found locality. */
export async function searchNote(
  geocoder: Geocoder,
  noteText: string,
  language: Language,
): Promise<GeocodedPlace[]> {
  const places = await geocoder.search(extractNoteQuery(noteText), RESULT_LIMIT, language);
  const noteResult = parseLocation(noteText);
  const shortPlusCode = 'error' in noteResult ? noteResult.shortPlusCode : undefined;
  if (shortPlusCode === undefined) {
    return places;
  }
  return places.flatMap((place) => {
    const result = parseLocation(shortPlusCode, place);
    return 'location' in result
      ? [{ ...result.location, label: `${shortPlusCode}, ${place.label}` }]
      : [];
  });
}

/** Splits "Clock Tower, Westminster, London" after its first part. */
export function splitLabel(label: string): { name: string; area: string } {
  const [name, ...areaParts] = label.split(', ');
  return { name, area: areaParts.join(', ') };
}
