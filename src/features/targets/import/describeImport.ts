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
  const targetsDone = t('targets.import.done', targetCount);
  const tracksDone = t('track.import.done', trackCount);
  if (newTracks.length === 0) {
    return { confirmLabel: t('targets.import.confirm', targetCount), doneMessage: targetsDone };
  }
  if (newWaypoints.length === 0) {
    return { confirmLabel: t('track.import.confirm', trackCount), doneMessage: tracksDone };
  }
  return {
    confirmLabel: t('track.import.confirmAll'),
    doneMessage: `${targetsDone}\n${tracksDone}`,
  };
}
