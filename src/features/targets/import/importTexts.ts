import {
  type GeoFileError,
  MAXIMUM_FIT_BYTE_COUNT,
  MAXIMUM_GEO_FILE_BYTE_COUNT,
  MAXIMUM_NESTING_DEPTH,
  MAXIMUM_POINT_COUNT,
  MAXIMUM_WAYPOINT_COUNT,
} from '../../../core/geo-files/GeoFileError';
import { BYTES_PER_MEGABYTE } from '../../../core/units/dataSize';
import type { Localization } from '../../../i18n/Localization';
import type { ImportPlan } from '../model/planImport';

export function describeImport(
  { newWaypoints, newTracks }: ImportPlan,
  { t, formatter }: Localization,
): { confirmLabel: string; doneMessage: string } {
  const [targetCount, trackCount] = [newWaypoints, newTracks].map(({ length }) => ({
    count: length,
    value: formatter.formatNumber(length),
  }));
  const targetsDone = t('targetImport.done', targetCount);
  const tracksDone = t('track.import.done', trackCount);
  if (newTracks.length === 0) {
    return { confirmLabel: t('targetImport.confirm', targetCount), doneMessage: targetsDone };
  }
  if (newWaypoints.length === 0) {
    return { confirmLabel: t('track.import.confirm', trackCount), doneMessage: tracksDone };
  }
  return {
    confirmLabel: t('track.import.confirmAll'),
    doneMessage: `${targetsDone}\n${tracksDone}`,
  };
}

export function describeRefusal(
  { code, lineNumber }: Pick<GeoFileError, 'code' | 'lineNumber'>,
  { t, formatter }: Localization,
): string {
  const key = code === 'malformed' && lineNumber !== null ? 'malformedLine' : code;
  return t(`targetImport.errors.${key}`, {
    line: lineNumber ?? '',
    megabytes: MAXIMUM_GEO_FILE_BYTE_COUNT / BYTES_PER_MEGABYTE,
    fitMegabytes: MAXIMUM_FIT_BYTE_COUNT / BYTES_PER_MEGABYTE,
    depth: MAXIMUM_NESTING_DEPTH,
    places: formatter.formatNumber(MAXIMUM_WAYPOINT_COUNT),
    points: formatter.formatNumber(MAXIMUM_POINT_COUNT),
  });
}
