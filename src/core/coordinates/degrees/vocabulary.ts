// Lower-case words in English, French, Spanish and Arabic, without Arabic diacritics.

import type { Axis } from '../LocationParseResult';

export type Hemisphere = 'N' | 'S' | 'E' | 'W';

function mapWordsTo<T>(value: T, words: readonly string[]): [string, T][] {
  return words.map((word) => [word, value]);
}

export const HEMISPHERE_WORDS: ReadonlyMap<string, Hemisphere> = new Map([
  ...mapWordsTo<Hemisphere>('N', ['n', 'north', 'nord', 'norte', 'ش', 'شمال', 'شمالا', 'الشمال']),
  ...mapWordsTo<Hemisphere>('S', ['s', 'south', 'sud', 'sur', 'ج', 'جنوب', 'جنوبا', 'الجنوب']),
  ...mapWordsTo<Hemisphere>('E', ['e', 'east', 'est', 'este', 'ق', 'شرق', 'شرقا', 'الشرق']),
  ...mapWordsTo<Hemisphere>('W', ['w', 'o', 'west', 'ouest', 'oeste', 'غ', 'غرب', 'غربا', 'الغرب']),
  // German and Dutch. `parseCoordinateText` handles their O, which is east.
  ...mapWordsTo<Hemisphere>('N', ['noord']),
  ...mapWordsTo<Hemisphere>('S', ['süd', 'zuid']),
  ...mapWordsTo<Hemisphere>('E', ['ost', 'oost']),
]);

export const AXIS_LABELS: ReadonlyMap<string, Axis> = new Map([
  ...mapWordsTo<Axis>('lat', ['lat', 'latitude', 'latitud', 'عرض', 'العرض']),
  ...mapWordsTo<Axis>('lon', ['lon', 'lng', 'long', 'longitude', 'longitud', 'طول', 'الطول']),
]);

/** Hemisphere words that are also function words: "ma position est", "rendez-vous sur". */
export const HOMONYMS: ReadonlySet<string> = new Set(['e', 'est', 'este', 'o', 'sur']);

export const CONJUNCTIONS: ReadonlySet<string> = new Set(['and', 'et', 'y', 'و']);

/** Words that introduce coordinates or belong to a label, and so do not make the text prose. */
export const IGNORED_WORDS: ReadonlySet<string> = new Set([
  ...['gps', 'geo', 'loc', 'location', 'position', 'coord', 'coords', 'coordinates'],
  ...['coordonnées', 'coordenadas', 'posición', 'ubicación'],
  ...['خط', 'وخط', 'دائرة', 'الموقع', 'الإحداثيات'],
]);
