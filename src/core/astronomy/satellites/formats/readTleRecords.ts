import type { SlicedWork } from '../../../state/SlicedWork';
import { MS_PER_DAY } from '../../../units/time';
import { TLE_LINE_LENGTH } from '../Satellite';
import { ElementFileError } from './ElementFileError';
import type { RawRecord } from './validateOmmRecord';

/** The first character of an Alpha-5 catalogue number, by its value. I and O are not used. */
const ALPHA_5_DIGITS = '0123456789ABCDEFGHJKLMNPQRSTUVWXYZ';
/** In the TLE format, the years 57 to 99 are 1957 to 1999, and 00 to 56 are 2000 to 2056. */
const FIRST_TWO_DIGIT_YEAR = 57;

// The patterns match fields rather than columns, because web pages and mail collapse spaces.
const DATA_LINE = /^[12] +[A-Z]?\d{1,5}[A-Z]?(?: |$)/;
const FIRST_LINE =
  /^1 +([A-HJ-NP-Z]\d{4}|\d{1,5})[A-Z]? .*?(\d\d)([ \d]{2}\d\.\d{8}) +\S+ +\S+ +([+-]?)(\d{5})([+-]\d)/;
const SECOND_LINE = /^2 +(\w{1,5}) +(\S+) +(\S+) +(\d{7}) +(\S+) +(\S+) +(\d+\.\d{8})/;
/** Identifies a first line that follows other text, such as a name or the "> " of a quoted mail. */
const EPOCH_FIELD = / \d{5}\.\d{8} /;

function parseCatalogNumber(text: string): number {
  return Number(`${ALPHA_5_DIGITS.indexOf(text[0])}${text.slice(1)}`);
}

function formatEpoch(twoDigitYear: number, dayOfYear: number): string {
  const year = twoDigitYear + (twoDigitYear < FIRST_TWO_DIGIT_YEAR ? 2000 : 1900);
  return new Date(Date.UTC(year, 0, 1) + Math.round((dayOfYear - 1) * MS_PER_DAY)).toISOString();
}

/** The last digit is the sum of the others modulo 10, where a minus sign counts as 1. */
function verifyChecksum(line: string, lineNumber: number): void {
  let sum = 0;
  for (let index = 0; index < line.length - 1; index++) {
    sum += line[index] === '-' ? 1 : Number(line[index]) || 0;
  }
  if (!line.endsWith(String(sum % 10))) {
    throw new ElementFileError('invalid_tle_line', { entryNumber: lineNumber });
  }
}

/** Converts one element set to OMM fields, without its checksums. `firstLine` is at `lineNumber`. */
export function convertTleLines(
  name: string,
  firstLine: string,
  secondLine: string,
  lineNumber: number,
): RawRecord {
  const first = FIRST_LINE.exec(firstLine);
  const second = SECOND_LINE.exec(secondLine);
  if (first === null || second === null || first[1] !== second[1]) {
    throw new ElementFileError('invalid_tle_line', {
      entryNumber: first === null ? lineNumber : lineNumber + 1,
    });
  }
  const [, catalogText, year, dayOfYear, dragSign, dragMantissa, dragExponent] = first;
  const [, , inclination, node, eccentricity, pericenter, meanAnomaly, meanMotion] = second;
  return {
    entryNumber: lineNumber,
    fields: {
      OBJECT_NAME: name,
      NORAD_CAT_ID: parseCatalogNumber(catalogText),
      EPOCH: formatEpoch(Number(year), Number(dayOfYear.replace(/ /g, '0'))),
      MEAN_MOTION: meanMotion,
      ECCENTRICITY: `0.${eccentricity}`,
      INCLINATION: inclination,
      RA_OF_ASC_NODE: node,
      ARG_OF_PERICENTER: pericenter,
      MEAN_ANOMALY: meanAnomaly,
      BSTAR: `${dragSign}0.${dragMantissa}e${dragExponent}`,
      SOURCE_TLE: normalizeLine(firstLine) + normalizeLine(secondLine),
    },
  };
}

function normalizeLine(line = ''): string {
  return line
    .trim()
    .slice(0, TLE_LINE_LENGTH)
    .replace(/[^\S ]/g, ' ');
}

/** Reads two-line and three-line sets. The last text line before a set is its name. */
export function* readTleRecords(lines: readonly string[]): SlicedWork<RawRecord[]> {
  const records: RawRecord[] = [];
  let name = '';
  for (let index = 0; index < lines.length; index++) {
    const line = normalizeLine(lines[index]);
    if (DATA_LINE.test(line)) {
      const lineNumber = index + 1;
      do {
        index++;
      } while (lines[index]?.trim() === '');
      const secondLine = normalizeLine(lines[index]);
      records.push(convertTleLines(name, line, secondLine, lineNumber));
      verifyChecksum(line, lineNumber);
      verifyChecksum(secondLine, index + 1);
      name = '';
    } else if (line !== '' && !line.startsWith('#')) {
      if (EPOCH_FIELD.test(lines[index])) {
        throw new ElementFileError('invalid_tle_line', { entryNumber: index + 1 });
      }
      name = line.replace(/^0 /, '');
    }
    yield index / lines.length;
  }
  return records;
}
