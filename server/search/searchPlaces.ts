import type { Pool } from 'pg';

import { computeSphericalDistanceM } from '../../src/core/geodesy/distance';
import type { Language } from '../../src/core/locale/Language';
import { splitWords } from '../text/splitWords';
import { isOptionalWord } from '../text/vocabulary';
import { findCandidates } from './findCandidates';
import { findCorrections } from './findCorrections';
import { formatResult, type GeocodeResult } from './formatResult';
import type { PlaceRow } from './PlaceRow';
import { createStrictWords, isCorrectable, type QueryWord, relaxWord } from './QueryWord';
import { type PlaceMatch, scorePlace } from './scorePlace';

export interface SearchRequest {
  readonly text: string;
  readonly limit: number;
  readonly language: Language;
}

/** No name with its qualifiers has more words, and the cost of a query grows with their square. */
const MAXIMUM_WORD_COUNT = 16;
/** The score of a small town's incomplete name. Below it, the query may be a misspelling. */
const SUFFICIENT_SCORE = 1.1;
/** Matches below this fraction of the best score are omitted. */
const MINIMUM_RELATIVE_SCORE = 0.4;

function isSamePlace(first: PlaceRow, second: PlaceRow): boolean {
  const firstNames = first.searchNames.slice(0, first.primaryNameCount);
  const secondNames = second.searchNames.slice(0, second.primaryNameCount);
  return (
    firstNames.some((name) => secondNames.includes(name)) &&
    computeSphericalDistanceM(first, second) <= Math.min(first.extentM, second.extentM)
  );
}

function selectBestMatches(matches: readonly PlaceMatch[], limit: number): PlaceMatch[] {
  const minimumScore = MINIMUM_RELATIVE_SCORE * Math.max(...matches.map(({ score }) => score));
  const bestMatches: PlaceMatch[] = [];
  for (const match of matches.toSorted((first, second) => second.score - first.score)) {
    if (
      bestMatches.length < limit &&
      match.score >= minimumScore &&
      !bestMatches.some(({ place }) => isSamePlace(place, match.place))
    ) {
      bestMatches.push(match);
    }
  }
  return bestMatches;
}

function scorePlaces(words: readonly QueryWord[], places: readonly PlaceRow[]): PlaceMatch[] {
  return places.map((place) => scorePlace(words, place)).filter((match) => match !== null);
}

/** Matches `texts` as typed and, when that finds nothing convincing, with relaxed rules. */
async function findMatches(pool: Pool, texts: string[], limit: number): Promise<PlaceMatch[]> {
  if (texts.length === 0 || texts.length > MAXIMUM_WORD_COUNT) {
    return [];
  }
  const strictWords = createStrictWords(texts);
  const correctableTexts = [...new Set(texts)].filter(isCorrectable);
  const strictCandidates = await findCandidates(pool, strictWords, limit, correctableTexts);
  const strictMatches = scorePlaces(strictWords, strictCandidates.places);
  if (strictMatches.some((match) => match.score >= SUFFICIENT_SCORE)) {
    return strictMatches;
  }
  const corrections =
    strictCandidates.corrections ?? (await findCorrections(pool, correctableTexts));
  const relaxedWords = strictWords.map((word) => relaxWord(word, corrections));
  const relaxedCandidates = await findCandidates(pool, relaxedWords, limit);
  return [...strictMatches, ...scorePlaces(relaxedWords, relaxedCandidates.places)];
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
