import { parseLocation } from '../../../core/coordinates/parseLocation';
import type { Language } from '../../../core/locale/Language';
import type { GeocodedPlace, Geocoder } from '../../../services/network/Geocoder';

const RESULT_LIMIT = 5;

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
