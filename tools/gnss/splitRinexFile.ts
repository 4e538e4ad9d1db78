export interface RinexFile {
  readonly version: number;
  /** `O` for observations and `N` for navigation data. */
  readonly fileType: string;
  readonly headerLines: readonly string[];
  readonly bodyLines: readonly string[];
}

// A label belongs in column 60, but phone apps misplace it, so it is matched at the end of its line.

const VERSION_LABEL = 'RINEX VERSION / TYPE';

function hasLabel(line: string, label: string): boolean {
  return line.trimEnd().endsWith(label);
}

export function isRinexText(text: string): boolean {
  return hasLabel(text.split('\n', 1)[0], VERSION_LABEL);
}

export function splitRinexFile(text: string): RinexFile {
  if (!isRinexText(text)) {
    throw new Error(`the first line must have the label "${VERSION_LABEL}"`);
  }
  const lines = text.split('\n');
  const endIndex = lines.findIndex((line) => hasLabel(line, 'END OF HEADER'));
  if (endIndex < 0) {
    throw new Error('the RINEX header has no "END OF HEADER" line');
  }
  const [versionText, typeText] = splitFields(lines[0]);
  return {
    version: Number(versionText),
    fileType: typeText.charAt(0),
    headerLines: lines.slice(0, endIndex),
    bodyLines: lines.slice(endIndex + 1),
  };
}

/** Returns the lines that have `label`, without it. */
export function findHeaderLines(lines: readonly string[], label: string): string[] {
  return lines
    .filter((line) => hasLabel(line, label))
    .map((line) => line.slice(0, line.lastIndexOf(label)));
}

export function splitFields(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}
