import { COUNTRY_WORDS, findCountryCodes } from '../text/countries';
import { isNumber } from '../text/splitWords';
import type { QueryWord } from './QueryWord';
import { createTerm, type NameTier } from './terms';

/** A shorter prefix matches too many index entries, so it is looked up as a complete word. */
const MINIMUM_PREFIX_LENGTHS = { majorWord: 1, minorWord: 3, addressWord: 3, areaWord: 3 };

function joinAlternatives(queries: readonly string[]): string {
  return `(${queries.join('|')})`;
}

function listWordTerms(kind: NameTier | 'areaWord', word: QueryWord): string[] {
  const isPrefix = word.isPrefix && word.text.length >= MINIMUM_PREFIX_LENGTHS[kind];
  return Array.from(word.qualityByWord.keys(), (text) =>
    isPrefix && text === word.text ? `${createTerm(kind, text)}:*` : createTerm(kind, text),
  );
}

function listQualifierTerms(word: QueryWord): string[] {
  const countryWords = [...word.qualityByWord.keys()];
  if (word.isPrefix && word.text.length >= MINIMUM_PREFIX_LENGTHS.areaWord) {
    countryWords.push(...COUNTRY_WORDS.filter((countryWord) => countryWord.startsWith(word.text)));
  }
  const countryCodes = new Set(countryWords.flatMap(findCountryCodes));
  return [
    ...listWordTerms('areaWord', word),
    ...Array.from(countryCodes, (code) => createTerm('countryCode', code)),
  ];
}

/** The leading or the trailing words are a complete name, and the others are qualifiers. */
function buildFullNameQuery(words: readonly QueryWord[], qualifierTerms: string[][]): string {
  function buildSpanQuery(startIndex: number, endIndex: number): string {
    const nameTexts = words.slice(startIndex, endIndex).map((word) => word.text);
    const qualifiers = qualifierTerms.toSpliced(startIndex, endIndex - startIndex);
    const nameTerm = createTerm('fullName', nameTexts.join(''));
    return [nameTerm, ...qualifiers.map(joinAlternatives)].join('&');
  }

  const spanQueries = [buildSpanQuery(0, words.length)];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    spanQueries.push(buildSpanQuery(0, splitIndex), buildSpanQuery(splitIndex, words.length));
  }
  return joinAlternatives(spanQueries);
}

/** Every word is in a name or is a qualifier, and at least one is in a name. */
function buildWordQuery(
  tier: NameTier,
  words: readonly QueryWord[],
  qualifierTerms: string[][],
): string {
  const nameTerms = words.map((word) => listWordTerms(tier, word));
  if (words.length === 1) {
    return joinAlternatives(nameTerms[0]);
  }
  const wordTerms = nameTerms.map((terms, index) => [...terms, ...qualifierTerms[index]]);
  return [nameTerms.flat(), ...wordTerms].map(joinAlternatives).join('&');
}

/** The tsquery texts that find the candidates for `queryWords`, the most promising first. */
export function buildTermQueries(queryWords: readonly QueryWord[]): string[] {
  const words = queryWords.filter((word) => !word.isOptional);
  if (words.length === 0) {
    return [];
  }
  const qualifierTerms = words.length === 1 ? [[]] : words.map(listQualifierTerms);
  const queries = [buildFullNameQuery(words, qualifierTerms)];

  const houseNumberTerms = queryWords
    .filter((word) => isNumber(word.text))
    .map((word) => createTerm('addressWord', word.text));
  if (houseNumberTerms.length > 0 && houseNumberTerms.length < queryWords.length) {
    const streetQuery = buildWordQuery('addressWord', words, qualifierTerms);
    queries.push(`${joinAlternatives(houseNumberTerms)}&${streetQuery}`);
  }
  return [
    ...queries,
    buildWordQuery('majorWord', words, qualifierTerms),
    buildWordQuery('minorWord', words, qualifierTerms),
  ];
}
