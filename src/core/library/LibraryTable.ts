import type { Language, TranslatedName } from '../locale/Language';

/**
 * The format of `assets/library/places.json`. Each array has one element per place, most important
 * place first. Hermes stores such arrays of literals in its bytecode, so they need no parsing.
 */
export interface LibraryTable {
  readonly ids: readonly string[];
  /** Indexes into `LIBRARY_CATEGORIES`. */
  readonly categoryIndexes: readonly number[];
  readonly latitudesDeg: readonly number[];
  readonly longitudesDeg: readonly number[];
  /** Results of `createSearchKey`. */
  readonly searchKeys: readonly string[];
  /** An empty string stands for the English name. */
  readonly names: Readonly<Record<Language, readonly string[]>>;
  /** ISO 3166-1 codes separated by spaces. Empty in a disputed territory. */
  readonly countryKeys: readonly string[];
  readonly countryNamesByKey: Readonly<Partial<Record<string, TranslatedName>>>;
  readonly regionNamesById: Readonly<Partial<Record<string, TranslatedName>>>;
  readonly altitudesMById: Readonly<Partial<Record<string, number>>>;
}

// A search key holds every normalized name of a place: "| eiffel tower| tour eiffel|". A space
// precedes each word and bars enclose each name, so each kind of match is one substring search.

export function createSearchKey(normalizedNames: readonly string[]): string {
  return `| ${normalizedNames.join('| ')}|`;
}

/** The substring of every search key that has a word starting with `normalizedPrefix`. */
export function createPrefixPattern(normalizedPrefix: string): string {
  return ` ${normalizedPrefix}`;
}

/** The substring of every search key that has `normalizedName` as a complete name. */
export function createExactPattern(normalizedName: string): string {
  return createSearchKey([normalizedName]);
}
