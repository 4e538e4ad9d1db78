/**
 * A term is a lexeme of `places.terms`: one of these markers, then a word. Name words are split
 * into three tiers, so that a common word or a short prefix reads the few major places first and
 * the many others only when those are not enough.
 */
export const TERM_MARKERS = {
  /** A complete name, with its words joined. */
  fullName: 'F',
  majorWord: 'M',
  minorWord: 'W',
  addressWord: 'H',
  /** A word of an enclosing area: a district, a city, a region or a postcode. */
  areaWord: 'A',
  countryCode: 'C',
} as const;

export type TermKind = keyof typeof TERM_MARKERS;
export type NameTier = 'majorWord' | 'minorWord' | 'addressWord';

/** A lexeme holds 2,046 bytes, and a character takes up to 4. */
const TERM_TEXT = /^.{0,200}/u;

/** `text` has only letters and digits, so the term needs no quoting in a tsvector or a tsquery. */
export function createTerm(kind: TermKind, text: string): string {
  return TERM_MARKERS[kind] + text.match(TERM_TEXT)?.[0];
}
