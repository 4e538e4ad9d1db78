/** Keeps an angle, a signed value, coordinates or a code left-to-right in an Arabic paragraph. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
