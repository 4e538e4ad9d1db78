/** Keeps an angle, a signed value, coordinates or a code left-to-right in an Arabic paragraph. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Orders a value and its Arabic unit in text whose direction is left-to-right, as in an instrument. */
export function isolateRightToLeft(text: string): string {
  return `\u2067${text}\u2069`;
}
