export interface RinexFile {
  readonly version: number;
  /** `O` for observations and `N` for navigation data. */
  readonly fileType: string;
  /** The first 60 columns of the header lines, by their label. */
  readonly header: ReadonlyMap<string, readonly string[]>;
  readonly bodyLines: readonly string[];
}

const LABEL_COLUMN = 60;
const VERSION_LABEL = 'RINEX VERSION / TYPE';

export function isRinexText(text: string): boolean {
  return text.startsWith(VERSION_LABEL, LABEL_COLUMN);
}

export function splitRinexFile(text: string): RinexFile {
  if (!isRinexText(text)) {
    throw new Error(`the first line must have the label "${VERSION_LABEL}"`);
  }
  const lines = text.split('\n');
  const endIndex = lines.findIndex((line) => line.startsWith('END OF HEADER', LABEL_COLUMN));
  if (endIndex < 0) {
    throw new Error('the RINEX header has no "END OF HEADER" line');
  }
  const header = new Map<string, string[]>();
  for (const line of lines.slice(0, endIndex)) {
    const label = line.slice(LABEL_COLUMN).trim();
    header.set(label, [...(header.get(label) ?? []), line.slice(0, LABEL_COLUMN)]);
  }
  return {
    version: Number(text.slice(0, 9)),
    fileType: text.charAt(20),
    header,
    bodyLines: lines.slice(endIndex + 1),
  };
}

export function splitFields(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}
