import type { Localization } from '../../i18n/Localization';
import type { AppStore } from '../../store/AppStore';

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Such as "6 targets", "3 walks" and "2 measurements". */
export function formatEntityCounts(
  store: AppStore,
  { t, formatter }: Localization,
): Record<'targets' | 'tracks' | 'measurements', string> {
  function createOptions(entities: readonly unknown[]): { count: number; value: string } {
    return { count: entities.length, value: formatter.formatNumber(entities.length) };
  }
  return {
    targets: preventLineBreaks(t('targets.count', createOptions(store.targets.getValue()))),
    tracks: preventLineBreaks(t('track.history.count', createOptions(store.tracks.getValue()))),
    measurements: preventLineBreaks(
      t('settings.measurementCount', createOptions(store.measurements.getValue())),
    ),
  };
}
