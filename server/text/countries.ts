import isoCountries from 'i18n-iso-countries';

import { type Language, LANGUAGES } from '../../src/core/locale/Language';
import { splitWords } from './splitWords';

interface CountryIndex {
  readonly wordsByCode: Map<string, string[]>;
  readonly codesByWord: Map<string, string[]>;
  readonly codesByPrefix: Map<string, string[]>;
}

const displayNames = new Map(
  LANGUAGES.map((language) => [language, new Intl.DisplayNames(language, { type: 'region' })]),
);

/** Caches `getCountryName`, because `Intl.DisplayNames` is slow. */
const countryNames = new Map<string, string>();

/** `countryCode` is an upper-case ISO 3166-1 alpha-2 code. */
export function getCountryName(countryCode: string, language: Language): string {
  const key = `${language}-${countryCode}`;
  let name = countryNames.get(key);
  if (name === undefined) {
    name = displayNames.get(language)?.of(countryCode) ?? countryCode;
    countryNames.set(key, name);
  }
  return name;
}

/** The ISO codes of a country, and its names and abbreviations in the app's languages. */
export function listCountryNames(countryCode: string): string[] {
  const names = LANGUAGES.flatMap((language) => [
    getCountryName(countryCode, language),
    ...(isoCountries.getName(countryCode, language, { select: 'all' }) ?? []),
  ]);
  return [countryCode, isoCountries.alpha2ToAlpha3(countryCode) ?? countryCode, ...names];
}

function listPrefixes(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1));
}

function addCountryCode(codesByKey: Map<string, string[]>, keys: string[], code: string): void {
  for (const key of new Set(keys)) {
    codesByKey.set(key, [...(codesByKey.get(key) ?? []), code]);
  }
}

function buildCountryIndex(): CountryIndex {
  const index: CountryIndex = {
    wordsByCode: new Map(),
    codesByWord: new Map(),
    codesByPrefix: new Map(),
  };
  for (const code of Object.keys(isoCountries.getAlpha2Codes())) {
    const words = [...new Set(listCountryNames(code).flatMap(splitWords))];
    index.wordsByCode.set(code, words);
    addCountryCode(index.codesByWord, words, code);
    addCountryCode(index.codesByPrefix, words.flatMap(listPrefixes), code);
  }
  return index;
}

const { wordsByCode, codesByWord, codesByPrefix } = buildCountryIndex();

/** The ISO codes of all countries and the words of their names in the app's languages. */
export const COUNTRY_WORDS: readonly string[] = [...codesByWord.keys()];

export function getCountryWords(countryCode: string | null): readonly string[] {
  return wordsByCode.get(countryCode ?? '') ?? [];
}

export function findCountryCodes(word: string): readonly string[] {
  return codesByWord.get(word) ?? [];
}

/** The countries with a word that starts with `prefix`. */
export function findCountryCodesByPrefix(prefix: string): readonly string[] {
  return codesByPrefix.get(prefix) ?? [];
}
