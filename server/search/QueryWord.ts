import { isNumber } from '../text/splitWords';
import { isOptionalWord, listSynonyms } from '../text/vocabulary';

/** One word of a query, with the indexed words that it matches. */
export interface QueryWord {
  readonly text: string;
  /** The match quality, in (0, 1], of `text` itself, its synonyms and its spelling corrections. */
  readonly qualityByWord: ReadonlyMap<string, number>;
  readonly isPrefix: boolean;
  readonly isOptional: boolean;
}

const SYNONYM_QUALITY = 0.97;
const MINIMUM_PREFIX_QUALITY = 0.5;
const MAXIMUM_PREFIX_QUALITY = 0.72;
const MINIMUM_INNER_PREFIX_LENGTH = 3;

/** Every word must match, and only the last may be incomplete. */
export function createStrictWords(texts: readonly string[]): QueryWord[] {
  return texts.map((text, index) => ({
    text,
    qualityByWord: new Map([
      [text, 1],
      ...listSynonyms(text).map((synonym) => [synonym, SYNONYM_QUALITY] as const),
    ]),
    isPrefix: index === texts.length - 1 && !isNumber(text),
    isOptional: false,
  }));
}

/** Also accepts `corrections`, an incomplete word at any position and a missing optional word. */
export function relaxWord(word: QueryWord, corrections: ReadonlyMap<string, number>): QueryWord {
  const { text } = word;
  return {
    text,
    qualityByWord: new Map([...corrections, ...word.qualityByWord]),
    isPrefix: word.isPrefix || (text.length >= MINIMUM_INNER_PREFIX_LENGTH && !isNumber(text)),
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
