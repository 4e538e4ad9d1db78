import { normalizeSearchText } from '../text/normalizeSearchText';

/** Arguments for `String.prototype.slice`. */
export interface TextRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

const ARABIC_ARTICLE = 'ال';

/** Index of `prefix` at the start of a word or after its Arabic article, or -1. */
function findPrefixIndex(normalizedName: string, prefix: string): number {
  const paddedName = ` ${normalizedName}`;
  const wordIndex = paddedName.indexOf(` ${prefix}`);
  if (wordIndex >= 0) {
    return wordIndex;
  }
  const articleIndex = paddedName.indexOf(` ${ARABIC_ARTICLE}${prefix}`);
  return articleIndex >= 0 ? articleIndex + ARABIC_ARTICLE.length : -1;
}

/** Converts a range of `normalizeSearchText(name)` to whole letters of `name`, with their marks. */
function convertToNameRange(name: string, { startIndex, endIndex }: TextRange): TextRange {
  // The appended letter prevents the removal of a trailing separator.
  const normalizedIndexes = Array.from(
    { length: name.length + 1 },
    (_, nameIndex) => normalizeSearchText(`${name.slice(0, nameIndex)}x`).length - 1,
  );
  const letterStartIndex = Math.max(...normalizedIndexes.filter((index) => index <= startIndex));
  const letterEndIndex = Math.min(...normalizedIndexes.filter((index) => index >= endIndex));
  return {
    startIndex: normalizedIndexes.lastIndexOf(letterStartIndex),
    endIndex: normalizedIndexes.lastIndexOf(letterEndIndex),
  };
}

/**
 * The part of a displayed `name` to highlight: the whole `query` if it matches, otherwise its first
 * matching word, otherwise `query` inside a word. Null without a match, as when the place was found
 * by a name in another language.
 */
export function findMatchedRange(name: string, query: string): TextRange | null {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return null;
  }
  const normalizedName = normalizeSearchText(name);
  for (const prefix of [normalizedQuery, ...normalizedQuery.split(' ')]) {
    const startIndex = findPrefixIndex(normalizedName, prefix);
    if (startIndex >= 0) {
      return convertToNameRange(name, { startIndex, endIndex: startIndex + prefix.length });
    }
  }
  const infixIndex = normalizedName.indexOf(normalizedQuery);
  const infixRange = { startIndex: infixIndex, endIndex: infixIndex + normalizedQuery.length };
  return infixIndex < 0 ? null : convertToNameRange(name, infixRange);
}
