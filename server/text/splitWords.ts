import { normalizeSearchText } from '../../src/core/text/normalizeSearchText';

const WORD = /[\p{L}\p{M}]+|\d+/gu;
/** Two or more initials, as in "D.C." and "U.S.A". */
const DOTTED_INITIALS = /(?<![\p{L}\p{M}])[a-z](?:\.[a-z])+(?![\p{L}\p{M}])/giu;

/** The normalized words of a name or a query. Each has only letters or only digits. */
export function splitWords(text: string): string[] {
  const undottedText = text.replace(DOTTED_INITIALS, (initials) => initials.replaceAll('.', ''));
  return normalizeSearchText(undottedText).match(WORD) ?? [];
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

export function hasArabicLetter(text: string): boolean {
  return /[\u0621-\u064a]/.test(text);
}
