import type { LatLon } from '../../src/core/geodesy/LatLon';
import type { Language } from '../../src/core/locale/Language';
import { getCountryName } from '../text/countries';
import { hasArabicLetter } from '../text/splitWords';
import type { PlaceRow } from './PlaceRow';

export interface GeocodeResult extends LatLon {
  readonly label: string;
}

/**
 * GeoNames gives an English or local primary name, and alternate names without their language. The
 * name that the user searched for is the only one known to suit a reader of another language.
 */
function selectName(place: PlaceRow, language: Language, matchedNameIndex: number): string {
  const matchedName = place.names[matchedNameIndex];
  const isInScriptOfLanguage = hasArabicLetter(matchedName) === (language === 'ar');
  const fallbackName = language !== 'en' && isInScriptOfLanguage ? matchedName : place.names[0];
  return place.localizedNames?.[language] ?? fallbackName;
}

/** The label reads "Clock Tower, Westminster, London" or "Paris, Texas, United States". */
export function formatResult(
  place: PlaceRow,
  language: Language,
  matchedNameIndex = 0,
): GeocodeResult {
  const parts = new Set([selectName(place, language, matchedNameIndex), ...place.labelAreas]);
  if (place.isCountryInLabel && place.countryCode !== null) {
    parts.add(getCountryName(place.countryCode, language));
  }
  const separator = language === 'ar' ? '، ' : ', ';
  return { lat: place.lat, lon: place.lon, label: [...parts].join(separator) };
}
