import { getCountryWords } from '../text/countries';
import { isStopWord } from '../text/vocabulary';
import type { PlaceRow } from './PlaceRow';
import { computeWordQuality, type QueryWord } from './QueryWord';

export interface PlaceMatch {
  readonly place: PlaceRow;
  /** The index in `place.names` of the name that matches best. */
  readonly nameIndex: number;
  /** The match quality, in (0, 1], times (1 + importance). */
  readonly score: number;
}

/** Costs as much as a factor of about 15 in population. */
const ALTERNATE_NAME_FACTOR = 0.9;
/** A large city has hundreds of alternate names, so one often resembles a query by chance. */
const INEXACT_ALTERNATE_NAME_FACTOR = 0.7;
const DIFFERENT_SPACING_QUALITY = 0.95;
/** The share of the quality that depends on how much of the name the query covers. */
const COVERAGE_WEIGHT = 0.55;
const STOP_WORD_WEIGHT = 0.2;
const MISSING_WORD_QUALITY = 0.5;
/** Admits a complete name with four missing optional words. */
const MINIMUM_QUALITY = 0.06;

/** The quality of each query word and of each name word in one pairing of the two lists. */
interface Alignment {
  readonly queryQualities: number[];
  readonly isNameWordMatched: boolean[];
}

/** Pairs consecutive query words with a name that differs only in spaces: "newyork", "du bai". */
function alignJoinedWords(words: readonly QueryWord[], nameWords: string[]): Alignment | null {
  const joinedName = nameWords.join('');
  for (let startIndex = 0; startIndex < words.length; startIndex++) {
    let joinedText = '';
    for (let endIndex = startIndex; endIndex < words.length; endIndex++) {
      joinedText += words[endIndex].text;
      if (joinedText === joinedName) {
        const wordCount = endIndex - startIndex + 1;
        const quality = wordCount === nameWords.length ? 1 : DIFFERENT_SPACING_QUALITY;
        return {
          queryQualities: words.map(() => 0).fill(quality, startIndex, endIndex + 1),
          isNameWordMatched: nameWords.map(() => true),
        };
      }
    }
  }
  return null;
}

/** Pairs each query word with the best name word that is still unmatched, in any order. */
function alignWords(words: readonly QueryWord[], nameWords: string[]): Alignment {
  const isNameWordMatched = nameWords.map(() => false);
  const queryQualities = words.map((word) => {
    const qualities = nameWords.map((nameWord, index) =>
      isNameWordMatched[index] ? 0 : computeWordQuality(word, nameWord),
    );
    const bestQuality = Math.max(...qualities);
    if (bestQuality > 0) {
      isNameWordMatched[qualities.indexOf(bestQuality)] = true;
    }
    return bestQuality;
  });
  return { queryQualities, isNameWordMatched };
}

function computeTotalWeight(nameWords: readonly string[]): number {
  return nameWords.reduce((sum, word) => sum + (isStopWord(word) ? STOP_WORD_WEIGHT : 1), 0);
}

/** Returns 0 when `word` matches none of `indexedWords`. */
function computeBestQuality(word: QueryWord, indexedWords: readonly string[]): number {
  let bestQuality = 0;
  for (const indexedWord of indexedWords) {
    bestQuality = Math.max(bestQuality, computeWordQuality(word, indexedWord));
  }
  return bestQuality;
}

/** The quality that each query word has when it is not part of the name. */
function computeQualifierQualities(words: readonly QueryWord[], place: PlaceRow): number[] {
  const areaWords = place.areaWords.split(' ');
  return words.map((word) =>
    Math.max(
      word.isOptional ? MISSING_WORD_QUALITY : 0,
      computeBestQuality(word, areaWords),
      computeBestQuality(word, getCountryWords(place.countryCode)),
    ),
  );
}

/**
 * A necessary condition for either alignment. It allocates nothing, and rejects most of a city's
 * alternate names.
 */
function canNameMatch(words: readonly QueryWord[], searchName: string): boolean {
  for (const word of words) {
    // A name that differs in spaces contains no query word, but starts as one does.
    if (searchName.charCodeAt(0) === word.text.charCodeAt(0)) {
      return true;
    }
    for (const indexedWord of word.qualityByWord.keys()) {
      if (searchName.includes(indexedWord)) {
        return true;
      }
    }
  }
  return false;
}

/** Returns 0 unless a required word is in `searchName` and every word is accounted for. */
function computeNameQuality(
  words: readonly QueryWord[],
  searchName: string,
  qualifierQualities: readonly number[],
): number {
  if (!canNameMatch(words, searchName)) {
    return 0;
  }
  const nameWords = searchName.split(' ');
  const { queryQualities, isNameWordMatched } =
    alignJoinedWords(words, nameWords) ?? alignWords(words, nameWords);
  if (!words.some((word, index) => !word.isOptional && queryQualities[index] > 0)) {
    return 0;
  }
  const qualities = queryQualities.map((quality, index) =>
    Math.max(quality, qualifierQualities[index]),
  );
  const matchedWords = nameWords.filter((_, index) => isNameWordMatched[index]);
  const coverage = computeTotalWeight(matchedWords) / computeTotalWeight(nameWords);
  const wordQuality = qualities.reduce((product, quality) => product * quality);
  return wordQuality * (1 - COVERAGE_WEIGHT * (1 - coverage));
}

/** Returns null when no single name of `place` matches `words`. */
export function scorePlace(words: readonly QueryWord[], place: PlaceRow): PlaceMatch | null {
  const qualifierQualities = computeQualifierQualities(words, place);
  const qualities = place.searchNames.map((searchName, index) => {
    const quality = computeNameQuality(words, searchName, qualifierQualities);
    const alternateFactor = quality === 1 ? ALTERNATE_NAME_FACTOR : INEXACT_ALTERNATE_NAME_FACTOR;
    return index < place.primaryNameCount ? quality : quality * alternateFactor;
  });
  const bestQuality = Math.max(...qualities);
  if (bestQuality < MINIMUM_QUALITY) {
    return null;
  }
  return {
    place,
    nameIndex: qualities.indexOf(bestQuality),
    score: bestQuality * (1 + place.importance),
  };
}
