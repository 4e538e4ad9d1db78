import { CodedError } from '../../errors/CodedError';

export class RinexError extends CodedError<
  'unsupported_format' | 'unsupported_version' | 'corrupted' | 'too_large'
> {}

export interface RinexHeader {
  readonly version: number;
  /** `O` for observations and `N` for navigation data. */
  readonly fileType: string;
  readonly lines: readonly string[];
  /** The index in the file's text of the first line after the header. */
  readonly bodyOffset: number;
}

const VERSION_LABEL = 'RINEX VERSION / TYPE';
const END_LABEL = /END OF HEADER[ \r]*(\n|$)/;
/** About 2,500 lines. The header of a file merged from hundreds of stations is shorter. */
const MAXIMUM_HEADER_LENGTH = 200_000;

/** A label belongs in column 60, but phone apps misplace it, so it is matched at the line's end. */
function hasLabel(line: string, label: string): boolean {
  return line.trimEnd().endsWith(label);
}

export function isRinexText(text: string): boolean {
  return hasLabel(text.split('\n', 1)[0], VERSION_LABEL);
}

export function parseRinexHeader(text: string): RinexHeader {
  if (!isRinexText(text)) {
    throw new RinexError(
      'unsupported_format',
      `the first line must have the label "${VERSION_LABEL}"`,
    );
  }
  const endMatch = END_LABEL.exec(text.slice(0, MAXIMUM_HEADER_LENGTH));
  if (endMatch === null) {
    throw new RinexError('corrupted', 'the RINEX header has no "END OF HEADER" line');
  }
  const lines = text.slice(0, endMatch.index).split('\n');
  const [versionText, typeText] = splitFields(lines[0]);
  return {
    version: Number(versionText),
    fileType: typeText.charAt(0),
    lines,
    bodyOffset: endMatch.index + endMatch[0].length,
  };
}

/** Returns the lines that have `label`, without it. */
export function findHeaderLines({ lines }: RinexHeader, label: string): string[] {
  return lines
    .filter((line) => hasLabel(line, label))
    .map((line) => line.slice(0, line.lastIndexOf(label)));
}

export function splitFields(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}
