import {
  getLibraryEntries,
  type LibraryEntry,
  translateEntry,
} from '../../../core/library/libraryEntries';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { type LibrarySearch, searchLibrary } from '../../../core/library/searchLibrary';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';

/** Shorter names, such as "Van", are mostly ordinary words. */
const MINIMUM_MENTION_LENGTH = 4;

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
