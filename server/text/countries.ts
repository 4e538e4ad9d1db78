import isoCountries from 'i18n-iso-countries';

import { type Language, LANGUAGES } from '../../src/core/locale/Language';
import { splitWords } from './splitWords';

interface CountryIndex {
  readonly wordsByCode: Map<string, string[]>;
  readonly codesByWord: Map<string, string[]>;
}

const displayNames = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

/** `countryCode` is an upper-case ISO 3166-1 alpha-2 code. */
export function getCountryName(countryCode: string, language: Language): string {
  return displayNames.get(language)?.of(countryCode) ?? countryCode;
}

function buildCountryIndex(): CountryIndex {
  const index: CountryIndex = { wordsByCode: new Map(), codesByWord: new Map() };
  for (const [code, alpha3Code] of Object.entries(isoCountries.getAlpha2Codes())) {
    const names = LANGUAGES.flatMap((language) => [
      getCountryName(code, language),
      ...(isoCountries.getName(code, language, { select: 'all' }) ?? []),
    ]);
    const words = [...new Set([code, alpha3Code, ...names].flatMap(splitWords))];
    index.wordsByCode.set(code, words);
    for (const word of words) {
      index.codesByWord.set(word, [...(index.codesByWord.get(word) ?? []), code]);
    }
  }
  return index;
}

const { wordsByCode, codesByWord } = buildCountryIndex();

/** The ISO codes of all countries and the words of their names in the app's languages. */
export const COUNTRY_WORDS: readonly string[] = [...codesByWord.keys()];

export function getCountryWords(countryCode: string | null): readonly string[] {
  return wordsByCode.get(countryCode ?? '') ?? [];
}

export function findCountryCodes(word: string): readonly string[] {
  return codesByWord.get(word) ?? [];
}
