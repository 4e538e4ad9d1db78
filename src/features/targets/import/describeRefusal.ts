import {
  type GeoFileError,
  MAXIMUM_GEO_FILE_BYTE_COUNT,
  MAXIMUM_NESTING_DEPTH,
  MAXIMUM_POINT_COUNT,
  MAXIMUM_WAYPOINT_COUNT,
} from '../../../core/geo-files/GeoFileError';
import { BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import type { Localization } from '../../../i18n/Localization';

export function describeRefusal(
  { code, lineNumber }: Pick<GeoFileError, 'code' | 'lineNumber'>,
  { t, formatter }: Localization,
): string {
  const key = code === 'malformed' && lineNumber !== null ? 'malformedLine' : code;
  return t(`targets.import.errors.${key}`, {
    line: lineNumber ?? '',
    megabytes: MAXIMUM_GEO_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE,
    depth: MAXIMUM_NESTING_DEPTH,
    places: formatter.formatNumber(MAXIMUM_WAYPOINT_COUNT),
    points: formatter.formatNumber(MAXIMUM_POINT_COUNT),
  });
}
