import { truncateText } from '../../../text/unicode';
import { MS_PER_SECOND } from '../../../units/time';
import type { OmmRecord } from '../Satellite';
import { ElementFileError } from './ElementFileError';

const MAXIMUM_NAME_LENGTH = 60;
const DECIMAL_NUMBER = /^[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?$/i;
/** Up to nine digits, as a spreadsheet may write them: grouped, or with a zero fraction. */
const CATALOG_NUMBER = /^(\d{1,3}(?:[\s,.']\d{3}){1,2}|\d{1,9})(?:[.,]0{1,2})?$/;
/** Requires the year first, which is unambiguous, and seconds: a satellite moves 450 km a minute. */
const EPOCH =
  /^(\d{4})[-/](\d\d)[-/](\d\d)[T ](\d\d:\d\d:\d\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d:\d\d))?$/;
/** Two lines of 69 characters, with every decimal point in its column. */
const ALIGNED_TLE = /^1 .{21}\..{10}\..{24}[+-].{9}2 .{9}\..{8}\..{16}\..{8}\..{7}\..{14}$/;

/** Unvalidated values by OMM keyword. */
export interface RawRecord {
  readonly fields: Readonly<Partial<Record<string, unknown>>>;
  readonly entryNumber: number;
}

function readText({ fields }: RawRecord, field: keyof OmmRecord): string {
  const value = fields[field];
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

/** No orbital element is 1,000 or more, so a comma is always a decimal separator. */
function parseDecimal(text: string): number {
  const normalizedText = text.replace(',', '.').replace(/−/g, '-');
  return DECIMAL_NUMBER.test(normalizedText) ? Number(normalizedText) : NaN;
}

function readNumber(
  record: RawRecord,
  field: keyof OmmRecord,
  minimum: number,
  maximum: number,
): number {
  const rawValue = record.fields[field];
  const value = typeof rawValue === 'number' ? rawValue : parseDecimal(readText(record, field));
  if (!(value >= minimum && value <= maximum)) {
    throw new ElementFileError('invalid_field', { entryNumber: record.entryNumber, field });
  }
  return value;
}

function readCatalogNumber(record: RawRecord): number {
  const match = CATALOG_NUMBER.exec(readText(record, 'NORAD_CAT_ID'));
  if (match === null) {
    throw new ElementFileError('invalid_field', {
      entryNumber: record.entryNumber,
      field: 'NORAD_CAT_ID',
    });
  }
  return Number(match[1].replace(/\D/g, ''));
}

function readEpoch(record: RawRecord): string {
  const [, year, month, day, time, fraction = '0', offset = 'Z'] =
    EPOCH.exec(readText(record, 'EPOCH')) ?? [];
  const wholeSecondsMs = Date.parse(`${year}-${month}-${day}T${time}${offset}`);
  // Date.parse accepts 30 February, and moves it into March.
  const monthDayCount = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  if (Number.isNaN(wholeSecondsMs) || Number(day) > monthDayCount) {
    throw new ElementFileError('invalid_epoch', { entryNumber: record.entryNumber });
  }
  const fractionMs = Math.round(Number(`0.${fraction}`) * MS_PER_SECOND);
  return new Date(wholeSecondsMs + fractionMs).toISOString();
}

/** Throws an `ElementFileError` for the first field that is missing or out of range. */
export function validateOmmRecord(record: RawRecord): OmmRecord {
  const catalogNumber = readCatalogNumber(record);
  const name = readText(record, 'OBJECT_NAME').replace(/\s+/g, ' ');
  const sourceTle = readText(record, 'SOURCE_TLE');
  return {
    OBJECT_NAME: truncateText(name, MAXIMUM_NAME_LENGTH) || `NORAD ${catalogNumber}`,
    NORAD_CAT_ID: catalogNumber,
    EPOCH: readEpoch(record),
    MEAN_MOTION: readNumber(record, 'MEAN_MOTION', 1e-8, 20),
    ECCENTRICITY: readNumber(record, 'ECCENTRICITY', 0, 0.9999999),
    INCLINATION: readNumber(record, 'INCLINATION', 0, 180),
    RA_OF_ASC_NODE: readNumber(record, 'RA_OF_ASC_NODE', 0, 360),
    ARG_OF_PERICENTER: readNumber(record, 'ARG_OF_PERICENTER', 0, 360),
    MEAN_ANOMALY: readNumber(record, 'MEAN_ANOMALY', 0, 360),
    BSTAR: readNumber(record, 'BSTAR', -100, 100),
    SOURCE_TLE: ALIGNED_TLE.test(sourceTle) ? sourceTle : undefined,
  };
}
