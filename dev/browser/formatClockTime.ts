const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns `HH:MM:SS`. */
export function formatClockTime(unixTimeMs: number, timeZone: string): string {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium', timeZone });
  formatsByTimeZone.set(timeZone, format);
  return format.format(unixTimeMs);
}
