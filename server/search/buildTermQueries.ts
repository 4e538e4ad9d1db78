import { findCountryCodes, findCountryCodesByPrefix } from '../text/countries';
import { isNumber } from '../text/splitWords';
import type { QueryWord } from './QueryWord';
import { createTerm, type NameTier, type TermKind } from './terms';

/** The tsquery texts that a place must all match. */
export type TermQuery = readonly string[];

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

function buildQualifierQuery(word: QueryWord): string {
  const countryCodes = new Set([
    ...[...word.qualityByWord.keys()].flatMap(findCountryCodes),
    ...(word.isQualifierPrefix ? findCountryCodesByPrefix(word.text) : []),
  ]);
  return joinAlternatives([
    ...listWordTerms('areaWord', word, word.isQualifierPrefix),
    ...Array.from(countryCodes, (code) => createTerm('countryCode', code)),
  ]);
}

function buildNameQuery(nameWords: readonly QueryWord[]): string {
  if (nameWords.length === 1) {
    return joinAlternatives(listWordTerms('fullName', nameWords[0], false));
  }
  const term = createTerm('fullName', nameWords.map((word) => word.text).join(''));
  // The last word of "del r" is too short to be a prefix on its own, but "delr" is not.
  const { isPrefix, text } = nameWords[nameWords.length - 1];
  return isPrefix && text.length < MINIMUM_PREFIX_LENGTHS.minorWord ? `${term}:*` : term;
}

/** The leading words are a complete name. `qualifiers` has one tsquery text for each word. */
function buildLeadingNameQuery(words: readonly QueryWord[], qualifiers: readonly string[]): string {
  if (words.length === 1) {
    return buildNameQuery(words);
  }
  const shorterQuery = buildLeadingNameQuery(words.slice(0, -1), qualifiers.slice(0, -1));
  return joinAlternatives([buildNameQuery(words), `${shorterQuery}&${qualifiers.at(-1)}`]);
}

/** The trailing words, after at least one qualifier, are a complete name. */
function buildTrailingNameQuery(
  words: readonly QueryWord[],
  qualifiers: readonly string[],
): string {
  const remainingWords = words.slice(1);
  const alternatives = [buildNameQuery(remainingWords)];
  if (remainingWords.length > 1) {
    alternatives.push(buildTrailingNameQuery(remainingWords, qualifiers.slice(1)));
  }
  return `${qualifiers[0]}&${joinAlternatives(alternatives)}`;
}

/** Nests the alternatives, since PostgreSQL reads the index for every occurrence of a term. */
function buildFullNameQuery(words: readonly QueryWord[], qualifiers: readonly string[]): TermQuery {
  const alternatives = [buildLeadingNameQuery(words, qualifiers)];
  if (words.length > 1) {
    alternatives.push(buildTrailingNameQuery(words, qualifiers));
  }
  return [joinAlternatives(alternatives)];
}

/** Every word is in a name or is a qualifier, and at least one is in a name. */
function buildWordQuery(
  tier: NameTier,
  words: readonly QueryWord[],
  qualifiers: readonly string[],
): TermQuery {
  const nameTerms = words.map((word) =>
    listWordTerms(tier, word, word.isPrefix && word.text.length >= MINIMUM_PREFIX_LENGTHS[tier]),
  );
  if (words.length === 1) {
    return [joinAlternatives(nameTerms[0])];
  }
  // The last word is a qualifier only when an earlier word is in a name.
  const earlierName = joinAlternatives(nameTerms.slice(0, -1).flat());
  return nameTerms.map((terms, index) => {
    const qualifier = qualifiers[index];
    const isLast = index === words.length - 1;
    return joinAlternatives([...terms, isLast ? `${qualifier}&${earlierName}` : qualifier]);
  });
}

/** The queries that find the candidates for `queryWords`, the most promising first. */
export function buildTermQueries(queryWords: readonly QueryWord[]): TermQuery[] {
  const words = queryWords.filter((word) => !word.isOptional);
  if (words.length === 0) {
    return [];
  }
  const qualifiers = words.length === 1 ? [] : words.map(buildQualifierQuery);
  const queries = [buildFullNameQuery(words, qualifiers)];

  const houseNumberTerms = queryWords
    .filter((word) => isNumber(word.text))
    .map((word) => createTerm('addressWord', word.text));
  if (houseNumberTerms.length > 0 && houseNumberTerms.length < queryWords.length) {
    const streetQuery = buildWordQuery('addressWord', words, qualifiers);
    queries.push([...streetQuery, joinAlternatives(houseNumberTerms)]);
  }
  return [
    ...queries,
    buildWordQuery('majorWord', words, qualifiers),
    buildWordQuery('minorWord', words, qualifiers),
  ];
}
