import type { Localization } from '../../i18n/Localization';
import type { AppStore } from '../../store/AppStore';

/** Such as "6 targets", "3 walks" and "2 measurements". */
export function formatEntityCounts(
  store: AppStore,
  { t, formatter }: Localization,
): Record<'targets' | 'tracks' | 'measurements', string> {
  function createOptions(entities: readonly unknown[]): { count: number; value: string } {
    return { count: entities.length, value: formatter.formatNumber(entities.length) };
  }
  return {
    targets: t('targets.count', createOptions(store.targets.getValue())),
    tracks: t('track.history.count', createOptions(store.tracks.getValue())),
    measurements: t('settings.measurementCount', createOptions(store.measurements.getValue())),
  };
}
