import { normalizeDigits } from '../../text/normalizeDigits';
import { METRES_PER_FOOT } from '../../units/length';
import { parseDecimal } from '../pointFields';
import { normalizeSign } from './normalizeSign';

export interface AltitudeConventions {
  readonly isInFeet: boolean;
  /** The decimal mark of the file's coordinates; null when neither they nor the delimiter show it. */
  readonly decimalMark: '.' | ',' | null;
}

const METRE_SUFFIX = /(?:m|met(?:er|re|ro)s?|mètres?|م|متر)$/i;
const FOOT_SUFFIX = /(?:ft|feet|'|′|pi|pieds?|pies?|قدم)$/i;
/** Either 1234 or 1.234, depending on the locale. */
const AMBIGUOUS_NUMBER = /^[+-]?[1-9]\d?([.,])\d{3}$/;
const GROUPED_FRACTION = /^([+-]?\d{1,3})(?:,(\d{3}\.\d+)|\.(\d{3},\d+))$/;

function parseGroupedDecimal(
  text: string,
  decimalMark: AltitudeConventions['decimalMark'],
): number {
  const ambiguousMark = AMBIGUOUS_NUMBER.exec(text)?.[1];
  if (ambiguousMark !== undefined && ambiguousMark !== decimalMark) {
    return decimalMark === null ? NaN : Number(text.replace(ambiguousMark, ''));
  }
  return parseDecimal(text.replace(GROUPED_FRACTION, '$1$2$3'));
}

/** Reads cells such as "4 808,7", "4,808 m" and "15774 ft" as metres. NaN when it cannot. */
export function parseAltitudeCell(cell: string, conventions: AltitudeConventions): number {
  const text = normalizeDigits(cell)
    .replace(/[\s٬]|['’](?=\d)/g, '')
    .replace('٫', conventions.decimalMark ?? '.');
  const isInFeet = FOOT_SUFFIX.test(text) || (conventions.isInFeet && !METRE_SUFFIX.test(text));
  const numberText = normalizeSign(text.replace(isInFeet ? FOOT_SUFFIX : METRE_SUFFIX, ''));
  const altitude = parseGroupedDecimal(numberText, conventions.decimalMark);
  return isInFeet ? altitude * METRES_PER_FOOT : altitude;
}
