import { findCountryCodes } from '../text/countries';
import { isNumber } from '../text/splitWords';
import { isOptionalWord, listSynonyms } from '../text/vocabulary';
import type { Correction } from './findCorrections';

/** One word of a query, with the indexed words that it matches. */
export interface QueryWord {
  readonly text: string;
  /** The match quality, in (0, 1], of `text` itself, its synonyms and its spelling corrections. */
  readonly qualityByWord: ReadonlyMap<string, number>;
  readonly isPrefix: boolean;
  /** Such a prefix matches whole regions, so the index is searched for it only when needed. */
  readonly isQualifierPrefix: boolean;
  readonly isOptional: boolean;
}

const SYNONYM_QUALITY = 0.97;
const MINIMUM_PREFIX_QUALITY = 0.6;
const MAXIMUM_PREFIX_QUALITY = 0.78;
const QUALITY_BY_EDIT_COUNT = { 1: 0.65, 2: 0.45 };
const MINIMUM_CORRECTABLE_LENGTH = 3;
/** The input limit of fuzzystrmatch is 255 characters. */
const MAXIMUM_CORRECTABLE_LENGTH = 100;
/** Many country codes are also the start of a word, as "can" and "mar" are. */
const ISO_ALPHA3_LENGTH = 3;

/** Every word must match, and only the last may be incomplete. */
export function createStrictWords(texts: readonly string[]): QueryWord[] {
  return texts.map((text, index) => ({
    text,
    qualityByWord: new Map([
      [text, 1],
      ...listSynonyms(text).map((synonym) => [synonym, SYNONYM_QUALITY] as const),
    ]),
    isPrefix: index === texts.length - 1 && !isNumber(text),
    isQualifierPrefix: false,
    isOptional: false,
  }));
}

/** Country names, stop words, numbers and very short or long words are taken as typed. */
export function isCorrectable(text: string): boolean {
  return (
    text.length >= MINIMUM_CORRECTABLE_LENGTH &&
    text.length <= MAXIMUM_CORRECTABLE_LENGTH &&
    !isOptionalWord(text) &&
    (text.length === ISO_ALPHA3_LENGTH || findCountryCodes(text).length === 0)
  );
}

/** Also accepts `corrections`, an incomplete word at any position and a missing optional word. */
export function relaxWord(word: QueryWord, corrections: readonly Correction[]): QueryWord {
  const { text } = word;
  const correctionEntries = corrections
    .filter((correction) => correction.text === text)
    .map((correction) => [correction.word, QUALITY_BY_EDIT_COUNT[correction.editCount]] as const);
  return {
    text,
    qualityByWord: new Map([...correctionEntries, ...word.qualityByWord]),
    isPrefix: word.isPrefix || correctionEntries.length > 0,
    isQualifierPrefix: word.isPrefix && isCorrectable(text),
    isOptional: isOptionalWord(text),
  };
}

/** Returns 1 for the same word and 0 for no match. */
export function computeWordQuality(queryWord: QueryWord, indexedWord: string): number {
  const quality = queryWord.qualityByWord.get(indexedWord) ?? 0;
  if (!queryWord.isPrefix || !indexedWord.startsWith(queryWord.text)) {
    return quality;
  }
  const typedFraction = queryWord.text.length / indexedWord.length;
  return Math.max(
    quality,
    MINIMUM_PREFIX_QUALITY + typedFraction * (MAXIMUM_PREFIX_QUALITY - MINIMUM_PREFIX_QUALITY),
  );
}
