/** Shortens `text` to `maximumLength` UTF-16 code units, ellipsis included, between code points. */
export function truncateText(text: string, maximumLength: number): string {
  if (text.length <= maximumLength) {
    return text;
  }
  const prefix = text.slice(0, maximumLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${prefix.trimEnd()}…`;
}
