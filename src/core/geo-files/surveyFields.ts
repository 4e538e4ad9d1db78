import { FIX_TYPES } from '../gnss/model/Solution';
import { roundToDecimals } from '../math/numbers';
import { normalizeDigits } from '../text/unicode';
import type { Survey } from './GeoFile';
import { parseDecimal, parseUnixTimeMs } from './pointFields';

/**
 * The name of each field in GPX, CSV and GeoJSON. GPSBabel reads every CSV column whose name
 * contains "height" as the altitude, so that of the pole says "length".
 */
export const SURVEY_FIELD_NAMES: Readonly<Record<keyof Survey, string>> = {
  accuracyM: 'accuracy_m',
  fixType: 'fix_type',
  measuredAt: 'measured_at',
  readingCount: 'readings',
  poleHeightM: 'pole_length_m',
};

export const SURVEY_FIELDS = Object.keys(SURVEY_FIELD_NAMES) as (keyof Survey)[];

/** Resolves 0.1 mm. */
const LENGTH_DECIMAL_COUNT = 4;

function parseNonNegative(text: string): number | null {
  const value = parseDecimal(normalizeDigits(text));
  return Number.isFinite(value) && value >= 0 ? value : null;
}

/** Null for "1,000", which can be one or a thousand. */
function parseCount(text: string): number | null {
  return /^\d{1,9}(?:[.,]0)?$/.test(normalizeDigits(text)) ? parseNonNegative(text) : null;
}

/** A field whose text is empty or invalid is null. Returns undefined when every field is. */
export function parseSurvey(getText: (field: keyof Survey) => string): Survey | undefined {
  const unixTimeMs = parseUnixTimeMs(getText('measuredAt'));
  const survey: Survey = {
    accuracyM: parseNonNegative(getText('accuracyM')),
    fixType: FIX_TYPES.find((fixType) => fixType === getText('fixType').toLowerCase()) ?? null,
    measuredAt: Number.isNaN(unixTimeMs) ? null : new Date(unixTimeMs).toISOString(),
    readingCount: parseCount(getText('readingCount')),
    poleHeightM: parseNonNegative(getText('poleHeightM')),
  };
  return SURVEY_FIELDS.some((field) => survey[field] !== null) ? survey : undefined;
}

/** The name and the value to write for each of `SURVEY_FIELDS`. */
export function listSurveyEntries(survey?: Survey): [string, string | number | null][] {
  return SURVEY_FIELDS.map((field) => {
    const value = survey?.[field] ?? null;
    const roundedValue =
      typeof value === 'number' ? roundToDecimals(value, LENGTH_DECIMAL_COUNT) : value;
    return [SURVEY_FIELD_NAMES[field], roundedValue];
  });
}
