import type { Localization } from '../../i18n/Localization';

/** Such as "1,200 targets". */
export function formatTargetCount(count: number, { t, formatter }: Localization): string {
  return t('targets.count', { count, value: formatter.formatNumber(count) });
}
