import { combineOccurrences } from './combineResults';
import type { LocationParseResult } from './LocationParseResult';

export interface Extraction {
  readonly result: LocationParseResult;
  /** The text with a placeholder for each match, so that no other notation reads its digits. */
  readonly remainingText: string;
}

/** U+FFFC OBJECT REPLACEMENT CHARACTER. */
export const MATCH_PLACEHOLDER = '\ufffc';

/** Bounds the quadratic time of merging duplicates. Longer lists are imported as files. */
const MAXIMUM_MATCH_COUNT = 100;

/** `pattern` has the `g` flag. `parseMatch` returns null for a match that is ordinary text. */
export function extractMatches(
  text: string,
  pattern: RegExp,
  parseMatch: (match: RegExpExecArray) => LocationParseResult | null,
): Extraction {
  const results: LocationParseResult[] = [];
  let remainingText = '';
  let copiedLength = 0;
  for (const match of text.matchAll(pattern)) {
    if (results.length >= MAXIMUM_MATCH_COUNT) {
      return { result: { error: 'no_location' }, remainingText: '' };
    }
    const result = parseMatch(match);
    if (result !== null) {
      results.push(result);
      remainingText += text.slice(copiedLength, match.index) + MATCH_PLACEHOLDER;
      copiedLength = match.index + match[0].length;
    }
  }
  return {
    result: combineOccurrences(results),
    remainingText: remainingText + text.slice(copiedLength),
  };
}
