import { findCountryCodes, findCountryCodesByPrefix } from '../text/countries';
import { isNumber } from '../text/splitWords';
import type { QueryWord } from './QueryWord';
import { createTerm, type NameTier, type TermKind } from './terms';

type WordSpan = readonly [startIndex: number, endIndex: number];

/** A shorter prefix matches too many index entries, so it is looked up as a complete word. */
const MINIMUM_PREFIX_LENGTHS = { majorWord: 1, minorWord: 2, addressWord: 2 };

function joinAlternatives(queries: readonly string[]): string {
  return `(${queries.join('|')})`;
}

function listWordTerms(kind: TermKind, word: QueryWord, isPrefix: boolean): string[] {
  return [...word.qualityByWord.keys()].map((text) =>
    isPrefix && text === word.text ? `${createTerm(kind, text)}:*` : createTerm(kind, text),
  );
}

function listQualifierTerms(word: QueryWord): string[] {
  const countryCodes = new Set([
    ...[...word.qualityByWord.keys()].flatMap(findCountryCodes),
    ...(word.isQualifierPrefix ? findCountryCodesByPrefix(word.text) : []),
  ]);
  return [
    ...listWordTerms('areaWord', word, word.isQualifierPrefix),
    ...Array.from(countryCodes, (code) => createTerm('countryCode', code)),
  ];
}

function listFullNameTerms(nameWords: readonly QueryWord[]): string[] {
  if (nameWords.length === 1) {
    return listWordTerms('fullName', nameWords[0], false);
  }
  const term = createTerm('fullName', nameWords.map((word) => word.text).join(''));
  // The last word of "del r" is too short to be a prefix on its own, but "delr" is not.
  const { isPrefix, text } = nameWords[nameWords.length - 1];
  return [isPrefix && text.length < MINIMUM_PREFIX_LENGTHS.minorWord ? `${term}:*` : term];
}

/** The words in [startIndex, endIndex) are a complete name, and the others are qualifiers. */
function buildSpanQuery(
  words: readonly QueryWord[],
  qualifierTerms: string[][],
  [startIndex, endIndex]: WordSpan,
): string {
  const nameTerms = listFullNameTerms(words.slice(startIndex, endIndex));
  const qualifiers = qualifierTerms.toSpliced(startIndex, endIndex - startIndex);
  return [nameTerms, ...qualifiers].map(joinAlternatives).join('&');
}

/** The leading or the trailing words are a complete name. */
function buildFullNameQuery(words: readonly QueryWord[], qualifierTerms: string[][]): string {
  const spans: WordSpan[] = [[0, words.length]];
  for (let splitIndex = 1; splitIndex < words.length; splitIndex++) {
    spans.push([0, splitIndex], [splitIndex, words.length]);
  }
  return joinAlternatives(spans.map((span) => buildSpanQuery(words, qualifierTerms, span)));
}

/** Every word is in a name or is a qualifier, and at least one is in a name. */
function buildWordQuery(
  tier: NameTier,
  words: readonly QueryWord[],
  qualifierTerms: string[][],
): string {
  const nameTerms = words.map((word) =>
    listWordTerms(tier, word, word.isPrefix && word.text.length >= MINIMUM_PREFIX_LENGTHS[tier]),
  );
  if (words.length === 1) {
    return joinAlternatives(nameTerms[0]);
  }
  const wordTerms = nameTerms.map((terms, index) => [...terms, ...qualifierTerms[index]]);
  // The operand with every name term is last, since PostgreSQL stops at the first that fails.
  return [...wordTerms, nameTerms.flat()].map(joinAlternatives).join('&');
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
