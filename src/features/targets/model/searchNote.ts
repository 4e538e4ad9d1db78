import { parseLocation } from '../../../core/coordinates/parseLocation';
import type { LibraryPlace } from '../../../core/library/LibraryPlace';
import { findMentionedPlaces } from '../../../core/library/namedPlaces';
import { type LibrarySearch, searchLibrary } from '../../../core/library/searchLibrary';
import type { Language } from '../../../core/locale/Language';
import { normalizeSearchText } from '../../../core/text/normalizeSearchText';
import type { GeocodedPlace, Geocoder } from '../../../services/network/Geocoder';

const RESULT_LIMIT = 5;

/** Searches the library for `query` or, if that finds nothing, for the names that it mentions. */
export function findLibraryPlacesInText(search: LibrarySearch): readonly LibraryPlace[] {
  const { query, language, limit } = search;
  if (normalizeSearchText(query) === '') {
    return [];
  }
  const { places } = searchLibrary(search);
  return places.length > 0 ? places : findMentionedPlaces(query, language, limit);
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
