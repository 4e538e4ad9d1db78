// A search key holds every normalized name of a place: "| eiffel tower| tour eiffel|". A space
// precedes each word and bars enclose each name, so each kind of match is one substring search.

export function createSearchKey(normalizedNames: readonly string[]): string {
  return `| ${normalizedNames.join('| ')}|`;
}

/** The substring of every search key that has a word starting with `normalizedPrefix`. */
export function createPrefixPattern(normalizedPrefix: string): string {
  return ` ${normalizedPrefix}`;
}

/** The substring of every search key that has `normalizedName` as a complete name. */
export function createExactPattern(normalizedName: string): string {
  return createSearchKey([normalizedName]);
}
