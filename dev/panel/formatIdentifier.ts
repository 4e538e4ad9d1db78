/** Converts `screenWakeLock` to `Screen wake lock`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}
