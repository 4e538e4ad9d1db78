import type { Pool } from 'pg';

import { computeSphericalDistanceM } from '../../src/core/geodesy/distance';
import type { Language } from '../../src/core/locale/Language';
import { splitWords } from '../text/splitWords';
import { isOptionalWord } from '../text/vocabulary';
import { findCandidates } from './findCandidates';
import { findCorrections } from './findCorrections';
import { formatResult, type GeocodeResult } from './formatResult';
import type { PlaceRow } from './PlaceRow';
import { createStrictWords, type QueryWord, relaxWord } from './QueryWord';
import { type PlaceMatch, scorePlace } from './scorePlace';

export interface SearchRequest {
  readonly text: string;
  readonly limit: number;
  readonly language: Language;
}

/** No name with its qualifiers has more words, and the cost of a query grows with their square. */
const MAXIMUM_WORD_COUNT = 20;
/** The score of a hamlet's complete name. Below it, the query may be a misspelling. */
const SUFFICIENT_SCORE = 1.15;
/** Sources put the centre of one town kilometres apart, but two shops of a chain can be close. */
const DUPLICATE_SETTLEMENT_DISTANCE_M = 3000;
const DUPLICATE_FEATURE_DISTANCE_M = 150;

function isSamePlace(first: PlaceRow, second: PlaceRow): boolean {
  const maximumDistanceM =
    first.isCountryInLabel && second.isCountryInLabel
      ? DUPLICATE_SETTLEMENT_DISTANCE_M
      : DUPLICATE_FEATURE_DISTANCE_M;
  const firstNames = first.searchNames.slice(0, first.primaryNameCount);
  const secondNames = second.searchNames.slice(0, second.primaryNameCount);
  return (
    firstNames.some((name) => secondNames.includes(name)) &&
    computeSphericalDistanceM(first, second) <= maximumDistanceM
  );
}

function selectBestMatches(matches: readonly PlaceMatch[], limit: number): PlaceMatch[] {
  const bestMatches: PlaceMatch[] = [];
  for (const match of matches.toSorted((first, second) => second.score - first.score)) {
    if (
      bestMatches.length < limit &&
      !bestMatches.some(({ place }) => isSamePlace(place, match.place))
    ) {
      bestMatches.push(match);
    }
  }
  return bestMatches;
}

async function matchWords(pool: Pool, words: QueryWord[], limit: number): Promise<PlaceMatch[]> {
  const candidates = await findCandidates(pool, words, limit);
  return candidates.flatMap((place) => scorePlace(words, place) ?? []);
}

/** Matches `texts` as typed and, when that finds nothing convincing, with relaxed rules. */
async function findMatches(pool: Pool, texts: string[], limit: number): Promise<PlaceMatch[]> {
  if (texts.length === 0 || texts.length > MAXIMUM_WORD_COUNT) {
    return [];
  }
  const strictWords = createStrictWords(texts);
  const strictMatches = await matchWords(pool, strictWords, limit);
  if (strictMatches.some((match) => match.score >= SUFFICIENT_SCORE)) {
    return strictMatches;
  }
  // Sequential, so that one request never holds more than one connection.
  const relaxedWords: QueryWord[] = [];
  for (const word of strictWords) {
    relaxedWords.push(relaxWord(word, await findCorrections(pool, word.text)));
  }
  return [...strictMatches, ...(await matchWords(pool, relaxedWords, limit))];
}

/** The best matches first. With an unknown qualifier, the text before the first comma is used. */
export async function searchPlaces(pool: Pool, request: SearchRequest): Promise<GeocodeResult[]> {
  const { text, limit, language } = request;
  const texts = splitWords(text);
  let matches = await findMatches(pool, texts, limit);
  if (matches.length === 0) {
    const nameTexts = splitWords(text.split(/[,،\n]/)[0]);
    if (nameTexts.length < texts.length && !nameTexts.every(isOptionalWord)) {
      matches = await findMatches(pool, nameTexts, limit);
    }
  }
  return selectBestMatches(matches, limit).map(({ place, nameIndex }) =>
    formatResult(place, language, nameIndex),
  );
}
